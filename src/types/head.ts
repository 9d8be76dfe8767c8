import type { Pose } from './animation';
import type { HeadAppearance } from './appearance';
import type { Base64, EncodedImage } from './binary';

/** Everything that the media worker needs to draw one project's head. */
export interface HeadDescription {
  mesh: Base64;
  texture: Base64;
  /** Null if `appearance` has a hairstyle in place of the person's own hair. */
  hairTexture: Base64 | null;
  appearance: HeadAppearance;
  /** True if the files are those of a pet or a drawing. */
  isCharacter?: boolean;
  /** The head into which Switch morphs. The default is the plain head. */
  friend?: HeadDescription;
}

/** Camera orbit: angles in degrees, `zoom` as a factor. */
export interface OrbitView {
  yaw: number;
  pitch: number;
  zoom: number;
}

/**
 * `hair` draws only the hair and its shadow, with the head as an occluder. `subject` omits the
 * background of Photo view.
 */
export type HeadLayer = 'all' | 'hair' | 'subject';

/** `fit` fills the frame with this head and its hair; `fixed` shows `FIXED_FRAME`. */
export type Framing = 'fit' | 'fixed';

export interface ImageShot {
  view?: OrbitView;
  pose?: Omit<Pose, 'morphWeights'> & { morphWeights: number[] };
  layer?: HeadLayer;
  /** Defaults to `fit`. */
  framing?: Framing;
}

export interface RenderImagesRequest {
  head: HeadDescription;
  /** Side length in pixels. */
  size: number;
  /** CSS colour; null is transparent. */
  background: string | null;
  mimeType: EncodedImage['mimeType'];
  shots: ImageShot[];
}

export interface RenderJobs {
  /** Returns one image per entry of `shots`. */
  renderImages(request: RenderImagesRequest): Promise<EncodedImage[]>;
}
