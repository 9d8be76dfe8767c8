import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ExportSelection } from '../core/export/exportOptions';
import {
  createExportJob,
  type ExportJob,
  type ExportJobServices,
} from '../services/export/exportJob';
import type { ExportFailure, ExportResult } from '../types/export';
import type { ProjectStore } from '../types/projectStore';

interface ExportState {
  isRendering: boolean;
  /** An integer in [0, 100]. */
  progressPercent: number;
  /** Its file exists until `discardExport`. */
  result: ExportResult | null;
  isPermissionDenied: boolean;

  /** Does nothing while an export is running or has a result. Never rejects. */
  startExport(selection: ExportSelection, options: { savesToLibrary: boolean }): Promise<void>;
  /** Cancels a running export, or removes the result and its file. */
  discardExport(): Promise<void>;
  /** Entering the background cancels rendering, which is reported on return to the foreground. */
  setIsInBackground(isInBackground: boolean): void;
}

export type ExportStore = StoreApi<ExportState>;

/** Holds the state of the Export screen of one project. */
export function createExportStore(
  services: ExportJobServices,
  projectStore: ProjectStore,
  projectId: string,
  reportFailure: (failure: ExportFailure) => void,
): ExportStore {
  let runningController: AbortController | null = null;
  let finishedJob: ExportJob | null = null;
  let isInBackground = false;
  let wasInterrupted = false;
  let unreportedFailure: ExportFailure | null = null;

  function flushFailure(): void {
    if (isInBackground || !unreportedFailure) return;
    reportFailure(unreportedFailure);
    unreportedFailure = null;
  }

  async function runJob(
    selection: ExportSelection,
    savesToLibrary: boolean,
    signal: AbortSignal,
  ): Promise<ExportFailure | null> {
    const job = createExportJob(
      services,
      projectStore,
      projectStore.getState().records[projectId],
      selection,
    );
    // Android reports the permission dialog as the background, so `isRendering` is still false.
    if (savesToLibrary) {
      const isGranted = await services.photoLibrary.requestPermission().catch(() => false);
      store.setState({ isPermissionDenied: !isGranted });
      if (!isGranted) {
        await job.closeExport({ state: 'failed', error: 'photo library permission denied' });
        return 'permissionDenied';
      }
    }

    wasInterrupted = false;
    store.setState({ isRendering: true, progressPercent: 0 });
    const outcome = await job.runExport({
      signal,
      savesToLibrary,
      onProgress: (ratio) => store.setState({ progressPercent: Math.floor(100 * ratio) }),
    });
    if ('failure' in outcome) {
      store.setState({ isRendering: false });
      return wasInterrupted ? 'backgrounded' : outcome.failure;
    }
    finishedJob = job;
    const result = { ...outcome, format: selection.options.format, isInLibrary: savesToLibrary };
    store.setState({ isRendering: false, result });
    // `discardExport` was called during the save to the library, which cannot be cancelled.
    if (signal.aborted && !wasInterrupted) await store.getState().discardExport();
    return null;
  }

  const store = createStore<ExportState>()((set, get) => ({
    isRendering: false,
    progressPercent: 0,
    result: null,
    isPermissionDenied: false,

    async startExport(selection, { savesToLibrary }) {
      const deletionSignal = projectStore.getState().getDeletionSignal(projectId);
      if (runningController || finishedJob || deletionSignal.aborted) return;
      const controller = new AbortController();
      const abortJob = (): void => controller.abort();
      runningController = controller;
      deletionSignal.addEventListener('abort', abortJob);
      unreportedFailure = await runJob(selection, savesToLibrary, controller.signal);
      deletionSignal.removeEventListener('abort', abortJob);
      runningController = null;
      flushFailure();
    },

    async discardExport() {
      const job = finishedJob;
      finishedJob = null;
      wasInterrupted = false;
      runningController?.abort();
      set({ result: null });
      await job?.closeExport();
    },

    setIsInBackground(value) {
      isInBackground = value;
      if (isInBackground && get().isRendering && !runningController?.signal.aborted) {
        wasInterrupted = true;
        runningController?.abort();
      }
      flushFailure();
    },
  }));
  return store;
}
