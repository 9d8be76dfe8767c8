import sharp from 'sharp';
import { nodeAssets } from '../../scripts/support/nodeAssets';
import { DEFAULT_PHOTO_ASSETS } from '../../src/types/project';
import type { EncodedImage } from '../../src/types/binary';

const BACKGROUND_COLOR = '#9aa0a8';

export interface FacePlacement {
  left: number;
  top: number;
  size: number;
}

/** Returns a sharp pipeline on the 1024 px default photo. */
export async function openDefaultPhoto() {
  return sharp(await nodeAssets.readAssetBytes(DEFAULT_PHOTO_ASSETS.current));
}

/** Returns a JPEG with one copy of the default photo per entry of `placements`. */
export async function composePhoto(width: number, height: number, placements: FacePlacement[]) {
  const photo = await openDefaultPhoto();
  const copies = await Promise.all(
    placements.map(async ({ left, top, size }) => ({
      input: await photo.clone().resize(size).toBuffer(),
      left,
      top,
    })),
  );
  return sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(copies)
    .jpeg({ quality: 92 })
    .toBuffer();
}

export async function createEncodedImage(file: Buffer): Promise<EncodedImage> {
  const { width, height } = await sharp(file).metadata();
  return { data: file.toString('base64'), mimeType: 'image/jpeg', width, height };
}
