import type { ClipDescription, ScheduledSpeech } from './export';
import type { HeadDescription, ImageShot } from './head';

export interface ClipRequest extends ClipDescription {
  head: HeadDescription;
}

export interface VideoRequest extends ClipRequest {
  speech: ScheduledSpeech | null;
}

export type ExportRequest =
  | ({ format: 'mp4' } & VideoRequest)
  | ({ format: 'gif' } & ClipRequest)
  | { format: 'png'; head: HeadDescription; shot: ImageShot; background: string | null }
  | { format: 'glb'; head: HeadDescription };

export interface ExportJobs {
  /** Reports progress and sends the file as consecutive chunks. */
  exportMedia(request: ExportRequest): Promise<void>;
}
