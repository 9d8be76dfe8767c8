import type { Point } from '../../../types/layout';
import type { Bounds } from '../../layout/geometry';
import { lerp, smoothstep } from '../../math';
import { EDGE_COLUMN_COUNT } from '../../mesh/reliefModel';
import { getLowerY, getUpperY, type Opening } from '../features/opening';

/** Lengths are in view space units. */
const GRID = {
  /** The spacing beside the lips, and the factor by which it grows per line. */
  minSpacing: 0.014,
  growth: 1.22,
  /** Lines across the head's longer side, at most, and their least spacing. */
  headLineCount: 56,
  minHeadSpacing: 0.045,
  /** The spacing away from the head, relative to that on it. */
  bodySpacingRatio: 4,
  /** Rows follow the lips' curve up to this distance, plus a multiple of its own height. */
  curveReach: 0.5,
  /** The slope of the wedge beside each corner in which the motions of both lips blend. */
  cornerWedgeSlope: 1.5,
};

export interface GridVertex extends Point {
  isBelowLips: boolean;
  /** The share of its motion that comes from the lower side of the lips' line. */
  lowerWeight: number;
}

/** Row-major from the top. One row of cells spans the mouth's opening, and has no area beside it. */
export interface SheetGrid {
  vertices: GridVertex[];
  columnCount: number;
}

/** Returns X for each column of `ReliefOpening.edges`. They are densest at the corners. */
export function listEdgeColumns({ minX, maxX }: Opening): number[] {
  return Array.from({ length: EDGE_COLUMN_COUNT }, (_, column) =>
    lerp(minX, maxX, (1 - Math.cos((Math.PI * column) / (EDGE_COLUMN_COUNT - 1))) / 2),
  );
}

/** Returns the distances of grid lines from the mouth, up to `extent`. */
function listOffsets(headExtent: number, extent: number, headSpacing: number): number[] {
  const offsets: number[] = [];
  for (let offset = 0, spacing = GRID.minSpacing; offset < extent;) {
    offsets.push((offset += spacing));
    const maxSpacing = headSpacing * (offset < headExtent ? 1 : GRID.bodySpacingRatio);
    spacing = Math.min(maxSpacing, spacing * GRID.growth);
  }
  return offsets;
}

/** Returns a grid over `bounds` that is finer on `head`, with one row along each lip of `mouth`. */
export function createSheetGrid(mouth: Opening, head: Bounds, bounds: Bounds): SheetGrid {
  const headSide = Math.max(head.maxX - head.minX, head.maxY - head.minY);
  const spacing = Math.max(GRID.minHeadSpacing, headSide / GRID.headLineCount);
  const centerY = (mouth.minY + mouth.maxY) / 2;
  const [left, right, up, down] = [
    [mouth.minX - head.minX, mouth.minX - bounds.minX],
    [head.maxX - mouth.maxX, bounds.maxX - mouth.maxX],
    [head.maxY - centerY, bounds.maxY - centerY],
    [centerY - head.minY, centerY - bounds.minY],
  ].map(([headExtent, extent]) => listOffsets(headExtent, extent, spacing));
  const columns = [
    ...left.map((offset) => mouth.minX - offset).reverse(),
    ...listEdgeColumns(mouth),
    ...right.map((offset) => mouth.maxX + offset),
  ];
  const reach = GRID.curveReach + 2 * (mouth.maxY - mouth.minY);

  const createRow = (offset: number, isBelowLips: boolean): GridVertex[] =>
    columns.map((x) => {
      const cornerDistance = Math.max(mouth.minX - x, x - mouth.maxX);
      const isBesideMouth = cornerDistance > -1e-9;
      const lipY = (isBelowLips && !isBesideMouth ? getLowerY : getUpperY)(mouth, x);
      const rise = isBelowLips ? -offset : offset;
      const wedge = GRID.cornerWedgeSlope * cornerDistance + 1e-6;
      return {
        x,
        y: lerp(lipY, centerY, smoothstep(0, reach, offset)) + rise,
        isBelowLips,
        lowerWeight: isBesideMouth ? smoothstep(wedge, -wedge, rise) : Number(isBelowLips),
      };
    });
  return {
    columnCount: columns.length,
    vertices: [
      ...[0, ...up].reverse().flatMap((offset) => createRow(offset, false)),
      ...[0, ...down].flatMap((offset) => createRow(offset, true)),
    ],
  };
}

/** Returns the anticlockwise triangles of the cells of `grid` that have a corner for which `isUsed`. */
export function listGridTriangles(
  { vertices, columnCount }: { vertices: unknown[]; columnCount: number },
  isUsed: (vertex: number) => boolean,
): number[] {
  const indices: number[] = [];
  for (let top = 0; top < vertices.length - columnCount; top++) {
    const bottom = top + columnCount;
    if ((top + 1) % columnCount === 0 || ![top, top + 1, bottom, bottom + 1].some(isUsed)) continue;
    indices.push(top, bottom, top + 1, top + 1, bottom, bottom + 1);
  }
  return indices;
}
