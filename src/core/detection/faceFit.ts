import type { DetectedFace } from '../../types/detection';
import { FEATURE_GROUP_IDS, type FaceFit } from '../../types/layout';
import type { Crop } from '../../types/photo';
import { getPhotoToCropMatrix, transformPoint } from '../crop/cropTransform';
import { createFeatureGroup } from '../layout/featureGroups';
import { computeCentroid, measureDistance } from '../layout/geometry';
import { swapOutlineSides, transformOutlines } from './outlines';

/** Returns the outlines of `face` in normalised coordinates of `crop`. */
export function createFaceFit(face: DetectedFace, crop: Crop): FaceFit {
  const outlines = transformOutlines(
    crop.isMirrored ? swapOutlineSides(face.outlines) : face.outlines,
    getPhotoToCropMatrix(crop, 1),
  );
  return {
    featureGroups: FEATURE_GROUP_IDS.map((groupId) =>
      createFeatureGroup(groupId, outlines[groupId]),
    ),
    hasOpenMouth: face.hasOpenMouth,
  };
}

/** Returns the face nearest to the centre of `crop` whose eyes are inside it and within 45° of level. */
export function findFaceInCrop(faces: readonly DetectedFace[], crop: Crop): DetectedFace | null {
  const matrix = getPhotoToCropMatrix(crop, 1);
  let nearestFace: DetectedFace | null = null;
  let minDistance = Infinity;
  for (const face of faces) {
    const eyeR = transformPoint(matrix, computeCentroid(face.outlines.eyeR));
    const eyeL = transformPoint(matrix, computeCentroid(face.outlines.eyeL));
    const isInside = [eyeR.x, eyeR.y, eyeL.x, eyeL.y].every((value) => value > 0 && value < 1);
    const isUpright = (crop.isMirrored ? -1 : 1) * (eyeL.x - eyeR.x) > Math.abs(eyeL.y - eyeR.y);
    const distance = measureDistance(computeCentroid([eyeR, eyeL]), { x: 0.5, y: 0.5 });
    if (isInside && isUpright && distance < minDistance) {
      nearestFace = face;
      minDistance = distance;
    }
  }
  return nearestFace;
}
