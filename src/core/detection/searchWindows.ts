import type { Crop, ImageSize } from '../../types/photo';
import { lerp } from '../math';

const LEVEL_SIZE_RATIO = 2.2;
/** A window of this size in pixels finds the smallest face that can pass validation. */
const MIN_WINDOW_SIZE = 200;
const MAX_LEVEL_COUNT = 3;
const MIN_OVERLAP_RATIO = 0.25;

/** Returns the window size of each search level, starting with the whole photo. */
export function listWindowSizes({ width, height }: ImageSize): number[] {
  return Array.from(
    { length: MAX_LEVEL_COUNT },
    (_, level) => Math.max(width, height) / LEVEL_SIZE_RATIO ** level,
  ).filter((size, level) => level === 0 || size >= MIN_WINDOW_SIZE);
}

function listCenters(length: number, size: number): number[] {
  if (size >= length) return [length / 2];
  const stepCount = Math.ceil((length - size) / (size * (1 - MIN_OVERLAP_RATIO)));
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    lerp(size / 2, length - size / 2, step / stepCount),
  );
}

/** Returns overlapping squares with side `size` that cover `photo`. */
export function listSearchWindows(photo: ImageSize, size: number, rotation: number): Crop[] {
  return listCenters(photo.height, size).flatMap((centerY) =>
    listCenters(photo.width, size).map((centerX) => ({
      centerX,
      centerY,
      size,
      rotation,
      isMirrored: false,
    })),
  );
}
