import { solve } from 'ml-matrix';
import type { Point } from '../../../types/layout';

/** Lengths are in view space units. */
export interface Kernel {
  /** The distance at which a node's influence ends. */
  radius: number;
  /** The distance over which the cusp at a node is rounded. */
  rounding: number;
  /** Added to the diagonal: 0 passes through every value, and more averages nodes that are close. */
  smoothing: number;
}

/** Adds the interpolated values at `point`, times `weight`, to `output`. */
export type Interpolator = (point: Point, weight: number, output: Float64Array) => void;

/** Returns a radial basis interpolation of one row of `values` per node. It is 0 far from them. */
export function fitInterpolator(
  nodes: Point[],
  values: number[][],
  { radius, rounding, smoothing }: Kernel,
): Interpolator {
  const evaluateKernel = (first: Point, second: Point): number => {
    const squaredDistance = (first.x - second.x) ** 2 + (first.y - second.y) ** 2;
    const falloff = 1 - Math.sqrt(squaredDistance + rounding * rounding) / radius;
    return falloff > 0 ? falloff * falloff * falloff : 0;
  };
  const matrix = nodes.map((node, row) =>
    nodes.map((other, column) => evaluateKernel(node, other) + (row === column ? smoothing : 0)),
  );
  const coefficients = solve(matrix, values)
    .to2DArray()
    .map((row) => Float64Array.from(row));
  return (point, weight, output) => {
    for (let index = 0; weight > 0 && index < nodes.length; index++) {
      const factor = weight * evaluateKernel(point, nodes[index]);
      if (factor === 0) continue;
      const row = coefficients[index];
      for (let column = 0; column < row.length; column++) output[column] += factor * row[column];
    }
  };
}
