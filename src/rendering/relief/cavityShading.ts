import { OPEN_SMILE_INDEX } from '../../core/mesh/morphEntries';
import type { ReliefModel } from '../../core/mesh/reliefModel';
import { MORPH_TARGET_INDICES } from '../../data/morphTargets';
import type { FeatureShading } from '../features/headRig';

/** The drop of the lower teeth at `jawOpen` = 1, in view space units. */
const JAW_DROP = 0.165;

// Lengths are in view space units. `lips` holds the posed heights of the lower and the upper lip.
export const CAVITY_FRAGMENT_CHUNK = /* glsl */ `
uniform float midlineX;
uniform bool hasOwnTeeth;
uniform vec3 teethColor;
uniform vec3 tongueColor;
uniform float jawDrop;
uniform float tongueWeight;
uniform float lipClosure;

// Returns the coverage of a row of teeth whose biting edge is at height 0, and its brightness.
vec2 drawTeeth(float offset, float height, float incisorWidth) {
  float position = pow(abs(offset) / incisorWidth + 1e-5, 1.3);
  float gap = pow(abs(2.0 * fract(position) - 1.0) + 1e-5, 6.0);
  float softness = max(pixelSize, 0.004);
  return vec2(
    smoothstep(-softness, softness, height - 0.006 * gap - 0.002 * floor(position)),
    (1.0 - 0.2 * gap) * mix(1.0, 0.25, smoothstep(0.04, 0.25, abs(offset))) * mix(0.86, 1.0, smoothstep(0.0, 0.016, height)));
}

vec3 addGenericTeeth(vec3 color, vec2 point, vec2 lips) {
  float offset = point.x - midlineX;
  float slope = (getEdges(2, 1e3).y - getEdges(2, -1e3).y) / (2.0 * openingSpans[2].y);
  vec3 middle = getEdges(2, midlineX);
  float edgeY = middle.y - 0.036 + slope * offset + 0.4 * offset * offset;
  vec2 lower = drawTeeth(offset, edgeY - 0.016 - 0.5 * (middle.y - middle.x) - jawDrop * (1.0 - 2.5 * offset * offset) - point.y, 0.055);
  color = mix(color, teethColor * pow(vec3(0.66 * lower.y), vec3(0.92, 1.04, 1.09)), lower.x);
  vec2 upper = drawTeeth(offset, point.y - edgeY, 0.083);
  float light = upper.y * mix(0.55, 1.0, smoothstep(0.0, 0.04, lips.y - point.y)) * mix(0.4, 1.0, smoothstep(0.0, 0.06, lips.y - lips.x));
  return mix(color, teethColor * pow(vec3(light), vec3(0.92, 1.04, 1.09)), upper.x);
}

// The photographed upper teeth stay with the skull. Whatever lies under them moves with the lower lip.
vec3 addOwnTeeth(vec3 color, vec2 point, vec2 lips, float restX) {
  float x = abs(restX - midlineX) < abs(point.x - midlineX) ? restX : point.x;
  vec3 edges = getEdges(2, x);
  float softness = max(pixelSize, 0.004);
  float parting = smoothstep(0.004, 0.04, edges.x - lips.x);
  float lowerY = edges.x + point.y - lips.x;
  float lowerWeight = applyRamp(softness, -softness, lowerY - edges.z + mix(-3.0 * softness, 0.012, parting));
  color = mix(color, samplePicture(vec2(x, lowerY)) * (1.0 - 0.25 * parting), lowerWeight);
  float stretch = max(1.0, (lips.y - edges.z) / max(edges.y - edges.z, 1e-3));
  float upperWeight = smoothstep(-softness, softness, point.y - edges.z - 0.003 * parting) * applyRamp(3.0, 2.0, stretch);
  return mix(color, samplePicture(vec2(x, edges.z + (point.y - edges.z) / stretch)), upperWeight);
}

// An imprecise outline leaves enamel on the lips, which shows once they move off the photographed teeth.
vec3 shadeLip(vec3 color, vec2 point, bool isLower) {
  float side = abs(getSideRatio(2, point.x));
  if (side > 1.0 || isCharacter) return color;
  vec3 edges = getEdges(2, point.x);
  float weight = applyRamp(0.02, 0.004, abs(point.y - (isLower ? edges.x : edges.y))) * smoothstep(0.0, 0.02, edges.y - edges.x);
  color = mix(color, min(color, tongueColor), weight * float(isLower) * smoothstep(0.0, 0.03, jawDrop));
  return mix(color, min(color, tongueColor) * vec3(0.62, 0.52, 0.52), weight * smoothstep(0.6, 1.0, lipClosure));
}

// \`stretched\` is the picture between the photographed lips, which at rest is exact.
vec3 shadeCavity(vec3 stretched, vec2 restPoint, vec2 point, vec2 lips) {
  float side = getSideRatio(2, restPoint.x);
  float gap = max(lips.y - lips.x, 1e-4);
  vec3 edges = getEdges(2, restPoint.x);
  // A character's open mouth has its own tongue.
  vec3 middle = getEdges(2, midlineX);
  if (isCharacter && middle.y - middle.x > 0.03) return stretched;
  vec3 color = tongueColor * vec3(0.2, 0.13, 0.14) * mix(0.5, 1.2, (lips.y - point.y) / gap);
  float tongueRatio = length(vec2(1.25 * side, (point.y - lips.x) / (0.55 * gap)));
  float groove = 1.0 - 0.16 * applyRamp(0.1, 0.0, abs(side)) * smoothstep(0.2, 0.9, tongueRatio);
  vec3 tongue = tongueColor * groove * (isCharacter ? vec3(0.95) : vec3(0.7, 0.56, 0.58)) * mix(1.0, 0.62, tongueRatio * tongueRatio);
  tongue *= mix(0.6, 1.0, smoothstep(0.0, 0.04, point.y - lips.x));
  color = mix(color, tongue, applyRamp(1.0, isCharacter ? mix(0.93, 0.7, shadingWeight) : 0.3, tongueRatio) * smoothstep(0.03, 0.13, gap));

  if (hasOwnTeeth) color = addOwnTeeth(color, point, lips, restPoint.x);
  else if (!isCharacter) color = addGenericTeeth(color, point, lips);
  float change = abs(gap - (edges.y - edges.x)) + float(hasOwnTeeth) * distance(point, restPoint);
  float lipDistance = min(point.y - lips.x, lips.y - point.y);
  bool isLower = point.y - lips.x < lips.y - point.y;
  stretched = shadeLip(stretched, vec2(restPoint.x, isLower ? edges.x + lipDistance : edges.y - lipDistance), isLower);
  return mix(stretched, color, smoothstep(0.002, 0.02, change) * smoothstep(0.0, max(1.5 * pixelSize, isCharacter ? 0.02 * shadingWeight : 0.011), lipDistance));
}

vec3 addOutstretchedTongue(vec3 color, vec2 point) {
  float radius = clamp(0.52 * openingSpans[2].y, 0.11, 0.24);
  float reach = smoothstep(0.3, 1.0, tongueWeight);
  vec2 offset = vec2(point.x - midlineX, getEdges(2, midlineX).y - 0.03 - point.y);
  float tipDistance = (jawDrop + 1.55 * radius) * reach;
  float inset = radius - length(vec2(offset.x, max(0.0, offset.y - tipDistance + 1.3 * radius) / 1.3));
  float rootWeight = smoothstep(0.0, 0.05, offset.y) * smoothstep(0.0, 0.2, reach);
  color *= 1.0 - 0.35 * smoothstep(-0.035, 0.0, inset) * rootWeight;
  float groove = applyRamp(0.16 * radius, 0.0, abs(offset.x)) * applyRamp(0.9 * tipDistance + 1e-3, 0.3 * tipDistance, offset.y);
  float light = mix(0.72, 1.05, smoothstep(0.0, 0.6 * radius, inset)) * mix(0.55, 1.0, smoothstep(0.0, 0.14, offset.y)) - 0.14 * groove;
  return mix(color, tongueColor * vec3(1.0, 0.92, 0.95) * light, smoothstep(0.0, 2.0 * pixelSize, inset) * rootWeight);
}
`;

export function createCavityShading({ mouth }: ReliefModel): FeatureShading {
  const uniforms = {
    midlineX: { value: mouth.midlineX },
    hasOwnTeeth: { value: mouth.hasOwnTeeth },
    teethColor: { value: mouth.teethColor.map((value) => value / 255) },
    tongueColor: { value: mouth.tongueColor.map((value) => value / 255) },
    jawDrop: { value: 0 },
    tongueWeight: { value: 0 },
    lipClosure: { value: 0 },
  };
  return {
    uniforms,
    applyPose(_, weights) {
      uniforms.jawDrop.value = JAW_DROP * weights[MORPH_TARGET_INDICES.jawOpen];
      uniforms.lipClosure.value = weights[OPEN_SMILE_INDEX];
      uniforms.tongueWeight.value = weights[MORPH_TARGET_INDICES.tongueOut];
    },
  };
}
