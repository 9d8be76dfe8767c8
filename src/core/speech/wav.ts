import { clamp } from '../math';
import type { Pcm } from './pcm';

const HEADER_SIZE = 44;
const BYTES_PER_SAMPLE = 2;

/** Returns the header of a 16-bit mono PCM WAV file. */
export function createWavHeader(sampleCount: number, sampleRate: number): Uint8Array {
  const dataSize = sampleCount * BYTES_PER_SAMPLE;
  const bytes = new Uint8Array(HEADER_SIZE);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, HEADER_SIZE + dataSize - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, dataSize, true);
  return bytes;
}

export function quantizeSamples(samples: Float32Array): Int16Array {
  return new Int16Array(samples.map((sample) => Math.round(clamp(sample, -1, 1) * 0x7fff)));
}

export function encodeWav({ samples, sampleRate }: Pcm): Uint8Array {
  const bytes = new Uint8Array(HEADER_SIZE + samples.length * BYTES_PER_SAMPLE);
  bytes.set(createWavHeader(samples.length, sampleRate));
  bytes.set(new Uint8Array(quantizeSamples(samples).buffer), HEADER_SIZE);
  return bytes;
}
