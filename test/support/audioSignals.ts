import { getSampleCount, measureLevel, type Pcm } from '../../src/core/speech/pcm';
import type { Viseme } from '../../src/types/viseme';

/** Returns `durationMs` of audio whose sample at `time` seconds is `getSample(time)`. */
export function createPcm(
  durationMs: number,
  getSample: (time: number) => number,
  sampleRate = 16_000,
) {
  const length = (durationMs * sampleRate) / 1000;
  return {
    samples: Float32Array.from({ length }, (_, index) => getSample(index / sampleRate)),
    sampleRate,
  };
}

export const sampleTone = (frequency: number, time: number) =>
  Math.sin(2 * Math.PI * frequency * time);

/** Returns a deterministic generator of white noise in [-1, 1]. */
export function createNoiseGenerator() {
  let state = 1;
  return () => {
    state = (state * 16_807) % 2_147_483_647;
    return state / 2 ** 30 - 1;
  };
}

/** Decodes a 16-bit mono WAV file with a 44-byte header, given in base64. */
export function decodeWav(data: string): Pcm {
  const file = Buffer.from(data, 'base64');
  const values = new Int16Array(Uint8Array.from(file.subarray(44)).buffer);
  return {
    samples: Float32Array.from(values, (value) => value / 0x8000),
    sampleRate: file.readUInt32LE(24),
  };
}

export function measureIntervalLevel({ samples, sampleRate }: Pcm, startMs: number, endMs: number) {
  return measureLevel(
    samples.subarray(getSampleCount(startMs, sampleRate), getSampleCount(endMs, sampleRate)),
  );
}

export function getShapeAt(visemes: readonly Viseme[], timeMs: number) {
  return visemes.findLast(({ tMs }) => tMs <= timeMs)?.shape ?? 'rest';
}

/** Returns the time in ms of the middle of the longest viseme with `shape`. */
export function findLongestVisemeTime(visemes: readonly Viseme[], shape: Viseme['shape']) {
  const [{ startMs, durationMs }] = visemes
    .flatMap((viseme, index) =>
      viseme.shape === shape
        ? { startMs: viseme.tMs, durationMs: visemes[index + 1].tMs - viseme.tMs }
        : [],
    )
    .sort((first, second) => second.durationMs - first.durationMs);
  return startMs + durationMs / 2;
}

/** Returns a generator of a vowel with vibrato: harmonics of `pitchHz` shaped by `formantsHz`. */
export function createVowelGenerator(pitchHz: number, formantsHz: number[]) {
  const amplitudes = Array.from({ length: 6000 / pitchHz }, (_, index) =>
    [...formantsHz, 3400, 4400].reduce(
      (amplitude, formantHz) => {
        const ratio = ((index + 1) * pitchHz) / formantHz;
        return amplitude / Math.hypot(1 - ratio ** 2, (ratio * 110) / formantHz);
      },
      1 / (index + 1),
    ),
  );
  const gain = 0.15 / Math.hypot(...amplitudes);
  return (time: number) => {
    const warpedTime = time + 0.0005 * sampleTone(5.5, time);
    return amplitudes.reduce(
      (sum, amplitude, index) =>
        sum + gain * amplitude * sampleTone((index + 1) * pitchHz, warpedTime),
      0,
    );
  };
}
