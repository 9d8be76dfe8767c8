import { Vector2 } from 'three';
import { TORSO_TILE } from '../../../src/constants/headSpace';
import { FEATURE_TILES, TILE_PADDING, type AtlasTile } from '../../../src/core/mesh/featureTiles';

export const ATLAS_TILES = {
  skin: { left: 0, top: 0, width: 1024, height: 896 },
  ...FEATURE_TILES,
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
