import type { Point } from '../../../types/layout';

/** Keeps the system solvable when two sources coincide, as those of closed lips do. */
const REGULARIZATION = 2e-5;

const ANCHOR_POINTS = Array.from({ length: 10 }, (_, index) => ({
  x: 1.1 * Math.sin((index * Math.PI) / 5),
  y: 1.35 * Math.cos((index * Math.PI) / 5) - 0.3,
}));

function evaluateKernel(squaredDistance: number): number {
  return squaredDistance * Math.log(squaredDistance + 1e-12);
}

/** Reduces the augmented matrix `rows` in place by Gauss-Jordan elimination with pivoting. */
function solveLinearSystem(rows: Float64Array[]): void {
  for (let pivot = 0; pivot < rows.length; pivot++) {
    let largest = pivot;
    for (let index = pivot + 1; index < rows.length; index++) {
      if (Math.abs(rows[index][pivot]) > Math.abs(rows[largest][pivot])) largest = index;
    }
    const pivotRow = rows[largest].map((value) => value / rows[largest][pivot]);
    rows[largest] = rows[pivot];
    rows[pivot] = pivotRow;
    for (const row of rows) {
      const factor = row[pivot];
      if (row === pivotRow) continue;
      for (let column = pivot; column < row.length; column++) {
        row[column] -= factor * pivotRow[column];
      }
    }
  }
}

/** For each XYZ vertex of `positions`, adds the spline's value there to X and Y in `output`. */
type SplineAccumulator = (positions: Float32Array, output: Float32Array) => void;

/** Returns the smoothest XY field that has `controlValues` at `controls` and is 0 around the head. */
export function fitThinPlateSpline(
  controls: readonly Point[],
  controlValues: readonly Point[],
): SplineAccumulator {
  const sources = [...controls, ...ANCHOR_POINTS];
  const values = [...controlValues, ...ANCHOR_POINTS.map(() => ({ x: 0, y: 0 }))];
  const count = sources.length;
  const sourcesX = Float64Array.from(sources, ({ x }) => x);
  const sourcesY = Float64Array.from(sources, ({ y }) => y);
  const equations = sources.map(({ x, y }, row) => [
    ...sources.map((other, column) =>
      row === column ? REGULARIZATION : evaluateKernel((x - other.x) ** 2 + (y - other.y) ** 2),
    ),
    ...[1, x, y, values[row].x, values[row].y],
  ]);
  for (const basis of [sourcesX.map(() => 1), sourcesX, sourcesY]) {
    equations.push([...basis, 0, 0, 0, 0, 0]);
  }
  const rows = equations.map((equation) => new Float64Array(equation));
  solveLinearSystem(rows);
  const weightsX = Float64Array.from(rows, (row) => row[count + 3]);
  const weightsY = Float64Array.from(rows, (row) => row[count + 4]);

  return (positions, output) => {
    for (let offset = 0; offset < positions.length; offset += 3) {
      const x = positions[offset];
      const y = positions[offset + 1];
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
