import { LinearFilter, Vector2, Vector3, type RawShaderMaterial, type Texture } from 'three';
import { MORPH_TARGET_NAMES, type MorphTargetName } from '../data/morphTargets';
import type { Pose } from '../types/animation';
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

// Each channel of the crease map holds an upper-face pattern above a height and a lower-face one below.
const VERTEX_SHADER = /* glsl */ `${MORPH_SHADER_CHUNK}${SKINNING_SHADER_CHUNK}
uniform float genericWeight;
uniform vec3 upperCreaseWeights;
uniform vec3 lowerCreaseWeights;
uniform vec2 cheekWeights;
uniform vec2 eyeClosures;
in vec2 uv;
in vec3 genericPosition;
in float lashWeight;
in float rimShade;
out vec2 vUv;
out vec4 vShadeWeights;

void main() {
  vec4 deformed = applySkinning(mix(position, genericPosition, genericWeight) + blendMorphTargets());
  gl_Position = projectionMatrix * (modelViewMatrix * deformed);
  vUv = uv;

  vec2 side = genericPosition.x > 0.0 ? vec2(1.0, 0.0) : vec2(0.0, 1.0);
  vec3 lowerWeights = lowerCreaseWeights;
  lowerWeights.r = max(lowerWeights.r, dot(side, cheekWeights));
  vec3 isUpperFace = step(vec3(0.2, -0.3, 0.15), genericPosition.yyy);
  vec3 creaseWeights = mix(lowerWeights, upperCreaseWeights, isUpperFace);
  bool hasMorphTargets = morphRange.x < morphRange.y;
  // The shading at the face's edge belongs to the frontal view, and fades out over a turn of 30 degrees.
  float frontalWeight = smoothstep(0.87, 1.0, modelViewMatrix[2].z) * (1.0 - genericWeight);
  float shade = mix(1.0, rimShade, frontalWeight) * (1.0 - 0.52 * lashWeight * dot(side, eyeClosures));
  vShadeWeights = vec4(float(hasMorphTargets) * creaseWeights, shade);
}`;

// Red light scatters furthest in skin, so a crease changes red least.
const FRAGMENT_SHADER = /* glsl */ `
uniform sampler2D map;
uniform sampler2D genericMap;
uniform sampler2D creaseMap;
uniform float genericWeight;
in vec2 vUv;
in vec4 vShadeWeights;

void main() {
  vec3 color = sampleMipmaps(map, vUv).rgb;
  if (genericWeight > 0.0) color = mix(color, textureLod(genericMap, vUv, 0.0).rgb, genericWeight);
  if (vShadeWeights.rgb != vec3(0.0)) {
    vec3 creases = textureLod(creaseMap, vUv, 0.0).rgb * (255.0 / 128.0) - 1.0;
    vec3 shade = 1.0 + dot(creases, vShadeWeights.rgb) * vec3(0.9, 1.05, 1.08);
    color = scaleSrgb(color, encodeFactor(shade));
  }
  fragmentColor = vec4(color * vShadeWeights.a, 1.0);
}`;

/** Returns an unlit material, since `atlas` has its lighting baked in. */
export function createHeadMaterial({
  atlas,
  genericAtlas,
  creaseMap,
  morphTexture,
}: HeadTextures): HeadMaterial {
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
    morphWeights: { value: new Float32Array(MORPH_TARGET_NAMES.length) },
    genericWeight: { value: 0 },
    upperCreaseWeights: { value: new Vector3() },
    lowerCreaseWeights: { value: new Vector3() },
    cheekWeights: { value: new Vector2() },
    eyeClosures: { value: new Vector2() },
  };
  return {
    material: createShaderMaterial({
      uniforms,
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
    }),
    updateUniforms({ genericWeight, morphWeights }) {
      const getWeight = (name: MorphTargetName): number =>
        morphWeights[MORPH_TARGET_NAMES.indexOf(name)];
      uniforms.morphWeights.value.set(morphWeights);
      uniforms.genericWeight.value = genericWeight;
      // A texture is uploaded when it is first bound, so the first frame does not wait for this one.
      uniforms.genericMap.value = genericWeight > 0 ? genericAtlas : atlas;
      uniforms.upperCreaseWeights.value.set(
        getWeight('browOuterUpLeft'),
        getWeight('browDownLeft'),
        getWeight('browInnerUp'),
      );
      uniforms.lowerCreaseWeights.value.set(
        0,
        getWeight('mouthFrownLeft'),
        getWeight('noseSneerLeft'),
      );
      uniforms.cheekWeights.value.set(getWeight('mouthSmileLeft'), getWeight('mouthSmileRight'));
      uniforms.eyeClosures.value.set(getWeight('eyeBlinkLeft'), getWeight('eyeBlinkRight'));
    },
  };
}
