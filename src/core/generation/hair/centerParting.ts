import { applyRamp } from '../../math';
import { CHART_SIZE, getChartColumn, getChartPoint } from '../../mesh/headChart';
import { sampleField } from '../../raster/field';
import type { BodySurface } from './bodySurface';
import type { GridCamera } from './gridCamera';
import { HAIR } from './hairParameters';
import { GRID_SIZE, measureArea, sampleGrid, type GridPoint } from './viewGrid';

const { parting: PARTING } = HAIR;

/**
 * A strong turn mirrors the near side, where a side parting would become a peak on the forehead.
 * Raises the hairline of `hair` between such a parting and the middle to the parting's height.
 */
export function centerParting(
  hair: Float32Array,
  { project }: GridCamera,
  { skullRadii }: BodySurface,
  yaw: number,
): void {
  const isLong = measureArea(hair, [-2, 2], [-2, HAIR.volume.hangingY]) > PARTING.minHangingArea;
  if (!isLong || applyRamp(HAIR.symmetry.fringeYawRamp, Math.abs(yaw)) > 0.5) return;
  const projectScalp = (azimuth: number, row: number): GridPoint => {
    const column = getChartColumn(-Math.sign(yaw) * azimuth);
    const { x, y, z } = getChartPoint(
      column,
      row,
      sampleField(skullRadii, CHART_SIZE, column, row),
    );
    return project(x, y, z);
  };
  const [topRow, bottomRow] = PARTING.rowRange;
  let parting = { azimuth: 0, row: Infinity };
  for (let azimuth = 0; azimuth < PARTING.maxAzimuth; azimuth += PARTING.azimuthStep) {
    let row: number = bottomRow;
    while (row > topRow && sampleGrid(hair, projectScalp(azimuth, row)) < 0.5)
      row -= PARTING.rowStep;
    if (row < parting.row) parting = { azimuth, row };
  }
  for (let azimuth = -parting.azimuth; azimuth < parting.azimuth; azimuth += PARTING.azimuthStep) {
    for (let row = parting.row; row < bottomRow; row += PARTING.rowStep) {
      const point = projectScalp(azimuth, row);
      hair[Math.round(point.row) * GRID_SIZE + Math.round(point.column)] = 0;
    }
  }
}
