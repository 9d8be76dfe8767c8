import type { Rgb } from '../../../types/model';
import { clamp } from '../../math';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { computeLuma } from '../../raster/image';
import { computeMean } from '../../raster/profile';
import { computeSignedDistances } from '../../raster/signedDistance';
import { computeQuantile } from '../../statistics';
import { HAIR } from './hairParameters';
import type { CoverBounds } from './photoTile';
import { CELLS_PER_UNIT, getViewX, getViewY, GRID_SIZE } from './viewGrid';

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
  /** Direction of the strands or the folds in the tile, in radians. */
  angle: number;
  /** 1 for parallel strands, and 0 for a texture without a direction. */
  coherence: number;
}

export interface Material {
  exemplars: Exemplar[];
  /** Of every exemplar, in head space units. */
  radius: number;
  color: Rgb;
  coherence: number;
}

/** Measures the mean colour and the structure tensor around a texel. */
function measureDisc(
  colors: Int32Array,
  texelX: number,
  texelY: number,
  radius: number,
): Omit<Exemplar, 'x' | 'y'> {
  const color: Rgb = [0, 0, 0];
  let [xx, xy, yy, squaredGreen] = [0, 0, 0, 0];
  const tapWeight = 1 / (2 * TAP_RADIUS + 1) ** 2;
  const spacing = (0.75 * radius) / TAP_RADIUS;
  const readGreen = (texel: number): number => (colors[texel] >> 8) & 255;
  for (let tapY = -TAP_RADIUS; tapY <= TAP_RADIUS; tapY++) {
    const start = (clamp(texelY + tapY * spacing, 2, HAIR_TILE_SIZE - 3) | 0) * HAIR_TILE_SIZE;
    for (let tapX = -TAP_RADIUS; tapX <= TAP_RADIUS; tapX++) {
      const texel = start + (clamp(texelX + tapX * spacing, 2, HAIR_TILE_SIZE - 3) | 0);
      for (let channel = 0; channel < 3; channel++) {
        color[channel] += ((colors[texel] >> (8 * channel)) & 255) * tapWeight;
      }
      squaredGreen += readGreen(texel) ** 2 * tapWeight;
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
    color,
    luma: computeLuma(...color),
    contrast: Math.sqrt(Math.max(0, squaredGreen - color[1] ** 2)),
    angle: Math.atan2(2 * xy, xx - yy) / 2 + Math.PI / 2,
    coherence: Math.hypot(2 * xy, xx - yy) / (xx + yy + 1),
  };
}

/** Returns typical discs of the part of the tile `colors` that `mask` selects in the view grid. */
export function findMaterial(
  mask: Float32Array,
  colors: Int32Array,
  bounds: CoverBounds,
): Material | null {
  const distances = computeSignedDistances(mask);
  const innerCells: number[] = [];
  for (let cell = 0; cell < distances.length; cell++)
    if (distances[cell] > 0) innerCells.push(cell);
  if (innerCells.length === 0) return null;
  const minDistance = Math.min(
    QUILT.maxRadius * CELLS_PER_UNIT,
    computeQuantile(
      innerCells.map((cell) => distances[cell]),
      QUILT.radiusQuantile,
    ),
  );
  const radius = Math.max(QUILT.minRadius, (0.9 * minDistance) / CELLS_PER_UNIT);
  const cells = innerCells.filter((cell) => distances[cell] >= minDistance);
  const texelsPerCell = HAIR_TILE_SIZE / bounds.size;
  const count = Math.min(cells.length, QUILT.exemplarCount);
  const candidates = Array.from({ length: count }, (_, index): Exemplar => {
    const cell = cells[Math.floor((index * cells.length) / count)];
    const [column, row] = [cell % GRID_SIZE, Math.floor(cell / GRID_SIZE)];
    const disc = measureDisc(
      colors,
      (column - bounds.left) * texelsPerCell,
      (row - bounds.top) * texelsPerCell,
      radius * CELLS_PER_UNIT * texelsPerCell,
    );
    return { ...disc, x: getViewX(column), y: getViewY(row) };
  });

  // A parting, a logo, a highlight or a gap differs from the median in luma or in contrast.
  const [luma, contrast] = (['luma', 'contrast'] as const).map((name) =>
    computeQuantile(
      candidates.map((candidate) => candidate[name]),
      0.5,
    ),
  );
  const measureDeviation = (candidate: Exemplar): number =>
    Math.abs(Math.log((candidate.luma + 8) / (luma + 8))) +
    Math.abs(Math.log((candidate.contrast + 2) / (contrast + 2)));
  const exemplars = candidates
    .sort((first, second) => measureDeviation(first) - measureDeviation(second))
    .slice(0, Math.ceil(QUILT.typicalRatio * count));
  return {
    exemplars,
    radius,
    color: [0, 1, 2].map((channel) =>
      computeMean(exemplars.map(({ color }) => color[channel])),
    ) as Rgb,
    coherence: computeMean(exemplars.map(({ coherence }) => coherence)),
  };
}
