/** The caller aborted the job's signal. */
export class JobCancelledError extends Error {
  override name = 'JobCancelledError';
}

/** The worker page terminated or stalled. It is remounted, so the job can be retried. */
export class WorkerUnavailableError extends Error {
  override name = 'WorkerUnavailableError';
}

/** The page has no WebAssembly, so no job can run. Only iOS's Lockdown Mode removes it. */
export class WebAssemblyUnavailableError extends Error {
  override name = 'WebAssemblyUnavailableError';
}
