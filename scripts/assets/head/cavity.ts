import { smoothstep } from '../../../src/core/math';
import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import { findBoundaryLoops, listVertices, type Face, type TexturedFace } from './surface';

/** The distance from the lips that the cavity's tile covers, from V = 0 to V = 1. */
const TILE_DEPTH = 0.3;

const PALATE_Y = -0.55;

/** Lowers the cavity's roof, which in the base mesh almost touches the skin beside the nose. */
export function lowerPalate(faces: readonly Face[]): void {
  for (const { position } of listVertices(faces.filter(({ part }) => part === 'mouthInterior'))) {
    const height = Math.max(0, position.y - PALATE_Y);
    position.y -= 0.8 * height;
    position.z -= 0.08 * smoothstep(0, 0.12, height);
  }
}

/** MakeHuman's `mouth-open` pulls the middle of the palate down in front of the incisors. */
export function detachPalateFromJaw(faces: readonly Face[]): void {
  for (const vertex of listVertices(faces.filter(({ part }) => part === 'mouthInterior'))) {
    if (vertex.position.y < PALATE_Y - 0.01) continue;
    vertex.jawWeight = 0;
    for (const [name, delta] of Object.entries(vertex.deltas)) {
      if (/^(jaw|mouthClose|mouthLowerDown)/.test(name)) delta.set(0, 0, 0);
    }
  }
}

/** Maps the mouth cavity by its distance from the lips, so that its tile can be a gradient. */
export function unwrapCavity(triangles: readonly Face[]): TexturedFace[] {
  const [lipLoop] = findBoundaryLoops(triangles);
  return triangles.map((triangle) => ({
    ...triangle,
    texels: triangle.vertices.map(({ position }) => {
      const distance = Math.min(...lipLoop.map((vertex) => vertex.position.distanceTo(position)));
      return mapToAtlas(ATLAS_TILES.cavity, 0.5 + position.x, Math.min(1, distance / TILE_DEPTH));
    }),
  }));
}
