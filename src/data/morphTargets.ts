/** Left and right are the subject's own. Lip sync drives `mouth`; a mood may drive the others. */
export type MorphRegion =
  'leftEyelid' | 'rightEyelid' | 'gaze' | 'upperFace' | 'mouthCorners' | 'mouth';

/** ARKit's 52 additive blend shapes. Their order is that of the head asset and of stored takes. */
export const MORPH_TARGET_REGIONS = {
  eyeBlinkLeft: 'leftEyelid',
  eyeLookDownLeft: 'gaze',
  eyeLookInLeft: 'gaze',
  eyeLookOutLeft: 'gaze',
  eyeLookUpLeft: 'gaze',
  eyeSquintLeft: 'leftEyelid',
  eyeWideLeft: 'leftEyelid',
  eyeBlinkRight: 'rightEyelid',
  eyeLookDownRight: 'gaze',
  eyeLookInRight: 'gaze',
  eyeLookOutRight: 'gaze',
  eyeLookUpRight: 'gaze',
  eyeSquintRight: 'rightEyelid',
  eyeWideRight: 'rightEyelid',
  jawForward: 'mouth',
  jawLeft: 'mouth',
  jawRight: 'mouth',
  jawOpen: 'mouth',
  mouthClose: 'mouth',
  mouthFunnel: 'mouth',
  mouthPucker: 'mouth',
  mouthLeft: 'mouthCorners',
  mouthRight: 'mouthCorners',
  mouthSmileLeft: 'mouthCorners',
  mouthSmileRight: 'mouthCorners',
  mouthFrownLeft: 'mouthCorners',
  mouthFrownRight: 'mouthCorners',
  mouthDimpleLeft: 'mouthCorners',
  mouthDimpleRight: 'mouthCorners',
  mouthStretchLeft: 'mouth',
  mouthStretchRight: 'mouth',
  mouthRollLower: 'mouth',
  mouthRollUpper: 'mouth',
  mouthShrugLower: 'mouth',
  mouthShrugUpper: 'mouth',
  mouthPressLeft: 'mouth',
  mouthPressRight: 'mouth',
  mouthLowerDownLeft: 'mouth',
  mouthLowerDownRight: 'mouth',
  mouthUpperUpLeft: 'mouth',
  mouthUpperUpRight: 'mouth',
  browDownLeft: 'upperFace',
  browDownRight: 'upperFace',
  browInnerUp: 'upperFace',
  browOuterUpLeft: 'upperFace',
  browOuterUpRight: 'upperFace',
  cheekPuff: 'mouth',
  cheekSquintLeft: 'upperFace',
  cheekSquintRight: 'upperFace',
  noseSneerLeft: 'upperFace',
  noseSneerRight: 'upperFace',
  tongueOut: 'mouth',
} as const satisfies Record<string, MorphRegion>;

export type MorphTargetName = keyof typeof MORPH_TARGET_REGIONS;

/** Weights in [0, 1]; an omitted target has weight 0. */
export type MorphWeights = Partial<Record<MorphTargetName, number>>;

type RemoveSide<Name> = Name extends `${infer Stem}Left` ? Stem : never;

/** The common stem of a left and a right target. `jawLeft` and `mouthLeft` name directions. */
export type TargetPairName = Exclude<RemoveSide<MorphTargetName>, 'jaw' | 'mouth'>;

export type SymmetricWeights = MorphWeights & Partial<Record<TargetPairName, number>>;

export const MORPH_TARGET_NAMES = Object.keys(MORPH_TARGET_REGIONS) as readonly MorphTargetName[];

export const MORPH_TARGET_INDICES = Object.fromEntries(
  MORPH_TARGET_NAMES.map((name, index) => [name, index]),
) as Record<MorphTargetName, number>;

/** Rotation of an eyeball in degrees at weight 1 of its `eyeLook…` targets. */
export const MAX_GAZE = { yaw: 30, pitch: 20 } as const;

/** Returns `weights` as a dense array indexed like `MORPH_TARGET_NAMES`. */
export function createWeightArray(weights: MorphWeights): Float32Array {
  return Float32Array.from(MORPH_TARGET_NAMES, (name) => weights[name] ?? 0);
}

/** Expands each pair name, such as `mouthSmile`, to both sides. A later key overrides an earlier one. */
export function mirrorWeights(weights: SymmetricWeights): MorphWeights {
  return Object.fromEntries(
    Object.entries(weights).flatMap(([name, weight]) =>
      (name in MORPH_TARGET_REGIONS ? [''] : ['Left', 'Right']).map((side) => [
        name + side,
        weight,
      ]),
    ),
  );
}

export function scaleWeights(weights: MorphWeights, factor: number): MorphWeights {
  return Object.fromEntries(
    Object.entries(weights).map(([name, weight]) => [name, weight * factor]),
  );
}
