import { computeCentroid } from '../../core/layout/geometry';
import { clamp, lerp } from '../../core/math';
import { getGroupControls, readControls } from '../../core/generation/shape/controls';
import type { HeadAsset } from '../../core/mesh/headAsset';
import type { Point } from '../../types/layout';

export const EAR_DEPTH = -0.05;

/** Height of a hinge in units of `GlassesFit.halfWidth`. */
export const HINGE_Y = 0.185;

/** Z of the points of a temple, from behind the hinge to the top of the ear. */
export const TEMPLE_DEPTHS = [0.7, 0.5, 0.3, 0.1, EAR_DEPTH];

/** Both leave room for pressed hair. */
const FRONT_CLEARANCE = 0.045;
const TEMPLE_CLEARANCE = 0.042;
const WRAP_CURVATURE = 0.26;
const PANTOSCOPIC_SLOPE = 0.08;
const MAX_ROLL_SLOPE = 0.25;

/** Lengths are in head space units, measured in the frame that `center` and `roll` define. */
export interface GlassesFit {
  /** The midpoint between the eyes. */
  center: Point;
  /** The angle of the line through both eyes, in radians. */
  roll: number;
  /** The distance from `center` to the outer edge of a rim. */
  halfWidth: number;
  /** Z of the frame's front at `center`. */
  frontZ: number;
  /** The distance of the temples from the midline, per entry of `TEMPLE_DEPTHS`. */
  templeHalfWidths: number[];
  earTopY: number;
}

/** Returns how far the frame's front at `x`, `y` lies behind `frontZ`. */
export function computeSetback(x: number, y: number): number {
  return WRAP_CURVATURE * x * x - PANTOSCOPIC_SLOPE * y;
}

/** Returns the factor that moves the horizontal position (`x`, `z`) onto the front or a temple. */
export function computeRadialScale(
  { frontZ, templeHalfWidths }: GlassesFit,
  x: number,
  z: number,
): number {
  let index = 1;
  while (index < TEMPLE_DEPTHS.length - 1 && z < TEMPLE_DEPTHS[index]) index++;
  const ratio = (z - TEMPLE_DEPTHS[index]) / (TEMPLE_DEPTHS[index - 1] - TEMPLE_DEPTHS[index]);
  const width = lerp(templeHalfWidths[index], templeHalfWidths[index - 1], clamp(ratio, 0, 1));
  const frontScale = (2 * frontZ) / (z + Math.sqrt(z * z + 4 * WRAP_CURVATURE * x * x * frontZ));
  return Math.min(width / Math.abs(x), frontScale);
}

/** Measures the head with the vertices `positions`, so that the glasses clear its skin. */
export function fitGlasses(asset: HeadAsset, positions: Float32Array): GlassesFit {
  const controls = readControls(positions, asset.controlIndices);
  const leftEye = computeCentroid(getGroupControls(controls, 'eyeL'));
  const rightEye = computeCentroid(getGroupControls(controls, 'eyeR'));
  const center = computeCentroid([leftEye, rightEye]);
  const eyeDistance = leftEye.x - rightEye.x;
  const roll = Math.atan(
    clamp((leftEye.y - rightEye.y) / eyeDistance, -MAX_ROLL_SLOPE, MAX_ROLL_SLOPE),
  );
  const [cosine, sine] = [Math.cos(roll), Math.sin(roll)];

  const skullHalfWidths = TEMPLE_DEPTHS.map(() => 0);
  const { earWeights } = asset;
  let skinZ = 0;
  let earTopY = -Infinity;
  for (let vertex = 0; vertex < earWeights.length; vertex++) {
    const offsetX = positions[vertex * 3] - center.x;
    const offsetY = positions[vertex * 3 + 1] - center.y;
    const y = offsetY * cosine - offsetX * sine;
    if (earWeights[vertex] > 127) {
      earTopY = Math.max(earTopY, y);
    } else if (y > -0.25 && y < 0.22) {
      const x = Math.abs(offsetX * cosine + offsetY * sine);
      const z = positions[vertex * 3 + 2];
      // The nose protrudes through the gap between the rims, below the bridge.
      if (y > 0.02 || x > 0.05 - 0.55 * y) skinZ = Math.max(skinZ, z + computeSetback(x, y));
      if (y < -0.02 || x < 0.45) continue;
      TEMPLE_DEPTHS.forEach((depth, index) => {
        if (Math.abs(z - depth) < 0.14)
          skullHalfWidths[index] = Math.max(skullHalfWidths[index], x);
      });
    }
  }

  const halfWidth = Math.max(1.07 * eyeDistance, 0.97 * skullHalfWidths[1]);
  return {
    center,
    roll,
    halfWidth,
    frontZ: skinZ + FRONT_CLEARANCE,
    templeHalfWidths: skullHalfWidths.map((width) => Math.max(width, halfWidth) + TEMPLE_CLEARANCE),
    earTopY,
  };
}
