import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { memoizeAsync } from '../../core/memoizeAsync';
import type { Crop } from '../../types/photo';
import { createScriptUrl, loadAsset } from '../support/assets';
import { readCropPixels } from './drawCrop';

/** A model whose one input is a square RGB image. */
interface ImageModel {
  /** Transfers and compiles the model. Repeated calls do nothing. */
  compile(): Promise<unknown>;
  /** Compiles the model and runs it once. Repeated calls do nothing. */
  warmUp(): Promise<unknown>;
  /** Returns the model's outputs for the content of `crop`. */
  runOnCrop(bitmap: ImageBitmap, crop: Crop): Promise<Float32Array[]>;
}

interface ImageModelOptions {
  assetName: string;
  inputSize: number;
  /** Channel values are scaled to [`minValue`, 1]. */
  minValue: number;
  /** Converts the asset to a model file. */
  transformWeights?(bytes: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer>;
}

const loadRuntime = memoizeAsync(async () => {
  const [scriptUrl, wasmBinary] = await Promise.all([
    createScriptUrl('litert_script'),
    loadAsset('litert_wasm'),
  ]);
  // LiteRT passes the global `Module` to Emscripten. It logs progress to stderr; failures throw.
  Object.assign(globalThis, { Module: { wasmBinary, printErr: () => undefined } });
  // The fragment makes LiteRT treat the URL as a script and not as a directory.
  await loadLiteRt(`${scriptUrl}#.js`).finally(() => URL.revokeObjectURL(scriptUrl));
});

export function defineImageModel({
  assetName,
  inputSize,
  minValue,
  transformWeights = (bytes) => bytes,
}: ImageModelOptions): ImageModel {
  const loadModel = memoizeAsync(async () => {
    const [weights] = await Promise.all([loadAsset(assetName), loadRuntime()]);
    return loadAndCompile(transformWeights(weights), { accelerator: 'wasm' });
  });

  async function runModel(rgba: Uint8ClampedArray): Promise<Float32Array[]> {
    const model = await loadModel();
    const scale = (1 - minValue) / 255;
    const values = new Float32Array(inputSize * inputSize * 3);
    for (let source = 0, target = 0; target < values.length; source += 4, target += 3) {
      values[target] = rgba[source] * scale + minValue;
      values[target + 1] = rgba[source + 1] * scale + minValue;
      values[target + 2] = rgba[source + 2] * scale + minValue;
    }
    const input = new Tensor(values, [1, inputSize, inputSize, 3]);
    const outputs = await model.run(input).finally(() => input.delete());
    return outputs.map((output) => {
      const outputValues = output.toTypedArray() as Float32Array;
      output.delete();
      return outputValues;
    });
  }

  return {
    compile: loadModel,
    warmUp: memoizeAsync(() => runModel(new Uint8ClampedArray(inputSize * inputSize * 4))),
    runOnCrop: (bitmap, crop) => runModel(readCropPixels(bitmap, crop, inputSize).data),
  };
}
