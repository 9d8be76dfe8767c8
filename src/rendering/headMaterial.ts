import { LinearFilter, type RawShaderMaterial, type Texture } from 'three';
import { createNeutralPose } from '../core/animation/pose';
import { ASSET_TARGET_NAMES, resolveCorrectives } from '../core/mesh/morphEntries';
import type { Pose } from '../types/animation';
import {
  CREASE_FRAGMENT_CHUNK,
  CREASE_VERTEX_CHUNK,
  createCreaseShading,
} from './features/creaseShading';
import { createEyeShading, EYE_FRAGMENT_CHUNK, EYE_VERTEX_CHUNK } from './features/eyeShading';
import type { HeadRig } from './features/headRig';
import { createMouthShading, MOUTH_FRAGMENT_CHUNK } from './features/mouthShading';
import { FEATURE_IDS } from './headGeometry';
import { MORPH_SHADER_CHUNK } from './morphTable';
import { createShaderMaterial } from './shaderMaterial';
import { SKINNING_SHADER_CHUNK } from './skinning';

interface HeadTextures {
  atlas: Texture;
  genericAtlas: Texture;
  creaseMap: Texture;
  morphTexture: Texture;
}

interface HeadMaterial {
  material: RawShaderMaterial;
  updateUniforms(pose: Pose): void;
}

const VERTEX_SHADER = /* glsl */ `${MORPH_SHADER_CHUNK}${SKINNING_SHADER_CHUNK}
${CREASE_VERTEX_CHUNK}${EYE_VERTEX_CHUNK}
uniform float genericWeight;
in vec2 uv;
in vec3 genericPosition;
in vec4 feature;
in float rimShade;
out vec2 vUv;
out vec4 vShadeWeights;
out vec4 vFeature;

void main() {
  vec3 point = mix(position, genericPosition, genericWeight) + blendMorphTargets();
  vec3 featurePoint = feature.xyz;
  if (feature.w == ${FEATURE_IDS.mouth}.0) featurePoint = point;
  else if (feature.w > 0.0) point += rotateEyeball(featurePoint, feature.w == ${FEATURE_IDS.leftEye}.0);
  vFeature = vec4(featurePoint, feature.w);
  gl_Position = projectionMatrix * (modelViewMatrix * applySkinning(point));
  vUv = uv;

  bool hasMorphTargets = morphRange.x < morphRange.y;
  // The shading at the face's edge belongs to the frontal view, and fades out over a turn of 30 degrees.
  float frontalWeight = smoothstep(0.87, 1.0, modelViewMatrix[2].z) * (1.0 - genericWeight);
  float shade = mix(1.0, rimShade, frontalWeight) * computeLashShade(genericPosition);
  vShadeWeights = vec4(float(hasMorphTargets) * selectCreaseWeights(genericPosition), shade);
}`;

const FRAGMENT_SHADER = /* glsl */ `
uniform sampler2D map;
uniform sampler2D genericMap;
uniform float genericWeight;
in vec2 vUv;
in vec4 vShadeWeights;
in vec4 vFeature;

vec3 mixGenericAtlas(vec3 color, vec2 uv) {
  if (genericWeight > 0.0) color = mix(color, textureLod(genericMap, uv, 0.0).rgb, genericWeight);
  return color;
}

vec3 sampleAtlases(vec2 uv) { return mixGenericAtlas(textureLod(map, uv, 0.0).rgb, uv); }
${CREASE_FRAGMENT_CHUNK}${EYE_FRAGMENT_CHUNK}${MOUTH_FRAGMENT_CHUNK}
void main() {
  vec3 color = mixGenericAtlas(sampleMipmaps(map, vUv).rgb, vUv);
  int featureId = int(vFeature.w + 0.5);
  if (featureId == ${FEATURE_IDS.mouth}) color = shadeMouth(color, vFeature.xyz);
  else if (featureId > 0) color = shadeEyeball(color, vFeature.xy, featureId == ${FEATURE_IDS.leftEye});
  else if (vShadeWeights.rgb != vec3(0.0)) color = shadeCreases(color, vUv, vShadeWeights.rgb);
  fragmentColor = vec4(color * vShadeWeights.a, 1.0);
}`;

/** Returns an unlit material, since `atlas` has its lighting baked in. */
export function createHeadMaterial(
  { atlas, genericAtlas, creaseMap, morphTexture }: HeadTextures,
  rig: HeadRig,
): HeadMaterial {
  // These two have no detail that could alias.
  for (const texture of [genericAtlas, creaseMap]) {
    texture.generateMipmaps = false;
    texture.minFilter = LinearFilter;
  }
  const uniforms = {
    map: { value: atlas },
    genericMap: { value: atlas },
    creaseMap: { value: creaseMap },
    morphEntries: { value: morphTexture },
    morphWeights: { value: new Float32Array(ASSET_TARGET_NAMES.length) },
    genericWeight: { value: 0 },
  };
  const features = [createCreaseShading(rig), createEyeShading(rig), createMouthShading(rig)];
  function updateUniforms(pose: Pose): void {
    const weights = resolveCorrectives(pose.morphWeights, uniforms.morphWeights.value);
    for (const feature of features) feature.applyPose(pose, weights);
    uniforms.genericWeight.value = pose.genericWeight;
    // A texture is uploaded when it is first bound, so the first frame does not wait for this one.
    uniforms.genericMap.value = pose.genericWeight > 0 ? genericAtlas : atlas;
  }
  updateUniforms(createNeutralPose());
  return {
    material: createShaderMaterial({
      uniforms: Object.assign({}, uniforms, ...features.map((feature) => feature.uniforms)),
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
    }),
    updateUniforms,
  };
}
