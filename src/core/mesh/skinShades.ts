import { applyRamp, lerp } from '../math';
import type { FaceMesh } from './faceMesh';
import type { HeadAsset } from './headAsset';

/** The value of `FaceMesh.skinShades` that stands for a factor of 1. */
export const NEUTRAL_SKIN_SHADE = 128;

/** Over Y in head space: above the cheeks, the frontal shades are the own hair's too. */
const SCALP_RAMP = [-0.3, 0.1] as const;

/** Returns `mesh` as it is drawn under a bundled hairstyle. */
export function removeOwnHairShadow(
  { earWeights, positions }: HeadAsset,
  mesh: FaceMesh,
): FaceMesh {
  const skinShades = mesh.skinShades.map((value, offset, values) => {
    if (earWeights[offset >> 2] > 0) return value;
    const scalpWeight = applyRamp(SCALP_RAMP, positions[(offset >> 2) * 3 + 1]);
    return offset % 4 === 3
      ? 0
      : lerp(value, NEUTRAL_SKIN_SHADE, Math.max(scalpWeight, values[offset | 3] / 255));
  });
  return { ...mesh, skinShades };
}
