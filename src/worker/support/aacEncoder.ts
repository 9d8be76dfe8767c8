import type * as AacLibrary from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  CustomAudioEncoder,
  EncodedPacket,
  Logging,
  registerEncoder,
} from 'mediabunny';
import { memoizeAsync } from '../../core/memoizeAsync';
import type { Pcm } from '../../core/speech/pcm';
import { loadScriptAsset } from './assets';

/** Defined by the `aac_encoder` script asset. */
declare const MediabunnyAacEncoder: typeof AacLibrary;

/** WebKit encodes AAC natively only from iOS 26, so every platform uses this encoder. */
export const registerAacEncoder = memoizeAsync(async () => {
  // The script reads its peer dependency from this global.
  Object.assign(globalThis, {
    Mediabunny: { CustomAudioEncoder, EncodedPacket, Logging, registerEncoder },
  });
  await loadScriptAsset('aac_encoder');
  MediabunnyAacEncoder.registerAacEncoder();
});

/** `bitrate` is in bits per second. */
export async function createAacSource(bitrate: number): Promise<AudioSampleSource> {
  await registerAacEncoder();
  return new AudioSampleSource({ codec: 'aac', bitrate });
}

/** Encodes the whole track. The output of `source` must have started. */
export async function addAacSamples(
  source: AudioSampleSource,
  { samples, sampleRate }: Pcm,
): Promise<void> {
  const sample = new AudioSample({
    data: samples,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate,
    timestamp: 0,
  });
  await source.add(sample).finally(() => sample.close());
}
