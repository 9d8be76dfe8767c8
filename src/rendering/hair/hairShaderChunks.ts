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
uniform vec3 hairColor;
// An sRGB colour and its weight.
uniform vec4 dye;

vec3 dyeHair(vec3 color, float weight) {
  if (dye.a == 0.0) return color;
  vec2 levels = vec2(dot(color, vec3(1.0)), dot(hairColor, vec3(1.0))) / 3.0 + ${DYE.blackLevel};
  float stops = ${DYE.contrast} * log2(max(levels.x, 0.01) / levels.y);
  return mix(color, dye.rgb * exp2(${DYE.maxStops} * stops / (1.0 + abs(stops))), dye.a * weight);
}
`;
