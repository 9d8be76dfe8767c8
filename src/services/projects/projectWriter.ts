import { sortRecords } from '../../core/projects/projectRecord';
import type { ProjectRecord } from '../../types/project';
import type { AppStorage, FileWrite } from '../../types/storage';
import { logError, logRejection } from '../common/logger';
import type { LoadedProject } from './projectLoader';
import { listProjectDirectories, listReferencedPaths } from './projectPaths';
import { removeRecord, writeIndex, writeRecord } from './projectRepository';

/**
 * Changes storage in an order that survives a crash at any call. Writing or removing the record is
 * the commit point: a later step that fails is completed at the next start, and does not reject.
 * Calls for one project must not overlap.
 */
interface ProjectWriter {
  /** The last record written for each project id. */
  readonly writtenRecords: ReadonlyMap<string, ProjectRecord>;
  addLoadedProject(project: LoadedProject): void;
  saveProject(record: ProjectRecord, files: readonly FileWrite[]): Promise<void>;
  removeProject(projectId: string): Promise<void>;
  /** Rewrites the index if the order of `writtenRecords` has changed. */
  updateIndex(): Promise<void>;
}

export function createProjectWriter(storage: AppStorage): ProjectWriter {
  const writtenRecords = new Map<string, ProjectRecord>();
  const unwrittenFiles = new Map<string, readonly FileWrite[]>();
  let writtenIndex: string | null = null;

  function addLoadedProject(project: LoadedProject): void {
    const projectId = project.record.project.id;
    writtenRecords.set(projectId, project.record);
    unwrittenFiles.set(projectId, project.unwrittenFiles);
  }

  async function removePaths(paths: readonly string[]): Promise<void> {
    await Promise.all(paths.map((path) => logRejection('removePath', storage.removePath(path))));
  }

  async function updateIndex(): Promise<void> {
    const projectIds = sortRecords(writtenRecords.values()).map(({ project }) => project.id);
    if (projectIds.join() === writtenIndex) return;
    writtenIndex = projectIds.join();
    await writeIndex(storage, projectIds).catch((error: unknown) => {
      logError('writeIndex', error);
      writtenIndex = null;
    });
  }

  async function saveProject(record: ProjectRecord, files: readonly FileWrite[]): Promise<void> {
    const projectId = record.project.id;
    const previousRecord = writtenRecords.get(projectId);
    const newPaths = files.map(({ path }) => path);
    try {
      for (const { path, data } of [...(unwrittenFiles.get(projectId) ?? []), ...files])
        await storage.writeFile(path, data);
      await writeRecord(storage, record);
    } catch (error) {
      await removePaths(previousRecord ? newPaths : listProjectDirectories(projectId));
      throw error;
    }
    writtenRecords.set(projectId, record);
    unwrittenFiles.delete(projectId);
    await updateIndex();

    const referencedPaths = listReferencedPaths(record);
    const previousPaths = previousRecord ? listReferencedPaths(previousRecord) : [];
    await removePaths(
      [...previousPaths, ...newPaths].filter((path) => !referencedPaths.includes(path)),
    );
  }

  async function removeProject(projectId: string): Promise<void> {
    await removeRecord(storage, projectId);
    writtenRecords.delete(projectId);
    unwrittenFiles.delete(projectId);
    await updateIndex();
    await removePaths(listProjectDirectories(projectId));
  }

  return { writtenRecords, addLoadedProject, saveProject, removeProject, updateIndex };
}
