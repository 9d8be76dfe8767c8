import { Texture } from 'three';
import { EYE_SIDES } from '../../../core/mesh/eyeballs';
import {
  EYE_TILE_EXTENTS,
  FEATURE_TILES,
  NEUTRAL_EYE_SHADE,
  TILE_PADDING,
  type AtlasTile,
} from '../../../core/mesh/featureTiles';
import { configureTexture } from '../../../rendering/headLoader';
import type { Point } from '../../../types/layout';
import { createCanvasContext } from '../../support/images';

/** The shade turns with the eyeball in a glTF file, so only a part of it is applied. */
const SHADE_OPACITY = 0.7;

/** Returns the content of `tile`, scaled about its centre by `extent`. */
function getRectangle(
  { left, top, width, height }: AtlasTile,
  extent: Point = { x: 1, y: 1 },
): [number, number, number, number] {
  const [scaledWidth, scaledHeight] = [
    extent.x * (width - 2 * TILE_PADDING),
    extent.y * (height - 2 * TILE_PADDING),
  ];
  return [
    left + (width - scaledWidth) / 2,
    top + (height - scaledHeight) / 2,
    scaledWidth,
    scaledHeight,
  ];
}

/** Returns a copy of `atlas` with each eye's shade and catchlight composited onto its eyeball. */
export function flattenEyes(atlas: Texture): Texture {
  const image = atlas.image as ImageBitmap;
  const context = createCanvasContext(image.width, image.height);
  context.drawImage(image, 0, 0);
  for (const side of EYE_SIDES) {
    const eyeball = FEATURE_TILES[`${side}Eyeball`];
    const layers = [
      {
        tile: eyeball,
        operation: 'lighter',
        opacity: SHADE_OPACITY * (255 / NEUTRAL_EYE_SHADE - 1),
        extent: EYE_TILE_EXTENTS.shade,
      },
      {
        tile: FEATURE_TILES[`${side}EyeShade`],
        operation: 'multiply',
        opacity: SHADE_OPACITY,
        extent: EYE_TILE_EXTENTS.shade,
      },
      {
        tile: FEATURE_TILES[`${side}Catchlight`],
        operation: 'screen',
        opacity: 1,
        extent: EYE_TILE_EXTENTS.catchlight,
      },
    ] as const;
    for (const { tile, operation, opacity, extent } of layers) {
      context.globalCompositeOperation = operation;
      context.globalAlpha = opacity;
      context.drawImage(image, ...getRectangle(tile), ...getRectangle(eyeball, extent));
    }
  }
  const texture = configureTexture(new Texture(context.canvas));
  // The atlas is opaque, and several times larger as a PNG.
  texture.userData.mimeType = 'image/jpeg';
  return texture;
}
