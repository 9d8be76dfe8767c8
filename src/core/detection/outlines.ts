import type { FaceOutlines } from '../../types/detection';
import { FEATURE_GROUP_IDS, type FeatureGroupId, type Point } from '../../types/layout';
import type { AffineMatrix, Crop } from '../../types/photo';
import { transformPoint } from '../crop/cropTransform';
import { computeCentroid, measureDistance } from '../layout/geometry';
import { MIRROR_POINTS } from '../layout/mirrorPoints';
import { RADIANS_PER_DEGREE } from '../math';

/** Reorders groups and points so that they follow `POINT_COUNTS` after a reflection. */
export function swapOutlineSides(outlines: FaceOutlines): FaceOutlines {
  return createOutlines((groupId) => {
    const [mirrorGroupId, pointIndices] = MIRROR_POINTS[groupId];
    return pointIndices.map((index) => outlines[mirrorGroupId][index]);
  });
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
export function getEyeFrame(outlines: Pick<FaceOutlines, 'eyeL' | 'eyeR'>): Crop {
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
