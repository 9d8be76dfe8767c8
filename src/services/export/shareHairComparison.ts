import { DEFAULT_APPEARANCE } from '../../core/projects/appearance';
import type { HeadAppearance } from '../../types/appearance';
import type { ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import { logError } from '../common/logger';
import { retryAfterRestart } from '../mediaWorker/jobFailures';
import { readHeadDescription } from '../model/headDescription';
import { awaitStep, classifyFailure } from './exportErrors';
import { nameTemporaryFile, writeTemporaryFile } from './exportFiles';
import { showExportFailure } from './showExportFailure';

/** Shares one picture of the person's own hair beside `hair`. Shows any failure, and never rejects. */
export async function shareHairComparison(
  { storage, mediaWorker, shareFile }: Pick<Services, 'storage' | 'mediaWorker' | 'shareFile'>,
  record: ProjectRecord,
  hair: Partial<HeadAppearance>,
): Promise<void> {
  try {
    const head = await readHeadDescription(storage, record, DEFAULT_APPEARANCE);
    const panels = [
      { label: 'Before', appearance: DEFAULT_APPEARANCE },
      { label: 'After', appearance: { ...DEFAULT_APPEARANCE, ...hair } },
    ];
    const data = await retryAfterRestart(() => mediaWorker.renderComparison({ head, panels }));
    const file = nameTemporaryFile(record.project, 'Before and after', 'png');
    await awaitStep('shareFailed', shareFile(await writeTemporaryFile(storage, file, data)));
  } catch (error) {
    logError('shareHairComparison', error);
    showExportFailure(classifyFailure(error));
  }
}
