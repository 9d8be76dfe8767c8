import { Euler, Matrix3, Matrix4, Vector3 } from 'three';
import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../constants/headSpace';
import { getControlIndex } from '../../core/generation/shape/controls';
import { RADIANS_PER_DEGREE } from '../../core/math';
import { EYE_SIDES, measureEyeball } from '../../core/mesh/eyeballs';
import {
  EYE_TILE_EXTENTS,
  FEATURE_TILES,
  NEUTRAL_EYE_SHADE,
  TILE_PADDING,
  type AtlasTile,
} from '../../core/mesh/featureTiles';
import { blendVertex } from '../morphTable';
import type { FeatureShading, HeadRig } from './headRig';

/** The share of the iris's motion that a reflection on the cornea takes. */
const CATCHLIGHT_FOLLOW = 0.6;

/** Returns GLSL for the centre and the half size in UV of the left or the right tile. */
function formatTiles(...tiles: AtlasTile[]): string {
  const vectors = tiles.map(({ left, top, width, height }) => {
    const center = [(left + width / 2) / ATLAS_SIZE, (top + height / 2) / ATLAS_HEIGHT];
    const halfSize = [
      (width / 2 - TILE_PADDING) / ATLAS_SIZE,
      (TILE_PADDING - height / 2) / ATLAS_HEIGHT,
    ];
    return `vec4(${[...center, ...halfSize].join(', ')})`;
  });
  return `isLeft ? ${vectors.join(' : ')}`;
}

export const EYE_VERTEX_CHUNK = /* glsl */ `
uniform mat3 gazeRotation;
uniform vec2 eyeballRadii;
out vec2 vCatchlightOffset;

// Rotates the radial direction of an eyeball's vertex, and returns the vertex's displacement.
vec3 rotateEyeball(inout vec3 direction, bool isLeft) {
  vec3 restDirection = direction;
  direction = gazeRotation * restDirection;
  // The light is at the camera, as it is for the unlit skin.
  vec2 cameraDirection = vec2(modelViewMatrix[0].z, modelViewMatrix[1].z);
  vCatchlightOffset = mix(cameraDirection, gazeRotation[2].xy, ${CATCHLIGHT_FOLLOW});
  return (isLeft ? eyeballRadii.x : eyeballRadii.y) * (direction - restDirection);
}
`;

/** Requires a function `sampleAtlases(uv)`. */
export const EYE_FRAGMENT_CHUNK = /* glsl */ `
// Per eye, in radii: the heights of the lower and the upper lid, then their displacements from rest.
uniform vec4 eyelids[2];
in vec2 vCatchlightOffset;

vec3 sampleEyeTile(vec4 tile, vec2 point) {
  return sampleAtlases(tile.xy + tile.zw * clamp(point, -1.0, 1.0));
}

vec3 shadeEyeball(vec3 color, vec2 point, bool isLeft) {
  vec4 lids = isLeft ? eyelids[0] : eyelids[1];
  float lidRatio = clamp((point.y - lids.x) / max(lids.y - lids.x, 0.01), 0.0, 1.0);
  float lidOffset = mix(lids.z, lids.w, lidRatio) * max(0.0, 1.0 - 1.3 * point.x * point.x);
  vec3 shade = ${(255 / NEUTRAL_EYE_SHADE).toFixed(4)} * sampleEyeTile(
    ${formatTiles(FEATURE_TILES.leftEyeShade, FEATURE_TILES.rightEyeShade)},
    vec2(point.x, point.y - lidOffset) / vec2(${EYE_TILE_EXTENTS.shade.x}, ${EYE_TILE_EXTENTS.shade.y}));
  vec3 catchlight = sampleEyeTile(
    ${formatTiles(FEATURE_TILES.leftCatchlight, FEATURE_TILES.rightCatchlight)},
    (point - vCatchlightOffset) / vec2(${EYE_TILE_EXTENTS.catchlight.x}, ${EYE_TILE_EXTENTS.catchlight.y}));
  return mix(color * shade, vec3(1.0), catchlight);
}
`;

export function createEyeShading({ asset, positions, morphTable }: HeadRig): FeatureShading {
  const eyes = EYE_SIDES.map((side) => ({
    sphere: measureEyeball(asset, positions, side),
    lidVertices: [6, 2].map(
      (pointIndex) =>
        asset.controlIndices[getControlIndex(side === 'left' ? 'eyeL' : 'eyeR', pointIndex)],
    ),
  }));
  const uniforms = {
    gazeRotation: { value: new Matrix3() },
    eyeballRadii: { value: eyes.map(({ sphere }) => sphere.radius) },
    eyelids: { value: new Float32Array(8) },
  };
  const [angles, matrix, offset] = [new Euler(0, 0, 0, 'YXZ'), new Matrix4(), new Vector3()];
  return {
    uniforms,
    applyPose({ gazeYaw, gazePitch }, weights) {
      angles.set(gazePitch * RADIANS_PER_DEGREE, gazeYaw * RADIANS_PER_DEGREE, 0);
      uniforms.gazeRotation.value.setFromMatrix4(matrix.makeRotationFromEuler(angles));
      eyes.forEach(({ sphere, lidVertices }, eyeIndex) => {
        lidVertices.forEach((vertex, lidIndex) => {
          const { y } = blendVertex(morphTable, vertex, weights, offset);
          const start = 4 * eyeIndex + lidIndex;
          uniforms.eyelids.value[start] =
            (positions[3 * vertex + 1] + y - sphere.y) / sphere.radius;
          uniforms.eyelids.value[start + 2] = y / sphere.radius;
        });
      });
    },
  };
}
