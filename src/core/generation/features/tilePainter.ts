import { ATLAS_SIZE } from '../../../constants/headSpace';
import { TILE_PADDING, type AtlasTile } from '../../mesh/featureTiles';
import { packPixel } from '../../raster/packedPixels';
import type { Atlas } from '../texture/atlas';

/** Modifies `color`, the RGB of one texel. `u` and `v` leave [0, 1] in the tile's padding. */
type TexelShader = (u: number, v: number, color: Float64Array) => void;

export function paintTile({ pixels }: Atlas, tile: AtlasTile, shadeTexel: TexelShader): void {
  const color = new Float64Array(3);
  for (let row = 0; row < tile.height; row++) {
    const v = (row + 0.5 - TILE_PADDING) / (tile.height - 2 * TILE_PADDING);
    for (let column = 0; column < tile.width; column++) {
      const texel = (tile.top + row) * ATLAS_SIZE + tile.left + column;
      const pixel = pixels[texel];
      color[0] = pixel & 255;
      color[1] = (pixel >> 8) & 255;
      color[2] = (pixel >> 16) & 255;
      shadeTexel((column + 0.5 - TILE_PADDING) / (tile.width - 2 * TILE_PADDING), v, color);
      pixels[texel] = packPixel(color[0], color[1], color[2]);
    }
  }
}

/** Moves `color` towards `target` by `weight`. */
export function mixColor(color: Float64Array, target: ArrayLike<number>, weight: number): void {
  for (let channel = 0; channel < 3; channel++)
    color[channel] += (target[channel] - color[channel]) * weight;
}

export function scaleColor(color: Float64Array, factor: number): void {
  for (let channel = 0; channel < 3; channel++) color[channel] *= factor;
}
