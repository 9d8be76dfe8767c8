import type { Vector3 } from 'three';
import { smoothstep } from '../../../src/core/math';
import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import {
  computeMeanPosition,
  createVertex,
  findBoundaryLoops,
  interpolateVertices,
  listEdges,
  mapSuccessors,
  memoizeByEdge,
  triangulateFaces,
  triangulateGrid,
  type Face,
  type TexturedFace,
  type Vertex,
} from './surface';

/** Radii of the underside's concentric rings, relative to the rim. */
const BASE_RING_RADII = [1, 0.7, 0.35];
const SMOOTHING_PASS_COUNT = 8;

/** Returns the height of `position` above the curved surface at which the bust ends. */
export function measureHeightAboveBase({ x, y, z }: Vector3): number {
  return y - (-1.63 - 0.27 * z + 0.24 * x * x);
}

/** Relaxes the tendons and collarbones near the base, so that the rim is a smooth curve. */
export function smoothShoulders(faces: readonly Face[]): void {
  const entries = [...mapSuccessors(faces)];
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    const means = entries.map(([, neighbors]) =>
      computeMeanPosition(neighbors.map(({ position }) => position)),
    );
    entries.forEach(([{ position }], index) => {
      position.lerp(means[index], 0.6 * smoothstep(0.45, 0.15, measureHeightAboveBase(position)));
    });
  }
}

/** Returns the part of `triangles` above the base surface. */
export function clipToBust(triangles: readonly Face[]): Face[] {
  const getIntersection = memoizeByEdge((start, end) => {
    const [startHeight, endHeight] = [start, end].map(({ position }) =>
      measureHeightAboveBase(position),
    );
    return interpolateVertices(start, end, startHeight / (startHeight - endHeight));
  });
  const isAbove = ({ position }: Vertex): boolean => measureHeightAboveBase(position) > 0;
  const polygons = triangles.map(({ vertices, part }) => ({
    part,
    vertices: listEdges(vertices).flatMap(([start, end]) => [
      ...(isAbove(start) ? [start] : []),
      ...(isAbove(start) !== isAbove(end) ? [getIntersection(start, end)] : []),
    ]),
  }));
  return triangulateFaces(polygons.filter(({ vertices }) => vertices.length > 0));
}

/** Returns the boundary loop that `clipToBust` created. */
export function findRim(triangles: readonly Face[]): Vertex[] {
  return findBoundaryLoops(triangles).find(
    ([{ position }]) => measureHeightAboveBase(position) < 0.1,
  )!;
}

/** Returns the underside that closes `rim`. It has its own vertices, so that the edge stays sharp. */
export function createBase(rim: readonly Vertex[]): TexturedFace[] {
  const center = createVertex(computeMeanPosition(rim.map((vertex) => vertex.position)));
  const rings = BASE_RING_RADII.map((radius) =>
    rim.map(({ position }) => createVertex(position.clone().lerp(center.position, 1 - radius))),
  );
  for (const { position } of [...rings.slice(1).flat(), center])
    position.y -= measureHeightAboveBase(position);
  const rows = [...rings, rim.map(() => center)].reverse().map((ring) =>
    [...ring, ring[0]].map((vertex) => {
      const { x, z } = vertex.position;
      return { vertex, texel: mapToAtlas(ATLAS_TILES.base, 0.5 + x / 2, 0.65 + z / 1.6) };
    }),
  );
  return triangulateGrid(rows, 'base').filter(({ vertices }) => new Set(vertices).size === 3);
}
