import { applyRamp, lerp } from '../../math';
import { CHART_SIZE, getChartColumn, getChartRow } from '../../mesh/headChart';
import type { ImplicitVolume } from '../../mesh/surfaceNets';
import { blurField } from '../../raster/blur';
import { sampleField } from '../../raster/field';
import { HAIR_ROW_COUNT } from './bodySurface';
import { computeClumps } from './clumps';
import { computeFrontDepths, computeSlopeFactors } from './frontDepths';
import type { HairChart } from './hairChart';
import type { HairContext } from './hairContext';
import { measureEarDistance } from './ears';
import { measureBunDistance, measurePonytailDistance } from './tiedHairVolume';
import { HAIR } from './hairParameters';
import { measureClothHeight, type HeadwearShape } from './headwearShape';
import { computeSymmetry } from './mirrorLayer';
import { measureArea, sampleGrid } from './viewGrid';

const { volume: VOLUME } = HAIR;

/** Returns the lesser value, rounded off where the two are within `VOLUME.blendRadius`. */
function blendMinimum(first: number, second: number): number {
  const overlap = Math.max(0, VOLUME.blendRadius - Math.abs(first - second));
  return Math.min(first, second) - (overlap * overlap) / (4 * VOLUME.blendRadius);
}

/** Returns the space in which the cover hides no exposed skin. */
function createFreeSpace(context: HairContext): ImplicitVolume {
  const frontDepths = computeFrontDepths(context);
  const slopeFactors = computeSlopeFactors(frontDepths);
  return (x, y, z) => {
    const point = context.project(x, y, z);
    return (point.depth - sampleGrid(frontDepths, point)) * sampleGrid(slopeFactors, point);
  };
}

/** Returns the thickness of a hat whose outline is that of its brim and not of its crown. */
function computeCrownThickness(headwear: HeadwearShape, y: number, z: number): number {
  const height =
    headwear.kind === 'brimmed'
      ? lerp(...VOLUME.crownHeights, applyRamp(VOLUME.levelSlopeRamp, headwear.edgeSlope))
      : VOLUME.capHeight;
  const top = height * applyRamp(VOLUME.crownYRamp, y);
  const clothWeight = applyRamp(HAIR.clothEdgeRamp, measureClothHeight(headwear, y, z));
  return 2 * HAIR.skinClearance + clothWeight * (VOLUME.crownThickness + top);
}

/**
 * Returns the union of the head and its cover. The cover is the chart's surface plus the inflated
 * outline, less everything that would hide background or exposed skin from the photo's camera.
 */
export function createHairVolume(
  context: HairContext,
  chart: HairChart,
  headwear: HeadwearShape | null,
  outlineDepths: Float32Array,
): ImplicitVolume {
  const { project, body, regions, bun, ponytail, roughness } = context;
  const freeSpace = createFreeSpace(context);
  const backgroundDistances = blurField(regions.backgroundDistances, 1);
  const hasHangingHair =
    measureArea(regions.hair, [-2, 2], [-2, VOLUME.hangingY]) > VOLUME.minHangingArea;
  const coverDistances = blurField(regions.coverDistances, 2);
  const { turnedExpansion } = VOLUME;
  const turnWeight = headwear
    ? 0
    : applyRamp(turnedExpansion.yawRamp, Math.abs(context.camera.yaw));

  const measureDistance: ImplicitVolume = (x, y, z) => {
    const point = project(x, y, z);
    const expansion =
      turnWeight * turnedExpansion.ratio * Math.abs(x) * applyRamp(turnedExpansion.yRamp, y);
    const outsideDistance =
      sampleGrid(backgroundDistances, point) + VOLUME.outlineInset - expansion;
    const axisDistance = Math.sqrt(x * x + z * z);
    const radius = y > 0 ? Math.sqrt(axisDistance * axisDistance + y * y) : axisDistance;
    if (outsideDistance > VOLUME.exactDistance && radius > VOLUME.maxSkullRadius) {
      return Math.min(outsideDistance, radius - 1);
    }
    const column = getChartColumn(Math.atan2(x, z));
    const row = getChartRow(axisDistance, y);
    const skinDistance = radius - sampleField(body.skullRadii, CHART_SIZE, column, row);
    if (skinDistance < -VOLUME.exactDistance) return skinDistance;

    let distance = radius - sampleField(chart.radii, HAIR_ROW_COUNT, column, row);
    if (
      headwear?.brim &&
      (y > VOLUME.hatMinY || sampleGrid(regions.headwear, point) > 0.5 || !hasHangingHair)
    ) {
      distance = Math.max(distance, skinDistance - computeCrownThickness(headwear, y, z));
    } else {
      const offset = point.depth - sampleGrid(outlineDepths, point);
      const inset = VOLUME.outlineInset + (offset * offset) / (2 * VOLUME.inflationRadius);
      // The ponytail stands in for the part of it that the outline shows.
      const tailInset = ponytail ? applyRamp(HAIR.ponytail.outlineYRamp, y) : 0;
      distance =
        blendMinimum(distance, inset + tailInset - sampleGrid(coverDistances, point)) - expansion;
    }
    if (bun) distance = blendMinimum(distance, measureBunDistance(bun, x, y, z));
    if (ponytail && z < 0)
      distance = blendMinimum(distance, measurePonytailDistance(ponytail, x, y, z));
    if (distance < VOLUME.exactDistance) {
      distance = -blendMinimum(-distance, measureEarDistance(context, x, y, z));
      if (roughness > 0) {
        distance +=
          roughness * applyRamp(HAIR.clumps.heightRamp, skinDistance) * computeClumps(x, y, z);
      }
      distance = -blendMinimum(-distance, -freeSpace(x, y, z));
    }
    return Math.min(Math.max(distance, outsideDistance), skinDistance - HAIR.skinClearance);
  };
  if (context.mirrorWeight === 0) return measureDistance;
  return (x, y, z) => {
    const symmetry = computeSymmetry(context, x, y, z);
    return lerp(
      symmetry < 1 ? measureDistance(x, y, z) : 0,
      symmetry > 0 ? measureDistance(-x, y, z) : 0,
      symmetry,
    );
  };
}
