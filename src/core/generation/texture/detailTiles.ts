import { lerp } from '../../math';
import type { HairTraits } from '../hair/hairTraits';
import { createRandom } from '../../random';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';

// A tile is a repeating field of brightness deviations with mean 0 and variance 1.

export const TILE_SIZE = 256;
export const TILE_MASK = TILE_SIZE - 1;

/** Cells of the strand tile per head space unit. */
export const STRAND_TILE_DENSITY = 170;

/** Mean number of strands drawn over each cell. */
const OVERDRAW = 4;
const STRANDS_PER_LOCK = 12;

function normalizeTile(tile: Float32Array): Float32Array {
  let mean = 0;
  let squaredMean = 0;
  for (let cell = 0; cell < tile.length; cell++) {
    mean += tile[cell] / tile.length;
    squaredMean += tile[cell] ** 2 / tile.length;
  }
  const deviation = Math.sqrt(squaredMean - mean * mean);
  for (let cell = 0; cell < tile.length; cell++) tile[cell] = (tile[cell] - mean) / deviation;
  return tile;
}

/** Returns pores and faint mottling. */
function createSkinTile(): Float32Array {
  const getRandom = createRandom(1);
  const pores = createField(TILE_SIZE, () => getRandom() - 0.5);
  const grain = blurField(pores, 1);
  const mottling = blurField(grain, 4);
  for (let cell = 0; cell < pores.length; cell++) {
    pores[cell] += 1.5 * grain[cell] + 3.5 * mottling[cell];
  }
  return normalizeTile(pores);
}

let skinTile: Float32Array | undefined;

/** Returns the tile that all heads share. */
export function getSkinTile(): Float32Array {
  return (skinTile ??= createSkinTile());
}

/** Returns overlapping locks of hair that run down the tile's columns. */
export function createStrandTile({ curl, strandLength }: HairTraits): Float32Array {
  const getRandom = createRandom(2);
  const getSignedRandom = (): number => 2 * getRandom() - 1;
  const tile = new Float32Array(TILE_SIZE * TILE_SIZE);
  const stepCount = Math.ceil(strandLength * STRAND_TILE_DENSITY);
  const lockRadius = lerp(6, 3.5, curl);
  const path = new Float32Array(stepCount * 3);
  for (let lock = 0; lock < (OVERDRAW * tile.length) / stepCount / STRANDS_PER_LOCK; lock++) {
    const heading = getSignedRandom() * lerp(0.05, 1.3, curl ** 3);
    const wavePhase = getRandom() * 2 * Math.PI;
    const waveFrequency = lerp(0.03, 0.22, curl ** 2) * (0.6 + 0.8 * getRandom());
    let x = TILE_SIZE * (1 + getRandom());
    let y = TILE_SIZE * (1 + getRandom());
    for (let step = 0; step < stepCount; step++) {
      const angle =
        heading + lerp(0.05, 1.1, curl ** 3) * Math.sin(wavePhase + step * waveFrequency);
      path[step * 3] = x += Math.sin(angle);
      path[step * 3 + 1] = y += Math.cos(angle);
      path[step * 3 + 2] = Math.sin((Math.PI * (step + 0.5)) / stepCount);
    }
    const lockBrightness = Math.min(0.7, 5 * strandLength) * getSignedRandom();
    for (let strand = 0; strand < STRANDS_PER_LOCK; strand++) {
      const offsetX = getSignedRandom() * lockRadius;
      const offsetY = getSignedRandom() * (lockRadius + stepCount / 10);
      const brightness =
        lockBrightness + 2 * getRandom() ** 2 - 0.7 * Math.abs(offsetX / lockRadius);
      for (let step = 0; step < stepCount; step++) {
        const arch = path[step * 3 + 2];
        const column = path[step * 3] + offsetX * (1 - (0.5 * step) / stepCount);
        const rowStart = ((path[step * 3 + 1] + offsetY) & TILE_MASK) * TILE_SIZE;
        const ratio = column - Math.floor(column);
        const opacity = Math.min(1, 3 * arch);
        const left = rowStart + (column & TILE_MASK);
        const right = rowStart + ((column + 1) & TILE_MASK);
        tile[left] += (brightness + 0.8 * arch - tile[left]) * opacity * (1 - ratio);
        tile[right] += (brightness + 0.8 * arch - tile[right]) * opacity * ratio;
      }
    }
  }
  return normalizeTile(tile);
}
