import { computeNeckBaseY, type TorsoShape } from '../../mesh/torsoSurface';
import { blurField } from '../../raster/blur';
import { findComponents, propagateLabels } from '../../raster/components';
import { createField } from '../../raster/field';
import { NOISE_LUMA } from '../../raster/image';
import { CLOTHES } from './bodyParameters';
import { getMapX, getMapY } from './mapCoordinates';

const { size, cellSize } = CLOTHES.map;
const BODY_LABEL = 1;
const HAND_LABEL = 2;

/** Fields over `CLOTHES.map`. `greens` is the photo's green channel. */
type BodyFields = Record<'skin' | 'cloth' | 'accessories' | 'greens', Float32Array>;

/** Returns 1 on a hand that touches the neck, and on what it holds. Its fingers tell it from a bare shoulder. */
function findHandsAtNeck({ skin, accessories, greens }: BodyFields): Float32Array {
  const { coreThreshold, minCellCount, neckHalfWidth, minRoughness } = CLOTHES.limb.hand;
  const readLog = (cell: number): number => Math.log((greens[cell] ?? 0) + NOISE_LUMA);
  const labels = new Uint8Array(skin.length);
  const queue = new Int32Array(skin.length);
  let seedCount = 0;
  for (const { cells } of findComponents(blurField(skin, 1), coreThreshold)) {
    if (cells.length < minCellCount) continue;
    let roughness = 0;
    for (const cell of cells) {
      const neighbors =
        readLog(cell - 1) + readLog(cell + 1) + readLog(cell - size) + readLog(cell + size);
      roughness += Math.abs(4 * readLog(cell) - neighbors) / cells.length;
    }
    const isNeck = cells.some((cell) => Math.abs(getMapX(cell % size)) < neckHalfWidth);
    if (!isNeck && roughness < minRoughness) continue;
    for (const cell of cells) {
      labels[cell] = isNeck ? BODY_LABEL : HAND_LABEL;
      queue[seedCount++] = cell;
    }
  }
  const held = createField(size, (cell, column) =>
    Math.abs(getMapX(column)) < neckHalfWidth ? 0 : skin[cell] + accessories[cell],
  );
  propagateLabels(held, 0.4, labels, queue, [0, seedCount]);
  return createField(size, (cell) => Number(labels[cell] === HAND_LABEL));
}

/** Returns 1 on hands and arms: skin in front of the clothes, or raised beside the face. */
export function findLimbs(fields: BodyFields, shape: TorsoShape): Float32Array {
  const { skin, cloth } = fields;
  const { minArea, coverHeight, minNeckDistance, maxIslandArea } = CLOTHES.limb;
  const clothAbove = new Float32Array(size);
  const shoulderY = computeNeckBaseY(0, 0);
  const evidence = createField(size, (cell, column, row) => {
    clothAbove[column] += cloth[cell] * cellSize;
    const isRaised =
      getMapY(row) > shoulderY && Math.abs(getMapX(column)) > shape.neckRadius + minNeckDistance;
    return Number(isRaised || clothAbove[column] > coverHeight);
  });
  const limbs = findHandsAtNeck(fields);
  for (const { cells, row } of findComponents(skin, 0.4)) {
    const area = cells.reduce((sum, cell) => sum + evidence[cell], 0) * cellSize ** 2;
    const isFingertip =
      cells.length * cellSize ** 2 < maxIslandArea && getMapY(row) < CLOTHES.maxAccessoryY;
    if (area > minArea || isFingertip) for (const cell of cells) limbs[cell] = 1;
  }
  return limbs;
}
