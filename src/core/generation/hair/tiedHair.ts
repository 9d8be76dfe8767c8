import type { Point } from '../../../types/layout';
import { clamp } from '../../math';
import { smoothProfile } from '../../raster/profile';
import { unprojectToPlane } from '../camera/photoCamera';
import { advanceAlongRay, listRayDirections } from '../shape/silhouetteRays';
import { NO_DEPTH, sampleHairChart } from './bodySurface';
import type { Bun, CoverMeasurements, Ponytail, TiedHair } from './hairContext';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT, getCellX, getCellY, measureArea, traceOutlineRadius } from './viewGrid';

const { bun: BUN, ponytail: PONYTAIL } = HAIR;

/** Returns how far the ray `index` ends inside the longest chord between two other `points`. */
function measureConcavity(points: Point[], index: number): number {
  const { x, y } = points[index];
  let concavity = 0;
  for (const start of points.slice(0, index)) {
    for (const end of points.slice(index + 1)) {
      const [chordX, chordY] = [end.x - start.x, end.y - start.y];
      const distance =
        ((x - start.x) * chordY - (y - start.y) * chordX) / Math.hypot(chordX, chordY);
      concavity = Math.max(concavity, distance);
    }
  }
  return concavity;
}

/** A bun rises above a neck in the outline. A quiff or a high top is as tall, but convex. */
function findBun({ camera, body, regions }: CoverMeasurements, minConcavity: number): Bun | null {
  const directions = listRayDirections(1).filter(({ y }) => y > BUN.minDirectionY);
  const traceRays = (isInside: (cell: number) => boolean): number[] =>
    smoothProfile(
      directions.map((direction) => traceOutlineRadius(direction, isInside)),
      1,
    );
  const radii = traceRays((cell) => regions.cover[cell] > 0.5);
  const skullRadii = traceRays((cell) => body.depths[cell] > NO_DEPTH);
  const thicknesses = radii.map((radius, index) => radius - skullRadii[index]);
  const points = directions.map(({ x, y }, index) => ({
    x: x * radii[index],
    y: y * radii[index],
  }));
  const concavities = points.map((_, index) => measureConcavity(points, index));
  const topIndex = thicknesses.indexOf(Math.max(...thicknesses));
  const bases = [[0, topIndex + 1], [topIndex]].map(([start, end]) =>
    concavities.indexOf(Math.max(...concavities.slice(start, end)), start),
  );
  const baseThickness = (thicknesses[bases[0]] + thicknesses[bases[1]]) / 2;
  const height = thicknesses[topIndex] - baseThickness;
  const isBun =
    directions[topIndex].y > BUN.minTopDirectionY &&
    height > BUN.minHeight &&
    concavities[bases[0]] + concavities[bases[1]] >= minConcavity;
  if (!isBun) return null;
  const radius = clamp(height, ...BUN.radiusLimits);
  const view = advanceAlongRay(points[topIndex], directions[topIndex], -radius);
  return {
    center: unprojectToPlane(camera, view, BUN.z),
    radius,
    hasLooseHair: measureArea(regions.hair, [-2, 2], [-2.5, PONYTAIL.topY]) > BUN.minLooseArea,
    baseThickness: clamp(baseThickness, ...BUN.baseThicknessLimits),
  };
}

/** A ponytail shows beside the neck, as a narrow strip or on one side alone, and not around the ears. */
function findPonytail({ camera, body, regions }: CoverMeasurements): Ponytail | null {
  const sideAreas = [
    [-2, 0],
    [0, 2],
  ].map((xRange) => measureArea(regions.hair, xRange, [-2.5, PONYTAIL.topY]));
  const area = sideAreas[0] + sideAreas[1];
  const isOneSided = Math.min(...sideAreas) < PONYTAIL.maxSideRatio * area;
  let [sumX, endY, earCellCount] = [0, 0, 0];
  regions.hair.forEach((value, cell) => {
    if (value < 0.5) return;
    const y = getCellY(cell);
    if (y < PONYTAIL.topY) [sumX, endY] = [sumX + getCellX(cell), y];
    else if (y < 0 && body.distances[cell] < -PONYTAIL.earClearance) earCellCount++;
  });
  const isPonytail =
    area > PONYTAIL.minArea &&
    area < (isOneSided ? PONYTAIL.maxOneSidedArea : PONYTAIL.maxArea) &&
    endY < PONYTAIL.maxEndY &&
    earCellCount < PONYTAIL.maxEarArea * CELLS_PER_UNIT ** 2;
  if (!isPonytail) return null;
  const center = { x: sumX / (area * CELLS_PER_UNIT ** 2), y: endY };
  const z = -sampleHairChart(body.skullRadii, 0, PONYTAIL.rootY, -1) - PONYTAIL.rootHeight;
  const { x } = unprojectToPlane(camera, center, z);
  return {
    root: { x: 0, y: PONYTAIL.rootY, z },
    end: { x: clamp(x, -PONYTAIL.maxEndX, PONYTAIL.maxEndX), y: endY, z },
  };
}

/** Recognises a bun on the crown and a ponytail. */
export function findTiedHair(measurements: CoverMeasurements, coveredEars: boolean[]): TiedHair {
  if (measurements.regions.hasHeadwear) return { bun: null, ponytail: null };
  const bun = findBun(measurements, BUN.minConcavity);
  // What hangs below a bun, or over an ear, is loose.
  const ponytail = bun || coveredEars.includes(true) ? null : findPonytail(measurements);
  if (!ponytail) return { bun, ponytail };
  // Above a ponytail, any peak is its tie.
  const tie = findBun(measurements, 0);
  return {
    bun: tie,
    ponytail: tie ? { ...ponytail, root: { ...ponytail.root, y: PONYTAIL.highRootY } } : ponytail,
  };
}
