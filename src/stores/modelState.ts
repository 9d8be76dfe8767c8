import type { StoreApi } from 'zustand';
import type { HeadImage, HeadImageRequest } from '../services/model/headImages';
import type { GeneratedModel } from '../types/model';
import type { FaceModel } from '../types/project';

export type ModelOutcome =
  /** The stored model is complete and matches the points. */
  | { status: 'ready' }
  /** The project was deleted, or the write failed and the project store has reported it. */
  | { status: 'notSaved' }
  /** Nothing was stored, and an earlier model is kept. */
  | { status: 'failed'; cause: unknown };

export type ModelReader<Result> = (faceModel: Promise<FaceModel>) => Promise<Result>;

/** The one model that is being generated, or is generated and not yet stored. */
type Generation =
  | { status: 'idle' }
  | {
      status: 'started';
      projectId: string;
      pointsHash: string;
      controller: AbortController;
      model: Promise<GeneratedModel>;
    };

/** Only `loadModel` and `renderImage` reject. */
export interface ModelState {
  generation: Generation;
  /** `unsupported`: the phone cannot run the media worker's jobs. */
  warmUp: { status: 'supported'; completedStepCount: number } | { status: 'unsupported' };

  /** Prepares the worker for a new face. The next call resumes after an abort or a failure. */
  warmUpWorker(signal: AbortSignal): Promise<void>;
  /** Parses the photo and generates a stale model in memory. An edit cancels the generation. */
  prefetchModel(projectId: string): void;
  /** Generates the relief of a person's new model in memory. */
  prefetchRelief(projectId: string): void;
  /** Generates and stores a model if it is stale, lacks a file of its view mode, or if `isForced`. */
  ensureModel(projectId: string, options?: { isForced: boolean }): Promise<ModelOutcome>;
  /**
   * Returns what `readModel` builds from the up-to-date model. `readModel` starts at once, so that it
   * can load assets during a generation, and runs again on a regenerated model if it rejects.
   */
  loadModel<Result>(projectId: string, readModel: ModelReader<Result>): Promise<Result>;
  /** Replaces a thumbnail that is damaged or shows another model or appearance. */
  repairThumbnail(projectId: string): Promise<void>;
  /** Renders the stored model. A render whose `signal` aborts while it is queued is skipped. */
  renderImage(
    projectId: string,
    request: HeadImageRequest,
    signal: AbortSignal,
  ): Promise<HeadImage>;
}

export type ModelStore = StoreApi<ModelState>;
