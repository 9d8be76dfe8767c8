import type { Object3D } from 'three';
import { measureFace } from '../core/funnyFace/faceLandmarks';
import { FUNNY_FACES } from '../core/funnyFace/funnyFaces';
import { applyWarpFields, MAX_WARP_FIELD_COUNT, type WarpField } from '../core/funnyFace/warpField';
import type { HeadAsset } from '../core/mesh/headAsset';
import type { HeadAppearance } from '../types/appearance';
import type { CameraFrame } from './headCamera';
import type { ShadedMesh } from './shaderMaterial';

/** Every mesh of the head passes its vertices through `applyWarpFields`, so all of them keep fitting. */
export const WARP_SHADER_CHUNK = /* glsl */ `
// Per field: its centre, radii, growth and shift.
uniform vec3 warpFields[${4 * MAX_WARP_FIELD_COUNT}];
uniform int warpFieldCount;
uniform float warpStrength;

vec3 applyWarpFields(vec3 point) {
  for (int start = 0; start < 4 * warpFieldCount; start += 4) {
    vec3 offset = point - warpFields[start];
    vec3 ratios = offset / warpFields[start + 1];
    float falloff = max(1.0 - dot(ratios, ratios), 0.0);
    point += warpStrength * falloff * falloff * (warpFields[start + 2] * offset + warpFields[start + 3]);
  }
  return point;
}
`;

interface FunnyFace {
  /** Gives the uniforms of `WARP_SHADER_CHUNK` to each material in `object`, before it is drawn. */
  bindMaterials(object: Object3D): void;
  applyAppearance(appearance: HeadAppearance): void;
  /** Returns XYZ `positions` in head space as they are drawn. */
  warpPositions(positions: Float32Array): Float32Array;
  /** Returns `frame` grown by as much as the warp enlarges the head. */
  extendFrame(frame: CameraFrame): CameraFrame;
}

/** Returns the warp of the head with the vertices `headPositions`. */
export function createFunnyFace(asset: HeadAsset, headPositions: Float32Array): FunnyFace {
  const face = measureFace(asset, headPositions);
  const uniforms = {
    warpFields: { value: new Float32Array(12 * MAX_WARP_FIELD_COUNT) },
    warpFieldCount: { value: 0 },
    warpStrength: { value: 0 },
  };
  let fields: WarpField[] = [];
  const warpPositions = (positions: Float32Array): Float32Array =>
    applyWarpFields(positions, fields, uniforms.warpStrength.value);

  return {
    warpPositions,

    bindMaterials(object) {
      for (const { material } of object.getObjectsByProperty('isMesh', true) as ShadedMesh[])
        Object.assign(material.uniforms, uniforms);
    },

    applyAppearance({ funnyFaceId, funnyFaceStrength }) {
      fields = funnyFaceId ? FUNNY_FACES[funnyFaceId](face) : [];
      uniforms.warpFields.value.set(
        fields.flatMap(({ center, radii, growth, shift = [0, 0, 0] }) => [
          ...center,
          ...radii,
          ...growth,
          ...shift,
        ]),
      );
      uniforms.warpFieldCount.value = fields.length;
      uniforms.warpStrength.value = funnyFaceStrength;
    },

    extendFrame({ width, height, centerY }) {
      const topY = centerY + height / 2;
      const [, warpedTopY, , warpedHalfWidth] = warpPositions(
        Float32Array.of(0, topY - 0.2, 0, width / 2 - 0.3, 0.7, 0),
      );
      const extension = Math.max(0, warpedTopY + 0.2 - topY);
      return {
        width: Math.max(width, 2 * warpedHalfWidth),
        height: height + extension,
        centerY: centerY + extension / 2,
      };
    },
  };
}
