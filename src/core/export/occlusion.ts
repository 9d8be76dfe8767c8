import type { Point3 } from '../mesh/controls';

/** Side length of the depth map in samples, and in head space units at the origin. */
const MAP_SIZE = 224;
const MAP_EXTENT = 4.8;

/** Surfaces that are closer than this along the view do not hide each other. */
const DEPTH_TOLERANCE = 0.004;

export const TRIANGLE_FLAG = {
  /** Hides what is behind it. */
  occluder: 1,
  /** May be omitted when it is hidden. */
  occludee: 2,
} as const;

/** A single-sided mesh must enclose a volume, because its back faces count as occluders. */
export interface OcclusionMesh {
  positions: Float32Array;
  indices: Uint16Array;
  /** A combination of `TRIANGLE_FLAG` per triangle. */
  flags: Uint8Array;
  isDoubleSided: boolean;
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
    const scale = ((MAP_SIZE / MAP_EXTENT) * distance) / (distance - depth);
    points[offset] = MAP_SIZE / 2 + x * scale;
    points[offset + 1] = MAP_SIZE / 2 + y * scale;
    points[offset + 2] = depth;
  }
  return points;
}

/**
 * Scans the projected triangle at the offsets `a`, `b` and `c` of `points`. `write` stores its depth
 * in `depths`. `test` returns whether it is in front of `depths` at any corner of a cell it touches.
 */
function scanTriangle(
  mode: 'write' | 'test',
  depths: Float32Array,
  points: Float32Array,
  a: number,
  b: number,
  c: number,
): boolean {
  const margin = mode === 'test' ? 1 : 0;
  const minX = Math.ceil(Math.min(points[a], points[b], points[c])) - margin;
  const maxX = Math.floor(Math.max(points[a], points[b], points[c])) + margin;
  const minY = Math.ceil(Math.min(points[a + 1], points[b + 1], points[c + 1])) - margin;
  const maxY = Math.floor(Math.max(points[a + 1], points[b + 1], points[c + 1])) + margin;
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
      if (depth + margin * DEPTH_TOLERANCE <= depths[y * MAP_SIZE + x]) continue;
      if (mode === 'test') return true;
      depths[y * MAP_SIZE + x] = depth;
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

/** Returns, per mesh, 1 for each triangle that may be visible from `eye` and 0 for the others. */
export function findVisibleTriangles(meshes: OcclusionMesh[], eye: Point3): Uint8Array[] {
  const depths = new Float32Array(MAP_SIZE * MAP_SIZE).fill(-Infinity);
  const projections = meshes.map(({ positions, indices, flags }) => {
    const points = projectPositions(positions, eye);
    for (let triangle = 0; triangle < flags.length; triangle++) {
      if (!(flags[triangle] & TRIANGLE_FLAG.occluder)) continue;
      const start = 3 * triangle;
      scanTriangle(
        'write',
        depths,
        points,
        3 * indices[start],
        3 * indices[start + 1],
        3 * indices[start + 2],
      );
    }
    return points;
  });
  return meshes.map(({ indices, flags, isDoubleSided }, meshIndex) =>
    flags.map((triangleFlags, triangle) => {
      if (!(triangleFlags & TRIANGLE_FLAG.occludee)) return 1;
      const points = projections[meshIndex];
      const a = 3 * indices[3 * triangle];
      const b = 3 * indices[3 * triangle + 1];
      const c = 3 * indices[3 * triangle + 2];
      const isFacing = isDoubleSided || computeDoubleArea(points, a, b, c) > 0;
      return Number(isFacing && scanTriangle('test', depths, points, a, b, c));
    }),
  );
}
