import { sampleField } from '../../raster/field';
import { sampleImage, type RgbaImage } from '../../raster/image';

// The portrait frame is the crop, extended about its centre to hold hair, hats and shoulders. Crop
// coordinates are normalised to the crop, so the frame spans [-0.5, 1.5] in them.

/** Side of the portrait frame, in sides of the crop. */
export const FRAME_SCALE = 2;

/** Pixels per side of `frameImage`. */
export const FRAME_IMAGE_SIZE = 1024;

/** Cells per side of every mask. */
export const MASK_SIZE = 512;

/** The model's classes after the background, in the order of its output channels. */
export const PERSON_CLASSES = ['hair', 'bodySkin', 'faceSkin', 'clothes', 'accessory'] as const;

/**
 * Fields in [0, 1] over the portrait frame. `valid` is 1 where the picture has opaque pixels, and
 * `person` is the sum of the classes and of hands, which have none. Beards and ears are `faceSkin`, caps and spectacles are
 * `accessory`, and hoods and headscarves are `clothes` or `accessory`. Other people are 0.
 */
export type PortraitMasks = Record<
  (typeof PERSON_CLASSES)[number] | 'person' | 'valid',
  Float32Array
>;

export interface ParsedPhoto {
  /** The square crop. */
  photo: RgbaImage;
  /** The portrait frame. Its alpha is 0 outside the picture. */
  frameImage: RgbaImage;
  masks: PortraitMasks;
}

/** Maps one crop coordinate to [0, 1] across the portrait frame. */
export function mapCropToFrame(coordinate: number): number {
  return 0.5 + (coordinate - 0.5) / FRAME_SCALE;
}

export function mapFrameToCrop(coordinate: number): number {
  return 0.5 + (coordinate - 0.5) * FRAME_SCALE;
}

/** Returns the bilinear sample of `mask` at the crop coordinates `x` and `y`. */
export function sampleMask(mask: Float32Array, x: number, y: number): number {
  const column = mapCropToFrame(x) * MASK_SIZE - 0.5;
  return sampleField(mask, MASK_SIZE, column, mapCropToFrame(y) * MASK_SIZE - 0.5);
}

/** Writes the RGB sample of the portrait frame at the crop coordinates `x` and `y` to `color`. */
export function sampleFrameImage(
  { frameImage }: ParsedPhoto,
  x: number,
  y: number,
  color: Float64Array,
): void {
  sampleImage(frameImage, mapCropToFrame(x), mapCropToFrame(y), color);
}
