import { blurField } from '../../raster/blur';
import { findComponents } from '../../raster/components';
import { createField } from '../../raster/field';
import type { RgbaImage } from '../../raster/image';
import { FRAME_SCALE } from './parsedPhoto';
import { PARSING } from './parsingParameters';

/** Pixels beside the padding that JPEG ringing and resampling mix with it. */
const PADDING_MARGIN = 3;

/**
 * Sets the alpha of `frameImage` to 0 on the flat fill that touches the crop's border. Only a crop
 * without a source picture needs this: its valid area was not stored.
 */
export function clearPadding({ data, width }: RgbaImage): void {
  const size = width / FRAME_SCALE;
  const margin = (width - size) / 2;
  const getOffset = (cell: number): number =>
    ((Math.floor(cell / size) + margin) * width + (cell % size) + margin) * 4;
  const [red, green, blue] = PARSING.paddingColor;
  const isFill = createField(size, (cell) => {
    const offset = getOffset(cell);
    const difference =
      Math.abs(data[offset] - red) +
      Math.abs(data[offset + 1] - green) +
      Math.abs(data[offset + 2] - blue);
    return Number(difference <= PARSING.paddingTolerance);
  });
  const isOnBorder = (cell: number): boolean =>
    cell < size || cell >= size * (size - 1) || (cell + 1) % size < 2;

  const padding = new Float32Array(isFill.length);
  // The erosion rejects a noisy wall of the fill's colour.
  for (const { cells } of findComponents(blurField(isFill, 1), 0.95)) {
    if (cells.length < PARSING.minPaddingCellCount || !cells.some(isOnBorder)) continue;
    for (const cell of cells) padding[cell] = 1;
  }
  blurField(padding, PADDING_MARGIN).forEach((proximity, cell) => {
    if (proximity > 0.01) data[getOffset(cell) + 3] = 0;
  });
}
