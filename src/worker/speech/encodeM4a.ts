import { BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';
import type { Pcm } from '../../core/speech/pcm';
import { addAacSamples, createAacSource } from '../support/aacEncoder';

/** Bits per second. A clip of the maximum length takes about 120 kB. */
const SPEECH_BITRATE = 64_000;

export async function encodeM4a(pcm: Pcm): Promise<Uint8Array> {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  const source = await createAacSource(SPEECH_BITRATE);
  output.addAudioTrack(source);
  await output.start();
  await addAacSamples(source, pcm);
  await output.finalize();
  if (!output.target.buffer) throw new Error(`sampleCount=${pcm.samples.length} produced no file`);
  return new Uint8Array(output.target.buffer);
}
