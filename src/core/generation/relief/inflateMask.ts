import type { PhotoCamera } from '../camera/photoCamera';
import { getCellSize, resizeField } from './frameFields';

const INFLATION = { gridSize: 128, iterationCount: 120, overRelaxation: 1.85 };

/**
 * Returns the height of `mask` inflated, in view space units: the root of the solution of Poisson's
 * equation. A disc becomes a hemisphere, and a narrow part stays thin.
 */
export function inflateMask(camera: PhotoCamera, mask: Float32Array): Float32Array {
  const { gridSize: size, iterationCount, overRelaxation } = INFLATION;
  const coarseMask = resizeField(mask, size);
  const cells: number[] = [];
  for (let cell = size; cell < size * (size - 1); cell++) {
    if (coarseMask[cell] > 0.5 && (cell + 1) % size > 1) cells.push(cell);
  }
  const squares = new Float32Array(size * size);
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    for (const cell of cells) {
      const sum =
        squares[cell - 1] + squares[cell + 1] + squares[cell - size] + squares[cell + size];
      squares[cell] += overRelaxation * (sum / 4 + 1 - squares[cell]);
    }
  }
  const cellSize = getCellSize(camera, size);
  return squares.map((square) => cellSize * Math.sqrt(Math.max(0, square)));
}
