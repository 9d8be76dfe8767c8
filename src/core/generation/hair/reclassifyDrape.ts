import { sampleFrameImage, type ParsedPhoto } from '../parsing/parsedPhoto';
import type { GridCamera } from './gridCamera';
import { HAIR } from './hairParameters';
import type { GridMasks, HeadwearRegion } from './headwearRegion';
import { getCellY, GRID_SIZE, measureArea } from './viewGrid';

const { falseDrape: FALSE_DRAPE } = HAIR;

/**
 * The model can label dark locs or braids as a hood. If the drape of `region` ends in long hair of
 * its own colour, this moves it to the hair of `masks` and returns an empty region.
 */
export function reclassifyDrape(
  region: HeadwearRegion,
  masks: GridMasks,
  parsed: ParsedPhoto,
  { locateInPhoto }: GridCamera,
): HeadwearRegion {
  const { hair, clothes, accessory } = masks;
  const { hangingYRange, minHangingArea, maxColorDistance, minY } = FALSE_DRAPE;
  if (!region.isDraped || measureArea(hair, [-2, 2], hangingYRange) < minHangingArea) return region;

  const color = new Float64Array(3);
  const readColor = (cell: number): Float64Array => {
    const { x, y } = locateInPhoto(cell % GRID_SIZE, Math.floor(cell / GRID_SIZE));
    sampleFrameImage(parsed, x, y, color);
    return color;
  };
  const measureMeanColor = (isSelected: (cell: number) => boolean): number[] => {
    const cells = [...hair.keys()].filter(isSelected);
    return [0, 1, 2].map((channel) =>
      cells.reduce((sum, cell) => sum + readColor(cell)[channel] / cells.length, 0),
    );
  };
  const hairColor = measureMeanColor((cell) => hair[cell] > 0.5);
  const measureDistance = (other: ArrayLike<number>): number =>
    Math.hypot(...hairColor.map((value, channel) => value - other[channel]));
  const drapeColor = measureMeanColor(
    (cell) => region.headwear[cell] > 0.5 && getCellY(cell) > hangingYRange[1],
  );
  if (measureDistance(drapeColor) > maxColorDistance) return region;

  for (let cell = 0; getCellY(cell) > minY; cell++) {
    if (region.headwear[cell] === 0) continue;
    if (
      getCellY(cell) < hangingYRange[1] &&
      measureDistance(readColor(cell)) > 2 * maxColorDistance
    )
      continue;
    hair[cell] = Math.min(1, hair[cell] + region.headwear[cell]);
    clothes[cell] = accessory[cell] = 0;
  }
  return { headwear: new Float32Array(hair.length), isDraped: false };
}
