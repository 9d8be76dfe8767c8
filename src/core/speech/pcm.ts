/** Mono audio with samples in [-1, 1]. */
export interface Pcm {
  samples: Float32Array;
  sampleRate: number;
}

export const FRAME_MS = 10;

/** The level of digital silence, in dBFS. */
const MIN_LEVEL_DB = -120;

export function getDurationMs({ samples, sampleRate }: Pcm): number {
  return Math.round((samples.length * 1000) / sampleRate);
}

export function getSampleCount(durationMs: number, sampleRate: number): number {
  return Math.round((durationMs * sampleRate) / 1000);
}

/** Returns the RMS level of `samples` in dBFS. */
export function measureLevel(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index] * samples[index];
  return Math.max(MIN_LEVEL_DB, 10 * Math.log10(energy / Math.max(1, samples.length)));
}

/** Returns the RMS level in dBFS of each `FRAME_MS` frame, over `windowMs` centred on the frame. */
export function measureFrameLevels(pcm: Pcm, windowMs: number): Float32Array {
  return Float32Array.from({ length: Math.floor(getDurationMs(pcm) / FRAME_MS) }, (_, frame) => {
    const startMs = (frame + 0.5) * FRAME_MS - windowMs / 2;
    return measureLevel(
      pcm.samples.subarray(
        Math.max(0, getSampleCount(startMs, pcm.sampleRate)),
        getSampleCount(startMs + windowMs, pcm.sampleRate),
      ),
    );
  });
}

/** Applies a second-order Butterworth high-pass filter. */
export function applyHighPass({ samples, sampleRate }: Pcm, cutoffHz: number): Pcm {
  const warped = Math.tan((Math.PI * cutoffHz) / sampleRate);
  const gain = 1 / (1 + Math.SQRT2 * warped + warped * warped);
  const feedback1 = 2 * (warped * warped - 1) * gain;
  const feedback2 = (1 - Math.SQRT2 * warped + warped * warped) * gain;
  // The initial state is the steady state for a constant input, so a DC offset causes no click.
  let state2 = gain * (samples[0] ?? 0);
  let state1 = -state2;
  const filtered = samples.map((input) => {
    const output = gain * input + state1;
    state1 = -2 * gain * input - feedback1 * output + state2;
    state2 = gain * input - feedback2 * output;
    return output;
  });
  return { samples: filtered, sampleRate };
}

export function concatenateSamples(parts: readonly Float32Array[]): Float32Array {
  const samples = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}
