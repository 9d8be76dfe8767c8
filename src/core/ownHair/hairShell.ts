import type { PhotoAnalysis } from '../analysis/analyzePhoto';
import type { Silhouette, SilhouetteSide } from '../analysis/silhouette';
import { sampleFrame } from '../analysis/viewFrame';
import { clamp, lerp, smoothstep } from '../math';
import { joinArc, sampleArc } from '../mesh/fitSkull';
import {
  CHART_CELL_SIZE,
  CHART_SIZE,
  EQUATOR_ROW,
  getChartAzimuth,
  getChartPoint,
  getChartRow,
  type ChartedSkull,
} from '../mesh/headChart';
import { projectToView } from '../mesh/photoCamera';
import { blurField } from '../raster/blur';
import { createField } from '../raster/field';
import { computeMean, smoothProfile } from '../raster/profile';

/** Distance from the skin to the shell's edge, which keeps the two apart in a 16-bit depth buffer. */
const EDGE_OFFSET = 0.012;

const EARLOBE_ROW = Math.round(getChartRow(1, -0.55));

/** Hair that is thinner than this beside the neck is a few loose strands. */
const MIN_HANGING_DEPTH = 0.06;

/** The volume of the person's hair, as fields of the head chart. */
export interface HairShell {
  radii: Float32Array;
  /** 1 where hair covers the head. */
  coverage: Float32Array;
  /** Distance from the skull. */
  thicknesses: Float32Array;
  /** 1 for hair that hangs over the ears and 0 for short or tied hair. */
  looseness: number;
  /** Estimated length of a strand in head space units. */
  strandLength: number;
}

export interface HairShellInput {
  analysis: PhotoAnalysis;
  silhouette: Silhouette;
  skull: ChartedSkull;
  hairThicknesses: number[];
  yaw: number;
}

interface HangingHair {
  /** The last row with hair; at most `EARLOBE_ROW` if none hangs below the ear. */
  endRow: number;
  /** Distance from the Y axis to the hair's outline, per row. */
  radii: number[];
}

function measureHangingHair({ hairDepths, hairRadii, earCoverage }: SilhouetteSide): HangingHair {
  const depths = smoothProfile(hairDepths, 1);
  const hangsBehindEar = depths[EARLOBE_ROW + 3] > MIN_HANGING_DEPTH;
  let endRow = hangsBehindEar ? EARLOBE_ROW + 3 : EQUATOR_ROW;
  if (hangsBehindEar || earCoverage > 0) {
    while (endRow < CHART_SIZE - 3 && depths[endRow + 1] > MIN_HANGING_DEPTH) endRow++;
  }
  // Hair widens gradually as it falls; a sudden step outwards is a shoulder.
  const radii = [...hairRadii];
  for (let row = EQUATOR_ROW + 1; row < CHART_SIZE; row++) {
    if (row > Math.max(endRow, EARLOBE_ROW)) radii[row] = radii[row - 1];
    else if (row > EARLOBE_ROW)
      radii[row] = Math.min(radii[row], Math.max(0.8, radii[row - 1] + 0.02));
  }
  return { endRow, radii: smoothProfile(radii, 2) };
}

/** Takes the hairline from the photo where the skull faces the camera, and infers it elsewhere. */
function computeCoverage(input: HairShellInput, hanging: HangingHair[]): Float32Array {
  const { analysis, silhouette, skull, yaw } = input;
  const hair = blurField(analysis.hair, 1);
  const rimCoverage = smoothProfile(joinArc(silhouette.map((side) => side.hairDepths)), 5).map(
    (depth) => smoothstep(0.005, 0.025, depth),
  );
  const backEndRow = Math.max(...hanging.map(({ endRow }) => endRow));
  return createField(CHART_SIZE, (cell, column, row) => {
    const point = getChartPoint(column, row, skull.radii[cell]);
    const sideIndex = Number(point.x > 0);
    const azimuth = Math.abs(getChartAzimuth(column));
    const frontAzimuth = lerp(1.8, 1.05, silhouette[sideIndex].earCoverage);
    const endRow = lerp(hanging[sideIndex].endRow, backEndRow, smoothstep(2.2, 2.7, azimuth));
    const hangingCoverage =
      smoothstep(frontAzimuth - 0.1, frontAzimuth + 0.1, azimuth) *
      smoothstep(endRow + 2, endRow, row) *
      smoothstep(EQUATOR_ROW, EQUATOR_ROW + 3, endRow) *
      smoothstep(0.6, 0.4, point.y);
    const rim = sampleArc(rimCoverage, point.x, Math.max(point.y, 0.3));
    const nape = smoothstep(0.6, 0.3, point.y) * smoothstep(0.1, -0.3, point.z);
    const inferred = Math.max(skull.scalp[cell] * Math.max(rim, nape), hangingCoverage);
    const view = projectToView(yaw, point);
    const depth = point.z * Math.cos(yaw) - point.x * Math.sin(yaw);
    const photographed = sampleFrame(hair, view.x, view.y) * smoothstep(-0.3, -0.1, point.y);
    const visibility =
      smoothstep(0.3, 0.5, depth) * sampleFrame(analysis.frame.photoArea, view.x, view.y);
    return lerp(
      Math.max(inferred, photographed * smoothstep(0.2, 0.3, point.z)),
      photographed,
      visibility,
    );
  });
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
export function createHairShell(input: HairShellInput): HairShell {
  const { silhouette, skull, hairThicknesses } = input;
  const hanging = silhouette.map(measureHangingHair);
  const coverage = computeCoverage(input, hanging);
  const edgeDistances = measureEdgeDistances(coverage);
  const looseness = computeMean(silhouette.map((side) => side.earCoverage));
  const hangingRowCount = Math.max(...hanging.map(({ endRow }) => endRow - EQUATOR_ROW));
  const hangingRatio = smoothstep(8, 14, hangingRowCount);
  const meanThickness = computeMean(hairThicknesses);
  const frontThickness = 0.02 + Math.min(0.14, meanThickness * 0.5);
  const backThickness = meanThickness * 0.85;
  const getSkullRadius = (row: number, turn: number): number =>
    skull.radii[row * CHART_SIZE + Math.round(turn * (CHART_SIZE - 1))];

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
    const edgeRatio = Math.min(1, (edgeDistances[cell] * CHART_CELL_SIZE) / (thickness + 0.04));
    return thickness * edgeRatio * (2 - edgeRatio);
  });
  const thicknesses = blurField(rawThicknesses, 1).map(
    (thickness, cell) => thickness * smoothstep(0, 0.9, coverage[cell]),
  );
  return {
    radii: closeSeams(skull.radii.map((radius, cell) => radius + thicknesses[cell] + EDGE_OFFSET)),
    coverage,
    thicknesses,
    looseness,
    strandLength: 4 * meanThickness + hangingRowCount * CHART_CELL_SIZE,
  };
}
