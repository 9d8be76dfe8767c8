import type { Services } from '../types/services';
import type { SpeechAudio, SpeechClip } from '../types/speech';

export async function readSpeechAudio(
  { assetReader, storage }: Pick<Services, 'assetReader' | 'storage'>,
  { source, audioFile, effect }: SpeechClip,
): Promise<SpeechAudio> {
  return source === 'bundled'
    ? { data: await assetReader.readAsset(audioFile), format: 'mp3', effect }
    : { data: await storage.readFile(audioFile), format: 'wav', effect };
}
