import { quantizeSamples } from '../../core/speech/wav';
import type { VoiceChunk } from '../../types/tracking';
import { encodeBase64 } from '../support/base64';
import type { StreamReader } from './captureStream';

const QUANTUM_LENGTH = 128;
const CHUNK_LENGTH = 24 * QUANTUM_LENGTH;
const PROCESSOR_NAME = 'voice-chunks';

const PROCESSOR_SOURCE = `registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  chunk = new Float32Array(${CHUNK_LENGTH});
  offset = 0;
  process([[samples = new Float32Array(${QUANTUM_LENGTH})]]) {
    this.chunk.set(samples, this.offset);
    this.offset = (this.offset + samples.length) % this.chunk.length;
    if (this.offset === 0) this.port.postMessage(this.chunk);
    return true;
  }
})`;

/** Sends the samples as they arrive, so that the host keeps a take even if the page terminates. */
export function createMicrophoneReader(sendEvent: (chunk: VoiceChunk) => void): StreamReader {
  return async (stream, endSignal) => {
    const context = new AudioContext();
    const moduleUrl = URL.createObjectURL(
      new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }),
    );
    endSignal.addEventListener('abort', () => {
      URL.revokeObjectURL(moduleUrl);
      void context.close();
    });
    await context.audioWorklet.addModule(moduleUrl);

    const { sampleRate } = context;
    const { latency = 0 } = stream.getTracks()[0].getSettings() as { latency?: number };
    const processor = new AudioWorkletNode(context, PROCESSOR_NAME, {
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    let sampleCount = 0;
    processor.port.onmessage = ({ data }: MessageEvent<Float32Array>): void => {
      sampleCount += data.length;
      const maxStartMs = performance.now() - 1000 * (sampleCount / sampleRate + latency);
      sendEvent({ data: encodeBase64(quantizeSamples(data)), sampleRate, maxStartMs });
    };
    // Only a node that leads to the destination is processed. Its output is silent.
    context.createMediaStreamSource(stream).connect(processor).connect(context.destination);
    await context.resume();
  };
}
