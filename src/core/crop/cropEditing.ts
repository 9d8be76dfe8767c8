import type { Point } from '../../types/layout';
import type { Crop, ImageSize } from '../../types/photo';
import { clamp } from '../math';
import { getCropToPhotoMatrix, transformPoint } from './cropTransform';

/** Minimum of `Crop.size`, in pixels of the photo. */
export const MIN_CROP_SIZE = 128;
const MIN_SHARP_CROP_SIZE = 256;
const MIN_FULL_DETAIL_CROP_SIZE = 800;

/** A face that fills the photo's short side needs a crop this many times as large. */
const MAX_CROP_TO_SHORT_SIDE_RATIO = 2.5;

function getCropSizeRange({ width, height }: ImageSize): { min: number; max: number } {
  'worklet';
  return {
    min: MIN_CROP_SIZE,
    max: Math.max(width, height, MAX_CROP_TO_SHORT_SIDE_RATIO * Math.min(width, height)),
  };
}

/** Returns `crop` with its centre inside `photo` and its size in `getCropSizeRange(photo)`. */
export function clampCrop(crop: Crop, photo: ImageSize): Crop {
  'worklet';
  const { min, max } = getCropSizeRange(photo);
  return {
    ...crop,
    centerX: clamp(crop.centerX, 0, photo.width),
    centerY: clamp(crop.centerY, 0, photo.height),
    size: clamp(crop.size, min, max),
  };
}

/** Returns the largest centred square inside the photo. */
export function createCenteredCrop({ width, height }: ImageSize): Crop {
  return {
    centerX: width / 2,
    centerY: height / 2,
    size: Math.min(width, height),
    rotation: 0,
    isMirrored: false,
  };
}

/** Translates the displayed photo by `delta`, in fractions of the frame's side. */
export function panCrop(crop: Crop, photo: ImageSize, delta: Point): Crop {
  'worklet';
  const center = transformPoint(getCropToPhotoMatrix(crop, 1), {
    x: 0.5 - delta.x,
    y: 0.5 - delta.y,
  });
  return clampCrop({ ...crop, centerX: center.x, centerY: center.y }, photo);
}

/** Magnifies the displayed photo by `factor` about `focus`, in normalised frame coordinates. */
export function zoomCrop(crop: Crop, photo: ImageSize, factor: number, focus: Point): Crop {
  'worklet';
  const { size } = clampCrop({ ...crop, size: crop.size / factor }, photo);
  const anchor = transformPoint(getCropToPhotoMatrix(crop, 1), focus);
  const ratio = size / crop.size;
  return clampCrop(
    {
      ...crop,
      size,
      centerX: anchor.x + (crop.centerX - anchor.x) * ratio,
      centerY: anchor.y + (crop.centerY - anchor.y) * ratio,
    },
    photo,
  );
}

/** Rotates the displayed photo clockwise by `degrees` about the frame's centre. */
export function rotateCrop(crop: Crop, degrees: number): Crop {
  'worklet';
  return { ...crop, rotation: crop.rotation + (crop.isMirrored ? degrees : -degrees) };
}

/** Mirrors the displayed photo about the frame's vertical axis. */
export function flipCrop(crop: Crop): Crop {
  return { ...crop, isMirrored: !crop.isMirrored };
}

/** Ignores differences under a hundredth of a pixel or a degree. */
export function areCropsEqual(first: Crop, second: Crop): boolean {
  return (
    first.isMirrored === second.isMirrored &&
    (['centerX', 'centerY', 'size', 'rotation'] as const).every(
      (key) => Math.abs(first[key] - second[key]) < 0.01,
    )
  );
}

export function isCropSharp(crop: Crop): boolean {
  return crop.size >= MIN_SHARP_CROP_SIZE;
}

/** Returns true if storing `crop` enlarges it enough for more source pixels to be visible. */
export function isCropUpscaled(crop: Crop): boolean {
  return crop.size < MIN_FULL_DETAIL_CROP_SIZE;
}

/** Returns `crop` in pixels of a copy of its photo that is `ratio` times as large. */
export function scaleCrop(crop: Crop, ratio: number): Crop {
  return {
    ...crop,
    centerX: crop.centerX * ratio,
    centerY: crop.centerY * ratio,
    size: crop.size * ratio,
  };
}
