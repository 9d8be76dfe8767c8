import { computeNeckBaseY, type TorsoShape } from '../../mesh/torsoSurface';
import { findComponents } from '../../raster/components';
import { createField } from '../../raster/field';
import { CLOTHES } from './bodyParameters';
import { getMapX, getMapY } from './mapCoordinates';

const { size, cellSize } = CLOTHES.map;

/** Returns 1 on arms, and on hands that the parser missed: skin in front of the clothes, or raised beside the face. */
export function findLimbs(
  skin: Float32Array,
  cloth: Float32Array,
  shape: TorsoShape,
): Float32Array {
  const { minArea, coverHeight, minNeckDistance, maxIslandArea } = CLOTHES.limb;
  const clothAbove = new Float32Array(size);
  const shoulderY = computeNeckBaseY(0, 0);
  const evidence = createField(size, (cell, column, row) => {
    clothAbove[column] += cloth[cell] * cellSize;
    const isRaised =
      getMapY(row) > shoulderY && Math.abs(getMapX(column)) > shape.neckRadius + minNeckDistance;
    return Number(isRaised || clothAbove[column] > coverHeight);
  });
  const limbs = new Float32Array(skin.length);
  for (const { cells, row } of findComponents(skin, 0.4)) {
    const area = cells.reduce((sum, cell) => sum + evidence[cell], 0) * cellSize ** 2;
    const isFingertip =
      cells.length * cellSize ** 2 < maxIslandArea && getMapY(row) < CLOTHES.maxAccessoryY;
    if (area > minArea || isFingertip) for (const cell of cells) limbs[cell] = 1;
  }
  return limbs;
}
