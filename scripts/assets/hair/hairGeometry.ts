import type { HairMesh } from '../../../src/core/hair/hairMesh';
import { clamp, smoothstep } from '../../../src/core/math';
import type { HairTriangle, HairVertex } from './tessellate';
import type { HairVisibility } from './visibility';

/** The exposure of a surface that faces the key light. */
const FULL_EXPOSURE = 0.78;
const MIN_DIFFUSE_LIGHT = 0.1;

/** Hanging strands reflect a ring of light where the normal's Y is about `normalY`. */
const SHEEN = { normalY: 0.48, width: 0.17 };

function computeSheen({ position, normal }: HairVertex): number {
  const outward = position.clone().setY(Math.max(0, position.y - 0.3)).normalize();
  const smoothNormal = outward.addScaledVector(normal, Math.sign(normal.dot(outward))).normalize();
  return Math.exp(-(((smoothNormal.y - SHEEN.normalY) / SHEEN.width) ** 2));
}

/** Returns a sort key that is larger for outer layers and for the front, which most views see. */
function computeLayerOrder(triangle: HairTriangle): number {
  return triangle.reduce((sum, { position: { x, y, z } }) => sum + Math.hypot(x, Math.max(0, y), z) + 0.3 * z, 0);
}

/** Returns the visible triangles with their baked lighting. */
export function createHairMesh({ solidTriangles, edgeTriangles, exposures}: HairVisibility, gloss: number): HairMesh {
  const listCorners = (triangles: Set<HairTriangle>, sign: number): HairVertex[] =>
    [...triangles].sort((first, second) => sign * (computeLayerOrder(first) - computeLayerOrder(second))).flat();
  const [solidCorners, edgeCorners] = [listCorners(solidTriangles, -1), listCorners(edgeTriangles, 1)];
  const vertices = [...new Set([...solidCorners, ...edgeCorners])];
  const indexByVertex = new Map(vertices.map((vertex, index) => [vertex, index]));
  const getLight = (vertex: HairVertex): number => clamp((exposures.get(vertex)! / FULL_EXPOSURE) ** 1.2, MIN_DIFFUSE_LIGHT, 1);

  return {
    positions: Float32Array.from(vertices.flatMap(({ position }) => position.toArray())),
    uvs: Uint16Array.from(vertices.flatMap(({ uv }) => uv.toArray()), (value) => Math.round(65535 * clamp(value, 0, 1))),
    diffuseLight: Uint8Array.from(vertices, (vertex) => 255 * getLight(vertex)),
    sheenLight: Uint8Array.from(vertices, (vertex) => 255 * gloss * computeSheen(vertex) * smoothstep(0.2, 0.9, getLight(vertex))),
    solidIndices: Uint16Array.from(solidCorners, (vertex) => indexByVertex.get(vertex)!),
    edgeIndices: Uint16Array.from(edgeCorners, (vertex) => indexByVertex.get(vertex)!),
  };
}
