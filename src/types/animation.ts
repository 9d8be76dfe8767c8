import type { MorphRegion, MorphWeights } from '../data/morphTargets';
import type { PoseFrame } from './poseFrame';
import type { Viseme } from './viseme';

export const EXPRESSION_IDS = [
  'happiness',
  'anger',
  'surprise',
  'sadness',
  'fear',
  'disgust',
] as const;

export type ExpressionId = (typeof EXPRESSION_IDS)[number];

export const REACTION_IDS = [
  'laugh',
  'kiss',
  'tongueOut',
  'eyeRoll',
  'cry',
  'raisedEyebrow',
  'nod',
  'shake',
] as const;

export type ReactionId = (typeof REACTION_IDS)[number];

/** In degrees, right-handed about +Y (yaw), +X (pitch) and +Z (roll). Positive pitch lowers the chin. */
export interface HeadRotation {
  yaw: number;
  pitch: number;
  roll: number;
}

export interface Pose extends HeadRotation {
  /** Weights in [0, 1], indexed like `MORPH_TARGET_NAMES`. */
  morphWeights: Float32Array;
  /** 0 is the user's head and 1 is the generic head. */
  switchWeight: number;
  /** Rotation of the eyeballs relative to the head, in the axes of `HeadRotation`. See `setGaze`. */
  gazeYaw: number;
  gazePitch: number;
  /** From 0 (exhaled) to 1 (inhaled). */
  breath: number;
}

/** A set of channels of `Pose` that a layer can be restricted to. */
export type ChannelGroup = MorphRegion | 'head' | 'breath';

export type Easing = 'smooth' | 'linear' | 'easeIn' | 'easeOut' | 'overshoot';

/** A whole pose at `tMs` from the start of its track or layer. An omitted channel is 0. */
export interface Keyframe extends Partial<HeadRotation> {
  tMs: number;
  /** The curve of the transition into this keyframe. Defaults to `smooth`. */
  easing?: Easing;
  /** The `eyeLook…` weights are ignored: they are derived from the gaze. */
  weights?: MorphWeights;
  /** Offset in degrees from the direction of `Timeline.gazeTarget`. Positive pitch looks down. */
  gazeYaw?: number;
  gazePitch?: number;
  breath?: number;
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
  /** The performance of a take, which replaces the mood and all of `visemes` but the lip closures. */
  poseFrames?: readonly PoseFrame[];
  /** Time from the start of the track to audio position 0. Defaults to 0. */
  audioDelayMs?: number;
}

/** Follows the camera. See `retargetLiveTrack`. */
export interface LiveTrack {
  kind: 'live';
  frames: readonly PoseFrame[];
  /** The time of the newest frame on the tracker's clock. */
  captureMs: number;
}

interface KeyframeTrack {
  kind: 'keyframes';
  /** Sorted by `tMs`. The pose is neutral at time 0, and returns to neutral after the last one. */
  keyframes: readonly Keyframe[];
}

interface ReactionTrack {
  kind: 'reaction';
  reactionId: ReactionId;
}

export type Track =
  | RestTrack
  | SwitchTrack
  | ExpressionTrack
  | SpeechTrack
  | LiveTrack
  | KeyframeTrack
  | ReactionTrack;

export type ScheduledTrack = Track & { startMs: number };

/** The subject's own side: `left` is on the right of a front view. */
export type EyeSide = 'left' | 'right';

export interface ScheduledWink {
  eye: EyeSide;
  startMs: number;
}

/** Keyframes that play over the tracks, such as acting during speech. */
export interface PoseLayer extends Pick<KeyframeTrack, 'keyframes'> {
  startMs: number;
  /** The channels that the layer changes. Defaults to all. */
  mask?: readonly ChannelGroup[];
  /** `replace` fades the masked channels of the pose below out until the first keyframe. Defaults to `add`. */
  mode?: 'add' | 'replace';
}

/** A direction from the head in degrees, with the signs of `OrbitView`: positive pitch is up. */
export interface GazeTarget {
  yaw: number;
  pitch: number;
}

/** The complete, JSON-serialisable input of `computePose`. */
export interface Timeline {
  /**
   * Sorted by `startMs`. A track replaces its predecessor at `startMs` and blends from the pose
   * that was showing at that time.
   */
  tracks: readonly ScheduledTrack[];
  /** Applied in order over the tracks. */
  layers?: readonly PoseLayer[];
  /** Layered over everything else. */
  winks: readonly ScheduledWink[];
  /** Seeds blinks, saccades, sway and breathing; null disables idle motion. */
  idleSeed: number | null;
  /** What the eyes fixate while the head moves, usually the camera. Defaults to the front. */
  gazeTarget?: GazeTarget;
  /** Idle motion fades in from time 0; if set, it fades out by this time, so that a clip loops. */
  loopDurationMs?: number;
}
