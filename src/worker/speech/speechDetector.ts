import { Tensor, type InferenceSession } from 'onnxruntime-web/wasm';
import { concatenateSamples, getSampleCount, type Pcm } from '../../core/speech/pcm';
import { SPEECH_WINDOW_MS } from '../../core/speech/recognition/voiceActivity';

/** Samples of the previous window that precede each input window. */
const CONTEXT_LENGTH = 64;
const STATE_LENGTH = 128;

/** Runs Silero VAD on 16 kHz audio. Returns the probability of speech per `SPEECH_WINDOW_MS`. */
export async function detectSpeech(
  session: InferenceSession,
  { samples, sampleRate }: Pcm,
): Promise<Float32Array> {
  const windowLength = getSampleCount(SPEECH_WINDOW_MS, sampleRate);
  const padded = concatenateSamples([
    new Float32Array(CONTEXT_LENGTH),
    samples,
    new Float32Array(windowLength),
  ]);
  const windows = Array.from(
    { length: Math.floor(samples.length / windowLength) + 1 },
    (_, index) =>
      padded.subarray(index * windowLength, (index + 1) * windowLength + CONTEXT_LENGTH),
  );
  const state = new Tensor(new Float32Array(STATE_LENGTH), [1, 1, STATE_LENGTH]);
  const input = new Tensor(concatenateSamples(windows), [windows.length, windows[0].length]);
  const outputs = await session.run({ input, h: state, c: state });
  return outputs.speech_probs.data as Float32Array;
}
