import type { ExpressionId, ScheduledTrack, Timeline, Track } from '../../types/animation';
import type { Speech } from '../../types/speech';
import {
  EXPRESSION_BLEND_MS,
  EXPRESSION_HOLD_MS,
  getTrackDuration,
  WINK_DURATION_MS,
} from '../animation/timing';
import { createSpeechTrack } from '../speech/speechTrack';
import { createHeadTurns, createPosterSmile, createSpeechGestures } from './gestures';

const MIN_HOLD_MS = 300;
/** The hold of each expression, and the least duration, of a clip that fits its content. */
const FITTED = { holdMs: 800, minDurationMs: 2000 };
/** A whole number of frames of a video and of a GIF. */
const DURATION_STEP_MS = 200;
/** Maximum idle time before each of the morph, the speech and the expression sequence. */
const MAX_PAUSE_MS = 400;
/** Minimum time between a wink and either end of the clip. */
const WINK_MARGIN_MS = 500;
/** The smile of speech that has no mood. */
const SPEECH_SMILE_WEIGHT = 0.25;
const IDLE_SEED = 1;

export interface ClipContent<SpeechData = Pick<Speech, 'durationMs'>> {
  hasSwitch: boolean;
  speech: SpeechData | null;
  expressionIds: readonly ExpressionId[];
  hasWink: boolean;
}

export function roundUpDuration(durationMs: number): number {
  return DURATION_STEP_MS * Math.ceil(durationMs / DURATION_STEP_MS);
}

/** There is a pause before each of the morph, the speech and the sequence, and one at the end. */
function countPauses({ hasSwitch, speech, expressionIds }: ClipContent): number {
  return Number(hasSwitch) + Number(speech !== null) + Math.sign(expressionIds.length) + 1;
}

/** Returns the duration in ms of the shortest clip that holds `content`. */
export function getMinimumDuration(content: ClipContent): number {
  const expressionCount = content.expressionIds.length;
  const sequenceMs =
    expressionCount && expressionCount * (EXPRESSION_BLEND_MS + MIN_HOLD_MS) + EXPRESSION_BLEND_MS;
  const morphMs = content.hasSwitch ? getTrackDuration({ kind: 'switch' }) : 0;
  return morphMs + (content.speech?.durationMs ?? 0) + sequenceMs;
}

/** Returns the duration in ms in which `content` plays with whole pauses and no spare time. */
export function getNaturalDuration(content: ClipContent): number {
  const { expressionIds, hasWink } = content;
  const holdMs = expressionIds.length * (FITTED.holdMs - MIN_HOLD_MS);
  const winkMs = hasWink && !expressionIds.includes('happiness') ? WINK_MARGIN_MS : 0;
  const durationMs =
    getMinimumDuration(content) + countPauses(content) * MAX_PAUSE_MS + holdMs + winkMs;
  return roundUpDuration(Math.max(FITTED.minDurationMs, durationMs));
}

/**
 * Schedules the morph, then the speech, then the expressions. The wink accompanies happiness if the
 * sequence has it, and otherwise follows the last track.
 */
export function createExportTimeline(content: ClipContent<Speech>, durationMs: number): Timeline {
  const minimumMs = getMinimumDuration(content);
  if (durationMs < minimumMs) {
    throw new RangeError(`durationMs=${durationMs} is less than minimumMs=${minimumMs}`);
  }
  const { hasSwitch, speech, expressionIds, hasWink } = content;
  const fixedTracks: Track[] = [
    ...(hasSwitch ? [{ kind: 'switch' } as const] : []),
    ...(speech ? [createSpeechTrack(speech)] : []),
  ];
  const spareMs = durationMs - minimumMs;
  const pauseCount = countPauses(content);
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

  const layers = [createHeadTurns(tracks, durationMs)];
  const lastEmotion = expressionIds.at(-1) ?? speech?.mood ?? 'happiness';
  if (lastEmotion === 'happiness' && !speech?.poseFrames)
    layers.push(createPosterSmile(durationMs));
  if (speech) {
    const speechStartMs = tracks[fixedTracks.length - 1].startMs;
    layers.push(createSpeechGestures(speech, speechStartMs, speech.mood ? 0 : SPEECH_SMILE_WEIGHT));
  }
  return {
    tracks,
    layers,
    winks: hasWink ? [{ eye: 'left', startMs: winkStartMs }] : [],
    idleSeed: IDLE_SEED,
    loopDurationMs: durationMs,
  };
}
