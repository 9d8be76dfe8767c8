import { createRandom } from '../../random';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';

// A tile is a repeating field of brightness deviations with mean 0 and variance 1.

export const TILE_SIZE = 256;
export const TILE_MASK = TILE_SIZE - 1;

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
