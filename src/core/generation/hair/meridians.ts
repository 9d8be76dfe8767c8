import { applyRamp, clamp, lerp, smoothstep } from '../../math';
import { CHART_SIZE, EQUATOR_ROW } from '../../mesh/headChart';
import { computeMean, smoothProfile } from '../../raster/profile';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { measureOutline, type OutlineProfile } from './outlineProfile';

const { chart: CHART } = HAIR;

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

/** Returns the profile at the ears of a turned head. The near outline lies behind them, where a bun or a ponytail can be. */
function inferSide(near: OutlineProfile, far: OutlineProfile): OutlineProfile {
  const { crownRatio, thicknessLimits, rowRamp, farRatio, maxExcess } = CHART.turnedSide;
  const crownThickness = computeMean(near.thicknesses.slice(0, CHART.fade.crownRowCount));
  const minThickness = clamp(crownRatio * crownThickness, ...thicknessLimits);
  const farThickness = Math.max(...far.thicknesses.slice(CHART.fade.crownRowCount));
  const maxThickness = Math.max(minThickness, farRatio * farThickness) + maxExcess;
  const thicknesses = near.thicknesses.map((thickness, row) => {
    const weight = applyRamp(CHART.densityRamp, near.densities[row]) * applyRamp(rowRamp, row);
    const limited = Math.min(
      thickness,
      Math.max(maxThickness, near.thicknesses[0] * applyRamp(rowRamp, 2 * row)),
    );
    return lerp(limited, Math.max(limited, minThickness), weight);
  });
  return { ...near, thicknesses: smoothProfile(thicknesses, 2) };
}

/** Returns profiles from azimuth -π to π. The side that a turn hides mirrors the visible one. */
export function listMeridians(context: HairContext): OutlineProfile[] {
  const nearSide = context.camera.yaw > 0 ? -1 : 1;
  const [near, far] = [nearSide, -nearSide].map((side) => measureOutline(context, side));
  // Even a slight turn hides a thin layer of hair on one side.
  near.densities = far.densities = near.densities.map((density, row) =>
    Math.max(density, far.densities[row]),
  );
  const turnWeight = context.mirrorWeight;
  const back = inferBack(context, [near, far], blendProfiles(far, near, 0.5 + turnWeight / 2, 0));
  const sortMeridians = (meridians: OutlineProfile[]): OutlineProfile[] =>
    meridians.sort((first, second) => first.azimuth - second.azimuth);
  const side = context.regions.hasHeadwear ? near : inferSide(near, far);
  const rearWeight = applyRamp(HAIR.depth.rear.yawRamp, Math.abs(context.camera.yaw));
  const rear = blendProfiles(near, side, rearWeight, near.azimuth);
  const meridians = sortMeridians([
    { ...back, azimuth: -Math.PI },
    rear,
    blendProfiles(far, near, 0.5 - turnWeight / 2, 0),
    far,
    blendProfiles(far, rear, turnWeight, -near.azimuth),
    back,
  ]);
  if (turnWeight === 0) return meridians;
  return sortMeridians([
    ...meridians,
    ...[-Math.PI / 2, Math.PI / 2].map((azimuth) =>
      blendProfiles(interpolateMeridians(meridians, azimuth), side, turnWeight, azimuth),
    ),
  ]);
}

export function interpolateMeridians(meridians: OutlineProfile[], azimuth: number): OutlineProfile {
  const endIndex = meridians.findIndex(
    (meridian, index) => index > 0 && meridian.azimuth >= azimuth,
  );
  const [start, end] = meridians.slice(endIndex - 1);
  return blendProfiles(start, end, smoothstep(start.azimuth, end.azimuth, azimuth), azimuth);
}
