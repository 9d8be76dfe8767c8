import { MORPH_TARGET_INDICES } from '../../data/morphTargets';
import type { FeatureShading, HeadRig } from './headRig';

/** The targets that reveal the crease map's red, green and blue: above, then below, for each side. */
const CREASE_TARGETS = (['Left', 'Right'] as const).flatMap(
  (side) =>
    [
      `browOuterUp${side}`,
      `browDown${side}`,
      'browInnerUp',
      `mouthSmile${side}`,
      `mouthFrown${side}`,
      `noseSneer${side}`,
    ] as const,
);

const EYE_TARGETS = (['Left', 'Right'] as const).map((side) => ({
  blinkIndex: MORPH_TARGET_INDICES[`eyeBlink${side}`],
  cheekIndex: MORPH_TARGET_INDICES[`cheekSquint${side}`],
}));

// Each channel of the crease map holds an upper-face pattern above a height and a lower-face one below.
// Between those two, red holds the creases around the eyes.
export const CREASE_VERTEX_CHUNK = /* glsl */ `
uniform vec3 creaseWeights[4];
uniform vec2 eyeCreaseWeights;
uniform vec2 eyeClosures;
in float lashWeight;

vec3 selectCreaseWeights(vec3 point) {
  vec3 isUpperFace = step(vec3(0.2, -0.3, 0.15), point.yyy);
  vec3 weights = mix(
    mix(creaseWeights[3], creaseWeights[2], isUpperFace),
    mix(creaseWeights[1], creaseWeights[0], isUpperFace),
    smoothstep(-0.1, 0.1, point.x));
  if (abs(point.y) < 0.2) weights.r = point.x > 0.0 ? eyeCreaseWeights.x : eyeCreaseWeights.y;
  return weights;
}

float computeLashShade(vec3 point) {
  return 1.0 - 0.5 * lashWeight * (point.x > 0.0 ? eyeClosures.x : eyeClosures.y);
}
`;

// Red light scatters furthest in skin, so a crease changes red least.
export const CREASE_FRAGMENT_CHUNK = /* glsl */ `
uniform sampler2D creaseMap;

vec3 shadeCreases(vec3 color, vec2 uv, vec3 weights) {
  vec3 creases = textureLod(creaseMap, uv, 0.0).rgb * (255.0 / 128.0) - 1.0;
  return scaleSrgb(color, encodeFactor(1.0 + dot(creases, weights) * vec3(0.9, 1.05, 1.08)));
}
`;

export function createCreaseShading({ photoSmileWeight }: HeadRig): FeatureShading {
  const uniforms = {
    creaseWeights: { value: new Float32Array(CREASE_TARGETS.length) },
    eyeCreaseWeights: { value: new Float32Array(2) },
    eyeClosures: { value: new Float32Array(2) },
  };
  // The texture of a smiling photo already has the folds of its smile.
  const gains = CREASE_TARGETS.map((name) =>
    name.startsWith('mouthSmile') ? 1 - photoSmileWeight : 1,
  );
  return {
    uniforms,
    applyPose({ morphWeights: weights }) {
      CREASE_TARGETS.forEach((name, index) => {
        uniforms.creaseWeights.value[index] = gains[index] * weights[MORPH_TARGET_INDICES[name]];
      });
      EYE_TARGETS.forEach(({ blinkIndex, cheekIndex }, index) => {
        uniforms.eyeClosures.value[index] = weights[blinkIndex];
        uniforms.eyeCreaseWeights.value[index] =
          weights[cheekIndex] * (1 - photoSmileWeight * (1 - weights[blinkIndex] / 2));
      });
    },
  };
}
