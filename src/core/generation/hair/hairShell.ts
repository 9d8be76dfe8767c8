import { clamp, lerp, smoothstep } from '../../math';
import { sampleArc } from './fitSkull';
import { CHART_CELL_SIZE, CHART_SIZE, EQUATOR_ROW, getChartPoint } from '../../mesh/headChart';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { computeMean } from '../../raster/profile';
import { computeHairCoverage } from './hairCoverage';
import type { HairInput } from './hairInput';
import { measureHangingHair } from './hangingHair';

/** Least distance from the skin to the hair. Beyond the hairline the shell sinks under the skin. */
const SKIN_CLEARANCE = 0.012;

/** The volume of the person's hair, as fields of the head chart. */
export interface HairShell {
  radii: Float32Array;
  /** 1 where hair covers the head. */
  coverage: Float32Array;
  /** Distance from the skull. */
  thicknesses: Float32Array;
  /** 1 for hair that hangs over the ears and 0 for short or tied hair. */
  looseness: number;
  meanThickness: number;
  /** How far the hair hangs below the eyes, in head space units. */
  hangingLength: number;
}

/** Returns the distance in cells from each cell to the nearest one that `coverage` leaves bare. */
function measureEdgeDistances(coverage: Float32Array): Float32Array {
  const distances = coverage.map((value) => (value < 0.95 ? Math.max(0, value - 0.4) : CHART_SIZE));
  for (const step of [1, -1]) {
    for (let index = CHART_SIZE + 1; index < distances.length; index++) {
      const cell = step > 0 ? index : distances.length - 1 - index;
      const previousRowCell = cell - step * CHART_SIZE;
      distances[cell] = Math.min(
        distances[cell],
        Math.min(distances[cell - step], distances[previousRowCell]) + 1,
        Math.min(distances[previousRowCell - 1], distances[previousRowCell + 1]) + Math.SQRT2,
      );
    }
  }
  return distances;
}

/** Makes `field` equal where the chart's edges meet: at the crown and down the back. */
function closeSeams(field: Float32Array): Float32Array {
  field.fill(computeMean([...field.subarray(CHART_SIZE, 2 * CHART_SIZE)]), 0, CHART_SIZE);
  for (let start = 0; start < field.length; start += CHART_SIZE) {
    const end = start + CHART_SIZE - 1;
    field[start] = field[end] = (field[start] + field[end]) / 2;
  }
  return field;
}

/** Inflates the skull to the photographed outline, and continues that volume around the back. */
export function createHairShell(input: HairInput): HairShell {
  const { skullRadii } = input;
  const { hairThicknesses } = input.skull;
  const hanging = measureHangingHair(input.silhouette, input.shape.symmetry);
  const coverage = computeHairCoverage(input, hanging);
  const edgeDistances = measureEdgeDistances(coverage);
  const looseness = computeMean(hanging.map((side) => side.earCoverage));
  const hangingRowCount = Math.max(...hanging.map(({ endRow }) => endRow - EQUATOR_ROW));
  const hangingRatio = smoothstep(8, 14, hangingRowCount);
  const meanThickness = computeMean(hairThicknesses);
  const frontThickness = 0.02 + Math.min(0.14, meanThickness * 0.5);
  const backThickness = meanThickness * 0.85;
  const getSkullRadius = (row: number, turn: number): number =>
    skullRadii[row * CHART_SIZE + Math.round(turn * (CHART_SIZE - 1))];

  const rawThicknesses = createField(CHART_SIZE, (cell, column, row) => {
    const { x, y, z } = getChartPoint(column, row, 1);
    let side = sampleArc(hairThicknesses, x, y);
    let back = backThickness;
    if (row > EQUATOR_ROW) {
      const measured = hanging[Number(x > 0)].radii[row] - getSkullRadius(row, x > 0 ? 0.75 : 0.25);
      side = lerp(side, clamp(measured, 0.01, 0.8), smoothstep(0, -0.2, y));
      const plumbRadius = getSkullRadius(EQUATOR_ROW, 0) + backThickness + 0.1 * y;
      const tapered = backThickness * smoothstep(-0.9, 0, y);
      back = lerp(tapered, Math.max(0.05, plumbRadius - getSkullRadius(row, 0)), hangingRatio);
    }
    const thickness =
      z > 0 ? lerp(side, frontThickness, smoothstep(0, 0.95, z)) : lerp(side, back, z * z);
    const edgeRatio = Math.min(
      1,
      (edgeDistances[cell] * CHART_CELL_SIZE) /
        (Math.min(thickness, y < 0 ? 0.17 : 0.17 + 0.4 * y) + 0.04),
    );
    return thickness * edgeRatio * (2 - edgeRatio);
  });
  const thicknesses = blurField(rawThicknesses, 1).map(
    (thickness, cell) => thickness * smoothstep(0, 0.9, coverage[cell]),
  );
  return {
    radii: closeSeams(
      skullRadii.map(
        (radius, cell) =>
          radius +
          thicknesses[cell] +
          SKIN_CLEARANCE * (3 * smoothstep(0, 0.7, coverage[cell]) - 2),
      ),
    ),
    coverage,
    thicknesses,
    looseness,
    meanThickness,
    hangingLength: hangingRowCount * CHART_CELL_SIZE,
  };
}
