import { CatmullRomCurve3, Quaternion, Vector2, Vector3 } from 'three';
import { clamp, lerp, smoothstep } from '../../../src/core/math';
import type { TriangleMesh } from '../makehuman/triangulate';

/** Returns the new position of each vertex of `mesh`. Lengths are in head space units. */
export type Reshape = (points: Vector3[], mesh: TriangleMesh) => Vector3[];

const DOWN = new Vector3(0, -1, 0);

/** Ratio of depth to width of a horizontal section through the hair. */
const SECTION_ASPECT = 1.3;

/** A triangle whose vertices are all here has no area, so it is omitted as invisible. */
const COLLAPSED_POINT = new Vector3(0, 1, 0);

const MAX_RIBBON_WIDTH = 0.02;

const ROUND_OUTLINE = { center: new Vector3(0, 0.45, -0.08), radii: new Vector3(1.08, 1.15, 1.22) };

const BRAID_SOURCE = { startY: -0.65, endY: -5 };
const BRAID_PATH = new CatmullRomCurve3(
  [
    [0.05, -0.55, -0.8],
    [0.3, -0.95, -0.7],
    [0.72, -1.2, -0.25],
    [0.76, -1.55, 0.2],
    [0.66, -1.95, 0.42],
  ].map((point) => new Vector3(...point)),
);

/** Long hair hangs vertically below `startY`, at `lengthRatio` of its source length. */
const LONG_CUT = { startY: -0.45, lengthRatio: 0.235 };

/** Returns true below the nape, where only a ponytail or a braid reaches. */
function isInTail({ y, z }: Vector3): boolean {
  return y < -1.05 && z < -0.7;
}

function listNeighbors({ indices, sourceIndices }: TriangleMesh): number[][] {
  const neighbors = Array.from(sourceIndices, (): number[] => []);
  indices.forEach((index, corner) => {
    const start = corner - (corner % 3);
    neighbors[index].push(...indices.subarray(start, start + 3).filter((other) => other !== index));
  });
  return neighbors;
}

/** Returns the vertices of every connected component that contains a seed. */
function selectConnectedVertices(
  mesh: TriangleMesh,
  isSeed: (index: number) => boolean,
): Set<number> {
  const neighbors = listNeighbors(mesh);
  const selected = new Set([...neighbors.keys()].filter(isSeed));
  for (const index of selected) neighbors[index].forEach((neighbor) => selected.add(neighbor));
  return selected;
}

/** Uncovers the right eye: rotates the fringe by `angle` radians about Y and raises it by `lift`. */
export function sweepFringe(angle: number, lift: number): Reshape {
  return (points) =>
    points.map(({ x, y, z }) => {
      const azimuth = Math.atan2(x * SECTION_ASPECT, z);
      const radius = Math.hypot(x * SECTION_ASPECT, z);
      const weight = smoothstep(0.65, 0.3, azimuth) * smoothstep(-2.2, -0.2, azimuth);
      const sweptAzimuth =
        azimuth -
        angle * weight * smoothstep(0.85, -0.05, y) * lerp(1, 0.65, smoothstep(0, -0.8, y));
      const height = y + lift * weight * smoothstep(0.8, 0, y) * smoothstep(0.2, 0.8, z);
      return new Vector3(
        (radius * Math.sin(sweptAzimuth)) / SECTION_ASPECT,
        height,
        radius * Math.cos(sweptAzimuth),
      );
    });
}

/** Collapses the strands that are modelled as narrow ribbons beside the face; they alias. */
export const removeLooseStrands: Reshape = (points, mesh) => {
  const neighbors = listNeighbors(mesh);
  const isNarrow = (index: number): boolean =>
    neighbors[index].some(
      (neighbor) => points[neighbor].distanceTo(points[index]) < MAX_RIBBON_WIDTH,
    );
  const wideVertices = selectConnectedVertices(mesh, (index) => !isNarrow(index));
  const frontVertices = selectConnectedVertices(mesh, (index) => points[index].z > -0.3);
  const tail = selectConnectedVertices(mesh, (index) => isInTail(points[index]));
  const isRibbon = (index: number): boolean =>
    frontVertices.has(index) && (tail.has(index) || !wideVertices.has(index));
  return points.map((point, index) => (isRibbon(index) ? COLLAPSED_POINT : point));
};

/** Collapses the overlaid cards, leaving the shells: the components with a vertex that passes `isShellUv`. */
export function removeCards(isShellUv: (u: number, v: number) => boolean): Reshape {
  return (points, mesh) => {
    const shell = selectConnectedVertices(mesh, (index) =>
      isShellUv(mesh.uvs[2 * index], mesh.uvs[2 * index + 1]),
    );
    return points.map((point, index) => (shell.has(index) ? point : COLLAPSED_POINT));
  };
}

/** Moves the outer part of the hair towards `ROUND_OUTLINE`. */
export const roundOutline: Reshape = (points) => {
  const offsets = points.map((point) =>
    point.clone().sub(ROUND_OUTLINE.center).divide(ROUND_OUTLINE.radii),
  );
  return offsets.map((offset, index) => {
    const nearby = offsets.filter((other) => other.angleTo(offset) < 0.3);
    const meanRadius = nearby.reduce((sum, other) => sum + other.length(), 0) / nearby.length;
    const { y, z } = points[index];
    // The hairline, which descends towards the back, stays on the skin.
    const weight = smoothstep(-0.15, 0.4, y - 0.8 * Math.max(z, -0.4));
    return offset
      .clone()
      .multiplyScalar(lerp(1, 1 / meanRadius, weight))
      .multiply(ROUND_OUTLINE.radii)
      .add(ROUND_OUTLINE.center);
  });
};

/** Shortens the braid and lays it over the left shoulder, where the front view shows it. */
export const bendBraid: Reshape = (points, mesh) => {
  const tail = selectConnectedVertices(mesh, (index) => isInTail(points[index]));
  return points.map((point, index) => {
    if (!tail.has(index)) return point;
    const ratio = clamp(
      (point.y - BRAID_SOURCE.startY) / (BRAID_SOURCE.endY - BRAID_SOURCE.startY),
      0,
      1,
    );
    const axisZ = lerp(-0.88, -1.16, smoothstep(0, 0.45, ratio));
    return new Vector3(point.x - 0.04, 0, 1.3 * (point.z - axisZ))
      .multiplyScalar(0.52)
      .applyQuaternion(new Quaternion().setFromUnitVectors(DOWN, BRAID_PATH.getTangentAt(ratio)))
      .add(BRAID_PATH.getPointAt(ratio));
  });
};

/** Shortens the ponytail and curves it to the right of the neck, where the front view shows it. */
export const bendPonytail: Reshape = (points, mesh) => {
  const tail = selectConnectedVertices(mesh, (index) => isInTail(points[index]));
  return points.map((point, index) => {
    if (!tail.has(index)) return point;
    const bend = smoothstep(0.6, -1.8, point.y);
    return new Vector3(
      point.x - 0.8 * bend,
      point.y + 0.25 * Math.max(0, 0.3 - point.y),
      point.z + 0.4 * bend,
    );
  });
};

/** Replaces hair that follows the back down to the waist with shoulder-length waves. */
export const shortenLongHair: Reshape = (points, mesh) => {
  const neighbors = listNeighbors(mesh);
  const getUv = (index: number): Vector2 => new Vector2().fromArray(mesh.uvs, 2 * index);

  /** Follows the strand, which runs along V, up to the height `LONG_CUT.startY`. */
  function traceStrand(index: number): { root: Vector3; length: number } {
    const getSlope = (neighbor: number): number => getUv(neighbor).sub(getUv(index)).normalize().y;
    const parentIndex = neighbors[index].reduce((best, neighbor) =>
      getSlope(neighbor) < getSlope(best) ? neighbor : best,
    );
    const [point, parent] = [points[index], points[parentIndex]];
    if (parent.y < LONG_CUT.startY) {
      const { root, length } = traceStrand(parentIndex);
      return { root, length: length + point.distanceTo(parent) };
    }
    const root = point.clone().lerp(parent, (LONG_CUT.startY - point.y) / (parent.y - point.y));
    return { root, length: point.distanceTo(root) };
  }

  // The overlaid cards use the right part of the image. Without them the style is one layer.
  const shell = selectConnectedVertices(mesh, (index) => getUv(index).x < 0.55);
  return points.map((point, index) => {
    if (!shell.has(index)) return COLLAPSED_POINT;
    if (point.y >= LONG_CUT.startY)
      return point.clone().setX(point.x * lerp(1, 1.12, smoothstep(-0.3, 0.9, point.y)));
    const { root, length } = traceStrand(index);
    const azimuth = Math.atan2(root.x, -root.z);
    const drop = length * LONG_CUT.lengthRatio * (1 + 0.03 * Math.sin(9 * azimuth));
    const wave =
      0.035 * Math.sin(6 * drop + 1.5 * Math.sin(3 * azimuth)) * smoothstep(0, 0.4, drop);
    const spread = 1 + 0.12 * drop - 0.11 * drop ** 2 + wave;
    return new Vector3(root.x * spread, root.y - drop, root.z * spread);
  });
};

/** Rewrites `mesh.uvs` so that the shortened shell spans the whole image, at an even density. */
export const unwrapLongHair: Reshape = (points, { uvs }) => {
  const indices = [...points.keys()].filter((index) => points[index] !== COLLAPSED_POINT);
  const [maxU, maxV] = [0, 1].map((axis) =>
    Math.max(...indices.map((index) => uvs[2 * index + axis])),
  );
  for (const index of indices) {
    uvs[2 * index] /= maxU;
    uvs[2 * index + 1] = Math.sqrt(Math.max(0, uvs[2 * index + 1]) / maxV);
  }
  return points;
};
