import { clamp } from '../../math';

/** Nodes per side of the deformation grid. */
export const GRID_SIZE = 64;

/** The grid covers [-GRID_EXTENT, GRID_EXTENT] on the X and Y axes of head space. */
const GRID_EXTENT = 2;

const CELL_SIZE = (2 * GRID_EXTENT) / (GRID_SIZE - 1);

/** Displacements at the grid's nodes, row-major with Y ascending. */
export interface DeformationGrid {
  gridOffsetsX: Float32Array;
  gridOffsetsY: Float32Array;
}

/** Returns the head space coordinate of the grid column or row `index`. */
export function getGridCoordinate(index: number): number {
  return index * CELL_SIZE - GRID_EXTENT;
}

/**
 * Returns XYZ `positions` moved by `grid`.
 * Beyond the grid, the displacement of the nearest edge applies.
 */
export function warpPositions(grid: DeformationGrid, positions: Float32Array): Float32Array {
  const { gridOffsetsX, gridOffsetsY } = grid;
  const warped = positions.slice();
  const maxCoordinate = GRID_SIZE - 1.001;
  for (let offset = 0; offset < positions.length; offset += 3) {
    const column = clamp((positions[offset] + GRID_EXTENT) / CELL_SIZE, 0, maxCoordinate);
    const row = clamp((positions[offset + 1] + GRID_EXTENT) / CELL_SIZE, 0, maxCoordinate);
    const ratioX = column % 1;
    const ratioY = row % 1;
    const lower = (row | 0) * GRID_SIZE + (column | 0);
    const upper = lower + GRID_SIZE;
    for (let axis = 0; axis < 2; axis++) {
      const values = axis === 0 ? gridOffsetsX : gridOffsetsY;
      warped[offset + axis] +=
        (values[lower] * (1 - ratioX) + values[lower + 1] * ratioX) * (1 - ratioY) +
        (values[upper] * (1 - ratioX) + values[upper + 1] * ratioX) * ratioY;
    }
  }
  return warped;
}
