import type { Crop } from '../../types/photo';

const SELECTION = {
  /** For this long after a face is lost, no other face takes over. */
  holdMs: 3000,
  /** The same face returns within this distance, in sides of its crop, and this ratio of sizes. */
  maxDistance: 0.5,
  maxSizeRatio: 1.6,
};

export interface FaceSighting {
  crop: Crop;
  tMs: number;
}

/** Returns the entry of `crops` that continues `lastSighting`; without a recent one, the largest. */
export function selectFace(
  crops: readonly Crop[],
  lastSighting: FaceSighting | null,
  tMs: number,
): Crop | undefined {
  if (!lastSighting || tMs - lastSighting.tMs > SELECTION.holdMs) {
    return [...crops].sort((first, second) => second.size - first.size)[0];
  }
  const { centerX, centerY, size } = lastSighting.crop;
  const getDistance = (crop: Crop): number =>
    Math.hypot(crop.centerX - centerX, crop.centerY - centerY) / size;
  return crops
    .filter((crop) => Math.max(crop.size / size, size / crop.size) < SELECTION.maxSizeRatio)
    .filter((crop) => getDistance(crop) < SELECTION.maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
