import {
  GLSL3,
  RawShaderMaterial,
  type BufferGeometry,
  type Mesh,
  type ShaderMaterialParameters,
} from 'three';

/** Any mesh of the head scene. */
export type ShadedMesh = Mesh<BufferGeometry, RawShaderMaterial>;

// Shading stays in sRGB, so no fragment is decoded or encoded. Above its linear segment, a value in
// linear light is a power of the sRGB value plus 0.055, so `scaleSrgb` is exact there.
const SHARED_PREFIX = /* glsl */ `
precision highp float;
vec3 encodeFactor(vec3 linearFactor) { return pow(max(linearFactor, 1e-6), vec3(1.0 / 2.4)); }
vec3 scaleSrgb(vec3 color, vec3 encodedFactor) { return (color + 0.055) * encodedFactor - 0.055; }
`;

const VERTEX_PREFIX = /* glsl */ `
uniform mat4 modelViewMatrix;
uniform mat4 projectionMatrix;
in vec3 position;
`;

// Textures are filtered within one mipmap level, and the bias selects the next finer one. A lower bias aliases.
const FRAGMENT_PREFIX = /* glsl */ `
out vec4 fragmentColor;
vec4 sampleMipmaps(sampler2D image, vec2 uv) { return texture(image, uv, -0.5); }
`;

/**
 * Returns a material whose program depends on its two shaders alone. A built-in material has a
 * program for each combination of its options and its mesh's attributes.
 */
export function createShaderMaterial(
  parameters: ShaderMaterialParameters & { vertexShader: string; fragmentShader: string },
): RawShaderMaterial {
  return new RawShaderMaterial({
    ...parameters,
    glslVersion: GLSL3,
    vertexShader: SHARED_PREFIX + VERTEX_PREFIX + parameters.vertexShader,
    fragmentShader: SHARED_PREFIX + FRAGMENT_PREFIX + parameters.fragmentShader,
  });
}
