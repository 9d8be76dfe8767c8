import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { memoizeAsync } from '../../core/memoizeAsync';
import type { Crop } from '../../types/photo';
import { createScriptUrl, loadAsset } from '../support/assets';
import { registerPersonalCache } from '../support/pageJobs';
import { createCropReader } from './drawCrop';

/** Copies `inputs` before it returns, so the caller can reuse them immediately. */
export type RunModel = (inputs: readonly Float32Array<ArrayBuffer>[]) => Promise<Float32Array[]>;

/** A model whose one input is a square RGB image. */
interface ImageModel {
  /** Transfers and compiles the model. Repeated calls do nothing. */
  compile(): Promise<unknown>;
  /** Compiles the model and runs it once. Repeated calls do nothing. */
  warmUp(): Promise<unknown>;
  /** Returns the model's outputs for the content of `crop`. */
  runOnCrop(image: CanvasImageSource, crop: Crop): Promise<Float32Array[]>;
}

interface ImageInputFormat {
  inputSize: number;
  /** Channel values are scaled to [`minValue`, 1]. */
  minValue: number;
}

interface ImageModelOptions extends ImageInputFormat {
  assetName: string;
  /** Converts the asset's bytes to a TFLite file. */
  transformWeights?(bytes: Uint8Array<ArrayBuffer>): Uint8Array;
}

const loadRuntime = memoizeAsync(async () => {
  const [scriptUrl, wasmBinary] = await Promise.all([
    createScriptUrl('litert_script'),
    loadAsset('litert_wasm'),
  ]);
  // LiteRT passes the global `Module` to Emscripten. It logs progress to stderr; failures throw.
  Object.assign(globalThis, { Module: { wasmBinary, printErr: () => undefined } });
  // `loadLiteRt` has no option to skip its request for a WebGPU device, which no model uses.
  Reflect.deleteProperty(Navigator.prototype, 'gpu');
  // The fragment makes LiteRT treat the URL as a script and not as a directory.
  await loadLiteRt(`${scriptUrl}#.js`).finally(() => URL.revokeObjectURL(scriptUrl));
});

/** Compiles a TFLite file with float32 inputs and outputs. The runtime loads concurrently. */
export async function compileModel(weightsPromise: Promise<Uint8Array>): Promise<RunModel> {
  const [weights] = await Promise.all([weightsPromise, loadRuntime()]);
  const model = await loadAndCompile(weights, { accelerator: 'wasm' });
  const inputDetails = model.getInputDetails();
  return async (inputs) => {
    const tensors = inputs.map((values, index) => new Tensor(values, inputDetails[index].shape));
    const outputs = await model
      .run(tensors)
      .finally(() => tensors.forEach((tensor) => tensor.delete()));
    return outputs.map((output) => {
      const values = output.toTypedArray() as Float32Array;
      output.delete();
      return values;
    });
  };
}

/** Returns a function that converts a crop to a model's RGB input. Each call overwrites its result. */
export function createInputReader({
  inputSize,
  minValue,
}: ImageInputFormat): (image: CanvasImageSource, crop: Crop) => Float32Array<ArrayBuffer> {
  const readCrop = createCropReader(inputSize);
  const values = new Float32Array(3 * inputSize ** 2);
  registerPersonalCache(() => values.fill(0));
  const scale = (1 - minValue) / 255;
  return (image, crop) => {
    const rgba = readCrop(image, crop).data;
    for (let source = 0, target = 0; target < values.length; source += 4, target += 3) {
      values[target] = rgba[source] * scale + minValue;
      values[target + 1] = rgba[source + 1] * scale + minValue;
      values[target + 2] = rgba[source + 2] * scale + minValue;
    }
    return values;
  };
}

export function defineImageModel({
  assetName,
  transformWeights,
  ...format
}: ImageModelOptions): ImageModel {
  const loadModel = memoizeAsync(() => compileModel(loadAsset(assetName).then(transformWeights)));
  const readInput = createInputReader(format);
  return {
    compile: loadModel,
    warmUp: memoizeAsync(async () =>
      (await loadModel())([new Float32Array(3 * format.inputSize ** 2)]),
    ),
    runOnCrop: async (image, crop) => (await loadModel())([readInput(image, crop)]),
  };
}
