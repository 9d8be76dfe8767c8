/** A rectangle of the atlas, in pixels. */
export interface AtlasTile {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Margin in pixels inside each tile, which keeps filtering and JPEG blocks from mixing tiles. */
export const TILE_PADDING = 6;

/**
 * The atlas strip of the eyes and the mouth. An eye has three frontal projections of its sphere:
 * the eyeball, which rotates; the shade, which follows the lids; and the catchlight.
 */
export const FEATURE_TILES = {
  rightEyeball: { left: 0, top: 896, width: 128, height: 128 },
  leftEyeball: { left: 128, top: 896, width: 128, height: 128 },
  rightEyeShade: { left: 256, top: 896, width: 96, height: 64 },
  leftEyeShade: { left: 352, top: 896, width: 96, height: 64 },
  rightCatchlight: { left: 256, top: 960, width: 96, height: 64 },
  leftCatchlight: { left: 352, top: 960, width: 96, height: 64 },
  upperTeeth: { left: 448, top: 896, width: 416, height: 64 },
  lowerTeeth: { left: 448, top: 960, width: 416, height: 64 },
  tongue: { left: 864, top: 896, width: 112, height: 128 },
  cavity: { left: 976, top: 896, width: 48, height: 128 },
} satisfies Record<string, AtlasTile>;

/** Half the width and height that a tile covers, in radii of the eyeball. */
export const EYE_TILE_EXTENTS = {
  shade: { x: 1, y: 0.7 },
  catchlight: { x: 0.65, y: 0.4 },
} as const;

/** The byte value of a shade tile that leaves the eyeball's colour unchanged. */
export const NEUTRAL_EYE_SHADE = 200;
