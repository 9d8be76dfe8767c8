import {
  mapFrameToCrop,
  MASK_SIZE,
  PERSON_CLASSES,
  type ParsedPhoto,
} from '../../src/core/generation/parsing/parsedPhoto';
import type { RgbaImage } from '../../src/core/raster/image';

type PersonClass = (typeof PERSON_CLASSES)[number];

/** Returns `photo` as parsed without a source picture. `getClass` takes crop coordinates. */
export function createParsedPhoto(
  photo: RgbaImage,
  getClass: (x: number, y: number) => PersonClass | null = () => 'faceSkin',
): ParsedPhoto {
  const masks = Object.fromEntries(
    [...PERSON_CLASSES, 'person', 'valid'].map((name) => [name, new Float32Array(MASK_SIZE ** 2)]),
  ) as ParsedPhoto['masks'];
  const data = new Uint8ClampedArray(MASK_SIZE ** 2 * 4);
  for (let cell = 0; cell < MASK_SIZE ** 2; cell++) {
    const x = mapFrameToCrop(((cell % MASK_SIZE) + 0.5) / MASK_SIZE);
    const y = mapFrameToCrop((((cell / MASK_SIZE) | 0) + 0.5) / MASK_SIZE);
    if (x < 0 || x > 1 || y < 0 || y > 1) continue;
    const offset = (((y * photo.height) | 0) * photo.width + ((x * photo.width) | 0)) * 4;
    data.set(photo.data.subarray(offset, offset + 3), cell * 4);
    data[cell * 4 + 3] = 255;
    masks.valid[cell] = 1;
    const name = getClass(x, y);
    if (name) masks[name][cell] = masks.person[cell] = 1;
  }
  return { photo, frameImage: { data, width: MASK_SIZE, height: MASK_SIZE }, masks };
}
