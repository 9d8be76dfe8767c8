import { applyRamp, lerp } from '../math';
import type { FaceMesh } from './faceMesh';
import type { HeadAsset } from './headAsset';

/** The value of `FaceMesh.skinShades` that stands for a factor of 1. */
export const NEUTRAL_SKIN_SHADE = 128;

/** Over Y in head space: above the cheeks, the frontal shades are the own hair's too. */
const SCALP_RAMP = [-0.3, 0.1] as const;

/** Over the share of a shade that is the own hair's. A partial removal would leave a stain. */
const OWN_SHADE_RAMP = [0, 0.25] as const;

/** Exponent of an ear's ambient occlusion, and its brightness at a normal's Y of 0 and per unit of it. */
const EAR_RELIEF = { occlusion: 0.55, gain: 1.02, topLight: 0.16 };

/** Returns the factor that shades the folds of an ear, which the atlas has too few texels for. */
export function computeEarRelief(
  { earWeights, occlusion, normals }: HeadAsset,
  vertex: number,
): number {
  if (earWeights[vertex] === 0) return 1;
  const shade =
    (occlusion[vertex] / 255) ** EAR_RELIEF.occlusion *
    (EAR_RELIEF.gain + EAR_RELIEF.topLight * normals[3 * vertex + 1]);
  return lerp(1, shade, earWeights[vertex] / 255);
}

/** Returns `mesh` as it is drawn under a bundled hairstyle. */
export function removeOwnHairShadow(
  { earWeights, positions }: HeadAsset,
  mesh: FaceMesh,
): FaceMesh {
  const skinShades = mesh.skinShades.slice();
  earWeights.forEach((earWeight, vertex) => {
    if (earWeight > 0) return;
    const shareOffset = 4 * vertex + 3;
    const scalpWeight = applyRamp(SCALP_RAMP, positions[3 * vertex + 1]);
    const weight = Math.max(scalpWeight, applyRamp(OWN_SHADE_RAMP, skinShades[shareOffset] / 255));
    for (let offset = 4 * vertex; offset < shareOffset; offset++)
      skinShades[offset] = lerp(skinShades[offset], NEUTRAL_SKIN_SHADE, weight);
    skinShades[shareOffset] = 0;
  });
  return { ...mesh, skinShades };
}
