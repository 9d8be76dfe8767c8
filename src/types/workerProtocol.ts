import type { Base64 } from './binary';
import type { JobEvent } from './mediaWorker';

/** Ranged access to bundled assets, so that the host never holds a large one in memory. */
export interface AssetRangeReader {
  getAssetByteCount(name: string): Promise<number>;
  /** `byteOffset + byteCount` must not exceed the asset's size. */
  readAssetRange(name: string, byteOffset: number, byteCount: number): Promise<Base64>;
}

/** RPC methods that the worker page calls on its host. */
export interface HostMethods extends Pick<AssetRangeReader, 'getAssetByteCount'> {
  /** Posts the range as data frames of `transferId`, then resolves. */
  postAssetRange(
    transferId: number,
    name: string,
    byteOffset: number,
    byteCount: number,
  ): Promise<void>;
  reportReady(hasWebAssembly: boolean): void;
  reportProgress(jobId: number, ratio: number): void;
  reportEvent(jobId: number, event: JobEvent): void;
  writeChunk(jobId: number, data: Base64): Promise<void>;
}

/** RPC methods that the host calls on the worker page. */
export interface PageMethods {
  runJob(jobId: number, name: string, request: unknown): Promise<unknown>;
  cancelJob(jobId: number): void;
}

/** The two globals of the worker page that carry RPC frames. */
export interface PageGlobals {
  /** Defined by the host before the page's script runs. */
  ReactNativeWebView: { postMessage(frame: string): void };
  /** Defined by the page. */
  receiveHostFrame(frame: string): void;
}
