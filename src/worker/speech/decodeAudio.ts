import type { Pcm } from '../../core/speech/pcm';
import { shiftPitch } from '../../core/speech/voiceEffects';
import type { SpeechAudio } from '../../types/speech';
import { decodeBase64 } from '../support/base64';

/** Decodes a WAV, MP3, AAC or Opus file and converts it to mono at `sampleRate`. */
export async function decodeAudioFile(file: Uint8Array, sampleRate: number): Promise<Pcm> {
  // An offline context needs no user gesture and does not activate the device's audio session.
  const context = new OfflineAudioContext(1, 1, sampleRate);
  // `decodeAudioData` detaches its argument.
  const buffer = await context.decodeAudioData(file.slice().buffer);
  const samples = new Float32Array(buffer.length);
  const { numberOfChannels } = buffer;
  for (let channel = 0; channel < numberOfChannels; channel++) {
    buffer.getChannelData(channel).forEach((sample, index) => {
      samples[index] += sample / numberOfChannels;
    });
  }
  return { samples, sampleRate };
}

/** Returns the mono samples of any clip at `sampleRate`, with its voice effect applied. */
export async function decodeSpeechAudio(audio: SpeechAudio, sampleRate: number): Promise<Pcm> {
  return shiftPitch(await decodeAudioFile(decodeBase64(audio.data), sampleRate), audio.effect);
}
