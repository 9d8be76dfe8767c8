import type { Services } from '../../types/services';
import type { EncodedAudio, SpeechAudio, SpeechClip } from '../../types/speech';

export async function readSpeechAudio(
  { assetReader, storage }: Pick<Services, 'assetReader' | 'storage'>,
  { source, audioFile, effect }: SpeechClip,
): Promise<SpeechAudio> {
  return source === 'bundled'
    ? { data: await assetReader.readAsset(audioFile), format: 'mp3', effect }
    : { data: await storage.readFile(audioFile), format: 'wav', effect };
}

/** Returns the audio of `clip` with its voice effect applied. */
export async function readPlayableAudio(
  services: Pick<Services, 'assetReader' | 'storage' | 'mediaWorker'>,
  clip: SpeechClip,
): Promise<EncodedAudio> {
  const audio = await readSpeechAudio(services, clip);
  return audio.effect === 'normal' ? audio : services.mediaWorker.applyVoiceEffect(audio);
}
