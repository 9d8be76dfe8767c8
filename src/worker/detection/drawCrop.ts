import { colors } from '../../constants/theme';
import { getPhotoToCropMatrix } from '../../core/crop/cropTransform';
import type { Crop } from '../../types/photo';
import { createCanvasContext } from '../support/images';
import { registerPersonalCache } from '../support/pageJobs';

function fillCanvas(context: CanvasRenderingContext2D): void {
  context.resetTransform();
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

function paintCrop(context: CanvasRenderingContext2D, image: CanvasImageSource, crop: Crop): void {
  fillCanvas(context);
  context.setTransform(...getPhotoToCropMatrix(crop, context.canvas.width));
  context.drawImage(image, 0, 0);
}

/** Returns a new `size`×`size` canvas with the content of `crop` over `fillColor`. */
export function drawCrop(
  image: CanvasImageSource,
  crop: Crop,
  size: number,
  fillColor: string,
  quality: ImageSmoothingQuality,
): CanvasRenderingContext2D {
  const context = createCanvasContext(size, size);
  context.fillStyle = fillColor;
  context.imageSmoothingQuality = quality;
  paintCrop(context, image, crop);
  return context;
}

/** Returns a function that reads a crop as `size`×`size` opaque pixels. It reuses one canvas. */
export function createCropReader(
  size: number,
): (image: CanvasImageSource, crop: Crop) => ImageData {
  const context = createCanvasContext(size, size);
  context.fillStyle = colors.photoFill;
  context.imageSmoothingQuality = 'medium';
  registerPersonalCache(() => fillCanvas(context));
  return (image, crop) => {
    paintCrop(context, image, crop);
    return context.getImageData(0, 0, size, size);
  };
}
