import { colors } from '../../constants/theme';
import { getPhotoToCropMatrix } from '../../core/crop/cropTransform';
import type { Crop } from '../../types/photo';
import { createCanvasContext } from '../support/images';

/** Returns a new `size`×`size` canvas with the content of `crop` over `fillColor`. */
export function drawCrop(
  bitmap: ImageBitmap,
  crop: Crop,
  size: number,
  fillColor: string,
  quality: ImageSmoothingQuality,
): CanvasRenderingContext2D {
  const context = createCanvasContext(size, size);
  context.fillStyle = fillColor;
  context.fillRect(0, 0, size, size);
  context.imageSmoothingQuality = quality;
  context.setTransform(...getPhotoToCropMatrix(crop, size));
  context.drawImage(bitmap, 0, 0);
  return context;
}

export function readCropPixels(bitmap: ImageBitmap, crop: Crop, size: number): ImageData {
  return drawCrop(bitmap, crop, size, colors.photoFill, 'medium').getImageData(0, 0, size, size);
}
