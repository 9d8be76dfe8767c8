import { mixSoundtrack } from '../../../core/export/mixSoundtrack';
import { getMusicAssetName } from '../../../core/export/music';
import type { Pcm } from '../../../core/speech/pcm';
import type { Soundtrack } from '../../../types/clip';
import { decodeAudioFile, decodeSpeechAudio } from '../../speech/decodeAudio';
import { loadAsset } from '../../support/assets';

const SAMPLE_RATE = 48_000;

/** Decodes and mixes the speech and the music. */
export async function createSoundtrack(
  { durationMs, speech, music }: Soundtrack,
  sampleRate = SAMPLE_RATE,
): Promise<Pcm> {
  const musicFile = music && (await loadAsset(getMusicAssetName(music.greetingId)));
  return mixSoundtrack({
    durationMs,
    sampleRate,
    speech: speech && { ...speech, ...(await decodeSpeechAudio(speech.audio, sampleRate)) },
    music: music && musicFile && { ...music, ...(await decodeAudioFile(musicFile, sampleRate)) },
  });
}
