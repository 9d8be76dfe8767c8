import { Vector2 } from 'three';
import { TORSO_TILE } from '../../../src/constants/headSpace';

export interface AtlasTile {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Margin in pixels inside each tile, which keeps filtering and JPEG blocks from mixing tiles. */
const TILE_PADDING = 6;

export const ATLAS_TILES = {
  skin: { left: 0, top: 0, width: 1024, height: 896 },
  rightEye: { left: 0, top: 896, width: 128, height: 128 },
  leftEye: { left: 128, top: 896, width: 128, height: 128 },
  upperTeeth: { left: 384, top: 896, width: 384, height: 64 },
  lowerTeeth: { left: 384, top: 960, width: 384, height: 64 },
  tongue: { left: 768, top: 896, width: 128, height: 128 },
  cavity: { left: 896, top: 896, width: 128, height: 128 },
  torso: TORSO_TILE,
} satisfies Record<string, AtlasTile>;

/** Converts tile coordinates `u` and `v` in [0, 1] to atlas pixels. */
export function mapToAtlas(tile: AtlasTile, u: number, v: number): Vector2 {
  return new Vector2(
    tile.left + TILE_PADDING + u * (tile.width - 2 * TILE_PADDING),
    tile.top + TILE_PADDING + v * (tile.height - 2 * TILE_PADDING),
  );
}

/** The inverse of `mapToAtlas`. */
export function mapToTile(tile: AtlasTile, x: number, y: number): Vector2 {
  const origin = mapToAtlas(tile, 0, 0);
  return new Vector2(x, y).sub(origin).divide(mapToAtlas(tile, 1, 1).sub(origin));
}
