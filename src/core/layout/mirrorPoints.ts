import type { FeatureGroupId } from '../../types/layout';

const EYE_INDICES = [4, 3, 2, 1, 0, 7, 6, 5];
const BROW_INDICES = [4, 3, 2, 1, 0];

/** For each group, the group that is its mirror image, and there the index of each of its points. */
export const MIRROR_POINTS: Record<FeatureGroupId, [FeatureGroupId, number[]]> = {
  eyeL: ['eyeR', EYE_INDICES],
  eyeR: ['eyeL', EYE_INDICES],
  browL: ['browR', BROW_INDICES],
  browR: ['browL', BROW_INDICES],
  nose: ['nose', [0, 5, 4, 3, 2, 1, 6]],
  mouth: ['mouth', [6, 5, 4, 3, 2, 1, 0, 9, 8, 7, 12, 11, 10, 15, 14, 13]],
  contour: ['contour', [0, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]],
};
