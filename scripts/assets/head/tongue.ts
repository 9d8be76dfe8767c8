import { SplineCurve, Vector2, Vector3 } from 'three';
import { lerp, smoothstep } from '../../../src/core/math';
import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import { computeFalloff, createRange } from './curves';
import { createJawVertex } from './jaw';
import { triangulateGrid, type TexturedFace } from './surface';

function createCenterLine(depths: number[], heights: number[]): SplineCurve {
  return new SplineCurve(depths.map((z, index) => new Vector2(z, heights[index])));
}

/** The centre line from the root to the tip, at rest and at `tongueOut` = 1, with the jaw closed. */
const REST_LINE = createCenterLine(
  [0.36, 0.55, 0.7, 0.82, 0.91],
  [-0.74, -0.71, -0.705, -0.71, -0.715],
);
const EXTENDED_LINE = createCenterLine(
  [0.6, 0.9, 1.08, 1.18, 1.21],
  [-0.7, -0.64, -0.63, -0.695, -0.815],
);

/** Distance by which the tongue sinks into the floor of the mouth at `jawOpen` = 1. */
const OPEN_JAW_DROP = 0.05;

/** `lengthRatio` runs from the root (0) to the tip (1); `sectionAngle` is 0 on the upper midline. */
function computeSurfacePoint(
  line: SplineCurve,
  lengthRatio: number,
  sectionAngle: number,
): Vector3 {
  const [center, tangent] = [line.getPoint(lengthRatio), line.getTangent(lengthRatio)];
  const girth = Math.sqrt(1 - lengthRatio ** 7);
  const groove = 0.25 * computeFalloff(sectionAngle / 0.3);
  const height =
    girth * lerp(0.07, 0.03, smoothstep(0, 0.5, lengthRatio)) * (Math.cos(sectionAngle) - groove);
  return new Vector3(
    girth * lerp(0.23, 0.16, lengthRatio) * Math.sin(sectionAngle),
    center.y + height * tangent.x,
    center.x - height * tangent.y,
  );
}

/** Returns the tongue: a flattened tube with a central groove and a round tip. */
export function createTongue(): TexturedFace[] {
  const rows = createRange(0, Math.PI / 2, 13).map((lengthAngle) =>
    createRange(-Math.PI, Math.PI, 17).map((sectionAngle) => {
      const lengthRatio = Math.sin(lengthAngle);
      const vertex = createJawVertex(computeSurfacePoint(REST_LINE, lengthRatio, sectionAngle));
      vertex.deltas.jawOpen.y -= OPEN_JAW_DROP * lengthRatio;
      vertex.deltas.tongueOut = computeSurfacePoint(EXTENDED_LINE, lengthRatio, sectionAngle).sub(
        vertex.position,
      );
      return {
        vertex,
        texel: mapToAtlas(ATLAS_TILES.tongue, (1 + Math.sin(sectionAngle)) / 2, lengthRatio),
      };
    }),
  );
  return triangulateGrid(rows, 'mouthInterior');
}
