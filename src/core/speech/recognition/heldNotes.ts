import { FRAME_MS, getSampleCount, type Pcm } from '../pcm';

const STEP_FRAME_COUNT = 5;
/** No spoken vowel stays periodic and within `MAX_LEVEL_RANGE_DB` for this long. */
const MIN_NOTE_FRAME_COUNT = 600 / FRAME_MS;
const MAX_LEVEL_RANGE_DB = 8;
/** In dBFS. A quieter tone is an appliance's hum. */
const MIN_NOTE_LEVEL_DB = -42;
/** A chord or a band is less periodic than one voice. */
const MIN_PERIODICITY = 0.85;
const PITCH_RANGE_HZ = { min: 80, max: 1000 };
const CORRELATION_WINDOW_MS = 25;

/** Returns the maximum normalised autocorrelation at `frame` over the periods of a voice. */
function measurePeriodicity({ samples, sampleRate }: Pcm, frame: number): number {
  const start = getSampleCount(frame * FRAME_MS, sampleRate);
  const end = start + getSampleCount(CORRELATION_WINDOW_MS, sampleRate);
  const maxLag = Math.min(sampleRate / PITCH_RANGE_HZ.min, samples.length - end);
  let periodicity = 0;
  for (let lag = Math.round(sampleRate / PITCH_RANGE_HZ.max); lag <= maxLag; lag++) {
    let correlation = 0;
    let energy = Number.EPSILON;
    for (let index = start; index < end; index++) {
      correlation += 2 * samples[index] * samples[index + lag];
      energy += samples[index] ** 2 + samples[index + lag] ** 2;
    }
    periodicity = Math.max(periodicity, correlation / energy);
  }
  return periodicity;
}

/** Marks the frames of held notes, which a speech detector and a noise estimate both reject. */
export function findHeldFrames(pcm: Pcm, levels: Float32Array, minLevelDb: number): Uint8Array {
  const isHeld = new Uint8Array(levels.length);
  const threshold = Math.max(minLevelDb, MIN_NOTE_LEVEL_DB);
  let firstPeriodicFrame = 0;
  for (let frame = 0; frame < levels.length; frame += STEP_FRAME_COUNT) {
    const endFrame = frame + STEP_FRAME_COUNT;
    if (levels[frame] < threshold || measurePeriodicity(pcm, frame) < MIN_PERIODICITY)
      firstPeriodicFrame = endFrame;
    const startFrame = endFrame - MIN_NOTE_FRAME_COUNT;
    if (startFrame < firstPeriodicFrame) continue;
    const noteLevels = levels.subarray(startFrame, endFrame);
    if (Math.max(...noteLevels) - Math.min(...noteLevels) <= MAX_LEVEL_RANGE_DB)
      isHeld.fill(1, startFrame, endFrame);
  }
  return isHeld;
}
