/**
 * Attention Mesh's custom operators, which LiteRT.js lacks: `Landmarks2TransformMatrix`,
 * `TransformTensorBilinear` and `TransformLandmarks`. Positions are in pixels of the model's input.
 */
import type { AffineMatrix } from '../../types/photo';
import {
  IRIS_POINT_COUNT,
  LANDMARK,
  LANDMARK_INPUT_SIZE,
  measureOrientedBox,
  type Landmarks,
} from './landmarks';

const FEATURE_MAP = { size: 48, channelCount: 32 };
/** Pixels per cell of the feature map and of a region's grid. */
const CELL_SIZE = LANDMARK_INPUT_SIZE / FEATURE_MAP.size;
/** A region's grid has `size` cells per side and covers `boxRatio` times its bounding box. */
const GRID = { size: 16, boxRatio: 1.5 };
const REGION_SIZE = CELL_SIZE * GRID.size;
/** An eye's first points form its eyelids. */
const EYELID_POINT_COUNT = 16;

export const REGION_VALUE_COUNT = GRID.size ** 2 * FEATURE_MAP.channelCount;

interface AttentionRegion {
  /** The line between these landmarks is the region's x axis. */
  axis: readonly [start: number, end: number];
  /** The landmarks that bound the region, in the order of its refined points. */
  indices: readonly number[];
}

/** The operators' options in the model file. Left and right are the subject's own. */
// prettier-ignore
export const ATTENTION_REGIONS = {
  lips: {
    axis: [61, 291],
    indices: [
      61, 146, 91, 181, 84, 17, 314, 405, 321, 375, 291, 185, 40, 39, 37, 0, 267, 269, 270, 409,
      78, 95, 88, 178, 87, 14, 317, 402, 318, 324, 308, 191, 80, 81, 82, 13, 312, 311, 310, 415,
      76, 77, 90, 180, 85, 16, 315, 404, 320, 307, 306, 184, 74, 73, 72, 11, 302, 303, 304, 408,
      62, 96, 89, 179, 86, 15, 316, 403, 319, 325, 292, 183, 42, 41, 38, 12, 268, 271, 272, 407,
    ],
  },
  eyeR: {
    axis: [33, 133],
    indices: [
      33, 7, 163, 144, 145, 153, 154, 155, 133, 246, 161, 160, 159, 158, 157, 173,
      130, 25, 110, 24, 23, 22, 26, 112, 243, 247, 30, 29, 27, 28, 56, 190,
      226, 31, 228, 229, 230, 231, 232, 233, 244, 113, 225, 224, 223, 222, 221, 189,
      35, 124, 46, 53, 52, 65,
      143, 111, 117, 118, 119, 120, 121, 128, 245, 156, 70, 63, 105, 66, 107, 55, 193,
    ],
  },
  eyeL: {
    axis: [362, 263],
    indices: [
      263, 249, 390, 373, 374, 380, 381, 382, 362, 466, 388, 387, 386, 385, 384, 398,
      359, 255, 339, 254, 253, 252, 256, 341, 463, 467, 260, 259, 257, 258, 286, 414,
      446, 261, 448, 449, 450, 451, 452, 453, 464, 342, 445, 444, 443, 442, 441, 413,
      265, 353, 276, 283, 282, 295,
      372, 340, 346, 347, 348, 349, 350, 357, 465, 383, 300, 293, 334, 296, 336, 285, 417,
    ],
  },
} satisfies Record<string, AttentionRegion>;

/** Returns the map from pixels of `region` to the model's input. */
export function computeRegionMatrix(
  landmarks: Landmarks,
  { axis, indices }: AttentionRegion,
): AffineMatrix {
  const { centerX, centerY, width, height, angle } = measureOrientedBox(landmarks, indices, axis);
  const scaleX = (GRID.boxRatio * width) / REGION_SIZE;
  const scaleY = (GRID.boxRatio * height) / REGION_SIZE;
  const [a, b] = [scaleX * Math.cos(angle), scaleX * Math.sin(angle)];
  const [c, d] = [-scaleY * Math.sin(angle), scaleY * Math.cos(angle)];
  return [a, b, c, d, centerX - ((a + c) * REGION_SIZE) / 2, centerY - ((b + d) * REGION_SIZE) / 2];
}

/** Writes bilinear samples of `features` at the grid's cell centres to `target`; 0 outside the map. */
export function sampleRegionFeatures(
  features: Float32Array,
  [a, b, c, d, e, f]: AffineMatrix,
  target: Float32Array,
): void {
  const { size, channelCount } = FEATURE_MAP;
  target.fill(0);
  for (let cellIndex = 0; cellIndex < GRID.size ** 2; cellIndex++) {
    const gridX = (cellIndex % GRID.size) + 0.5;
    const gridY = Math.floor(cellIndex / GRID.size) + 0.5;
    const x = a * gridX + c * gridY + e / CELL_SIZE - 0.5;
    const y = b * gridX + d * gridY + f / CELL_SIZE - 0.5;
    if (!(x >= 0 && y >= 0 && x < size - 1 && y < size - 1)) continue;
    for (let cornerIndex = 0; cornerIndex < 4; cornerIndex++) {
      const column = Math.floor(x) + (cornerIndex & 1);
      const row = Math.floor(y) + (cornerIndex >> 1);
      const weight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
      const offset = (row * size + column) * channelCount;
      for (let channel = 0; channel < channelCount; channel++) {
        target[cellIndex * channelCount + channel] += weight * features[offset + channel];
      }
    }
  }
}

function writePoint(
  landmarks: Landmarks,
  landmarkIndex: number,
  matrix: AffineMatrix,
  points: Float32Array,
  pointIndex: number,
): void {
  const x = points[2 * pointIndex];
  const y = points[2 * pointIndex + 1];
  landmarks[3 * landmarkIndex] = matrix[0] * x + matrix[2] * y + matrix[4];
  landmarks[3 * landmarkIndex + 1] = matrix[1] * x + matrix[3] * y + matrix[5];
}

/** Replaces x and y of the landmarks of `region` with `points`, which are xy pairs in its pixels. */
export function writeRegionPoints(
  landmarks: Landmarks,
  { indices }: AttentionRegion,
  matrix: AffineMatrix,
  points: Float32Array,
): void {
  indices.forEach((landmarkIndex, index) =>
    writePoint(landmarks, landmarkIndex, matrix, points, index),
  );
}

/** The model predicts no depth for an iris, so it takes the mean depth of the eyelids. */
export function writeIrisPoints(
  landmarks: Landmarks,
  eyeId: 'eyeL' | 'eyeR',
  matrix: AffineMatrix,
  points: Float32Array,
): void {
  let depth = 0;
  for (let index = 0; index < EYELID_POINT_COUNT; index++) {
    depth += landmarks[3 * ATTENTION_REGIONS[eyeId].indices[index] + 2] / EYELID_POINT_COUNT;
  }
  const centerIndex = eyeId === 'eyeL' ? LANDMARK.irisL : LANDMARK.irisR;
  for (let index = 0; index < IRIS_POINT_COUNT; index++) {
    writePoint(landmarks, centerIndex + index, matrix, points, index);
    landmarks[3 * (centerIndex + index) + 2] = depth;
  }
}
