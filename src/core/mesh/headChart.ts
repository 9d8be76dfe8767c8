import { inpaintFields } from '../raster/field';
import { rasterizeMesh } from '../raster/rasterize';
import type { Point3 } from '../generation/shape/controls';
import { HEAD_PART, type HeadAsset } from './headAsset';

// The chart is a square grid around the head. Its columns are azimuths from -180° to 180°, with the
// face in the middle. Its rows are polar angles about the origin from the crown to `EQUATOR_ROW`,
// and heights on a cylinder from there down.

export const CHART_SIZE = 64;
export const EQUATOR_ROW = 31;

/** Height of a cylindrical row in head space units; also about the size of any cell on the head. */
export const CHART_CELL_SIZE = 0.056;

const CENTER_COLUMN = (CHART_SIZE - 1) / 2;
export const ROWS_PER_RADIAN = EQUATOR_ROW / (Math.PI / 2);

export function getChartAzimuth(column: number): number {
  return (column / CENTER_COLUMN - 1) * Math.PI;
}

export function getChartColumn(azimuth: number): number {
  return (azimuth / Math.PI + 1) * CENTER_COLUMN;
}

/** Returns the row of a point at height `y` and at `axisDistance` from the Y axis. */
export function getChartRow(axisDistance: number, y: number): number {
  return y > 0 ? Math.atan2(axisDistance, y) * ROWS_PER_RADIAN : EQUATOR_ROW - y / CHART_CELL_SIZE;
}

/** Returns the point at `radius` along the chart's ray through `column` and `row`. */
export function getChartPoint(column: number, row: number, radius: number): Point3 {
  const azimuth = getChartAzimuth(column);
  const polarAngle = Math.min(row, EQUATOR_ROW) / ROWS_PER_RADIAN;
  const axisDistance = radius * Math.sin(polarAngle);
  return {
    x: axisDistance * Math.sin(azimuth),
    y: radius * Math.cos(polarAngle) - Math.max(0, row - EQUATOR_ROW) * CHART_CELL_SIZE,
    z: axisDistance * Math.cos(azimuth),
  };
}

/** Returns the column and the row of each XYZ vertex of `positions`. */
function computeChartPoints(positions: Float32Array): Float32Array {
  const points = new Float32Array((positions.length / 3) * 2);
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const x = positions[vertex * 3];
    const z = positions[vertex * 3 + 2];
    points[vertex * 2] = getChartColumn(Math.atan2(x, z));
    points[vertex * 2 + 1] = getChartRow(Math.sqrt(x * x + z * z), positions[vertex * 3 + 1]);
  }
  return points;
}

/** Returns the distance along each cell's ray to the skin, without the ears. */
export function measureSkullRadii(asset: HeadAsset, positions: Float32Array): Float32Array {
  const points = computeChartPoints(positions);
  const attributes = new Float32Array(asset.parts.length);
  const isSkull = asset.parts.map((part, vertex) => {
    const [x, y, z] = [positions[vertex * 3], positions[vertex * 3 + 1], positions[vertex * 3 + 2]];
    attributes[vertex] = Math.sqrt(x * x + Math.max(0, y) ** 2 + z * z);

    return Number(part === HEAD_PART.skin && asset.earWeights[vertex] === 0);
  });
  const indices: number[] = [];
  for (let start = 0; start < asset.indices.length; start += 3) {
    const [a, b, c] = [asset.indices[start], asset.indices[start + 1], asset.indices[start + 2]];
    const columnSpan =
      Math.abs(points[a * 2] - points[b * 2]) + Math.abs(points[a * 2] - points[c * 2]);
    if (isSkull[a] && isSkull[b] && isSkull[c] && columnSpan < CENTER_COLUMN) indices.push(a, b, c);
  }
  const radii = new Float32Array(CHART_SIZE * CHART_SIZE);
  const mesh = { points, indices: new Uint16Array(indices), attributes };
  rasterizeMesh(mesh, CHART_SIZE, CHART_SIZE, (start, end, values, steps) => {
    for (let cell = start; cell < end; cell++) {
      radii[cell] = Math.max(radii[cell], values[0] + steps[0] * (cell - start));
    }
  });
  return inpaintFields([radii], radii.map(Math.sign))[0];
}
