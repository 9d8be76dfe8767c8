import { colors } from '../../constants/theme';
import { fitCharacter } from '../../core/generation/character/fitCharacter';
import { sampleMask } from '../../core/generation/parsing/parsedPhoto';
import type { EncodedImage } from '../../types/binary';
import type { DetectionJobs } from '../../types/detection';
import type { JobHandlers } from '../../types/mediaWorker';
import { getParsedPhoto } from '../parsing/parsedPhotoCache';
import { createCanvasContext, decodeBitmap, encodeCanvas } from '../support/images';
import { warmUpAttentionMesh } from './attentionMesh';
import { detectFaces, detectProfile } from './detectFaces';
import { drawCrop } from './drawCrop';
import { warmUpFaceDetector } from './faceDetector';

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

/** Returns `bitmap` scaled by `scale` over the fill colour. */
function flattenBitmap(bitmap: ImageBitmap, scale: number): HTMLCanvasElement {
  const [width, height] = [bitmap.width, bitmap.height].map((side) => Math.round(side * scale));
  const context = createCanvasContext(width, height);
  context.fillStyle = colors.photoFill;
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  return context.canvas;
}

export const detectionJobs: JobHandlers<DetectionJobs> = {
  async warmUpDetection() {
    await Promise.all([warmUpFaceDetector(), warmUpAttentionMesh()]);
  },
  detectFaces: ({ photo, region }, { signal }) =>
    withBitmap(photo, (bitmap) => detectFaces(bitmap, region, signal)),
  detectProfile: ({ photo }) => withBitmap(photo, detectProfile),
  fitCharacter: ({ photo, taps }) =>
    withBitmap(photo, (bitmap) => {
      const canvas = flattenBitmap(bitmap, 1);
      return fitCharacter((crop, size) => {
        const { data } = drawCrop(canvas, crop, size, 'transparent', 'high').getImageData(
          0,
          0,
          size,
          size,
        );
        return { data, width: size, height: size };
      }, taps);
    }),
  async measureOcclusion({ photoKey, points }) {
    const parsed = await getParsedPhoto(photoKey);
    if (!parsed) throw new Error(`photoKey=${photoKey} is not parsed`);
    const { faceSkin, hair } = parsed.masks;
    const sum = points.reduce(
      (total, { x, y }) => total + sampleMask(faceSkin, x, y) + sampleMask(hair, x, y),
      0,
    );
    return 1 - sum / points.length;
  },
  compositeImage: ({ photo, crop, size, fillColor }) =>
    withBitmap(photo, (bitmap) => {
      const { canvas } = drawCrop(bitmap, crop, size, fillColor, 'high');
      return encodeCanvas(canvas, 'image/jpeg', COMPOSITE_JPEG_QUALITY);
    }),
  flattenImage: ({ photo, maxSide }) =>
    withBitmap(photo, (bitmap) => {
      const scale = Math.min(1, maxSide / Math.max(bitmap.width, bitmap.height));
      return encodeCanvas(flattenBitmap(bitmap, scale), 'image/jpeg');
    }),
};
