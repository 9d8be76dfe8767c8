import type { Base64, EncodedImage } from './binary';

export interface ImageSize {
  width: number;
  height: number;
}

/** A picker result that has not been decoded. */
export interface PickedPhoto {
  uri: string;
  source: 'camera' | 'library';
  /** Values that the picker reports; null or 0 when it does not know them. */
  byteCount: number | null;
  width: number;
  height: number;
}

/** What Crop opens: a new picture, or that of a stored project. */
export type CropInput = { photo: PickedPhoto } | { projectId: string };

/** An upright, downsampled copy of a picked photo, without metadata. Only a PNG has alpha. */
export type DecodedPhoto = EncodedImage;

/** `[a, b, c, d, e, f]` maps (x, y) to (a·x + c·y + e, b·x + d·y + f). */
export type AffineMatrix = readonly [number, number, number, number, number, number];

/** An oriented square in pixels of a photo. It can extend past the photo's edges. */
export interface Crop {
  centerX: number;
  centerY: number;
  /** Side length. */
  size: number;
  /** Clockwise rotation of the square within the photo, in degrees. */
  rotation: number;
  /** True if the square's content is mirrored about its own vertical axis. */
  isMirrored: boolean;
}

/** The whole picture from which a project's photo was cropped. */
export interface SourcePicture {
  /** An opaque JPEG without metadata, with sides of at most `SOURCE_PICTURE_MAX_SIDE`. */
  picture: EncodedImage;
  /** The square that the project's photo shows, in pixels of `picture`. */
  crop: Crop;
}

/** The pictures that a project stores. */
export interface ProjectPictures {
  /** The 1024 px JPEG. It and `sourcePicture` are null for the default face. */
  photo: Base64 | null;
  /** The name of the photo's file, if the worker has already parsed the photo under that key. */
  photoFileName?: string;
  sourcePicture: SourcePicture | null;
  thumbnail: Base64;
}

/** An axis-aligned square inside an image, in integer pixels. */
export interface SquareRegion {
  left: number;
  top: number;
  size: number;
}

export interface PhotoDecoder {
  /** Applies the EXIF orientation and limits both sides to `maxSide`. Rejects if undecodable. */
  decodePhoto(uri: string, maxSide: number): Promise<DecodedPhoto>;
  /** Deletes the picker's copy at `uri` and every copy that decoding cached. */
  deleteCachedCopies(uri: string): Promise<void>;
}

export interface ImageManipulator {
  /** Returns `region` (default: the whole image) as a `size`×`size` JPEG without metadata. */
  createSquareJpeg(image: EncodedImage, size: number, region?: SquareRegion): Promise<EncodedImage>;
}

export interface PhotoServices {
  photoDecoder: PhotoDecoder;
  imageManipulator: ImageManipulator;
}
