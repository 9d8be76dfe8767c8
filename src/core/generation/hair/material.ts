import type { Rgb } from '../../../types/model';
import { applyRamp, lerp } from '../../math';
import { computeMean } from '../../raster/profile';
import { computeSignedDistances } from '../../raster/signedDistance';
import { computeQuantile } from '../../statistics';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT, getCellY } from './viewGrid';
import { blurField } from '../../raster/blur';
import { measureDisc, measureStrandLength, type Exemplar, type TileView } from './exemplars';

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
  highlightCompression: number;
}

/** Fills the gaps between locks, which the photo tile has filled with their colour. */
function closeGaps(mask: Float32Array): Float32Array {
  const closed = blurField(mask, QUILT.gapRadius);
  for (let cell = 0; cell < mask.length; cell++)
    closed[cell] = Math.max(mask[cell], closed[cell] ** 2);
  return closed;
}

function selectEvenly(cells: number[], maxCount: number): number[] {
  const count = Math.min(cells.length, maxCount);
  return Array.from(
    { length: count },
    (_, index) => cells[Math.floor((index * cells.length) / count)],
  );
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

/** Darkens those of the `swatches`, which are sorted by luma, that exceed `maxRatio` times the median. */
function limitLumas(swatches: Exemplar[], maxRatio: number): Exemplar[] {
  const maxLuma = maxRatio * swatches[swatches.length >> 1].luma + 1;
  return swatches.map((swatch) => {
    const gain = maxLuma / Math.max(maxLuma, swatch.luma);
    return { ...swatch, color: swatch.color.map((value) => value * gain) as Rgb };
  });
}

/** Returns samples of the part of the photo tile that `mask` selects in the view grid. */
export function findMaterial(
  kind: Material['kind'],
  mask: Float32Array,
  tile: TileView,
): Material | null {
  const distances = computeSignedDistances(closeGaps(mask));
  const cells: number[] = [];
  for (let cell = 0; cell < distances.length; cell++) if (distances[cell] > 0) cells.push(cell);
  if (cells.length === 0) return null;
  const cellDistances = cells.map((cell) => distances[cell]);
  const minDistance = Math.min(
    QUILT.maxRadius * CELLS_PER_UNIT,
    computeQuantile(cellDistances, QUILT[kind].radiusQuantile),
  );
  const radius = Math.max(QUILT.minRadius, (minDistance - 1) / CELLS_PER_UNIT);
  const selectCells = (distance: number): number[] =>
    selectEvenly(
      cells.filter((cell) => distances[cell] >= distance),
      QUILT.exemplarCount,
    );

  const discs = selectCells(minDistance).map((cell) => ({
    cell,
    disc: measureDisc(tile, cell, radius),
  }));
  const coherence = kind === 'hair' ? computeMean(discs.map(({ disc }) => disc.coherence)) : 0;
  // Curls, ribs and patterns keep the direction that they have in the photo.
  const candidates = discs.map(({ cell, disc }) =>
    coherence < QUILT.minStrandCoherence
      ? { ...disc, angle: Math.PI / 2 }
      : { ...disc, halfLength: measureStrandLength(distances, cell, disc) },
  );
  const exemplars = selectTypical(candidates, kind);
  const lengthWeight = applyRamp(QUILT.stretchYRamp, getCellY(cells[cells.length - 1]));
  // Long, parallel strands can be stretched along their length unnoticed.
  const stretchWeight = applyRamp(QUILT.stretchCoherenceRamp, coherence) * lengthWeight;
  const halfLength =
    lerp(1, QUILT.maxStretch, stretchWeight) *
    computeMean(exemplars.map((exemplar) => exemplar.halfLength));

  // In a wide fall of hair, highlights are its structure. In a thin layer they are mostly sheen.
  const sheenWeight = kind === 'hair' ? 1 - lengthWeight * applyRamp(QUILT.radiusRamp, radius) : 1;
  const swatchCells = selectCells(Math.min(minDistance, 1));
  const [start, end] = QUILT[kind].lumaQuantiles.map((ratio) => ratio * swatchCells.length);
  const swatches = swatchCells
    .map((cell) => measureDisc(tile, cell, QUILT.swatchRadius))
    .sort((first, second) => first.luma - second.luma)
    .slice(Math.floor(start), Math.ceil(lerp((end + swatchCells.length) / 2, end, sheenWeight)));
  const patternWeight = applyRamp(
    QUILT.patternRamp,
    computeQuantile(
      swatches.map(({ contrast }) => contrast),
      QUILT[kind].typicalQuantiles.contrast,
    ),
  );
  const [plainGain, patternGain] = QUILT[kind].contrastGains;
  const contrasts = swatches.map(({ contrast, color }) => contrast / (color[1] + 1));
  return {
    kind,
    exemplars,
    swatches: limitLumas(swatches, QUILT[kind].maxLumaRatio),
    radius,
    halfLength: Math.min(QUILT.maxHalfLength, halfLength),
    color: [0, 1, 2].map((channel) =>
      computeMean(swatches.map(({ color }) => color[channel])),
    ) as Rgb,
    highlightCompression: sheenWeight * QUILT.highlightCompression,
    relativeContrast: Math.min(
      lerp(...QUILT.maxRelativeContrasts, applyRamp(QUILT.radiusRamp, radius)),
      lerp(plainGain, patternGain, patternWeight) *
        computeQuantile(contrasts, QUILT[kind].typicalQuantiles.contrast),
    ),
  };
}

/** Returns `hair`, darkened towards `browColor` if it is too thin to show a colour of its own. */
export function darkenStubble(hair: Material, browColor: Rgb): Material {
  if (hair.radius > QUILT.minRadius) return hair;
  const darkenColor = (color: Rgb): Rgb =>
    color.map((value, channel) =>
      Math.min(value, lerp(value, browColor[channel], QUILT.stubbleBrowWeight)),
    ) as Rgb;
  const swatches = hair.swatches.map((swatch) => ({ ...swatch, color: darkenColor(swatch.color) }));
  return { ...hair, swatches, color: darkenColor(hair.color) };
}
