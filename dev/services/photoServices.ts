import { IMAGE_HEADER_BYTE_COUNT, selectDecodedMimeType } from '../../src/core/imageFormat';
import { createImageManipulator } from '../../src/services/photo/imageManipulator';
import type { DecodedPhoto, PhotoServices } from '../../src/types/photo';

const JPEG_QUALITY = 0.94;

async function decodePhoto(uri: string, maxSide: number): Promise<DecodedPhoto> {
  const blob = await (await fetch(uri)).blob();
  const header = await blob.slice(0, IMAGE_HEADER_BYTE_COUNT).arrayBuffer();
  const mimeType = selectDecodedMimeType(new Uint8Array(header));
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`no 2D context for width=${width} height=${height}`);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const [, data] = canvas.toDataURL(mimeType, JPEG_QUALITY).split(',');
  return { data, mimeType, width, height };
}

export function createBrowserPhotoServices(): PhotoServices {
  return {
    photoDecoder: { decodePhoto, deleteCachedCopies: async (uri) => URL.revokeObjectURL(uri) },
    imageManipulator: createImageManipulator((uri) => URL.revokeObjectURL(uri)),
  };
}
