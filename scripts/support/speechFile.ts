import { mergeRepeatedVisemes } from '../../src/core/speech/phonemes';
import type { Base64 } from '../../src/types/binary';
import type { MediaWorker } from '../../src/types/mediaWorker';
import type { Viseme } from '../../src/types/viseme';

/** Returns the visemes that the app derives from `audio`, timed from the start of the file. */
export async function detectFileVisemes(
  mediaWorker: MediaWorker,
  audio: Base64,
): Promise<Viseme[]> {
  const result = await mediaWorker.analyzeSpeech({ audio, maxDurationMs: Number.MAX_SAFE_INTEGER });
  const { visemes, trimStartMs } =
    'speech' in result ? result.speech : { visemes: [], trimStartMs: 0 };
  return mergeRepeatedVisemes([
    { tMs: 0, shape: 'rest' },
    ...visemes.map(({ tMs, shape }) => ({ tMs: tMs + trimStartMs, shape })),
  ]);
}
