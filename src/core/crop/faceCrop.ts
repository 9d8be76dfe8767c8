import { FACE_GUIDE } from '../../constants/limits';
import type { DetectedFace } from '../../types/detection';
import type { Point } from '../../types/layout';
import type { Crop, ImageSize } from '../../types/photo';
import { getEyeFrame } from '../detection/outlines';
import { computeCentroid, measureDistance } from '../layout/geometry';
import { MIN_EYE_DISTANCE } from '../layout/validation';
import { clamp } from '../math';
import { clampCrop } from './cropEditing';
import { getCropToPhotoMatrix, getPhotoToCropMatrix, transformPoint } from './cropTransform';

/** Lower bound of a proposal's normalised eye distance, with a margin over validation. */
const MIN_PROPOSED_EYE_DISTANCE = MIN_EYE_DISTANCE + 0.01;

/** Upper bound of the normalised distance from the eye line to the chin. */
const MAX_CHIN_OFFSET = 0.37;

/**
 * Returns the upright crop that aligns `face` with `FACE_GUIDE`. It is larger for a long or turned
 * face, and extends past the photo's edges instead of cutting the head.
 */
export function proposeCrop({ outlines }: DetectedFace, photo: ImageSize): Crop {
  const eyeFrame = getEyeFrame(outlines);
  const photoToFrame = getPhotoToCropMatrix(eyeFrame, 1);
  const contour = outlines.contour.map((point) => transformPoint(photoToFrame, point));
  const chinOffset = Math.max(...contour.map(({ y }) => y)) - 0.5;
  const size = clamp(
    chinOffset / MAX_CHIN_OFFSET,
    1 / FACE_GUIDE.pupilDistance,
    1 / MIN_PROPOSED_EYE_DISTANCE,
  );
  const center = transformPoint(getCropToPhotoMatrix(eyeFrame, 1), {
    x: computeCentroid(contour).x,
    y: 0.5 + (0.5 - FACE_GUIDE.eyeLineY) * size,
  });
  return clampCrop(
    { ...eyeFrame, centerX: center.x, centerY: center.y, size: size * eyeFrame.size },
    photo,
  );
}

/** Returns a circle that encloses the contour of `face`, in pixels of the photo. */
export function getFaceCircle({ outlines }: DetectedFace): { center: Point; radius: number } {
  const center = computeCentroid(outlines.contour);
  const radius = Math.max(...outlines.contour.map((point) => measureDistance(center, point)));
  return { center, radius };
}
