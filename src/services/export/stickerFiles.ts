import type { FailedExport, Sticker } from '../../types/export';
import type { Project, ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import { logError } from '../common/logger';
import { retryAfterRestart } from '../mediaWorker/jobFailures';
import { readHeadDescription } from '../model/headDescription';
import { awaitStep, classifyFailure } from './exportErrors';
import {
  nameTemporaryFile,
  removeTemporaryFile,
  requireLibraryPermission,
  writeTemporaryFile,
} from './exportFiles';

type StickerServices = Pick<Services, 'storage' | 'mediaWorker' | 'photoLibrary' | 'shareFile'>;
type StickerOutcome = { status: 'done' } | FailedExport;

export async function createStickers(
  { storage, mediaWorker }: StickerServices,
  record: ProjectRecord,
  friend: ProjectRecord | undefined,
  signal: AbortSignal,
): Promise<Sticker[]> {
  const head = await readHeadDescription(storage, record, record.project, friend);
  return retryAfterRestart(() => mediaWorker.renderStickers(head, { signal }));
}

/** The file stays until the next start-up, since the receiving app can read it late. */
export async function shareSticker(
  services: StickerServices,
  project: Project,
  { label, data }: Sticker,
): Promise<StickerOutcome> {
  try {
    const file = nameTemporaryFile(project, `Sticker ${label}`, 'png');
    await awaitStep(
      'shareFailed',
      services.shareFile(await writeTemporaryFile(services.storage, file, data)),
    );
    return { status: 'done' };
  } catch (error) {
    logError('shareSticker', error);
    return classifyFailure(error);
  }
}

/** Saves `stickers` to the photo library in order. `savedCount` lets a retry skip the saved ones. */
export async function saveStickers(
  services: StickerServices,
  project: Project,
  stickers: readonly Sticker[],
): Promise<StickerOutcome & { savedCount: number }> {
  const { storage, photoLibrary } = services;
  let savedCount = 0;
  try {
    await requireLibraryPermission(services);
    for (const { label, data } of stickers) {
      const file = nameTemporaryFile(project, `Sticker ${label}`, 'png');
      await writeTemporaryFile(storage, file, data)
        .then((writtenFile) => awaitStep('libraryFailed', photoLibrary.saveFile(writtenFile)))
        .finally(() => removeTemporaryFile(storage, file));
      savedCount++;
    }
    return { status: 'done', savedCount };
  } catch (error) {
    logError('saveStickers', error);
    return { ...classifyFailure(error), savedCount };
  }
}
