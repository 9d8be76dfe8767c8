import type { IUniform } from 'three';
import { EDGE_COLUMN_COUNT, type ReliefModel } from '../../core/mesh/reliefModel';

/** Openings 0 and 1 are the left and the right eye, and 2 is the mouth. */
export const OPENING_SHADER_CHUNK = /* glsl */ `
// The centre's X and the half-width.
uniform vec2 openingSpans[3];
uniform vec3 openingEdges[${3 * EDGE_COLUMN_COUNT}];

float getSideRatio(int opening, float x) {
  return (x - openingSpans[opening].x) / openingSpans[opening].y;
}

// Returns the photographed heights of the lower edge, the upper edge and the biting edge.
vec3 getEdges(int opening, float x) {
  float column = acos(-clamp(getSideRatio(opening, x), -1.0, 1.0)) * ${(EDGE_COLUMN_COUNT - 1.001) / Math.PI};
  int index = opening * ${EDGE_COLUMN_COUNT} + int(column);
  return mix(openingEdges[index], openingEdges[index + 1], fract(column));
}

// Unlike smoothstep, it is defined for a start above its end.
float applyRamp(float start, float end, float value) {
  return smoothstep(0.0, 1.0, (value - start) / (end - start));
}
`;

export function createOpeningUniforms({ eyes, mouth }: ReliefModel): Record<string, IUniform> {
  const openings = [...eyes, mouth];
  return {
    openingSpans: {
      value: new Float32Array(openings.flatMap(({ centerX, halfWidth }) => [centerX, halfWidth])),
    },
    openingEdges: { value: new Float32Array(openings.flatMap(({ edges }) => edges)) },
  };
}
