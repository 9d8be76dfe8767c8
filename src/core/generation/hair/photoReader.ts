import { samplePixels, viewPackedPixels } from '../../raster/packedPixels';
import { FRAME_SCALE, mapCropToFrame, type ParsedPhoto } from '../parsing/parsedPhoto';
import type { GridCamera } from './gridCamera';

/** Positions for `samplePixels` are in this many parts of a pixel. */
const SUBPIXEL_COUNT = 256;

/** Fills the square `block` with packed pixels that are `step` cells of the view grid apart. */
type BlockReader = (block: Int32Array, column: number, row: number, step: number) => void;

/** Reads the crop where it has pixels, since it is sharper than the frame. */
export function createBlockReader(
  { locateInPhoto }: GridCamera,
  { photo, frameImage }: ParsedPhoto,
): BlockReader {
  const [cropPixels, framePixels] = [photo, frameImage].map(({ data }) => viewPackedPixels(data));
  const [cropSize, frameSize] = [photo.width, frameImage.width];
  return (block, column, row, step) => {
    const blockSize = Math.sqrt(block.length) | 0;
    const { x, y } = locateInPhoto(column, row);
    const next = locateInPhoto(column + step, row);
    const margin = 1 / cropSize + blockSize * (Math.abs(next.x - x) + Math.abs(next.y - y));
    const isInCrop = Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) < 0.5 - margin;
    const pixels = isInCrop ? cropPixels : framePixels;
    const size = isInCrop ? cropSize : frameSize;
    const scale = (SUBPIXEL_COUNT * size) / (isInCrop ? 1 : FRAME_SCALE);
    // Within a block, the photo is a rotated and scaled copy of the view grid.
    const stepX = ((next.x - x) * scale) | 0;
    const stepY = ((next.y - y) * scale) | 0;
    const startX = (((isInCrop ? x : mapCropToFrame(x)) * size - 0.5) * SUBPIXEL_COUNT) | 0;
    const startY = (((isInCrop ? y : mapCropToFrame(y)) * size - 0.5) * SUBPIXEL_COUNT) | 0;
    for (let offsetY = 0, index = 0; offsetY < blockSize; offsetY++) {
      for (let offsetX = 0; offsetX < blockSize; offsetX++, index++) {
        block[index] = samplePixels(
          pixels,
          size,
          (startX + offsetX * stepX - offsetY * stepY) | 0,
          (startY + offsetX * stepY + offsetY * stepX) | 0,
        );
      }
    }
  };
}
