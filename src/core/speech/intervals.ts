import type { Viseme } from '../../types/viseme';
import { FRAME_MS } from './pcm';
import { mergeRepeatedVisemes } from './phonemes';

/** A shorter gap is a consonant, not a pause. */
const MIN_PAUSE_MS = 200;
/** Keeps quiet consonants at both ends of an interval. */
const PADDING_MS = 40;

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Returns the runs of frames whose level reaches `threshold`, joined across short gaps. */
export function listSoundIntervals(levels: Float32Array, threshold: number): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  levels.forEach((level, frame) => {
    if (level < threshold) return;
    const startMs = frame * FRAME_MS;
    if (startMs - (intervals.at(-1)?.endMs ?? -Infinity) >= MIN_PAUSE_MS)
      intervals.push({ startMs, endMs: startMs });
    intervals[intervals.length - 1].endMs = startMs + FRAME_MS;
  });
  return intervals.map(({ startMs, endMs }) => ({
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
