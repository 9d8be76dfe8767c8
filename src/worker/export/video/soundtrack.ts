import type * as AacLibrary from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  CustomAudioEncoder,
  EncodedPacket,
  Logging,
  registerEncoder,
} from 'mediabunny';
import { memoizeAsync } from '../../../core/memoizeAsync';
import type { ScheduledSpeech } from '../../../types/export';
import { decodeSpeechAudio } from '../../speech/decodeAudio';
import { loadScriptAsset } from '../../support/assets';

/** Defined by the `aac_encoder` script asset. */
declare const MediabunnyAacEncoder: typeof AacLibrary;

const SAMPLE_RATE = 48_000;
/** Bits per second. */
const AUDIO_BITRATE = 96_000;

/** WebKit encodes AAC natively only from iOS 26, so every platform uses this encoder. */
const registerAacEncoder = memoizeAsync(async () => {
  // The script reads its peer dependency from this global.
  Object.assign(globalThis, {
    Mediabunny: { CustomAudioEncoder, EncodedPacket, Logging, registerEncoder },
  });
  await loadScriptAsset('aac_encoder');
  MediabunnyAacEncoder.registerAacEncoder();
});

/** Returns `durationS` of mono samples: `speech` at its start time, and silence elsewhere. */
export async function createSoundtrack(
  speech: ScheduledSpeech | null,
  durationS: number,
): Promise<Float32Array> {
  const soundtrack = new Float32Array(Math.round(durationS * SAMPLE_RATE));
  if (speech) {
    const { samples } = await decodeSpeechAudio(speech.audio, SAMPLE_RATE);
    const startIndex = Math.round((speech.startMs * SAMPLE_RATE) / 1000);
    // A decoder can append padding that extends past the end of the clip.
    soundtrack.set(samples.subarray(0, soundtrack.length - startIndex), startIndex);
  }
  return soundtrack;
}

export async function createAacSource(): Promise<AudioSampleSource> {
  await registerAacEncoder();
  return new AudioSampleSource({ codec: 'aac', bitrate: AUDIO_BITRATE });
}

/** Encodes the result of `createSoundtrack`. The output of `source` must have started. */
export async function addSoundtrack(
  source: AudioSampleSource,
  soundtrack: Float32Array,
): Promise<void> {
  const sample = new AudioSample({
    data: soundtrack,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
    timestamp: 0,
  });
  await source.add(sample).finally(() => sample.close());
}
