import { Quaternion, Vector3 } from 'three';
import { rasterizeMesh } from '../../../src/core/raster/rasterize';
import type { MorphWeights } from '../../../src/data/morphTargets';
import {
  computeNormals,
  computePosedPosition,
  listVertices,
  mapSuccessors,
  type Face,
  type Vertex,
} from './surface';

const DIRECTION_COUNT = 160;
const SHADOW_MAP_SIZE = 512;
const PIXELS_PER_UNIT = SHADOW_MAP_SIZE / 4.2;
const NORMAL_BIAS = 0.014;
const SMOOTHING_PASS_COUNT = 2;

/** The lips are parted, or their inner surfaces would stay black when the mouth opens. */
const BAKE_POSE: MorphWeights = { jawOpen: 0.15 };

/** A portrait's soft key light, in front of the face and above it, over a uniform sky of radiance 1. */
const KEY_DIRECTION = new Vector3(0, 0.6, 0.8);
const KEY_RADIANCE = 3.2;

/** The share of light that reaches fully occluded skin by scattering. */
const SCATTERED_LIGHT = 0.1;

/** Returns direction `index` of a Fibonacci lattice on the unit sphere. */
function computeSampleDirection(index: number): Vector3 {
  const polarAngle = Math.acos(1 - (2 * index + 1) / DIRECTION_COUNT);
  return new Vector3().setFromSphericalCoords(1, polarAngle, index * Math.PI * (3 - Math.sqrt(5)));
}

/** Returns each vertex's brightness as a factor for sRGB values: 1 if it is unoccluded and faces front. */
export function computeOcclusion(triangles: readonly Face[]): Map<Vertex, number> {
  const vertices = listVertices(triangles);
  const normals = [...computeNormals(triangles, BAKE_POSE).values()];
  const positions = vertices.map((vertex) => computePosedPosition(vertex, BAKE_POSE));
  const indexByVertex = new Map(vertices.map((vertex, index) => [vertex, index]));
  const toIndices = (list: Vertex[]): number[] => list.map((vertex) => indexByVertex.get(vertex)!);
  const indices = triangles.flatMap((triangle) => toIndices(triangle.vertices));
  const depths = new Float32Array(SHADOW_MAP_SIZE ** 2);
  let irradiances = vertices.map(() => 0);
  let frontIrradiance = 0;

  for (let directionIndex = 0; directionIndex < DIRECTION_COUNT; directionIndex++) {
    const direction = computeSampleDirection(directionIndex);
    const radiance = 1 + KEY_RADIANCE * Math.max(0, direction.dot(KEY_DIRECTION));
    const rotation = new Quaternion().setFromUnitVectors(direction, new Vector3(0, 0, 1));
    const projectPosition = (position: Vector3): Vector3 =>
      position
        .clone()
        .applyQuaternion(rotation)
        .multiplyScalar(PIXELS_PER_UNIT)
        .addScalar(SHADOW_MAP_SIZE / 2);
    const projections = positions.map(projectPosition);
    depths.fill(-Infinity);
    const points = Float32Array.from(projections.flatMap(({ x, y }) => [x, y]));
    const attributes = Float32Array.from(projections, ({ z }) => z);
    rasterizeMesh(
      { points, indices, attributes },
      SHADOW_MAP_SIZE,
      SHADOW_MAP_SIZE,
      (start, end, values, steps) => {
        for (let pixel = start; pixel < end; pixel++) {
          depths[pixel] = Math.max(depths[pixel], values[0] + (pixel - start) * steps[0]);
        }
      },
    );
    frontIrradiance += radiance * Math.max(0, direction.z);
    normals.forEach((normal, index) => {
      const { x, y, z } = projectPosition(
        positions[index].clone().addScaledVector(normal, NORMAL_BIAS),
      );
      if (z >= depths[Math.round(y) * SHADOW_MAP_SIZE + Math.round(x)]) {
        irradiances[index] += radiance * Math.max(0, normal.dot(direction));
      }
    });
  }

  const neighborIndices = [...mapSuccessors(triangles).values()].map(toIndices);
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
    irradiances = irradiances.map((irradiance, index, previous) => {
      const neighborSum = neighborIndices[index].reduce(
        (sum, neighbor) => sum + previous[neighbor],
        0,
      );
      return (irradiance + neighborSum / neighborIndices[index].length) / 2;
    });
  }
  return new Map(
    vertices.map((vertex, index) => {
      const exposure =
        SCATTERED_LIGHT + ((1 - SCATTERED_LIGHT) * irradiances[index]) / frontIrradiance;
      return [vertex, Math.min(1, exposure) ** (1 / 2.2)];
    }),
  );
}
