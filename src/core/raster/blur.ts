/** Box-filters each row of the square `source` and writes the transposed result to `target`. */
function blurRows(source: Float32Array, target: Float32Array, size: number, radius: number): void {
  const scale = 1 / (2 * radius + 1);
  const lastColumn = size - 1;
  for (let row = 0; row < size; row++) {
    const start = row * size;
    let sum = source[start] * radius;
    for (let column = 0; column < radius; column++) sum += source[start + column];
    for (let column = 0; column < size; column++) {
      sum += source[start + (column + radius > lastColumn ? lastColumn : column + radius)];
      target[column * size + row] = sum * scale;
      sum -= source[start + (column < radius ? 0 : column - radius)];
    }
  }
}

/**
 * Returns the square, row-major `field` after `passCount` box filters of `radius` cells, with
 * clamped edges. Two or three passes approximate a Gaussian.
 */
export function blurField(field: Float32Array, radius: number, passCount = 1): Float32Array {
  const size = Math.sqrt(field.length);
  const transposed = new Float32Array(field.length);
  const blurred = new Float32Array(field.length);
  for (let pass = 0; pass < passCount; pass++) {
    blurRows(pass === 0 ? field : blurred, transposed, size, radius);
    blurRows(transposed, blurred, size, radius);
  }
  return blurred;
}
