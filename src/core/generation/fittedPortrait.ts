import type { HeadAsset } from '../mesh/headAsset';
import type { RgbaImage } from '../raster/image';
import type { PhotoCamera } from './camera/photoCamera';
import type { PhotoAnalysis } from './parsing/analyzePhoto';
import type { FaceShape } from './shape/faceShape';
import type { FittedHead } from './shape/fitShape';
import type { ParsedPhoto } from './parsing/parsedPhoto';

/** The input of every stage after `fitShape`. No stage modifies it. */
export interface FittedPortrait {
  asset: HeadAsset;
  /** The crop after `correctLight`. */
  photo: RgbaImage;
  parsed: ParsedPhoto;
  analysis: PhotoAnalysis;
  camera: PhotoCamera;
  shape: FaceShape;
  /** The bare head at rest, and the position of each of its vertices in the photo. */
  head: FittedHead;
}
