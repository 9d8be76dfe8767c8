import { InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import SYMBOLS from '../../../assets/voices/symbols.json';
import { concatenateSamples } from '../../core/speech/pcm';
import { transcribeForPiper } from '../../core/speech/synthesis/piperSymbols';
import type { SpeechSynthesizer } from '../../core/speech/synthesis/speakReading';

const SAMPLE_RATE = 22_050;
const SAMPLES_PER_FRAME = 256;
/** The encoder's input is `^_a_b_$` for the symbols `ab`. */
const [PADDING_ID, START_ID, END_ID] = [0, 1, 2];
/** The noise of the latents, the factor of all durations, and the noise of the durations. */
const SCALES = [0.5, 1.05, 0.333];

/** The vocoder runs on this many frames at a time, between which a job can be cancelled. */
const MAX_CHUNK_FRAME_COUNT = 150;
/** Context on each side of a chunk, which covers the vocoder's effective receptive field. */
const CONTEXT_FRAME_COUNT = 10;
/** The encoder's share of the synthesis time. */
const ENCODER_PROGRESS_RATIO = 0.4;

function getSymbolId(symbol: string): number {
  const id = SYMBOLS.indexOf(symbol);
  if (id < 0) throw new RangeError(`symbol=${symbol} is not an input of the voice`);
  return id;
}

/** Returns the start of each padding, in which the voice already forms the next symbol. */
function listBoundariesMs(frameCounts: Float32Array): number[] {
  const boundariesMs: number[] = [];
  let frame = 0;
  frameCounts.forEach((frameCount, index) => {
    if (index % 2 === 1) boundariesMs.push((frame * SAMPLES_PER_FRAME * 1000) / SAMPLE_RATE);
    frame += frameCount;
  });
  return boundariesMs;
}

/** Returns the samples of the frames [`startFrame`, `endFrame`) of `latents`. */
async function runVocoder(
  vocoder: InferenceSession,
  latents: Tensor,
  startFrame: number,
  endFrame: number,
): Promise<Float32Array> {
  const [, channelCount, frameCount] = latents.dims;
  const firstFrame = Math.max(0, startFrame - CONTEXT_FRAME_COUNT);
  const length = Math.min(frameCount, endFrame + CONTEXT_FRAME_COUNT) - firstFrame;
  const channels = Array.from({ length: channelCount }, (_, channel) =>
    (latents.data as Float32Array).subarray(channel * frameCount + firstFrame).subarray(0, length),
  );
  const { output } = await vocoder.run({
    latents: new Tensor(concatenateSamples(channels), [1, channelCount, length]),
  });
  return (output.data as Float32Array).subarray(
    (startFrame - firstFrame) * SAMPLES_PER_FRAME,
    (endFrame - firstFrame) * SAMPLES_PER_FRAME,
  );
}

/** Takes the two models that scripts/assets/voices writes for a voice. */
export async function createPiperVoice(
  encoderModel: Uint8Array,
  vocoderModel: Uint8Array,
): Promise<SpeechSynthesizer> {
  const encoder = await InferenceSession.create(encoderModel);
  const vocoder = await InferenceSession.create(vocoderModel);
  return {
    sampleRate: SAMPLE_RATE,
    sentenceMarks: '.!?',
    transcribeWord: transcribeForPiper,

    async synthesizeSymbols(symbols, onProgress) {
      const ids = [START_ID, ...[...symbols].map(getSymbolId)]
        .flatMap((id) => [id, PADDING_ID])
        .concat(END_ID);
      const { latents, durations } = await encoder.run({
        input: new Tensor('int64', ids, [1, ids.length]),
        input_lengths: new Tensor('int64', [ids.length]),
        scales: new Tensor('float32', SCALES),
      });
      const frameCount = latents.dims[2];
      const chunkFrameCount = Math.ceil(frameCount / Math.ceil(frameCount / MAX_CHUNK_FRAME_COUNT));
      const chunks: Float32Array[] = [];
      for (let frame = 0; frame < frameCount; frame += chunkFrameCount) {
        await onProgress(
          ENCODER_PROGRESS_RATIO + ((1 - ENCODER_PROGRESS_RATIO) * frame) / frameCount,
        );
        chunks.push(
          await runVocoder(vocoder, latents, frame, Math.min(frameCount, frame + chunkFrameCount)),
        );
      }
      await onProgress(1);
      return {
        samples: concatenateSamples(chunks),
        boundariesMs: listBoundariesMs(durations.data as Float32Array),
      };
    },
  };
}
