import { createRpcChannel } from '../../core/rpc/rpcChannel';
import type { JobContext, JobHandlers } from '../../types/mediaWorker';
import type {
  AssetRangeReader,
  HostMethods,
  PageGlobals,
  PageMethods,
} from '../../types/workerProtocol';

type JobHandler = (request: unknown, context: JobContext) => Promise<unknown>;

const pageGlobals = globalThis as unknown as PageGlobals;
const abortControllers = new Map<number, AbortController>();
let nextTransferId = 0;
let jobHandlers: Partial<Record<string, JobHandler>> = {};

async function runJob(jobId: number, name: string, request: unknown): Promise<unknown> {
  const handleJob = jobHandlers[name];
  if (!handleJob) throw new Error(`job name=${name} has no handler`);
  const controller = new AbortController();
  abortControllers.set(jobId, controller);
  try {
    return await handleJob(request, {
      signal: controller.signal,
      reportProgress: (ratio) => void rpc.reportProgress.asEvent(jobId, ratio),
      sendEvent: (event) => void rpc.reportEvent.asEvent(jobId, event),
      sendChunk: (data) => rpc.writeChunk(jobId, data),
    });
  } finally {
    abortControllers.delete(jobId);
  }
}

const { rpc, receiveFrame, takeData } = createRpcChannel<HostMethods, PageMethods>(
  { runJob, cancelJob: (jobId) => abortControllers.get(jobId)?.abort() },
  (header, payload) => pageGlobals.ReactNativeWebView.postMessage(header + payload),
);

export const hostAssets: AssetRangeReader = {
  getAssetByteCount: (name) => rpc.getAssetByteCount(name),
  async readAssetRange(...range) {
    const transferId = nextTransferId++;
    await rpc.postAssetRange(transferId, ...range);
    return takeData(transferId);
  },
};

/** Starts answering the host's calls with `handlers`. A page's entry point calls it once. */
export function serveJobs<Jobs>(handlers: JobHandlers<Jobs>): void {
  jobHandlers = handlers as Record<string, JobHandler>;
  pageGlobals.receiveHostFrame = receiveFrame;
  void rpc.reportReady.asEvent(typeof WebAssembly !== 'undefined');
}
