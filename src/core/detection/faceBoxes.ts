import type { Point } from '../../types/layout';
import type { Crop } from '../../types/photo';
import { getCropToPhotoMatrix, transformPoint } from '../crop/cropTransform';
import { RADIANS_PER_DEGREE } from '../math';

export const DETECTOR_INPUT_SIZE = 128;

/** Per anchor: centre offset, width, height, then six keypoints that start with the two eyes. */
const REGRESSOR_STRIDE = 16;
const MIN_MERGE_IOU = 0.3;
/** Size and upward offset of the landmark model's input region, in sides of the detector's box. */
const CROP_SIZE_RATIO = 1.65;
const CROP_OFFSET_RATIO = 0.06;

export interface FaceBox {
  /** The landmark model's input region, with the eyes level. */
  crop: Crop;
  logit: number;
}

/** In pixels of the detector's input. `eyeDelta` points from the right eye to the left eye. */
interface AnchorBox {
  x: number;
  y: number;
  size: number;
  eyeDeltaX: number;
  eyeDeltaY: number;
  logit: number;
}

function createAnchors(gridSize: number, anchorsPerCell: number): Point[] {
  const cellSize = DETECTOR_INPUT_SIZE / gridSize;
  return Array.from({ length: gridSize * gridSize * anchorsPerCell }, (_, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    return {
      x: ((cellIndex % gridSize) + 0.5) * cellSize,
      y: (Math.floor(cellIndex / gridSize) + 0.5) * cellSize,
    };
  });
}

const ANCHORS = [...createAnchors(16, 2), ...createAnchors(8, 6)];

function computeIou(first: AnchorBox, second: AnchorBox): number {
  const maxOverlap = Math.min(first.size, second.size);
  const computeOverlap = (delta: number): number =>
    Math.max(0, Math.min(maxOverlap, (first.size + second.size) / 2 - Math.abs(delta)));
  const intersection = computeOverlap(first.x - second.x) * computeOverlap(first.y - second.y);
  return intersection / (first.size ** 2 + second.size ** 2 - intersection);
}

/** Returns the mean of `cluster`, weighted by probability, in pixels of the photo. */
function mergeCluster(cluster: AnchorBox[], window: Crop): FaceBox {
  const weights = cluster.map(({ logit }) => 1 / (1 + Math.exp(-logit)));
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  const computeMean = (key: keyof AnchorBox): number =>
    cluster.reduce((sum, box, index) => sum + box[key] * weights[index], 0) / weightSum;
  const size = computeMean('size');
  const roll = Math.atan2(computeMean('eyeDeltaY'), computeMean('eyeDeltaX'));
  const center = transformPoint(getCropToPhotoMatrix(window, DETECTOR_INPUT_SIZE), {
    x: computeMean('x') + CROP_OFFSET_RATIO * size * Math.sin(roll),
    y: computeMean('y') - CROP_OFFSET_RATIO * size * Math.cos(roll),
  });
  const crop: Crop = {
    centerX: center.x,
    centerY: center.y,
    size: (CROP_SIZE_RATIO * size * window.size) / DETECTOR_INPUT_SIZE,
    rotation: window.rotation + roll / RADIANS_PER_DEGREE,
    isMirrored: false,
  };
  return { crop, logit: cluster[0].logit };
}

/** Decodes BlazeFace's outputs for `window` to the faces with probability ≥ 0.5, best first. */
export function decodeFaceBoxes(
  regressors: Float32Array,
  logits: Float32Array,
  window: Crop,
): FaceBox[] {
  const boxes: AnchorBox[] = [];
  ANCHORS.forEach((anchor, index) => {
    if (logits[index] < 0) return;
    const [x, y, size, , eyeRX, eyeRY, eyeLX, eyeLY] = regressors.subarray(
      index * REGRESSOR_STRIDE,
    );
    boxes.push({
      x: anchor.x + x,
      y: anchor.y + y,
      size,
      eyeDeltaX: eyeLX - eyeRX,
      eyeDeltaY: eyeLY - eyeRY,
      logit: logits[index],
    });
  });

  const clusters: AnchorBox[][] = [];
  for (const box of boxes.sort((first, second) => second.logit - first.logit)) {
    const cluster = clusters.find(([best]) => computeIou(best, box) >= MIN_MERGE_IOU);
    if (cluster) cluster.push(box);
    else clusters.push([box]);
  }
  return clusters.map((cluster) => mergeCluster(cluster, window));
}
