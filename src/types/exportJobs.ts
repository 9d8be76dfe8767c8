import type { HeadAppearance } from './appearance';
import type { Base64, EncodedImage } from './binary';
import type { Clip, OutputFormat, Soundtrack } from './clip';
import type { ExportFormat, Sticker } from './export';
import type { HeadDescription } from './head';
import type { EncodedAudio } from './speech';
import type { ClipArtwork } from './sprite';

/** The `name` of the error with which `exportMedia` rejects when its page is hidden. */
export const PAGE_HIDDEN_ERROR_NAME = 'PageHiddenError';

export interface ArtworkRequest {
  clip: Clip;
  output: OutputFormat;
}

export interface ExportRequest extends ArtworkRequest {
  format: ExportFormat;
  head: HeadDescription;
  soundtrack: Soundtrack;
}

export interface ComparisonRequest {
  head: HeadDescription;
  /** From left to right. */
  panels: { label: string; appearance: HeadAppearance }[];
}

export interface ExportJobs {
  /** Reports progress and sends the file as consecutive chunks. */
  exportMedia(request: ExportRequest): Promise<void>;
  /** Returns the textures with which the app draws a preview. */
  drawClipArtwork(request: ArtworkRequest): Promise<ClipArtwork<EncodedImage>>;
  /** Returns the sound of a preview. */
  mixClipSound(request: Soundtrack): Promise<EncodedAudio>;
  renderStickers(request: HeadDescription): Promise<Sticker[]>;
  /** Returns one PNG of a head in several appearances. */
  renderComparison(request: ComparisonRequest): Promise<Base64>;
}
