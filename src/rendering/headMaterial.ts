import { MeshBasicMaterial, type IUniform, type Matrix4, type Texture } from 'three';

interface HeadUniforms {
  genericMap: IUniform<Texture>;
  /** 0 is the user's shape and atlas; 1 is the generic head's. */
  genericWeight: IUniform<number>;
  /** The inverse of the head's rotation, which holds the bust still. */
  torsoMatrix: IUniform<Matrix4>;
}

const VERTEX_DECLARATIONS = `
attribute vec3 genericPosition;
attribute float torsoWeight;
uniform float genericWeight;
uniform mat4 torsoMatrix;
`;

const VERTEX_DEFORMATION = `
transformed += genericWeight * (genericPosition - position);
transformed = mix(transformed, (torsoMatrix * vec4(transformed, 1.0)).xyz, torsoWeight);
#include <project_vertex>`;

const FRAGMENT_DECLARATIONS = `
uniform sampler2D genericMap;
uniform float genericWeight;
`;

const FRAGMENT_CROSS_FADE = `#include <map_fragment>
if (genericWeight > 0.0) {
  diffuseColor.rgb = mix(diffuseColor.rgb, texture2D(genericMap, vMapUv).rgb, genericWeight);
}`;

/** Returns an unlit material, since `atlas` has its lighting baked in. */
export function createHeadMaterial(atlas: Texture, uniforms: HeadUniforms): MeshBasicMaterial {
  const material = new MeshBasicMaterial({ map: atlas });
  material.onBeforeCompile = (shader) => {
    Object.assign(shader.uniforms, uniforms);
    shader.vertexShader =
      VERTEX_DECLARATIONS +
      shader.vertexShader.replace('#include <project_vertex>', VERTEX_DEFORMATION);
    shader.fragmentShader =
      FRAGMENT_DECLARATIONS +
      shader.fragmentShader.replace('#include <map_fragment>', FRAGMENT_CROSS_FADE);
  };
  return material;
}
