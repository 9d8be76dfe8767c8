import { listSoundIntervals, type TimeInterval } from './intervals';
import { applyHighPass, FRAME_MS, measureFrameLevels, type Pcm } from './pcm';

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
/** A shorter sound is a click. */
const MIN_SPEECH_MS = 80;

/** Returns the intervals in which `pcm` is louder than its steady background noise. */
export function detectVoiceActivity(pcm: Pcm): TimeInterval[] {
  const levels = measureFrameLevels(applyHighPass(pcm, CUTOFF_HZ), LEVEL_WINDOW_MS);
  const sortedLevels = levels.filter((level) => level > DIGITAL_SILENCE_DB).sort();
  const speechLevel = sortedLevels[sortedLevels.length - MIN_SPEECH_MS / FRAME_MS] ?? -Infinity;
  if (speechLevel < MIN_SPEECH_LEVEL_DB) return [];
  const noiseLevel = sortedLevels[Math.floor(sortedLevels.length * NOISE_PERCENTILE)];
  const threshold = Math.max(noiseLevel + NOISE_MARGIN_DB, speechLevel - SPEECH_RANGE_DB);

  return listSoundIntervals(levels, threshold).filter(({ startMs, endMs }) => {
    const loudLevels = levels
      .subarray(startMs / FRAME_MS, endMs / FRAME_MS)
      .filter((level) => level >= noiseLevel + MIN_SIGNAL_TO_NOISE_DB);
    return loudLevels.length * FRAME_MS >= MIN_SPEECH_MS;
  });
}
