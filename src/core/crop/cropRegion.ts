import type { Crop, ImageSize, SquareRegion } from '../../types/photo';

/** Returns `crop` in integer pixels, or null if it is rotated, mirrored or not inside `photo`. */
export function getSquareRegion(crop: Crop, photo: ImageSize): SquareRegion | null {
  const size = Math.round(crop.size);
  const left = Math.round(crop.centerX - size / 2);
  const top = Math.round(crop.centerY - size / 2);
  const isInside =
    left >= 0 && top >= 0 && left + size <= photo.width && top + size <= photo.height;
  return isInside && crop.rotation % 360 === 0 && !crop.isMirrored ? { left, top, size } : null;
}
