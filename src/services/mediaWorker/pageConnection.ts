import { createRpcChannel, type FrameSender } from '../../core/rpc/rpcChannel';
import type { JobOptions } from '../../types/mediaWorker';
import type { AssetRangeReader, HostMethods, PageMethods } from '../../types/workerProtocol';
import { JobCancelledError, WebAssemblyUnavailableError } from './errors';

const STALL_CHECK_INTERVAL_MS = 1000;

interface PageConnectionOptions {
  assets: AssetRangeReader;
  stallTimeoutMs: number;
  postFrame: FrameSender;
  onFailure(reason: string): void;
}

interface PendingJob {
  options: JobOptions;
  start(): void;
  fail(error: unknown): void;
}

/** The host's connection to one instance of the worker page. */
export interface PageConnection {
  runJob(name: string, request: unknown, options: JobOptions): Promise<unknown>;
  receiveFrame(frame: string): void;
  /** Rejects every queued and running job with `error`. */
  close(error: Error): void;
}

export function createPageConnection({
  assets,
  stallTimeoutMs,
  postFrame,
  onFailure,
}: PageConnectionOptions): PageConnection {
  const jobs = new Map<number, PendingJob>();
  let nextJobId = 0;
  let isReady = false;
  let hasWebAssembly = true;
  let idleDurationMs = 0;
  let stallTimer: ReturnType<typeof setInterval> | undefined;

  const { rpc, receiveFrame, postData } = createRpcChannel<PageMethods, HostMethods>(
    {
      getAssetByteCount: assets.getAssetByteCount,
      postAssetRange: async (transferId, ...range): Promise<void> =>
        postData(transferId, await assets.readAssetRange(...range)),
      reportReady: (pageHasWebAssembly) => {
        if (isReady) return onFailure('reportReady received while isReady=true');
        isReady = true;
        hasWebAssembly = pageHasWebAssembly;
        jobs.forEach((job) => job.start());
      },
      reportProgress: (jobId, ratio) => jobs.get(jobId)?.options.onProgress?.(ratio),
      reportEvent: (jobId, event) => void jobs.get(jobId)?.options.onEvent?.(event),
      writeChunk: async (jobId, data) => jobs.get(jobId)?.options.onChunk?.(data),
    },
    postFrame,
  );

  // Counts ticks instead of reading a clock, so that time spent suspended is not a stall.
  function checkForStall(): void {
    idleDurationMs += STALL_CHECK_INTERVAL_MS;
    if (idleDurationMs >= stallTimeoutMs) onFailure(`no frame in stallTimeoutMs=${stallTimeoutMs}`);
  }

  function runJob(name: string, request: unknown, options: JobOptions): Promise<unknown> {
    return new Promise((resolve, reject) => {
      const jobId = nextJobId++;

      function settleJob(settlePromise: (value: unknown) => void, value: unknown): void {
        options.signal?.removeEventListener('abort', handleAbort);
        jobs.delete(jobId);
        if (jobs.size === 0) clearInterval(stallTimer);
        settlePromise(value);
      }

      function handleAbort(): void {
        if (isReady && jobs.has(jobId)) void rpc.cancelJob.asEvent(jobId);
        job.fail(new JobCancelledError(`job name=${name} was cancelled`));
      }

      const job: PendingJob = {
        options,
        start: () => {
          if (!hasWebAssembly) return job.fail(new WebAssemblyUnavailableError(`job name=${name}`));
          rpc.runJob(jobId, name, request).then((result) => settleJob(resolve, result), job.fail);
        },
        fail: (error) => settleJob(reject, error),
      };

      if (options.signal?.aborted) return handleAbort();
      options.signal?.addEventListener('abort', handleAbort);
      if (jobs.size === 0) {
        idleDurationMs = 0;
        stallTimer = setInterval(checkForStall, STALL_CHECK_INTERVAL_MS);
      }
      jobs.set(jobId, job);
      if (isReady) job.start();
    });
  }

  return {
    runJob,
    receiveFrame: (frame) => {
      idleDurationMs = 0;
      receiveFrame(frame);
    },
    close: (error) => {
      rpc.$close();
      jobs.forEach((job) => job.fail(error));
    },
  };
}
