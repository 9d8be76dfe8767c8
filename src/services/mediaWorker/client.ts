import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FrameSender } from '../../core/rpc/rpcChannel';
import type { JobOptions, MediaWorker } from '../../types/mediaWorker';
import type { AssetRangeReader } from '../../types/workerProtocol';
import { WorkerUnavailableError } from './errors';
import { createPageConnection, type PageConnection } from './pageConnection';

const DEFAULT_STALL_TIMEOUT_MS = 45_000;

interface MediaWorkerClientOptions {
  assets: AssetRangeReader;
  /** Delivers `frame` to the mounted page. */
  postFrame: FrameSender;
  /** Maximum time without a frame from the page while a job is pending. */
  stallTimeoutMs?: number;
}

/** The host mounts one page per `key` and passes that page's frames to `connection`. */
interface PageInstance {
  key: number;
  connection: PageConnection;
}

export interface MediaWorkerClient {
  /** Calls are queued until the page reports that it is ready. */
  mediaWorker: MediaWorker;
  pageStore: StoreApi<PageInstance>;
  /** Rejects all pending jobs with `WorkerUnavailableError` and replaces the page instance. */
  restartPage(reason: string): void;
}

export function createMediaWorkerClient({
  assets,
  postFrame,
  stallTimeoutMs = DEFAULT_STALL_TIMEOUT_MS,
}: MediaWorkerClientOptions): MediaWorkerClient {
  function createPageInstance(key: number): PageInstance {
    return {
      key,
      connection: createPageConnection({
        assets,
        postFrame,
        stallTimeoutMs,
        onFailure: restartPage,
      }),
    };
  }

  function restartPage(reason: string): void {
    const { key, connection } = pageStore.getState();
    connection.close(new WorkerUnavailableError(`media worker restarted: ${reason}`));
    pageStore.setState(createPageInstance(key + 1));
  }

  const pageStore = createStore(() => createPageInstance(0));

  // Every property that a plain object lacks is a job. `then` is excluded so that `await` does not
  // mistake the proxy for a promise.
  const mediaWorker = new Proxy({} as MediaWorker, {
    get: (target, name) =>
      typeof name === 'symbol' || name === 'then' || name in target
        ? Reflect.get(target, name)
        : (request: unknown, options: JobOptions = {}): Promise<unknown> =>
            pageStore.getState().connection.runJob(name, request, options),
  });

  return { mediaWorker, pageStore, restartPage };
}
