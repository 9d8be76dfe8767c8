/** Left and right are the subject's own. */
export type MorphRegion = 'leftEyelid' | 'rightEyelid' | 'gaze' | 'upperFace' | 'mouth';

/** The morph targets are additive action units. Their order is that of the head asset. */
export const MORPH_TARGET_REGIONS = {
  eyeCloseLeft: 'leftEyelid',
  eyeSquintLeft: 'leftEyelid',
  eyeWideLeft: 'leftEyelid',
  eyeCloseRight: 'rightEyelid',
  eyeSquintRight: 'rightEyelid',
  eyeWideRight: 'rightEyelid',
  gazeLeft: 'gaze',
  gazeRight: 'gaze',
  browRaise: 'upperFace',
  browInnerRaise: 'upperFace',
  browLower: 'upperFace',
  noseWrinkle: 'upperFace',
  cheekRaiseLeft: 'upperFace',
  cheekRaiseRight: 'upperFace',
  jawOpen: 'mouth',
  mouthSmile: 'mouth',
  mouthFrown: 'mouth',
  mouthStretch: 'mouth',
  mouthPucker: 'mouth',
  mouthPress: 'mouth',
  upperLipRaise: 'mouth',
  lowerLipDrop: 'mouth',
  lowerLipTuck: 'mouth',
} as const satisfies Record<string, MorphRegion>;

export type MorphTargetName = keyof typeof MORPH_TARGET_REGIONS;

/** Weights in [0, 1]; an omitted target has weight 0. */
export type MorphWeights = Partial<Record<MorphTargetName, number>>;

export const MORPH_TARGET_NAMES = Object.keys(MORPH_TARGET_REGIONS) as readonly MorphTargetName[];

/** Rotation of both eyeballs in degrees at `gazeLeft` or `gazeRight` = 1. */
export const MAX_GAZE_ANGLE = 10;

/** Returns `weights` as a dense array indexed like `MORPH_TARGET_NAMES`. */
export function createWeightArray(weights: MorphWeights): Float32Array {
  return Float32Array.from(MORPH_TARGET_NAMES, (name) => weights[name] ?? 0);
}
