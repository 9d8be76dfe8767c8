import { applyRamp } from '../../math';
import { getChartRow } from '../../mesh/headChart';
import { blurField } from '../../raster/blur';
import { inpaintFields } from '../../raster/field';
import type { Point3 } from '../shape/controls';
import type { HairContext } from './hairContext';
import type { HairGeometry } from './hairGeometry';
import { HAIR } from './hairParameters';
import { measureArea } from './viewGrid';

// The quilt is an azimuthal map of the head chart about a pole. It has no seam, and strands run along
// its radii: down from the crown, or back to a point behind the head.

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
  const { poleTilts, hangingAreaRamp } = HAIR.quilt;
  if (regions.hasHeadwear || coveredEars.includes(true)) return 0;
  if (bun) return poleTilts.bun;
  if (ponytail) return poleTilts.ponytail;
  const hangingArea = measureArea(regions.hair, [-2, 2], [-2, HAIR.volume.hangingY]);
  return poleTilts.short * (1 - applyRamp(hangingAreaRamp, hangingArea));
}

/** Rotates `point` about the X axis, so that a pole at `tilt` becomes the crown. */
export function tiltPoint({ x, y, z }: Point3, tilt: number): Point3 {
  const [sine, cosine] = [Math.sin(tilt), Math.cos(tilt)];
  return { x, y: y * cosine - z * sine, z: y * sine + z * cosine };
}

/** Returns the position of a head space point in the quilt, in [0, 1]. */
export function getQuiltUv({ poleTilt, rowCount }: QuiltMap, point: Point3): [number, number] {
  const { x, y, z } = tiltPoint(point, poleTilt);
  const axisDistance = Math.sqrt(x * x + z * z);
  const scale =
    Math.min(0.495, getChartRow(axisDistance, y) / (2 * rowCount)) / (axisDistance || 1);
  return [0.5 + x * scale, 0.5 + z * scale];
}

export function layOutQuilt({ vertices, indices }: HairGeometry, poleTilt: number): QuiltLayout {
  const isIndexed = new Uint8Array(vertices.length);
  for (const index of indices) isIndexed[index] = 1;
  const usedVertices = vertices.filter((_, index) => isIndexed[index]);
  const minY = usedVertices.reduce(
    (y, { quiltPoint }) => Math.min(y, tiltPoint(quiltPoint, poleTilt).y),
    0,
  );
  const map = { poleTilt, rowCount: getChartRow(1, minY) + 1 };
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
