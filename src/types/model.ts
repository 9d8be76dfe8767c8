import type { Base64 } from './binary';
import type { FaceFit } from './layout';
import type { PortraitInput } from './parsing';

/** An sRGB colour with channels in [0, 255]. */
export type Rgb = [red: number, green: number, blue: number];

interface GenerateModelRequest {
  /** Identifies the pictures, as in `parsePhoto`. */
  photoKey: string;
  /** May be omitted if the page has parsed the pictures. */
  portrait?: PortraitInput;
  fit: FaceFit;
}

export interface GeneratedModel {
  mesh: Base64;
  /** JPEG atlas with the person's own hair. */
  texture: Base64;
  /** JPEG atlas with a bare scalp. */
  hairTexture: Base64;
  vertexCount: number;
}

export interface ModelJobs {
  /** Returns null if `portrait` is omitted and the page holds no parsed photo for `photoKey`. */
  generateModel(request: GenerateModelRequest): Promise<GeneratedModel | null>;
  /** Returns Photo view's files. A character's also hold its 3D head, whose rear is `hairTexture`. */
  generateRelief(request: Required<GenerateModelRequest>): Promise<GeneratedModel>;
}
