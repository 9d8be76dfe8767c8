import { env } from 'onnxruntime-web/wasm';
import { memoizeAsync } from '../../core/memoizeAsync';
import { loadCompressedAsset } from './compressedAsset';

/** Must resolve before the first session is created. */
export const loadOnnxRuntime = memoizeAsync(async () => {
  // Threads require a cross-origin isolated page.
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = await loadCompressedAsset('onnx_runtime');
});
