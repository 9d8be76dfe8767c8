import type { FaceOutlines } from '../../types/detection';
import { FEATURE_GROUP_IDS, type FeatureGroupId, type Point } from '../../types/layout';
import type { AffineMatrix, Crop } from '../../types/photo';
import { transformPoint } from '../crop/cropTransform';
import { computeCentroid, measureDistance } from '../layout/geometry';
import { RADIANS_PER_DEGREE } from '../math';

/** Entry `i` is the index of the point that is symmetric to point `i`. */
const MIRRORED_EYE_INDICES = [4, 3, 2, 1, 0, 7, 6, 5];
const MIRRORED_NOSE_INDICES = [0, 5, 4, 3, 2, 1, 6];
const MIRRORED_MOUTH_INDICES = [6, 5, 4, 3, 2, 1, 0, 9, 8, 7, 12, 11, 10, 15, 14, 13];

/** Reorders groups and points so that they follow `POINT_COUNTS` after a reflection. */
export function swapOutlineSides(outlines: FaceOutlines): FaceOutlines {
  const reorderPoints = (points: Point[], indices: number[]): Point[] =>
    indices.map((index) => points[index]);
  const [forehead, ...sides] = outlines.contour;
  return {
    eyeL: reorderPoints(outlines.eyeR, MIRRORED_EYE_INDICES),
    eyeR: reorderPoints(outlines.eyeL, MIRRORED_EYE_INDICES),
    browL: [...outlines.browR].reverse(),
    browR: [...outlines.browL].reverse(),
    nose: reorderPoints(outlines.nose, MIRRORED_NOSE_INDICES),
    mouth: reorderPoints(outlines.mouth, MIRRORED_MOUTH_INDICES),
    contour: [forehead, ...sides.reverse()],
  };
}

export function createOutlines(createPoints: (groupId: FeatureGroupId) => Point[]): FaceOutlines {
  return Object.fromEntries(
    FEATURE_GROUP_IDS.map((groupId) => [groupId, createPoints(groupId)]),
  ) as FaceOutlines;
}

export function transformOutlines(outlines: FaceOutlines, matrix: AffineMatrix): FaceOutlines {
  return createOutlines((groupId) =>
    outlines[groupId].map((point) => transformPoint(matrix, point)),
  );
}

export function averageOutlines(first: FaceOutlines, second: FaceOutlines): FaceOutlines {
  return createOutlines((groupId) =>
    first[groupId].map((point, index) => computeCentroid([point, second[groupId][index]])),
  );
}

/**
 * Returns the crop whose normalised coordinates are the eye frame: the eye centres are at (0, 0.5)
 * and (1, 0.5), so the face is upright and the unit is the pupil distance.
 */
export function getEyeFrame(outlines: FaceOutlines): Crop {
  const eyeR = computeCentroid(outlines.eyeR);
  const eyeL = computeCentroid(outlines.eyeL);
  return {
    centerX: (eyeR.x + eyeL.x) / 2,
    centerY: (eyeR.y + eyeL.y) / 2,
    size: measureDistance(eyeR, eyeL),
    rotation: Math.atan2(eyeL.y - eyeR.y, eyeL.x - eyeR.x) / RADIANS_PER_DEGREE,
    isMirrored: false,
  };
}
