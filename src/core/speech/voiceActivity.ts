import type { Viseme } from '../../types/viseme';
import { applyHighPass, FRAME_MS, measureFrameLevels, type Pcm } from './pcm';
import { mergeRepeatedVisemes } from './phonemes';

/** Hum and rumble below this frequency do not count as activity. */
const CUTOFF_HZ = 200;
const LEVEL_WINDOW_MS = 30;
/** Quieter frames are encoder padding or a muted input, not background noise. */
const DIGITAL_SILENCE_DB = -90;
const NOISE_PERCENTILE = 0.08;
const MIN_SPEECH_LEVEL_DB = -58;
const MIN_SIGNAL_TO_NOISE_DB = 7;
/** A frame is active if it exceeds the noise by this margin and is within range of the speech. */
const NOISE_MARGIN_DB = 4;
const SPEECH_RANGE_DB = 38;
/** A shorter gap is a consonant, not a pause. */
const MIN_PAUSE_MS = 200;
/** A shorter sound is a click. */
const MIN_SPEECH_MS = 80;
/** Keeps quiet consonants at both ends of an interval. */
const PADDING_MS = 40;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Returns the intervals in which `pcm` is louder than its steady background noise. */
export function detectVoiceActivity(pcm: Pcm): TimeInterval[] {
  const levels = measureFrameLevels(applyHighPass(pcm, CUTOFF_HZ), LEVEL_WINDOW_MS);
  const sortedLevels = levels.filter((level) => level > DIGITAL_SILENCE_DB).sort();
  const speechLevel = sortedLevels[sortedLevels.length - MIN_SPEECH_MS / FRAME_MS] ?? -Infinity;
  if (speechLevel < MIN_SPEECH_LEVEL_DB) return [];
  const noiseLevel = sortedLevels[Math.floor(sortedLevels.length * NOISE_PERCENTILE)];
  const threshold = Math.max(noiseLevel + NOISE_MARGIN_DB, speechLevel - SPEECH_RANGE_DB);

  const intervals: (TimeInterval & { loudMs: number })[] = [];
  levels.forEach((level, frame) => {
    if (level < threshold) return;
    const startMs = frame * FRAME_MS;
    if (startMs - (intervals[intervals.length - 1]?.endMs ?? -Infinity) >= MIN_PAUSE_MS) {
      intervals.push({ startMs, endMs: startMs, loudMs: 0 });
    }
    const interval = intervals[intervals.length - 1];
    interval.endMs = startMs + FRAME_MS;
    if (level >= noiseLevel + MIN_SIGNAL_TO_NOISE_DB) interval.loudMs += FRAME_MS;
  });
  return intervals
    .filter(({ loudMs }) => loudMs >= MIN_SPEECH_MS)
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(0, startMs - PADDING_MS),
      endMs: endMs + PADDING_MS,
    }));
}

/** Returns `visemes` with the shape `rest` at every time outside `intervals`. */
export function gateVisemes(
  visemes: readonly Viseme[],
  intervals: readonly TimeInterval[],
): Viseme[] {
  const gated: Viseme[] = [{ tMs: 0, shape: 'rest' }];
  for (const { startMs, endMs } of intervals) {
    for (const { tMs, shape } of visemes) {
      if (tMs < endMs) gated.push({ tMs: Math.max(tMs, startMs), shape });
    }
    gated.push({ tMs: endMs, shape: 'rest' });
  }
  return mergeRepeatedVisemes(gated.filter(({ tMs }, index) => tMs !== gated[index + 1]?.tMs));
}
