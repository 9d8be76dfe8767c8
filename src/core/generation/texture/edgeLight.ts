import { applyRamp, clamp, lerp } from '../../math';
import { NEUTRAL_SKIN_SHADE } from '../../mesh/skinShades';
import { HEAD_PART } from '../../mesh/headAsset';
import { blurField } from '../../raster/blur';
import { createField, extendFields } from '../../raster/field';
import { NOISE_LUMA } from '../../raster/image';
import type { FittedPortrait } from '../fittedPortrait';
import type { SkinFill } from './skinFill';
import { getMirrorCell, sampleAtVertex, SKIN_GRID_SIZE, type SkinGrid } from './skinGrid';
import { SKIN } from './skinParameters';
import type { SkinSamples } from './skinSamples';

// The light at the edge of the face would stretch into stains on a turned head, and the hair's shadow
// would outline the hair under another style. The atlas is divided by both, and the material
// multiplies by them where they hold.

/** Returns the red, green and blue ratios of the photo to `fill` at the edges, and its side light elsewhere. */
export function measureEdgeLight(
  grid: SkinGrid,
  { colors, plainWeights, edgeWeights }: SkinSamples,
  fill: SkinFill,
  reachRadius: number = SKIN.edgeLight.reachRadius,
): Float32Array[] {
  const { gainRange, reachRamp } = SKIN.edgeLight;
  const proximity = blurField(plainWeights, reachRadius, 2);
  const strengths = blurField(edgeWeights, 1);
  return extendFields(colors, plainWeights, 1).map((means, channel) =>
    createField(SKIN_GRID_SIZE, (cell) => {
      const ratio = (means[cell] + NOISE_LUMA / 4) / (fill.colors[channel][cell] + NOISE_LUMA / 4);
      const strength =
        strengths[cell] * applyRamp(reachRamp, proximity[cell]) * (1 - grid.ear[cell]);
      return lerp(
        fill.sideLight[channel][cell],
        clamp(ratio, gainRange[0], gainRange[1]),
        strength,
      );
    }),
  );
}

/** Returns the `skinShades` of `FaceMesh`. */
export function computeSkinShades(
  { asset, head, shape }: FittedPortrait,
  grid: SkinGrid,
  samples: SkinSamples,
  fill: SkinFill,
): Uint8Array {
  const {
    typicalShade,
    normalRamp,
    maxRestoredGain,
    torsoRamp,
    shadowRamp,
    shadowNormalRamp,
    turnedNose,
    unseen,
  } = SKIN.edgeLight;
  const { shadowWeights, hairlineWeights } = samples;
  // The hair's own pixels darken the skin under its thin edge. A turned head's far side gives no light.
  const plainWeights = createField(SKIN_GRID_SIZE, (cell) => {
    const isFarSide = grid.facing[getMirrorCell(cell)] > grid.facing[cell];
    return (
      Math.max(samples.plainWeights[cell], hairlineWeights[cell]) *
      (isFarSide ? 1 - shape.symmetry : 1)
    );
  });
  const edgeLight = measureEdgeLight(
    grid,
    { ...samples, plainWeights },
    fill,
    SKIN.edgeLight.frontalReachRadius,
  );
  const turnWeight = applyRamp(turnedNose.yawRamp, Math.abs(shape.camera.yaw));
  const shades = new Uint8Array(asset.parts.length * 4).fill(NEUTRAL_SKIN_SHADE);
  asset.parts.forEach((part, vertex) => {
    if (part !== HEAD_PART.skin) return;
    const sampleValue = (field: Float32Array): number => sampleAtVertex(field, asset.uvs, vertex);
    // The photo of a turned head does not show the rim of the frontal view.
    const normalZ = head.normals[vertex * 3 + 2];
    const relief = sampleValue(grid.relief);
    // Nor does it show the sides of the nose in shade: the near one faces its camera.
    const noseWeight = Math.max(0, relief - sampleValue(grid.feature)) * turnWeight;
    const rimWeight =
      shape.symmetry * applyRamp(normalRamp, normalZ) * (1 - relief) +
      noseWeight * applyRamp(turnedNose.normalRamp, normalZ);
    // A selfie hides the temples, whose shade is that of their edge but not that of the hair beyond it.
    const minGain =
      unseen.minGain *
      applyRamp(unseen.facingRamp, head.facings[vertex] - head.normals[vertex * 3 + 2]);
    const gains = edgeLight.map((field) => Math.max(minGain, sampleValue(field)));
    // A limit per channel would turn a white highlight on dark skin orange.
    const scale =
      Math.min(1, maxRestoredGain / Math.max(...gains)) * lerp(1, typicalShade, rimWeight);
    for (let channel = 0; channel < 3; channel++) {
      const shade = gains[channel] * scale;
      shades[vertex * 4 + channel] = Math.round(
        NEUTRAL_SKIN_SHADE * lerp(1, shade, applyRamp(torsoRamp, asset.torsoWeights[vertex] / 255)),
      );
    }
    shades[vertex * 4 + 3] =
      255 *
      sampleValue(shadowWeights) *
      applyRamp(shadowNormalRamp, head.normals[vertex * 3 + 2]) *
      applyRamp(shadowRamp, sampleValue(edgeLight[2]));
  });
  return shades;
}
