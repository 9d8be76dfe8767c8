import type { OutlinedFace } from '../../types/detection';
import { FEATURE_GROUP_IDS, type FaceFit } from '../../types/layout';
import type { Crop } from '../../types/photo';
import { getCropToPhotoMatrix, getPhotoToCropMatrix } from '../crop/cropTransform';
import { createFeatureGroup, getFeatureGroup } from '../layout/featureGroups';
import { validateLayout } from '../layout/validation';
import { createOutlines, swapOutlineSides, transformOutlines } from './outlines';

/** Returns the outlines of `face` in normalised coordinates of `crop`. */
export function createFaceFit(face: OutlinedFace, crop: Crop): FaceFit {
  const outlines = transformOutlines(
    crop.isMirrored ? swapOutlineSides(face.outlines) : face.outlines,
    getPhotoToCropMatrix(crop, 1),
  );
  return {
    featureGroups: FEATURE_GROUP_IDS.map((groupId) =>
      createFeatureGroup(groupId, outlines[groupId]),
    ),
    hasOpenMouth: face.hasOpenMouth,
    isCharacter: face.isCharacter,
  };
}

/** The inverse of `createFaceFit`: returns the outlines of `fit` in pixels of the picture. */
export function createOutlinedFace(
  { featureGroups, hasOpenMouth }: FaceFit,
  crop: Crop,
): OutlinedFace {
  const outlines = transformOutlines(
    createOutlines((groupId) => getFeatureGroup(featureGroups, groupId).points),
    getCropToPhotoMatrix(crop, 1),
  );
  return { outlines: crop.isMirrored ? swapOutlineSides(outlines) : outlines, hasOpenMouth };
}

/** Returns true if the outlines of `face` pass validation in `crop`. */
export function isFaceValidInCrop(face: OutlinedFace, crop: Crop): boolean {
  return validateLayout(createFaceFit(face, crop).featureGroups, face.isCharacter).length === 0;
}
