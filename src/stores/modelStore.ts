import { createStore } from 'zustand';
import { createAsyncCache } from '../core/asyncCache';
import { computePointsHash } from '../core/mesh/pointsHash';
import { createTaskQueue } from '../core/taskQueue';
import { usesRelief } from '../core/projects/selectModelFiles';
import { logError, logRejection } from '../services/common/logger';
import { WebAssemblyUnavailableError } from '../services/mediaWorker/errors';
import { retryAfterRestart } from '../services/mediaWorker/jobFailures';
import { InvalidLayoutError, PhotoDamagedError } from '../services/model/errors';
import { getHeadImageKey, renderHeadImage, type HeadImage } from '../services/model/headImages';
import { createModelFiles, createReliefFiles, hasModelFiles } from '../services/model/modelFiles';
import { hasValidLayout, isModelStale } from '../services/model/modelStatus';
import {
  generateProjectModel,
  generateProjectRelief,
  parseProjectPhoto,
} from '../services/model/portraitJobs';
import { createThumbnailFile, type ModelServices } from '../services/model/thumbnail';
import { WARM_UP_STEPS } from '../services/model/workerWarmUp';
import type { GeneratedModel } from '../types/model';
import type { ProjectRecord } from '../types/project';
import type { ProjectStore } from './projectState';
import type { ModelOutcome, ModelReader, ModelState, ModelStore } from './modelState';

/** One head's front renders with all of its hairstyles. */
const IMAGE_CACHE_CAPACITY = 20;

/** The failures that a retry cannot resolve, after which an earlier model is shown instead. */
const EARLIER_MODEL_NOTICES = [
  {
    type: InvalidLayoutError,
    message: 'This is your earlier face. Tap Edit Points to fix the outlines.',
  },
  {
    type: PhotoDamagedError,
    message: 'This is your earlier face. Its photo is damaged, so it cannot be updated.',
  },
];

/** Owns everything that is derived from a project's photo and outlines. */
export function createModelStore(
  services: ModelServices,
  projectStore: ProjectStore,
  showError: (message: string) => void,
): ModelStore {
  const { commitRecord, getDeletionSignal } = projectStore.getState();
  const enqueueGeneration = createTaskQueue();
  const enqueueRender = createTaskQueue();
  const imageCache = createAsyncCache<HeadImage>(IMAGE_CACHE_CAPACITY);
  /** The one relief that is being generated, or is generated and not yet stored. */
  const reliefCache = createAsyncCache<GeneratedModel>(1);
  let lastGeneratedId: string | null = null;

  const getRecord = (projectId: string): ProjectRecord | undefined =>
    projectStore.getState().records[projectId];

  function discardGeneration(): void {
    const { generation } = store.getState();
    if (generation.status === 'started') generation.controller.abort();
    store.setState({ generation: { status: 'idle' } });
  }

  function findGeneration(record: ProjectRecord | undefined): Promise<GeneratedModel> | null {
    const { generation } = store.getState();
    const isMatch =
      generation.status === 'started' &&
      generation.projectId === record?.project.id &&
      generation.pointsHash === computePointsHash(record);
    return isMatch ? generation.model : null;
  }

  function startGeneration(record: ProjectRecord): Promise<GeneratedModel> {
    discardGeneration();
    const controller = new AbortController();
    const model = retryAfterRestart(() =>
      generateProjectModel(services, record, controller.signal),
    );
    const key = { projectId: record.project.id, pointsHash: computePointsHash(record) };
    store.setState({ generation: { status: 'started', ...key, controller, model } });
    model.catch((error: unknown) => {
      logError('generateModel', error);
      if (!controller.signal.aborted) discardGeneration();
    });
    return model;
  }

  async function storeModel(record: ProjectRecord): Promise<ModelOutcome> {
    const model = await (findGeneration(record) ?? startGeneration(record));
    const { faceModel, files } = createModelFiles(record, model);
    discardGeneration();
    lastGeneratedId = record.project.id;
    const isSaved = await commitRecord(
      record.project.id,
      (latest) => ({ ...latest, faceModel, project: { ...latest.project, status: 'model' } }),
      // A regeneration is not an edit: the edit of the points has already set `updatedAt`.
      { files, preservesUpdatedAt: record.faceModel !== null },
    );
    return { status: isSaved ? 'ready' : 'notSaved' };
  }

  function generateRelief(record: ProjectRecord): Promise<GeneratedModel> {
    const { id } = record.project;
    return reliefCache(`${id} ${computePointsHash(record)}`, () =>
      retryAfterRestart(() => generateProjectRelief(services, record, getDeletionSignal(id))),
    );
  }

  /** Adds the relief to an up-to-date model, if its project shows one. */
  async function ensureRelief(projectId: string): Promise<ModelOutcome> {
    const record = getRecord(projectId);
    if (!record?.faceModel) return { status: 'notSaved' };
    const { faceModel, project } = record;
    const isComplete =
      !usesRelief(record, project.viewMode) ||
      (faceModel.relief &&
        (await hasModelFiles(services.storage, { ...faceModel, ...faceModel.relief })));
    if (isComplete) return { status: 'ready' };
    const { relief, files } = createReliefFiles(projectId, await generateRelief(record));
    reliefCache.clear();
    const isSaved = await commitRecord(
      projectId,
      (latest) => ({ ...latest, faceModel: { ...faceModel, relief } }),
      { files, preservesUpdatedAt: true },
    );
    return { status: isSaved ? 'ready' : 'notSaved' };
  }

  async function ensureModel(projectId: string, isForced: boolean): Promise<ModelOutcome> {
    const record = getRecord(projectId);
    if (!record) return { status: 'notSaved' };
    if (!hasValidLayout(record)) {
      return { status: 'failed', cause: new InvalidLayoutError(`projectId=${projectId}`) };
    }
    try {
      const storedModel = isForced || isModelStale(record) ? null : record.faceModel;
      const isComplete = storedModel && (await hasModelFiles(services.storage, storedModel));
      const isStored = isComplete || (await storeModel(record)).status === 'ready';
      return isStored ? await ensureRelief(projectId) : { status: 'notSaved' };
    } catch (cause) {
      const latest = getRecord(projectId);
      const isSuperseded = !latest || computePointsHash(latest) !== computePointsHash(record);
      return isSuperseded ? ensureModel(projectId, isForced) : { status: 'failed', cause };
    }
  }

  async function loadModel<Result>(
    projectId: string,
    readModel: ModelReader<Result>,
    isForced = false,
  ): Promise<Result> {
    const pendingOutcome = store.getState().ensureModel(projectId, { isForced });
    const findNotice = (outcome: ModelOutcome): string | undefined =>
      EARLIER_MODEL_NOTICES.find(({ type }) => 'cause' in outcome && outcome.cause instanceof type)
        ?.message;
    const faceModel = pendingOutcome.then((outcome) => {
      const storedModel = getRecord(projectId)?.faceModel;
      if (storedModel && (outcome.status === 'ready' || findNotice(outcome))) return storedModel;
      throw new Error(`projectId=${projectId} has no model after status=${outcome.status}`);
    });
    const [reading] = await Promise.allSettled([readModel(faceModel), faceModel]);
    const outcome = await pendingOutcome;
    if (reading.status === 'fulfilled') {
      const notice = findNotice(outcome);
      if (notice) showError(notice);
      return reading.value;
    }
    if (outcome.status === 'ready' && !isForced) {
      logError('readModel', reading.reason);
      return loadModel(projectId, readModel, true);
    }
    throw 'cause' in outcome ? outcome.cause : reading.reason;
  }

  async function repairThumbnail(projectId: string): Promise<void> {
    const record = getRecord(projectId);
    const file =
      record && (await createThumbnailFile(services, record, getDeletionSignal(projectId)));
    if (!file) return;
    await commitRecord(
      projectId,
      (latest) => ({ ...latest, project: { ...latest.project, thumbPath: file.path } }),
      { files: [file], preservesUpdatedAt: true },
    );
  }

  const store = createStore<ModelState>()((set, get) => ({
    generation: { status: 'idle' },
    warmUp: { status: 'supported', completedStepCount: 0 },

    loadModel,

    async warmUpWorker(signal) {
      const { warmUp } = get();
      if (warmUp.status === 'unsupported') return;
      try {
        for (let index = warmUp.completedStepCount; index < WARM_UP_STEPS.length; index++) {
          await WARM_UP_STEPS[index](services, signal);
          set({ warmUp: { status: 'supported', completedStepCount: index + 1 } });
        }
      } catch (error) {
        logError('warmUpWorker', error);
        if (error instanceof WebAssemblyUnavailableError)
          set({ warmUp: { status: 'unsupported' } });
      }
    },

    prefetchModel: (projectId) =>
      void enqueueGeneration(async () => {
        const record = getRecord(projectId);
        if (!record || !hasValidLayout(record) || findGeneration(record)) return;
        if (isModelStale(record)) return void startGeneration(record);
        void logRejection(
          'parsePhoto',
          parseProjectPhoto(services, record, getDeletionSignal(projectId)),
        );
      }),

    prefetchRelief(projectId) {
      const record = getRecord(projectId);
      // The worker still holds the parsed photo only of the model that it generated last.
      if (!record || projectId !== lastGeneratedId || isModelStale(record)) return;
      if (usesRelief(record, 'photo') && !record.faceModel?.relief)
        void logRejection('prefetchRelief', generateRelief(record));
    },

    ensureModel: (projectId, options) =>
      enqueueGeneration(() => ensureModel(projectId, options?.isForced ?? false)),

    repairThumbnail: (projectId) =>
      logRejection(
        'repairThumbnail',
        enqueueRender(() => repairThumbnail(projectId)),
      ),

    renderImage: (projectId, request, signal) =>
      enqueueRender(() => {
        const record = projectStore.getState().records[projectId];
        return imageCache(getHeadImageKey(record, request), () =>
          renderHeadImage(services, record, request, signal),
        );
      }),
  }));

  projectStore.subscribe(({ records }, previous) => {
    // An edit or a deletion frees the worker at once, so no later job waits behind a stale one.
    const { generation } = store.getState();
    if (generation.status === 'started' && !findGeneration(records[generation.projectId])) {
      discardGeneration();
    }
    if (Object.keys(records).length < Object.keys(previous.records).length) {
      imageCache.clear();
      reliefCache.clear();
      void logRejection('clearPersonalData', services.mediaWorker.clearPersonalData());
    }
  });
  return store;
}
