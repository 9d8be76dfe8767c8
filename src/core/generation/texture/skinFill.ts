import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, extendFields } from '../../raster/field';
import {
  computeLuma,
  computeTrimmedMean,
  measurePatch,
  NOISE_LUMA,
  sampleImage,
} from '../../raster/image';
import type { FittedPortrait } from '../fittedPortrait';
import type { PhotoWeights } from './photoWeights';
import { getMirrorCell, SKIN_GRID_SIZE, type SkinGrid } from './skinGrid';
import { SKIN } from './skinParameters';

const { fill: FILL } = SKIN;

/** Every this many cells give a sample of the skin tone. */
const TONE_STRIDE = 17;

/** What the photo shows of the plain skin, as fields of the skin grid. */
export interface SkinSamples {
  weights: Float32Array;
  /** Red, green and blue, divided by the grid's `shade`. */
  colors: Float32Array[];
  contrasts: Float32Array;
  /** 1 where the sample is facial hair. */
  beardWeights: Float32Array;
}

/** The skin without its fine detail, as fields of the skin grid. */
export interface SkinFill extends Omit<SkinSamples, 'weights'> {
  /** Red, green and blue factors that match mirrored texels to their new surroundings. */
  mirrorGains: Float32Array[];
}

export function sampleSkin(
  { photo, colors: faceColors, head }: FittedPortrait,
  grid: SkinGrid,
  { own }: PhotoWeights,
): SkinSamples {
  const [contrasts, beardWeights, ...colors] = Array.from(
    { length: 5 },
    () => new Float32Array(own.length),
  );
  const skinLuma = computeLuma(...faceColors.skin) + 1;
  const color = new Float64Array(3);
  const weights = createField(SKIN_GRID_SIZE, (cell) => {
    const weight = own[cell] * (1 - grid.feature[cell]);
    if (weight <= 0) return 0;
    sampleImage(photo, grid.photoX[cell], grid.photoY[cell], color);
    for (let channel = 0; channel < 3; channel++)
      colors[channel][cell] = color[channel] / grid.shade[cell];
    const { luma, contrast } = measurePatch(photo, grid.photoX[cell], grid.photoY[cell]);
    contrasts[cell] = contrast;
    beardWeights[cell] =
      head.beardWeight *
      grid.beardZone[cell] *
      Math.max(
        applyRamp(FILL.beardDarknessRamp, luma / skinLuma),
        applyRamp(FILL.beardContrastRamp, contrast),
      );
    return weight;
  });
  return { weights, colors, contrasts, beardWeights };
}

function computeMirrorGains({ weights, colors }: SkinSamples): Float32Array[] {
  const overlap = createField(
    SKIN_GRID_SIZE,
    (cell) => weights[cell] * weights[getMirrorCell(cell)],
  );
  const proximity = blurField(overlap, FILL.reachRadius, 2);
  return extendFields(colors, overlap, FILL.blurRadius).map((means) =>
    createField(SKIN_GRID_SIZE, (cell) => {
      const change = (means[cell] + NOISE_LUMA) / (means[getMirrorCell(cell)] + NOISE_LUMA) - 1;
      return (
        1 +
        clamp(change, -FILL.maxMirrorCorrection, FILL.maxMirrorCorrection) *
          applyRamp(FILL.reachRamp, proximity[cell])
      );
    }),
  );
}

/** Returns `samples` completed by their mirror image. */
function addMirrorSamples(
  samples: SkinSamples,
  grid: SkinGrid,
  { own, mirror }: PhotoWeights,
  gains: Float32Array[],
): SkinSamples {
  const blendSides = (field: Float32Array, gain?: Float32Array): Float32Array =>
    createField(SKIN_GRID_SIZE, (cell) =>
      mirror[cell] > 0
        ? lerp(
            field[cell],
            field[getMirrorCell(cell)] * (gain ? gain[cell] : 1),
            mirror[cell] / (own[cell] + mirror[cell]),
          )
        : field[cell],
    );
  return {
    weights: createField(
      SKIN_GRID_SIZE,
      (cell) =>
        Math.max(
          samples.weights[cell],
          mirror[cell] > 0 ? samples.weights[getMirrorCell(cell)] : 0,
        ) **
          2 *
        grid.coverage[cell],
    ),
    colors: samples.colors.map((field, channel) => blendSides(field, gains[channel])),
    contrasts: blendSides(samples.contrasts),
    beardWeights: blendSides(samples.beardWeights),
  };
}

/** Returns the mean colour of the bare skin, which is less flushed and less lit than the cheeks. */
function estimateTone(colors: Float32Array[], weights: Float32Array, cheekColor: Rgb): Rgb {
  const samples = [cheekColor];
  for (let cell = 0; cell < weights.length; cell += TONE_STRIDE) {
    if (weights[cell] > 0.5) samples.push([colors[0][cell], colors[1][cell], colors[2][cell]]);
  }
  return computeTrimmedMean(samples, ...FILL.toneQuantiles);
}

/**
 * Continues the photographed skin over the whole head. Its colours blend to the skin tone with
 * distance, and a beard continues as far as beards grow.
 */
export function computeSkinFill(
  portrait: FittedPortrait,
  grid: SkinGrid,
  photoWeights: PhotoWeights,
  ownSamples: SkinSamples,
): SkinFill {
  const mirrorGains = computeMirrorGains(ownSamples);
  const samples = addMirrorSamples(ownSamples, grid, photoWeights, mirrorGains);
  const beardProximity = blurField(samples.beardWeights, FILL.blurRadius);
  const bareWeights = createField(
    SKIN_GRID_SIZE,
    (cell) =>
      samples.weights[cell] *
      Math.max(0, 1 - 2 * Math.max(samples.beardWeights[cell], beardProximity[cell])),
  );
  const zoneWeights = createField(
    SKIN_GRID_SIZE,
    (cell) => samples.weights[cell] * grid.beardZone[cell],
  );
  const bare = extendFields([...samples.colors, samples.contrasts], bareWeights, FILL.blurRadius);
  const zone = extendFields(
    [...samples.colors, samples.contrasts, samples.beardWeights],
    zoneWeights,
    FILL.blurRadius,
  );
  const proximity = blurField(bareWeights, FILL.reachRadius, 2);
  const tone = estimateTone(samples.colors, bareWeights, portrait.colors.skin);
  const toneLogRatios = tone.map((value) => Math.log((value + 1) / (computeLuma(...tone) + 1)));

  const [contrasts, beardWeights, ...colors] = Array.from(
    { length: 5 },
    () => new Float32Array(proximity.length),
  );
  for (let cell = 0; cell < proximity.length; cell++) {
    const reach =
      Math.max(
        applyRamp(FILL.reachRamp, proximity[cell]),
        grid.relief[cell] * Math.sign(proximity[cell]),
      ) *
      (1 - grid.ear[cell]);
    const beardWeight = grid.beardZone[cell] * Math.min(1, 2 * zone[4][cell]);
    const shade =
      grid.shade[cell] *
      lerp(1, FILL.eyelidShade, grid.eyelid[cell]) *
      lerp(1, FILL.lipShade, grid.lips[cell]);
    // Light that scatters in the skin keeps shadows warm.
    const saturation =
      FILL.saturation.perShade * (1 - shade) * (1 - reach) +
      FILL.saturation.ear * grid.ear[cell] +
      FILL.saturation.lips * grid.lips[cell];
    for (let channel = 0; channel < 3; channel++) {
      const skinValue =
        lerp(tone[channel], bare[channel][cell], reach) * (1 + saturation * toneLogRatios[channel]);
      colors[channel][cell] = shade * lerp(skinValue, zone[channel][cell], beardWeight);
    }
    contrasts[cell] = lerp(
      clamp(bare[3][cell], FILL.skinContrastRange[0], FILL.skinContrastRange[1]),
      Math.min(zone[3][cell], FILL.maxBeardContrast),
      beardWeight,
    );
    beardWeights[cell] = beardWeight;
  }
  return { colors, contrasts, beardWeights, mirrorGains };
}
