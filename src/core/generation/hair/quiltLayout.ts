import { getChartRow } from '../../mesh/headChart';
import { blurField } from '../../raster/blur';
import { inpaintFields } from '../../raster/field';
import type { HairGeometry } from './hairGeometry';

// The quilt is an azimuthal map of the head chart about the crown. It has no seam, and hair that
// grows away from the crown runs along its radii.

/** Cells per side of the fields of `QuiltLayout`, which span the quilt. */
export const LAYOUT_SIZE = 32;

export interface QuiltLayout {
  /** The chart row at the tile's edge. */
  rowCount: number;
  /** The surface's height above the skin. */
  heights: Float32Array;
  /** Positive on and near the texels that the surface shows. */
  usages: Float32Array;
}

/** Returns the position of a head space point in the quilt, in [0, 1]. */
export function getQuiltUv(rowCount: number, x: number, y: number, z: number): [number, number] {
  const axisDistance = Math.sqrt(x * x + z * z);
  const scale =
    Math.min(0.495, getChartRow(axisDistance, y) / (2 * rowCount)) / (axisDistance || 1);
  return [0.5 + x * scale, 0.5 + z * scale];
}

export function layOutQuilt({ vertices, indices }: HairGeometry): QuiltLayout {
  const isIndexed = new Uint8Array(vertices.length);
  for (const index of indices) isIndexed[index] = 1;
  const usedVertices = vertices.filter((_, index) => isIndexed[index]);
  const minY = usedVertices.reduce((y, { position }) => Math.min(y, position.y), 0);
  const rowCount = getChartRow(1, minY) + 1;
  const heights = new Float32Array(LAYOUT_SIZE ** 2);
  const counts = new Float32Array(heights.length);
  for (const { position, height } of usedVertices) {
    const [u, v] = getQuiltUv(rowCount, position.x, position.y, position.z);
    const cell = Math.floor(v * LAYOUT_SIZE) * LAYOUT_SIZE + Math.floor(u * LAYOUT_SIZE);
    heights[cell] += (height - heights[cell]) / ++counts[cell];
  }
  const isUsed = counts.map(Math.sign);
  return { rowCount, heights: inpaintFields([heights], isUsed)[0], usages: blurField(isUsed, 2) };
}
