import { sampleField } from '../../raster/field';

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
  const warped = positions.slice();
  for (let offset = 0; offset < positions.length; offset += 3) {
    const column = (positions[offset] + GRID_EXTENT) / CELL_SIZE;
    const row = (positions[offset + 1] + GRID_EXTENT) / CELL_SIZE;
    warped[offset] += sampleField(grid.gridOffsetsX, GRID_SIZE, column, row);
    warped[offset + 1] += sampleField(grid.gridOffsetsY, GRID_SIZE, column, row);
  }
  return warped;
}
