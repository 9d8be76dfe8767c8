import { applyRamp, lerp, smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, inpaintFields } from '../../raster/field';
import type { RgbaImage } from '../../raster/image';
import { createFieldImage, readImageFields } from '../../raster/imageFields';
import { packPixel, samplePixels, viewPackedPixels } from '../../raster/packedPixels';
import { FRAME_IMAGE_SIZE, MASK_SIZE } from '../parsing/parsedPhoto';
import { createFrameField, getCellSize, resizeField, type ViewField } from './frameFields';
import type { ReliefSubject } from './reliefSubject';

/** Lengths are in view space units. */
const FILL = {
  /** The band outside the matte that may still hold the subject, beside skin and beside hair. */
  skinMargin: 0.035,
  hairMargin: 0.085,
  feather: 0.03,
  /** The depth behind the outline that the head can uncover, over which the detailed fill ends. */
  depthRamp: [0.36, 0.26],
  smoothSize: 128,
  directionCount: 16,
  /** In cells of the masks. */
  maxRayLength: 90,
  coherenceSteps: [2, 5, 9, 14, 20],
  /** The mean colour difference along a ray that noise alone gives, summed over the channels. */
  noiseLevel: 5,
} as const;

const PIXELS_PER_CELL = FRAME_IMAGE_SIZE / MASK_SIZE;
const PIXEL_OFFSETS = [0, 1, FRAME_IMAGE_SIZE, FRAME_IMAGE_SIZE + 1];

export interface BackgroundFill {
  image: RgbaImage;
  /** 1 where `image` replaces the picture. */
  mask: Float32Array;
}

interface FillSource {
  pixels: Int32Array;
  /** 1 for each cell that shows the background. */
  known: Float32Array;
  /** Each cell's distance from the background, in cells. */
  depths: Float32Array;
  /** XY unit vectors. */
  directions: number[][];
}

function getCell(x: number, y: number): number {
  const isInside = x > 0 && y > 0 && x < MASK_SIZE - 1 && y < MASK_SIZE - 1;
  return isInside ? ((y + 0.5) | 0) * MASK_SIZE + ((x + 0.5) | 0) : -1;
}

function getPixelIndex(cell: number): number {
  return PIXELS_PER_CELL * (((cell / MASK_SIZE) | 0) * FRAME_IMAGE_SIZE + (cell % MASK_SIZE));
}

function measureDifference(first: number, second: number): number {
  return (
    Math.abs((first & 255) - (second & 255)) +
    Math.abs(((first >> 8) & 255) - ((second >> 8) & 255)) +
    Math.abs(((first >> 16) & 255) - ((second >> 16) & 255))
  );
}

/**
 * Adds the background that each ray from a cell meets, mirrored, to the RGB `sums` of its pixels.
 * A ray along which the background is even weighs most, which continues straight edges. Returns
 * the total weight.
 */
function castRays(
  { pixels, known, depths, directions }: FillSource,
  column: number,
  row: number,
  sums: Float64Array,
): number {
  let weightSum = 0;
  for (let index = 0; index < directions.length; index++) {
    const stepX = directions[index][0];
    const stepY = directions[index][1];
    let length = 0;
    let hit = row * MASK_SIZE + column;
    while (hit >= 0 && known[hit] === 0 && length < FILL.maxRayLength) {
      length += Math.max(1 + length / 12, 0.9 * depths[hit]);
      hit = getCell(column + stepX * length, row + stepY * length);
    }
    if (hit < 0 || known[hit] === 0) continue;

    const hitPixel = pixels[getPixelIndex(hit)];
    let difference = 0;
    for (const step of FILL.coherenceSteps) {
      const cell = getCell(column + stepX * (length + step), row + stepY * (length + step));
      difference +=
        cell >= 0 && known[cell] > 0
          ? measureDifference(hitPixel, pixels[getPixelIndex(cell)])
          : 4 * FILL.noiseLevel;
    }
    const cost =
      (difference / FILL.coherenceSteps.length + FILL.noiseLevel) * Math.sqrt(length + 1);
    const weight = 1 / (cost * cost * cost * cost);
    const mirrorLength = length + Math.min(length, 8 + (length % 8));
    const mirrored = getCell(column + stepX * mirrorLength, row + stepY * mirrorLength);
    const start = getPixelIndex(mirrored >= 0 && known[mirrored] > 0 ? mirrored : hit);
    for (let corner = 0; corner < PIXEL_OFFSETS.length; corner++) {
      const pixel = pixels[start + PIXEL_OFFSETS[corner]];
      sums[3 * corner] += weight * (pixel & 255);
      sums[3 * corner + 1] += weight * ((pixel >> 8) & 255);
      sums[3 * corner + 2] += weight * ((pixel >> 16) & 255);
    }
    weightSum += weight;
  }
  return weightSum;
}

/** Returns the background interpolated smoothly over the cells that are not `known`. */
function fillSmoothly(frameImage: RgbaImage, known: Float32Array): Int32Array {
  const weights = resizeField(blurField(known, 2), FILL.smoothSize).map((coverage) =>
    Number(coverage > 0.99),
  );
  const channels = inpaintFields(readImageFields(frameImage, FILL.smoothSize), weights);
  return viewPackedPixels(createFieldImage(channels).data);
}

/**
 * Continues the background behind the subject. `insets` are those of its matte, and `pictureAngle`
 * is the angle of the picture's axes in the portrait frame, in radians.
 */
export function fillBackground(
  { parsed: { frameImage, masks }, shape: { camera }, hairMask }: ReliefSubject,
  insets: Float32Array,
  getHeadWeight: ViewField,
  pictureAngle: number,
): BackgroundFill {
  const cellSize = getCellSize(camera, MASK_SIZE);
  const hairWeights = blurField(hairMask, 8);
  const depths = createField(MASK_SIZE, (cell) => {
    const margin = lerp(FILL.skinMargin, FILL.hairMargin, Math.min(1, 6 * hairWeights[cell]));
    return (insets[cell] + margin + FILL.feather) / cellSize;
  });
  const known = createField(MASK_SIZE, (cell) =>
    Number(depths[cell] <= 0 && masks.valid[cell] > 0.99),
  );
  const directions = Array.from({ length: FILL.directionCount }, (_, index) => {
    const angle = pictureAngle + (2 * Math.PI * index) / FILL.directionCount;
    return [Math.cos(angle), Math.sin(angle)];
  });
  const source = { pixels: viewPackedPixels(frameImage.data), known, depths, directions };
  const detailWeights = createFrameField(camera, (cell, x, y) => {
    const weight = depths[cell] > 0 ? applyRamp(FILL.depthRamp, depths[cell] * cellSize) : 0;
    return weight * masks.valid[cell] > 0 && getHeadWeight({ x, y }) > 0.01 ? weight : 0;
  });

  const smoothPixels = fillSmoothly(frameImage, known);
  const smoothScale = (256 * FILL.smoothSize) / MASK_SIZE;
  const image = { ...frameImage, data: frameImage.data.slice() };
  const output = viewPackedPixels(image.data);
  const sums = new Float64Array(3 * PIXEL_OFFSETS.length);
  for (let cell = 0; cell < known.length; cell++) {
    if (known[cell] > 0) continue;
    const [column, row] = [cell % MASK_SIZE, (cell / MASK_SIZE) | 0];
    const smooth = samplePixels(
      smoothPixels,
      FILL.smoothSize,
      Math.max(0, (column + 0.5) * smoothScale - 128),
      Math.max(0, (row + 0.5) * smoothScale - 128),
    );
    const weightSum = detailWeights[cell] > 0 ? castRays(source, column, row, sums.fill(0)) : 0;
    const [scale, smoothWeight] = [detailWeights[cell] / weightSum, 1 - detailWeights[cell]];
    for (let corner = 0; corner < PIXEL_OFFSETS.length; corner++) {
      output[getPixelIndex(cell) + PIXEL_OFFSETS[corner]] =
        weightSum === 0
          ? smooth
          : packPixel(
              scale * sums[3 * corner] + smoothWeight * (smooth & 255),
              scale * sums[3 * corner + 1] + smoothWeight * ((smooth >> 8) & 255),
              scale * sums[3 * corner + 2] + smoothWeight * ((smooth >> 16) & 255),
            );
    }
  }
  const mask = createField(MASK_SIZE, (cell) =>
    smoothstep(0, FILL.feather / cellSize, depths[cell]),
  );
  return { image, mask };
}
