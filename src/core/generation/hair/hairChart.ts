import { applyRamp, lerp } from '../../math';
import { CHART_SIZE, EQUATOR_ROW, getChartAzimuth, getChartPoint } from '../../mesh/headChart';
import { blurField } from '../../raster/blur';
import { computeMean, sampleProfile } from '../../raster/profile';
import { HAIR_ROW_COUNT } from './bodySurface';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { measureClothHeight, type HeadwearShape } from './headwearShape';
import { interpolateMeridians, listMeridians } from './meridians';
import type { OutlineProfile } from './outlineProfile';
import { measureArea } from './viewGrid';

const { chart: CHART } = HAIR;

/** Fields of `HAIR_ROW_COUNT` cells per side, whose first columns are those of the head chart. */
export interface HairChart {
  /** The cover's outer surface before the photo carves it. */
  radii: Float32Array;
  /** The expected opacity of the cover on skin that the photo does not show. */
  coverages: Float32Array;
  /** The opacity of hair inside the hairline. */
  opacities: Float32Array;
}

/** One cell of the chart, on the skin. */
interface ScalpCell {
  meridian: OutlineProfile;
  row: number;
  y: number;
  skinRadius: number;
  /** The radius from which `meridian.thicknesses` are measured. */
  baseRadius: number;
  /** Heights above the average hairline and above the lower edge of the headwear. */
  hairHeight: number;
  clothHeight: number;
  /** 0 up to the ears and 1 at the back of the head. */
  backWeight: number;
  /** Rows by which hanging hair ends early. */
  endOffset: number;
}

function getHairlineY(
  { coveredEars }: HairContext,
  { azimuth, presences }: OutlineProfile,
): number {
  const turnRatio = Math.abs(azimuth) / Math.PI;
  const { hanging } = CHART;
  if (turnRatio > hanging.turnRatio && presences[hanging.row] > 0.5) return hanging.y;
  return coveredEars[Number(azimuth > 0)] && turnRatio > CHART.coveredEar.turnRatio
    ? CHART.coveredEar.y
    : sampleProfile(CHART.hairlineYs, turnRatio * (CHART.hairlineYs.length - 1));
}

function computeRadius({ regions }: HairContext, cell: ScalpCell): number {
  const { meridian, row, skinRadius, clothHeight, backWeight } = cell;
  const isAboveEars = row <= CHART.aboveEarRow;
  const radius = lerp(
    skinRadius - CHART.bareInset,
    cell.baseRadius + meridian.thicknesses[row],
    isAboveEars ? 1 : sampleProfile(meridian.presences, row + cell.endOffset),
  );
  // The outline does not show the nape, so the thickness above the ears tapers towards it.
  const napeWeight = regions.hasHeadwear
    ? applyRamp(CHART.clothTaperRamp, clothHeight)
    : applyRamp(CHART.hairTaperRamp, cell.hairHeight);
  const napeThickness = isAboveEars
    ? 0
    : napeWeight *
      backWeight *
      Math.min(meridian.thicknesses[CHART.aboveEarRow], CHART.maxNapeThickness);
  const clothThickness =
    clothHeight > 0
      ? HAIR.headwear.minThickness * (1 + backWeight) * Math.min(1, row / EQUATOR_ROW)
      : 0;
  const minThickness = Math.max(napeThickness, clothThickness);
  return minThickness > 0 ? Math.max(radius, skinRadius + minThickness) : radius;
}

/** Under a hat the outline shows no hair, so this returns its density. Returns null without one. */
function inferCoveredDensity({ regions }: HairContext): number | null {
  const { yRange, minArea } = CHART.fade.sideHair;
  return regions.hasHeadwear ? Number(measureArea(regions.hair, [-2, 2], yRange) > minArea) : null;
}

function computeOpacity(cell: ScalpCell, density: number, crownWeight: number): number {
  const { opacities, yRamp, backRise } = CHART.fade;
  const fade =
    crownWeight * lerp(...opacities, applyRamp(yRamp, cell.y + backRise * cell.backWeight));
  return Math.max(applyRamp(CHART.densityRamp, density), fade);
}

function computeCoverage({ regions }: HairContext, cell: ScalpCell, opacity: number): number {
  const clothWeight = applyRamp(HAIR.clothEdgeRamp, cell.clothHeight);
  const { looseHood } = CHART;
  const isOnCheek = cell.backWeight === 0 && cell.y < HAIR.browY && cell.y > looseHood.minY;
  if (
    regions.isDraped &&
    isOnCheek &&
    cell.meridian.thicknesses[looseHood.row] > looseHood.minThickness
  )
    return 0;
  const shortWeight = regions.hasHeadwear
    ? 1
    : applyRamp(CHART.shortRamp, cell.meridian.thicknesses[CHART.aboveEarRow]);
  const taper = 1 + CHART.napeTaper * shortWeight * cell.backWeight;
  return Math.max(clothWeight, opacity * applyRamp(CHART.hairlineRamp, cell.hairHeight / taper));
}

/** Extends the two measured outlines all round the head. */
export function buildHairChart(context: HairContext, headwear: HeadwearShape | null): HairChart {
  const { skullRadii } = context.body;
  const meridians = listMeridians(context);
  const crownDensity = computeMean(meridians[0].densities.slice(0, CHART.fade.crownRowCount));
  const crownWeight = applyRamp(CHART.densityRamp, crownDensity);
  const coveredDensity = inferCoveredDensity(context);
  const radii = new Float32Array(HAIR_ROW_COUNT ** 2);
  const coverages = new Float32Array(radii.length);
  const opacities = new Float32Array(radii.length);
  for (let column = 0; column < CHART_SIZE; column++) {
    const meridian = interpolateMeridians(meridians, getChartAzimuth(column));
    const hairlineY = getHairlineY(context, meridian);
    const phase = CHART.unevenEnds.frequency * column;
    const endOffset = context.regions.isDraped
      ? 0
      : (CHART.unevenEnds.rowCount * (1 + Math.sin(phase) * Math.sin(phase / Math.E))) / 2;
    for (let row = 0, index = column; row < HAIR_ROW_COUNT; row++, index += HAIR_ROW_COUNT) {
      const skinRadius = skullRadii[Math.min(row, CHART_SIZE - 1) * CHART_SIZE + column];
      const { y, z } = getChartPoint(column, row, skinRadius);
      const cell = {
        meridian,
        row,
        y,
        skinRadius,
        baseRadius: skullRadii[Math.min(row, EQUATOR_ROW) * CHART_SIZE + column],
        hairHeight: y - hairlineY,
        clothHeight: measureClothHeight(headwear, y, z),
        endOffset: endOffset * applyRamp([EQUATOR_ROW, CHART.hanging.row], row),
        backWeight: applyRamp(CHART.backAzimuthRamp, Math.abs(meridian.azimuth)),
      };
      // The blur reads one cell past the last column.
      radii[index] = radii[index + 1] = computeRadius(context, cell);
      const density = coveredDensity ?? meridian.densities[Math.min(row, CHART.sideDensityRow)];
      opacities[index] = context.regions.hasHair ? computeOpacity(cell, density, crownWeight) : 0;
      coverages[index] = computeCoverage(context, cell, opacities[index]);
    }
  }
  return { radii: blurField(radii, 1), coverages, opacities };
}
