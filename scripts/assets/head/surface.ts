import { Triangle, Vector2, Vector3 } from 'three';
import type { HEAD_PART } from '../../../src/core/mesh/headAsset';
import { ASSET_TARGET_NAMES, type AssetTargetName } from '../../../src/core/mesh/morphEntries';
import { MORPH_TARGET_NAMES, type MorphWeights } from '../../../src/data/morphTargets';

export interface Vertex {
  position: Vector3;
  deltas: Record<AssetTargetName, Vector3>;
  eyelidWeight: number;
  lashWeight: number;
  /** 1 on the lower lip and the chin, and 0 on the upper lip. */
  jawWeight: number;
}

export interface Face {
  /** Counter-clockwise. Faces share `Vertex` objects, also across UV seams. */
  vertices: Vertex[];
  part: keyof typeof HEAD_PART;
}

export interface TexturedFace extends Face {
  /** Atlas coordinates in pixels, one per vertex. */
  texels: Vector2[];
}

export function createVertex(position: Vector3): Vertex {
  const deltas = Object.fromEntries(ASSET_TARGET_NAMES.map((name) => [name, new Vector3()]));
  return {
    position,
    deltas: deltas as Vertex['deltas'],
    eyelidWeight: 0,
    lashWeight: 0,
    jawWeight: 0,
  };
}

export function interpolateVertices(start: Vertex, end: Vertex, ratio: number): Vertex {
  const vertex = createVertex(start.position.clone().lerp(end.position, ratio));
  for (const name of ASSET_TARGET_NAMES) {
    vertex.deltas[name].lerpVectors(start.deltas[name], end.deltas[name], ratio);
  }
  for (const name of ['eyelidWeight', 'lashWeight', 'jawWeight'] as const) {
    vertex[name] = start[name] + (end[name] - start[name]) * ratio;
  }
  return vertex;
}

export function computePosedPosition(vertex: Vertex, weights: MorphWeights): Vector3 {
  const position = vertex.position.clone();
  for (const name of MORPH_TARGET_NAMES)
    position.addScaledVector(vertex.deltas[name], weights[name] ?? 0);
  return position;
}

export function listVertices(faces: readonly Face[]): Vertex[] {
  return [...new Set(faces.flatMap((face) => face.vertices))];
}

/** Returns the directed edges of the polygon `corners`. */
export function listEdges<Corner>(corners: readonly Corner[]): [Corner, Corner][] {
  return corners.map((corner, index) => [corner, corners[(index + 1) % corners.length]]);
}

/** Returns `compute` with one cached result per undirected edge. */
export function memoizeByEdge<Result>(
  compute: (start: Vertex, end: Vertex) => Result,
): (start: Vertex, end: Vertex) => Result {
  const results = new Map<Vertex, Map<Vertex, Result>>();
  return (start, end) => {
    if (results.get(end)?.has(start)) return results.get(end)!.get(start)!;
    const row = results.get(start) ?? new Map<Vertex, Result>();
    if (!row.has(end)) results.set(start, row.set(end, compute(start, end)));
    return row.get(end)!;
  };
}

/** Returns, for each vertex, the end vertices of its outgoing edges. */
export function mapSuccessors(faces: readonly Face[]): Map<Vertex, Vertex[]> {
  const successors = new Map(listVertices(faces).map((vertex) => [vertex, [] as Vertex[]]));
  for (const [start, end] of faces.flatMap((face) => listEdges(face.vertices)))
    successors.get(start)!.push(end);
  return successors;
}

/** Returns the vertices around each hole, in the winding order of a face that would fill it. */
export function findBoundaryLoops(faces: readonly Face[]): Vertex[][] {
  const successors = mapSuccessors(faces);
  const nextVertices = new Map<Vertex, Vertex>();
  for (const [start, ends] of successors) {
    for (const end of ends) if (!successors.get(end)!.includes(start)) nextVertices.set(end, start);
  }
  const loops: Vertex[][] = [];
  for (const firstVertex of nextVertices.keys()) {
    const loop = [firstVertex];
    while (nextVertices.get(loop.at(-1)!) !== firstVertex)
      loop.push(nextVertices.get(loop.at(-1)!)!);
    loop.forEach((vertex) => nextVertices.delete(vertex));
    loops.push(loop);
  }
  return loops;
}

export function computeMeanPosition(positions: readonly Vector3[]): Vector3 {
  return positions
    .reduce((sum, position) => sum.add(position), new Vector3())
    .divideScalar(positions.length);
}

/** Splits each quad along its shorter diagonal, which preserves mirror symmetry. */
export function triangulateFaces(faces: readonly Face[]): Face[] {
  return faces.flatMap(({ vertices, part }) => {
    if (vertices.length === 3) return [{ vertices, part }];
    const [a, b, c, d] = vertices;
    const isFirstShorter = a.position.distanceTo(c.position) < b.position.distanceTo(d.position);
    return [
      { vertices: [a, b, isFirstShorter ? c : d], part },
      { vertices: [c, d, isFirstShorter ? a : b], part },
    ];
  });
}

/** Returns angle-weighted vertex normals of `triangles` in the pose `weights`. */
export function computeNormals(
  triangles: readonly Face[],
  weights: MorphWeights = {},
): Map<Vertex, Vector3> {
  const normals = new Map(listVertices(triangles).map((vertex) => [vertex, new Vector3()]));
  for (const { vertices } of triangles) {
    const corners = vertices.map((vertex) => computePosedPosition(vertex, weights));
    const faceNormal = Triangle.getNormal(corners[0], corners[1], corners[2], new Vector3());
    corners.forEach((corner, index) => {
      const [first, second] = [1, 2].map((step) => corners[(index + step) % 3].clone().sub(corner));
      normals.get(vertices[index])!.addScaledVector(faceNormal, first.angleTo(second));
    });
  }
  normals.forEach((normal) => normal.normalize());
  return normals;
}

export interface GridNode {
  vertex: Vertex;
  texel: Vector2;
}

/** Triangulates `rows`, which face the viewer when they run downwards and their nodes rightwards. */
export function triangulateGrid(rows: readonly GridNode[][], part: Face['part']): TexturedFace[] {
  return rows.slice(1).flatMap((lowerRow, rowIndex) =>
    lowerRow.slice(1).flatMap((lowerRight, columnIndex) => {
      const [upperLeft, upperRight] = rows[rowIndex].slice(columnIndex);
      return [
        [upperLeft, lowerRow[columnIndex], lowerRight],
        [upperLeft, lowerRight, upperRight],
      ].map((nodes) => ({
        part,
        vertices: nodes.map((node) => node.vertex),
        texels: nodes.map((node) => node.texel),
      }));
    }),
  );
}
