import { lerp } from '../math';
import type { FaceMesh } from './faceMesh';
import type { HeadAsset } from './headAsset';

/** The value of `FaceMesh.skinShades` that stands for a factor of 1. */
export const NEUTRAL_SKIN_SHADE = 128;

/** Returns `mesh` as it is drawn under a bundled hairstyle. */
export function removeOwnHairShadow({ earWeights }: HeadAsset, mesh: FaceMesh): FaceMesh {
  const skinShades = mesh.skinShades.map((value, offset, values) => {
    if (earWeights[offset >> 2] > 0) return value;
    return offset % 4 === 3 ? 0 : lerp(value, NEUTRAL_SKIN_SHADE, values[offset | 3] / 255);
  });
  return { ...mesh, skinShades };
}
