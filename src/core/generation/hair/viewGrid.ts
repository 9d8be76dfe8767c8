import { sampleField } from '../../raster/field';
import { computeCameraRotation, mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';

// The view grid is an upright square of the camera's view space, with one scale for every face.

export const GRID_SIZE = 256;
export const CELLS_PER_UNIT = 40;
const ORIGIN_COLUMN = 127.5;
const ORIGIN_ROW = 112;

export const getGridColumn = (x: number): number => ORIGIN_COLUMN + x * CELLS_PER_UNIT;
export const getGridRow = (y: number): number => ORIGIN_ROW - y * CELLS_PER_UNIT;
export const getViewX = (column: number): number => (column - ORIGIN_COLUMN) / CELLS_PER_UNIT;
export const getViewY = (row: number): number => (ORIGIN_ROW - row) / CELLS_PER_UNIT;

export interface GridPoint {
  column: number;
  row: number;
  /** Z in view space; a greater value is nearer to the camera. */
  depth: number;
}

/** Projects a head space point. Every call overwrites the previous result. */
export type GridProjector = (x: number, y: number, z: number) => GridPoint;

export function createGridProjector(camera: PhotoCamera): GridProjector {
  const rotation = Float64Array.from(computeCameraRotation(camera));
  const { perspective } = camera;
  const point = { column: 0.5, row: 0.5, depth: 0.5 };
  return (x, y, z) => {
    point.depth = rotation[6] * x + rotation[7] * y + rotation[8] * z;
    const scale = 1 / Math.max(0.2, 1 - perspective * point.depth);
    point.column = getGridColumn((rotation[0] * x + rotation[2] * z) * scale);
    point.row = getGridRow((rotation[3] * x + rotation[4] * y + rotation[5] * z) * scale);
    return point;
  };
}

export function sampleGrid(field: Float32Array, { column, row }: GridPoint): number {
  return sampleField(field, GRID_SIZE, column, row);
}

/** Returns the crop coordinates of the grid's first cell, and their step along one row. */
export function getGridPlacement(camera: PhotoCamera): Pick<PhotoCamera, 'origin' | 'axisX'> {
  return {
    origin: mapViewToPhoto(camera, { x: getViewX(0), y: getViewY(0) }),
    axisX: { x: camera.axisX.x / CELLS_PER_UNIT, y: camera.axisX.y / CELLS_PER_UNIT },
  };
}

/** Returns the sum of `field` over a rectangle of view space, as an area in square units. */
export function measureArea(
  field: Float32Array,
  [minX, maxX]: readonly number[],
  [minY, maxY]: readonly number[],
): number {
  let sum = 0;
  for (let row = Math.ceil(getGridRow(maxY)); row < getGridRow(minY); row++) {
    for (let column = Math.ceil(getGridColumn(minX)); column < getGridColumn(maxX); column++) {
      sum += field[row * GRID_SIZE + column];
    }
  }
  return sum / CELLS_PER_UNIT ** 2;
}
