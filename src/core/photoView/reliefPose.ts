import { MORPH_TARGET_INDICES as INDICES } from '../../data/morphTargets';
import type { HeadRotation, Pose } from '../../types/animation';
import type { OrbitView } from '../../types/head';
import { setGaze } from '../animation/gaze';
import { clamp } from '../math';
import { OPEN_SMILE_INDEX, resolveCorrectives } from '../mesh/morphEntries';
import type { ReliefEye } from '../mesh/reliefModel';

/** In degrees: a picture's head follows a pose exactly up to `linear`, and never passes `max`. */
const ROTATION_LIMITS = {
  yaw: { linear: 10, max: 14 },
  pitch: { linear: 5, max: 9 },
  roll: { linear: 2, max: 5 },
};

/** How far each target brings together lips that the photo shows apart. */
const CLOSING_SHARES = [
  [INDICES.mouthPressLeft, 0.5],
  [INDICES.mouthPressRight, 0.5],
  [INDICES.cheekPuff, 1],
  [INDICES.mouthRollLower, 0.8],
  [INDICES.mouthPucker, 0.9],
  [INDICES.mouthShrugLower, 0.6],
  [INDICES.mouthFrownLeft, 0.32],
  [INDICES.mouthFrownRight, 0.32],
  // An open mouth has less left to open.
  [INDICES.jawOpen, 0.55],
] as const;

const SIDE_INDICES = (['Left', 'Right'] as const).map((side) => ({
  smile: INDICES[`mouthSmile${side}`],
  frown: INDICES[`mouthFrown${side}`],
  smileParts: (
    [
      'mouthSmile',
      'mouthUpperUp',
      'mouthLowerDown',
      'mouthStretch',
      'cheekSquint',
      'eyeSquint',
    ] as const
  ).map((name) => INDICES[`${name}${side}`]),
}));

/** Closed lids overlap slightly, so that no eyeball shows between them. */
const MAX_LID_TRAVEL = 1.06;

const PHOTO_SMILE = {
  /** The share of a posed smile that a full photographed one already provides. */
  providedShare: 0.7,
  /** The share of the photographed smile that a frown or rounded lips remove. */
  removedShare: 0.45,
};

/**
 * Writes the weights of a relief's targets to `output`. The photographed expression is the rest, so
 * its smile is subtracted, and the last target closes its mouth.
 */
export function resolveReliefWeights(
  morphWeights: Float32Array,
  smileWeight: number,
  output: Float32Array,
): Float32Array {
  resolveCorrectives(morphWeights, output);
  for (const { smile, frown, smileParts } of SIDE_INDICES) {
    for (const index of smileParts) output[index] *= 1 - PHOTO_SMILE.providedShare * smileWeight;
    const opposingWeight = Math.max(morphWeights[frown], morphWeights[INDICES.mouthPucker]);
    output[smile] -= PHOTO_SMILE.removedShare * smileWeight * opposingWeight;
  }
  let closure = 0;
  for (const [index, share] of CLOSING_SHARES) closure += share * morphWeights[index];
  output[OPEN_SMILE_INDEX] = Math.min(1, closure);
  return output;
}

function limitAngle(axis: keyof HeadRotation, degrees: number): number {
  const { linear, max } = ROTATION_LIMITS[axis];
  const base = clamp(degrees, -linear, linear);
  return base + (max - linear) * Math.tanh((degrees - base) / (max - linear));
}

/** Returns `pose` for Photo view, where the head turns instead of the camera, within its limits. */
export function convertToPhotoPose(pose: Pose, view: OrbitView): Pose {
  const [yaw, pitch] = [pose.yaw - view.yaw, pose.pitch + view.pitch];
  const limited = {
    ...pose,
    morphWeights: pose.morphWeights.slice(),
    yaw: limitAngle('yaw', yaw),
    pitch: limitAngle('pitch', pitch),
    roll: limitAngle('roll', pose.roll),
  };
  setGaze(limited, pose.gazeYaw + yaw - limited.yaw, pose.gazePitch + pitch - limited.pitch);
  return limited;
}

/** Returns each lid's travel towards the other and the eye's widening, as shares of its opening. */
export function computeLidTravel(
  { lidTravels }: ReliefEye,
  weights: Float32Array,
): Record<'lower' | 'upper' | 'widening', number> {
  let [lowerSum, upperSum] = [0, 0];
  for (let target = 0; target < weights.length; target++) {
    lowerSum += weights[target] * lidTravels[0][target];
    upperSum += weights[target] * lidTravels[1][target];
  }
  const upper = clamp(upperSum, 0, 1);
  return {
    lower: clamp(lowerSum, 0, MAX_LID_TRAVEL - upper),
    upper,
    widening: Math.max(0, -upperSum),
  };
}
