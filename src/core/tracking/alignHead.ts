import { Matrix, SingularValueDecomposition } from 'ml-matrix';
import type { HeadRotation } from '../../types/animation';
import type { Landmarks } from '../detection/landmarks';
import { clamp, RADIANS_PER_DEGREE } from '../math';

/**
 * Landmarks of the nose, forehead and temples, which expressions hardly move: the right and left
 * index, then the left one's position in centimetres on MediaPipe's canonical face.
 */
const RIGID_PAIRS = [
  [1, 1, 0, -1.13, 7.48],
  [4, 4, 0, -0.46, 7.59],
  [195, 195, 0, 1.06, 6.77],
  [6, 6, 0, 2.47, 5.79],
  [10, 10, 0, 8.26, 4.48],
  [67, 297, 3.52, 8.01, 3.73],
  [127, 356, 7.74, 2.36, -2.01],
  [132, 361, 7.27, -2.89, -2.25],
  [143, 372, 6.41, 2.24, 1.56],
  [198, 420, 1.25, 0.23, 5.68],
  [129, 358, 1.79, -0.98, 4.85],
  [121, 350, 1.82, 1.47, 4.22],
];

export const RIGID_POINTS = RIGID_PAIRS.flatMap(([rightIndex, leftIndex, x, y, z]) => [
  { index: leftIndex, position: [x, y, z] },
  ...(x === 0 ? [] : [{ index: rightIndex, position: [-x, y, z] }]),
]);
const TEMPLATE = new Matrix(RIGID_POINTS.map(({ position }) => position)).center('column');
const TEMPLATE_SQUARED_NORM = TEMPLATE.norm('frobenius') ** 2;

export interface AlignedHead {
  /** Relative to the camera. */
  rotation: HeadRotation;
  /** Returns the mean of the landmarks `indices` towards the subject's left, in centimetres. */
  getX(...indices: number[]): number;
  /** Returns their mean towards the top of the head. Only differences are meaningful. */
  getY(...indices: number[]): number;
}

/** Returns a landmark with +Y up and +Z towards the camera. */
function getPosition(landmarks: Landmarks, index: number): number[] {
  return [landmarks[3 * index], -landmarks[3 * index + 1], -landmarks[3 * index + 2]];
}

/** Finds the rotation and scale of the canonical face that fit `landmarks` (orthogonal Procrustes). */
export function alignHead(landmarks: Landmarks): AlignedHead {
  const positions = new Matrix(RIGID_POINTS.map(({ index }) => getPosition(landmarks, index)));
  const { leftSingularVectors, rightSingularVectors, diagonal } = new SingularValueDecomposition(
    positions.transpose().mmul(TEMPLATE),
  );
  const [rowX, rowY, rowZ] = leftSingularVectors.mmul(rightSingularVectors.transpose()).to2DArray();
  const pixelsPerCentimetre = (diagonal[0] + diagonal[1] + diagonal[2]) / TEMPLATE_SQUARED_NORM;

  function getCoordinate(axis: number, indices: number[]): number {
    let sum = 0;
    for (const index of indices) {
      const [x, y, z] = getPosition(landmarks, index);
      sum += x * rowX[axis] + y * rowY[axis] + z * rowZ[axis];
    }
    return sum / indices.length / pixelsPerCentimetre;
  }

  return {
    rotation: {
      yaw: Math.atan2(rowX[2], rowZ[2]) / RADIANS_PER_DEGREE,
      pitch: Math.asin(clamp(-rowY[2], -1, 1)) / RADIANS_PER_DEGREE,
      roll: Math.atan2(rowY[0], rowY[1]) / RADIANS_PER_DEGREE,
    },
    getX: (...indices) => getCoordinate(0, indices),
    getY: (...indices) => getCoordinate(1, indices),
  };
}
