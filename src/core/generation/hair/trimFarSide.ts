import { applyRamp, clamp } from '../../math';
import { NO_DEPTH, type BodySurface } from './bodySurface';
import { HAIR } from './hairParameters';
import type { GridMasks } from './headwearRegion';
import { getGridRow, getViewY, GRID_SIZE, measureArea } from './viewGrid';

const { farSide: FAR_SIDE } = HAIR;

/**
 * A turn hides short hair around the far ear. What `masks` has there beyond the near side's width is
 * the hair of someone who stands just behind, which the model joins to the person's own. Clears it.
 */
export function trimFarSide(
  { hair, person }: GridMasks,
  { depths }: BodySurface,
  yaw: number,
): void {
  const hangingArea = measureArea(hair, [-2, 2], [-2, FAR_SIDE.minY]);
  if (Math.abs(yaw) < FAR_SIDE.minYaw || hangingArea > HAIR.volume.minHangingArea) return;
  const farStep = Math.sign(yaw);
  for (let row = Math.ceil(getGridRow(FAR_SIDE.yRamp[1])); row < getGridRow(FAR_SIDE.minY); row++) {
    const listOuterCells = (step: number): number[] =>
      Array.from(
        { length: GRID_SIZE / 2 },
        (_, offset) => (row + 0.5) * GRID_SIZE + step * offset,
      ).filter((cell) => depths[cell] === NO_DEPTH);
    const nearWidth = listOuterCells(-farStep).reduce((sum, cell) => sum + hair[cell], 0);
    const maxWidth =
      FAR_SIDE.widthRatio * nearWidth +
      FAR_SIDE.upperCellCount * applyRamp(FAR_SIDE.yRamp, getViewY(row));
    listOuterCells(farStep).forEach((cell, offset) => {
      const removed = hair[cell] * clamp(offset - maxWidth, 0, 1);
      person[cell] -= removed;
      hair[cell] -= removed;
    });
  }
}
