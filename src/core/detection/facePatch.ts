import type { Crop } from '../../types/photo';
import { getCropToPhotoMatrix, transformPoint } from '../crop/cropTransform';
import { clamp, lerp } from '../math';
import { computeLuma } from '../raster/image';
import { computeQuantile } from '../statistics';

/** Side length of a face patch in pixels. */
export const FACE_PATCH_SIZE = 320;

/** Side length and centre of a face patch in the eye frame. */
const PATCH_EXTENT = 3;
const PATCH_CENTER = { x: 0.5, y: 1.35 };
const PIXELS_PER_UNIT = FACE_PATCH_SIZE / PATCH_EXTENT;

/** Added to each channel before a logarithm, so that noise in black regions has little effect. */
const CHANNEL_OFFSET = 8;
const LUMA_PIXEL_STRIDE = 53;

/** RGBA bytes of the upright face, row-major from the top. */
export type FacePatch = Uint8ClampedArray | Uint8Array;

/** Returns a logarithmic value at a position in the eye frame. Differences ignore exposure and tint. */
export type PatchChannel = (patch: FacePatch, x: number, y: number) => number;

export function getFacePatchCrop(eyeFrame: Crop): Crop {
  const { x, y } = transformPoint(getCropToPhotoMatrix(eyeFrame, 1), PATCH_CENTER);
  return { ...eyeFrame, centerX: x, centerY: y, size: PATCH_EXTENT * eyeFrame.size };
}

function convertToPixel(offsetFromCenter: number): number {
  const position = offsetFromCenter * PIXELS_PER_UNIT + (FACE_PATCH_SIZE - 1) / 2;
  return clamp(position, 0, FACE_PATCH_SIZE - 2);
}

function sampleComponent(patch: FacePatch, x: number, y: number, componentIndex: number): number {
  const column = convertToPixel(x - PATCH_CENTER.x);
  const row = convertToPixel(y - PATCH_CENTER.y);
  const columnIndex = Math.floor(column);
  const rowIndex = Math.floor(row);
  const top = 4 * (rowIndex * FACE_PATCH_SIZE + columnIndex) + componentIndex;
  const bottom = top + 4 * FACE_PATCH_SIZE;
  const topValue = lerp(patch[top], patch[top + 4], column - columnIndex);
  const bottomValue = lerp(patch[bottom], patch[bottom + 4], column - columnIndex);
  return lerp(topValue, bottomValue, row - rowIndex) + CHANNEL_OFFSET;
}

export const sampleBrightness: PatchChannel = (patch, x, y) =>
  Math.log(sampleComponent(patch, x, y, 0) + sampleComponent(patch, x, y, 1));

/** High on lips and gums, medium on skin, and low on teeth and the sclera. */
export const sampleRedness: PatchChannel = (patch, x, y) =>
  Math.log(sampleComponent(patch, x, y, 0) / sampleComponent(patch, x, y, 1));

/** Returns the 99th percentile of luma. Unlike the mean, it measures exposure and not skin tone. */
export function measureHighlightLuma(patch: FacePatch): number {
  const lumas: number[] = [];
  for (let offset = 0; offset < patch.length; offset += 4 * LUMA_PIXEL_STRIDE) {
    lumas.push(computeLuma(patch[offset], patch[offset + 1], patch[offset + 2]));
  }
  return computeQuantile(lumas, 0.99) / 255;
}
