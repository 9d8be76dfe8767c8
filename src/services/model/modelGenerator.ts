import { computePointsHash } from '../../core/mesh/pointsHash';
import { createTaskQueue } from '../../core/taskQueue';
import type { GeneratedModel } from '../../types/model';
import type { FaceModel, Project, ProjectRecord } from '../../types/project';
import type { ProjectStore } from '../../types/projectStore';
import type { Services } from '../../types/services';
import { createProjectFilePath } from '../projects/projectPaths';
import { readProjectPhoto } from '../projects/projectPhoto';
import { hasModelFiles, hasValidLayout, isModelStale } from './modelStatus';
import { generatePortraitModel, getPhotoKey } from './portraitJobs';
import type { PortraitInput } from '../../types/parsing';

type GeneratorServices = Pick<Services, 'storage' | 'assetReader' | 'mediaWorker'>;

/**
 * - `ready`: the stored model is complete and matches the points.
 * - `invalidLayout`: the points fail validation; an earlier model is kept.
 * - `notSaved`: the project was deleted, or the write failed and the store has reported it.
 * - `failed`: the photo is unreadable or the media worker failed.
 */
export type GenerationResult = 'ready' | 'invalidLayout' | 'notSaved' | 'failed';

export interface ModelGenerator {
  /**
   * Segments the photo and, if the model is stale, generates one in memory. `ensureModel` reuses
   * the mask and that model. A change of the points cancels the generation.
   */
  prefetchModel(projectId: string): void;
  /** Generates and stores a model if it is stale or incomplete, or if `isForced`. Never rejects. */
  ensureModel(projectId: string, options?: { isForced: boolean }): Promise<GenerationResult>;
}

interface Prefetch {
  projectId: string;
  key: string;
  controller: AbortController;
  /** Null after a failure or a cancellation. */
  model: Promise<GeneratedModel | null>;
}

function getModelKey(record: ProjectRecord): string {
  return `${record.project.id}/${computePointsHash(record)}`;
}

function commitModel(
  store: ProjectStore,
  record: ProjectRecord,
  model: GeneratedModel,
): Promise<boolean> {
  const projectId = record.project.id;
  const faceModel: FaceModel = {
    projectId,
    meshPath: createProjectFilePath(projectId, 'mesh.bin'),
    texturePath: createProjectFilePath(projectId, 'texture.jpg'),
    bareTexturePath: createProjectFilePath(projectId, 'bare-texture.jpg'),
    vertexCount: model.vertexCount,
    generatedAt: new Date().toISOString(),
    pointsHash: computePointsHash(record),
  };
  const files = [
    { path: faceModel.meshPath, data: model.mesh },
    { path: faceModel.texturePath, data: model.texture },
    { path: faceModel.bareTexturePath, data: model.bareTexture },
  ];
  return store.getState().commitRecord(
    projectId,
    (latest) => ({ ...latest, faceModel, project: { ...latest.project, status: 'model' } }),
    // A regeneration is not an edit: the edit of the points has already set `updatedAt`.
    { files, preservesUpdatedAt: record.faceModel !== null },
  );
}

export function createModelGenerator(
  services: GeneratorServices,
  store: ProjectStore,
): ModelGenerator {
  const enqueueTask = createTaskQueue();
  let prefetch: Prefetch | null = null;

  async function readPortrait(project: Project): Promise<PortraitInput> {
    return { photo: (await readProjectPhoto(services, project)).data, source: null };
  }

  async function parsePhoto(project: Project): Promise<void> {
    const signal = store.getState().getDeletionSignal(project.id);
    const request = { photoKey: getPhotoKey(project), portrait: await readPortrait(project) };
    await services.mediaWorker.parsePhoto(request, { signal });
  }

  function generateModel(
    { project, featureGroups, hasOpenMouth }: ProjectRecord,
    signal: AbortSignal,
  ): Promise<GeneratedModel> {
    const request = {
      photoKey: getPhotoKey(project),
      readPortrait: () => readPortrait(project),
      fit: { featureGroups, hasOpenMouth },
    };
    return generatePortraitModel(services.mediaWorker, request, { signal });
  }

  /** Cancels the prefetch unless it is for the points of `record`. */
  function discardStalePrefetch(record: ProjectRecord | undefined): void {
    if (record && prefetch?.key === getModelKey(record)) return;
    prefetch?.controller.abort();
    prefetch = null;
  }

  function takePrefetchedModel(): Promise<GeneratedModel | null> | undefined {
    const model = prefetch?.model;
    prefetch = null;
    return model;
  }

  // An edit or a deletion frees the worker at once, so no later job waits behind a stale one.
  store.subscribe(({ records }) => prefetch && discardStalePrefetch(records[prefetch.projectId]));

  return {
    // A failure is not cached: `ensureModel` repeats the jobs and reports their failure.
    prefetchModel: (projectId) =>
      void enqueueTask(async () => {
        const record = store.getState().records[projectId];
        discardStalePrefetch(record);
        if (!record || prefetch) return;
        const parsing = parsePhoto(record.project);
        parsing.catch(() => undefined);
        if (!isModelStale(record) || !hasValidLayout(record)) return;
        const controller = new AbortController();
        const model = parsing
          .then(() => generateModel(record, controller.signal))
          .catch(() => null);
        prefetch = { projectId, key: getModelKey(record), controller, model };
      }),

    ensureModel: (projectId, options) =>
      enqueueTask(async () => {
        const record = store.getState().records[projectId];
        discardStalePrefetch(record);
        if (!record) return 'notSaved';
        if (!hasValidLayout(record)) return 'invalidLayout';
        const signal = store.getState().getDeletionSignal(projectId);
        try {
          const isReusable = !options?.isForced && !isModelStale(record);
          if (isReusable && (await hasModelFiles(services.storage, record))) return 'ready';
          const model = (await takePrefetchedModel()) ?? (await generateModel(record, signal));
          return (await commitModel(store, record, model)) ? 'ready' : 'notSaved';
        } catch {
          return signal.aborted ? 'notSaved' : 'failed';
        }
      }),
  };
}
