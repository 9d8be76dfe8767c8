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

export interface HairVisibility {
  /** The triangles of which an opaque or a translucent texel is visible from some direction. */
  solidTriangles: Set<HairTriangle>;
  edgeTriangles: Set<HairTriangle>;
  /** The share of the light from all directions that reaches each vertex. */
  exposures: Map<HairVertex, number>;
}

/** Returns the 80 face normals of a subdivided icosahedron. */
function listDirections(): Vector3[] {
  const { position } = new IcosahedronGeometry(1, 1).attributes;
  return Array.from({ length: position.count / 3 }, (_, face) => new Triangle().setFromAttributeAndIndices(position, 3 * face, 3 * face + 1, 3 * face + 2).getNormal(new Vector3()));
}

/** A sky with a soft key light in front of the face and above it. */
function computeRadiance({ y, z }: Vector3): number {
  return 0.7 + 0.4 * y + 1.6 * Math.max(0, 0.6 * y + 0.8 * z);
}

/** Renders depth maps of `triangles` on `head` from every direction. */
export function computeVisibility(triangles: HairTriangle[], { size, alpha }: GreyTexture, head: HeadAsset): HairVisibility {
  const vertices = [...new Set(triangles.flat())];
  const exposures = new Map(vertices.map((vertex) => [vertex, 0]));
  const [solidTriangles, edgeTriangles] = [new Set<HairTriangle>(), new Set<HairTriangle>()];
  const directions = listDirections();
  const totalRadiance = directions.reduce((sum, direction) => sum + computeRadiance(direction), 0);
  const headPoints = Array.from(head.parts, (_, index) => new Vector3().fromArray(head.positions, 3 * index));

  for (const direction of directions) {
    const rotation = new Quaternion().setFromUnitVectors(direction, new Vector3(0, 0, 1));
    const projectPoint = (point: Vector3): Vector3 => point.clone().applyQuaternion(rotation).multiplyScalar(PIXELS_PER_UNIT).addScalar(MAP_SIZE / 2);
    const depths = new Float64Array(MAP_SIZE ** 2).fill(-Infinity);

    const forEachHairFragment = (visit: (triangle: HairTriangle, pixelIndex: number, depth: number, opacity: number) => void): void => {
      for (const triangle of triangles) {
        const corners = triangle.map(({ position, uv }) => [...projectPoint(position).toArray(), uv.x * size - 0.5, uv.y * size - 0.5]);
        forEachFragment(corners, MAP_SIZE, (pixelIndex, [depth, texelX, texelY]) => {
          if (depth >= depths[pixelIndex]) visit(triangle, pixelIndex, depth, sampleField(alpha, size, texelX, texelY));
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
      for (let index = start; index < end; index++) depths[index] = Math.max(depths[index], depth + (index - start) * step);
    });
    forEachHairFragment((_, pixelIndex, depth, opacity) => {
      if (opacity >= SOLID_ALPHA) depths[pixelIndex] = depth;
    });
    forEachHairFragment((triangle, _pixelIndex, _depth, opacity) => {
      if (opacity > MIN_VISIBLE_ALPHA) (opacity >= SOLID_ALPHA ? solidTriangles : edgeTriangles).add(triangle);
    });

    for (const [vertex, exposure] of exposures) {
      const { x, y, z } = projectPoint(vertex.position);
      const occluderDistance = Math.max(0, depths[Math.round(y) * MAP_SIZE + Math.round(x)] - z) / PIXELS_PER_UNIT;
      exposures.set(vertex, exposure + (Math.exp(-occluderDistance / EXTINCTION_DEPTH) * computeRadiance(direction)) / totalRadiance);
    }
  }
  return { solidTriangles, edgeTriangles, exposures };
}
