import type { FaceOutlines } from '../../types/detection';
import type { FeatureGroupId, Point } from '../../types/layout';
import type { Crop } from '../../types/photo';
import { getCropToPhotoMatrix, getPhotoToCropMatrix, transformPoint } from '../crop/cropTransform';
import { computeBounds, computeCentroid, measureDistance } from '../layout/geometry';
import { RADIANS_PER_DEGREE } from '../math';
import { createOutlines } from './outlines';

export const LANDMARK_INPUT_SIZE = 192;
/** The landmark model expects this ratio of its input region to the face. */
const LANDMARK_CROP_RATIO = 1.5;

/** In pixels of the photo; `z` grows away from the camera. */
export interface Landmark extends Point {
  z: number;
}

/** The Face Mesh index of each point; a pair stands for its mean. */
// prettier-ignore
const LANDMARK_INDICES: Record<FeatureGroupId, (number | [number, number])[]> = {
  eyeL: [362, 385, 386, 387, 263, 373, 374, 380],
  eyeR: [33, 160, 159, 158, 133, 153, 145, 144],
  browL: [[336, 285], [296, 295], [334, 282], [293, 283], [300, 276]],
  browR: [[70, 46], [63, 53], [105, 52], [66, 65], [107, 55]],
  nose: [6, 358, 327, 2, 98, 129, 4],
  mouth: [61, 39, 37, 0, 267, 269, 291, 405, 17, 181, 81, 13, 311, 178, 14, 402],
  contour: [10, 297, 284, 389, 454, 361, 397, 379, 400, 152, 176, 150, 172, 132, 234, 162, 54, 67],
};

export function decodeLandmarks(coordinates: Float32Array, crop: Crop): Landmark[] {
  const matrix = getCropToPhotoMatrix(crop, LANDMARK_INPUT_SIZE);
  return Array.from({ length: coordinates.length / 3 }, (_, index) => {
    const { x, y } = transformPoint(matrix, {
      x: coordinates[3 * index],
      y: coordinates[3 * index + 1],
    });
    return { x, y, z: (coordinates[3 * index + 2] * crop.size) / LANDMARK_INPUT_SIZE };
  });
}

/** Returns the landmark model's input region for a face with `landmarks`. */
export function getLandmarkCrop(landmarks: readonly Landmark[]): Crop {
  const [cornerR, cornerL] = [landmarks[33], landmarks[263]];
  const rotation = Math.atan2(cornerL.y - cornerR.y, cornerL.x - cornerR.x) / RADIANS_PER_DEGREE;
  const frame: Crop = { centerX: 0, centerY: 0, size: 1, rotation, isMirrored: false };
  const photoToFrame = getPhotoToCropMatrix(frame, 1);
  const { minX, minY, maxX, maxY } = computeBounds(
    landmarks.map((landmark) => transformPoint(photoToFrame, landmark)),
  );
  const center = transformPoint(getCropToPhotoMatrix(frame, 1), {
    x: (minX + maxX) / 2,
    y: (minY + maxY) / 2,
  });
  const size = LANDMARK_CROP_RATIO * Math.max(maxX - minX, maxY - minY);
  return { ...frame, centerX: center.x, centerY: center.y, size };
}

export function selectOutlines(landmarks: readonly Landmark[]): FaceOutlines {
  return createOutlines((groupId) =>
    LANDMARK_INDICES[groupId].map((indices) =>
      computeCentroid([indices].flat().map((index) => landmarks[index])),
    ),
  );
}

/** Returns the angle in degrees between the image plane and the line from `start` to `end`. */
function measureDepthAngle(start: Landmark, end: Landmark): number {
  return Math.atan2(end.z - start.z, measureDistance(start, end)) / RADIANS_PER_DEGREE;
}

/** Yaw is positive towards the image's right and pitch is positive downwards. */
export function estimateHeadRotation(landmarks: readonly Landmark[]): {
  yaw: number;
  pitch: number;
} {
  return {
    yaw: measureDepthAngle(landmarks[234], landmarks[454]),
    pitch: measureDepthAngle(landmarks[10], landmarks[152]),
  };
}
