import type { Rgb } from '../../../types/model';
import { applyRamp, lerp } from '../../math';
import { computeTrimmedMean } from '../../raster/image';
import type { FittedPortrait } from '../fittedPortrait';
import { sampleFrameImage } from '../parsing/parsedPhoto';
import type { CoverMeasurements, HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT, getGridRow, GRID_SIZE } from './viewGrid';

const { fade: FADE } = HAIR.chart;

/**
 * Returns the opacity of the hair above the ears, in [0, 1]. The segmentation counts a fade as hair,
 * so it is recognised by being thin, and by a colour between the crown's and the skin's.
 */
export function measureSideOpacity(
  { camera, regions, body, locateInPhoto }: CoverMeasurements,
  { parsed, colors }: FittedPortrait,
): number {
  const listHairCells = ([minY, maxY]: readonly number[]): number[] => {
    const cells: number[] = [];
    const [start, end] = [maxY, minY].map((y) => Math.round(getGridRow(y)) * GRID_SIZE);
    for (let cell = start; cell < end; cell++) if (regions.hair[cell] > 0.6) cells.push(cell);
    return cells;
  };
  const [sideCells, crownCells] = [FADE.sideYRange, FADE.crownYRange].map(listHairCells);
  // The photo of a turned head shows the sides themselves.
  if (Math.abs(camera.yaw) > HAIR.mirrorYawRamp[0]) return 1;
  if (sideCells.length === 0 || crownCells.length === 0 || regions.hasHeadwear) return 1;
  const color = new Float64Array(3);
  const measureColor = (cells: number[]): Rgb =>
    computeTrimmedMean(
      cells.map((cell) => {
        const { x, y } = locateInPhoto(cell % GRID_SIZE, Math.floor(cell / GRID_SIZE));
        sampleFrameImage(parsed, x, y, color);
        return [color[0], color[1], color[2]];
      }),
      ...FADE.lumaQuantiles,
    );
  const [sideColor, crownColor] = [sideCells, crownCells].map(measureColor);
  const contrasts = colors.skin.map((value, channel) => value - crownColor[channel]);
  const contrast = Math.hypot(...contrasts);
  if (contrast < FADE.minContrast) return 1;
  const skinShare = contrasts.reduce(
    (sum, value, channel) =>
      sum + (value * (sideColor[channel] - crownColor[channel])) / contrast ** 2,
    0,
  );
  const outerArea =
    sideCells.filter((cell) => body.distances[cell] < 0).length / CELLS_PER_UNIT ** 2;
  const fadeWeight =
    applyRamp(FADE.outerAreaRamp, outerArea) * applyRamp(FADE.skinShareRamp, skinShare);
  return lerp(1, FADE.opacities[0], fadeWeight);
}

/** Returns the greatest opacity of short hair at a point of the skin. */
export function getMaxOpacity({ sideOpacity }: HairContext, y: number, z: number): number {
  return lerp(sideOpacity, 1, applyRamp(FADE.blendRamp, y - FADE.backRise * Math.min(0, z)));
}
