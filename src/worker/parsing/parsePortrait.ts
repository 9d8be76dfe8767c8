import { createCenteredCrop } from '../../core/crop/cropEditing';
import {
  FRAME_IMAGE_SIZE,
  FRAME_SCALE,
  type ParsedPhoto,
} from '../../core/generation/parsing/parsedPhoto';
import {
  parsePhoto,
  SEGMENTATION_SIZE,
  type FrameWindow,
} from '../../core/generation/parsing/parsePhoto';
import { liftShadows } from '../../core/generation/parsing/liftShadows';
import { clearPadding } from '../../core/generation/parsing/validArea';
import { dequantizeModel } from '../../core/quantizedModel';
import type { RgbaImage } from '../../core/raster/image';
import type { PortraitInput } from '../../types/parsing';
import { drawCrop } from '../detection/drawCrop';
import { defineImageModel } from '../detection/liteRtModel';
import { decodeBitmap, decodePixels } from '../support/images';
import { yieldToEventLoop } from '../support/yieldToEventLoop';
import { findHands } from './findHands';

export const segmentationModel = defineImageModel({
  assetName: 'portrait_segmentation_model',
  inputSize: SEGMENTATION_SIZE,
  minValue: -1,
  transformWeights: dequantizeModel,
});

/** The accessors of `ImageData` are too slow for per-pixel reads. */
function copyImageFields({ data, width, height }: ImageData): RgbaImage {
  return { data, width, height };
}

async function drawPortraitFrame({ photo, source }: PortraitInput): Promise<ImageData> {
  const bitmap = await decodeBitmap(source?.picture.data ?? photo);
  const crop = source?.crop ?? createCenteredCrop(bitmap);
  const frameCrop = { ...crop, size: crop.size * FRAME_SCALE };
  const context = drawCrop(bitmap, frameCrop, FRAME_IMAGE_SIZE, 'transparent', 'high');
  bitmap.close();
  const pixels = context.getImageData(0, 0, FRAME_IMAGE_SIZE, FRAME_IMAGE_SIZE);
  if (source === null) clearPadding(pixels);
  return pixels;
}

/** Rejects before the next inference or refinement once `signal` is aborted. */
export async function parsePortrait(
  portrait: PortraitInput,
  signal?: AbortSignal,
): Promise<ParsedPhoto> {
  const [photo, frameImage] = await Promise.all([
    decodePixels(portrait.photo),
    drawPortraitFrame(portrait),
  ]);
  const images = { photo: copyImageFields(photo), frameImage: copyImageFields(frameImage) };
  const { data } = liftShadows(images.frameImage);
  const bitmap = await createImageBitmap(new ImageData(data as ImageDataArray, FRAME_IMAGE_SIZE));
  async function segmentWindow({ centerX, centerY, size }: FrameWindow): Promise<Float32Array> {
    signal?.throwIfAborted();
    const [logits] = await segmentationModel.runOnCrop(bitmap, {
      centerX: centerX * FRAME_IMAGE_SIZE,
      centerY: centerY * FRAME_IMAGE_SIZE,
      size: size * FRAME_IMAGE_SIZE,
      rotation: 0,
      isMirrored: false,
    });
    await yieldToEventLoop();
    signal?.throwIfAborted();
    return logits;
  }
  try {
    return await parsePhoto(images, segmentWindow, await findHands(bitmap));
  } finally {
    bitmap.close();
  }
}
