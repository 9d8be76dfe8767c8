import { BufferGeometry, Color, Float32BufferAttribute, Vector3 } from 'three';
import { computeVertexNormals } from '../../core/mesh/normals';

export interface Finish {
  /** An sRGB hex triplet. */
  color: number;
  /** Both in [0, 1], as in glTF. */
  metalness: number;
  roughness: number;
  /** Replaces `color` at `point`. */
  getColor?(point: Vector3): Color;
  /** Returns the alpha at `point`. The default is 1. */
  getAlpha?(point: Vector3): number;
}

/** Rows with the same number of points; consecutive rows are joined by quads of either winding. */
export interface Surface {
  rows: Vector3[][];
  finish: Finish;
  /** By default the last point of a row is joined to its first. */
  isOpen?: boolean;
  /** Gives each quad its own normal. */
  isFaceted?: boolean;
}

export const GOLD: Finish = { color: 0xf5c451, metalness: 1, roughness: 0.25 };

/** Returns `getValue(ratio)` for `segmentCount + 1` ratios from 0 to 1. */
export function sampleRange<Value>(
  segmentCount: number,
  getValue: (ratio: number) => Value,
): Value[] {
  return Array.from({ length: segmentCount + 1 }, (_, index) => getValue(index / segmentCount));
}

/** Returns `getValue(angle, index)` for `count` angles, in radians, that divide a turn evenly. */
export function sampleCircle<Value>(
  count: number,
  getValue: (angle: number, index: number) => Value,
): Value[] {
  return Array.from({ length: count }, (_, index) =>
    getValue((2 * Math.PI * index) / count, index),
  );
}

/** Returns `count` points of the ellipse with the two given semi-axes. */
export function createRing(
  center: Vector3,
  firstAxis: Vector3,
  secondAxis: Vector3,
  count: number,
): Vector3[] {
  return sampleCircle(count, (angle) =>
    center
      .clone()
      .addScaledVector(firstAxis, Math.cos(angle))
      .addScaledVector(secondAxis, Math.sin(angle)),
  );
}

/** Returns a tube along `path`, with one radius or one per point. */
export function createTube(
  path: Vector3[],
  radii: number | number[],
  finish: Finish,
  sideCount = 6,
): Surface {
  const normal = new Vector3(0.31, 0.57, 0.76);
  const rows = path.map((center, index) => {
    const tangent = (path[index + 1] ?? center).clone().sub(path[index - 1] ?? center);
    const radius = typeof radii === 'number' ? radii : radii[index];
    const axis = normal.projectOnPlane(tangent).normalize().clone().multiplyScalar(radius);
    return createRing(center, axis, tangent.normalize().cross(axis), sideCount);
  });
  return { rows, finish };
}

export function createSphere(center: Vector3, radius: number, finish: Finish): Surface {
  const angles = sampleRange(5, (ratio) => Math.PI * (0.01 + 0.98 * ratio));
  return createTube(
    angles.map((angle) => center.clone().setY(center.y + radius * Math.cos(angle))),
    angles.map((angle) => radius * Math.sin(angle)),
    finish,
    8,
  );
}

/** Returns the closed prism between the convex polygon `corners` and its copy moved by `extrusion`. */
export function createPrism(corners: Vector3[], extrusion: Vector3, finish: Finish): Surface {
  const movedCorners = corners.map((corner) => corner.clone().add(extrusion));
  return {
    rows: [
      corners.map(() => corners[0]),
      corners,
      movedCorners,
      corners.map(() => movedCorners[0]),
    ],
    finish,
    isFaceted: true,
  };
}

/** Returns `surfaces` and their mirror images in the YZ plane. */
export function addMirrorImages(surfaces: Surface[]): Surface[] {
  return surfaces.flatMap((surface) => [
    surface,
    {
      ...surface,
      rows: surface.rows.map((row) => row.map(({ x, y, z }) => new Vector3(-x, y, z))),
    },
  ]);
}

/** Returns one geometry with the attributes that `createSolidMesh` shades. */
export function mergeSurfaces(surfaces: Surface[]): BufferGeometry {
  const positions: number[] = [];
  const colors: number[] = [];
  const finishes: number[] = [];
  const indices: number[] = [];
  for (const { rows, finish, isOpen, isFaceted } of surfaces) {
    const color = new Color(finish.color);
    const addVertex = (point: Vector3): number => {
      const { r, g, b } = finish.getColor?.(point) ?? color;
      colors.push(r, g, b, finish.getAlpha?.(point) ?? 1);
      finishes.push(finish.metalness, finish.roughness);
      return positions.push(point.x, point.y, point.z) / 3 - 1;
    };
    const points = rows.flat();
    const sharedVertices = isFaceted ? null : points.map(addVertex);
    const addTriangle = (...corners: number[]): void => {
      const [a, b, c] = corners.map((corner) => points[corner]);
      if (a.equals(b) || b.equals(c) || c.equals(a)) return;
      for (const corner of corners)
        indices.push(sharedVertices?.[corner] ?? addVertex(points[corner]));
    };
    const width = rows[0].length;
    for (let current = width; current < points.length; current++) {
      const isLast = (current + 1) % width === 0;
      if (isLast && isOpen) continue;
      const next = current + 1 - (isLast ? width : 0);
      addTriangle(current - width, next - width, next);
      addTriangle(current - width, next, current);
    }
  }
  const position = new Float32BufferAttribute(positions, 3);
  const normals = computeVertexNormals(position.array as Float32Array, Uint16Array.from(indices));
  return new BufferGeometry()
    .setAttribute('position', position)
    .setAttribute('normal', new Float32BufferAttribute(normals, 3))
    .setAttribute('color', new Float32BufferAttribute(colors, 4))
    .setAttribute('finish', new Float32BufferAttribute(finishes, 2))
    .setIndex(indices);
}
