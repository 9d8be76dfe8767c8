import {
  ImageManipulator as ExpoImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
} from 'expo-image-manipulator';
import { createDataUri } from '../../core/dataUri';
import type { EncodedImage } from '../../types/binary';
import type { ImageManipulator } from '../../types/photo';

const JPEG_QUALITY = 0.94;

/** Deletes the cache file or revokes the blob URL that `saveAsync` created. */
type DeleteResult = (uri: string) => void;

/** Renders and encodes `context`, then releases its native bitmaps. */
export async function encodeManipulatedImage(
  context: ImageManipulatorContext,
  mimeType: EncodedImage['mimeType'],
  deleteResult: DeleteResult,
): Promise<EncodedImage> {
  const image = await context.renderAsync().finally(() => context.release());
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri, base64, width, height } = await image
    .saveAsync({ format, compress: JPEG_QUALITY, base64: true })
    .finally(() => image.release());
  deleteResult(uri);
  if (!base64) throw new Error(`saveAsync returned no base64 for format=${format}`);
  return { data: base64, mimeType, width, height };
}

/** No resize step reduces the size by more than `maxStepRatio`. */
export function createImageManipulator(
  deleteResult: DeleteResult,
  maxStepRatio = Infinity,
): ImageManipulator {
  return {
    async createSquareJpeg(image, size, region) {
      const context = ExpoImageManipulator.manipulate(createDataUri(image));
      const { width, height } = region ? { width: region.size, height: region.size } : image;
      if (region) context.crop({ originX: region.left, originY: region.top, width, height });
      for (
        let side = Math.ceil(width / maxStepRatio);
        side > size;
        side = Math.ceil(side / maxStepRatio)
      ) {
        context.resize({ width: side, height: side });
      }
      if (width !== size || height !== size) context.resize({ width: size, height: size });
      return encodeManipulatedImage(context, 'image/jpeg', deleteResult);
    },
  };
}
