import type { Base64 } from './binary';
import type { FaceFit } from './layout';
import type { SourcePicture } from './photo';

/** An sRGB colour with channels in [0, 255]. */
export type Rgb = [red: number, green: number, blue: number];

interface GenerateModelRequest {
  /** The project's 1024 px JPEG. */
  photo: Base64;
  /** The whole picture around `photo`; null or omitted if the project has none. */
  source?: SourcePicture | null;
  fit: FaceFit;
  /** The result of `segmentPhoto` for `photo`; null yields a head without the person's own hair. */
  personMask: Base64 | null;
}

export interface GeneratedModel {
  mesh: Base64;
  /** JPEG atlas with the person's own hair. */
  texture: Base64;
  /** JPEG atlas with a bare scalp. */
  bareTexture: Base64;
  vertexCount: number;
}

export interface ModelJobs {
  /**
   * Returns 256×256 bytes, row-major from the top: the person probability scaled to [0, 255]. It
   * also loads everything that `generateModel` needs.
   */
  segmentPhoto(request: Pick<GenerateModelRequest, 'photo' | 'source'>): Promise<Base64>;
  generateModel(request: GenerateModelRequest): Promise<GeneratedModel>;
}
