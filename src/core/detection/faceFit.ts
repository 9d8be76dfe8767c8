import type { DetectedFace, FaceOutlines } from '../../types/detection';
import { FEATURE_GROUP_IDS, type FaceFit, type Point } from '../../types/layout';
import type { Crop } from '../../types/photo';
import { getPhotoToCropMatrix, transformPoint } from '../crop/cropTransform';
import { createFeatureGroup } from '../layout/featureGroups';
import { computeCentroid, measureDistance } from '../layout/geometry';

/** Entry `i` is the index of the point that is symmetric to point `i`. */
const MIRRORED_EYE_INDICES = [4, 3, 2, 1, 0, 7, 6, 5];
const MIRRORED_NOSE_INDICES = [0, 5, 4, 3, 2, 1, 6];
const MIRRORED_MOUTH_INDICES = [6, 5, 4, 3, 2, 1, 0, 9, 8, 7, 12, 11, 10, 15, 14, 13];

/** Reorders groups and points so that they follow `POINT_COUNTS` after a reflection. */
export function swapOutlineSides(outlines: FaceOutlines): FaceOutlines {
  const reorder = (points: Point[], indices: number[]): Point[] =>
    indices.map((index) => points[index]);
  const [forehead, ...sides] = outlines.contour;
  return {
    eyeL: reorder(outlines.eyeR, MIRRORED_EYE_INDICES),
    eyeR: reorder(outlines.eyeL, MIRRORED_EYE_INDICES),
    browL: [...outlines.browR].reverse(),
    browR: [...outlines.browL].reverse(),
    nose: reorder(outlines.nose, MIRRORED_NOSE_INDICES),
    mouth: reorder(outlines.mouth, MIRRORED_MOUTH_INDICES),
    contour: [forehead, ...sides.reverse()],
  };
}

/** Returns the outlines of `face` in normalised coordinates of `crop`. */
export function createFaceFit(face: DetectedFace, crop: Crop): FaceFit {
  const matrix = getPhotoToCropMatrix(crop, 1);
  const outlines = crop.isMirrored ? swapOutlineSides(face.outlines) : face.outlines;
  return {
    featureGroups: FEATURE_GROUP_IDS.map((groupId) =>
      createFeatureGroup(
        groupId,
        outlines[groupId].map((point) => transformPoint(matrix, point)),
      ),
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
    const isUpright = eyeL.x - eyeR.x > Math.abs(eyeL.y - eyeR.y);
    const distance = measureDistance(computeCentroid([eyeR, eyeL]), { x: 0.5, y: 0.5 });
    if (isInside && isUpright && distance < minDistance) {
      nearestFace = face;
      minDistance = distance;
    }
  }
  return nearestFace;
}
