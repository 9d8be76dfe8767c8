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
