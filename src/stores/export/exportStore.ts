import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { EXPORT_DURATIONS } from '../../constants/export';
import { describeError } from '../../core/describeError';
import { hasSound } from '../../core/export/createClip';
import { putExportRecord } from '../../core/export/exportRecords';
import { findFriend } from '../../core/projects/appearance';
import { logError } from '../../services/common/logger';
import { awaitStep, classifyFailure, ExportStepError } from '../../services/export/exportErrors';
import {
  nameTemporaryFile,
  removeTemporaryFile,
  renderToFile,
  requireLibraryPermission,
  type TemporaryFile,
} from '../../services/export/exportFiles';
import { readHeadDescription } from '../../services/model/headDescription';
import type { ExportRecord, ExportResult, FailedExport } from '../../types/export';
import type { ProjectStore } from '../projectState';
import type { Services } from '../../types/services';
import type { ExportDraft } from './draftStore';

interface ExportTask {
  controller: AbortController;
  /** The record before its outcome is known. */
  record: ExportRecord;
  file: TemporaryFile;
}

/** Only `rendering` can be cancelled: add-only access cannot remove a file from the library. */
type ExportPhase =
  | { status: 'idle' }
  | { status: 'requestingPermission' | 'saving'; task: ExportTask }
  | { status: 'rendering'; task: ExportTask; progressPercent: number }
  | { status: 'finished'; task: ExportTask; result: ExportResult; isShared: boolean }
  | (FailedExport & { isReported: boolean });

/** No action rejects. */
interface ExportState {
  phase: ExportPhase;
  isInBackground: boolean;

  /** Resolves to whether there is a result. Does nothing unless the phase is `idle` or `failed`. */
  startExport(draft: ExportDraft, options: { savesToLibrary: boolean }): Promise<boolean>;
  shareResult(): Promise<void>;
  /** Cancels a running export, or drops the result. A shared file stays until the next start-up. */
  discardExport(): Promise<void>;
  /** Entering the background cancels rendering, which is reported on return to the foreground. */
  setIsInBackground(isInBackground: boolean): void;
}

export type ExportStore = StoreApi<ExportState>;

/** Owns the life cycle of one project's exports: their jobs, records and temporary files. */
export function createExportStore(
  services: Pick<Services, 'storage' | 'mediaWorker' | 'photoLibrary' | 'shareFile'>,
  projectStore: ProjectStore,
  projectId: string,
  reportFailure: (failure: FailedExport) => void,
): ExportStore {
  const { commitRecord, getDeletionSignal } = projectStore.getState();
  const setPhase = (phase: ExportPhase): void => store.setState({ phase });

  function writeRecord(task: ExportTask, changes: Partial<ExportRecord>): Promise<boolean> {
    const exportRecord = { ...task.record, ...changes };
    return commitRecord(projectId, (record) => putExportRecord(record, exportRecord), {
      preservesUpdatedAt: true,
    });
  }

  async function requireRecord(task: ExportTask, changes: Partial<ExportRecord>): Promise<void> {
    if (!(await writeRecord(task, changes))) throw new ExportStepError('storageFull');
    if (task.controller.signal.aborted) throw new ExportStepError('cancelled');
  }

  async function closeTask(task: ExportTask, changes: Partial<ExportRecord>): Promise<void> {
    await removeTemporaryFile(services.storage, task.file);
    await writeRecord(task, changes);
  }

  function failExport(failure: FailedExport): void {
    const isReported = !store.getState().isInBackground;
    setPhase({ ...failure, isReported });
    if (isReported) reportFailure(failure);
  }

  function cancelRendering(
    { controller }: ExportTask,
    failure: 'cancelled' | 'backgrounded',
  ): void {
    controller.abort();
    failExport({ status: 'failed', failure, cause: null });
  }

  async function runTask(
    task: ExportTask,
    draft: ExportDraft,
    savesToLibrary: boolean,
  ): Promise<ExportResult> {
    const { signal } = task.controller;
    // Android reports the permission dialog as the background, so it precedes `rendering`.
    setPhase({ status: 'requestingPermission', task });
    if (savesToLibrary) await requireLibraryPermission(services);
    const onProgress = (ratio: number): void => {
      if (!signal.aborted)
        setPhase({ status: 'rendering', task, progressPercent: Math.floor(100 * ratio) });
    };
    onProgress(0);

    const { clip, soundtrack, output } = await draft.loadClip();
    task.record = { ...task.record, durationS: clip.durationMs / 1000 };
    await requireRecord(task, { state: 'rendering' });
    const { records } = projectStore.getState();
    const { format } = draft.options;
    const appearance = { ...records[projectId].project, ...clip.accessories };
    if (format === 'glb') appearance.viewMode = '3d';
    const friend = format === 'glb' ? undefined : findFriend(records, appearance);
    const head = await readHeadDescription(
      services.storage,
      records[projectId],
      appearance,
      friend,
    );
    const request = { format, head, clip, soundtrack, output };
    const file = await renderToFile(services, request, task.file, { signal, onProgress });
    await requireRecord(task, { state: 'done', filePath: task.file.path });

    setPhase({ status: 'saving', task });
    if (savesToLibrary) await awaitStep('libraryFailed', services.photoLibrary.saveFile(file));
    return { file, format, output, hasSound: hasSound(soundtrack), isInLibrary: savesToLibrary };
  }

  const store = createStore<ExportState>()((set, get) => ({
    phase: { status: 'idle' },
    isInBackground: false,

    async startExport(draft, { savesToLibrary }) {
      const deletionSignal = getDeletionSignal(projectId);
      if ('task' in get().phase || deletionSignal.aborted) return false;
      const { options } = draft;
      const { project } = projectStore.getState().records[projectId];
      const task: ExportTask = {
        controller: new AbortController(),
        record: {
          id: randomUUID(),
          projectId,
          durationS: EXPORT_DURATIONS[0],
          options,
          state: 'rendering',
          filePath: null,
          error: null,
        },
        file: nameTemporaryFile(project, draft.label, options.format),
      };
      const { signal } = task.controller;
      deletionSignal.addEventListener('abort', get().discardExport);
      try {
        const result = await runTask(task, draft, savesToLibrary);
        if (signal.aborted) await closeTask(task, { state: 'done' });
        else setPhase({ status: 'finished', task, result, isShared: false });
      } catch (error) {
        const failure = classifyFailure(error);
        const isCancelled = signal.aborted || failure.failure === 'backgrounded';
        if (!isCancelled) logError('startExport', error);
        await closeTask(
          task,
          isCancelled ? { state: 'cancelled' } : { state: 'failed', error: describeError(error) },
        );
        if (!signal.aborted) failExport(failure);
      }
      deletionSignal.removeEventListener('abort', get().discardExport);
      return !signal.aborted && get().phase.status === 'finished';
    },

    async shareResult() {
      const { phase } = get();
      if (phase.status !== 'finished') return;
      setPhase({ ...phase, isShared: true });
      await services.shareFile(phase.result.file).catch((cause: unknown) => {
        logError('shareResult', cause);
        reportFailure({ status: 'failed', failure: 'shareFailed', cause });
      });
    },

    async discardExport() {
      const { phase } = get();
      if (!('task' in phase)) return;
      if (phase.status === 'rendering') return cancelRendering(phase.task, 'cancelled');
      phase.task.controller.abort();
      setPhase({ status: 'idle' });
      if (phase.status === 'finished' && !phase.isShared)
        await closeTask(phase.task, { state: 'done' });
    },

    setIsInBackground(isInBackground) {
      set({ isInBackground });
      const { phase } = get();
      if (isInBackground && phase.status === 'rendering')
        cancelRendering(phase.task, 'backgrounded');
      if (phase.status === 'failed' && !phase.isReported) failExport(phase);
    },
  }));
  return store;
}
