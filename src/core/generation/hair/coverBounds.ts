import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT, GRID_SIZE } from './viewGrid';

/** A rectangle of the view grid, in cells. The photo tile shows the square of `size` at its corner. */
export interface CoverBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
  size: number;
}

/** Returns the bounds of the cover and its wisps. */
export function findCoverBounds({ regions: { coverDistances } }: HairContext): CoverBounds {
  const bounds = { left: GRID_SIZE, top: GRID_SIZE, right: 0, bottom: 0 };
  const minDistance = -HAIR.matte.wispDistance - 1 / CELLS_PER_UNIT;
  for (let row = 0, cell = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++, cell++) {
      if (coverDistances[cell] < minDistance) continue;
      bounds.left = Math.min(bounds.left, column);
      bounds.top = Math.min(bounds.top, row);
      bounds.right = Math.max(bounds.right, column);
      bounds.bottom = row;
    }
  }
  return { ...bounds, size: Math.max(bounds.right - bounds.left, bounds.bottom - bounds.top) };
}
