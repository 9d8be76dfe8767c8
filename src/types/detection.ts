import type { EncodedImage } from './binary';
import type { CharacterTaps } from './character';
import type { FeatureGroupId, Point } from './layout';
import type { Crop } from './photo';

/** The points of every group, ordered as `POINT_COUNTS` describes. */
export type FaceOutlines = Record<FeatureGroupId, Point[]>;

export interface OutlinedFace {
  /** In pixels of the photo. Left, right and clockwise refer to the upright face. */
  outlines: FaceOutlines;
  hasOpenMouth: boolean;
  /** True for a pet or a drawing. */
  isCharacter?: boolean;
}

export interface DetectedFace extends OutlinedFace {
  /** Head rotation in degrees; 0 faces the camera. */
  yaw: number;
  pitch: number;
  /** Luma of the highlights on and around the face, in [0, 1]. */
  highlightLuma: number;
}

/** A reason why another photo would give a better head. */
export type FaceAdvice = 'occluded' | 'eyesShut' | 'turned' | 'underexposed';

/** The last two mean that the fit is the template. */
export type FitNotice = FaceAdvice | 'noFace' | 'searchFailed';

export interface SelectableFace extends OutlinedFace {
  advice: FaceAdvice | null;
}

export interface DetectFacesRequest {
  photo: EncodedImage;
  /** Limits the search to this square, in its orientation. */
  region?: Crop;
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
  /** For a photo without a fitted face: returns true if the detector is confident that it shows one. */
  detectProfile(request: { photo: EncodedImage }): Promise<boolean>;
  /** Outlines the pet or drawing with `taps`, which are in pixels of `photo`. */
  fitCharacter(request: { photo: EncodedImage; taps: CharacterTaps }): Promise<OutlinedFace>;
  /** Returns the fraction of `points`, in normalised coordinates of a parsed photo, that is not face or hair. */
  measureOcclusion(request: { photoKey: string; points: Point[] }): Promise<number>;
  /** Returns the content of `crop` as an opaque, upright square. */
  compositeImage(request: CompositeImageRequest): Promise<EncodedImage>;
  /** Returns `photo` as an opaque JPEG, downsampled if a side exceeds `maxSide`. */
  flattenImage(request: { photo: EncodedImage; maxSide: number }): Promise<EncodedImage>;
}
