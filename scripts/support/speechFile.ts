import { z } from 'zod';
import { DEFAULT_VOICE_ID } from '../../src/constants/speech';
import { mergeRepeatedVisemes } from '../../src/core/speech/phonemes';
import { describeRejection } from '../../src/data/speechOptions';
import type { Base64 } from '../../src/types/binary';
import type { MediaWorker } from '../../src/types/mediaWorker';
import { VOICE_IDS } from '../../src/types/speech';
import type { Viseme } from '../../src/types/viseme';

/** Returns the visemes that the app derives from `audio`, timed from the start of the file. */
export async function detectFileVisemes(
  mediaWorker: MediaWorker,
  audio: Base64,
): Promise<Viseme[]> {
  const result = await mediaWorker.analyzeSpeech({ audio, maxDurationMs: Number.MAX_SAFE_INTEGER });
  if ('rejection' in result) return [{ tMs: 0, shape: 'rest' }];
  const { speech, trimStartMs } = result;
  return mergeRepeatedVisemes([
    { tMs: 0, shape: 'rest' },
    ...speech.visemes.map(({ tMs, shape }) => ({ tMs: tMs + trimStartMs, shape })),
  ]);
}

/** Returns the words that the app says for `text` in the region GB, and their WAV file. */
export async function speakFileText(
  mediaWorker: MediaWorker,
  text: string,
): Promise<{ report: object; summary: string; wavFile?: Buffer }> {
  const voiceId = z.enum(VOICE_IDS).parse(process.env.FACELET_VOICE ?? DEFAULT_VOICE_ID);
  const result = await mediaWorker.synthesizeSpeech({ text, voiceId, regionCode: 'GB' });
  if ('rejection' in result) {
    const error = describeRejection(result.rejection);
    return { report: { error }, summary: error };
  }
  const { speech, spokenText } = result;
  const { data } = await mediaWorker.applyVoiceEffect(speech.audio);
  return { report: { spokenText }, summary: spokenText, wavFile: Buffer.from(data, 'base64') };
}
