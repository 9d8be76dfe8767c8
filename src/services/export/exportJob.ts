import { randomUUID } from 'expo-crypto';
import { EXPORT_MIME_TYPES } from '../../constants/export';
import type { ExportSelection } from '../../core/export/exportOptions';
import { createExportFileName } from '../../core/export/fileName';
import type { ExportedFile, ExportFailure, ExportRecord } from '../../types/export';
import type { JobOptions } from '../../types/mediaWorker';
import type { ProjectRecord } from '../../types/project';
import type { ProjectStore } from '../../types/projectStore';
import type { Services } from '../../types/services';
import { getProjectDirectory } from '../projects/projectPaths';
import { createExportRequest } from './exportRequest';

/** Export records kept per project, the newest last. */
const MAX_RECORD_COUNT = 3;

export type ExportJobServices = Pick<
  Services,
  'storage' | 'assetReader' | 'mediaWorker' | 'photoLibrary'
>;

interface RunOptions extends Required<Pick<JobOptions, 'signal' | 'onProgress'>> {
  savesToLibrary: boolean;
}

/** One export, its record and its temporary file. No method rejects. */
export interface ExportJob {
  /** After a failure, the temporary file has been removed. */
  runExport(options: RunOptions): Promise<{ file: ExportedFile } | { failure: ExportFailure }>;
  /** Removes the temporary file and applies `changes` to the record. */
  closeExport(changes?: Partial<ExportRecord>): Promise<void>;
}

export function createExportJob(
  services: ExportJobServices,
  projectStore: ProjectStore,
  projectRecord: ProjectRecord,
  selection: ExportSelection,
): ExportJob {
  const { storage, mediaWorker, photoLibrary } = services;
  const { id: projectId, name: projectName } = projectRecord.project;
  const { options } = selection;
  const id = randomUUID();
  const directory = `${getProjectDirectory(projectId)}/export-${id}`;
  const fileName = createExportFileName(projectName, options.format);
  const filePath = `${directory}/${fileName}`;
  let exportRecord: ExportRecord = {
    id,
    projectId,
    durationS: options.durationS,
    options,
    state: 'rendering',
    filePath: null,
    error: null,
  };
  let pendingWrite = Promise.resolve();

  function commitChanges(changes: Partial<ExportRecord>): Promise<boolean> {
    const updatedRecord = { ...exportRecord, ...changes };
    exportRecord = updatedRecord;
    return projectStore.getState().commitRecord(
      projectId,
      (record) => {
        const otherRecords = record.exports.filter((other) => other.id !== id);
        return { ...record, exports: [...otherRecords, updatedRecord].slice(-MAX_RECORD_COUNT) };
      },
      { preservesUpdatedAt: true },
    );
  }

  async function closeExport(changes: Partial<ExportRecord> = {}): Promise<void> {
    // A write that is still running would recreate the file. A failed removal is repeated at start-up.
    await Promise.allSettled([pendingWrite]);
    await Promise.allSettled([storage.removePath(directory)]);
    await commitChanges({ ...changes, filePath: null });
  }

  async function runExport({
    signal,
    onProgress,
    savesToLibrary,
  }: RunOptions): ReturnType<ExportJob['runExport']> {
    let failure: ExportFailure = 'renderFailed';

    /** Awaits `step`, attributing its rejection to `stepFailure`. */
    async function awaitStep(stepFailure: ExportFailure, step: Promise<void>): Promise<void> {
      try {
        await step;
      } catch (error) {
        failure = stepFailure;
        throw error;
      }
    }

    async function requireCommit(changes: Partial<ExportRecord>): Promise<void> {
      if (!(await commitChanges(changes))) throw new Error(`export id=${id} was not written`);
    }

    try {
      await awaitStep('storageFull', requireCommit({ state: 'rendering' }));
      await awaitStep('storageFull', storage.writeFile(filePath, ''));
      await mediaWorker.exportMedia(await createExportRequest(services, projectRecord, selection), {
        signal,
        onProgress,
        onChunk: (data) =>
          (pendingWrite = awaitStep('storageFull', storage.appendFile(filePath, data))),
      });
      await awaitStep('storageFull', requireCommit({ state: 'done', filePath }));
      const uri = await storage.getFileUri(filePath);
      const file = { uri, fileName, mimeType: EXPORT_MIME_TYPES[options.format] };
      // The last point of cancellation: add-only access cannot remove a saved file.
      if (!signal.aborted) {
        if (savesToLibrary) await awaitStep('libraryFailed', photoLibrary.saveFile(file));
        return { file };
      }
    } catch (error) {
      if (!signal.aborted) {
        await closeExport({ state: 'failed', error: String(error) });
        return { failure };
      }
    }
    await closeExport({ state: 'cancelled' });
    return { failure: 'cancelled' };
  }

  return { runExport, closeExport };
}
