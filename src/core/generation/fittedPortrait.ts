import type { Landmarks } from '../detection/landmarks';
import type { HeadAsset } from '../mesh/headAsset';
import type { RgbaImage } from '../raster/image';
import type { PhotoCamera } from './camera/photoCamera';
import type { FaceColors } from './light/faceColors';
import type { FaceShape } from './shape/faceShape';
import type { FittedHead } from './shape/fitShape';
import type { ParsedPhoto } from './parsing/parsedPhoto';

/** The input of every stage after `fitShape`. Only `rigHead` and `pinFrame` modify it. */
export interface FittedPortrait {
  asset: HeadAsset;
  /** The crop after `correctLight`. */
  photo: RgbaImage;
  parsed: ParsedPhoto;
  colors: FaceColors;
  /** In photo coordinates; null if the landmark model finds no face in the outlines. */
  landmarks: Landmarks | null;
  camera: PhotoCamera;
  shape: FaceShape;
  /** The bare head at rest, and the position of each of its vertices in the photo. */
  head: FittedHead;
}
