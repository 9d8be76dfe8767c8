import { clamp } from '../../math';
import { CHART_SIZE, getChartColumn, getChartPoint } from '../../mesh/headChart';
import type { ImplicitVolume } from '../../mesh/surfaceNets';
import { sampleField } from '../../raster/field';
import { computeLuma } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import { projectToPhoto, unprojectToPlane } from '../camera/photoCamera';
import { sampleFrameImage, type ParsedPhoto } from '../parsing/parsedPhoto';
import type { Point3 } from '../shape/controls';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { getViewX, getViewY, GRID_SIZE, sampleGrid } from './viewGrid';

const { headwear: HEADWEAR } = HAIR;

export interface HeadwearShape {
  /** `close` is a beanie, a turban or a wrap, and `draped` is a hood or a headscarf. */
  kind: 'close' | 'draped' | 'brimmed' | 'peaked';
  /** Returns the height of a head space point above the plane of the lower edge. */
  measureHeight(y: number, z: number): number;
  /** The brim or the peak. */
  extension: ImplicitVolume | null;
}

/** Returns the lowest point that headwear covers on the skull's meridian at `azimuth`. */
function findLowerEdge({ project, body, regions }: HairContext, azimuth: number): Point3 {
  const column = getChartColumn(azimuth);
  const getSkullPoint = (row: number): Point3 =>
    getChartPoint(column, row, sampleField(body.skullRadii, CHART_SIZE, column, row) + 0.03);
  let edgeRow: number = HEADWEAR.edgeRowRange[0];
  for (let row = edgeRow; row < HEADWEAR.edgeRowRange[1]; row += 0.5) {
    const { x, y, z } = getSkullPoint(row);
    if (sampleGrid(regions.headwear, project(x, y, z)) > 0.5) edgeRow = row;
  }
  return getSkullPoint(edgeRow);
}

/** Returns the leftmost, the rightmost, the highest and the lowest headwear, in view space. */
function findExtremes({ regions: { headwear } }: HairContext): { x: number; y: number }[] {
  const first = headwear.findIndex((value) => value > 0.5);
  let [left, right, last] = [first, first, first];
  for (let cell = first; cell < headwear.length; cell++) {
    if (headwear[cell] <= 0.5) continue;
    if (cell % GRID_SIZE < left % GRID_SIZE) left = cell;
    if (cell % GRID_SIZE > right % GRID_SIZE) right = cell;
    last = cell;
  }
  return [left, right, first, last].map((cell) => ({
    x: getViewX(cell % GRID_SIZE),
    y: getViewY(Math.floor(cell / GRID_SIZE)),
  }));
}

interface Plate {
  center: Point3;
  halfWidth: number;
  /** Along the slope. */
  halfLength: number;
  /** Rise per unit of Z. */
  slope: number;
  /** Fall per squared unit of X. */
  curvature: number;
}

function createPlate({ center, halfWidth, halfLength, slope, curvature }: Plate): ImplicitVolume {
  const cosine = 1 / Math.hypot(1, slope);
  return (x, y, z) => {
    const across = x - center.x;
    const rise = y - center.y + curvature * across * across;
    const along = (z - center.z + slope * rise) * cosine;
    const height = (rise - slope * (z - center.z)) * cosine;
    const ratio = Math.sqrt((across / halfWidth) ** 2 + (along / halfLength) ** 2);
    return Math.max(Math.abs(height) - HEADWEAR.plateHalfThickness, (ratio - 1) * halfWidth);
  };
}

/** Returns the luma of the forehead under `edge` over that of the cheeks. */
function measureForeheadLight({ camera }: HairContext, parsed: ParsedPhoto, edge: Point3): number {
  const color = new Float64Array(3);
  const measureLuma = (xs: number[], y: number, z: number): number =>
    computeMean(
      xs.map((x) => {
        const point = projectToPhoto(camera, { x, y, z });
        sampleFrameImage(parsed, point.x, point.y, color);
        return computeLuma(color[0], color[1], color[2]) + 1;
      }),
    );
  const { xs, y, z } = HEADWEAR.cheekSamples;
  return measureLuma([-0.08, 0, 0.08], edge.y - 0.14, edge.z) / measureLuma(xs, y, z);
}

/** Classifies the headwear by its outline and its shadow, and fits its brim or its peak. */
export function fitHeadwear(context: HairContext, parsed: ParsedPhoto): HeadwearShape | null {
  const { camera, regions } = context;
  if (!regions.hasHeadwear) return null;
  const front = findLowerEdge(context, 0);
  const [left, right, top, bottom] = findExtremes(context);
  const halfWidth = (right.x - left.x) / 2;
  const sideY = (left.y + right.y) / 2;
  if (
    halfWidth > HEADWEAR.minBrimHalfWidth &&
    sideY > HEADWEAR.minBrimY &&
    sideY < front.y + 0.15
  ) {
    const sine = clamp((sideY - bottom.y) / halfWidth, 0, HEADWEAR.maxBrimSine);
    const slope = Math.tan(Math.asin(sine) - camera.pitch);
    const center = { x: (left.x + right.x) / 2, y: front.y + 0.06 - slope * front.z, z: 0 };
    return {
      kind: 'brimmed',
      measureHeight: (y, z) => y - center.y - slope * z + 0.15,
      extension: createPlate({ center, halfWidth, halfLength: halfWidth, slope, curvature: 0 }),
    };
  }
  if (regions.isDraped) return { kind: 'draped', measureHeight: () => 1, extension: null };

  const { peak } = HEADWEAR;
  // A peak that is seen from below hides the crown, so its tip is the top of the outline.
  const raisedTip = unprojectToPlane(camera, top, peak.tipZ);
  const isPeakRaised = camera.pitch > peak.minPitch && raisedTip.y > front.y;
  const hasPeak = isPeakRaised || measureForeheadLight(context, parsed, front) < peak.maxLightRatio;
  const edgeY = computeMean(
    [-1, 1].map((side) => findLowerEdge(context, side * 1.4 - camera.yaw).y),
  );
  const slope = clamp((front.y - edgeY) / front.z, 0.2, hasPeak ? 0.4 : 0.6);
  const measureHeight = (y: number, z: number): number => y - edgeY - slope * z;
  if (!hasPeak) return { kind: 'close', measureHeight, extension: null };

  const rootY = Math.max(front.y + HEADWEAR.plateHalfThickness, peak.minRootY);
  const { row, column } = context.project(0, front.y, front.z);
  const loweredTip = unprojectToPlane(camera, { x: getViewX(column), y: getViewY(row) }, peak.tipZ);
  const tipY = isPeakRaised ? raisedTip.y : loweredTip.y + HEADWEAR.plateHalfThickness;
  const peakSlope = clamp((tipY - rootY) / (peak.tipZ - front.z), -0.5, 0.7);
  return {
    kind: 'peaked',
    measureHeight,
    extension: createPlate({
      center: { x: 0, y: rootY, z: front.z },
      halfWidth: peak.halfWidth,
      halfLength: (peak.tipZ - front.z) * Math.hypot(1, peakSlope),
      slope: peakSlope,
      curvature: peak.curvature,
    }),
  };
}
