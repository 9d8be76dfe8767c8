import type { HeadAsset } from '../../mesh/headAsset';
import { sampleField } from '../../raster/field';
import type { RgbaImage } from '../../raster/image';
import { mapCropToFrame, type ParsedPhoto } from '../parsing/parsedPhoto';
import type { FaceShape } from '../shape/faceShape';
import type { FittedHead } from '../shape/fitShape';
import { isFaceSegmented } from '../shape/silhouetteRays';
import { estimateBalanceGains } from './balanceGains';
import { LIGHT } from './lightParameters';
import { estimateToneCorrection, type ToneCorrection } from './toneCorrection';

/** Pixels between samples of the gain, which is linear in between. */
const RUN_LENGTH = 16;

/** A smaller relative change is not visible. */
const MIN_GAIN_CHANGE = 0.01;

/** `mapToFrame` converts a normalised coordinate of `image` to one of the portrait frame. */
function correctImage(
  image: RgbaImage,
  { haze, gains }: ToneCorrection,
  balanceGains: Float32Array[] | null,
  mapToFrame: (coordinate: number) => number,
): RgbaImage {
  const { width, height } = image;
  const {
    shoulderValue,
    balance: { gridSize },
  } = LIGHT;
  const data = image.data.slice();
  const getGain = (channel: number, column: number, row: number): number =>
    gains[channel] *
    (balanceGains
      ? sampleField(
          balanceGains[channel],
          gridSize,
          mapToFrame(column / width) * gridSize - 0.5,
          mapToFrame(row / height) * gridSize - 0.5,
        )
      : 1);
  for (let row = 0; row < height; row++) {
    for (let channel = 0; channel < 3; channel++) {
      let gain = getGain(channel, 0, row);
      for (let column = 0; column < width; column += RUN_LENGTH) {
        const gainStep = (getGain(channel, column + RUN_LENGTH, row) - gain) / RUN_LENGTH;
        const shoulderSlope =
          (255 - shoulderValue) /
          Math.max(255 - shoulderValue, (255 - haze) * gain - shoulderValue);
        const end = (row * width + Math.min(width, column + RUN_LENGTH)) * 4;
        for (let offset = (row * width + column) * 4 + channel; offset < end; offset += 4) {
          const value = (data[offset] - haze) * gain;
          data[offset] =
            ((value > shoulderValue
              ? shoulderValue + (value - shoulderValue) * shoulderSlope
              : value) +
              0.5) |
            0;
          gain += gainStep;
        }
      }
    }
  }
  return { data, width, height };
}

/** Returns `parsed` with less colour cast, haze, darkness and one-sided light. Drawings stay as they are. */
export function correctLight(
  asset: HeadAsset,
  parsed: ParsedPhoto,
  shape: FaceShape,
  head: FittedHead,
): ParsedPhoto {
  if (!isFaceSegmented(parsed.masks, shape)) return parsed;
  const tone = estimateToneCorrection(parsed, shape);
  const balanceGains = estimateBalanceGains(asset, parsed, shape, head);
  if (!balanceGains && tone.gains.every((gain) => Math.abs(gain - 1) < MIN_GAIN_CHANGE))
    return parsed;
  return {
    ...parsed,
    photo: correctImage(parsed.photo, tone, balanceGains, mapCropToFrame),
    frameImage: correctImage(parsed.frameImage, tone, balanceGains, (coordinate) => coordinate),
  };
}
