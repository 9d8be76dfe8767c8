import {
  CustomBlending,
  OneFactor,
  type RawShaderMaterial,
  type ShaderMaterialParameters,
  type Texture,
} from 'three';
import { createShaderMaterial } from '../shaderMaterial';
import { SKINNING_SHADER_CHUNK } from '../skinning';

const VERTEX_SHADER = /* glsl */ `${SKINNING_SHADER_CHUNK}
in vec2 uv;
in vec4 color;
out vec2 vUv;
out vec4 vFactor;

void main() {
  vUv = uv;
  vFactor = vec4(encodeFactor(color.rgb), color.a);
  gl_Position = projectionMatrix * (modelViewMatrix * applySkinning(position));
}`;

const FRAGMENT_SHADER = /* glsl */ `
uniform sampler2D map;
uniform float alphaTest;
uniform float opacity;
in vec2 vUv;
in vec4 vFactor;

void main() {
  vec4 texel = sampleMipmaps(map, vUv);
  if (texel.a < alphaTest) discard;
  fragmentColor = vec4(scaleSrgb(texel.rgb, vFactor.rgb), texel.a * vFactor.a * opacity);
}`;

/** Returns a material that multiplies `map` by linear RGBA vertex colours. */
export function createHairMaterial(
  map: Texture,
  parameters: Pick<ShaderMaterialParameters, 'alphaTest' | 'depthWrite' | 'side' | 'transparent'>,
): RawShaderMaterial {
  return createShaderMaterial({
    ...parameters,
    // Opaque hair blends too while it fades.
    blending: CustomBlending,
    blendSrcAlpha: OneFactor,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      map: { value: map },
      alphaTest: { value: parameters.alphaTest ?? 0 },
      opacity: { value: 1 },
    },
  });
}
