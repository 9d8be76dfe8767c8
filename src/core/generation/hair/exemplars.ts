import type { Rgb } from '../../../types/model';
import { clamp } from '../../math';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { sampleField } from '../../raster/field';
import { computeLuma } from '../../raster/image';
import { HAIR } from './hairParameters';
import type { CoverBounds } from './coverBounds';
import { CELLS_PER_UNIT, getCellX, getCellY, GRID_SIZE } from './viewGrid';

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

export interface TileView {
  colors: Int32Array;
  bounds: CoverBounds;
}

/** Measures the mean colour and the structure tensor within `radius` of a cell of the view grid. */
export function measureDisc({ colors, bounds }: TileView, cell: number, radius: number): Exemplar {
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
export function measureStrandLength(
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
