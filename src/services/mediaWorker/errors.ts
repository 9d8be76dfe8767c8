/** The caller aborted the job's signal. */
export class JobCancelledError extends Error {
  override name = 'JobCancelledError';
}

/** The worker page terminated or stalled. It is remounted, so the job can be retried. */
export class WorkerUnavailableError extends Error {
  override name = 'WorkerUnavailableError';
}
