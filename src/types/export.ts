import { z } from 'zod';
import { EXPORT_DURATIONS } from '../constants/export';
import type { ExpressionId, Timeline } from './animation';
import type { SpeechAudio } from './speech';

export const exportRecordSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  durationS: z.literal(EXPORT_DURATIONS),
  options: z.json(),
  state: z.enum(['rendering', 'done', 'failed', 'cancelled']),
  filePath: z.string().nullable(),
  error: z.string().nullable(),
});

export type ExportRecord = z.infer<typeof exportRecordSchema>;

export type ExportDuration = ExportRecord['durationS'];

export type ExportFormat = 'mp4' | 'gif' | 'png' | 'glb';

/** The user's selection. Each format ignores the options that do not apply to it. */
export type ExportOptions = {
  format: ExportFormat;
  durationS: ExportDuration;
  /** The expression sequence of a clip, in playback order. */
  expressionIds: ExpressionId[];
  /** A bundled phrase or one of the project's clips. */
  speechClipId: string | null;
  hasWink: boolean;
  hasMorph: boolean;
  glassesOn: boolean;
  /** `#RRGGBB`. */
  background: string;
  /** The pose of a PNG. */
  picturePose: ExpressionId | 'neutral' | 'wink';
  /** Replaces the background of a PNG. */
  isTransparent: boolean;
};

/** Speech whose first sample plays at `startMs` of a clip. */
export interface ScheduledSpeech {
  audio: SpeechAudio;
  startMs: number;
}

export interface ClipDescription {
  timeline: Timeline;
  durationS: number;
  /** `#RRGGBB`. */
  background: string;
}

export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ExportResult {
  file: ExportedFile;
  format: ExportFormat;
  isInLibrary: boolean;
}

export type ExportFailure =
  | 'cancelled'
  | 'backgrounded'
  | 'permissionDenied'
  | 'storageFull'
  | 'libraryFailed'
  | 'renderFailed';

export interface ExportServices {
  photoLibrary: {
    /** Asks for add-only access and resolves to whether it is granted. */
    requestPermission(): Promise<boolean>;
    saveFile(file: ExportedFile): Promise<void>;
  };
  /** Opens the share sheet and resolves when it closes. */
  shareFile(file: ExportedFile): Promise<void>;
}
