import { applyRamp, smoothstep } from '../../math';
import { CHART_SIZE, EQUATOR_ROW, getChartColumn, getChartPoint } from '../../mesh/headChart';
import { sampleField } from '../../raster/field';
import { smoothProfile } from '../../raster/profile';
import { HAIR_ROW_COUNT } from './bodySurface';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { sampleGrid } from './viewGrid';

const { outline: OUTLINE } = HAIR;

/** The cover along one meridian of the head chart, with one value per row. */
export interface OutlineProfile {
  azimuth: number;
  /** Distance outside the skull or, below the equator, outside the skull's vertical extension. */
  thicknesses: number[];
  /** 1 where the cover extends past the head and the neck. */
  presences: number[];
  /** 1 where the outermost part of the head is covered. */
  densities: number[];
}

interface RaySample {
  radius: number;
  presence: number;
  density: number;
}

function traceRay({ project, body, regions }: HairContext, column: number, row: number): RaySample {
  const skinRadius = sampleField(body.skullRadii, CHART_SIZE, column, row);
  const sample = { radius: skinRadius, presence: 0, density: 0 };
  let coveredLength = 0;
  let gapLength = 0;
  for (let radius = 0.55 * skinRadius; gapLength < OUTLINE.maxGap; radius += OUTLINE.rayStep) {
    const { x, y, z } = getChartPoint(column, row, radius);
    const point = project(x, y, z);
    if (radius > OUTLINE.maxRadius) break;

    const cover = sampleGrid(regions.cover, point);
    const exposure = sampleGrid(regions.exposed, point);
    sample.density = Math.max(cover, sample.density - exposure * OUTLINE.densityDecay);
    if (cover > 0.5) {
      sample.radius = radius;
      if (radius > skinRadius) coveredLength += OUTLINE.rayStep;
    } else if (exposure < 0.5 && (coveredLength > 0 || row < EQUATOR_ROW)) {
      gapLength += OUTLINE.rayStep;
    }
  }
  sample.presence = smoothstep(0, OUTLINE.minHangingWidth, coveredLength);
  return sample;
}

/** Removes the peaks of `profile` that are narrower than `2 * radius` rows: buns and puffs. */
function openProfile(profile: number[], radius: number): number[] {
  const filterProfile = (values: number[], select: (...window: number[]) => number): number[] =>
    values.map((_, row) => select(...values.slice(Math.max(0, row - radius), row + radius + 1)));
  return filterProfile(filterProfile(profile, Math.min), Math.max);
}

/** Measures the cover where the photo shows the head's outline: `side` is -1 or 1 along X. */
export function measureOutline(context: HairContext, side: number): OutlineProfile {
  const azimuth = (side * Math.PI) / 2 - context.camera.yaw;
  const column = getChartColumn(azimuth);
  const { bun, ponytail } = context;
  const isTied = ponytail !== null || bun?.hasLooseHair === false;
  const rays = Array.from({ length: HAIR_ROW_COUNT }, (_, row) => {
    const ray = traceRay(context, column, row);
    const { skullRadii } = context.body;
    const baseRadius = sampleField(skullRadii, CHART_SIZE, column, Math.min(row, EQUATOR_ROW));
    const maxThickness =
      bun && (isTied || row < HAIR.chart.aboveEarRow) ? bun.baseThickness : Infinity;
    return {
      ...ray,
      thickness: Math.min(ray.radius - baseRadius, maxThickness),
      // What hangs from tied hair does not run round the head.
      presence: isTied && row > EQUATOR_ROW ? 0 : ray.presence,
    };
  });

  const smoothValues = (name: 'thickness' | 'presence' | 'density'): number[] =>
    smoothProfile(
      rays.map((ray) => ray[name]),
      2,
    );
  const thicknesses = smoothValues('thickness');
  // A low peak on the crown would otherwise be a ridge from ear to ear.
  const ringThicknesses = openProfile(thicknesses, OUTLINE.featureRowRadius).map((opened, row) =>
    Math.min(
      thicknesses[row],
      opened + OUTLINE.maxCrownPeak * applyRamp(OUTLINE.crownRowRamp, row),
    ),
  );
  return {
    azimuth,
    thicknesses: smoothProfile(ringThicknesses, 3),
    presences: smoothValues('presence'),
    densities: smoothProfile(smoothValues('density'), OUTLINE.densityRowRadius),
  };
}
