import type { Viseme } from '../../types/viseme';
import { getDurationMs, getSampleCount, type Pcm } from './pcm';
import { mergeRepeatedVisemes } from './phonemes';

/** Silence that is kept before and after the speech, in which the mouth opens and closes. */
const LEADING_MARGIN_MS = 120;
const TRAILING_MARGIN_MS = 180;
const FADE_MS = 10;

export interface TrimmedSpeech {
  pcm: Pcm;
  /** Relative to the start of `pcm`; the last shape is `rest`. */
  visemes: Viseme[];
  /** Position of `pcm` in the input. */
  startMs: number;
}

/**
 * Removes the leading and trailing audio during which `visemes` is at rest, and everything after
 * `maxDurationMs`. Returns null if every shape is `rest`.
 */
export function trimSilence(
  pcm: Pcm,
  visemes: readonly Viseme[],
  maxDurationMs = Infinity,
): TrimmedSpeech | null {
  const activeIndices = visemes.flatMap(({ shape }, index) => (shape === 'rest' ? [] : [index]));
  if (activeIndices.length === 0) return null;
  const speechEndMs = visemes[activeIndices[activeIndices.length - 1] + 1]?.tMs ?? Infinity;
  const startMs = Math.max(0, visemes[activeIndices[0]].tMs - LEADING_MARGIN_MS);
  const endMs = Math.min(
    speechEndMs + TRAILING_MARGIN_MS,
    startMs + maxDurationMs,
    getDurationMs(pcm),
  );

  const { sampleRate } = pcm;
  const fadeLength = getSampleCount(FADE_MS, sampleRate);
  const samples = pcm.samples
    .subarray(getSampleCount(startMs, sampleRate), getSampleCount(endMs, sampleRate))
    .map(
      (sample, index, { length }) =>
        (sample * Math.min(fadeLength, index, length - 1 - index)) / fadeLength,
    );
  const shiftedVisemes = visemes
    .filter(({ tMs }) => tMs < endMs)
    .map(({ tMs, shape }) => ({ tMs: Math.max(0, tMs - startMs), shape }));
  return {
    pcm: { samples, sampleRate },
    visemes: mergeRepeatedVisemes([...shiftedVisemes, { tMs: endMs - startMs, shape: 'rest' }]),
    startMs,
  };
}
