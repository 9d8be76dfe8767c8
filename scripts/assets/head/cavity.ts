import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import { findBoundaryLoops, type Face, type TexturedFace } from './surface';

/** The distance from the lips that the cavity's tile covers, from V = 0 to V = 1. */
const TILE_DEPTH = 0.3;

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
