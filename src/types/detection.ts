import type { EncodedImage } from './binary';
import type { FeatureGroupId, Point } from './layout';
import type { Crop } from './photo';

/** The points of every group, ordered as `POINT_COUNTS` describes. */
export type FaceOutlines = Record<FeatureGroupId, Point[]>;

export interface DetectedFace {
  /** In pixels of the photo. Left, right and clockwise refer to the upright face. */
  outlines: FaceOutlines;
  hasOpenMouth: boolean;
  /** Head rotation in degrees; 0 faces the camera. */
  yaw: number;
  pitch: number;
  /** Luma of the highlights on and around the face, in [0, 1]. */
  highlightLuma: number;
}

export interface DetectFacesRequest {
  photo: EncodedImage;
  /** True limits the search to large upright faces. */
  isCropped?: boolean;
}

interface CompositeImageRequest {
  photo: EncodedImage;
  crop: Crop;
  /** Side length of the result in pixels. */
  size: number;
  /** CSS colour behind transparent pixels and outside the photo. */
  fillColor: string;
}

export interface DetectionJobs {
  /** Loads the runtime and the models and runs one inference on each. */
  warmUpDetection(): Promise<void>;
  /** Returns the faces in `photo` at any orientation, largest first. */
  detectFaces(request: DetectFacesRequest): Promise<DetectedFace[]>;
  /** Returns the content of `crop` as an opaque, upright square. */
  compositeImage(request: CompositeImageRequest): Promise<EncodedImage>;
  /** Returns `photo` as an opaque JPEG, downsampled if a side exceeds `maxSide`. */
  flattenImage(request: { photo: EncodedImage; maxSide: number }): Promise<EncodedImage>;
}
