import type { Point } from '../../../types/layout';
import { clamp } from '../../math';
import { CHART_SIZE, getChartColumn, getChartPoint } from '../../mesh/headChart';
import { sampleField } from '../../raster/field';
import { computeLuma } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import { computeQuantile } from '../../statistics';
import { projectToPhoto, projectToView, unprojectToPlane } from '../camera/photoCamera';
import { sampleFrameImage, type ParsedPhoto } from '../parsing/parsedPhoto';
import type { Point3 } from '../shape/controls';
import type { Brim } from './brimSurface';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { getCellX, getCellY, sampleGrid } from './viewGrid';

const { headwear: HEADWEAR, brim: BRIM, peak: PEAK } = HAIR;

export interface HeadwearShape {
  /** `close` is a beanie, a turban or a wrap, and `draped` is a hood or a headscarf. */
  kind: 'close' | 'draped' | 'brimmed' | 'peaked';
  /** The plane of the lower edge: its height at Z = 0, and its rise per unit of Z. */
  edgeY: number;
  edgeSlope: number;
  brim: Brim | null;
}

/** The headwear's outermost points in view space. */
type Extremes = Record<'left' | 'right' | 'top' | 'bottom', Point>;

/** Returns the height of a head space point above the lower edge; negative without headwear. */
export function measureClothHeight(headwear: HeadwearShape | null, y: number, z: number): number {
  return headwear
    ? y - headwear.edgeY - headwear.edgeSlope * Math.min(z, headwear.brim?.levelZ ?? z)
    : -1;
}

/** Returns the lowest point that headwear covers in the middle of the forehead. */
function findFrontEdge({ project, body, regions }: HairContext): Point3 {
  const column = getChartColumn(0);
  const getSkullPoint = (row: number): Point3 =>
    getChartPoint(column, row, sampleField(body.skullRadii, CHART_SIZE, column, row));
  let edgeRow: number = HEADWEAR.edgeRows[0];
  for (let row = edgeRow; row < HEADWEAR.edgeRows[1]; row += 0.5) {
    const { x, y, z } = getSkullPoint(row);
    if (sampleGrid(regions.headwear, project(x, y, z)) > 0.5) edgeRow = row;
  }
  return getSkullPoint(edgeRow);
}

function findExtremes(points: Point[]): Extremes {
  const findCenter = (axis: keyof Point, quantile: number): Point => {
    const limit = computeQuantile(
      points.map((point) => point[axis]),
      quantile,
    );
    const nearest = points.filter((point) => Math.abs(point[axis] - limit) < HEADWEAR.extremeBand);
    const [x, y] = (['x', 'y'] as const).map((name) =>
      computeMean(nearest.map((point) => point[name])),
    );
    return { x, y, [axis]: limit };
  };
  return {
    left: findCenter('x', 0),
    right: findCenter('x', 1),
    top: findCenter('y', 1),
    bottom: findCenter('y', 0),
  };
}

/** A brim is much wider than the head, and widest no higher than the front edge. */
function fitBrim(
  { camera }: HairContext,
  front: Point3,
  { left, right, bottom }: Extremes,
): Brim | null {
  const halfWidth = (right.x - left.x) / 2;
  const sideY = (left.y + right.y) / 2;
  if (halfWidth < BRIM.minHalfWidth || sideY > front.y + BRIM.maxSideRise) return null;
  const centerY = Math.min(sideY, front.y);
  const slope = clamp(
    Math.max(
      (front.y - centerY) / front.z,
      Math.tan(Math.asin(clamp((centerY - bottom.y) / halfWidth, 0, 0.9)) - camera.pitch),
    ),
    ...BRIM.slopeLimits,
  );
  const center = { x: (left.x + right.x) / 2, y: front.y + BRIM.lift - slope * front.z, z: 0 };
  const curvature = (center.y - sideY) / halfWidth ** 2;
  return {
    center,
    halfWidth,
    halfLength: BRIM.lengthRatio * halfWidth * Math.hypot(1, slope),
    slope,
    curvature,
    levelZ: front.z,
  };
}

/** Returns the luma of the forehead under `front` over that of the cheeks. */
function measureForeheadLight({ camera }: HairContext, parsed: ParsedPhoto, front: Point3): number {
  const color = new Float64Array(3);
  const measureLuma = ({ xs, y, z }: { xs: readonly number[]; y: number; z: number }): number =>
    computeMean(
      xs.map((x) => {
        const point = projectToPhoto(camera, { x, y, z });
        sampleFrameImage(parsed, point.x, point.y, color);
        return computeLuma(color[0], color[1], color[2]) + 1;
      }),
    );
  const { xs, drop } = PEAK.foreheadSamples;
  return measureLuma({ xs, y: front.y - drop, z: front.z }) / measureLuma(PEAK.cheekSamples);
}

/** A peak shows by its shadow on the forehead or, on a turned head, by its parallax. */
function fitPeak(
  context: HairContext,
  parsed: ParsedPhoto,
  front: Point3,
  { left, right, top }: Extremes,
): Brim | null {
  const { camera, project, regions } = context;
  const overhang = Math.sign(camera.yaw) * (left.x + right.x);
  const hasParallax = Math.abs(camera.yaw) > PEAK.minYaw && overhang > PEAK.minOverhang;
  const belowEdge = project(0, front.y - PEAK.foreheadSamples.drop, front.z);
  // A beanie or a wrap shades the forehead a little too, but its edge falls towards the ears.
  const isLevel = front.y < PEAK.minRaisedY && front.y - (left.y + right.y) / 2 < PEAK.maxSideDrop;
  const hasShadow =
    isLevel &&
    sampleGrid(regions.exposed, belowEdge) > 0.5 &&
    measureForeheadLight(context, parsed, front) < PEAK.maxLightRatio;
  if (!hasParallax && !hasShadow) return null;

  // A raised peak hides the crown, so its tip is the top of the outline. A lowered one is the edge.
  const tipView = front.y > PEAK.minRaisedY ? top : projectToView(camera, front);
  const center = { x: 0, y: Math.max(front.y, PEAK.minRootY) + BRIM.lift, z: front.z };
  const tip = unprojectToPlane(camera, tipView, front.z + PEAK.length);
  const slope = clamp((tip.y - center.y) / PEAK.length, ...PEAK.slopeLimits);
  return {
    ...PEAK.shape,
    levelZ: Infinity,
    center,
    slope,
    halfLength: PEAK.length * Math.hypot(1, slope),
  };
}

/** Classifies the headwear by its outline and its shadow. Returns null if there is none. */
export function fitHeadwear(context: HairContext, parsed: ParsedPhoto): HeadwearShape | null {
  const { hasHeadwear, hasHair, isDraped, headwear } = context.regions;
  if (!hasHeadwear) return null;
  if (isDraped) return { kind: 'draped', edgeY: HAIR.drape.edgeY, edgeSlope: 0, brim: null };
  const points: Point[] = [];
  headwear.forEach((value, cell) => {
    if (value > 0.5) points.push({ x: getCellX(cell), y: getCellY(cell) });
  });
  const front = findFrontEdge(context);
  const extremes = findExtremes(points);
  const brim = fitBrim(context, front, extremes);
  if (brim)
    return { kind: 'brimmed', edgeY: brim.center.y - BRIM.bandHeight, edgeSlope: brim.slope, brim };

  const sideYs = points.filter(({ x }) => Math.abs(x) > HEADWEAR.sideMinX).map(({ y }) => y);
  const edgeY = Math.min(
    computeQuantile([front.y, ...sideYs], HEADWEAR.sideQuantile),
    HEADWEAR.maxEdgeY,
  );
  const peak = fitPeak(context, parsed, front, extremes);
  if (peak) return { kind: 'peaked', edgeY, edgeSlope: PEAK.edgeSlope, brim: peak };
  // Where no hair shows, the cloth covers all of it.
  const minSlope = hasHair ? PEAK.edgeSlope : edgeY - HEADWEAR.napeY;
  const edgeSlope = Math.max(
    minSlope,
    Math.min((front.y - edgeY) / front.z, HEADWEAR.maxEdgeSlope),
  );
  return { kind: 'close', edgeY, edgeSlope, brim: null };
}
