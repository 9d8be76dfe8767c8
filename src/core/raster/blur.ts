/** The intermediate field of `blurField`. Allocating it costs as much as a pass. */
let rowsBlurred = new Float32Array(0);

/** Box-filters each row of the square `source` into `target`. */
function blurRows(source: Float32Array, target: Float32Array, size: number, radius: number): void {
  const scale = 1 / (2 * radius + 1);
  const lastColumn = size - 1;
  for (let row = 0; row < size; row++) {
    const start = row * size;
    let sum = source[start] * radius;
    for (let column = 0; column < radius; column++) sum += source[start + column];
    for (let column = 0; column < size; column++) {
      const entering =
        source[start + (column + radius > lastColumn ? lastColumn : column + radius)];
      target[start + column] = (sum + entering) * scale;
      // One dependent addition per cell, since its latency bounds the loop.
      sum += entering - source[start + (column < radius ? 0 : column - radius)];
    }
  }
}

/** Box-filters each column, one row at a time so that memory is read in order. */
function blurColumns(
  source: Float32Array,
  target: Float32Array,
  size: number,
  radius: number,
): void {
  const scale = 1 / (2 * radius + 1);
  const sums = new Float64Array(size);
  for (let row = -radius; row < radius; row++) {
    const start = Math.max(0, row) * size;
    for (let column = 0; column < size; column++) sums[column] += source[start + column];
  }
  for (let row = 0; row < size; row++) {
    const enteringStart = Math.min(size - 1, row + radius) * size;
    const leavingStart = Math.max(0, row - radius) * size;
    for (let column = 0; column < size; column++) {
      const sum = sums[column] + source[enteringStart + column];
      target[row * size + column] = sum * scale;
      sums[column] = sum - source[leavingStart + column];
    }
  }
}

/**
 * Returns the square, row-major `field` after `passCount` box filters of `radius` cells, with
 * clamped edges. Two or three passes approximate a Gaussian.
 */
export function blurField(field: Float32Array, radius: number, passCount = 1): Float32Array {
  const size = Math.sqrt(field.length) | 0;
  if (rowsBlurred.length < field.length) rowsBlurred = new Float32Array(field.length);
  const blurred = new Float32Array(field.length);
  for (let pass = 0; pass < passCount; pass++) {
    blurRows(pass === 0 ? field : blurred, rowsBlurred, size, radius);
    blurColumns(rowsBlurred, blurred, size, radius);
  }
  return blurred;
}
