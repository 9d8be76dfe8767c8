import { EXPORT_FAILURE_MESSAGES } from '../../data/export/exportText';
import type { FailedExport } from '../../types/export';
import { playErrorHaptic } from '../common/haptics';
import { showErrorToast, showToast } from '../common/toast';
import { describeJobFailure } from '../mediaWorker/jobFailures';
import { ContentError } from './exportErrors';

export function showExportFailure({ failure, cause }: FailedExport): void {
  const message = EXPORT_FAILURE_MESSAGES[failure];
  if (failure === 'cancelled') return showToast(message);
  playErrorHaptic();
  showErrorToast(
    cause instanceof ContentError ? cause.userMessage : describeJobFailure(cause, message),
  );
}
