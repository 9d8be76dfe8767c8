import { CatmullRomCurve3, Quaternion, Vector2, Vector3 } from 'three';
import { clamp, lerp, smoothstep } from '../../../src/core/math';
import type { TriangleMesh } from '../makehuman/triangulate';

/** Returns the new position of each vertex of `mesh`. Lengths are in head space units. */
export type Reshape = (points: Vector3[], mesh: TriangleMesh) => Vector3[];

const DOWN = new Vector3(0, -1, 0);

/** Ratio of depth to width of a horizontal section through the hair. */
const SECTION_ASPECT = 1.3;

/** A connected component that reaches below this height is part of a ponytail or a braid. */
const TAIL_MAX_Y = -1.05;

const BRAID_SOURCE = { startY: -0.65, endY: -5 };
const BRAID_PATH = new CatmullRomCurve3(
  [[0.05, -0.55, -0.8], [0.3, -0.95, -0.7], [0.72, -1.2, -0.25], [0.76, -1.55, 0.2], [0.62, -2.08, 0.42]].map((point) => new Vector3(...point)),
);

/** Long hair hangs vertically below `startY`, at `lengthRatio` of its source length. */
const LONG_CUT = { startY: -0.45, lengthRatio: 0.255 };

function listNeighbors({ indices, sourceIndices }: TriangleMesh): number[][] {
  const neighbors = Array.from(sourceIndices, (): number[] => []);
  indices.forEach((index, corner) => {
    const start = corner - (corner % 3);
    neighbors[index].push(...indices.subarray(start, start + 3).filter((other) => other !== index));
  });
  return neighbors;
}

function selectTailVertices(points: Vector3[], mesh: TriangleMesh): Set<number> {
  const neighbors = listNeighbors(mesh);
  const tail = new Set([...points.keys()].filter((index) => points[index].y < TAIL_MAX_Y));
  for (const index of tail) neighbors[index].forEach((neighbor) => tail.add(neighbor));
  return tail;
}

/** Uncovers the right eye: rotates the fringe by `angle` radians about Y and raises it by `lift`. */
export function sweepFringe(angle: number, lift: number): Reshape {
  return (points) =>
    points.map(({ x, y, z }) => {
      const azimuth = Math.atan2(x * SECTION_ASPECT, z);
      const radius = Math.hypot(x * SECTION_ASPECT, z);
      const weight = smoothstep(0.65, 0.3, azimuth) * smoothstep(-2.2, -0.2, azimuth);
      const sweptAzimuth = azimuth - angle * weight * smoothstep(0.85, -0.05, y) * lerp(1, 0.65, smoothstep(0, -0.8, y));
      const height = y + lift * weight * smoothstep(0.8, 0, y) * smoothstep(0.2, 0.8, z);
      return new Vector3((radius * Math.sin(sweptAzimuth)) / SECTION_ASPECT, height, radius * Math.cos(sweptAzimuth));
    });
}

/** Shortens the braid and lays it over the left shoulder, where the front view shows it. */
export const bendBraid: Reshape = (points, mesh) => {
  const tail = selectTailVertices(points, mesh);
  return points.map((point, index) => {
    if (!tail.has(index)) return point;
    const ratio = clamp((point.y - BRAID_SOURCE.startY) / (BRAID_SOURCE.endY - BRAID_SOURCE.startY), 0, 1);
    const axisZ = lerp(-0.88, -1.16, smoothstep(0, 0.45, ratio));
    return new Vector3(point.x - 0.04, 0, 1.3 * (point.z - axisZ))
      .multiplyScalar(0.62)
      .applyQuaternion(new Quaternion().setFromUnitVectors(DOWN, BRAID_PATH.getTangentAt(ratio)))
      .add(BRAID_PATH.getPointAt(ratio));
  });
};

/** Shortens the ponytail and curves it to the right of the neck, where the front view shows it. */
export const bendPonytail: Reshape = (points, mesh) => {
  const tail = selectTailVertices(points, mesh);
  return points.map((point, index) => {
    if (!tail.has(index)) return point;
    const bend = smoothstep(0.6, -1.8, point.y);
    return new Vector3(point.x - 0.68 * bend, point.y + 0.2 * Math.max(0, 0.3 - point.y), point.z + 0.4 * bend);
  });
};

/** Replaces hair that follows the back down to the waist with shoulder-length waves. */
export const shortenLongHair: Reshape = (points, mesh) => {
  const neighbors = listNeighbors(mesh);
  const getUv = (index: number): Vector2 => new Vector2().fromArray(mesh.uvs, 2 * index);

  /** Follows the strand, which runs along V, up to the height `LONG_CUT.startY`. */
  function traceStrand(index: number): { root: Vector3; length: number } {
    const getSlope = (neighbor: number): number => getUv(neighbor).sub(getUv(index)).normalize().y;
    const parentIndex = neighbors[index].reduce((best, neighbor) => (getSlope(neighbor) < getSlope(best) ? neighbor : best));
    const [point, parent] = [points[index], points[parentIndex]];
    if (parent.y < LONG_CUT.startY) {
      const { root, length } = traceStrand(parentIndex);
      return { root, length: length + point.distanceTo(parent) };
    }
    const root = point.clone().lerp(parent, (LONG_CUT.startY - point.y) / (parent.y - point.y));
    return { root, length: point.distanceTo(root) };
  }

  return points.map((point, index) => {
    if (point.y >= LONG_CUT.startY) return point;
    const { root, length } = traceStrand(index);
    const azimuth = Math.atan2(root.x, -root.z);
    const drop = length * LONG_CUT.lengthRatio * (1 + 0.03 * Math.sin(9 * azimuth));
    const wave = 0.035 * Math.sin(6 * drop + 1.5 * Math.sin(3 * azimuth)) * smoothstep(0, 0.4, drop);
    const spread = 1 + 0.12 * drop - 0.11 * drop ** 2 + wave;
    return new Vector3(root.x * spread, root.y - drop, root.z * spread);
  });
};
