import { RADIANS_PER_DEGREE } from '../../core/math';
import type { ReliefModel } from '../../core/mesh/reliefModel';
import { computeLidTravel } from '../../core/photoView/reliefPose';
import type { FeatureShading } from '../features/headRig';

/** The iris's greatest displacement, in half-widths of the eye. More would fold the sclera. */
const MAX_GAZE_SHIFT = { x: 0.36, y: 0.2 };

export const LID_FRAGMENT_CHUNK = /* glsl */ `
// The centre and half the side of the lid's tile, then the height of the lashes.
uniform vec4 eyeTiles[2];
// The travel of the lower and the upper lid as a share of the opening, then the widening.
uniform vec3 lidTravels[2];
uniform vec2 gazeShift;

// Slides the middle of the eye, and compresses the sclera towards its corners.
vec3 sampleEyeball(int eye, vec2 point, vec2 edges) {
  vec2 middle = getEdges(eye, openingSpans[eye].x).xy;
  float halfHeight = max(0.5 * (middle.y - middle.x), 1e-3);
  vec2 ratios = vec2(getSideRatio(eye, point.x), (point.y - middle.x) / halfHeight - 1.0);
  float weight = 1.0 - pow(min(1.0, length(ratios * vec2(1.0, isCharacter ? 1.0 : 0.3))) + 1e-5, 2.6);
  float margin = 0.1 * (edges.y - edges.x) + 1e-4;
  float inset = min(point.y - edges.x, edges.y - point.y);
  vec2 source = point - weight * gazeShift * vec2(openingSpans[eye].y, min(openingSpans[eye].y, 2.0 * halfHeight));
  vec2 limits = getEdges(eye, source.x).xy + vec2(1.0, -1.0) * min(margin, inset);
  source.y = min(max(source.y, limits.x), limits.y);
  return mix(samplePicture(point), samplePicture(source), smoothstep(0.0, margin, inset));
}

vec3 shadeEye(int eye, vec2 point) {
  vec4 tile = eyeTiles[eye];
  vec3 travels = lidTravels[eye];
  float reach = applyRamp(1.0, 0.45, distance(point, tile.xy) / tile.z);
  point.y = tile.y + (point.y - tile.y) / (1.0 + travels.z * reach);

  vec2 edges = getEdges(eye, point.x).xy;
  vec2 shifts = travels.xy * (edges.y - edges.x);
  vec2 lids = edges + vec2(shifts.x, -shifts.y);
  float softness = max(pixelSize, 0.012 * tile.z);
  float lashHeight = tile.w;
  float side = abs(getSideRatio(eye, point.x));

  vec3 color = sampleEyeball(eye, point, edges);
  float shadow = smoothstep(0.0, 1.5 * lashHeight, shifts.y) * applyRamp(1.3 * lashHeight, 0.0, lids.y - point.y);
  color *= 1.0 - 0.45 * shadow;

  vec2 tileUv = 0.5 + vec2(0.5, -0.5) * (point - tile.xy) / tile.z;
  vec3 lidColor = sampleTile(eye == 0 ? leftLidTile : rightLidTile, tileUv, 0.5 / tile.z);
  float closure = smoothstep(0.45, 0.95, travels.x + travels.y);

  // The lower lid stretches the cheek. A character's dark rim fades as its eye closes.
  float lowerDepth = lids.x - point.y;
  vec3 lowerLid = samplePicture(point - vec2(0.0, shifts.x * applyRamp(0.45 * tile.z + shifts.x, 0.0, lowerDepth)));
  lowerLid = mix(lowerLid, lidColor, closure * (isCharacter ? 1.0 : 0.45));
  color = mix(color, lowerLid, smoothstep(-softness, softness, lowerDepth));

  // The upper lid unrolls its tile, and carries the photographed lashes on its edge.
  float rise = point.y - lids.y;
  float lidRatio = clamp(rise / (shifts.y + lashHeight), 0.0, 1.0);
  float bulge = sin(3.1416 * lidRatio) * (0.07 - 0.2 * side * side) * applyRamp(1.15, 0.85, side);
  vec3 upperLid = mix(samplePicture(point), lidColor * (1.0 + shadingWeight * bulge), smoothstep(0.0, 0.4, travels.y));
  vec3 lashes = samplePicture(point + vec2(0.0, shifts.y));
  float lashWeight = applyRamp(lashHeight, 0.35 * lashHeight, rise) * (1.0 - closure * (isCharacter ? 1.0 : 0.5));
  upperLid = mix(upperLid, mix(lashes, min(lashes, upperLid), closure), lashWeight);
  color = mix(color, upperLid, smoothstep(-softness, softness, rise));

  // A character's closed eye is a drawn line. A person's lashes fade downwards.
  float lineWidth = ((isCharacter ? 0.012 : 0.0) + 0.028 * tile.z) * sqrt(max(0.0, 1.0 - 0.9 * side * side)) + 1e-5;
  float lineReach = isCharacter ? lineWidth : rise < 0.0 ? 3.2 * lineWidth : 1.5 * lineWidth;
  float line = applyRamp(lineReach + softness, 0.3 * lineWidth, abs(rise + 0.3 * lineWidth)) * applyRamp(1.08, 0.85, side);
  vec3 lineColor = isCharacter ? 0.14 * lidColor : mix(0.2 * lidColor, samplePicture(vec2(point.x, edges.y + 0.25 * lashHeight)), 0.35);
  return mix(color, min(color, lineColor), (isCharacter ? 0.92 : 0.8) * line * smoothstep(0.25, 0.9, travels.y + closure));
}
`;

export function createLidShading({ eyes }: ReliefModel): FeatureShading {
  const uniforms = {
    eyeTiles: {
      value: new Float32Array(eyes.flatMap(({ tile, lashHeight }) => [...tile, lashHeight])),
    },
    lidTravels: { value: new Float32Array(6) },
    gazeShift: { value: new Float32Array(2) },
  };
  const limitShift = (degrees: number, limit: number): number =>
    limit * Math.tanh((degrees * RADIANS_PER_DEGREE) / limit);
  return {
    uniforms,
    applyPose({ gazeYaw, gazePitch }, weights) {
      uniforms.gazeShift.value[0] = limitShift(gazeYaw, MAX_GAZE_SHIFT.x);
      uniforms.gazeShift.value[1] = limitShift(-gazePitch, MAX_GAZE_SHIFT.y);
      eyes.forEach((eye, index) => {
        const { lower, upper, widening } = computeLidTravel(eye, weights);
        uniforms.lidTravels.value.set(
          [lower, upper, Math.min(eye.maxWidening, widening)],
          3 * index,
        );
      });
    },
  };
}
