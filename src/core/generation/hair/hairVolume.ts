import { applyRamp, lerp, smoothstep } from '../../math';
import { CHART_SIZE, getChartColumn, getChartRow } from '../../mesh/headChart';
import type { ImplicitVolume } from '../../mesh/surfaceNets';
import { blurField } from '../../raster/blur';
import { createField, inpaintFields, sampleField } from '../../raster/field';
import { HAIR_ROW_COUNT } from './bodySurface';
import type { HairChart } from './hairChart';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { measureClothHeight, type HeadwearShape } from './headwearShape';
import { getViewY, GRID_SIZE, sampleGrid } from './viewGrid';

const { volume: VOLUME } = HAIR;
const ANCHOR_GRID_SIZE = 64;

/** Returns the lesser value, rounded off where the two are within `radius`. */
function blendMinimum(first: number, second: number, radius: number): number {
  const overlap = Math.max(0, radius - Math.abs(first - second));
  return Math.min(first, second) - (overlap * overlap) / (4 * radius);
}

/** Returns the depth of the cover's outline: beside the head, and lower down on the torso. */
export function computeOutlineDepths({ body }: HairContext): Float32Array {
  const depths = createField(GRID_SIZE, (cell, _, row) =>
    lerp(
      VOLUME.outlineDepth,
      Math.max(VOLUME.outlineDepth, body.depths[cell] + VOLUME.torsoClearance),
      applyRamp(VOLUME.hangingYRamp, getViewY(row)),
    ),
  );
  return blurField(depths, 3, 2);
}

/** Returns the depth of the skin along the cover's edge, interpolated over a coarse grid. */
function interpolateEdgeDepths({ body, regions }: HairContext): Float32Array {
  const factor = GRID_SIZE / ANCHOR_GRID_SIZE;
  const sums = new Float32Array(ANCHOR_GRID_SIZE ** 2);
  const counts = new Float32Array(sums.length);
  for (let cell = 0; cell < body.depths.length; cell++) {
    if (Math.min(regions.coverDistances[cell], regions.exposedDistances[cell]) < -0.04) continue;
    const row = Math.floor(cell / GRID_SIZE / factor);
    const anchor = row * ANCHOR_GRID_SIZE + Math.floor((cell % GRID_SIZE) / factor);
    sums[anchor] += Math.max(body.depths[cell], VOLUME.outlineDepth);
    counts[anchor]++;
  }
  const means = sums.map((sum, anchor) => sum / Math.max(1, counts[anchor]));
  return blurField(inpaintFields([means], counts.map(Math.sign))[0], 1);
}

/** Returns the greatest depth of the cover. It rises from the skin, and recedes behind it. */
function computeFrontDepths(context: HairContext): Float32Array {
  const { body, regions } = context;
  const edgeDepths = interpolateEdgeDepths(context);
  const scale = ANCHOR_GRID_SIZE / GRID_SIZE;
  const depths = createField(GRID_SIZE, (cell, column, row) => {
    const distance = -regions.exposedDistances[cell];
    const skinDepth = Math.max(body.depths[cell], VOLUME.outlineDepth);
    if (distance < 0)
      return Math.max(VOLUME.hiddenDepth, skinDepth + VOLUME.recessSlope * distance);
    const edgeDepth = sampleField(
      edgeDepths,
      ANCHOR_GRID_SIZE,
      column * scale - 0.4,
      row * scale - 0.4,
    );
    const rise = (VOLUME.maxRise * distance) / (distance + VOLUME.halfRiseDistance);
    return Math.max(edgeDepth, skinDepth) + rise;
  });
  return blurField(depths, 1);
}

/** Returns the reciprocal length of the normal of the height field `depths`. */
function computeSlopeFactors(depths: Float32Array): Float32Array {
  const factors = new Float32Array(depths.length).fill(1);
  const scale = 1 / (getViewY(0) - getViewY(2));
  for (let cell = GRID_SIZE; cell < depths.length - GRID_SIZE; cell++) {
    const slopeX = (depths[cell + 1] - depths[cell - 1]) * scale;
    const slopeY = (depths[cell + GRID_SIZE] - depths[cell - GRID_SIZE]) * scale;
    factors[cell] = 1 / Math.sqrt(1 + slopeX * slopeX + slopeY * slopeY);
  }
  return blurField(factors, 2);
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
  const { camera, project, body, regions } = context;
  const frontDepths = computeFrontDepths(context);
  const slopeFactors = computeSlopeFactors(frontDepths);
  const backgroundDistances = blurField(regions.backgroundDistances, 1);
  const turnWeight = applyRamp(HAIR.mirrorYawRamp, Math.abs(camera.yaw));

  const measureFrontDistance = (x: number, y: number, z: number): number => {
    const point = project(x, y, z);
    return (point.depth - sampleGrid(frontDepths, point)) * sampleGrid(slopeFactors, point);
  };

  return (x, y, z) => {
    const axisDistance = Math.sqrt(x * x + z * z);
    const radius = y > 0 ? Math.sqrt(axisDistance * axisDistance + y * y) : axisDistance;
    const column = getChartColumn(Math.atan2(x, z));
    const row = getChartRow(axisDistance, y);
    const skinDistance = radius - sampleField(body.skullRadii, CHART_SIZE, column, row);
    const shellDistance = skinDistance - HAIR.skinClearance;
    if (shellDistance < -VOLUME.exactDistance) return shellDistance;
    const point = project(x, y, z);
    const outsideDistance = sampleGrid(backgroundDistances, point) + VOLUME.outlineInset;
    if (outsideDistance > VOLUME.exactDistance) return Math.min(outsideDistance, shellDistance);

    const coverDistance = sampleGrid(regions.completedDistances, point);
    const exposedDistance = sampleGrid(regions.exposedDistances, point);
    let distance = radius - sampleField(chart.radii, HAIR_ROW_COUNT, column, row);
    if (headwear?.brim && (y > VOLUME.hatMinY || sampleGrid(regions.hair, point) < 0.5)) {
      // The brim's outline says nothing about the crown under it.
      const crownWeight = smoothstep(-0.1, 0.1, measureClothHeight(headwear, y, z));
      const top = headwear.kind === 'brimmed' ? VOLUME.crownHeight * smoothstep(0.6, 1.4, y) : 0;
      distance = Math.max(
        distance,
        skinDistance - 0.04 - crownWeight * (VOLUME.crownThickness + top),
      );
    } else {
      const offset = point.depth - sampleGrid(outlineDepths, point);
      const inflated = (offset * offset) / (2 * VOLUME.inflationRadius) - coverDistance;
      distance = blendMinimum(distance, inflated + VOLUME.outlineInset, VOLUME.blendRadius);
    }

    let frontDistance = measureFrontDistance(x, y, z);
    if (x * camera.yaw > 0 && exposedDistance > 0 && turnWeight > 0) {
      const weight = turnWeight * smoothstep(0, 0.1, exposedDistance);
      frontDistance = Math.max(
        frontDistance,
        lerp(frontDistance, measureFrontDistance(-x, y, z), weight),
      );
    }
    distance = -blendMinimum(-distance, -frontDistance, VOLUME.blendRadius);
    return Math.min(Math.max(distance, outsideDistance), shellDistance);
  };
}
