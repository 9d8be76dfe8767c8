import type { Point } from '../../../types/layout';
import { applyRamp } from '../../math';
import { SHAPE } from './shapeParameters';

/** Beyond this squared distance, in radii, a Gaussian is under 0.001. */
const MAX_SQUARED_DISTANCE = 7;

/** A Gaussian change of depth on the generic face, mirrored about X = 0. */
export interface DepthOffset extends Point {
  radiusX: number;
  radiusY: number;
  /** Forward displacement at the centre. */
  depth: number;
}

/** Adds `offsets` to Z in `positions`. The eyeballs and the teeth move with the skin before them. */
export function applyDepthOffsets(
  genericPositions: Float32Array,
  positions: Float32Array,
  offsets: DepthOffset[],
): void {
  for (let start = 0; start < positions.length; start += 3) {
    const faceWeight = applyRamp(SHAPE.profile.faceDepthRamp, genericPositions[start + 2]);
    if (faceWeight === 0) continue;
    for (const { x, y, radiusX, radiusY, depth } of offsets) {
      const squaredDistance =
        ((Math.abs(genericPositions[start]) - x) / radiusX) ** 2 +
        ((genericPositions[start + 1] - y) / radiusY) ** 2;
      if (squaredDistance < MAX_SQUARED_DISTANCE) {
        positions[start + 2] += faceWeight * depth * Math.exp(-squaredDistance);
      }
    }
  }
}
