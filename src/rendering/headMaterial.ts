import { LinearFilter, type IUniform, type RawShaderMaterial, type Texture } from 'three';
import { ATLAS_HEIGHT, TORSO_TILE } from '../constants/headSpace';
import { createNeutralPose } from '../core/animation/pose';
import { NEUTRAL_SKIN_SHADE } from '../core/mesh/skinShades';
import { lerp } from '../core/math';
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
  /** The atlas of the head that Switch shows. */
  switchAtlas: Texture;
  creaseMap: Texture;
  /** One per rig. */
  morphTextures: Texture[];
}

interface HeadMaterial {
  material: RawShaderMaterial;
  updateUniforms(pose: Pose): void;
}

const VERTEX_SHADER = /* glsl */ `${MORPH_SHADER_CHUNK}${SKINNING_SHADER_CHUNK}
${CREASE_VERTEX_CHUNK}${EYE_VERTEX_CHUNK}
uniform float switchWeight;
in vec2 uv;
in vec3 switchPosition;
in vec4 feature;
in vec2 hairShadows;
out float vHairShadow;
out float vSheen;
in vec4 skinShade;
out vec3 vSkinShade;
out vec2 vUv;
out vec4 vShadeWeights;
out vec4 vFeature;

// The sRGB brightness of skin under a light beside the camera, at the cosine \`facing\`.
float computeHeadlight(float facing) {
  return 1.0 - 0.3 * pow(1.0 - clamp(facing, 0.25, 0.999), 1.5);
}

// Moves the light of the frontal view with the viewer. The head counts as a cylinder, because the
// mesh's normals would add the generic head's features to the person's.
float computeViewShade() {
  vec3 normal = normalize(vec3(position.x, 0.0, 0.8 * position.z + 1e-4));
  float shade = computeHeadlight((mat3(modelViewMatrix) * normal).z) / computeHeadlight(max(normal.z, 0.7));
  return mix(shade, 1.0, torsoWeight);
}

// The photo has no reflections for the side of the head, which looks like felt without one.
float computeSheen() {
  vec3 normal = normalize(mat3(modelViewMatrix) * vec3(position.x, position.y - 0.15, 0.7 * position.z + 1e-4));
  float lobe = pow(max(dot(normal, vec3(0.0, 0.55, 0.835)), 0.001), 14.0);
  return 0.13 * lobe * (1.0 - smoothstep(0.3, 0.75, position.z)) * smoothstep(0.1, 0.3, position.y);
}

void main() {
  vec3 point = mix(position, switchPosition, switchWeight) + blendMorphTargets(switchWeight);
  vec3 featurePoint = feature.xyz;
  if (feature.w == ${FEATURE_IDS.mouth}.0) featurePoint = point;
  else if (feature.w > 0.0) point += rotateEyeball(featurePoint, feature.w == ${FEATURE_IDS.leftEye}.0);
  vFeature = vec4(featurePoint, feature.w);
  gl_Position = projectionMatrix * (modelViewMatrix * applySkinning(point));
  vUv = uv;
  vHairShadow = mix(hairShadows.x, hairShadows.y, switchWeight);

  bool hasMorphTargets = morphRange.x < morphRange.y;
  // The shading at the face's edge belongs to the frontal view, and fades out over a turn of 30 degrees.
  float frontalWeight = smoothstep(0.87, 1.0, modelViewMatrix[2].z);
  float skinShadeWeight = mix(frontalWeight, 1.0, skinShade.a) * (1.0 - switchWeight);
  vSkinShade = mix(vec3(1.0), skinShade.rgb * ${255 / NEUTRAL_SKIN_SHADE}, skinShadeWeight);
  vSheen = computeSheen() * (1.0 - frontalWeight) * (1.0 - skinShade.a);
  float shade = computeLashShade(switchPosition) * (feature.w == 0.0 ? feature.x * mix(computeViewShade(), 1.0, frontalWeight) : 1.0);
  vShadeWeights = vec4(float(hasMorphTargets) * selectCreaseWeights(switchPosition), shade);
}`;

const FRAGMENT_SHADER = /* glsl */ `
uniform sampler2D map;
uniform sampler2D switchMap;
uniform float switchWeight;
in vec2 vUv;
in vec4 vShadeWeights;
in vec4 vFeature;
in vec3 vSkinShade;
in float vHairShadow;
in float vSheen;
uniform bool isShadowOnly;

vec3 sampleAtlases(vec2 uv) {
  vec3 color = textureLod(map, uv, 0.0).rgb;
  return switchWeight > 0.0 ? mix(color, textureLod(switchMap, uv, 0.0).rgb, switchWeight) : color;
}

// Two patterns of cloth would form a double image, so only their mean colours blend all the way.
vec3 sampleSurface(vec2 uv) {
  vec3 color = sampleMipmaps(map, uv).rgb;
  if (switchWeight == 0.0) return color;
  float patternWeight = uv.y > ${TORSO_TILE.top / ATLAS_HEIGHT} ? smoothstep(0.5, 0.75, switchWeight) : switchWeight;
  vec2 meanUv = vec2(uv.x, max(uv.y, ${(TORSO_TILE.top + 32) / ATLAS_HEIGHT}));
  vec3 meanChange = textureLod(switchMap, meanUv, 6.0).rgb - textureLod(map, meanUv, 6.0).rgb;
  return mix(color, sampleMipmaps(switchMap, uv).rgb, patternWeight) + (switchWeight - patternWeight) * meanChange;
}
${CREASE_FRAGMENT_CHUNK}${EYE_FRAGMENT_CHUNK}${MOUTH_FRAGMENT_CHUNK}
void main() {
  vec3 color = sampleSurface(vUv);
  int featureId = int(vFeature.w + 0.5);
  if (featureId == ${FEATURE_IDS.mouth}) color = shadeMouth(color, vFeature.xyz);
  else if (featureId > 0) color = shadeEyeball(color, vFeature.xy, featureId == ${FEATURE_IDS.leftEye});
  else if (vShadeWeights.rgb != vec3(0.0)) color = shadeCreases(color, vUv, vShadeWeights.rgb);
  color *= 1.0 - vHairShadow * vec3(0.93, 1.0, 1.03);
  fragmentColor = vec4(mix(color * vSkinShade * vShadeWeights.a, vec3(1.0), vSheen), 1.0);
  if (isShadowOnly) fragmentColor = vec4(0.0, 0.0, 0.0, vHairShadow);
}`;

/** Blends the uniforms of type `Float32Array`, which a feature rewrites for every pose. */
function blendUniforms(
  uniforms: Record<string, IUniform>,
  targets: Record<string, IUniform>,
  weight: number,
): void {
  for (const [name, { value }] of Object.entries(uniforms)) {
    if (!(value instanceof Float32Array)) continue;
    value.forEach(
      (start, index) => (value[index] = lerp(start, targets[name].value[index], weight)),
    );
  }
}

/** Returns an unlit material, since `atlas` has its lighting baked in. A second rig is that of the friend that Switch shows. */
export function createHeadMaterial(
  { atlas, switchAtlas, creaseMap, morphTextures }: HeadTextures,
  rigs: HeadRig[],
): HeadMaterial {
  // The crease map has no detail that could alias.
  creaseMap.generateMipmaps = false;
  creaseMap.minFilter = LinearFilter;
  const uniforms = {
    map: { value: atlas },
    switchMap: { value: atlas },
    creaseMap: { value: creaseMap },
    morphEntries: { value: morphTextures[0] },
    switchMorphEntries: { value: morphTextures[rigs.length - 1] },
    isShadowOnly: { value: false },
    morphWeights: { value: new Float32Array(ASSET_TARGET_NAMES.length) },
    switchWeight: { value: 0 },
  };
  const [features, friendFeatures = []] = rigs.map((rig) => [
    createCreaseShading(rig),
    createEyeShading(rig),
    createMouthShading(rig),
  ]);
  function updateUniforms(pose: Pose): void {
    const weights = resolveCorrectives(pose.morphWeights, uniforms.morphWeights.value);
    for (const feature of features) feature.applyPose(pose, weights);
    if (pose.switchWeight > 0) {
      friendFeatures.forEach((feature, index) => {
        feature.applyPose(pose, weights);
        blendUniforms(features[index].uniforms, feature.uniforms, pose.switchWeight);
      });
    }
    uniforms.switchWeight.value = pose.switchWeight;
    // A texture is uploaded when it is first bound, so the first frame does not wait for this one.
    uniforms.switchMap.value = pose.switchWeight > 0 ? switchAtlas : atlas;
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
