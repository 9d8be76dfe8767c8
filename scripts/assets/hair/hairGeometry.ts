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
  const outward = position
    .clone()
    .setY(Math.max(0, position.y - 0.3))
    .normalize();
  const smoothNormal = outward.addScaledVector(normal, Math.sign(normal.dot(outward))).normalize();
  return Math.exp(-(((smoothNormal.y - SHEEN.normalY) / SHEEN.width) ** 2));
}

/** Returns the visible triangles with their baked lighting. */
export function createHairMesh({ passes, exposures }: HairVisibility, gloss: number): HairMesh {
  const vertices = [...new Set(Object.values(passes).flat(2))];
  const indexByVertex = new Map(vertices.map((vertex, index) => [vertex, index]));
  const listIndices = (triangles: HairTriangle[]): Uint16Array =>
    Uint16Array.from(triangles.flat(), (vertex) => indexByVertex.get(vertex)!);
  const getLight = (vertex: HairVertex): number =>
    clamp((exposures.get(vertex)! / FULL_EXPOSURE) ** 1.2, MIN_DIFFUSE_LIGHT, 1);

  return {
    positions: Float32Array.from(vertices.flatMap(({ position }) => position.toArray())),
    uvs: Uint16Array.from(
      vertices.flatMap(({ uv }) => uv.toArray()),
      (value) => Math.round(65535 * clamp(value, 0, 1)),
    ),
    diffuseLight: Uint8Array.from(vertices, (vertex) => 255 * getLight(vertex)),
    sheenLight: Uint8Array.from(
      vertices,
      (vertex) => 255 * gloss * computeSheen(vertex) * smoothstep(0.2, 0.9, getLight(vertex)),
    ),
    opaqueIndices: listIndices(passes.opaque),
    cutoutIndices: listIndices(passes.cutout),
    blendedIndices: listIndices(passes.blended),
  };
}
