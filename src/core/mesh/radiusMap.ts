import { clamp } from '../math';

// Capsule coordinates describe head space by a direction and a radius. Above Y = 0 the radius is
// the distance from the origin, and below it the distance from the Y axis. `column` is the azimuth,
// from -Z through -X. `row` is the polar angle down to the equator, and continues as the depth -Y.

export const COLUMN_COUNT = 64;
export const ROW_COUNT = 44;
export const EQUATOR_ROW = COLUMN_COUNT / 4;

/** Radians per column, and radians or head space units per row. */
const CELL_SIZE = (2 * Math.PI) / COLUMN_COUNT;

/** The radius of a surface's outermost layer per row and column; 0 where there is no surface. */
export type RadiusMap = Float32Array;

export interface CapsulePoint {
  column: number;
  row: number;
  radius: number;
}

export interface TriangleMesh {
  positions: Float32Array;
  indices: ArrayLike<number>;
}

export function convertToCapsule(x: number, y: number, z: number): CapsulePoint {
  const axisDistance = Math.sqrt(x * x + z * z);
  return {
    column: COLUMN_COUNT / 2 + Math.atan2(x, z) / CELL_SIZE,
    row: y > 0 ? Math.atan2(axisDistance, y) / CELL_SIZE : EQUATOR_ROW - y / CELL_SIZE,
    radius: y > 0 ? Math.sqrt(axisDistance * axisDistance + y * y) : axisDistance,
  };
}

export function convertFromCapsule(column: number, row: number, radius: number): number[] {
  const azimuth = (column - COLUMN_COUNT / 2) * CELL_SIZE;
  const isUpper = row < EQUATOR_ROW;
  const axisDistance = isUpper ? radius * Math.sin(row * CELL_SIZE) : radius;
  const y = isUpper ? radius * Math.cos(row * CELL_SIZE) : (EQUATOR_ROW - row) * CELL_SIZE;
  return [axisDistance * Math.sin(azimuth), y, axisDistance * Math.cos(azimuth)];
}

/** Interpolates `map` bilinearly. `column` must not be negative, and wraps around. */
export function sampleRadius(map: RadiusMap, column: number, row: number): number {
  const clampedRow = clamp(row, 0, ROW_COUNT - 1.001);
  const rowStart = (clampedRow | 0) * COLUMN_COUNT;
  const left = rowStart + ((column | 0) % COLUMN_COUNT);
  const right = rowStart + (((column | 0) + 1) % COLUMN_COUNT);
  const columnRatio = column % 1;
  const upper = map[left] + (map[right] - map[left]) * columnRatio;
  const lowerLeft = map[left + COLUMN_COUNT];
  const lower = lowerLeft + (map[right + COLUMN_COUNT] - lowerLeft) * columnRatio;
  return upper + (lower - upper) * (clampedRow % 1);
}

/** Returns `difference`, a number of columns, wrapped to at most half a turn. */
export function wrapColumns(difference: number): number {
  return difference - COLUMN_COUNT * Math.round(difference / COLUMN_COUNT);
}

/** Returns the outermost radii of `mesh` and, if given, of `baseMap`. */
export function createRadiusMap(
  { positions, indices }: TriangleMesh,
  baseMap?: RadiusMap,
): RadiusMap {
  const map = baseMap?.slice() ?? new Float32Array(ROW_COUNT * COLUMN_COUNT);
  const points = new Array<CapsulePoint | undefined>(positions.length / 3);
  const getPoint = (vertex: number): CapsulePoint =>
    (points[vertex] ??= convertToCapsule(
      positions[3 * vertex],
      positions[3 * vertex + 1],
      positions[3 * vertex + 2],
    ));

  for (let start = 0; start < indices.length; start += 3) {
    const a = getPoint(indices[start]);
    const b = getPoint(indices[start + 1]);
    const c = getPoint(indices[start + 2]);
    const firstRow = Math.ceil(Math.min(a.row, b.row, c.row));
    const maxRow = Math.min(Math.max(a.row, b.row, c.row), ROW_COUNT - 1);
    if (firstRow > maxRow) continue;
    const columnB = wrapColumns(b.column - a.column);
    const columnC = wrapColumns(c.column - a.column);
    const firstColumn = Math.ceil(a.column + Math.min(0, columnB, columnC));
    const maxColumn = a.column + Math.max(0, columnB, columnC);
    const area = columnB * (c.row - a.row) - columnC * (b.row - a.row);
    for (let row = firstRow; row <= maxRow; row++) {
      for (let column = firstColumn; column <= maxColumn; column++) {
        const weightB = ((column - a.column) * (c.row - a.row) - columnC * (row - a.row)) / area;
        const weightC = (columnB * (row - a.row) - (column - a.column) * (b.row - a.row)) / area;
        if (!(weightB > -1e-4 && weightC > -1e-4 && weightB + weightC < 1.0001)) continue;
        const node = row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
        const radius = a.radius + weightB * (b.radius - a.radius) + weightC * (c.radius - a.radius);
        if (radius > map[node]) map[node] = radius;
      }
    }
  }
  // No triangle covers the pole in these coordinates.
  const secondRow = map.subarray(COLUMN_COUNT, 2 * COLUMN_COUNT);
  return map.fill(secondRow.reduce((sum, radius) => sum + radius) / COLUMN_COUNT, 0, COLUMN_COUNT);
}

function computeMean(first: number, second: number, third: number): number {
  return (first + second + third) / 3;
}

/** Combines each node with its two neighbours, first along rows and then along columns. */
export function filterMap(map: Float32Array, combineNodes = computeMean): Float32Array {
  const rows = map.map((value, node) => {
    const rowStart = node - (node % COLUMN_COUNT);
    const left = map[rowStart + ((node + COLUMN_COUNT - 1) % COLUMN_COUNT)];
    return combineNodes(left, value, map[rowStart + ((node + 1) % COLUMN_COUNT)]);
  });
  return rows.map((value, node) =>
    combineNodes(rows[node - COLUMN_COUNT] ?? value, value, rows[node + COLUMN_COUNT] ?? value),
  );
}
