import { Vector2, Vector3 } from 'three';
import { computeVertexNormals } from '../../../src/core/mesh/normals';
import type { TriangleMesh } from '../makehuman/triangulate';

export interface HairVertex {
  position: Vector3;
  normal: Vector3;
  uv: Vector2;
}

export type HairTriangle = HairVertex[];

/** An edge is split if its length and its distance from the curved surface both exceed these. */
const MIN_EDGE_LENGTH = 0.17;
const MAX_CHORD_ERROR = 0.007;

/** Returns the offset from the middle of an edge to the surface that its two normals imply. */
function computeChordOffset(start: HairVertex, end: HairVertex): Vector3 {
  const edge = end.position.clone().sub(start.position);
  return edge
    .clone()
    .projectOnVector(end.normal)
    .sub(edge.projectOnVector(start.normal))
    .divideScalar(8);
}

/** Returns the triangles of `mesh` at `points`, subdivided where they would look faceted. */
export function tessellateHair(
  points: Vector3[],
  { uvs, indices, sourceIndices }: Omit<TriangleMesh, 'positions'>,
): HairTriangle[] {
  const weldIndices = sourceIndices.map((sourceIndex) => sourceIndices.indexOf(sourceIndex));
  const normals = computeVertexNormals(
    Float32Array.from(points.flatMap((point) => point.toArray())),
    indices,
    weldIndices,
  );
  const vertices = points.map((position, index) => ({
    position,
    normal: new Vector3().fromArray(normals, 3 * index),
    uv: new Vector2().fromArray(uvs, 2 * index),
  }));
  const midpointIndices = new Map<string, number>();

  function getMidpointIndex(startIndex: number, endIndex: number): number {
    const key = [startIndex, endIndex].sort().join();
    const [start, end] = [vertices[startIndex], vertices[endIndex]];
    const index =
      midpointIndices.get(key) ??
      vertices.push({
        position: start.position
          .clone()
          .lerp(end.position, 0.5)
          .add(computeChordOffset(start, end)),
        normal: start.normal.clone().add(end.normal).normalize(),
        uv: start.uv.clone().lerp(end.uv, 0.5),
      }) - 1;
    midpointIndices.set(key, index);
    return index;
  }

  // The criterion depends on the edge alone, so adjacent triangles split alike and leave no crack.
  function splitTriangle(corners: number[]): HairTriangle[] {
    const lengths = corners.map((index, corner) => {
      const [start, end] = [vertices[index], vertices[corners[(corner + 1) % 3]]];
      return computeChordOffset(start, end).length() > MAX_CHORD_ERROR
        ? start.position.distanceTo(end.position)
        : 0;
    });
    const maxLength = Math.max(...lengths);
    if (maxLength < MIN_EDGE_LENGTH) return [corners.map((index) => vertices[index])];
    const [start, end, apex] = [0, 1, 2].map(
      (offset) => corners[(lengths.indexOf(maxLength) + offset) % 3],
    );
    const middle = getMidpointIndex(start, end);
    return [...splitTriangle([start, middle, apex]), ...splitTriangle([middle, end, apex])];
  }

  return Array.from({ length: indices.length / 3 }, (_, index) =>
    splitTriangle([...indices.subarray(3 * index, 3 * index + 3)]),
  ).flat();
}
