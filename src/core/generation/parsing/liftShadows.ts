import { clamp } from '../../math';
import { computeLuma, type RgbaImage } from '../../raster/image';
import { PARSING } from './parsingParameters';

/** Pixels between the samples of the mean luma; coprime with the image's width. */
const SAMPLE_STRIDE = 97;

/** Returns a dark `image` with brighter shadows, in which the model tells hair from the background; any other as it is. */
export function liftShadows(image: RgbaImage): RgbaImage {
  const { data } = image;
  let [lumaSum, alphaSum] = [0, 1];
  for (let offset = 0; offset < data.length; offset += 4 * SAMPLE_STRIDE) {
    lumaSum += data[offset + 3] * computeLuma(data[offset], data[offset + 1], data[offset + 2]);
    alphaSum += data[offset + 3];
  }
  const { meanLuma, minGamma } = PARSING.shadowLift;
  const gamma = clamp(Math.log(meanLuma / 255) / Math.log(lumaSum / alphaSum / 255), minGamma, 1);
  if (!(gamma < 1)) return image;
  const levels = new Uint8ClampedArray(256).map((_, level) => 255 * (level / 255) ** gamma);
  const lifted = data.slice();
  for (let offset = 0; offset < data.length; offset++) lifted[offset] = levels[data[offset]];
  return { ...image, data: lifted };
}
