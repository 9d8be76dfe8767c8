import type { Point } from '../../types/layout';
import type { Crop } from '../../types/photo';
import { getCropToPhotoMatrix, transformPoint } from '../crop/cropTransform';
import { RADIANS_PER_DEGREE } from '../math';

const MIN_MERGE_IOU = 0.3;

/** One of MediaPipe's single-shot detectors. */
export interface Detector {
  inputSize: number;
  anchors: Point[];
  /** Values per anchor: the centre's offset, the width, the height, then XY per keypoint. */
  regressorStride: number;
  minLogit: number;
  /** The line from the first keypoint to the second has this clockwise angle in an upright crop. */
  axis: { keypoints: [number, number]; degrees: number };
  /** Size and upward offset of the landmark model's input region, in sides of the detector's box. */
  cropSizeRatio: number;
  cropOffsetRatio: number;
}

export interface DetectedBox {
  /** The landmark model's input region, with its content upright. */
  crop: Crop;
  logit: number;
}

/** In pixels of the detector's input. */
interface AnchorBox {
  x: number;
  y: number;
  size: number;
  axisX: number;
  axisY: number;
  logit: number;
}

/** Returns two anchors per 8 pixels, then six per 16. */
function createAnchors(inputSize: number): Point[] {
  return [
    [8, 2],
    [16, 6],
  ].flatMap(([cellSize, anchorsPerCell]) => {
    const gridSize = inputSize / cellSize;
    return Array.from({ length: gridSize * gridSize * anchorsPerCell }, (_, index) => {
      const cellIndex = Math.floor(index / anchorsPerCell);
      return {
        x: ((cellIndex % gridSize) + 0.5) * cellSize,
        y: (Math.floor(cellIndex / gridSize) + 0.5) * cellSize,
      };
    });
  });
}

/** BlazeFace. Its axis runs from the right eye to the left one. */
export const FACE_DETECTOR: Detector = {
  inputSize: 128,
  anchors: createAnchors(128),
  regressorStride: 16,
  minLogit: 0,
  axis: { keypoints: [0, 1], degrees: 0 },
  cropSizeRatio: 1.65,
  cropOffsetRatio: 0.06,
};

/** BlazePalm. Its axis runs from the wrist to the middle finger's knuckle. */
export const PALM_DETECTOR: Detector = {
  inputSize: 192,
  anchors: createAnchors(192),
  regressorStride: 18,
  minLogit: 0.4,
  axis: { keypoints: [0, 2], degrees: -90 },
  cropSizeRatio: 2.6,
  cropOffsetRatio: 0.5,
};

function computeIou(first: AnchorBox, second: AnchorBox): number {
  const maxOverlap = Math.min(first.size, second.size);
  const computeOverlap = (delta: number): number =>
    Math.max(0, Math.min(maxOverlap, (first.size + second.size) / 2 - Math.abs(delta)));
  const intersection = computeOverlap(first.x - second.x) * computeOverlap(first.y - second.y);
  return intersection / (first.size ** 2 + second.size ** 2 - intersection);
}

/** Returns the mean of `cluster`, weighted by probability, in pixels of the photo. */
function mergeCluster(
  { inputSize, axis, cropSizeRatio, cropOffsetRatio }: Detector,
  cluster: AnchorBox[],
  window: Crop,
): DetectedBox {
  const weights = cluster.map(({ logit }) => 1 / (1 + Math.exp(-logit)));
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  const computeMean = (key: keyof AnchorBox): number =>
    cluster.reduce((sum, box, index) => sum + box[key] * weights[index], 0) / weightSum;
  const size = computeMean('size');
  const roll =
    Math.atan2(computeMean('axisY'), computeMean('axisX')) - axis.degrees * RADIANS_PER_DEGREE;
  const center = transformPoint(getCropToPhotoMatrix(window, inputSize), {
    x: computeMean('x') + cropOffsetRatio * size * Math.sin(roll),
    y: computeMean('y') - cropOffsetRatio * size * Math.cos(roll),
  });
  const crop: Crop = {
    centerX: center.x,
    centerY: center.y,
    size: (cropSizeRatio * size * window.size) / inputSize,
    rotation: window.rotation + roll / RADIANS_PER_DEGREE,
    isMirrored: false,
  };
  return { crop, logit: cluster[0].logit };
}

/** Decodes the outputs of `detector` for `window`, best first. */
export function decodeBoxes(
  detector: Detector,
  [regressors, logits]: Float32Array[],
  window: Crop,
): DetectedBox[] {
  const boxes: AnchorBox[] = [];
  const [start, end] = detector.axis.keypoints.map((keypoint) => 4 + 2 * keypoint);
  detector.anchors.forEach((anchor, index) => {
    if (logits[index] < detector.minLogit) return;
    const values = regressors.subarray(index * detector.regressorStride);
    boxes.push({
      x: anchor.x + values[0],
      y: anchor.y + values[1],
      size: values[2],
      axisX: values[end] - values[start],
      axisY: values[end + 1] - values[start + 1],
      logit: logits[index],
    });
  });

  const clusters: AnchorBox[][] = [];
  for (const box of boxes.sort((first, second) => second.logit - first.logit)) {
    const cluster = clusters.find(([best]) => computeIou(best, box) >= MIN_MERGE_IOU);
    if (cluster) cluster.push(box);
    else clusters.push([box]);
  }
  return clusters.map((cluster) => mergeCluster(detector, cluster, window));
}
