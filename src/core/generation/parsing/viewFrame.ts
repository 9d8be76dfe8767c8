import { colors } from '../../../constants/theme';
import type { Point } from '../../../types/layout';
import type { Rgb } from '../../../types/model';
import { mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';
import { blurField } from '../../raster/blur';
import { sampleField, selectConnectedCells } from '../../raster/field';
import { computeLuma, type RgbaImage } from '../../raster/image';
import { sampleMask } from './parsedPhoto';

// The frame is an upright square of view space, with the same scale for every face.

/** Cells per side of every field of the frame. */
export const FRAME_SIZE = 256;
export const CELLS_PER_UNIT = 64;

const ORIGIN_COLUMN = (FRAME_SIZE - 1) / 2;
const ORIGIN_ROW = 120;

/** Photo samples per cell side. */
const TAP_COUNT = 3;

const FILL_COLOR = [1, 3, 5].map((start) => parseInt(colors.photoFill.slice(start, start + 2), 16));

/** Sum over the channels of the error that JPEG leaves in a flat colour. */
const FILL_TOLERANCE = 3.5;

/** The photo and its person mask, resampled to the frame. */
export interface ViewFrame {
  /** Red, green and blue in [0, 255]. */
  channels: Float32Array[];
  /** Standard deviation of the luma within each cell, relative to the cell's luma. */
  contrast: Float32Array;
  /** `contrast` averaged over 3×3 cells. */
  smoothContrast: Float32Array;
  /** 1 where the photo covers the cell. */
  photoArea: Float32Array;
  /** 1 where the crop shows its flat fill: beside a small photo, or through a transparent one. */
  padding: Float32Array;
  /** Person probability; 0 everywhere if there is no mask. */
  person: Float32Array;
  /** The cells on or near the person or the face. Analysis skips all others. */
  subjectCells: number[];
}

function getFrameColumn(x: number): number {
  return ORIGIN_COLUMN + x * CELLS_PER_UNIT;
}

export function getFrameRow(y: number): number {
  return ORIGIN_ROW - y * CELLS_PER_UNIT;
}

function getViewX(column: number): number {
  return (column - ORIGIN_COLUMN) / CELLS_PER_UNIT;
}

export function getViewY(row: number): number {
  return (ORIGIN_ROW - row) / CELLS_PER_UNIT;
}

export function mapViewToFrame({ x, y }: Point): Point {
  return { x: getFrameColumn(x), y: getFrameRow(y) };
}

/** Returns the value of the frame's `field` at the view space position `x`, `y`. */
export function sampleFrame(field: Float32Array, x: number, y: number): number {
  return sampleField(field, FRAME_SIZE, getFrameColumn(x), getFrameRow(y));
}

/** Returns a field that is 0 except on `subjectCells`. `x` and `y` are in view space. */
export function createSubjectField(
  { subjectCells }: ViewFrame,
  computeValue: (cell: number, x: number, y: number) => number,
): Float32Array {
  const field = new Float32Array(FRAME_SIZE * FRAME_SIZE);
  for (let index = 0; index < subjectCells.length; index++) {
    const cell = subjectCells[index];
    field[cell] = computeValue(
      cell,
      getViewX(cell % FRAME_SIZE),
      getViewY((cell / FRAME_SIZE) | 0),
    );
  }
  return field;
}

/** Returns the indices of the cells of `field` above 0.5. */
export function listCells(field: Float32Array): number[] {
  const cells: number[] = [];
  for (let cell = 0; cell < field.length; cell++) if (field[cell] > 0.5) cells.push(cell);
  return cells;
}

export function readCellColors({ channels }: ViewFrame, cells: number[]): Rgb[] {
  return cells.map((cell) => [channels[0][cell], channels[1][cell], channels[2][cell]]);
}

/** Moves the cells of the flat fill that surrounds the photo from `photoArea` to `padding`. */
function excludePadding({ channels, contrast, photoArea, padding, person }: ViewFrame): void {
  const isOutside = new Float32Array(photoArea.length);
  const isFill = new Float32Array(photoArea.length);
  for (let cell = 0; cell < photoArea.length; cell++) {
    let difference = contrast[cell] * 255;
    for (let channel = 0; channel < 3; channel++) {
      difference += Math.abs(channels[channel][cell] - FILL_COLOR[channel]);
    }
    isOutside[cell] = 1 - photoArea[cell];
    isFill[cell] = difference < FILL_TOLERANCE ? 1 : isOutside[cell];
  }
  const fillProximity = blurField(selectConnectedCells(isFill, isOutside), 1);
  for (let cell = 0; cell < padding.length; cell++) {
    if (fillProximity[cell] <= 0.01) continue;
    padding[cell] = photoArea[cell] * isFill[cell];
    photoArea[cell] = person[cell] = 0;
  }
}

export function createViewFrame(
  { data, width, height }: RgbaImage,
  personMask: Float32Array,
  camera: PhotoCamera,
  faceProximity: Float32Array,
): ViewFrame {
  const [red, green, blue, contrast, photoArea, padding, person] = Array.from(
    { length: 7 },
    () => new Float32Array(FRAME_SIZE * FRAME_SIZE),
  );
  const tapSpacing = Math.hypot(camera.axisX.x, camera.axisX.y) / CELLS_PER_UNIT / TAP_COUNT;
  const tapWeight = 1 / TAP_COUNT ** 2;
  for (let cell = 0; cell < red.length; cell++) {
    const viewPoint = {
      x: getViewX(cell % FRAME_SIZE),
      y: getViewY(Math.floor(cell / FRAME_SIZE)),
    };
    const { x, y } = mapViewToPhoto(camera, viewPoint);
    if (Math.min(x, y) <= tapSpacing || Math.max(x, y) >= 1 - tapSpacing) continue;
    let redSum = 0;
    let greenSum = 0;
    let blueSum = 0;
    let squaredLumaMean = 0;
    for (let tapY = -1; tapY <= 1; tapY++) {
      const rowStart = (((y + tapY * tapSpacing) * height) | 0) * width;
      for (let tapX = -1; tapX <= 1; tapX++) {
        const offset = (rowStart + (((x + tapX * tapSpacing) * width) | 0)) * 4;
        redSum += data[offset];
        greenSum += data[offset + 1];
        blueSum += data[offset + 2];
        squaredLumaMean +=
          computeLuma(data[offset], data[offset + 1], data[offset + 2]) ** 2 * tapWeight;
      }
    }
    red[cell] = redSum * tapWeight;
    green[cell] = greenSum * tapWeight;
    blue[cell] = blueSum * tapWeight;
    const luma = computeLuma(red[cell], green[cell], blue[cell]);
    contrast[cell] = Math.sqrt(Math.max(0, squaredLumaMean - luma * luma)) / (luma + 20);
    photoArea[cell] = 1;
    person[cell] = sampleMask(personMask, x, y);
  }
  const frame: ViewFrame = {
    channels: [red, green, blue],
    contrast,
    smoothContrast: blurField(contrast, 1),
    photoArea,
    padding,
    person,
    subjectCells: [],
  };
  excludePadding(frame);
  for (let cell = 0; cell < person.length; cell++) {
    if (photoArea[cell] === 1 && person[cell] + faceProximity[cell] > 0.05)
      frame.subjectCells.push(cell);
  }
  return frame;
}
