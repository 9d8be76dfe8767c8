import { getSampleCount, measureFrameLevels, type Pcm } from './pcm';

/** RMS level of the active speech in every clip, in dBFS. */
const TARGET_LEVEL_DB = -17;
/** Frames this far below the loudest frame are pauses and do not count towards the level. */
const ACTIVE_RANGE_DB = 30;
const LEVEL_WINDOW_MS = 30;
/** -1 dBFS, which leaves headroom for lossy encoding. */
const PEAK_LIMIT = 0.89;
const LIMITER_ATTACK_MS = 5;
const LIMITER_RELEASE_MS = 80;

function measureActiveLevel(pcm: Pcm): number {
  const levels = measureFrameLevels(pcm, LEVEL_WINDOW_MS);
  const threshold = levels.reduce((max, level) => Math.max(max, level)) - ACTIVE_RANGE_DB;
  const activeLevels = levels.filter((level) => level >= threshold);
  const power = activeLevels.reduce((sum, level) => sum + 10 ** (level / 10), 0);
  return 10 * Math.log10(power / activeLevels.length);
}

/** Scales `pcm` to `TARGET_LEVEL_DB`, and limits its peaks. */
export function normalizeLoudness(pcm: Pcm): Pcm {
  return limitPeaks(pcm, 10 ** ((TARGET_LEVEL_DB - measureActiveLevel(pcm)) / 20));
}

/** Applies `gain` through a look-ahead limiter that keeps peaks within `PEAK_LIMIT`. */
export function limitPeaks({ samples, sampleRate }: Pcm, gain = 1): Pcm {
  const gains = samples.map((sample) => Math.min(gain, PEAK_LIMIT / Math.abs(sample)));
  const attackStep = gain / getSampleCount(LIMITER_ATTACK_MS, sampleRate);
  const releaseStep = gain / getSampleCount(LIMITER_RELEASE_MS, sampleRate);
  for (let index = gains.length - 2; index >= 0; index--) {
    gains[index] = Math.min(gains[index], gains[index + 1] + attackStep);
  }
  for (let index = 1; index < gains.length; index++) {
    gains[index] = Math.min(gains[index], gains[index - 1] + releaseStep);
  }
  return { samples: samples.map((sample, index) => sample * gains[index]), sampleRate };
}
