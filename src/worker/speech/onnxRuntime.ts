import { env } from 'onnxruntime-web/wasm';
import { memoizeAsync } from '../../core/memoizeAsync';
import { loadCompressedAsset } from './compressedAsset';

/** 512 MiB in WebAssembly pages. Both voices and the speech detector use up to 350 MiB. */
const MAX_SHARED_PAGE_COUNT = 8192;

/**
 * The runtime creates a shared memory with a `maximum` of 4 GiB, and has no option to change that.
 * WebKit reserves the whole maximum of a shared memory, which on iOS can throw a `RangeError`.
 */
function limitSharedMemories(): void {
  WebAssembly.Memory = new Proxy(WebAssembly.Memory, {
    construct(Memory, [descriptor]: [WebAssembly.MemoryDescriptor]): WebAssembly.Memory {
      const { shared, maximum = 0 } = descriptor;
      const exceedsLimit = shared && maximum > MAX_SHARED_PAGE_COUNT;
      return new Memory(
        exceedsLimit ? { ...descriptor, maximum: MAX_SHARED_PAGE_COUNT } : descriptor,
      );
    },
  });
}

/** Must resolve before the first session is created. */
export const loadOnnxRuntime = memoizeAsync(async () => {
  // Threads require a cross-origin isolated page.
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = await loadCompressedAsset('onnx_runtime');
  limitSharedMemories();
});
