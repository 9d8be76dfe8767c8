import { DoubleSide, type RawShaderMaterial, type Texture } from 'three';
import { HAIR_TEXTURE_MEAN } from '../../core/hair/hairMesh';
import { createShaderMaterial } from '../shaderMaterial';
import { HAIR_FRAGMENT_CHUNK, HAIR_VERTEX_CHUNK } from './hairShaderChunks';

const VERTEX_SHADER = /* glsl */ `${HAIR_VERTEX_CHUNK}
uniform mat3 normalMatrix;
in vec2 uv;
in vec4 color;
in vec3 hairNormal;
in vec3 hairTangent;
out vec2 vUv;
out vec4 vColor;
// The cosine between the strand and the half vector, and the strength of the highlights.
out vec2 vSheen;

const vec3 KEY_LIGHT = vec3(-0.22, 0.66, 0.72);
const vec3 HALF_VECTOR = vec3(-0.13, 0.5, 0.856);

void main() {
  vec3 normal = normalize(normalMatrix * hairNormal);
  // Hair that faces away is seen from the inside, which the head shades.
  float exposure = mix(0.3, 1.0, smoothstep(-0.65, 0.05, normal.z));
  float keyLight = smoothstep(-0.4, 1.0, dot(normal, KEY_LIGHT));
  vUv = uv;
  vColor = vec4(color.rgb * exposure * (0.42 + 0.6 * keyLight), color.a);
  vSheen = vec2(dot(normalize(normalMatrix * hairTangent), HALF_VECTOR), exposure * keyLight);
  gl_Position = projectionMatrix * (modelViewMatrix * getHairPosition());
}`;

// Two Kajiya-Kay lobes: a narrow white reflection, and a wide one that has passed through the hair.
const FRAGMENT_SHADER = /* glsl */ `${HAIR_FRAGMENT_CHUNK}
uniform sampler2D map;
uniform float alphaTest;
uniform float opacity;
uniform float gloss;
in vec2 vUv;
in vec4 vColor;
in vec2 vSheen;

float computeLobe(float offset, float width) {
  float falloff = max(1.0 - offset * offset / (width * width), 0.0);
  return falloff * falloff * falloff;
}

void main() {
  vec4 texel = texture(map, vUv, -0.4);
  float strand = pow(texel.g, 2.2) / ${HAIR_TEXTURE_MEAN};
  // Where coverage is partial, single hairs remain instead of an even veil.
  float coverage = clamp(vColor.a, 0.0, 1.0) * opacity;
  float alpha = texel.a * clamp(coverage + 1.1 * coverage * (1.0 - coverage) * (1.0 - strand), 0.0, 1.0);
  if (alpha <= (alphaTest > 0.0 ? max(alphaTest, getMinAlpha()) : 0.0) * opacity) discard;
  float offset = vSheen.x + 0.12 * (strand - 1.0);
  float sheen = gloss * max(vSheen.y, 0.0) * strand;
  vec3 light = max(vColor.rgb, 0.0) * ${HAIR_TEXTURE_MEAN} * (strand + 0.95 * sheen * computeLobe(offset - 0.1, 0.6))
    + sheen * (0.005 + 0.05 * strand * computeLobe(offset + 0.04, 0.27));
  fragmentColor = vec4(dyeHair(scaleSrgb(vec3(1.0), encodeFactor(light)), 1.0), alpha);
}`;

interface StyleMaterialOptions {
  map: Texture;
  gloss: number;
  /** Texels up to this alpha are discarded. The others write depth unless it is 0. */
  alphaTest: number;
}

/** Returns a material that lights the grey `map`, multiplied by linear RGBA vertex colours, as hair. */
export function createStyleMaterial({
  map,
  gloss,
  alphaTest,
}: StyleMaterialOptions): RawShaderMaterial {
  return createShaderMaterial({
    alphaTest,
    side: DoubleSide,
    transparent: true,
    depthWrite: alphaTest > 0,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      map: { value: map },
      gloss: { value: gloss },
      alphaTest: { value: alphaTest },
    },
  });
}
