import {
  Matrix4,
  LinearFilter,
  MeshBasicMaterial,
  NoColorSpace,
  Vector2,
  Vector3,
  type Texture,
} from 'three';
import { MORPH_TARGET_NAMES, type MorphTargetName } from '../data/morphTargets';
import type { Pose } from '../types/animation';

interface HeadTextures {
  atlas: Texture;
  genericAtlas: Texture;
  creaseMap: Texture;
}

interface HeadMaterial {
  material: MeshBasicMaterial;
  /** `headMatrix` is the head's rotation, which the material cancels on the bust. */
  updateUniforms(pose: Pose, headMatrix: Matrix4): void;
}

const VERTEX_DECLARATIONS = /* glsl */ `
attribute vec3 genericPosition;
attribute float torsoWeight;
attribute float lashWeight;
uniform float genericWeight;
uniform mat4 torsoMatrix;
uniform vec3 upperCreaseWeights;
uniform vec3 lowerCreaseWeights;
uniform vec2 cheekWeights;
uniform vec2 eyeClosures;
varying vec3 vCreaseWeights;
varying float vLashShade;
`;

// Each channel of the crease map holds an upper-face pattern above a height and a lower-face one below.
const VERTEX_DEFORMATION = /* glsl */ `
transformed += genericWeight * (genericPosition - position);
transformed = mix(transformed, (torsoMatrix * vec4(transformed, 1.0)).xyz, torsoWeight);
vec2 side = genericPosition.x > 0.0 ? vec2(1.0, 0.0) : vec2(0.0, 1.0);
vLashShade = lashWeight * dot(side, eyeClosures);
vec3 lowerWeights = lowerCreaseWeights;
lowerWeights.r = max(lowerWeights.r, dot(side, cheekWeights));
vCreaseWeights = mix(lowerWeights, upperCreaseWeights, step(vec3(0.2, -0.3, 0.15), genericPosition.yyy));
#include <project_vertex>`;

const FRAGMENT_DECLARATIONS = /* glsl */ `
uniform sampler2D genericMap;
uniform sampler2D creaseMap;
uniform float genericWeight;
varying vec3 vCreaseWeights;
varying float vLashShade;
`;

// Red light scatters furthest in skin, so a crease changes red least.
const FRAGMENT_SHADING = /* glsl */ `#include <map_fragment>
if (genericWeight > 0.0) {
  diffuseColor.rgb = mix(diffuseColor.rgb, texture2D(genericMap, vMapUv).rgb, genericWeight);
}
float creaseShade = dot(texture2D(creaseMap, vMapUv).rgb * (255.0 / 128.0) - 1.0, vCreaseWeights);
diffuseColor.rgb *= 1.0 + creaseShade * vec3(0.9, 1.05, 1.08);
diffuseColor.rgb *= 1.0 - 0.8 * saturate(vLashShade);`;

/** Returns an unlit material, since `atlas` has its lighting baked in. */
export function createHeadMaterial({ atlas, genericAtlas, creaseMap }: HeadTextures): HeadMaterial {
  creaseMap.colorSpace = NoColorSpace;
  genericAtlas.generateMipmaps = false;
  genericAtlas.minFilter = LinearFilter;
  const uniforms = {
    genericMap: { value: atlas },
    creaseMap: { value: creaseMap },
    genericWeight: { value: 0 },
    torsoMatrix: { value: new Matrix4() },
    upperCreaseWeights: { value: new Vector3() },
    lowerCreaseWeights: { value: new Vector3() },
    cheekWeights: { value: new Vector2() },
    eyeClosures: { value: new Vector2() },
  };
  const material = new MeshBasicMaterial({ map: atlas });
  material.onBeforeCompile = (shader): void => {
    Object.assign(shader.uniforms, uniforms);
    shader.vertexShader =
      VERTEX_DECLARATIONS +
      shader.vertexShader.replace('#include <project_vertex>', VERTEX_DEFORMATION);
    shader.fragmentShader =
      FRAGMENT_DECLARATIONS +
      shader.fragmentShader.replace('#include <map_fragment>', FRAGMENT_SHADING);
  };
  return {
    material,
    updateUniforms({ genericWeight, morphWeights }, headMatrix) {
      const getWeight = (name: MorphTargetName): number =>
        morphWeights[MORPH_TARGET_NAMES.indexOf(name)];
      uniforms.genericWeight.value = genericWeight;
      // A texture is uploaded when it is first bound, so the first frame does not wait for this one.
      uniforms.genericMap.value = genericWeight > 0 ? genericAtlas : atlas;
      uniforms.torsoMatrix.value.copy(headMatrix).invert();
      uniforms.upperCreaseWeights.value.set(
        getWeight('browRaise'),
        getWeight('browLower'),
        getWeight('browInnerRaise'),
      );
      uniforms.lowerCreaseWeights.value.set(
        getWeight('mouthSmile'),
        getWeight('mouthFrown'),
        getWeight('noseWrinkle'),
      );
      uniforms.cheekWeights.value.set(getWeight('cheekRaiseLeft'), getWeight('cheekRaiseRight'));
      uniforms.eyeClosures.value.set(getWeight('eyeCloseLeft'), getWeight('eyeCloseRight'));
    },
  };
}
