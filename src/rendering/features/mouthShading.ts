import { Vector3 } from 'three';
import { getControlIndex } from '../../core/generation/shape/controls';
import { lerp } from '../../core/math';
import { OPEN_SMILE_INDEX } from '../../core/mesh/morphEntries';
import { blendVertex } from '../morphTable';
import type { FeatureShading, HeadRig } from './headRig';

/** The mouth's points that outline its opening: both corners, the upper lip and the lower lip. */
const OPENING_POINT_INDICES = [0, 6, 11, 14];

/** The material is unlit, so the shadow of the lips on the teeth and the tongue is analytic. */
export const MOUTH_FRAGMENT_CHUNK = /* glsl */ `
uniform vec3 mouthOpening[4];
uniform float lipShadowWeight;

vec3 shadeMouth(vec3 color, vec3 point) {
  vec3 center = 0.5 * (mouthOpening[0] + mouthOpening[1]);
  vec3 halfAxis = mouthOpening[1] - center;
  float side = (point.x - center.x) / max(halfAxis.x, 0.01);
  float upperLipY = mix(mouthOpening[2].y, center.y, min(1.0, side * side * side * side)) + side * halfAxis.y;
  float gap = mouthOpening[2].y - mouthOpening[3].y;
  float depth = mouthOpening[2].z - point.z;
  float lipLight = mix(0.66, 1.0, smoothstep(-0.01, 0.045, upperLipY - point.y))
    * (1.0 - 0.42 * smoothstep(0.6, 1.05, abs(side)))
    * mix(0.7, 1.0, smoothstep(0.0, 0.09, gap))
    * (1.0 - 0.4 * smoothstep(0.09, 0.26, depth) * (1.0 - smoothstep(0.3, 0.9, abs(side)) * 0.6));
  float light = mix(1.0, lipLight, lipShadowWeight * smoothstep(-0.05, 0.04, depth))
    * mix(0.15, 1.0, smoothstep(0.0, 0.025, gap));
  // Light that the lips scatter is red.
  return color * pow(vec3(light), vec3(0.92, 1.04, 1.09));
}
`;

export function createMouthShading({
  asset,
  positions,
  morphTable,
  hasOwnTeeth,
}: HeadRig): FeatureShading {
  const vertices = OPENING_POINT_INDICES.map(
    (pointIndex) => asset.controlIndices[getControlIndex('mouth', pointIndex)],
  );
  const restPoints = vertices.map((vertex) => new Vector3().fromArray(positions, 3 * vertex));
  const uniforms = {
    mouthOpening: { value: new Float32Array(3 * vertices.length) },
    lipShadowWeight: { value: 1 },
  };
  const point = new Vector3();
  return {
    uniforms,
    applyPose(_, weights) {
      vertices.forEach((vertex, index) => {
        blendVertex(morphTable, vertex, weights, point)
          .add(restPoints[index])
          .toArray(uniforms.mouthOpening.value, 3 * index);
      });
      // Photographed teeth already have the shadow of the photographed smile.
      uniforms.lipShadowWeight.value =
        1 - Number(hasOwnTeeth) * lerp(0.2, 0.8, weights[OPEN_SMILE_INDEX]);
    },
  };
}
