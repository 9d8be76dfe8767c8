export type Triple = [x: number, y: number, z: number];

/**
 * A smooth deformation of head space inside an ellipsoid. At its centre, space grows by the factor
 * `1 + growth` per axis and moves by `shift`. A field does not fold space while each growth lies
 * between -1 and 1.25 and it has no shift, and neither does a sequence of such fields.
 */
export interface WarpField {
  center: Triple;
  radii: Triple;
  growth: Triple;
  shift?: Triple;
}

export const MAX_WARP_FIELD_COUNT = 10;

/** Returns XYZ `positions` moved by each of `fields` in turn, as `WARP_SHADER_CHUNK` moves them. */
export function applyWarpFields(
  positions: Float32Array,
  fields: readonly WarpField[],
  strength: number,
): Float32Array {
  const warped = positions.slice();
  for (const { center, radii, growth, shift = [0, 0, 0] } of fields) {
    for (let offset = 0; offset < warped.length; offset += 3) {
      let falloff = 1;
      for (let axis = 0; axis < 3; axis++)
        falloff -= ((warped[offset + axis] - center[axis]) / radii[axis]) ** 2;
      for (let axis = 0; axis < 3 && falloff > 0; axis++) {
        const displacement = growth[axis] * (warped[offset + axis] - center[axis]) + shift[axis];
        warped[offset + axis] += strength * falloff * falloff * displacement;
      }
    }
  }
  return warped;
}
