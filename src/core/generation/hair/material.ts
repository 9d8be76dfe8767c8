import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp } from '../../math';
import { computeMean } from '../../raster/profile';
import { computeSignedDistances } from '../../raster/signedDistance';
import { computeQuantile } from '../../statistics';
import { HAIR } from './hairParameters';
import type { HeadwearShape } from './headwearShape';
import { CELLS_PER_UNIT, measureArea } from './viewGrid';
import { blurField } from '../../raster/blur';
import {
  measureDisc,
  measureStrandLength,
  smoothStrandAngle,
  type Exemplar,
  type TileView,
} from './exemplars';
import { sampleCloth, sampleHair, selectEvenly, selectUpperCells } from './swatches';

const { quilt: QUILT } = HAIR;

export interface Material {
  kind: 'hair' | 'cloth';
  exemplars: Exemplar[];
  /** Small discs from all over the material, which give its local colour. */
  swatches: Exemplar[];
  /** Of every exemplar, in head space units. */
  radius: number;
  /** Of a patch in the quilt. */
  halfLength: number;
  color: Rgb;
  /** The typical `contrast` over the green channel's mean. */
  relativeContrast: number;
  /** 1 if a patch loses its highlights and its broad light and shade. */
  sheenWeight: number;
  /** True for cloth of several colours, whose patches keep their own. */
  isPrinted: boolean;
  /** The length of the synthetic strands over their width. */
  grainAspect: number;
}

/** Fills the gaps between locks, which the photo tile has filled with their colour, but not those with a band or a clip of `cover`. */
function closeGaps(mask: Float32Array, cover: Float32Array): Float32Array {
  const closed = blurField(mask, QUILT.gapRadius);
  for (let cell = 0; cell < mask.length; cell++)
    closed[cell] = Math.max(mask[cell], closed[cell] ** 2 - 2 * (cover[cell] - mask[cell]));
  return closed;
}

/** A parting, a logo, a highlight or a gap differs from the rest in luma or in contrast. */
function selectTypical(candidates: Exemplar[], kind: Material['kind']): Exemplar[] {
  const [luma, contrast] = (['luma', 'contrast'] as const).map((name) =>
    computeQuantile(
      candidates.map((candidate) => candidate[name]),
      QUILT[kind].typicalQuantiles[name],
    ),
  );
  const measureDeviation = (candidate: Exemplar): number =>
    Math.abs(Math.log((candidate.luma + QUILT.noiseLevel) / (luma + QUILT.noiseLevel))) +
    Math.abs(Math.log((candidate.contrast + QUILT.noiseLevel) / (contrast + QUILT.noiseLevel))) -
    QUILT.lengthPreference * Math.log(candidate.halfLength);
  return candidates
    .sort((first, second) => measureDeviation(first) - measureDeviation(second))
    .slice(0, Math.ceil(QUILT.typicalRatio * candidates.length));
}

/** Returns samples of the part of the photo tile that `mask` selects in the view grid: the cloth of `headwear`, or else hair. */
export function findMaterial(
  mask: Float32Array,
  tile: TileView,
  headwear?: HeadwearShape,
): Material | null {
  const kind = headwear ? 'cloth' : 'hair';
  const distances = computeSignedDistances(closeGaps(mask, tile.cover));
  const getDistance = (cell: number): number => distances[cell];
  const cells: number[] = [];
  for (let cell = 0; cell < distances.length; cell++) if (distances[cell] > 0) cells.push(cell);
  if (cells.length === 0) return null;
  const innerCells = selectUpperCells(cells, getDistance, 0.5, 1).cells;
  const { isLoose, isPrinted, textureCells, swatches } = headwear
    ? sampleCloth(tile, innerCells, headwear)
    : sampleHair(tile, innerCells);

  const centers = selectUpperCells(
    textureCells,
    getDistance,
    QUILT[isPrinted ? 'print' : isLoose ? 'loose' : kind].radiusQuantile,
    QUILT.maxRadius * CELLS_PER_UNIT,
  );
  const radius = Math.max(QUILT.minRadius, (centers.minValue - 1) / CELLS_PER_UNIT);
  const discCells = selectEvenly(centers.cells, QUILT.exemplarCount);
  const discs = discCells.map((cell) => measureDisc(tile, cell, radius));
  const meanCoherence = kind === 'hair' ? computeMean(discs.map((disc) => disc.coherence)) : 0;
  // Ringlets have a faint direction, but a rough outline tells them from strands.
  const isCurly =
    tile.roughness > QUILT.curls.minRoughness && meanCoherence < QUILT.curls.maxCoherence;
  const coherence = isCurly ? 0 : meanCoherence;
  const candidates = discs.map((disc, index) => {
    // Curls and ribs keep the direction that they have in the photo. That of a print would form stripes.
    if (coherence < QUILT.minStrandCoherence)
      return { ...disc, angle: isPrinted ? index : Math.PI / 2 };
    const strand = { ...disc, angle: smoothStrandAngle(disc, discs) };
    return { ...strand, halfLength: measureStrandLength(distances, discCells[index], strand) };
  });
  const exemplars = isPrinted ? candidates : selectTypical(candidates, kind);
  const lengthWeight =
    kind === 'hair'
      ? applyRamp(QUILT.hangingAreaRamp, measureArea(mask, [-2, 2], [-2, HAIR.vertex.jawY]))
      : 0;
  // Long, parallel strands can be stretched along their length unnoticed.
  const stretchWeight =
    lengthWeight *
    (coherence < QUILT.minStrandCoherence
      ? 0
      : lerp(QUILT.minStretchWeight, 1, applyRamp(QUILT.stretchCoherenceRamp, coherence)));
  const halfLength =
    lerp(1, QUILT.maxStretch, stretchWeight) *
    computeMean(exemplars.map((exemplar) => exemplar.halfLength));
  // In a wide fall of hair, highlights are its structure. In a thin layer they are mostly sheen.
  const sheenWeight =
    (isPrinted ? 0 : isLoose ? QUILT.loose.sheenWeight : 1) *
    (1 - lengthWeight * applyRamp(QUILT.radiusRamp, radius));
  return {
    kind,
    exemplars,
    swatches,
    radius,
    halfLength: Math.min(QUILT.maxHalfLength, halfLength),
    color: [0, 1, 2].map((channel) =>
      computeMean(swatches.map(({ color }) => color[channel])),
    ) as Rgb,
    sheenWeight,
    isPrinted,
    grainAspect: lerp(1, QUILT.grain.maxAspect, applyRamp(QUILT.grain.coherenceRamp, coherence)),
    relativeContrast: Math.min(
      lerp(...QUILT.maxRelativeContrasts, applyRamp(QUILT.radiusRamp, radius)),
      QUILT[kind].contrastGain *
        computeQuantile(
          swatches.map(({ contrast, color }) => contrast / (color[1] + 1)),
          QUILT[kind].typicalQuantiles.contrast,
        ),
    ),
  };
}

/** Returns `hair`, darkened towards `browColor` if it is too thin to show a colour of its own. */
export function darkenStubble(hair: Material, browColor: Rgb): Material {
  if (hair.radius > QUILT.minRadius) return hair;
  const darkenColor = (color: Rgb): Rgb => {
    const darkened = color.map((value, channel) =>
      Math.min(value, lerp(value, browColor[channel], QUILT.stubbleBrowWeight)),
    );
    return darkened.map((value) => lerp(darkened[1], value, QUILT.stubbleSaturation)) as Rgb;
  };
  const swatches = hair.swatches.map((swatch) => ({ ...swatch, color: darkenColor(swatch.color) }));
  return {
    ...hair,
    swatches,
    relativeContrast: QUILT.shortDetail * hair.relativeContrast,
    grainAspect: (1 + hair.grainAspect) / 2,
    color: darkenColor(hair.color),
  };
}

/** Returns a hood's `cloth`, of which the photo shows the shaded inside, as bright as its `hem` of the same hue. */
export function brightenLining(cloth: Material, hem: Material | null): Material {
  if (!hem) return cloth;
  const { maxShareDifference, maxGain } = HAIR.drape.lining;
  const [sum, hemSum] = [cloth, hem].map(({ color }) => color[0] + color[1] + color[2] + 1);
  const isSameHue = cloth.color.every(
    (value, channel) => Math.abs(value / sum - hem.color[channel] / hemSum) < maxShareDifference,
  );
  const gain = isSameHue ? clamp(hemSum / sum, 1, maxGain) : 1;
  const scaleColor = (color: Rgb): Rgb => color.map((value) => value * gain) as Rgb;
  return {
    ...cloth,
    color: scaleColor(cloth.color),
    swatches: cloth.swatches.map((swatch) => ({ ...swatch, color: scaleColor(swatch.color) })),
  };
}
