import type { SelectableFace } from '../../types/detection';
import type { Crop, ImageSize } from '../../types/photo';
import { findNearestPointIndex } from '../layout/hitTest';
import { createCenteredCrop } from './cropEditing';
import { constrainCrop, getFaceCircle, isInsideAnyFace, proposeCrop } from './faceCrop';

/** A crop is centred on a face within this distance, as a fraction of its side. */
const MAX_CENTERED_DISTANCE = 0.3;

/** Positions are in pixels of the picture. */
export interface CropSelection {
  crop: Crop;
  faces: readonly SelectableFace[];
  /** Index of the selected face; 0 if there is none. */
  faceIndex: number;
}

function findNearestFaceIndex({ crop, faces }: CropSelection, maxDistance: number): number | null {
  const centers = faces.map((face) => getFaceCircle(face).center);
  return findNearestPointIndex(
    centers,
    { x: crop.centerX, y: crop.centerY },
    maxDistance * crop.size,
  );
}

export function isCenteredOnFace(selection: CropSelection): boolean {
  return findNearestFaceIndex(selection, MAX_CENTERED_DISTANCE) !== null;
}

/** Selects a face with its proposed crop, or the centred crop if there is no such face. */
export function selectFace(
  selection: CropSelection,
  faceIndex: number,
  photo: ImageSize,
): CropSelection {
  const face = selection.faces.at(faceIndex);
  return {
    ...selection,
    faceIndex,
    crop: face ? proposeCrop(face, photo) : createCenteredCrop(photo),
  };
}

/** Returns `selection` with the nearest crop to `crop` that is valid for the selected face. */
export function applyCrop(selection: CropSelection, crop: Crop, photo: ImageSize): CropSelection {
  const face = selection.faces.at(selection.faceIndex);
  return {
    ...selection,
    crop: face ? (constrainCrop(crop, face) ?? proposeCrop(face, photo)) : crop,
  };
}

/** Selects the face nearest to the crop's centre, and makes the crop valid for it. */
export function snapToNearestFace(selection: CropSelection, photo: ImageSize): CropSelection {
  const faceIndex = findNearestFaceIndex(selection, Infinity) ?? selection.faceIndex;
  if (faceIndex === selection.faceIndex) return applyCrop(selection, selection.crop, photo);
  const { crop } = selectFace(selection, faceIndex, photo);
  return { ...selection, faceIndex, crop: { ...crop, isMirrored: selection.crop.isMirrored } };
}

/** Appends those of `faces` that `selection` does not have yet. */
export function addFaces(
  selection: CropSelection,
  faces: readonly SelectableFace[],
): CropSelection {
  const newFaces = faces.filter(
    (face) => !isInsideAnyFace(getFaceCircle(face).center, selection.faces),
  );
  return { ...selection, faces: [...selection.faces, ...newFaces] };
}
