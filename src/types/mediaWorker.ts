import type { ComponentType } from 'react';
import type { Base64 } from './binary';
import type { DetectionJobs } from './detection';
import type { ExportJobs } from './export';
import type { RenderJobs } from './head';
import type { ModelJobs } from './model';
import type { SpeechJobs } from './speech';

/** Requests and results must be JSON-serialisable. */
export type MediaWorker = DetectionJobs & ModelJobs & RenderJobs & SpeechJobs & ExportJobs;

/** Reads a bundled `.bin` file from `assets/` or `generated/` by its base name. */
export interface AssetReader {
  readAsset(name: string): Promise<Base64>;
  readAssetBytes(name: string): Promise<Uint8Array>;
  /** Returns a `file://` URI on a phone and a URL of the app's origin in a browser. */
  getAssetUri(name: string): Promise<string>;
}

export interface WorkerServices {
  assetReader: AssetReader;
  mediaWorker: MediaWorker;
  /** Mounted once at the root, after the first screen is drawn. */
  MediaWorkerHost: ComponentType;
}
