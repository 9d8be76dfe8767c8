import { applyRamp, lerp } from '../../math';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { sampleField } from '../../raster/field';
import type { CoverBounds } from './coverBounds';
import type { CoverRegions } from './coverRegions';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT, GRID_SIZE } from './viewGrid';

const { completion: COMPLETION } = HAIR;

/** Half the baseline of the gradient of `pictureDistances`, in cells. */
const GRADIENT_RADIUS = 8;

/** Fills the texels of the completed cover with their reflection about the picture's nearest edge. */
export function reflectTile(
  colors: Int32Array,
  matte: Uint8Array,
  { pictureDistances, coverDistances }: CoverRegions,
  { left, top, right, bottom, size }: CoverBounds,
): void {
  const texelsPerCell = HAIR_TILE_SIZE / size;
  const getDepth = (column: number, row: number): number =>
    COMPLETION.inset - sampleField(pictureDistances, GRID_SIZE, column, row);
  const getTexel = (cellOffset: number): number => Math.round(cellOffset * texelsPerCell);

  function reflectCell(column: number, row: number): void {
    const slopeX =
      getDepth(column - GRADIENT_RADIUS, row) - getDepth(column + GRADIENT_RADIUS, row);
    const slopeY =
      getDepth(column, row - GRADIENT_RADIUS) - getDepth(column, row + GRADIENT_RADIUS);
    const scale = (2 * CELLS_PER_UNIT * texelsPerCell) / (Math.hypot(slopeX, slopeY) || 1);
    for (let y = getTexel(row - top); y < getTexel(row + 1 - top); y++) {
      for (let x = getTexel(column - left); x < getTexel(column + 1 - left); x++) {
        const [texelColumn, texelRow] = [left + x / texelsPerCell, top + y / texelsPerCell];
        const offset = scale * getDepth(texelColumn, texelRow);
        const source =
          Math.round(y + slopeY * offset) * HAIR_TILE_SIZE + Math.round(x + slopeX * offset);
        if (offset <= 0 || source < 0 || source >= colors.length) continue;
        const distance = sampleField(coverDistances, GRID_SIZE, texelColumn, texelRow);
        colors[y * HAIR_TILE_SIZE + x] = colors[source];
        matte[y * HAIR_TILE_SIZE + x] = lerp(
          matte[source] * applyRamp(COMPLETION.outlineRamp, distance),
          255,
          applyRamp(COMPLETION.opaqueRamp, distance),
        );
      }
    }
  }

  for (let row = top; row < bottom; row++) {
    for (let column = left; column < right; column++) {
      const cell = row * GRID_SIZE + column;
      const isOutside = pictureDistances[cell] < COMPLETION.inset + 2 / CELLS_PER_UNIT;
      if (isOutside && coverDistances[cell] > -HAIR.matte.wispDistance) reflectCell(column, row);
    }
  }
}
