import { Vector3 } from 'three';
import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import { computeFalloff, createRange } from './curves';
import { createJawVertex } from './jaw';
import { triangulateGrid, type TexturedFace } from './surface';

const ROOT = new Vector3(0, -0.745, 0.42);
const RADII = new Vector3(0.2, 0.095, 0.47);

/** Returns the tongue's upper surface: a quarter of an ellipsoid with a central groove. */
export function createTongue(): TexturedFace[] {
  const rows = createRange(-0.3, 1.54, 9).map((lengthAngle) =>
    createRange(-1.9, 1.9, 11).map((sectionAngle) => {
      const girth = Math.cos(lengthAngle) ** 0.7;
      const groove = 0.14 * computeFalloff(sectionAngle / 0.3);
      const direction = new Vector3(
        girth * Math.sin(sectionAngle),
        girth * (Math.cos(sectionAngle) - groove),
        Math.sin(lengthAngle),
      );
      const vertex = createJawVertex(direction.clone().multiply(RADII).add(ROOT));
      vertex.deltas.tongueOut.set(0, 0.06, 0.4);
      return {
        vertex,
        texel: mapToAtlas(ATLAS_TILES.tongue, 0.5 + direction.x / 2, (direction.z + 0.3) / 1.3),
      };
    }),
  );
  return triangulateGrid(rows, 'mouthInterior');
}
