import {
  EQUATOR_ROW,
  getChartColumn,
  getChartPoint,
  getChartRow,
  ROWS_PER_RADIAN,
} from '../../mesh/headChart';
import { blurField } from '../../raster/blur';
import { inpaintFields } from '../../raster/field';
import type { Point3 } from '../shape/controls';
import type { HairContext } from './hairContext';
import type { HairGeometry } from './hairGeometry';
import { HAIR } from './hairParameters';
import { measureArea } from './viewGrid';

// The quilt is an azimuthal map about a pole. It has no seam, and strands run along its radii. About
// the crown its rows are the head chart's, which continue down hanging hair. About any other pole
// they are polar angles throughout.

/** Cells per side of the fields of `QuiltLayout`, which span the quilt. */
export const LAYOUT_SIZE = 32;

export interface QuiltMap {
  /** The angle from the crown back to the pole, in radians. */
  poleTilt: number;
  /** The chart row at the tile's edge. */
  rowCount: number;
}

export interface QuiltLayout extends QuiltMap {
  /** The surface's height above the skin. */
  heights: Float32Array;
  /** Positive on and near the texels that the surface shows. */
  usages: Float32Array;
}

/** Hair that leaves both ears free is combed back, unless it hangs loose behind them. */
export function choosePoleTilt(context: HairContext): number {
  const { regions, coveredEars, bun, ponytail } = context;
  const { poleTilts, maxCombedHangingArea } = HAIR.quilt;
  if (regions.hasHeadwear || coveredEars.includes(true)) return 0;
  if (bun) return poleTilts.bun;
  if (ponytail) return poleTilts.ponytail;
  const hangingArea = measureArea(regions.hair, [-2, 2], [-2, HAIR.volume.hangingY]);
  return hangingArea < maxCombedHangingArea ? poleTilts.short : 0;
}

/** Rotates `point` about the X axis, so that a pole at `tilt` becomes the crown. */
function tiltPoint({ x, y, z }: Point3, tilt: number): Point3 {
  const [sine, cosine] = [Math.sin(tilt), Math.cos(tilt)];
  return { x, y: y * cosine - z * sine, z: y * sine + z * cosine };
}

function getQuiltRow(poleTilt: number, { x, y, z }: Point3): number {
  const axisDistance = Math.sqrt(x * x + z * z);
  return poleTilt === 0
    ? getChartRow(axisDistance, y)
    : Math.atan2(axisDistance, y) * ROWS_PER_RADIAN;
}

/** Returns the head space point at `radius` along the quilt's ray, and its distance from the pole's axis. */
export function getQuiltPoint(
  poleTilt: number,
  azimuth: number,
  row: number,
  radius: number,
): Point3 & { axisDistance: number } {
  const isFlipped = poleTilt !== 0 && row > EQUATOR_ROW;
  const point = getChartPoint(
    getChartColumn(azimuth),
    isFlipped ? 2 * EQUATOR_ROW - row : row,
    radius,
  );
  if (isFlipped) point.y *= -1;
  const { x, y, z } = tiltPoint(point, -poleTilt);
  return { x, y, z, axisDistance: Math.sqrt(point.x * point.x + point.z * point.z) };
}

/** Returns the position of a head space point in the quilt, in [0, 1]. */
export function getQuiltUv({ poleTilt, rowCount }: QuiltMap, point: Point3): [number, number] {
  const tilted = tiltPoint(point, poleTilt);
  const { x, z } = tilted;
  const scale =
    Math.min(0.495, getQuiltRow(poleTilt, tilted) / (2 * rowCount)) /
    (Math.sqrt(x * x + z * z) || 1);
  return [0.5 + x * scale, 0.5 + z * scale];
}

export function layOutQuilt({ vertices, indices }: HairGeometry, poleTilt: number): QuiltLayout {
  const isIndexed = new Uint8Array(vertices.length);
  for (const index of indices) isIndexed[index] = 1;
  const usedVertices = vertices.filter((_, index) => isIndexed[index]);
  const maxRow = usedVertices.reduce(
    (row, { quiltPoint }) => Math.max(row, getQuiltRow(poleTilt, tiltPoint(quiltPoint, poleTilt))),
    EQUATOR_ROW,
  );
  const map = { poleTilt, rowCount: maxRow + 1 };
  const heights = new Float32Array(LAYOUT_SIZE ** 2);
  const counts = new Float32Array(heights.length);
  for (const { quiltPoint, height } of usedVertices) {
    const [u, v] = getQuiltUv(map, quiltPoint);
    const cell = Math.floor(v * LAYOUT_SIZE) * LAYOUT_SIZE + Math.floor(u * LAYOUT_SIZE);
    heights[cell] += (height - heights[cell]) / ++counts[cell];
  }
  const isUsed = counts.map(Math.sign);
  return { ...map, heights: inpaintFields([heights], isUsed)[0], usages: blurField(isUsed, 2) };
}
