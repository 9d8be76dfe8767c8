import type { EncodedImage } from '../../types/binary';
import type { DetectionJobs } from '../../types/detection';
import type { JobHandlers } from '../../types/mediaWorker';
import { decodeBitmap, encodeCanvas } from '../support/images';
import { detectFaces } from './detectFaces';
import { drawCrop } from './drawCrop';
import { warmUpFaceModels } from './faceModels';

/** The composite is encoded again, so its own loss must be negligible. */
const COMPOSITE_JPEG_QUALITY = 0.98;

async function withBitmap<Result>(
  photo: EncodedImage,
  processBitmap: (bitmap: ImageBitmap) => Result | Promise<Result>,
): Promise<Result> {
  const bitmap = await decodeBitmap(photo.data);
  try {
    return await processBitmap(bitmap);
  } finally {
    bitmap.close();
  }
}

export const detectionJobs: JobHandlers<DetectionJobs> = {
  warmUpDetection: warmUpFaceModels,
  detectFaces: ({ photo, isCropped = false }, { signal }) =>
    withBitmap(photo, (bitmap) => detectFaces(bitmap, isCropped, signal)),
  compositeImage: ({ photo, crop, size, fillColor }) =>
    withBitmap(photo, (bitmap) => {
      const { canvas } = drawCrop(bitmap, crop, size, fillColor, 'high');
      return encodeCanvas(canvas, 'image/jpeg', COMPOSITE_JPEG_QUALITY);
    }),
};
