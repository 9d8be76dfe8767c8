import { closeInterruptedExports } from '../../core/projects/projectRecord';
import type { ProjectRecord, UnreadableProject } from '../../types/project';
import type { AppStorage, FileWrite } from '../../types/storage';
import { logError, logRejection } from '../common/logger';
import {
  getOwnerProjectId,
  listProjectDirectories,
  listReferencedPaths,
  ROOT_DIRECTORIES,
} from './projectPaths';
import { listProjectIds, readIndex, readRecords, writeRecord } from './projectRepository';

/** More records than the largest phone shows before scrolling. */
const FIRST_BATCH_SIZE = 12;
/** Bounds the time for which parsing blocks the JavaScript thread. */
const BATCH_SIZE = 50;
const BATCH_INTERVAL_MS = 16;

export interface LoadedProject {
  record: ProjectRecord;
  /** Files of a migration that could not be stored. They must be written before `record` is. */
  unwrittenFiles: readonly FileWrite[];
}

/** Stores a migration or a repair. If that fails, the stored record is unchanged. */
async function repairProject(
  storage: AppStorage,
  outcome: { record: ProjectRecord; files?: readonly FileWrite[] },
): Promise<LoadedProject> {
  const record = closeInterruptedExports(outcome.record);
  const { files } = outcome;
  try {
    for (const { path, data } of files ?? []) await storage.writeFile(path, data);
    if (files || record !== outcome.record) await writeRecord(storage, record);
    return { record, unwrittenFiles: [] };
  } catch (error) {
    logError('repairProject', error);
    return { record, unwrittenFiles: files ?? [] };
  }
}

/** Removes what an interrupted operation left. Files of unreadable records are not touched. */
async function removeOrphanedFiles(
  storage: AppStorage,
  storedIds: ReadonlySet<string>,
  records: readonly ProjectRecord[],
): Promise<void> {
  const readableIds = new Set(records.map(({ project }) => project.id));
  const referencedPaths = new Set(records.flatMap(listReferencedPaths));
  const listings = await Promise.all(ROOT_DIRECTORIES.map((root) => storage.listFiles(root)));
  const orphanedPaths = listings.flat().flatMap((path) => {
    const projectId = getOwnerProjectId(path);
    if (!storedIds.has(projectId)) return listProjectDirectories(projectId);
    return readableIds.has(projectId) && !referencedPaths.has(path) ? [path] : [];
  });
  await Promise.all(
    [...new Set(orphanedPaths)].map((path) => logRejection('removePath', storage.removePath(path))),
  );
}

/**
 * Passes all readable records to `onBatch` in index order, then removes orphaned files. Resolves
 * to the other records. Rejects on a read error, before removing anything.
 */
export async function loadStoredProjects(
  storage: AppStorage,
  onBatch: (projects: LoadedProject[]) => void,
): Promise<UnreadableProject[]> {
  const [indexedIds, listedIds] = await Promise.all([readIndex(storage), listProjectIds(storage)]);
  const storedIds = new Set(listedIds);
  const pendingIds = [...new Set([...indexedIds.filter((id) => storedIds.has(id)), ...storedIds])];

  const records: ProjectRecord[] = [];
  const unreadableProjects: UnreadableProject[] = [];
  for (let batchSize = FIRST_BATCH_SIZE; pendingIds.length > 0; batchSize = BATCH_SIZE) {
    const batchIds = pendingIds.splice(0, batchSize);
    const repairs = (await readRecords(storage, batchIds)).flatMap((outcome, index) => {
      if ('record' in outcome) return [repairProject(storage, outcome)];
      if (outcome.status === 'corrupt') logError('migrateRecord', outcome.cause);
      unreadableProjects.push({ id: batchIds[index], status: outcome.status });
      return [];
    });
    const batch = await Promise.all(repairs);
    records.push(...batch.map(({ record }) => record));
    if (batch.length > 0) onBatch(batch);
    if (pendingIds.length > 0)
      await new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS));
  }
  await logRejection('removeOrphanedFiles', removeOrphanedFiles(storage, storedIds, records));
  return unreadableProjects;
}
