import { logError } from '../common/logger';
import { WebAssemblyUnavailableError, WorkerUnavailableError } from './errors';

export const LOCKDOWN_MODE_MESSAGE =
  'Lockdown Mode stops Facelet from working. In Settings, open Privacy & Security, Lockdown Mode, Configure Web Browsing, and turn it off for Facelet. Then restart Facelet.';

/** Runs a job that is safe to repeat, and once more if the worker restarted while it ran. */
export function retryAfterRestart<Result>(runJob: () => Promise<Result>): Promise<Result> {
  return runJob().catch((error: unknown) => {
    if (!(error instanceof WorkerUnavailableError)) throw error;
    logError('retryAfterRestart', error);
    return runJob();
  });
}

/** Returns the message for the user about a failed job: `defaultMessage`, unless no job can run. */
export function describeJobFailure(error: unknown, defaultMessage: string): string {
  return error instanceof WebAssemblyUnavailableError ? LOCKDOWN_MODE_MESSAGE : defaultMessage;
}
