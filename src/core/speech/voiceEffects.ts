import type { VoiceEffect } from '../../types/speech';
import { normalizeLoudness } from './loudness';
import { getSampleCount, type Pcm } from './pcm';

const SEMITONES_BY_EFFECT = { high: 7, deep: -5 } as const;

const GRAIN_HOP_MS = 14;
/** Half the period of a 70 Hz voice, so that the search always covers one period. */
const SEARCH_RADIUS_MS = 7;
/** The correlation search reads the signal at this rate, in Hz. */
const SEARCH_SAMPLE_RATE = 8000;
const SINC_RADIUS = 8;
const SINC_TABLE_RESOLUTION = 256;

/** A Hann-windowed sinc function on [0, SINC_RADIUS]. */
function createSincTable(): Float32Array {
  return Float32Array.from({ length: SINC_RADIUS * SINC_TABLE_RESOLUTION + 1 }, (_, index) => {
    const angle = (Math.PI * index) / SINC_TABLE_RESOLUTION;
    return index === 0 ? 1 : (Math.sin(angle) / angle) * Math.cos(angle / SINC_RADIUS / 2) ** 2;
  });
}

/** Returns `length` band-limited samples of `input`, read at intervals of `step`. */
function resampleSignal(input: Float32Array, step: number, length: number): Float32Array {
  const table = createSincTable();
  const cutoff = Math.min(1, 1 / step);
  const radius = SINC_RADIUS / cutoff;
  const tableStep = cutoff * SINC_TABLE_RESOLUTION;
  const output = new Float32Array(length);
  for (let outputIndex = 0; outputIndex < length; outputIndex++) {
    const position = outputIndex * step;
    const endIndex = Math.min(input.length - 1, Math.floor(position + radius));
    let sum = 0;
    for (let index = Math.max(0, Math.ceil(position - radius)); index <= endIndex; index++) {
      sum += input[index] * table[(Math.abs(index - position) * tableStep + 0.5) | 0];
    }
    output[outputIndex] = sum * cutoff;
  }
  return output;
}

/** Returns the start near `nominalStart` whose waveform best matches that at `referenceStart`. */
function findAlignedStart(pcm: Pcm, nominalStart: number, referenceStart: number): number {
  const { samples, sampleRate } = pcm;
  const radius = getSampleCount(SEARCH_RADIUS_MS, sampleRate);
  const length = getSampleCount(GRAIN_HOP_MS, sampleRate);
  const stride = Math.max(1, Math.round(sampleRate / SEARCH_SAMPLE_RATE));
  let bestStart = nominalStart;
  let bestScore = 0;
  const searchRange = (center: number, range: number, step: number): void => {
    for (let start = center - range; start <= center + range; start += step) {
      let correlation = 0;
      let energy = Number.EPSILON;
      for (let offset = 0; offset < length; offset += stride) {
        const sample = samples[start + offset];
        correlation += sample * samples[referenceStart + offset];
        energy += sample * sample;
      }
      const score = correlation / Math.sqrt(energy);
      if (score > bestScore) [bestStart, bestScore] = [start, score];
    }
  };
  searchRange(nominalStart, radius, stride);
  searchRange(bestStart, stride - 1, 1);
  return bestStart;
}

/** Multiplies the duration by `factor` at constant pitch (waveform-similarity overlap-add). */
function stretchTime({ samples, sampleRate }: Pcm, factor: number): Float32Array {
  const hop = getSampleCount(GRAIN_HOP_MS, sampleRate);
  const padding = 6 * hop;
  const padded = { samples: new Float32Array(samples.length + 2 * padding), sampleRate };
  padded.samples.set(samples, padding);
  const fadeIn = Float32Array.from(
    { length: hop },
    (_, offset) => Math.sin((Math.PI * offset) / hop / 2) ** 2,
  );
  const output = new Float32Array(Math.ceil((samples.length * factor) / hop) * hop);
  let previousEnd = padding;
  for (let outputStart = 0; outputStart < output.length; outputStart += hop) {
    const nominalStart = padding + Math.round((outputStart + hop) / factor) - hop;
    const start = findAlignedStart(padded, nominalStart, previousEnd);
    for (let offset = 0; offset < hop; offset++) {
      output[outputStart + offset] =
        padded.samples[previousEnd + offset] * (1 - fadeIn[offset]) +
        padded.samples[start + offset] * fadeIn[offset];
    }
    previousEnd = start + hop;
  }
  return output;
}

/** Shifts pitch and formants for `effect`. Duration and timing are kept, so visemes stay valid. */
export function shiftPitch(pcm: Pcm, effect: VoiceEffect): Pcm {
  if (effect === 'normal') return pcm;
  const ratio = 2 ** (SEMITONES_BY_EFFECT[effect] / 12);
  const samples = resampleSignal(stretchTime(pcm, ratio), ratio, pcm.samples.length);
  return normalizeLoudness({ samples, sampleRate: pcm.sampleRate });
}
