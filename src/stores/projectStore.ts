import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { AUTOSAVE_DEBOUNCE_MS } from '../constants/limits';
import {
  createDefaultName,
  createProjectRecord,
  createStoredFit,
} from '../core/projects/projectRecord';
import { createTaskQueue, type TaskQueue } from '../core/taskQueue';
import { logError } from '../services/common/logger';
import { createPhotoFiles } from '../services/projects/photoFiles';
import { loadStoredProjects, type LoadedProject } from '../services/projects/projectLoader';
import { createProjectWriter } from '../services/projects/projectWriter';
import type { NewProject, ProjectRecord } from '../types/project';
import type { AppStorage, FileWrite } from '../types/storage';
import type { CommitOptions, ProjectState, ProjectStore, RecordUpdate } from './projectState';

const SAVE_FAILED_MESSAGE = 'Could not save. Your phone may be out of space.';
const DELETE_FAILED_MESSAGE = 'Could not delete this face. Try again.';

/** The write queue of one project. */
interface WriteQueue {
  enqueueTask: TaskQueue;
  autosaveTimer?: ReturnType<typeof setTimeout>;
  rollbackCount: number;
  deletion: AbortController;
}

function setUpdatedAt(record: ProjectRecord): ProjectRecord {
  return { ...record, project: { ...record.project, updatedAt: new Date().toISOString() } };
}

/** `showError` receives one message for the user per failed write. */
export function createProjectStore(
  storage: AppStorage,
  showError: (message: string) => void,
): ProjectStore {
  const writer = createProjectWriter(storage);
  const queues = new Map<string, WriteQueue>();
  /** Writes wait for it, so that start-up cleanup never sees a half-written project. */
  let loading = Promise.resolve();

  function getQueue(projectId: string): WriteQueue {
    const queue = queues.get(projectId) ?? {
      enqueueTask: createTaskQueue(),
      rollbackCount: 0,
      deletion: new AbortController(),
    };
    queues.set(projectId, queue);
    return queue;
  }

  function enqueueTask<Result>(projectId: string, task: () => Promise<Result>): Promise<Result> {
    return getQueue(projectId).enqueueTask(() => loading.then(task));
  }

  function getRecord(projectId: string): ProjectRecord | undefined {
    return getQueue(projectId).deletion.signal.aborted
      ? undefined
      : store.getState().records[projectId];
  }

  function setRecord(projectId: string, record: ProjectRecord | undefined): void {
    const records = { ...store.getState().records };
    if (record) records[projectId] = record;
    else delete records[projectId];
    store.setState({ records });
  }

  function rollBackProject(projectId: string, message: string, error: unknown): false {
    logError('writeProject', error);
    getQueue(projectId).rollbackCount += 1;
    setRecord(projectId, writer.writtenRecords.get(projectId));
    showError(message);
    return false;
  }

  function saveRecord(record: ProjectRecord, files: readonly FileWrite[] = []): Promise<boolean> {
    return writer.saveProject(record, files).then(
      () => true,
      (error: unknown) => rollBackProject(record.project.id, SAVE_FAILED_MESSAGE, error),
    );
  }

  function flushProject(projectId: string): Promise<boolean> {
    const queue = getQueue(projectId);
    clearTimeout(queue.autosaveTimer);
    const { rollbackCount } = queue;
    return enqueueTask(projectId, async () => {
      const record = getRecord(projectId);
      // A rollback while this task was queued has discarded the edit that it was to write.
      if (!record || queue.rollbackCount !== rollbackCount) return false;
      return record === writer.writtenRecords.get(projectId) || saveRecord(record);
    });
  }

  function editRecord(projectId: string, update: RecordUpdate): void {
    const record = getRecord(projectId);
    if (!record) return;
    setRecord(projectId, setUpdatedAt(update(record)));
    const queue = getQueue(projectId);
    clearTimeout(queue.autosaveTimer);
    queue.autosaveTimer = setTimeout(() => void flushProject(projectId), AUTOSAVE_DEBOUNCE_MS);
  }

  function commitRecord(
    projectId: string,
    update: RecordUpdate,
    { files, preservesUpdatedAt }: CommitOptions = {},
  ): Promise<boolean> {
    return enqueueTask(projectId, async () => {
      const baseRecord = getRecord(projectId);
      if (!baseRecord) return false;
      const record = preservesUpdatedAt ? update(baseRecord) : setUpdatedAt(update(baseRecord));
      if (!(await saveRecord(record, files))) return false;
      // An edit made during the write stays in memory until its own write.
      const latestRecord = store.getState().records[projectId];
      setRecord(projectId, latestRecord === baseRecord ? record : update(latestRecord));
      return true;
    });
  }

  function createProject({ source, fit, ...pictures }: NewProject): Promise<string | null> {
    const id = randomUUID();
    const { paths, sourcePicture, files } = createPhotoFiles(id, pictures);
    return enqueueTask(id, async () => {
      const name = createDefaultName(Object.values(store.getState().records));
      const fields = { id, name, createdAt: new Date().toISOString(), source, ...paths };
      const record = { ...createProjectRecord(fields, fit), sourcePicture };
      if (!(await saveRecord(record, files))) return null;
      setRecord(id, record);
      return id;
    });
  }

  async function deleteProject(projectId: string): Promise<boolean> {
    const isUnreadable = store.getState().unreadableProjects.some(({ id }) => id === projectId);
    if (!isUnreadable && !getRecord(projectId)) return false;
    const queue = getQueue(projectId);
    clearTimeout(queue.autosaveTimer);
    queue.deletion.abort();
    return enqueueTask(projectId, async () => {
      try {
        await writer.removeProject(projectId);
      } catch (error) {
        queue.deletion = new AbortController();
        return rollBackProject(projectId, DELETE_FAILED_MESSAGE, error);
      }
      setRecord(projectId, undefined);
      store.setState(({ unreadableProjects }) => ({
        unreadableProjects: unreadableProjects.filter(({ id }) => id !== projectId),
      }));
      return true;
    });
  }

  function addLoadedRecords(batch: readonly LoadedProject[]): void {
    const records = { ...store.getState().records };
    for (const project of batch) {
      writer.addLoadedProject(project);
      records[project.record.project.id] = project.record;
    }
    store.setState({ records, loadState: 'ready' });
  }

  const store = createStore<ProjectState>()((set, get) => ({
    loadState: 'loading',
    records: {},
    unreadableProjects: [],
    createProject,
    commitRecord,
    deleteProject,

    loadProjects() {
      set({ loadState: 'loading' });
      loading = loadStoredProjects(storage, addLoadedRecords).then(
        (unreadableProjects) => {
          set({ loadState: 'ready', unreadableProjects });
          return writer.updateIndex();
        },
        (error: unknown) => {
          logError('loadProjects', error);
          set({ loadState: 'failed' });
        },
      );
      return loading;
    },

    editFit(projectId, fit, previousFit) {
      editRecord(projectId, (record) => ({
        ...record,
        ...createStoredFit(projectId, fit),
        previousFit: previousFit ? createStoredFit(projectId, previousFit) : record.previousFit,
      }));
    },

    updateProject(projectId, changes) {
      editRecord(projectId, (record) => ({
        ...record,
        project: { ...record.project, ...changes },
      }));
      return flushProject(projectId);
    },

    async flushPendingWrites() {
      const projectIds = [...queues.keys()].filter((projectId) => projectId in get().records);
      return (await Promise.all(projectIds.map(flushProject))).every(Boolean);
    },

    getDeletionSignal: (projectId) => getQueue(projectId).deletion.signal,
  }));
  return store;
}
