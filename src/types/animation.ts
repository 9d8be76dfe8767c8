export const EXPRESSION_IDS = [
  'happiness',
  'anger',
  'surprise',
  'sadness',
  'fear',
  'disgust',
] as const;

export type ExpressionId = (typeof EXPRESSION_IDS)[number];

export interface Pose {
  /** Weights in [0, 1], indexed like `MORPH_TARGET_NAMES`. */
  morphWeights: Float32Array;
  /** 0 is the user's head and 1 is the generic head. */
  genericWeight: number;
  /** Head rotation in degrees, right-handed about +Y (yaw), +X (pitch) and +Z (roll). */
  yaw: number;
  pitch: number;
  roll: number;
}
