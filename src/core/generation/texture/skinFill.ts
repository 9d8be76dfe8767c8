import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, extendFields } from '../../raster/field';
import { computeLuma, computeTrimmedMean } from '../../raster/image';
import type { FittedPortrait } from '../fittedPortrait';
import { getMirrorCell, SKIN_GRID_SIZE, type SkinGrid } from './skinGrid';
import { measureSideLight } from './sideLight';
import { SKIN } from './skinParameters';
import type { SkinSamples } from './skinSamples';

const { fill: FILL } = SKIN;

/** Every this many cells give a sample of the tone. */
const TONE_STRIDE = 5;

/** The skin without its fine detail, as fields of the skin grid. */
export interface SkinFill extends Pick<SkinSamples, 'colors' | 'contrasts' | 'beardWeights'> {
  /** See `measureSideLight`. `colors` has been divided by it. */
  sideLight: Float32Array[];
}

/** Returns `channels` under `weights`, joined by their mirror image and continued over the grid. */
function extendWithMirror(
  channels: Float32Array[],
  weights: Float32Array,
  radius: number,
): Float32Array[] {
  const joined = channels.map(() => new Float32Array(weights.length));
  const joinedWeights = new Float32Array(weights.length);
  for (let cell = 0; cell < weights.length; cell++) {
    const mirrorCell = getMirrorCell(cell);
    const weightSum = weights[cell] + FILL.mirrorWeight * weights[mirrorCell];
    if (weightSum <= 0) continue;
    joinedWeights[cell] = weightSum / Math.sqrt(FILL.mirrorWeight);
    for (let index = 0; index < channels.length; index++) {
      const channel = channels[index];
      joined[index][cell] = lerp(channel[mirrorCell], channel[cell], weights[cell] / weightSum);
    }
  }
  return extendFields(joined, joinedWeights, radius);
}

/** Returns the typical colour of the samples under `weights`; `defaultTone` if there are none. */
function measureTone({ colors }: SkinSamples, weights: Float32Array, defaultTone: Rgb): Rgb {
  const toneSamples = [defaultTone];
  for (let cell = 0; cell < weights.length; cell += TONE_STRIDE) {
    if (weights[cell] > 0.25) toneSamples.push([colors[0][cell], colors[1][cell], colors[2][cell]]);
  }
  return computeTrimmedMean(toneSamples, ...FILL.toneQuantiles);
}

/** Returns red, green, blue and contrast: those of the samples nearby, and `farTone` beyond `reachRadius`. */
function continueSamples(
  { colors, contrasts }: SkinSamples,
  weights: Float32Array,
  farTone: Rgb,
  reachRadius: number = FILL.reachRadius,
): Float32Array[] {
  const fields = extendWithMirror([...colors, contrasts], weights, FILL.smoothingRadius);
  const proximity = blurField(
    createField(SKIN_GRID_SIZE, (cell) => Math.max(weights[cell], weights[getMirrorCell(cell)])),
    reachRadius,
    2,
  );
  farTone.forEach((tone, channel) => {
    for (let cell = 0; cell < proximity.length; cell++) {
      fields[channel][cell] = lerp(
        tone,
        fields[channel][cell],
        applyRamp(FILL.reachRamp, proximity[cell]),
      );
    }
  });
  return fields;
}

/** Continues the face and the neck apart, so that the neck's shadows do not stain the jaw. */
function continueSkin(
  samples: SkinSamples,
  { neck }: SkinGrid,
  weights: Float32Array,
  cheekColor: Rgb,
): Float32Array[] {
  const faceWeights = createField(
    SKIN_GRID_SIZE,
    (cell) => weights[cell] * Math.max(0, 1 - 2 * neck[cell]),
  );
  const neckWeights = createField(SKIN_GRID_SIZE, (cell) => weights[cell] * neck[cell] ** 2);
  const faceTone = measureTone(samples, faceWeights, cheekColor);
  const neckTone = measureTone(samples, neckWeights, faceTone).map((value, channel) =>
    lerp(faceTone[channel], value, FILL.neckToneWeight),
  ) as Rgb;
  const neckFields = continueSamples(samples, neckWeights, neckTone, FILL.neckReachRadius);
  return continueSamples(samples, faceWeights, faceTone).map((field, index) =>
    createField(SKIN_GRID_SIZE, (cell) => lerp(field[cell], neckFields[index][cell], neck[cell])),
  );
}

/** Returns how far the beard covers each cell. It continues as far as beards grow. */
function continueBeard(
  { plainWeights, beardWeights }: SkinSamples,
  { beardZone, sideburn, neck }: SkinGrid,
): Float32Array {
  const zoneWeights = createField(
    SKIN_GRID_SIZE,
    (cell) => plainWeights[cell] * Math.max(0, 2 * beardZone[cell] - 1),
  );
  const [densities] = extendWithMirror([beardWeights], zoneWeights, 1);
  // A sideburn is edge-on in the photo. It is as dense as the beard at the angle of the jaw.
  let [densitySum, weightSum] = [0, Number.EPSILON];
  sideburn.forEach((value, cell) => {
    const weight = value * beardZone[cell] * neck[cell] * (1 - neck[cell]);
    densitySum += weight * densities[cell];
    weightSum += weight;
  });
  return createField(SKIN_GRID_SIZE, (cell) => {
    const density = Math.max(densities[cell], (sideburn[cell] * densitySum) / weightSum);
    return applyRamp(FILL.beardEdgeRamp, density * beardZone[cell]);
  });
}

/** Continues the photographed skin and beard over the whole head. */
export function computeSkinFill(
  { colors: { skin: cheekColor } }: FittedPortrait,
  grid: SkinGrid,
  litSamples: SkinSamples,
): SkinFill {
  const sideLight = measureSideLight(grid, litSamples, cheekColor);
  const samples = {
    ...litSamples,
    colors: litSamples.colors.map((field, channel) =>
      createField(SKIN_GRID_SIZE, (cell) => field[cell] / sideLight[channel][cell]),
    ),
  };
  const selectSamples = (getWeight: (beardWeight: number) => number): Float32Array =>
    createField(
      SKIN_GRID_SIZE,
      (cell) =>
        samples.plainWeights[cell] *
        (1 - samples.edgeWeights[cell]) *
        getWeight(samples.beardWeights[cell]),
    );
  const skinWeights = selectSamples((beardWeight) => Math.max(0, 1 - 2 * beardWeight));
  const skin = continueSkin(samples, grid, skinWeights, cheekColor);
  const maxBeardWeight = samples.beardWeights.reduce((max, weight) => Math.max(max, weight));
  const hasBeard = maxBeardWeight > FILL.beardEdgeRamp[0];
  const hairWeights =
    hasBeard && selectSamples((beardWeight) => (beardWeight / maxBeardWeight) ** 2);
  const beard = hairWeights
    ? continueSamples(samples, hairWeights, measureTone(samples, hairWeights, cheekColor))
    : skin;
  // Stubble looks denser at a grazing angle than it is, so a beard near the skin's luma is thinned.
  const opacities = createField(SKIN_GRID_SIZE, (cell) =>
    lerp(
      FILL.stubbleOpacity,
      1,
      applyRamp(
        FILL.beardOpacityRamp,
        Math.abs(Math.log((beard[1][cell] + 1) / (skin[1][cell] + 1))),
      ),
    ),
  );
  const beardWeights = hasBeard ? continueBeard(samples, grid) : samples.beardWeights;
  const redness = clamp(cheekColor[0] / (computeLuma(...cheekColor) + 1) - 1, 0, FILL.maxRedness);
  const tints = FILL.redTint.map((factor) => factor * redness);
  const { perShade, ear, lips } = FILL.saturation;
  const colors = tints.map((tint, channel) =>
    createField(SKIN_GRID_SIZE, (cell) => {
      const shade = lerp(1, FILL.lipShade, grid.lips[cell]);
      // Light that scatters in the skin keeps shadows warm.
      const saturation =
        perShade * Math.max(0, 1 - grid.shade[cell]) * (1 - samples.plainWeights[cell]) +
        ear * grid.ear[cell] +
        lips * grid.lips[cell];
      return (
        shade *
        lerp(
          skin[channel][cell] * (1 + saturation * tint),
          beard[channel][cell],
          beardWeights[cell] * opacities[cell],
        )
      );
    }),
  );
  const contrasts = createField(SKIN_GRID_SIZE, (cell) => {
    const weight = beardWeights[cell];
    const difference =
      Math.abs(skin[1][cell] - beard[1][cell]) / (skin[1][cell] + beard[1][cell] + 1);
    return (
      lerp(
        clamp(skin[3][cell], FILL.skinContrastRange[0], FILL.skinContrastRange[1]),
        Math.min(beard[3][cell] * FILL.beardContrastGain, FILL.maxBeardContrast),
        weight,
      ) +
      4 * weight * (1 - weight) * difference * FILL.beardEdgeContrast
    );
  });
  return { colors, contrasts, beardWeights, sideLight };
}
