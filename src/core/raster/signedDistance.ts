/** Lowers each cell to the chamfer distance over the neighbours that precede it along `step`. */
function sweepDistances(distances: Float32Array, size: number, step: 1 | -1): void {
  const rowStep = step * size;
  for (let row = 1; row < size; row++) {
    let cell = step > 0 ? row * size + 1 : (size - row) * size - 2;
    for (let column = 2; column < size; column++, cell += step) {
      let distance = distances[cell];
      const previous = cell - rowStep;
      if (distances[cell - step] + 1 < distance) distance = distances[cell - step] + 1;
      if (distances[previous] + 1 < distance) distance = distances[previous] + 1;
      if (distances[previous - 1] + 1.4 < distance) distance = distances[previous - 1] + 1.4;
      if (distances[previous + 1] + 1.4 < distance) distance = distances[previous + 1] + 1.4;
      distances[cell] = distance;
    }
  }
}

/** Returns each cell's distance in cells from the 0.5 contour of `field`; positive above 0.5. */
export function computeSignedDistances(field: Float32Array): Float32Array {
  const size = Math.sqrt(field.length);
  const distances = new Float32Array(field.length).fill(size);
  const seedCrossing = (first: number, second: number): void => {
    const ratio = (0.5 - field[first]) / (field[second] - field[first]);
    distances[first] = Math.min(distances[first], ratio);
    distances[second] = Math.min(distances[second], 1 - ratio);
  };
  for (let row = 0; row < size - 1; row++) {
    for (let cell = row * size; cell < (row + 1) * size - 1; cell++) {
      const isInside = field[cell] > 0.5;
      if (isInside !== field[cell + 1] > 0.5) seedCrossing(cell, cell + 1);
      if (isInside !== field[cell + size] > 0.5) seedCrossing(cell, cell + size);
    }
  }
  sweepDistances(distances, size, 1);
  sweepDistances(distances, size, -1);
  for (let start = 0; start < field.length; start += size) {
    distances[start] = distances[start + 1];
    distances[start + size - 1] = distances[start + size - 2];
  }
  for (let cell = 0; cell < field.length; cell++) if (field[cell] <= 0.5) distances[cell] *= -1;
  return distances;
}
