import { closeInterruptedExports } from '../../core/projects/projectRecord';
import type { ProjectRecord } from '../../types/project';
import type { AppStorage } from '../../types/storage';
import {
  getOwnerProjectId,
  getProjectDirectory,
  listReferencedPaths,
  PROJECTS_DIRECTORY,
} from './projectPaths';
import { listProjectIds, readIndex, readRecords, writeRecord } from './projectRepository';

/** More records than the largest phone shows before scrolling. */
const FIRST_BATCH_SIZE = 12;
/** Bounds the time for which parsing blocks the JavaScript thread. */
const BATCH_SIZE = 50;
const BATCH_INTERVAL_MS = 16;

async function readRepairedRecords(
  storage: AppStorage,
  projectIds: readonly string[],
): Promise<ProjectRecord[]> {
  const storedRecords = await readRecords(storage, projectIds);
  const records = storedRecords.map(closeInterruptedExports);
  const changedRecords = records.filter((record, index) => record !== storedRecords[index]);
  // A failed repair is repeated at the next start.
  await Promise.allSettled(changedRecords.map((record) => writeRecord(storage, record)));
  return records;
}

/** Removes what an interrupted operation left. Files of unreadable records are not touched. */
async function removeOrphanedFiles(
  storage: AppStorage,
  storedIds: ReadonlySet<string>,
  records: readonly ProjectRecord[],
): Promise<void> {
  const readableIds = new Set(records.map(({ project }) => project.id));
  const referencedPaths = new Set(records.flatMap(listReferencedPaths));
  const orphanedPaths = (await storage.listFiles(PROJECTS_DIRECTORY)).flatMap((path) => {
    const projectId = getOwnerProjectId(path);
    if (!storedIds.has(projectId)) return [getProjectDirectory(projectId)];
    return readableIds.has(projectId) && !referencedPaths.has(path) ? [path] : [];
  });
  await Promise.allSettled([...new Set(orphanedPaths)].map((path) => storage.removePath(path)));
}

/**
 * Passes all readable records to `onBatch` in index order, then removes orphaned files. Resolves
 * to the number of unreadable records. Rejects on a read error, before removing anything.
 */
export async function loadStoredProjects(
  storage: AppStorage,
  onBatch: (records: ProjectRecord[]) => void,
): Promise<number> {
  const [indexedIds, listedIds] = await Promise.all([readIndex(storage), listProjectIds(storage)]);
  const storedIds = new Set(listedIds);
  const pendingIds = [...new Set([...indexedIds.filter((id) => storedIds.has(id)), ...storedIds])];

  const records: ProjectRecord[] = [];
  for (let batchSize = FIRST_BATCH_SIZE; pendingIds.length > 0; batchSize = BATCH_SIZE) {
    const batch = await readRepairedRecords(storage, pendingIds.splice(0, batchSize));
    records.push(...batch);
    if (batch.length > 0) onBatch(batch);
    if (pendingIds.length > 0)
      await new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS));
  }
  await Promise.allSettled([removeOrphanedFiles(storage, storedIds, records)]);
  return storedIds.size - records.length;
}
