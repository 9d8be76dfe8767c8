import { describeError } from '../../core/describeError';
import { createTaskQueue } from '../../core/taskQueue';
import type { AppStorage } from '../../types/storage';
import { JobCancelledError } from '../mediaWorker/errors';

const LOG_KEY = 'facelet/log';
export const MAX_LOG_LINE_COUNT = 100;

const enqueueTask = createTaskQueue();
let logLines: readonly string[] = [];
let logStorage: AppStorage | null = null;
let hasSaveFailed = false;

function appendLine(operation: string, error: unknown): void {
  const line = `${new Date().toISOString()} ${operation} ${describeError(error)}`;
  logLines = [...logLines, line].slice(-MAX_LOG_LINE_COUNT);
}

async function saveLog(): Promise<void> {
  try {
    await logStorage?.writeValue(LOG_KEY, logLines.join('\n'));
    hasSaveFailed = false;
  } catch (error) {
    // `logError` would repeat the write that has failed.
    if (!hasSaveFailed) appendLine('saveLog', error);
    hasSaveFailed = true;
  }
}

/**
 * Records `error` where it is handled; a cancellation is not an error. `operation` is a constant,
 * such as the name of the function that failed.
 */
export function logError(operation: string, error: unknown): void {
  if (error instanceof JobCancelledError) return;
  appendLine(operation, error);
  void enqueueTask(saveLog);
}

/** Resolves when `work`, which the app can do without, has settled, and logs its rejection. */
export async function logRejection(operation: string, work: Promise<unknown>): Promise<void> {
  await work.catch((error: unknown) => logError(operation, error));
}

/** Reads the lines of earlier launches from `storage`, and writes the log there from now on. */
export function attachLogStorage(storage: AppStorage): Promise<void> {
  return logRejection(
    'attachLogStorage',
    enqueueTask(async () => {
      const [storedLog] = await storage.readValues([LOG_KEY]);
      logLines = [...(storedLog?.split('\n') ?? []), ...logLines].slice(-MAX_LOG_LINE_COUNT);
      logStorage = storage;
    }),
  );
}

/** Returns the most recent lines, oldest first. */
export function getLogLines(): readonly string[] {
  return logLines;
}
