import { Texture } from 'three';
import { PHOTO_SIZE } from '../../../constants/limits';
import { transformPoint } from '../../../core/crop/cropTransform';
import {
  FRAME_SCALE,
  mapCropToFrame,
  MASK_SIZE,
} from '../../../core/generation/parsing/parsedPhoto';
import { clamp } from '../../../core/math';
import { RELIEF_TILES, type ReliefModel } from '../../../core/mesh/reliefModel';
import { configureTexture } from '../../../rendering/headLoader';
import type { ReliefScene } from '../../../rendering/relief/reliefScene';
import type { Point } from '../../../types/layout';
import { createCanvasContext } from '../../support/images';

/** Squares of the file's texture, in pixels. `front` and `rear` both cover the crop. */
const TILES = {
  front: { left: 0, top: 0, size: PHOTO_SIZE },
  rear: { left: PHOTO_SIZE, top: 0, size: 256 },
  leftLid: { left: PHOTO_SIZE, top: 256, size: 256 },
  rightLid: { left: PHOTO_SIZE, top: 512, size: 256 },
};
const [WIDTH, HEIGHT] = [PHOTO_SIZE + 256, PHOTO_SIZE];

type CharacterTileName = keyof typeof TILES;

/** Returns the UV in the file's texture of a point of view space. */
export function mapToCharacterTile(
  { photoMatrix, eyes }: ReliefModel,
  name: CharacterTileName,
  point: Point,
): number[] {
  const { left, top, size } = TILES[name];
  const [centerX, centerY, halfSize] = eyes[Number(name === 'rightLid')].tile;
  const { x, y } = name.endsWith('Lid')
    ? { x: 0.5 + (point.x - centerX) / halfSize / 2, y: 0.5 - (point.y - centerY) / halfSize / 2 }
    : transformPoint(photoMatrix, point);
  return [
    (left + clamp(x * size, 1, size - 1)) / WIDTH,
    (top + clamp(y * size, 1, size - 1)) / HEIGHT,
  ];
}

/** Returns the texture of a character's 3D file. It holds nothing of the picture but the head. */
export function createCharacterTexture({ atlas, rearMap }: ReliefScene): Texture {
  const context = createCanvasContext(WIDTH, HEIGHT);
  const drawTile = (
    name: CharacterTileName,
    source: Texture | null,
    x: number,
    y: number,
    side: number,
  ): ImageData => {
    const { left, top, size } = TILES[name];
    context.drawImage(source?.image as ImageBitmap, x, y, side, side, left, top, size, size);
    return context.getImageData(left, top, size, size);
  };
  const [cropStart, cropSide] = [mapCropToFrame(0) * MASK_SIZE, MASK_SIZE / FRAME_SCALE];
  const [rear, matte] = [0, MASK_SIZE].map(
    (left) => drawTile('front', rearMap, left + cropStart, cropStart, cropSide).data,
  );
  const front = drawTile(
    'front',
    atlas,
    RELIEF_TILES.photo.left,
    RELIEF_TILES.photo.top,
    RELIEF_TILES.photo.width,
  );
  const { data } = front;
  for (let offset = 0; offset < data.length; offset++) {
    if (matte[(offset & ~3) + 1] < 128) data[offset] = rear[offset];
  }
  context.putImageData(front, 0, 0);
  drawTile('rear', rearMap, cropStart, cropStart, cropSide);
  for (const name of ['leftLid', 'rightLid'] as const) {
    drawTile(
      name,
      atlas,
      RELIEF_TILES[name].left,
      RELIEF_TILES[name].top,
      RELIEF_TILES[name].width,
    );
  }
  return Object.assign(configureTexture(new Texture(context.canvas)), {
    userData: { mimeType: 'image/jpeg' },
  });
}
