import { computeQuantile } from '../../statistics';
import { listSoundIntervals, type TimeInterval } from '../intervals';
import { applyHighPass, FRAME_MS, measureFrameLevels, type Pcm } from '../pcm';
import { findHeldFrames } from './heldNotes';

/** The interval between the speech detector's probabilities. */
export const SPEECH_WINDOW_MS = 32;
const MIN_SPEECH_PROBABILITY = 0.4;
/** The detector reacts this long after the start of a word. */
const DETECTOR_DELAY_MS = 64;

/** Hum and rumble below this frequency do not count as activity. */
const CUTOFF_HZ = 200;
const LEVEL_WINDOW_MS = 30;
/** Quieter frames are encoder padding or a muted input, not background noise. */
const DIGITAL_SILENCE_DB = -90;
const NOISE_PERCENTILE = 0.08;
const MIN_SPEECH_LEVEL_DB = -58;
/** Speech is active if it exceeds the noise by this margin and is within range of the peak. */
const NOISE_MARGIN_DB = 4;
const SPEECH_RANGE_DB = 38;
/** A shorter sound is a click. */
const MIN_SPEECH_MS = 80;

/** A wordless sound, such as a laugh or a note, is the user's if it is within range of the peak. */
const FOREGROUND_RANGE_DB = 12;
/** Unless it is held, it must also exceed the background by more than music varies. */
const FOREGROUND_MARGIN_DB = 25;
const BACKGROUND_PERCENTILE = 0.25;

export interface VoiceActivity {
  intervals: TimeInterval[];
  /** 1 for each frame of a held, sung note. */
  isHeld: Uint8Array;
}

function getLevelAtPercentile(levels: Float32Array, percentile: number): number {
  const audibleLevels = levels.filter((level) => level > DIGITAL_SILENCE_DB);
  return audibleLevels.length > 0 ? computeQuantile(audibleLevels, percentile) : DIGITAL_SILENCE_DB;
}

/** Finds the user's voice in `pcm`. `speechProbabilities` has one entry per `SPEECH_WINDOW_MS`. */
export function detectVoiceActivity(pcm: Pcm, speechProbabilities: Float32Array): VoiceActivity {
  const filtered = applyHighPass(pcm, CUTOFF_HZ);
  const levels = measureFrameLevels(filtered, LEVEL_WINDOW_MS);
  const peakLevel =
    levels
      .slice()
      .sort()
      .at(-MIN_SPEECH_MS / FRAME_MS) ?? -Infinity;
  const isHeld = findHeldFrames(filtered, levels, peakLevel - FOREGROUND_RANGE_DB);
  if (peakLevel < MIN_SPEECH_LEVEL_DB) return { intervals: [], isHeld };

  const isSpeech = (frame: number): boolean =>
    [0, DETECTOR_DELAY_MS].some(
      (delayMs) =>
        speechProbabilities[Math.floor((frame * FRAME_MS + delayMs) / SPEECH_WINDOW_MS)] >=
        MIN_SPEECH_PROBABILITY,
    );
  const speechThreshold = Math.max(
    getLevelAtPercentile(levels, NOISE_PERCENTILE) + NOISE_MARGIN_DB,
    peakLevel - SPEECH_RANGE_DB,
  );
  const backgroundLevels = levels.filter((_, frame) => !isSpeech(frame));
  const foregroundThreshold = Math.max(
    getLevelAtPercentile(backgroundLevels, BACKGROUND_PERCENTILE) + FOREGROUND_MARGIN_DB,
    peakLevel - FOREGROUND_RANGE_DB,
  );
  const activity = levels.map(
    (level, frame) =>
      isHeld[frame] || Number(level >= (isSpeech(frame) ? speechThreshold : foregroundThreshold)),
  );
  const intervals = listSoundIntervals(activity, 1).filter(
    ({ startMs, endMs }) =>
      activity.subarray(startMs / FRAME_MS, endMs / FRAME_MS).filter(Boolean).length * FRAME_MS >=
      MIN_SPEECH_MS,
  );
  return { intervals, isHeld };
}
