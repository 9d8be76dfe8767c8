import { Vector3 } from 'three';
import { smoothstep } from '../../../src/core/math';
import { HEAD_PART, type HeadAsset } from '../../../src/core/mesh/headAsset';
import { inpaintFields, sampleField } from '../../../src/core/raster/field';
import { forEachFragment } from './fragments';

const MAP_SIZE = 256;
const MAP_EXTENT = 3;

/** Minimum distance of hair from the skin, and the range over which layers approach it. */
const CLEARANCE = 0.012;
const SOFTNESS = 0.02;

/** Returns the stereographic projection of the direction of `point`, centred on +Y. */
function projectDirection(point: Vector3): [x: number, y: number] {
  const factor = MAP_SIZE / (2 * MAP_EXTENT * (point.length() + point.y));
  return [point.x * factor + MAP_SIZE / 2, point.z * factor + MAP_SIZE / 2];
}

/** Returns the skin's distance from the origin in each direction, without the ears. */
export function createRadiusMap({
  positions,
  indices,
  parts,
  earWeights,
}: HeadAsset): Float32Array {
  const radii = new Float32Array(MAP_SIZE ** 2);
  for (let start = 0; start < indices.length; start += 3) {
    const corners = [...indices.subarray(start, start + 3)];
    const [a, b, c] = corners.map((index) => new Vector3().fromArray(positions, 3 * index));
    if (
      a.y < -1.1 ||
      corners.some((index) => parts[index] !== HEAD_PART.skin || earWeights[index] > 32)
    )
      continue;
    const projections = [a, b, c].map((point) => [...projectDirection(point), point.length()]);
    forEachFragment(projections, MAP_SIZE, (index, [radius]) => {
      radii[index] = Math.max(radii[index], radius);
    });
  }
  return inpaintFields([radii], radii.map(Math.sign))[0];
}

/** Returns `point` outside the skin, at `volume` times its height. Layers keep their order. */
export function liftAboveScalp(point: Vector3, radiusMap: Float32Array, volume: number): Vector3 {
  const [x, y] = projectDirection(point);
  const height = point.length() - sampleField(radiusMap, MAP_SIZE, x, y);
  const liftedHeight = CLEARANCE + SOFTNESS * Math.log1p(Math.exp((height * volume) / SOFTNESS));
  return point
    .clone()
    .setLength(point.length() + (liftedHeight - height) * smoothstep(-1, -0.7, point.y));
}
