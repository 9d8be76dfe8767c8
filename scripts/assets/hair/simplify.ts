import { MeshoptSimplifier } from 'meshoptimizer';
import type { HairTriangle } from './tessellate';

/** In head space units; about one pixel of a video frame. */
const MAX_ERROR = 0.004;

/** Head space units of error per unit of texture coordinate. */
const UV_WEIGHT = 1;

/** Returns `triangles` after every edge collapse that stays within `MAX_ERROR`. */
export async function simplifyHair(triangles: HairTriangle[]): Promise<HairTriangle[]> {
  const vertices = [...new Set(triangles.flat())];
  const indexByVertex = new Map(vertices.map((vertex, index) => [vertex, index]));
  await MeshoptSimplifier.ready;
  const [indices] = MeshoptSimplifier.simplifyWithAttributes(
    Uint32Array.from(triangles.flat(), (vertex) => indexByVertex.get(vertex)!),
    Float32Array.from(vertices.flatMap(({ position }) => position.toArray())),
    3,
    Float32Array.from(vertices.flatMap(({ uv }) => uv.toArray())),
    2,
    [UV_WEIGHT, UV_WEIGHT],
    null,
    0,
    MAX_ERROR,
    ['ErrorAbsolute'],
  );
  return Array.from({ length: indices.length / 3 }, (_, index) =>
    Array.from(indices.subarray(3 * index, 3 * index + 3), (vertexIndex) => vertices[vertexIndex]),
  );
}
