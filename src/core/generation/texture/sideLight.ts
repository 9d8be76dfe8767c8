import type { Rgb } from '../../../types/model';
import { clamp } from '../../math';
import { createField, extendFields } from '../../raster/field';
import { computeLuma, NOISE_LUMA } from '../../raster/image';
import { shrinkEstimate } from '../../statistics';
import { SKIN_GRID_SIZE, type SkinGrid } from './skinGrid';
import { SKIN } from './skinParameters';
import type { SkinSamples } from './skinSamples';

/**
 * Returns the red, green and blue ratios of the face's broad light to its `tone`: a lamp's colour or
 * a shadow on one cheek. From the side, that cheek is all that shows, and would pass for the skin tone.
 */
export function measureSideLight(
  { neck, lips }: SkinGrid,
  { colors, plainWeights, beardWeights, edgeWeights }: SkinSamples,
  tone: Rgb,
): Float32Array[] {
  const { radius, lumaTolerance, lumaStrength, chromaTolerance, chromaStrength, gainRange } =
    SKIN.sideLight;
  const weights = createField(
    SKIN_GRID_SIZE,
    (cell) =>
      plainWeights[cell] *
      (1 - edgeWeights[cell] / 2) *
      Math.max(0, 1 - 2 * (beardWeights[cell] + neck[cell])),
  );
  // The faint prior keeps the ratios at 1 if the photo shows no skin.
  const priors = tone.map((value, channel) =>
    createField(SKIN_GRID_SIZE, (cell) => (weights[cell] > 0 ? colors[channel][cell] : value)),
  );
  const means = extendFields(
    priors,
    weights.map((weight) => weight + 1e-3),
    radius,
  );
  const ratios = tone.map(() => new Float32Array(weights.length));
  const logs = new Float64Array(3);
  for (let cell = 0; cell < weights.length; cell++) {
    for (let channel = 0; channel < 3; channel++)
      logs[channel] = Math.log((means[channel][cell] + NOISE_LUMA) / (tone[channel] + NOISE_LUMA));
    const luma = computeLuma(logs[0], logs[1], logs[2]);
    const chroma = Math.sqrt((logs[0] - luma) ** 2 + (logs[1] - luma) ** 2 + (logs[2] - luma) ** 2);
    const chromaGain = (chromaStrength * shrinkEstimate(chroma, chromaTolerance)) / (chroma || 1);
    const level = lumaStrength * shrinkEstimate(luma, lumaTolerance);
    for (let channel = 0; channel < 3; channel++) {
      const logRatio =
        (1 - neck[cell]) * (1 - lips[cell]) * (level + chromaGain * (logs[channel] - luma));
      ratios[channel][cell] = clamp(Math.exp(logRatio), gainRange[0], gainRange[1]);
    }
  }
  return ratios;
}
