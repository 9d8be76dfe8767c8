import type { FaceOutlines } from '../../types/detection';
import type { FeatureGroupId, Point } from '../../types/layout';
import type { Crop } from '../../types/photo';
import { getCropToPhotoMatrix } from '../crop/cropTransform';
import { computeCentroid, measureDistance } from '../layout/geometry';
import { RADIANS_PER_DEGREE } from '../math';
import { createOutlines } from './outlines';

export const LANDMARK_INPUT_SIZE = 192;
/** The landmark model expects this ratio of its input region to the face. */
export const LANDMARK_CROP_RATIO = 1.5;

/** MediaPipe's face mesh of 468 points, then both irises. */
export const LANDMARK_COUNT = 478;
/** An iris is its centre and then four points on its edge. */
export const IRIS_POINT_COUNT = 5;

/** `LANDMARK_COUNT` xyz triples in pixels of the picture; z grows away from the camera. */
export type Landmarks = Float32Array;

export interface Landmark extends Point {
  z: number;
}

/** Landmark indices. Left and right are the subject's own. */
export const LANDMARK = {
  forehead: 10,
  chin: 152,
  cheekR: 234,
  cheekL: 454,
  outerEyeCornerR: 33,
  outerEyeCornerL: 263,
  irisR: 468,
  irisL: 473,
} as const;

/** A landmark is near a contour point's normal within this fraction of the chord between its neighbours. */
const SILHOUETTE_WINDOW_RATIO = 0.15;

const ALL_INDICES = Array.from({ length: LANDMARK_COUNT }, (_, index) => index);

/** The landmark index of each outline point; a pair stands for its mean. */
// prettier-ignore
const OUTLINE_INDICES: Record<FeatureGroupId, (number | [number, number])[]> = {
  eyeL: [362, 385, 386, 387, 263, 373, 374, 380],
  eyeR: [33, 160, 159, 158, 133, 153, 145, 144],
  browL: [[336, 285], [296, 295], [334, 282], [293, 283], [300, 276]],
  browR: [[70, 46], [63, 53], [105, 52], [66, 65], [107, 55]],
  nose: [6, 358, 327, 2, 98, 129, 4],
  mouth: [61, 39, 37, 0, 267, 269, 291, 405, 17, 181, 81, 13, 311, 178, 14, 402],
  contour: [10, 297, 284, 389, 454, 361, 397, 379, 400, 152, 176, 150, 172, 132, 234, 162, 54, 67],
};

function getLandmark(landmarks: Landmarks, index: number): Landmark {
  return { x: landmarks[3 * index], y: landmarks[3 * index + 1], z: landmarks[3 * index + 2] };
}

/** Returns the iris of an eye, in the units of `landmarks`. */
export function measureIris(
  landmarks: Landmarks,
  eyeId: 'eyeL' | 'eyeR',
): { center: Point; radius: number } {
  const centerIndex = eyeId === 'eyeL' ? LANDMARK.irisL : LANDMARK.irisR;
  // The horizontal diameter is used because the eyelids can occlude the vertical one.
  const diameter = measureDistance(
    getLandmark(landmarks, centerIndex + 1),
    getLandmark(landmarks, centerIndex + 3),
  );
  return { center: getLandmark(landmarks, centerIndex), radius: diameter / 2 };
}

/** Converts `landmarks` in place from pixels of the model's input for `crop` to the picture's. */
export function mapLandmarksToPicture(landmarks: Landmarks, crop: Crop): void {
  const [a, b, c, d, e, f] = getCropToPhotoMatrix(crop, LANDMARK_INPUT_SIZE);
  for (let offset = 0; offset < landmarks.length; offset += 3) {
    const x = landmarks[offset];
    const y = landmarks[offset + 1];
    landmarks[offset] = a * x + c * y + e;
    landmarks[offset + 1] = b * x + d * y + f;
    landmarks[offset + 2] *= crop.size / LANDMARK_INPUT_SIZE;
  }
}

interface OrientedBox {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  /** Clockwise, in radians. */
  angle: number;
}

/** Returns the bounding box of the landmarks `indices` whose x axis is parallel to `axis`. */
export function measureOrientedBox(
  landmarks: Landmarks,
  indices: readonly number[],
  axis: readonly [start: number, end: number],
): OrientedBox {
  const [start, end] = axis.map((index) => getLandmark(landmarks, index));
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  let [minU, minV, maxU, maxV] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const index of indices) {
    const u = cosine * landmarks[3 * index] + sine * landmarks[3 * index + 1];
    const v = cosine * landmarks[3 * index + 1] - sine * landmarks[3 * index];
    minU = Math.min(minU, u);
    maxU = Math.max(maxU, u);
    minV = Math.min(minV, v);
    maxV = Math.max(maxV, v);
  }
  return {
    centerX: (cosine * (minU + maxU) - sine * (minV + maxV)) / 2,
    centerY: (sine * (minU + maxU) + cosine * (minV + maxV)) / 2,
    width: maxU - minU,
    height: maxV - minV,
    angle,
  };
}

/** Returns the landmark model's input region for a face with `landmarks`. */
export function getLandmarkCrop(landmarks: Landmarks): Crop {
  const { centerX, centerY, width, height, angle } = measureOrientedBox(landmarks, ALL_INDICES, [
    LANDMARK.outerEyeCornerR,
    LANDMARK.outerEyeCornerL,
  ]);
  const size = LANDMARK_CROP_RATIO * Math.max(width, height);
  return { centerX, centerY, size, rotation: angle / RADIANS_PER_DEGREE, isMirrored: false };
}

/**
 * In a turned head the mesh's boundary is behind the far cheek. This moves each point of `contour`
 * along its normal to the outermost landmark near that line.
 */
function expandToSilhouette(contour: Point[], landmarks: Landmarks): Point[] {
  const center = computeCentroid(contour);
  return contour.map(({ x, y }, index) => {
    const previous = contour[(index + contour.length - 1) % contour.length];
    const next = contour[(index + 1) % contour.length];
    const chordLength = measureDistance(previous, next);
    const [tangentX, tangentY] = [
      (next.x - previous.x) / chordLength,
      (next.y - previous.y) / chordLength,
    ];
    // A mirrored prediction has the opposite winding.
    const sign = Math.sign(tangentY * (x - center.x) - tangentX * (y - center.y));
    let distance = 0;
    for (let offset = 0; offset < landmarks.length; offset += 3) {
      const deltaX = landmarks[offset] - x;
      const deltaY = landmarks[offset + 1] - y;
      if (Math.abs(tangentX * deltaX + tangentY * deltaY) > SILHOUETTE_WINDOW_RATIO * chordLength)
        continue;
      distance = Math.max(distance, sign * (tangentY * deltaX - tangentX * deltaY));
    }
    return { x: x + sign * distance * tangentY, y: y - sign * distance * tangentX };
  });
}

export function selectOutlines(landmarks: Landmarks): FaceOutlines {
  const outlines = createOutlines((groupId) =>
    OUTLINE_INDICES[groupId].map((indices) =>
      computeCentroid([indices].flat().map((index) => getLandmark(landmarks, index))),
    ),
  );
  return { ...outlines, contour: expandToSilhouette(outlines.contour, landmarks) };
}

/** Returns the angle in degrees between the image plane and the line between two landmarks. */
function measureDepthAngle(landmarks: Landmarks, startIndex: number, endIndex: number): number {
  const start = getLandmark(landmarks, startIndex);
  const end = getLandmark(landmarks, endIndex);
  return Math.atan2(end.z - start.z, measureDistance(start, end)) / RADIANS_PER_DEGREE;
}

/** Yaw is positive towards the image's right and pitch is positive downwards. */
export function estimateHeadRotation(landmarks: Landmarks): { yaw: number; pitch: number } {
  return {
    yaw: measureDepthAngle(landmarks, LANDMARK.cheekR, LANDMARK.cheekL),
    pitch: measureDepthAngle(landmarks, LANDMARK.forehead, LANDMARK.chin),
  };
}
