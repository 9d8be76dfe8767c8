import {
  getLandmarkCrop,
  LANDMARK_CROP_RATIO,
  type Landmarks,
} from '../../core/detection/landmarks';
import { getFeatureGroup } from '../../core/layout/featureGroups';
import { computeBounds } from '../../core/layout/geometry';
import { RADIANS_PER_DEGREE } from '../../core/math';
import type { FeatureLayout } from '../../types/layout';
import type { Crop } from '../../types/photo';
import { predictLandmarks, type LandmarkPrediction } from './attentionMesh';

const MAX_ITERATION_COUNT = 5;
/** The landmark model is accurate within this error of its input region, relative to the side. */
const CROP_TOLERANCE = 0.1;
/** The detector underestimates a large roll, and each iteration corrects only part of the error. */
const MAX_RELIABLE_ROLL_DEGREES = 20;
const ROLLED_CROP_TOLERANCE = 0.03;

function measureCropError(crop: Crop, target: Crop): number {
  return Math.max(
    (2 * Math.hypot(crop.centerX - target.centerX, crop.centerY - target.centerY)) / target.size,
    Math.abs(crop.size / target.size - 1),
    Math.abs(2 * Math.sin(((crop.rotation - target.rotation) * RADIANS_PER_DEGREE) / 2)),
  );
}

/** Runs the landmark model until its input region agrees with its landmarks. */
export async function convergeLandmarks(
  bitmap: ImageBitmap,
  initialCrop: Crop,
): Promise<LandmarkPrediction> {
  const isRolled = Math.abs(initialCrop.rotation) > MAX_RELIABLE_ROLL_DEGREES;
  const tolerance = isRolled ? ROLLED_CROP_TOLERANCE : CROP_TOLERANCE;
  let crop = initialCrop;
  for (let iterationCount = 1; ; iterationCount++) {
    const prediction = await predictLandmarks(bitmap, crop);
    const nextCrop = getLandmarkCrop(prediction.landmarks);
    const hasConverged = measureCropError(crop, nextCrop) <= tolerance;
    if (hasConverged || iterationCount === MAX_ITERATION_COUNT) return prediction;
    crop = nextCrop;
  }
}

/**
 * Returns the landmarks, in normalised coordinates, of the face that `layout` outlines in the square
 * `photo`; null if the model finds none there, as in most drawings.
 */
export async function findLayoutLandmarks(
  photo: ImageBitmap,
  layout: FeatureLayout,
): Promise<Landmarks | null> {
  const { points, rotation } = getFeatureGroup(layout, 'contour');
  const { minX, minY, maxX, maxY } = computeBounds(points);
  const { landmarks, presenceLogit } = await convergeLandmarks(photo, {
    centerX: (photo.width * (minX + maxX)) / 2,
    centerY: (photo.width * (minY + maxY)) / 2,
    size: LANDMARK_CROP_RATIO * photo.width * Math.max(maxX - minX, maxY - minY),
    rotation,
    isMirrored: false,
  });
  return presenceLogit > 0 ? landmarks.map((value) => value / photo.width) : null;
}
