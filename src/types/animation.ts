import type { Viseme } from './speech';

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

/** Blends to the neutral pose; it stops the previous track. */
interface RestTrack {
  kind: 'rest';
}

/** Morphs from the generic head to the user's head and back. */
interface SwitchTrack {
  kind: 'switch';
}

export interface ExpressionTrack {
  kind: 'expression';
  expressionId: ExpressionId;
  holdMs: number;
  isLooping: boolean;
}

export interface SpeechTrack {
  kind: 'speech';
  /** Sorted by `tMs`; each shape lasts until the next entry. */
  visemes: readonly Viseme[];
  durationMs: number;
  /** The expression that the upper face holds while the mouth follows `visemes`. */
  mood: ExpressionId | null;
  /** Time from the start of the track to audio position 0. Defaults to 0. */
  audioDelayMs?: number;
}

export type Track = RestTrack | SwitchTrack | ExpressionTrack | SpeechTrack;

export type ScheduledTrack = Track & { startMs: number };

/** The subject's own side: `left` is on the right of a front view. */
export type EyeSide = 'left' | 'right';

export interface ScheduledWink {
  eye: EyeSide;
  startMs: number;
}

/** The complete, JSON-serialisable input of `computePose`. */
export interface Timeline {
  /**
   * Sorted by `startMs`. A track replaces its predecessor at `startMs` and blends from the pose
   * that was showing at that time.
   */
  tracks: readonly ScheduledTrack[];
  /** Layered over the tracks. */
  winks: readonly ScheduledWink[];
  /** Seeds blinks and sway; null disables idle motion. */
  idleSeed: number | null;
  /** A sinusoidal yaw of ±`amplitude` degrees that is 0 at time 0. */
  headTurn?: { amplitude: number; periodMs: number };
  /** Idle motion fades in from time 0; if set, it fades out by this time, so that a clip loops. */
  loopDurationMs?: number;
}
