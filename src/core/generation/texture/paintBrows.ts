import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../constants/headSpace';
import { sampleOutline } from '../../layout/outline';
import { applyRamp, lerp } from '../../math';
import { createRandom } from '../../random';
import { computeLuma } from '../../raster/image';
import { blendPixels, packPixel, scalePixel } from '../../raster/packedPixels';
import { computeMean, sampleProfile } from '../../raster/profile';
import type { FittedPortrait } from '../fittedPortrait';
import { getGroupControls } from '../shape/controls';
import type { PhotoWeights } from './photoWeights';
import { sampleAtVertex } from './skinGrid';
import { SKIN } from './skinParameters';

/** From the inner end of a brow to the outer: its relative height, and its hairs' angle in radians. */
const BROW_HEIGHTS = [0.8, 1, 0.95, 0.7, 0.2];
const HAIR_ANGLES = [1.2, 0.5, 0.1, -0.25, -0.5];

/** Draws, hair by hair, each eyebrow that a fringe or a hat hides on both sides of the photo. */
export function paintHiddenBrows(
  pixels: Int32Array,
  { asset, colors }: FittedPortrait,
  { own, mirror }: PhotoWeights,
): void {
  const { hiddenRamp, hairCount, halfHeight, hairLength, opacity, maxLumaRatio } = SKIN.brows;
  const lumaRatio = (computeLuma(...colors.brow) + 1) / (computeLuma(...colors.skin) + 1);
  const hairPixel = scalePixel(packPixel(...colors.brow), Math.min(1, maxLumaRatio / lumaRatio));
  const getRandom = createRandom(1);
  for (const [groupId, sign] of [
    ['browL', 1],
    ['browR', -1],
  ] as const) {
    const vertices = getGroupControls([...asset.controlIndices], groupId);
    if (sign < 0) vertices.reverse();
    const photoShares = vertices.map(
      (vertex) =>
        sampleAtVertex(own, asset.uvs, vertex) + sampleAtVertex(mirror, asset.uvs, vertex),
    );
    const strength = opacity * applyRamp(hiddenRamp, computeMean(photoShares));
    if (strength === 0) continue;
    const points = vertices.map((vertex) => ({
      x: asset.uvs[vertex * 2] * ATLAS_SIZE,
      y: asset.uvs[vertex * 2 + 1] * ATLAS_HEIGHT,
    }));
    const [lineX, lineY] = (['x', 'y'] as const).map((axis) =>
      sampleOutline({ groupId, points }).map((point) => point[axis]),
    );
    for (let hair = 0; hair < hairCount; hair++) {
      const ratio = getRandom();
      const sampleAlong = (profile: number[]): number =>
        sampleProfile(profile, ratio * (profile.length - 1));
      const offset = getRandom() + getRandom() - 1;
      const [centerX, centerY] = [
        sampleAlong(lineX),
        sampleAlong(lineY) + offset * halfHeight * sampleAlong(BROW_HEIGHTS),
      ];
      // The hairs converge on the centre line.
      const angle = sampleAlong(HAIR_ANGLES) + (offset + getRandom() - 0.5) / 3;
      const weight = 256 * strength * lerp(0.5, 1.5, getRandom()) * (1 - sampleAlong(photoShares));
      for (let step = -hairLength / 2; step < hairLength / 2; step++) {
        const texel =
          Math.round(centerY - step * Math.sin(angle)) * ATLAS_SIZE +
          Math.round(centerX + sign * step * Math.cos(angle));
        pixels[texel] = blendPixels(
          pixels[texel],
          hairPixel,
          (weight * Math.cos((Math.PI * step) / hairLength)) | 0,
        );
      }
    }
  }
}
