import sharp from 'sharp';
import { HAIR_TEXTURE_MEAN } from '../../../src/core/hair/hairMesh';

export const TEXTURE_SIZE = 512;

/** Standard deviation of the log luma after normalisation, so that all styles tint alike. */
const LOG_CONTRAST = 0.2;
/** The share of broad variation, such as painted highlights, that is removed. */
const FLATTENING = 0.6;
const BLUR_SIGMA = 10;

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns interleaved grey and alpha bytes: the image at `sourcePath` without its colour. */
export async function createGreyTexture(sourcePath: string): Promise<Uint8Array> {
  const raw = { width: TEXTURE_SIZE, height: TEXTURE_SIZE, channels: 4 } as const;
  const pixels = await sharp(sourcePath).ensureAlpha().raw().toBuffer();
  const blurred = await sharp(pixels, { raw }).blur(BLUR_SIGMA).raw().toBuffer();
  const getLogLuma = (rgba: Buffer, index: number): number => Math.log(24 + rgba[index * 4] + 2 * rgba[index * 4 + 1] + rgba[index * 4 + 2]);

  const details = Array.from({ length: TEXTURE_SIZE ** 2 }, (_, index) => getLogLuma(pixels, index) - FLATTENING * getLogLuma(blurred, index));
  const opaqueDetails = details.filter((_, index) => pixels[index * 4 + 3] > 200);
  const mean = computeMean(opaqueDetails);
  const deviation = Math.sqrt(computeMean(opaqueDetails.map((value) => (value - mean) ** 2)));
  const meanGrey = 255 * HAIR_TEXTURE_MEAN ** (1 / 2.2);

  return Uint8Array.from(
    details.flatMap((detail, index) => {
      const alpha = pixels[index * 4 + 3];
      // The colour of nearly transparent texels is arbitrary, and filtering would spread it.
      const score = 2.5 * Math.tanh((detail - mean) / deviation / 2.5) * Math.min(1, alpha / 160);
      return [Math.round(meanGrey * Math.exp(LOG_CONTRAST * score)), alpha];
    }),
  );
}
