import { IcosahedronGeometry, Quaternion, Triangle, Vector3 } from 'three';
import { SOLID_ALPHA } from '../../../src/core/hair/hairMesh';
import type { HeadAsset } from '../../../src/core/mesh/headAsset';
import { sampleField } from '../../../src/core/raster/field';
import { rasterizeMesh } from '../../../src/core/raster/rasterize';
import { forEachFragment } from './fragments';
import type { GreyTexture } from './greyTexture';
import type { HairTriangle, HairVertex } from './tessellate';

const MAP_SIZE = 384;
const PIXELS_PER_UNIT = MAP_SIZE / 4.8;
const MIN_VISIBLE_ALPHA = 0.1;

/** Depth of hair, in head space units, over which light falls to 1/e. */
const EXTINCTION_DEPTH = 0.09;

/** A blended triangle writes no depth if hair behind it then overwrites at most this share of it. */
const MAX_MISSORTED_RATIO = 0.2;

export interface HairVisibility {
  /** The triangles that some direction shows, by pass of `HairMesh` and in drawing order. */
  passes: Record<'opaque' | 'cutout' | 'blended', HairTriangle[]>;
  /** The share of the light from all directions that reaches each vertex. */
  exposures: Map<HairVertex, number>;
}

/** Returns the 80 face normals of a subdivided icosahedron. */
function listDirections(): Vector3[] {
  const { position } = new IcosahedronGeometry(1, 1).attributes;
  return Array.from({ length: position.count / 3 }, (_, face) =>
    new Triangle()
      .setFromAttributeAndIndices(position, 3 * face, 3 * face + 1, 3 * face + 2)
      .getNormal(new Vector3()),
  );
}

/** A sky with a soft key light in front of the face and above it. */
function computeRadiance({ y, z }: Vector3): number {
  return 0.7 + 0.4 * y + 1.6 * Math.max(0, 0.6 * y + 0.8 * z);
}

/** Returns a sort key that is larger for outer layers and for the front, which most views see. */
function computeLayerOrder(triangle: HairTriangle): number {
  return triangle.reduce(
    (sum, { position: { x, y, z } }) => sum + Math.hypot(x, Math.max(0, y), z) + 0.3 * z,
    0,
  );
}

function isOpaque(triangle: HairTriangle, { size, alpha }: GreyTexture): boolean {
  const corners = triangle.map(({ uv }) => [uv.x * size - 0.5, uv.y * size - 0.5]);
  let minAlpha = Math.min(...corners.map(([x, y]) => sampleField(alpha, size, x, y)));
  forEachFragment(
    corners,
    size,
    (texelIndex) => (minAlpha = Math.min(minAlpha, alpha[texelIndex])),
  );
  return minAlpha >= SOLID_ALPHA;
}

/** Renders depth maps of the hair on `head` from every direction. */
export function computeVisibility(
  unsortedTriangles: HairTriangle[],
  texture: GreyTexture,
  head: HeadAsset,
): HairVisibility {
  const { size, alpha } = texture;
  const triangles = [...unsortedTriangles].sort(
    (first, second) => computeLayerOrder(first) - computeLayerOrder(second),
  );
  const vertices = [...new Set(triangles.flat())];
  const exposures = new Map(vertices.map((vertex) => [vertex, 0]));
  // Per triangle, its visible opaque and translucent pixels, and for each opaque one the later triangles behind it.
  const pixels = triangles.map(() => ({
    solidCount: 0,
    edgeCount: 0,
    coveredIndices: [] as number[],
  }));
  const opaqueFlags = triangles.map((triangle) => isOpaque(triangle, texture));
  const directions = listDirections();
  const totalRadiance = directions.reduce((sum, direction) => sum + computeRadiance(direction), 0);
  const headPoints = Array.from(head.parts, (_, index) =>
    new Vector3().fromArray(head.positions, 3 * index),
  );

  for (const direction of directions) {
    const rotation = new Quaternion().setFromUnitVectors(direction, new Vector3(0, 0, 1));
    const projectPoint = (point: Vector3): Vector3 =>
      point
        .clone()
        .applyQuaternion(rotation)
        .multiplyScalar(PIXELS_PER_UNIT)
        .addScalar(MAP_SIZE / 2);
    const opaqueDepths = new Float64Array(MAP_SIZE ** 2).fill(-Infinity);

    const forEachHairFragment = (
      visit: (triangleIndex: number, pixelIndex: number, depth: number, opacity: number) => void,
    ): void => {
      for (const [triangleIndex, triangle] of triangles.entries()) {
        const corners = triangle.map(({ position, uv }) => [
          ...projectPoint(position).toArray(),
          uv.x * size - 0.5,
          uv.y * size - 0.5,
        ]);
        forEachFragment(corners, MAP_SIZE, (pixelIndex, [depth, texelX, texelY]) => {
          if (depth >= opaqueDepths[pixelIndex])
            visit(triangleIndex, pixelIndex, depth, sampleField(alpha, size, texelX, texelY));
        });
      }
    };

    const headProjections = headPoints.map(projectPoint);
    const headMesh = {
      points: new Float32Array(headProjections.flatMap(({ x, y }) => [x, y])),
      indices: head.indices,
      attributes: Float32Array.from(headProjections, ({ z }) => z),
    };
    rasterizeMesh(headMesh, MAP_SIZE, MAP_SIZE, (start, end, [depth], [step]) => {
      for (let index = start; index < end; index++)
        opaqueDepths[index] = Math.max(opaqueDepths[index], depth + (index - start) * step);
    });
    forEachHairFragment((triangleIndex, pixelIndex, depth) => {
      if (opaqueFlags[triangleIndex]) opaqueDepths[pixelIndex] = depth;
    });
    const depths = opaqueDepths.slice();
    const frontIndices = new Int32Array(MAP_SIZE ** 2);
    forEachHairFragment((triangleIndex, pixelIndex, depth, opacity) => {
      if (opacity >= SOLID_ALPHA && depth >= depths[pixelIndex])
        [depths[pixelIndex], frontIndices[pixelIndex]] = [depth, triangleIndex];
    });
    forEachHairFragment((triangleIndex, pixelIndex, depth, opacity) => {
      if (opacity <= MIN_VISIBLE_ALPHA) return;
      if (depth >= depths[pixelIndex])
        pixels[triangleIndex][opacity >= SOLID_ALPHA ? 'solidCount' : 'edgeCount']++;
      else if (triangleIndex > frontIndices[pixelIndex])
        pixels[frontIndices[pixelIndex]].coveredIndices.push(triangleIndex);
    });

    for (const [vertex, exposure] of exposures) {
      const { x, y, z } = projectPoint(vertex.position);
      const occluderDistance =
        Math.max(0, depths[Math.round(y) * MAP_SIZE + Math.round(x)] - z) / PIXELS_PER_UNIT;
      exposures.set(
        vertex,
        exposure +
          (Math.exp(-occluderDistance / EXTINCTION_DEPTH) * computeRadiance(direction)) /
            totalRadiance,
      );
    }
  }

  const isBlended = (index: number): boolean => !opaqueFlags[index] && pixels[index].edgeCount > 0;
  const isCutout = (index: number): boolean => {
    const { solidCount, coveredIndices } = pixels[index];
    if (opaqueFlags[index] || solidCount === 0) return false;
    return (
      !isBlended(index) ||
      coveredIndices.filter(isBlended).length > MAX_MISSORTED_RATIO * solidCount
    );
  };
  const passes = {
    opaque: triangles
      .filter((_, index) => opaqueFlags[index] && pixels[index].solidCount > 0)
      .reverse(),
    cutout: triangles.filter((_, index) => isCutout(index)).reverse(),
    blended: triangles.filter((_, index) => isBlended(index)),
  };
  return { passes, exposures };
}
