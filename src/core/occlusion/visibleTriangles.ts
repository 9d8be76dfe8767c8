import type { Point3 } from '../generation/shape/controls';
import type { Sheet } from './sheets';

/** Side length of the depth map in cells. */
const MAP_SIZE = 256;

/** Side length of a cell in head space units. */
export const DEPTH_CELL_SIZE = 0.019;

export interface Occluder {
  positions: Float32Array;
  sheets: Sheet[];
}

export interface Occludee {
  positions: Float32Array;
  indices: Uint16Array;
  isDoubleSided: boolean;
  /** Non-zero for a vertex that leaves its position. Its triangles always count as visible. */
  deformationWeights?: Uint8Array;
}

interface DepthMap {
  depths: Float32Array;
  /** Per cell, the last sheet whose outline crossed it. */
  outlineIds: Uint16Array;
  /** The sheet that is being written. */
  sheetId: number;
}

/** Returns each vertex as X and Y in the depth map, and a depth that grows towards `eye`. */
function projectPositions(positions: Float32Array, eye: Point3): Float32Array {
  const axisDistance = Math.hypot(eye.x, eye.z);
  const distance = Math.hypot(axisDistance, eye.y);
  const [yawSine, yawCosine] = [eye.x / axisDistance, eye.z / axisDistance];
  const [pitchSine, pitchCosine] = [eye.y / distance, axisDistance / distance];
  const points = new Float32Array(positions.length);
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset] * yawCosine - positions[offset + 2] * yawSine;
    const z = positions[offset] * yawSine + positions[offset + 2] * yawCosine;
    const y = positions[offset + 1] * pitchCosine - z * pitchSine;
    const depth = positions[offset + 1] * pitchSine + z * pitchCosine;
    const scale = distance / (distance - depth) / DEPTH_CELL_SIZE;
    points[offset] = MAP_SIZE / 2 + x * scale;
    points[offset + 1] = MAP_SIZE / 2 + y * scale;
    points[offset + 2] = depth;
  }
  return points;
}

/**
 * Scans the triangle at the offsets `a`, `b` and `c` of `points`. `write` stores its depth in the
 * cells whose centres it covers. `test` returns whether it is in front in any cell that it touches.
 */
function scanTriangle(
  mode: 'write' | 'test',
  { depths, outlineIds, sheetId }: DepthMap,
  points: Float32Array,
  a: number,
  b: number,
  c: number,
): boolean {
  const margin = mode === 'test' ? 0.5 : 0;
  const minX = Math.ceil(Math.min(points[a], points[b], points[c]) - margin);
  const maxX = Math.floor(Math.max(points[a], points[b], points[c]) + margin);
  const minY = Math.ceil(Math.min(points[a + 1], points[b + 1], points[c + 1]) - margin);
  const maxY = Math.floor(Math.max(points[a + 1], points[b + 1], points[c + 1]) + margin);
  const area = computeDoubleArea(points, a, b, c);
  if (minX < 0 || minY < 0 || maxX >= MAP_SIZE || maxY >= MAP_SIZE || area === 0) return true;

  // Gradients of the barycentric weights of `b` and `c`.
  const stepBX = (points[c + 1] - points[a + 1]) / area;
  const stepBY = (points[a] - points[c]) / area;
  const stepCX = (points[a + 1] - points[b + 1]) / area;
  const stepCY = (points[b] - points[a]) / area;
  const minB = -margin * (Math.abs(stepBX) + Math.abs(stepBY));
  const minC = -margin * (Math.abs(stepCX) + Math.abs(stepCY));
  const maxSum = 1 + margin * (Math.abs(stepBX + stepCX) + Math.abs(stepBY + stepCY));
  const depthA = points[a + 2];
  const riseB = points[b + 2] - depthA;
  const riseC = points[c + 2] - depthA;
  const maxRise = Math.max(0, riseB, riseC);
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      const weightB = (x - points[a]) * stepBX + (y - points[a + 1]) * stepBY;
      const weightC = (x - points[a]) * stepCX + (y - points[a + 1]) * stepCY;
      if (weightB < minB || weightC < minC || weightB + weightC > maxSum) continue;
      const depth = depthA + Math.min(maxRise, weightB * riseB + weightC * riseC);
      const cell = y * MAP_SIZE + x;
      if (depth < depths[cell] - DEPTH_CELL_SIZE * margin) continue;
      if (mode === 'test') return true;
      if (outlineIds[cell] !== sheetId) depths[cell] = depth;
    }
  }
  return false;
}

/** Returns twice the signed area, which is positive for a front face. */
function computeDoubleArea(points: Float32Array, a: number, b: number, c: number): number {
  return (
    (points[b] - points[a]) * (points[c + 1] - points[a + 1]) -
    (points[c] - points[a]) * (points[b + 1] - points[a + 1])
  );
}

/** Writes the cells that `sheet` covers completely, so that no gap beside it is missed. */
function writeSheet(map: DepthMap, points: Float32Array, { indices, edges }: Sheet): void {
  map.sheetId++;
  for (const edge of edges) {
    const start = 3 * edge[0];
    const end = 3 * edge[1];
    const isInterior =
      computeDoubleArea(points, start, end, 3 * edge[2]) *
        computeDoubleArea(points, start, end, 3 * edge[3]) <
      0;
    if (isInterior) continue;
    const deltaX = points[end] - points[start];
    const deltaY = points[end + 1] - points[start + 1];
    const stepCount = 1 + Math.ceil(3 * (Math.abs(deltaX) + Math.abs(deltaY)));
    for (let step = 0; step <= stepCount; step++) {
      const x = Math.round(points[start] + (deltaX * step) / stepCount);
      const y = Math.round(points[start + 1] + (deltaY * step) / stepCount);
      map.outlineIds[y * MAP_SIZE + x] = map.sheetId;
    }
  }
  for (let start = 0; start < indices.length; start += 3) {
    scanTriangle(
      'write',
      map,
      points,
      3 * indices[start],
      3 * indices[start + 1],
      3 * indices[start + 2],
    );
  }
}

/** Returns, per occludee, 1 for each triangle that may be visible from `eye` and 0 for the others. */
export function findVisibleTriangles(
  occluders: Occluder[],
  occludees: Occludee[],
  eye: Point3,
): Uint8Array[] {
  const depths = new Float32Array(MAP_SIZE * MAP_SIZE).fill(-Infinity);
  const map = { depths, outlineIds: new Uint16Array(depths.length), sheetId: 0 };
  for (const { positions, sheets } of occluders) {
    const points = projectPositions(positions, eye);
    for (const sheet of sheets) writeSheet(map, points, sheet);
  }
  return occludees.map(({ positions, indices, isDoubleSided, deformationWeights: weights }) => {
    const points = projectPositions(positions, eye);
    const flags = new Uint8Array(indices.length / 3);
    for (let triangle = 0; triangle < flags.length; triangle++) {
      const a = 3 * indices[3 * triangle];
      const b = 3 * indices[3 * triangle + 1];
      const c = 3 * indices[3 * triangle + 2];
      const isFacing = isDoubleSided || computeDoubleArea(points, a, b, c) > 0;
      const isDeformed = weights && weights[a / 3] + weights[b / 3] + weights[c / 3] > 0;
      flags[triangle] = Number(
        isDeformed || (isFacing && scanTriangle('test', map, points, a, b, c)),
      );
    }
    return flags;
  });
}
