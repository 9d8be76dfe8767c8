import { FACE_GUIDE } from '../../constants/limits';
import type { OutlinedFace } from '../../types/detection';
import type { Point } from '../../types/layout';
import type { Crop, ImageSize } from '../../types/photo';
import { isFaceValidInCrop } from '../detection/faceFit';
import { getEyeFrame } from '../detection/outlines';
import {
  computeBounds,
  computeCentroid,
  isPointInPolygon,
  measureDistance,
} from '../layout/geometry';
import { MIN_CHARACTER_EYE_DISTANCE, MIN_EYE_DISTANCE } from '../layout/validation';
import { clamp } from '../math';
import { computeMean } from '../raster/profile';
import { clampCrop, rotateCrop } from './cropEditing';
import { getCropToPhotoMatrix, getPhotoToCropMatrix, transformPoint } from './cropTransform';

/** Lengths are fractions of the crop's side. */
const FACE_CROP_LIMITS = {
  /** Both have a margin over validation. */
  minEyeDistance: MIN_EYE_DISTANCE + 0.003,
  minProposedEyeDistance: MIN_EYE_DISTANCE + 0.01,
  /** From the eye line to the chin, in a proposal. */
  maxChinOffset: 0.37,
  /** From any outline to the crop's edge. */
  minMargin: 0.03,
  /** With it, every group stays within `GROUP_ROTATION_RANGE`. */
  maxRollDegrees: 20,
  rollStepDegrees: 10,
};

/** Lengths are in mean radii of a character's contour. */
const CHARACTER_CROP = {
  /** The side leaves room for ears. It shrinks as far as `minSize` to stay inside the picture. */
  size: 4.4,
  minSize: 3.7,
  /** How far the centre is above the contour's, and how far it may move to stay inside the picture. */
  rise: 0.2,
  maxShift: 0.3,
  /** In any crop, the side is at most this multiple of the smallest valid one. */
  maxSizeRatio: 3,
};

/** Returns the rotation of `crop` relative to the eye line of `face`, in [-180, 180] degrees. */
function measureRoll(crop: Crop, { outlines }: OutlinedFace): number {
  const roll = crop.rotation - getEyeFrame(outlines).rotation;
  return roll - 360 * Math.round(roll / 360);
}

/** Returns the nearest crop to `crop` in which `face` passes validation; null if it finds none. */
export function constrainCrop(crop: Crop, face: OutlinedFace): Crop | null {
  const { maxRollDegrees, minMargin, minEyeDistance } = FACE_CROP_LIMITS;
  const roll = measureRoll(crop, face);
  const rotation = crop.rotation + (clamp(roll, -maxRollDegrees, maxRollDegrees) - roll);
  // The frame has the crop's axes and the picture's scale, and the crop's centre is at (0.5, 0.5).
  const frame = { ...crop, rotation, size: 1 };
  const photoToFrame = getPhotoToCropMatrix(frame, 1);
  const { minX, minY, maxX, maxY } = computeBounds(
    Object.values(face.outlines)
      .flat()
      .map((point) => transformPoint(photoToFrame, point)),
  );
  const minSize = Math.max(maxX - minX, maxY - minY) / (1 - 2 * minMargin);
  const eyeDistance = getEyeFrame(face.outlines).size;
  const maxSize = face.isCharacter
    ? Math.min(
        CHARACTER_CROP.maxSizeRatio * minSize,
        eyeDistance / (1.1 * MIN_CHARACTER_EYE_DISTANCE),
      )
    : eyeDistance / minEyeDistance;
  const size = Math.min(Math.max(crop.size, minSize), maxSize);
  const maxOffset = (0.5 - minMargin) * size;
  const center = transformPoint(getCropToPhotoMatrix(frame, 1), {
    x: clamp(0.5, maxX - maxOffset, minX + maxOffset),
    y: clamp(0.5, maxY - maxOffset, minY + maxOffset),
  });
  const constrained = { ...frame, centerX: center.x, centerY: center.y, size };
  return isFaceValidInCrop(face, constrained) ? constrained : null;
}

/** Photo view shows only what lies inside the crop, so this one keeps the picture's axes if it can. */
function proposeCharacterCrop(face: OutlinedFace, photo: ImageSize): Crop {
  const { center } = getFaceCircle(face);
  const radius = computeMean(face.outlines.contour.map((point) => measureDistance(center, point)));
  const size = clamp(
    Math.min(photo.width, photo.height),
    CHARACTER_CROP.minSize * radius,
    CHARACTER_CROP.size * radius,
  );
  const { rotation: eyeRotation } = getEyeFrame(face.outlines);
  const rotation = 90 * Math.round(eyeRotation / 90) || 0;
  const frame = { centerX: center.x, centerY: center.y, size, rotation, isMirrored: false };
  const { x, y } = transformPoint(getCropToPhotoMatrix(frame, size), {
    x: size / 2,
    y: size / 2 - CHARACTER_CROP.rise * radius,
  });
  const shiftInside = (position: number, side: number): number => {
    const [slack, maxShift] = [Math.abs(side - size) / 2, CHARACTER_CROP.maxShift * radius];
    return clamp(
      clamp(position, side / 2 - slack, side / 2 + slack),
      position - maxShift,
      position + maxShift,
    );
  };
  const crop = clampCrop(
    { ...frame, centerX: shiftInside(x, photo.width), centerY: shiftInside(y, photo.height) },
    photo,
  );
  return (
    constrainCrop(crop, face) ?? constrainCrop({ ...crop, rotation: eyeRotation }, face) ?? crop
  );
}

/**
 * Returns the upright crop that aligns `face` with `FACE_GUIDE`. It is larger for a long or turned
 * face, and extends past the photo's edges instead of cutting the head.
 */
export function proposeCrop(face: OutlinedFace, photo: ImageSize): Crop {
  if (face.isCharacter) return proposeCharacterCrop(face, photo);
  const eyeFrame = getEyeFrame(face.outlines);
  const photoToFrame = getPhotoToCropMatrix(eyeFrame, 1);
  const contour = face.outlines.contour.map((point) => transformPoint(photoToFrame, point));
  const chinOffset = Math.max(...contour.map(({ y }) => y)) - 0.5;
  const size = clamp(
    chinOffset / FACE_CROP_LIMITS.maxChinOffset,
    1 / FACE_GUIDE.pupilDistance,
    1 / FACE_CROP_LIMITS.minProposedEyeDistance,
  );
  const center = transformPoint(getCropToPhotoMatrix(eyeFrame, 1), {
    x: computeCentroid(contour).x,
    y: 0.5 + (0.5 - FACE_GUIDE.eyeLineY) * size,
  });
  const crop = clampCrop(
    { ...eyeFrame, centerX: center.x, centerY: center.y, size: size * eyeFrame.size },
    photo,
  );
  return constrainCrop(crop, face) ?? crop;
}

/** Rotates the displayed face one step clockwise, and from that limit to the opposite one. */
export function stepFaceRoll(crop: Crop, face: OutlinedFace): Crop {
  const { maxRollDegrees, rollStepDegrees } = FACE_CROP_LIMITS;
  const rotated = rotateCrop(crop, rollStepDegrees);
  return Math.abs(measureRoll(rotated, face)) > maxRollDegrees + rollStepDegrees / 2
    ? rotateCrop(crop, -2 * maxRollDegrees)
    : rotated;
}

/** Returns a circle that encloses the contour of `face`, in pixels of the photo. */
export function getFaceCircle({ outlines }: OutlinedFace): { center: Point; radius: number } {
  const center = computeCentroid(outlines.contour);
  const radius = Math.max(...outlines.contour.map((point) => measureDistance(center, point)));
  return { center, radius };
}

export function isInsideAnyFace(point: Point, faces: readonly OutlinedFace[]): boolean {
  return faces.some(({ outlines }) => isPointInPolygon(point, outlines.contour));
}
