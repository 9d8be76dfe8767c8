import sharp from 'sharp';
import { HAIR_TEXTURE_MEAN } from '../../../src/core/hair/hairMesh';
import { smoothstep } from '../../../src/core/math';
import { createRandom } from '../../../src/core/random';
import { blurField } from '../../../src/core/raster/blur';
import { inpaintFields } from '../../../src/core/raster/field';
import { computeLuma } from '../../../src/core/raster/image';
import { convolveAlongStrands, estimateStrandAngles } from './strands';

const SOURCE_SIZE = 512;
const PALETTE_SIZE = 16;

/** Standard deviation of the log luma after normalisation, so that all styles tint alike. */
const LOG_CONTRAST = 0.19;

/** The share of broad variation, such as painted highlights, that is removed. */
const FLATTENING = 0.7;

/** Square fields in [0, 1]; `grey` is sRGB. */
export interface GreyTexture {
  size: number;
  grey: Float32Array;
  alpha: Float32Array;
}

/** Returns `field` with a mean of 0 and a standard deviation of 1 over the opaque texels. */
function standardizeField(field: Float32Array, alpha: Float32Array): Float32Array {
  const values = field.filter((_, index) => alpha[index] > 0.8);
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
  return field.map((value) => (value - mean) / Math.sqrt(variance));
}

/** Adds strands that follow the painted ones to `detail`, and frays the edges of `alpha` with them. */
function addStrands(detail: Float32Array, alpha: Float32Array, strandLength: number): void {
  const angles = estimateStrandAngles(detail, alpha);
  const noise = detail.map(createRandom(1));
  const [strands, clumps] = [noise, blurField(noise, 2, 2)].map((field) => standardizeField(convolveAlongStrands(field, angles, strandLength), alpha));
  const painted = convolveAlongStrands(detail, angles, strandLength / 6);
  const coverage = convolveAlongStrands(alpha, angles, strandLength / 3);
  detail.forEach((_, index) => {
    detail[index] = 0.72 * painted[index] + 0.58 * strands[index] + 0.36 * clumps[index];
    const edgeWeight = 4 * coverage[index] * (1 - coverage[index]);
    alpha[index] = smoothstep(0.05, 0.95, coverage[index] - 0.17 * edgeWeight * strands[index]);
  });
}

/** Returns the image at `sourcePath` without its colour, at twice its size if strands are added. */
export async function createGreyTexture(sourcePath: string, strandLength: number): Promise<GreyTexture> {
  const size = strandLength > 0 ? 2 * SOURCE_SIZE : SOURCE_SIZE;
  const pixels = await sharp(sourcePath).ensureAlpha().resize(size).raw().toBuffer();
  const alpha = Float32Array.from({ length: size ** 2 }, (_, index) => pixels[4 * index + 3] / 255);
  // The colour of nearly transparent texels is arbitrary.
  const [logLuma] = inpaintFields(
    [alpha.map((_, index) => Math.log(6 + computeLuma(pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2])))],
    alpha.map((value) => smoothstep(0.3, 0.8, value)),
  );
  const broadLuma = blurField(logLuma, size / 64, 3);
  const detail = standardizeField(logLuma.map((value, index) => value - FLATTENING * broadLuma[index]), alpha);
  if (strandLength > 0) addStrands(detail, alpha, strandLength);
  const grey = detail.map((score) => HAIR_TEXTURE_MEAN ** (1 / 2.2) * Math.exp(LOG_CONTRAST * 2.5 * Math.tanh(score / 2.5)));
  return { size, grey, alpha };
}

/** Returns a PNG with `PALETTE_SIZE` distinct texel values, which keeps it small. */
export function encodeGreyTexture({ size, grey, alpha }: GreyTexture): Promise<Buffer> {
  const alphaStepCount = 5;
  const [minGrey, meanGrey] = [0.44, HAIR_TEXTURE_MEAN ** (1 / 2.2)];
  const greyStep = (1 - minGrey) / (PALETTE_SIZE - alphaStepCount - 1);
  const bytes = new Uint8ClampedArray(2 * size ** 2);
  grey.forEach((value, index) => {
    const opacity = Math.round(alpha[index] * alphaStepCount) / alphaStepCount;
    // Filtering spreads the colour of transparent texels, so they need the mean grey too.
    bytes[2 * index] = 255 * (opacity < 1 ? 0.92 * meanGrey : minGrey + greyStep * Math.max(0, Math.round((value - minGrey) / greyStep)));
    bytes[2 * index + 1] = 255 * opacity;
  });
  return sharp(bytes, { raw: { width: size, height: size, channels: 2 } }).toColourspace('b-w').png({ compressionLevel: 9 }).toBuffer();
}
