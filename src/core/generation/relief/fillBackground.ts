import { applyRamp, lerp, smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, inpaintFields } from '../../raster/field';
import { readImageFields } from '../../raster/imageFields';
import { MASK_SIZE } from '../parsing/parsedPhoto';
import { createFrameField, getCellSize, resizeField, type ViewField } from './frameFields';
import type { ReliefSubject } from './reliefSubject';

/** Lengths are in view space units. */
const FILL = {
  /** The band outside the matte that may still hold the subject, beside skin and beside hair. */
  skinMargin: 0.025,
  hairMargin: 0.06,
  feather: 0.03,
  /** The depth behind the outline that the head can uncover, over which the detailed fill ends. */
  depthRamp: [0.32, 0.22],
  /** Cells per side of the smooth fill further in. */
  smoothSize: 64,
  directionCount: 16,
  /** In cells of the masks. */
  maxRayLength: 70,
  coherenceSteps: [3, 7, 13, 20],
  /** The mean colour difference along a ray that noise alone gives, summed over the channels. */
  noiseLevel: 0.03,
} as const;

export interface BackgroundFill {
  /** Red, green and blue fields. */
  channels: Float32Array[];
  /** 1 where `channels` replace the picture. */
  mask: Float32Array;
}

interface FillSource {
  channels: Float32Array[];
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

/**
 * Adds the RGB of the background that each ray from `origin` meets, and its weight, to `sums`. A ray
 * along which the background is even weighs most, which continues straight edges.
 */
function castRays(
  { channels, known, depths, directions }: FillSource,
  origin: number,
  sums: Float64Array,
): void {
  const [red, green, blue] = channels;
  const [column, row] = [origin % MASK_SIZE, (origin / MASK_SIZE) | 0];
  for (let index = 0; index < directions.length; index++) {
    const stepX = directions[index][0];
    const stepY = directions[index][1];
    let length = 0;
    let hit = origin;
    while (hit >= 0 && depths[hit] > 0 && length < FILL.maxRayLength) {
      length += Math.max(1 + length / 16, depths[hit]);
      hit = getCell(column + stepX * length, row + stepY * length);
    }
    if (hit < 0 || known[hit] === 0) continue;

    let difference = 0;
    for (let tap = 0; tap < FILL.coherenceSteps.length; tap++) {
      const distance = length + FILL.coherenceSteps[tap];
      const cell = getCell(column + stepX * distance, row + stepY * distance);
      difference +=
        cell >= 0 && known[cell] > 0
          ? Math.abs(red[cell] - red[hit]) +
            Math.abs(green[cell] - green[hit]) +
            Math.abs(blue[cell] - blue[hit])
          : 4 * FILL.noiseLevel;
    }
    const cost = (difference / FILL.coherenceSteps.length + FILL.noiseLevel) * Math.sqrt(length);
    const weight = 1 / (cost * cost * cost * cost);
    sums[0] += weight * red[hit];
    sums[1] += weight * green[hit];
    sums[2] += weight * blue[hit];
    sums[3] += weight;
  }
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
  const detailWeights = createFrameField(camera, (cell, x, y) => {
    const weight = depths[cell] > 0 ? applyRamp(FILL.depthRamp, depths[cell] * cellSize) : 0;
    return weight * masks.valid[cell] > 0 && getHeadWeight({ x, y }) > 0.01 ? weight : 0;
  });

  const channels = readImageFields(frameImage, MASK_SIZE);
  const smoothChannels = inpaintFields(
    channels.map((channel) => resizeField(channel, FILL.smoothSize)),
    resizeField(known, FILL.smoothSize).map(Math.floor),
  ).map((channel) => resizeField(channel, MASK_SIZE));
  const source = { channels, known, depths, directions };
  const sums = new Float64Array(4);
  // Rays read only known cells, so the others can be written in place.
  for (let cell = 0; cell < known.length; cell++) {
    if (known[cell] > 0) continue;
    if (detailWeights[cell] > 0) castRays(source, cell, sums.fill(0));
    const hasDetail = detailWeights[cell] > 0 && sums[3] > 0;
    for (let channel = 0; channel < 3; channel++) {
      const smooth = smoothChannels[channel][cell];
      channels[channel][cell] = hasDetail
        ? lerp(smooth, sums[channel] / sums[3], detailWeights[cell])
        : smooth;
    }
  }
  return {
    channels: channels.map((channel) => blurField(channel, 1)),
    mask: createField(MASK_SIZE, (cell) => smoothstep(0, FILL.feather / cellSize, depths[cell])),
  };
}
