import type { Rgb } from '../../../types/model';
import { clamp } from '../../math';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { sampleField } from '../../raster/field';
import { computeLuma } from '../../raster/image';
import { HAIR } from './hairParameters';
import type { CoverBounds } from './coverBounds';
import { CELLS_PER_UNIT, getCellX, getCellY, GRID_SIZE } from './viewGrid';

const { quilt: QUILT } = HAIR;

/** A disc of the photo tile that shows one material only. */
export interface Exemplar {
  texelX: number;
  texelY: number;
  /** The centre in view space. */
  x: number;
  y: number;
  /** See `measureHairHeight`. */
  height: number;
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
  cover: Float32Array;
  /** Signed distances over the view grid. */
  bodyDistances: Float32Array;
  backgroundDistances: Float32Array;
  /** See `HairContext`. */
  roughness: number;
}

/** Returns how far the hair in `cell` of the view grid is from the skull. */
export function measureHairHeight({ bodyDistances }: TileView, cell: number): number {
  const { maxHeight } = QUILT.loose;
  return getCellY(cell) < HAIR.volume.hangingY
    ? maxHeight
    : clamp(-bodyDistances[cell], 0, maxHeight);
}

type StructureTensor = Record<'xx' | 'xy' | 'yy', number>;

const createTensor = (): StructureTensor => ({ xx: 0.5, xy: 0, yy: 0.5 });

function addGradient(tensor: StructureTensor, slopeX: number, slopeY: number): void {
  tensor.xx += slopeX * slopeX;
  tensor.xy += slopeX * slopeY;
  tensor.yy += slopeY * slopeY;
}

const measureCoherence = ({ xx, xy, yy }: StructureTensor): number =>
  Math.hypot(2 * xy, xx - yy) / (xx + yy);

/** Measures the mean colour and the structure tensor within `radius` of a cell of the view grid. */
export function measureDisc(tile: TileView, cell: number, radius: number): Exemplar {
  const tapRadius = radius > QUILT.swatchRadius ? QUILT.tapRadius : QUILT.swatchTapRadius;
  const { colors, bounds } = tile;
  const texelsPerCell = HAIR_TILE_SIZE / bounds.size;
  const texelX = ((cell % GRID_SIZE) - bounds.left) * texelsPerCell;
  const texelY = (Math.floor(cell / GRID_SIZE) - bounds.top) * texelsPerCell;
  const color: Rgb = [0, 0, 0];
  let squaredGreen = 0;
  const tapWeight = 1 / (2 * tapRadius + 1) ** 2;
  const spacing = (Math.SQRT1_2 * radius * CELLS_PER_UNIT * texelsPerCell) / tapRadius;
  // Gradients between texels find strands, and those between taps find locks.
  const [fine, coarse] = [createTensor(), createTensor()];
  const tapCount = 2 * tapRadius + 1;
  const greens = new Float32Array(tapCount * tapCount);
  const readGreen = (texel: number): number => (colors[texel] >> 8) & 255;

  for (let tapY = -tapRadius; tapY <= tapRadius; tapY++) {
    const start = (clamp(texelY + tapY * spacing, 2, HAIR_TILE_SIZE - 3) | 0) * HAIR_TILE_SIZE;
    for (let tapX = -tapRadius; tapX <= tapRadius; tapX++) {
      const texel = start + (clamp(texelX + tapX * spacing, 2, HAIR_TILE_SIZE - 3) | 0);
      for (let channel = 0; channel < 3; channel++) {
        color[channel] += ((colors[texel] >> (8 * channel)) & 255) * tapWeight;
      }
      squaredGreen += readGreen(texel) * readGreen(texel) * tapWeight;
      const [left, right] = [readGreen(texel - 2), readGreen(texel + 2)];
      const [above, below] = [
        readGreen(texel - 2 * HAIR_TILE_SIZE),
        readGreen(texel + 2 * HAIR_TILE_SIZE),
      ];
      addGradient(fine, right - left, below - above);
      const tap = (tapY + tapRadius) * tapCount + tapX + tapRadius;
      greens[tap] = (left + right + above + below) / 4;
      if (tapX === -tapRadius || tapY === -tapRadius) continue;
      const falling = greens[tap] - greens[tap - tapCount - 1];
      const rising = greens[tap - tapCount] - greens[tap - 1];
      addGradient(coarse, falling + rising, falling - rising);
    }
  }
  const tensor = measureCoherence(fine) > measureCoherence(coarse) ? fine : coarse;
  const { xx, xy, yy } = tensor;
  return {
    texelX,
    texelY,
    x: getCellX(cell),
    y: getCellY(cell),
    height: measureHairHeight(tile, cell),
    color,
    luma: computeLuma(...color),
    contrast: Math.sqrt(Math.max(0, squaredGreen - color[1] ** 2)),
    angle: Math.atan2(2 * xy, xx - yy + QUILT.verticalBias * (xx + yy)) / 2 + Math.PI / 2,
    coherence: measureCoherence(tensor),
    halfLength: radius,
  };
}

/** Returns the direction of the strands around `disc`. Its own is noisy on knotted or beaded locks. */
export function smoothStrandAngle(disc: Exemplar, discs: Exemplar[]): number {
  let [sineSum, cosineSum] = [0, 0];
  for (const { x, y, angle, coherence } of discs) {
    if ((x - disc.x) ** 2 + (y - disc.y) ** 2 > QUILT.directionRadius ** 2) continue;
    sineSum += coherence * Math.sin(2 * angle);
    cosineSum += coherence * Math.cos(2 * angle);
  }
  return disc.coherence > QUILT.stretchCoherenceRamp[1]
    ? disc.angle
    : Math.atan2(sineSum, cosineSum) / 2;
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
