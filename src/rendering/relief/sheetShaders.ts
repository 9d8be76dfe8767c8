import { WARP_SHADER_CHUNK } from '../funnyFace';
import { MORPH_SHADER_CHUNK } from '../morphTable';
import { CAVITY_FRAGMENT_CHUNK } from './cavityShading';
import { LID_FRAGMENT_CHUNK } from './lidShading';
import { OPENING_SHADER_CHUNK } from './openingShading';
import { PICTURE_SHADER_CHUNK } from './pictureShading';

/** Values of the uniform `compositing`. */
export const COMPOSITING = { overPicture: 0, cutOut: 1, closedHead: 2 } as const;

export const SHEET_VERTEX_SHADER = /* glsl */ `${MORPH_SHADER_CHUNK}${WARP_SHADER_CHUNK}
uniform mat4 headMatrix;
// From the generic head's space, in which the warp fields are defined, and back.
uniform mat4 faceMatrix;
uniform mat4 inverseFaceMatrix;
in vec4 vertexWeights;
out vec3 vRestPoint;
out vec2 vMorphedPoint;
out vec2 vPosedPoint;
out vec3 vLips;
out vec3 vRear;
out float vCameraX;

void main() {
  vec3 point = position + blendMorphTargets(0.0);
  vRestPoint = position;
  vMorphedPoint = point.xy;
  // Across the mouth's row of cells, dividing by each lip's weight recovers that lip's height.
  vLips = vec3(point.y * vertexWeights.y, point.y * (1.0 - vertexWeights.y), vertexWeights.y);
  vec4 warped = faceMatrix * vec4(applyWarpFields((inverseFaceMatrix * vec4(point, 1.0)).xyz), 1.0);
  vec4 posed = mix(vec4(point, 1.0), headMatrix * warped, vertexWeights.x);
  vPosedPoint = posed.xy;
  // The picture is stretched along the rim, which shows only from the side.
  float sideViewWeight = 1.0 - smoothstep(0.6, 0.97, (modelViewMatrix * headMatrix[2]).z);
  vRear = vec3(vertexWeights.z * sideViewWeight, vertexWeights.w, sideViewWeight);
  vec4 cameraPoint = modelViewMatrix * posed;
  vCameraX = cameraPoint.x;
  gl_Position = projectionMatrix * cameraPoint;
}`;

export const SHEET_FRAGMENT_SHADER = /* glsl */ `
uniform bool isCharacter;
uniform float shadingWeight;
${PICTURE_SHADER_CHUNK}${OPENING_SHADER_CHUNK}${LID_FRAGMENT_CHUNK}${CAVITY_FRAGMENT_CHUNK}
uniform int compositing;
// The rear's colour on the left, and the closed head's matte on the right.
uniform sampler2D rearMap;
uniform float furContrast;
in vec3 vRestPoint;
in vec2 vMorphedPoint;
in vec2 vPosedPoint;
in vec3 vLips;
in vec3 vRear;
in float vCameraX;

vec3 shadeFace(vec2 point) {
  vec2 distances = vec2(distance(point, eyeTiles[0].xy) / eyeTiles[0].z, distance(point, eyeTiles[1].xy) / eyeTiles[1].z);
  vec3 color = min(distances.x, distances.y) < 1.0 ? shadeEye(int(distances.y < distances.x), point) : samplePicture(point);
  if (vLips.z < 0.002) return color;
  if (vLips.z < 0.998) color = shadeCavity(color, point, vMorphedPoint, vLips.xy / vec2(vLips.z, 1.0 - vLips.z));
  return tongueWeight > 0.3 ? addOutstretchedTongue(color, vMorphedPoint) : color;
}

// Returns the most transparent layer, at least as opaque as the matte, that gives the picture over the fill.
vec4 separateFromBackground(vec3 color, vec2 point) {
  float matte = decodeMask(sampleFrameTile(matteTile, point));
  if (matte >= 0.75) return vec4(color, 1.0);
  vec3 background = mix(color, sampleFrameTile(fillTile, point), sampleFillMask(point));
  vec3 alphas = max((background - color) / (background + 0.02), (color - background) / (1.02 - background));
  float alpha = max(smoothstep(0.25, 0.75, matte), max(alphas.r, max(alphas.g, alphas.b)));
  vec4 layer = vec4(clamp(color - (1.0 - alpha) * background, 0.0, alpha), alpha);
  return compositing == ${COMPOSITING.overPicture} ? layer : layer * smoothstep(0.2, 0.7, matte);
}

float hashCell(vec2 cell) {
  vec3 values = fract(cell.xyx * vec3(0.1137, 0.1379, 0.0973));
  return fract(dot(values, values.yzx + 19.19) * 47.31 * (values.x + values.y));
}

float sampleNoise(vec2 point) {
  vec2 cell = floor(point);
  vec2 ratios = smoothstep(0.0, 1.0, point - cell);
  return mix(
    mix(hashCell(cell), hashCell(cell + vec2(1.0, 0.0)), ratios.x),
    mix(hashCell(cell + vec2(0.0, 1.0)), hashCell(cell + 1.0), ratios.x), ratios.y) - 0.5;
}

vec4 shadeClosedHead(vec3 color, vec3 point) {
  vec2 uv = mapToFrame(point.xy) * vec2(0.5, 1.0);
  // Fur lies from the face backwards.
  vec2 strand = vec2(atan(point.x, point.y + 0.1), point.z);
  strand.x += 0.07 * sampleNoise(strand * vec2(7.0, 4.0));
  float grain = sampleNoise(strand * vec2(110.0, 11.0)) + 0.7 * sampleNoise(strand * vec2(31.0, 6.0));
  vec3 rear = textureLod(rearMap, uv, 0.0).rgb * (1.0 + min(0.3, 4.0 * furContrast) * grain + 0.18 * min(point.z, 0.0));
  float matte = decodeMask(textureLod(rearMap, uv + vec2(0.5, 0.0), 0.0).rgb);
  float rearWeight = max(vRear.x, applyRamp(0.0, -0.12, point.z));
  return vec4(mix(color, rear, rearWeight), 1.0) * (abs(point.z) > 1e-5 ? 1.0 : matte * (1.0 - vRear.z));
}

void main() {
  pixelSize = length(vec2(dFdx(vCameraX), dFdy(vCameraX)));
  vec2 point = vRestPoint.xy;
  vec3 color = vRear.y > 0.5 ? samplePicture(point) : shadeFace(point);
  if (compositing == ${COMPOSITING.closedHead}) {
    fragmentColor = shadeClosedHead(color, vRestPoint);
    if (fragmentColor.a < 0.04) discard;
  } else if (compositing == ${COMPOSITING.cutOut}) {
    float frameInset = measureInset(vec4(0.0, 0.0, 1.0, 1.0), mapToFrame(point));
    fragmentColor = separateFromBackground(color, point)
      * smoothstep(0.0, 0.06, frameInset) * smoothstep(-0.22, 0.03, measureInset(pictureBounds, mapToPicture(point)));
  } else {
    fragmentColor = separateFromBackground(color, point) * step(0.0, measureInset(visibleBounds, mapToPicture(vPosedPoint)));
  }
}`;
