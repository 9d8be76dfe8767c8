import { applyRamp, lerp, smoothstep } from '../../math';
import { CHART_SIZE, EQUATOR_ROW, getChartAzimuth, getChartPoint } from '../../mesh/headChart';
import { blurField } from '../../raster/blur';
import { computeMean, sampleProfile, smoothProfile } from '../../raster/profile';
import { HAIR_ROW_COUNT } from './bodySurface';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { measureClothHeight, type HeadwearShape } from './headwearShape';
import { measureOutline, type OutlineProfile } from './outlineProfile';

const { chart: CHART } = HAIR;

/** Fields of `HAIR_ROW_COUNT` cells per side, whose first columns are those of the head chart. */
export interface HairChart {
  /** The cover's outer surface before the photo carves it. */
  radii: Float32Array;
  /** The expected opacity of the cover on skin that the photo does not show. */
  coverages: Float32Array;
}

function blendProfiles(
  first: OutlineProfile,
  second: OutlineProfile,
  ratio: number,
  azimuth: number,
): OutlineProfile {
  const blendValues = (name: Exclude<keyof OutlineProfile, 'azimuth'>): number[] =>
    first[name].map((value, row) => lerp(value, second[name][row], ratio));
  return {
    azimuth,
    thicknesses: blendValues('thicknesses'),
    presences: blendValues('presences'),
    densities: blendValues('densities'),
  };
}

/** Returns the back's profile: as long as the longer side, and clear of the torso. */
function inferBack(
  { body }: HairContext,
  sides: OutlineProfile[],
  mean: OutlineProfile,
): OutlineProfile {
  const presences = mean.presences.map((_, row) =>
    Math.max(...sides.flatMap((side) => side.presences.slice(row, row + CHART.maxHiddenRowCount))),
  );
  const thicknesses = mean.thicknesses.map((thickness, row) => {
    const skullThickness = mean.thicknesses[Math.min(row, CHART.aboveEarRow)];
    if (row <= CHART.aboveEarRow) return thickness;
    const taper = (row - CHART.aboveEarRow) * CHART.backTaperPerRow;
    return Math.max(
      skullThickness - taper,
      Math.min(thickness, skullThickness),
      body.backRadii[row] + CHART.backClearance - body.skullRadii[EQUATOR_ROW * CHART_SIZE],
    );
  });
  return { ...mean, azimuth: Math.PI, presences, thicknesses: smoothProfile(thicknesses, 6) };
}

/** Returns profiles from azimuth -π to π. The side that a turn hides mirrors the visible one. */
function listMeridians(context: HairContext): OutlineProfile[] {
  const nearSide = context.camera.yaw > 0 ? -1 : 1;
  const [near, far] = [nearSide, -nearSide].map((side) => measureOutline(context, side));
  // Even a slight turn hides a thin layer of hair on one side.
  near.densities = far.densities = near.densities.map((density, row) =>
    Math.max(density, far.densities[row]),
  );
  const turnWeight = applyRamp(HAIR.mirrorYawRamp, Math.abs(context.camera.yaw));
  const back = inferBack(context, [near, far], blendProfiles(far, near, 0.5 + turnWeight / 2, 0));
  return [
    { ...back, azimuth: -Math.PI },
    near,
    blendProfiles(far, near, 0.5 - turnWeight / 2, 0),
    far,
    blendProfiles(far, near, turnWeight, -near.azimuth * 1.001),
    back,
  ].sort((first, second) => first.azimuth - second.azimuth);
}

/** Extends the two measured outlines all round the head. */
export function buildHairChart(context: HairContext, headwear: HeadwearShape | null): HairChart {
  const { body, regions } = context;
  const meridians = listMeridians(context);
  const crownDensity = computeMean(meridians[0].densities.slice(0, CHART.fade.crownRowCount));
  const crownWeight = applyRamp(CHART.densityRamp, crownDensity);
  const radii = new Float32Array(HAIR_ROW_COUNT ** 2);
  const coverages = new Float32Array(radii.length);
  for (let column = 0; column < CHART_SIZE; column++) {
    const azimuth = getChartAzimuth(column);
    const index = Math.max(
      1,
      meridians.findIndex((meridian) => meridian.azimuth >= azimuth),
    );
    const [start, end] = meridians.slice(index - 1);
    const ratio = smoothstep(start.azimuth, end.azimuth, azimuth);
    const { thicknesses, presences, densities } = blendProfiles(start, end, ratio, azimuth);
    const turnRatio = Math.abs(azimuth) / Math.PI;
    const isOverEar =
      context.coveredEars[Number(azimuth > 0)] && turnRatio > CHART.coveredEar.turnRatio;
    const hairlineY = isOverEar
      ? CHART.coveredEar.y
      : sampleProfile(CHART.hairlineYs, turnRatio * (CHART.hairlineYs.length - 1));
    const backWeight = smoothstep(0.5, 0.75, turnRatio);
    const sideThickness = Math.min(thicknesses[CHART.aboveEarRow], CHART.maxNapeThickness);
    const sideDensity = computeMean(densities.slice(CHART.aboveEarRow - 4, CHART.aboveEarRow + 1));

    for (let row = 0; row < HAIR_ROW_COUNT; row++) {
      const skinRadius = body.skullRadii[Math.min(row, CHART_SIZE - 1) * CHART_SIZE + column];
      const baseRadius = body.skullRadii[Math.min(row, EQUATOR_ROW) * CHART_SIZE + column];
      const { y, z } = getChartPoint(column, row, skinRadius);
      const clothHeight = measureClothHeight(headwear, y, z);
      const scalpWeight = regions.hasHair
        ? smoothstep(-1, 1, (y - hairlineY) / CHART.hairlineFade)
        : 0;
      // Under a hat, the outline shows no hair above the ears.
      const density = headwear ? 1 : row < CHART.aboveEarRow - 2 ? densities[row] : sideDensity;
      const napeHeight = headwear ? 4 * clothHeight : y - hairlineY;
      const napeWeight = backWeight * smoothstep(0, CHART.napeTaperHeight, napeHeight);
      const cell = row * HAIR_ROW_COUNT + column;
      const presence = row < CHART.aboveEarRow ? 1 : presences[row];
      radii[cell] = lerp(skinRadius - CHART.bareInset, baseRadius + thicknesses[row], presence);
      if (row > CHART.aboveEarRow && napeWeight > 0) {
        radii[cell] = Math.max(radii[cell], skinRadius + sideThickness * napeWeight);
      }
      if (clothHeight > 0)
        radii[cell] = Math.max(
          radii[cell],
          skinRadius +
            HAIR.headwear.minThickness * (1 + backWeight) * Math.min(1, row / EQUATOR_ROW),
        );
      coverages[cell] = Math.max(
        scalpWeight * applyRamp(CHART.densityRamp, density),
        scalpWeight *
          crownWeight *
          lerp(...CHART.fade.opacities, applyRamp(CHART.fade.yRamp, y + backWeight / 2)),
        applyRamp(HAIR.clothEdgeRamp, clothHeight),
      );
      // The blur reads past the last column.
      if (column === CHART_SIZE - 1) radii.fill(radii[cell], cell, cell + 4);
    }
  }
  return { radii: blurField(radii, 1), coverages };
}
