import { z } from 'zod';
import type { EXPORT_DURATIONS, EXPORT_MIME_TYPES } from '../constants/export';
import type { ExpressionId, ReactionId } from './animation';
import type { Base64 } from './binary';
import type { Backdrop, ClipShape, GreetingId, OutputFormat } from './clip';

export const exportRecordSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** 5, 10 or 15, except for a greeting and for the length "Fit". */
  durationS: z.number().positive(),
  options: z.json(),
  state: z.enum(['rendering', 'done', 'failed', 'cancelled']),
  filePath: z.string().nullable(),
  error: z.string().nullable(),
});

export type ExportRecord = z.infer<typeof exportRecordSchema>;

/** Seconds, or as long as the content. */
export type ExportLength = (typeof EXPORT_DURATIONS)[number] | 'fit';

export type ExportFormat = keyof typeof EXPORT_MIME_TYPES;

export type StillPoseId = ExpressionId | ReactionId | 'neutral' | 'wink';

/** A `Backdrop` without the data of a picture. */
export type BackdropChoice = Exclude<Backdrop, { kind: 'picture' }> | { kind: 'picture' };

/** The user's selection. Each format ignores the options that do not apply to it. */
export type ExportOptions = {
  /** Null selects Custom. */
  greetingId: GreetingId | null;
  format: ExportFormat;
  shape: ClipShape;
  backdrop: BackdropChoice;
  /** Whether Photo view keeps its own background. It is null in 3D. */
  hasPhotoBackground: boolean | null;
  /** As typed. If it is empty, a greeting has its own headline and Custom has none. */
  headline: string;
  hasCaptions: boolean;
  glassesOn: boolean;

  /** The person whom a greeting addresses, as typed. */
  name: string;
  /** Typed words, or a phrase or clip, that replace a greeting's own line. The clip takes priority. */
  greetingText: string;
  greetingClipId: string | null;

  length: ExportLength;
  /** The expression sequence of a clip, in playback order. */
  expressionIds: ExpressionId[];
  /** A bundled phrase or one of the project's clips. */
  speechClipId: string | null;
  hasWink: boolean;
  hasSwitch: boolean;
  /** The pose of a picture, and the camera's orbit in degrees. */
  picturePose: StillPoseId;
  view: { yaw: number; pitch: number };
};

export interface ExportedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ExportResult {
  file: ExportedFile;
  format: ExportFormat;
  output: OutputFormat;
  hasSound: boolean;
  isInLibrary: boolean;
}

export type ExportFailure =
  | 'cancelled'
  | 'backgrounded'
  | 'permissionDenied'
  | 'storageFull'
  | 'libraryFailed'
  | 'renderFailed'
  | 'shareFailed';

export interface FailedExport {
  status: 'failed';
  failure: ExportFailure;
  cause: unknown;
}

export interface Sticker {
  label: string;
  /** A PNG file. */
  data: Base64;
}

export interface ExportServices {
  photoLibrary: {
    /** Asks for add-only access and resolves to whether it is granted. */
    requestPermission(): Promise<boolean>;
    saveFile(file: ExportedFile): Promise<void>;
  };
  /** Opens the share sheet and resolves when it closes. */
  shareFile(file: ExportedFile): Promise<void>;
}
