export interface IndexedSurface {
  positions: number[];
  indices: number[];
}

/** A function that is negative inside a volume and about as steep as the distance to it. */
export type ImplicitVolume = (x: number, y: number, z: number) => number;

export interface Bounds {
  min: readonly number[];
  max: readonly number[];
}

/** The part of a sampled distance that is skipped, since the function may overestimate it. */
const SKIP_RATIO = 0.3;

/** Samples `volume` with X fastest. The outermost nodes count as outside. */
function sampleVolume(
  volume: ImplicitVolume,
  min: readonly number[],
  [countX, countY, countZ]: number[],
  cellSize: number,
): Float32Array {
  const values = new Float32Array(countX * countY * countZ).fill(cellSize);
  for (let k = 1; k < countZ - 1; k++) {
    for (let j = 1; j < countY - 1; j++) {
      const start = (k * countY + j) * countX;
      for (let i = 1; i < countX - 1;) {
        const value = volume(min[0] + i * cellSize, min[1] + j * cellSize, min[2] + k * cellSize);
        const stepCount = Math.min(3, Math.max(1, ((SKIP_RATIO * Math.abs(value)) / cellSize) | 0));
        for (const end = Math.min(countX - 1, i + stepCount); i < end; i++)
          values[start + i] = value;
      }
    }
  }
  return values;
}

/** Returns the closed surface of `volume` inside `bounds`, by naive surface nets (Gibson). */
export function extractSurface(
  volume: ImplicitVolume,
  { min, max }: Bounds,
  cellSize: number,
): IndexedSurface {
  const counts = min.map((start, axis) => Math.ceil((max[axis] - start) / cellSize) + 1);
  const values = sampleVolume(volume, min, counts, cellSize);
  const strides = [1, counts[0], counts[0] * counts[1]];
  const cornerOffsets = Array.from({ length: 8 }, (_, corner) =>
    strides.reduce((sum, stride, axis) => sum + stride * ((corner >> axis) & 1), 0),
  );
  const cellVertices = new Int32Array(values.length);
  const { positions, indices }: IndexedSurface = { positions: [], indices: [] };

  /** Adds the mean of the cell's edge crossings, and a quad per crossed edge at its first corner. */
  function addCell(node: number, coordinates: number[]): void {
    const vertex = (cellVertices[node] = positions.length / 3);
    const sums = [0, 0, 0];
    let crossingCount = 0;
    for (let corner = 0; corner < 7; corner++) {
      for (let axis = 0; axis < 3; axis++) {
        if ((corner >> axis) & 1) continue;
        const start = values[node + cornerOffsets[corner]];
        const end = values[node + cornerOffsets[corner] + strides[axis]];
        if (start < 0 === end < 0) continue;
        for (let other = 0; other < 3; other++) sums[other] += (corner >> other) & 1;
        sums[axis] += start / (start - end);
        crossingCount++;
        if (corner > 0) continue;
        const firstStride = strides[(axis + (start < 0 ? 1 : 2)) % 3];
        const secondStride = strides[(axis + (start < 0 ? 2 : 1)) % 3];
        const opposite = cellVertices[node - firstStride - secondStride];
        indices.push(vertex, cellVertices[node - firstStride], opposite);
        indices.push(vertex, opposite, cellVertices[node - secondStride]);
      }
    }
    for (let axis = 0; axis < 3; axis++) {
      positions.push(min[axis] + (coordinates[axis] + sums[axis] / crossingCount) * cellSize);
    }
  }

  const countInside = (node: number): number =>
    Number(values[node] < 0) +
    Number(values[node + strides[1]] < 0) +
    Number(values[node + strides[2]] < 0) +
    Number(values[node + strides[1] + strides[2]] < 0);
  for (let k = 0; k < counts[2] - 1; k++) {
    for (let j = 0; j < counts[1] - 1; j++) {
      let node = j * strides[1] + k * strides[2];
      for (let i = 0, leftCount = 0; i < counts[0] - 1; i++, node++) {
        const rightCount = countInside(node + 1);
        if ((leftCount + rightCount) % 8 !== 0) addCell(node, [i, j, k]);
        leftCount = rightCount;
      }
    }
  }
  return { positions, indices };
}

/** Moves the `stride` values of each vertex of a closed surface by `weight` towards its neighbours'. */
export function relaxValues(
  values: number[],
  stride: number,
  indices: ArrayLike<number>,
  weight: number,
): void {
  const sums = new Float32Array(values.length);
  const counts = new Uint8Array(values.length / stride);
  for (let corner = 0; corner < indices.length; corner++) {
    const vertex = indices[corner];
    const next = indices[corner % 3 === 2 ? corner - 2 : corner + 1];
    for (let axis = 0; axis < stride; axis++)
      sums[stride * vertex + axis] += values[stride * next + axis];
    counts[vertex]++;
  }
  for (let offset = 0; offset < values.length; offset++) {
    values[offset] += weight * (sums[offset] / counts[(offset / stride) | 0] - values[offset]);
  }
}
