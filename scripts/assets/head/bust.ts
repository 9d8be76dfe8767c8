import type { Vector3 } from 'three';
import { smoothstep } from '../../../src/core/math';
import {
  computeNeckShapeWeight,
  GENERIC_TORSO_SHAPE,
  moveOntoNeck,
} from '../../../src/core/mesh/torsoSurface';
import {
  computeMeanPosition,
  findBoundaryLoops,
  interpolateVertices,
  listEdges,
  listVertices,
  mapSuccessors,
  memoizeByEdge,
  triangulateFaces,
  type Face,
  type Vertex,
} from './surface';

const SMOOTHING_PASS_COUNT = 8;

/** Returns the height of `position` above the curved surface at which the skin ends inside the torso. */
function measureHeightAboveBase({ x, y, z }: Vector3): number {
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

/** Replaces the base mesh's flared neck with the cylinder that the torso encloses. */
export function straightenNeck(skin: readonly Face[]): void {
  for (const { position } of listVertices(skin)) {
    const point = position.toArray();
    moveOntoNeck(
      point,
      0,
      GENERIC_TORSO_SHAPE.neckRadius,
      computeNeckShapeWeight(position.y, position.z),
    );
    position.fromArray(point);
  }
}
