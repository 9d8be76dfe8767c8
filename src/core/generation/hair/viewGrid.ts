import type { Point } from '../../../types/layout';
import { sampleField } from '../../raster/field';
import { computeSignedDistances } from '../../raster/signedDistance';

// The view grid is an upright square of the camera's view space, with one scale for every face.

export const GRID_SIZE = 256;
export const CELLS_PER_UNIT = 40;
const ORIGIN_COLUMN = 127.5;
const ORIGIN_ROW = 112;

export const getGridColumn = (x: number): number => ORIGIN_COLUMN + x * CELLS_PER_UNIT;
export const getGridRow = (y: number): number => ORIGIN_ROW - y * CELLS_PER_UNIT;
export const getViewX = (column: number): number => (column - ORIGIN_COLUMN) / CELLS_PER_UNIT;
export const getViewY = (row: number): number => (ORIGIN_ROW - row) / CELLS_PER_UNIT;

export const getCellX = (cell: number): number => getViewX(cell % GRID_SIZE);
export const getCellY = (cell: number): number => getViewY((cell / GRID_SIZE) | 0);

export function getCellAt(x: number, y: number): number {
  return Math.round(getGridRow(y)) * GRID_SIZE + Math.round(getGridColumn(x));
}

/** Returns the distance from the origin to the last cell along the upward `direction` that `isInside` accepts. */
export function traceOutlineRadius({ x, y }: Point, isInside: (cell: number) => boolean): number {
  let radius = ORIGIN_ROW / CELLS_PER_UNIT;
  while (radius > 0 && !isInside(getCellAt(radius * x, radius * y))) radius -= 1 / CELLS_PER_UNIT;
  return radius;
}

export interface GridPoint {
  column: number;
  row: number;
  /** Z in view space; a greater value is nearer to the camera. */
  depth: number;
}

export function sampleGrid(field: Float32Array, { column, row }: GridPoint): number {
  return sampleField(field, GRID_SIZE, column, row);
}

/** Returns the signed distances from the 0.5 contour of `field` in head space units, positive inside. */
export function measureDistances(field: Float32Array): Float32Array {
  const distances = computeSignedDistances(field);
  for (let cell = 0; cell < distances.length; cell++) distances[cell] /= CELLS_PER_UNIT;
  return distances;
}

/** Returns the sum of `field` over a rectangle of view space, as an area in square units. */
export function measureArea(
  field: Float32Array,
  [minX, maxX]: readonly number[],
  [minY, maxY]: readonly number[],
): number {
  let sum = 0;
  for (let row = Math.ceil(getGridRow(maxY)); row < getGridRow(minY); row++) {
    for (let column = Math.ceil(getGridColumn(minX)); column < getGridColumn(maxX); column++) {
      sum += field[row * GRID_SIZE + column];
    }
  }
  return sum / CELLS_PER_UNIT ** 2;
}
