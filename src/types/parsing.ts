import type { Base64 } from './binary';
import type { SourcePicture } from './photo';

/** The pictures from which a portrait is generated. */
export interface PortraitInput {
  /** The project's square crop. */
  photo: Base64;
  /** The picture that `photo` was cut from; null for a project that stores only its crop. */
  source: SourcePicture | null;
}

export interface ParsingJobs {
  /** Transfers and compiles the segmentation model. */
  warmUpParsing(): Promise<void>;
  /** Classifies the pixels of `portrait`. The result stays in the page, under `photoKey`. */
  parsePhoto(request: { photoKey: string; portrait: PortraitInput }): Promise<void>;
}
