import { solve } from 'ml-matrix';
import type { Point } from '../../../types/layout';
import { SHAPE } from './shapeParameters';

const { regularization, boundary, minY } = SHAPE.spline;

const BOUNDARY_POINTS = Array.from({ length: boundary.pointCount }, (_, index) => {
  const angle = (2 * Math.PI * index) / boundary.pointCount;
  return {
    x: boundary.radiusX * Math.sin(angle),
    y: boundary.radiusY * Math.cos(angle) + boundary.centerY,
  };
});

function evaluateKernel(squaredDistance: number): number {
  return squaredDistance * Math.log(squaredDistance + 1e-12);
}

/** For each XYZ vertex of `positions`, adds the spline's value there to X and Y in `output`. */
type SplineAccumulator = (positions: Float32Array, output: Float32Array) => void;

/** Returns the smoothest XY field that has `controlValues` at `controls` and is 0 around the head. */
export function fitThinPlateSpline(
  controls: readonly Point[],
  controlValues: readonly Point[],
): SplineAccumulator {
  const sources = [...controls, ...BOUNDARY_POINTS];
  const count = sources.length;
  const sourcesX = Float64Array.from(sources, ({ x }) => x);
  const sourcesY = Float64Array.from(sources, ({ y }) => y);
  const coefficients = sources.map(({ x, y }, row) => [
    ...sources.map((other, column) =>
      row === column ? regularization : evaluateKernel((x - other.x) ** 2 + (y - other.y) ** 2),
    ),
    ...[1, x, y],
  ]);
  for (const basis of [sourcesX.map(() => 1), sourcesX, sourcesY])
    coefficients.push([...basis, 0, 0, 0]);
  const values = coefficients.map((_, row) => [
    controlValues[row]?.x ?? 0,
    controlValues[row]?.y ?? 0,
  ]);
  const solution = solve(coefficients, values);
  const [weightsX, weightsY] = [0, 1].map((axis) => Float64Array.from(solution.getColumn(axis)));

  return (positions, output) => {
    for (let offset = 0; offset < positions.length; offset += 3) {
      const x = positions[offset];
      const y = positions[offset + 1];
      if (y < minY) continue;
      let sumX = weightsX[count] + weightsX[count + 1] * x + weightsX[count + 2] * y;
      let sumY = weightsY[count] + weightsY[count + 1] * x + weightsY[count + 2] * y;
      for (let index = 0; index < count; index++) {
        const deltaX = x - sourcesX[index];
        const deltaY = y - sourcesY[index];
        const kernel = evaluateKernel(deltaX * deltaX + deltaY * deltaY);
        sumX += weightsX[index] * kernel;
        sumY += weightsY[index] * kernel;
      }
      output[offset] += sumX;
      output[offset + 1] += sumY;
    }
  };
}
