import type { ComponentType } from 'react';
import type { Base64 } from './binary';
import type { DetectionJobs } from './detection';
import type { ExportJobs } from './exportJobs';
import type { RenderJobs } from './head';
import type { ModelJobs } from './model';
import type { ParsingJobs } from './parsing';
import type { SpeechJobs } from './speech';
import type {
  CaptureJobs,
  SelfViewBounds,
  TrackingEvent,
  TrackingJobs,
  VoiceChunk,
} from './tracking';

export interface PageJobs {
  /** Empties the page's caches of pictures, heads and speech. */
  clearPersonalData(): Promise<void>;
  getUserAgent(): Promise<string>;
}

/** A job has at most one parameter. Its request and its result must be JSON-serialisable. */
export type WorkerJobs = PageJobs &
  DetectionJobs &
  ParsingJobs &
  ModelJobs &
  RenderJobs &
  SpeechJobs &
  TrackingJobs &
  ExportJobs;

export type JobEvent = TrackingEvent | VoiceChunk;

/** The caller's side of a running job. */
export interface JobOptions {
  /** Rejects the call immediately with `JobCancelledError` and aborts `JobContext.signal`. */
  signal?: AbortSignal;
  onProgress?(ratio: number): void;
  /** Receives the one kind of event that the job sends. The job does not wait for it. */
  onEvent?(event: JobEvent): void;
  /** The job waits for the returned promise and fails if it rejects. */
  onChunk?(data: Base64): Promise<void>;
}

/** The worker's side of a running job. */
export interface JobContext {
  signal: AbortSignal;
  /** `ratio` is in [0, 1]. */
  reportProgress(ratio: number): void;
  sendEvent(event: JobEvent): void;
  sendChunk(data: Base64): Promise<void>;
}

/** `Jobs` as the app calls them. */
export type JobCalls<Jobs> = {
  [Name in keyof Jobs]: Jobs[Name] extends () => infer Result
    ? (request?: undefined, options?: JobOptions) => Result
    : Jobs[Name] extends (request: infer Request) => infer Result
      ? (request: Request, options?: JobOptions) => Result
      : never;
};

/** `Jobs` as the worker implements them. */
export type JobHandlers<Jobs> = {
  [Name in keyof Jobs]: Jobs[Name] extends (request: infer Request) => infer Result
    ? (request: Request, context: JobContext) => Result
    : never;
};

export type MediaWorker = JobCalls<WorkerJobs>;

/** Reads a bundled `.bin` file from `assets/` or `generated/` by its name without the extension. */
export interface AssetReader {
  readAsset(name: string): Promise<Base64>;
  readAssetBytes(name: string): Promise<Uint8Array>;
  /** Returns a `file://` URI on a phone and a URL of the app's origin in a browser. */
  getAssetUri(name: string): Promise<string>;
}

export interface WorkerServices {
  assetReader: AssetReader;
  mediaWorker: MediaWorker;
  /** The page that can open the camera. On a phone it is `mediaWorker`. */
  captureWorker: JobCalls<CaptureJobs>;
  /** Shows that page over the screens, without remounting it. Null hides it. */
  setSelfViewBounds: (bounds: SelfViewBounds | null) => void;
  /** Mounted once at the root, after the first screen is drawn. */
  MediaWorkerHost: ComponentType;
}
