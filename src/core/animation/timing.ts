import { REACTIONS } from '../../data/reactions';
import type { Keyframe, Track } from '../../types/animation';

/** Duration of the generic, user, generic morph of a Switch track. */
export const SWITCH_MORPH_MS = 2000;
/** Duration of each blend between the user's head and the ends of that morph. */
export const SWITCH_BLEND_MS = 250;

/** Duration of the blend to an expression, and of the return to neutral. */
export const EXPRESSION_BLEND_MS = 400;
export const EXPRESSION_HOLD_MS = 1500;

/** Duration of the blend to a speech track's mood, and of its release after the audio ends. */
export const SPEECH_BLEND_MS = 250;

export const WINK_DURATION_MS = 300;

/** Duration of the return to neutral after the last keyframe. */
export const KEYFRAME_RELEASE_MS = 400;

/** Returns the time in ms until `keyframes` have returned to the neutral pose. */
export function getKeyframesDuration(keyframes: readonly Keyframe[]): number {
  return (keyframes.at(-1)?.tMs ?? 0) + KEYFRAME_RELEASE_MS;
}

/** Returns the duration of one blend, hold and return of an expression. */
export function getExpressionCycleDuration(holdMs: number): number {
  return 2 * EXPRESSION_BLEND_MS + holdMs;
}

/** Returns the time in ms from the start of `track` to its end; Infinity for a loop. */
export function getTrackDuration(track: Track): number {
  switch (track.kind) {
    case 'rest':
      return 0;
    case 'switch':
      return SWITCH_MORPH_MS + 2 * SWITCH_BLEND_MS;
    case 'expression':
      return track.isLooping ? Infinity : getExpressionCycleDuration(track.holdMs);
    case 'speech':
      return (track.audioDelayMs ?? 0) + track.durationMs;
    case 'live':
      return Infinity;
    case 'keyframes':
      return getKeyframesDuration(track.keyframes);
    case 'reaction':
      return getKeyframesDuration(REACTIONS[track.reactionId].keyframes);
  }
}

const BLEND_DURATIONS: Record<Track['kind'], number> = {
  rest: EXPRESSION_BLEND_MS,
  switch: SWITCH_BLEND_MS,
  expression: EXPRESSION_BLEND_MS,
  speech: SPEECH_BLEND_MS,
  live: SPEECH_BLEND_MS,
  keyframes: KEYFRAME_RELEASE_MS,
  reaction: KEYFRAME_RELEASE_MS,
};

export const MAX_BLEND_MS = Math.max(...Object.values(BLEND_DURATIONS));

/** Returns the time in ms over which `track` replaces the pose of `previousTrack`. */
export function getBlendDuration(previousTrack: Track, track: Track): number {
  return BLEND_DURATIONS[track.kind === 'rest' ? previousTrack.kind : track.kind];
}
