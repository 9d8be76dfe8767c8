import type { Point } from '../../types/layout';
import { blurField } from './blur';

// A field is a square, row-major `Float32Array`. Cell centres are at integer coordinates.

/** Returns the bilinear sample of `field`, which has `size` cells per side, with clamped edges. */
export function sampleField(field: Float32Array, size: number, x: number, y: number): number {
  const limit = size - 1.001;
  const clampedX = x > 0 ? (x < limit ? x : limit) : 0;
  const clampedY = y > 0 ? (y < limit ? y : limit) : 0;
  const column = clampedX | 0;
  const row = clampedY | 0;
  const ratioX = clampedX - column;
  const cell = row * size + column;
  const top = field[cell] + (field[cell + 1] - field[cell]) * ratioX;
  const bottom = field[cell + size] + (field[cell + size + 1] - field[cell + size]) * ratioX;
  return top + (bottom - top) * (clampedY - row);
}

export function createField(
  size: number,
  computeValue: (cell: number, column: number, row: number) => number,
): Float32Array {
  const field = new Float32Array(size * size);
  for (let row = 0, cell = 0; row < size; row++) {
    for (let column = 0; column < size; column++, cell++) {
      field[cell] = computeValue(cell, column, row);
    }
  }
  return field;
}

/** Returns a field that is 1 inside any of `polygons` and 0 elsewhere. */
export function fillPolygons(size: number, polygons: Point[][]): Float32Array {
  const field = new Float32Array(size * size);
  for (const polygon of polygons) {
    for (let row = 0; row < size; row++) {
      const crossings: number[] = [];
      let start = polygon[polygon.length - 1];
      for (const end of polygon) {
        if (start.y > row !== end.y > row) {
          const x = start.x + ((row - start.y) * (end.x - start.x)) / (end.y - start.y);
          crossings.push(row * size + Math.min(size, Math.max(0, Math.ceil(x))));
        }
        start = end;
      }
      crossings.sort((first, second) => first - second);
      for (let index = 0; index < crossings.length; index += 2) {
        field.fill(1, crossings[index], crossings[index + 1]);
      }
    }
  }
  return field;
}

/** A blurred weight under this is the rounding error of the running sum. */
const MIN_WEIGHT_SUM = 1e-4;

/** Returns the sums of `field` times `weights` over blocks of 2×2 cells. */
function sumBlocks(field: Float32Array, weights: Float32Array | null, size: number): Float32Array {
  const sums = new Float32Array(field.length / 4);
  for (let row = 0, cell = 0; row < size; row++) {
    const start = (row >> 1) * (size >> 1);
    for (let column = 0; column < size; column++, cell++) {
      sums[start + (column >> 1)] += weights ? field[cell] * weights[cell] : field[cell];
    }
  }
  return sums;
}

/** Divides `field` in place, and returns it. A cell whose divisor is not positive becomes 0. */
function divideField(field: Float32Array, divisors: Float32Array): Float32Array {
  for (let cell = 0; cell < field.length; cell++)
    field[cell] = divisors[cell] > 0 ? field[cell] / divisors[cell] : 0;
  return field;
}

/** Returns `field` under `weights`, over the bilinear enlargement of `coarse`, which has half its `size`. */
function blendWithUpsampled(
  field: Float32Array,
  weights: Float32Array,
  coarse: Float32Array,
  size: number,
): Float32Array {
  const blended = new Float32Array(field.length);
  const coarseSize = size >> 1;
  for (let row = 0, cell = 0; row < size; row++) {
    const near = (row >> 1) * coarseSize;
    const far = Math.max(0, Math.min(coarseSize - 1, (row >> 1) + (row & 1 ? 1 : -1))) * coarseSize;
    let value = 0.75 * coarse[near] + 0.25 * coarse[far];
    let previous = value;
    for (let column = 1; column <= coarseSize; column++, cell += 2) {
      const next =
        column < coarseSize ? 0.75 * coarse[near + column] + 0.25 * coarse[far + column] : value;
      const left = 0.75 * value + 0.25 * previous;
      const right = 0.75 * value + 0.25 * next;
      blended[cell] = left + (field[cell] - left) * Math.min(1, weights[cell]);
      blended[cell + 1] = right + (field[cell + 1] - right) * Math.min(1, weights[cell + 1]);
      previous = value;
      value = next;
    }
  }
  return blended;
}

/**
 * Returns `channels` with the cells whose weight is under 1 interpolated from the others, by
 * push-pull over an image pyramid. The side length must be a power of two.
 */
export function inpaintFields(channels: Float32Array[], weights: Float32Array): Float32Array[] {
  const size = Math.sqrt(weights.length) | 0;
  if (size === 1) return channels;
  const weightSums = sumBlocks(weights, null, size);
  const coarseChannels = channels.map((channel) =>
    divideField(sumBlocks(channel, weights, size), weightSums),
  );
  for (let cell = 0; cell < weightSums.length; cell++)
    weightSums[cell] = Math.min(1, weightSums[cell] / 2);
  return inpaintFields(coarseChannels, weightSums).map((coarse, channelIndex) =>
    blendWithUpsampled(channels[channelIndex], weights, coarse, size),
  );
}

/** Returns the means of `channels` under `weights` within about `radius` cells, inpainted elsewhere. */
export function extendFields(
  channels: Float32Array[],
  weights: Float32Array,
  radius: number,
): Float32Array[] {
  const weightSums = blurField(weights, radius, 2);
  const products = new Float32Array(weights.length);
  const means = channels.map((channel) => {
    for (let cell = 0; cell < products.length; cell++)
      products[cell] = channel[cell] * weights[cell];
    return divideField(blurField(products, radius, 2), weightSums);
  });
  for (let cell = 0; cell < weightSums.length; cell++) {
    weightSums[cell] = weightSums[cell] < MIN_WEIGHT_SUM ? 0 : Math.min(1, 2 * weightSums[cell]);
  }
  return inpaintFields(means, weightSums);
}

/** Returns 1 for the cells of `field` above 0.5 that are connected to a positive cell of `seeds`. */
export function selectConnectedCells(field: Float32Array, seeds: Float32Array): Float32Array {
  const size = Math.sqrt(field.length);
  const selection = new Float32Array(field.length);
  const stack: number[] = [];
  const visitCell = (cell: number): void => {
    if (cell < 0 || cell >= field.length || selection[cell] === 1 || field[cell] <= 0.5) return;
    selection[cell] = 1;
    stack.push(cell);
  };
  for (let cell = 0; cell < field.length; cell++) if (seeds[cell] > 0) visitCell(cell);
  for (let cell = stack.pop(); cell !== undefined; cell = stack.pop()) {
    if (cell % size > 0) visitCell(cell - 1);
    if (cell % size < size - 1) visitCell(cell + 1);
    visitCell(cell - size);
    visitCell(cell + size);
  }
  return selection;
}
