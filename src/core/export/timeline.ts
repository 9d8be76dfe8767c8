import type {
  ExpressionId,
  ScheduledTrack,
  SpeechTrack,
  Timeline,
  Track,
} from '../../types/animation';
import {
  EXPRESSION_BLEND_MS,
  EXPRESSION_HOLD_MS,
  getTrackDuration,
  WINK_DURATION_MS,
} from '../animation/timing';

const MIN_HOLD_MS = 300;
/** Maximum idle time before each of the morph, the speech and the expression sequence. */
const MAX_PAUSE_MS = 400;
/** Minimum time between a wink and either end of the clip. */
const WINK_MARGIN_MS = 500;
/**
 * With the yaw of expressions and idle motion added, the head stays within ±25°. The period divides
 * every clip length, so a clip ends in its first pose.
 */
const HEAD_TURN = { amplitude: 15, periodMs: 5000 };
const IDLE_SEED = 1;

export interface ClipContent {
  hasMorph: boolean;
  speechTrack: SpeechTrack | null;
  expressionIds: readonly ExpressionId[];
  hasWink: boolean;
}

/** Returns the tracks whose duration cannot shrink, in playback order. */
function listFixedTracks({ hasMorph, speechTrack }: ClipContent): Track[] {
  return [
    ...(hasMorph ? [{ kind: 'switch' } as const] : []),
    ...(speechTrack ? [speechTrack] : []),
  ];
}

/** Returns the duration in ms of the shortest clip that holds `content`. */
export function getMinimumDuration(content: ClipContent): number {
  const expressionCount = content.expressionIds.length;
  const sequenceMs =
    expressionCount && expressionCount * (EXPRESSION_BLEND_MS + MIN_HOLD_MS) + EXPRESSION_BLEND_MS;
  return listFixedTracks(content).reduce((sum, track) => sum + getTrackDuration(track), sequenceMs);
}

/**
 * Schedules the morph, then the speech, then the expressions. The wink accompanies happiness if the
 * sequence has it, and otherwise follows the last track.
 */
export function createExportTimeline(content: ClipContent, durationMs: number): Timeline {
  const minimumMs = getMinimumDuration(content);
  if (durationMs < minimumMs) {
    throw new RangeError(`durationMs=${durationMs} is less than minimumMs=${minimumMs}`);
  }
  const { expressionIds, hasWink } = content;
  const fixedTracks = listFixedTracks(content);
  const spareMs = durationMs - minimumMs;
  const pauseCount = fixedTracks.length + Math.sign(expressionIds.length) + 1;
  const pauseMs = Math.min(MAX_PAUSE_MS, Math.floor(spareMs / (pauseCount + expressionIds.length)));
  const extraHoldMs = (spareMs - pauseCount * pauseMs) / Math.max(expressionIds.length, 1);
  const holdMs = Math.min(EXPRESSION_HOLD_MS, MIN_HOLD_MS + Math.floor(extraHoldMs));

  const tracks: ScheduledTrack[] = [];
  let startMs = pauseMs;
  let winkStartMs: number | undefined;
  for (const track of fixedTracks) {
    tracks.push({ ...track, startMs });
    startMs += getTrackDuration(track) + pauseMs;
  }
  for (const expressionId of expressionIds) {
    tracks.push({ kind: 'expression', expressionId, holdMs, isLooping: false, startMs });
    if (expressionId === 'happiness') {
      winkStartMs = startMs + EXPRESSION_BLEND_MS + (holdMs - WINK_DURATION_MS) / 2;
    }
    startMs += EXPRESSION_BLEND_MS + holdMs;
  }
  winkStartMs ??= Math.min(
    startMs + WINK_MARGIN_MS,
    durationMs - WINK_MARGIN_MS - WINK_DURATION_MS,
  );

  return {
    tracks,
    winks: hasWink ? [{ eye: 'left', startMs: winkStartMs }] : [],
    idleSeed: IDLE_SEED,
    headTurn: HEAD_TURN,
    loopDurationMs: durationMs,
  };
}
