import type { ExportFailure, FailedExport } from '../../types/export';
import { PAGE_HIDDEN_ERROR_NAME } from '../../types/exportJobs';

/** The selected content cannot be exported, so a retry cannot succeed. */
export class ContentError extends Error {
  override name = 'ContentError';
  /** It can quote the user's text, so it is kept out of `message`, which is logged. */
  userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.userMessage = userMessage;
  }
}

export class ExportStepError extends Error {
  override name = 'ExportStepError';
  failure: ExportFailure;

  constructor(failure: ExportFailure, cause?: unknown) {
    super(`export failure=${failure}`, { cause });
    this.failure = failure;
  }
}

/** Awaits `step`, and attributes its rejection to `failure`. */
export function awaitStep<Result>(failure: ExportFailure, step: Promise<Result>): Promise<Result> {
  return step.catch((cause: unknown) => {
    throw new ExportStepError(failure, cause);
  });
}

export function classifyFailure(cause: unknown): FailedExport {
  if (cause instanceof ExportStepError) return { status: 'failed', failure: cause.failure, cause };
  const isPageHidden = cause instanceof Error && cause.name === PAGE_HIDDEN_ERROR_NAME;
  return { status: 'failed', failure: isPageHidden ? 'backgrounded' : 'renderFailed', cause };
}
