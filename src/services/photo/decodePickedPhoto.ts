import { PHOTO_SIZE, SOURCE_PICTURE_MAX_SIDE } from '../../constants/limits';
import { clamp } from '../../core/math';
import type { DecodedPhoto, PhotoDecoder, PickedPhoto } from '../../types/photo';

export const MIN_SHORT_SIDE = 256;
export const TOO_SMALL_MESSAGE = 'Photo too small';
const MAX_MEGAPIXELS = 200;
const MAX_MEGABYTES = 100;

/** The smallest maximum texture size of the supported phones. */
export const MAX_DECODED_SIDE = 4096;

/** `message` names the cause in the user's words. */
export class PhotoImportError extends Error {
  override name = 'PhotoImportError';
}

function assertWithinLimits({ byteCount, width, height }: PickedPhoto): void {
  if ((byteCount ?? 0) > MAX_MEGABYTES * 2 ** 20) {
    throw new PhotoImportError(`This photo is too large. Choose one under ${MAX_MEGABYTES} MB.`);
  }
  // A nominal 200-megapixel sensor has up to 16384×12288 pixels.
  if (width * height > MAX_MEGAPIXELS * 1.01e6) {
    throw new PhotoImportError(
      `This photo is too large. Choose one of ${MAX_MEGAPIXELS} megapixels or less.`,
    );
  }
}

/** Exceeds `SOURCE_PICTURE_MAX_SIDE` only for a panorama, whose faces would become too small. */
function getMaxDecodedSide({ width, height }: PickedPhoto): number {
  const aspectRatio = width > 0 && height > 0 ? Math.max(width / height, height / width) : 1;
  return clamp(Math.round(PHOTO_SIZE * aspectRatio), SOURCE_PICTURE_MAX_SIDE, MAX_DECODED_SIDE);
}

/** Validates `picked` and decodes a downsampled copy. Rejects only with `PhotoImportError`. */
export async function decodePickedPhoto(
  photoDecoder: PhotoDecoder,
  picked: PickedPhoto,
): Promise<DecodedPhoto> {
  assertWithinLimits(picked);
  const maxSide = getMaxDecodedSide(picked);
  const photo = await photoDecoder.decodePhoto(picked.uri, maxSide).catch((cause: unknown) => {
    throw new PhotoImportError(
      picked.byteCount === 0
        ? 'This file is empty. Choose another photo.'
        : 'This photo is damaged or in a format that Facelet cannot open. Choose another one.',
      { cause },
    );
  });
  const { width, height } = Math.max(picked.width, picked.height) > maxSide ? picked : photo;
  if (Math.min(width, height) < MIN_SHORT_SIDE) throw new PhotoImportError(TOO_SMALL_MESSAGE);
  return photo;
}
