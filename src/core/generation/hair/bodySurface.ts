import { HEAD_PART } from '../../mesh/headAsset';
import { CHART_SIZE, getChartColumn, getChartRow, measureSkullRadii } from '../../mesh/headChart';
import { rasterizeMesh } from '../../raster/rasterize';
import type { FittedPortrait } from '../fittedPortrait';
import { HAIR } from './hairParameters';
import { GRID_SIZE, measureDistances } from './viewGrid';
import type { GridCamera } from './gridCamera';
import { createField, sampleField } from '../../raster/field';

/** The depth of a cell that no triangle covers. */
export const NO_DEPTH = -9;

/** Rows of the head chart, extended down the back. */
export const HAIR_ROW_COUNT = 96;

/** The bare head and torso that hair lies on. */
export interface BodySurface {
  /** Over the head chart. */
  skullRadii: Float32Array;
  /** Over the view grid, the depth of the nearest surface. */
  depths: Float32Array;
  /** Over the view grid, the signed distance inside the outline. */
  distances: Float32Array;
  /** Over the view grid, 1 on the face from the brows down. */
  lowerFace: Float32Array;
  /** Per chart row, the distance from the Y axis to the torso's back; 0 above the torso. */
  backRadii: Float32Array;
}

/** Samples a square field whose first rows and columns are those of the head chart. */
export function sampleHairChart(field: Float32Array, x: number, y: number, z: number): number {
  const row = getChartRow(Math.sqrt(x * x + z * z), y);
  return sampleField(field, Math.sqrt(field.length), getChartColumn(Math.atan2(x, z)), row);
}

/** Returns the distance of a point from the skin along its ray of the head chart. */
export function measureSkinHeight(body: BodySurface, x: number, y: number, z: number): number {
  return Math.sqrt(x * x + (y > 0 ? y * y : 0) + z * z) - sampleHairChart(body.skullRadii, x, y, z);
}

/** Draws a mesh into the depth buffer `depths`, and its `vertexValues` into `values`. */
export function drawDepths(
  project: GridCamera['project'],
  { positions, indices }: { positions: ArrayLike<number>; indices: ArrayLike<number> },
  depths: Float32Array,
  shading?: { vertexValues: ArrayLike<number>; values: Float32Array },
): void {
  const points = new Float32Array((positions.length / 3) * 2);
  const attributes = new Float32Array(points.length);
  for (let vertex = 0; vertex < positions.length / 3; vertex++) {
    const offset = 3 * vertex;
    const point = project(positions[offset], positions[offset + 1], positions[offset + 2]);
    points[2 * vertex] = point.column;
    points[2 * vertex + 1] = point.row;
    attributes[2 * vertex] = point.depth;
    attributes[2 * vertex + 1] = shading?.vertexValues[vertex] ?? 0;
  }
  rasterizeMesh(
    { points, indices, attributes },
    GRID_SIZE,
    GRID_SIZE,
    (start, end, first, steps) => {
      for (let cell = start; cell < end; cell++) {
        const depth = first[0] + steps[0] * (cell - start);
        if (depth <= depths[cell]) continue;
        depths[cell] = depth;
        if (shading) shading.values[cell] = first[1] + steps[1] * (cell - start);
      }
    },
  );
}

export function measureBodySurface(
  { asset, head: { positions } }: FittedPortrait,
  project: GridCamera['project'],
): BodySurface {
  const backRadii = new Float32Array(HAIR_ROW_COUNT);
  const vertexValues = asset.parts.map((part, vertex) => {
    const [y, z] = [positions[3 * vertex + 1], positions[3 * vertex + 2]];
    if (part !== HEAD_PART.torso) {
      return Number(y < HAIR.browY && z > HAIR.faceMinZ && asset.neckWeights[vertex] < 128);
    }
    const row = Math.floor(getChartRow(1, y));
    if (row < HAIR_ROW_COUNT) backRadii[row] = Math.max(backRadii[row], -z);
    return 0;
  });
  for (let row = CHART_SIZE / 2; row < HAIR_ROW_COUNT; row++) {
    backRadii[row] = Math.max(backRadii[row], backRadii[row - 1]);
  }
  const depths = new Float32Array(GRID_SIZE ** 2).fill(NO_DEPTH);
  const values = new Float32Array(depths.length);
  drawDepths(project, { positions, indices: asset.indices }, depths, { vertexValues, values });
  const distances = measureDistances(
    createField(GRID_SIZE, (cell) => Number(depths[cell] > NO_DEPTH)),
  );
  return {
    skullRadii: measureSkullRadii(asset, positions),
    depths,
    distances,
    lowerFace: values,
    backRadii,
  };
}
