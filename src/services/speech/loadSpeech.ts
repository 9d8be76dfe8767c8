import { decodeTimingFile } from '../../core/speech/timingFile';
import type { Services } from '../../types/services';
import type { SavedClip, Speech, SpeechClip } from '../../types/speech';
import type { AppStorage } from '../../types/storage';

/** A file of a saved clip is missing or invalid, so a retry cannot succeed. */
export class DamagedClipError extends Error {
  override name = 'DamagedClipError';
}

async function loadSavedSpeech(storage: AppStorage, clip: SavedClip): Promise<Speech> {
  const { id, audioFile, timingFile, durationMs, effect, mood, isSilent } = clip;
  try {
    const [data, timingData] = await Promise.all([
      storage.readFile(audioFile),
      storage.readFile(timingFile),
    ]);
    if (data === '') throw new RangeError('audioFile has byteCount=0');
    const format = audioFile.endsWith('.wav') ? 'wav' : 'm4a';
    return {
      ...decodeTimingFile(timingData),
      audio: { data, format, effect },
      durationMs,
      mood,
      isSilent,
    };
  } catch (cause) {
    throw new DamagedClipError(`clip id=${id} has a missing or invalid file`, { cause });
  }
}

export async function loadSpeech(
  { assetReader, storage }: Pick<Services, 'assetReader' | 'storage'>,
  clip: SpeechClip,
): Promise<Speech> {
  if (clip.source !== 'bundled') return loadSavedSpeech(storage, clip);
  const { audioFile, durationMs, visemes, words, effect, mood } = clip;
  const data = await assetReader.readAsset(audioFile);
  return { audio: { data, format: 'mp3', effect }, durationMs, visemes, words, mood };
}
