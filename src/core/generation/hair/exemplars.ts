import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp } from '../../math';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { sampleField } from '../../raster/field';
import { computeLuma } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import { computeSignedDistances } from '../../raster/signedDistance';
import { computeQuantile } from '../../statistics';
import { HAIR } from './hairParameters';
import type { CoverBounds } from './coverBounds';
import { CELLS_PER_UNIT, getCellX, getCellY, GRID_SIZE } from './viewGrid';
import { blurField } from '../../raster/blur';

const { quilt: QUILT } = HAIR;
const TAP_RADIUS = 5;

/** A disc of the photo tile that shows one material only. */
export interface Exemplar {
  texelX: number;
  texelY: number;
  /** The centre in view space. */
  x: number;
  y: number;
  color: Rgb;
  luma: number;
  /** Standard deviation of the green channel. */
  contrast: number;
  /** Direction of the strands in the tile, in radians. */
  angle: number;
  /** 1 for parallel strands, and 0 for a texture without a direction. */
  coherence: number;
  /** How far the material continues to both sides along `angle`, in head space units. */
  halfLength: number;
}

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
}

interface TileView {
  colors: Int32Array;
  bounds: CoverBounds;
}

/** Measures the mean colour and the structure tensor within `radius` of a cell of the view grid. */
function measureDisc({ colors, bounds }: TileView, cell: number, radius: number): Exemplar {
  const texelsPerCell = HAIR_TILE_SIZE / bounds.size;
  const texelX = ((cell % GRID_SIZE) - bounds.left) * texelsPerCell;
  const texelY = (Math.floor(cell / GRID_SIZE) - bounds.top) * texelsPerCell;
  const color: Rgb = [0, 0, 0];
  let [xx, xy, yy, squaredGreen] = [0, 0, 0, 0];
  const tapWeight = 1 / (2 * TAP_RADIUS + 1) ** 2;
  const spacing = (Math.SQRT1_2 * radius * CELLS_PER_UNIT * texelsPerCell) / TAP_RADIUS;
  const readGreen = (texel: number): number => (colors[texel] >> 8) & 255;
  for (let tapY = -TAP_RADIUS; tapY <= TAP_RADIUS; tapY++) {
    const start = (clamp(texelY + tapY * spacing, 2, HAIR_TILE_SIZE - 3) | 0) * HAIR_TILE_SIZE;
    for (let tapX = -TAP_RADIUS; tapX <= TAP_RADIUS; tapX++) {
      const texel = start + (clamp(texelX + tapX * spacing, 2, HAIR_TILE_SIZE - 3) | 0);
      for (let channel = 0; channel < 3; channel++) {
        color[channel] += ((colors[texel] >> (8 * channel)) & 255) * tapWeight;
      }
      squaredGreen += readGreen(texel) * readGreen(texel) * tapWeight;
      const slopeX = readGreen(texel + 2) - readGreen(texel - 2);
      const slopeY = readGreen(texel + 2 * HAIR_TILE_SIZE) - readGreen(texel - 2 * HAIR_TILE_SIZE);
      xx += slopeX * slopeX;
      xy += slopeX * slopeY;
      yy += slopeY * slopeY;
    }
  }
  return {
    texelX,
    texelY,
    x: getCellX(cell),
    y: getCellY(cell),
    color,
    luma: computeLuma(...color),
    contrast: Math.sqrt(Math.max(0, squaredGreen - color[1] ** 2)),
    angle: Math.atan2(2 * xy, xx - yy + QUILT.verticalBias * (xx + yy)) / 2 + Math.PI / 2,
    coherence: Math.hypot(2 * xy, xx - yy) / (xx + yy + 1),
    halfLength: radius,
  };
}

/** Returns the half length of the longest ellipse along the strands that stays in the material. */
function measureStrandLength(
  distances: Float32Array,
  cell: number,
  { angle, halfLength: radius }: Exemplar,
): number {
  const fitsAt = (offset: number): boolean =>
    sampleField(
      distances,
      GRID_SIZE,
      (cell % GRID_SIZE) + offset * CELLS_PER_UNIT * Math.cos(angle),
      Math.floor(cell / GRID_SIZE) + offset * CELLS_PER_UNIT * Math.sin(angle),
    ) >
    (radius * CELLS_PER_UNIT) / 2;
  let length = radius;
  while (length < QUILT.maxAspect * radius && fitsAt(length) && fitsAt(-length))
    length += radius / 4;
  return length;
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
  // Long, parallel strands can be stretched along their length unnoticed.
  const stretchWeight =
    applyRamp(QUILT.stretchCoherenceRamp, coherence) *
    applyRamp(QUILT.stretchYRamp, getCellY(cells[cells.length - 1]));
  const halfLength =
    lerp(1, QUILT.maxStretch, stretchWeight) *
    computeMean(exemplars.map((exemplar) => exemplar.halfLength));

  const swatchCells = selectCells(Math.min(minDistance, 1));
  const [start, end] = QUILT[kind].lumaQuantiles.map((ratio) => ratio * swatchCells.length);
  const swatches = swatchCells
    .map((cell) => measureDisc(tile, cell, QUILT.swatchRadius))
    .sort((first, second) => first.luma - second.luma)
    .slice(Math.floor(start), Math.ceil(end));
  const patternWeight = applyRamp(
    QUILT.patternRamp,
    computeQuantile(
      swatches.map(({ contrast }) => contrast),
      QUILT[kind].typicalQuantiles.contrast,
    ),
  );
  const contrasts = swatches.map(({ contrast, color }) => contrast / (color[1] + 1));
  return {
    kind,
    exemplars,
    swatches,
    radius,
    halfLength: Math.min(QUILT.maxHalfLength, halfLength),
    color: [0, 1, 2].map((channel) =>
      computeMean(swatches.map(({ color }) => color[channel])),
    ) as Rgb,
    relativeContrast: Math.min(
      QUILT.maxRelativeContrast,
      lerp(...QUILT[kind].contrastGains, patternWeight) *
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
