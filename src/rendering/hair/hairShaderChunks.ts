import { DYE } from '../../core/hair/hairDye';
import { ACCESSORY_SHADER_CHUNK } from '../accessory';
import { SKINNING_SHADER_CHUNK } from '../skinning';

// `createHairAccessory` supplies the attributes and the uniforms of both chunks.

export const HAIR_VERTEX_CHUNK = /* glsl */ `${SKINNING_SHADER_CHUNK}${ACCESSORY_SHADER_CHUNK}
uniform float mergeWeight;
in vec3 mergedPosition;

vec4 getHairPosition() {
  return applySkinning(getAccessoryPosition() + mergeWeight * (mergedPosition - switchPosition));
}
`;

export const HAIR_FRAGMENT_CHUNK = /* glsl */ `
uniform float mergeWeight;
uniform vec3 hairColor;
// An sRGB colour and its weight.
uniform vec4 dye;

// During a morph, a translucent edge must not write depth over the other person's hair.
float getMinAlpha() { return min(0.55, 1.4 * mergeWeight); }

// Samples hair. Dye compresses contrast, so that of single strands is raised beforehand.
vec3 sampleStrands(sampler2D image, vec2 uv, float weight) {
  vec3 color = sampleMipmaps(image, uv).rgb;
  if (dye.a == 0.0) return color;
  float relief = (color.g + 0.04) / (textureLod(image, uv, 3.0).g + 0.04);
  return color * mix(1.0, clamp(relief, 0.6, 1.6), dye.a * weight);
}

vec3 dyeHair(vec3 color, float weight) {
  if (dye.a == 0.0) return color;
  vec2 levels = vec2(dot(color, vec3(1.0)), dot(hairColor, vec3(1.0))) / 3.0 + ${DYE.blackLevel};
  float stops = ${DYE.contrast} * log2(max(levels.x, 0.01) / levels.y);
  float shade = stops / (1.0 + ${DYE.compression} * max(stops, 0.0)) - ${DYE.offset};
  vec3 dyed = pow(max(dye.rgb, 0.001), vec3(1.0 - ${DYE.saturation} * shade)) * exp2(shade);
  return mix(color, dyed, dye.a * weight);
}
`;
