import type { Crop } from '../../types/photo';
import { getCropToPhotoMatrix, transformPoint } from '../crop/cropTransform';
import { computeLuma, sampleImage, type RgbaImage } from '../raster/image';
import { computeQuantile } from '../statistics';

/** Side length of a face patch in pixels. */
export const FACE_PATCH_SIZE = 320;

/** Side length and centre of a face patch in the eye frame. */
const PATCH_EXTENT = 3;
const PATCH_CENTER = { x: 0.5, y: 1.35 };

/** Added to luma before a logarithm, so that noise in black regions has little effect. */
const LUMA_OFFSET = 8;
const LUMA_PIXEL_STRIDE = 53;

/** The upright face, as `getFacePatchCrop` frames it. */
export type FacePatch = RgbaImage;

const sampledColor = new Float64Array(3);

export function getFacePatchCrop(eyeFrame: Crop): Crop {
  const { x, y } = transformPoint(getCropToPhotoMatrix(eyeFrame, 1), PATCH_CENTER);
  return { ...eyeFrame, centerX: x, centerY: y, size: PATCH_EXTENT * eyeFrame.size };
}

/** `x` and `y` are in the eye frame. Differences of the result are independent of exposure. */
export function sampleLogLuma(patch: FacePatch, x: number, y: number): number {
  const patchX = (x - PATCH_CENTER.x) / PATCH_EXTENT + 0.5;
  const patchY = (y - PATCH_CENTER.y) / PATCH_EXTENT + 0.5;
  sampleImage(patch, patchX, patchY, sampledColor);
  return Math.log(computeLuma(sampledColor[0], sampledColor[1], sampledColor[2]) + LUMA_OFFSET);
}

/** Returns the 99th percentile of luma. Unlike the mean, it measures exposure and not skin tone. */
export function measureHighlightLuma({ data }: FacePatch): number {
  const lumas: number[] = [];
  for (let offset = 0; offset < data.length; offset += 4 * LUMA_PIXEL_STRIDE) {
    lumas.push(computeLuma(data[offset], data[offset + 1], data[offset + 2]));
  }
  return computeQuantile(lumas, 0.99) / 255;
}
