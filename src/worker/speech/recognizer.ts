import { InferenceSession } from 'onnxruntime-web/wasm';
import { memoizeAsync } from '../../core/memoizeAsync';
import { decodeContainer } from '../../core/mesh/arrayContainer';
import type { Pcm } from '../../core/speech/pcm';
import type { AcousticModel } from '../../core/speech/recognition/acousticModel';
import { recognizeVisemes } from '../../core/speech/recognition/recognizeVisemes';
import type { Viseme } from '../../types/viseme';
import { loadAsset } from '../support/assets';
import { loadOnnxRuntime } from './onnxRuntime';
import { detectSpeech } from './speechDetector';

/** Resolves to a function that returns the mouth shapes of a recording at `MODEL_SAMPLE_RATE`. */
export const loadRecognizer = memoizeAsync(async () => {
  const [acousticModelFile, detectorFile] = await Promise.all([
    loadAsset('phone_model'),
    loadAsset('speech_detector'),
    loadOnnxRuntime(),
  ]);
  const model = decodeContainer<AcousticModel>(acousticModelFile);
  const detector = await InferenceSession.create(detectorFile);
  return async (pcm: Pcm): Promise<Viseme[]> =>
    recognizeVisemes(model, pcm, await detectSpeech(detector, pcm));
});
