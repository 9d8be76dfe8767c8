import { randomUUID } from 'expo-crypto';
import { EXPORT_MIME_TYPES } from '../../constants/export';
import { createExportFileName } from '../../core/export/fileName';
import type { Base64 } from '../../types/binary';
import type { ExportedFile, ExportFormat } from '../../types/export';
import type { ExportRequest } from '../../types/exportJobs';
import type { JobOptions } from '../../types/mediaWorker';
import type { Project } from '../../types/project';
import type { Services } from '../../types/services';
import type { AppStorage } from '../../types/storage';
import { logRejection } from '../common/logger';
import { getLocalDirectory } from '../projects/projectPaths';
import { awaitStep, ExportStepError } from './exportErrors';

/** A file in a project's directory that is removed at the next start-up, if not before. */
export interface TemporaryFile extends Omit<ExportedFile, 'uri'> {
  path: string;
}

/** Returns an unused name that holds the face's name and `contentLabel`. */
export function nameTemporaryFile(
  project: Pick<Project, 'id' | 'name'>,
  contentLabel: string,
  format: ExportFormat,
): TemporaryFile {
  const fileName = createExportFileName(
    [project.name, contentLabel, randomUUID().slice(0, 8)],
    format,
  );
  const path = `${getLocalDirectory(project.id)}/exports/${fileName}`;
  return { path, fileName, mimeType: EXPORT_MIME_TYPES[format] };
}

async function locateFile(
  storage: AppStorage,
  { path, ...file }: TemporaryFile,
): Promise<ExportedFile> {
  return { ...file, uri: await storage.getFileUri(path) };
}

export async function writeTemporaryFile(
  storage: AppStorage,
  file: TemporaryFile,
  data: Base64,
): Promise<ExportedFile> {
  await awaitStep('storageFull', storage.writeFile(file.path, data));
  return locateFile(storage, file);
}

/** Never rejects. */
export function removeTemporaryFile(storage: AppStorage, { path }: TemporaryFile): Promise<void> {
  return logRejection('removeTemporaryFile', storage.removePath(path));
}

/** Renders `request` into `file`. When it rejects, no write is pending. */
export async function renderToFile(
  { storage, mediaWorker }: Pick<Services, 'storage' | 'mediaWorker'>,
  request: ExportRequest,
  file: TemporaryFile,
  options: Pick<JobOptions, 'signal' | 'onProgress'>,
): Promise<ExportedFile> {
  let lastWrite = awaitStep('storageFull', storage.writeFile(file.path, ''));
  await lastWrite;
  const onChunk = (data: Base64): Promise<void> =>
    (lastWrite = awaitStep('storageFull', storage.appendFile(file.path, data)));
  // A failed write replaces the worker's serialised copy of that error.
  await mediaWorker.exportMedia(request, { ...options, onChunk }).finally(() => lastWrite);
  return locateFile(storage, file);
}

/** Rejects unless add-only access to the photo library is granted. */
export async function requireLibraryPermission({
  photoLibrary,
}: Pick<Services, 'photoLibrary'>): Promise<void> {
  const isGranted = await awaitStep('permissionDenied', photoLibrary.requestPermission());
  if (!isGranted) throw new ExportStepError('permissionDenied');
}
