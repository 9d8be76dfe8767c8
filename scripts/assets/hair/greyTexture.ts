import sharp from 'sharp';
import { HAIR_TEXTURE_MEAN } from '../../../src/core/hair/hairMesh';
import { smoothstep } from '../../../src/core/math';

import { blurField } from '../../../src/core/raster/blur';
import { inpaintFields } from '../../../src/core/raster/field';
import { computeLuma } from '../../../src/core/raster/image';
import { rasterizeMesh } from '../../../src/core/raster/rasterize';
import type { TriangleMesh } from '../makehuman/triangulate';
import { addStrands, standardizeField, type StrandOptions } from './strands';

const TEXTURE_SIZE = 1024;
const PALETTE_SIZE = 16;
const SEAM_PADDING = 18;

/** Standard deviation of the log luma after normalisation, so that all styles tint alike. */
const LOG_CONTRAST = 0.165;

/** The share of broad variation, such as painted highlights, that is removed. */
const FLATTENING = 0.7;

/** Square fields in [0, 1]; `grey` is sRGB. */
export interface GreyTexture {
  size: number;
  grey: Float32Array;
  alpha: Float32Array;
}

/** Extends `alpha` past the UV islands of `mesh`, in place, so that mipmaps open no seam. */
function padSeams(alpha: Float32Array, { uvs, indices }: TriangleMesh): void {
  const points = uvs.map((value) => value * TEXTURE_SIZE - 0.5);
  const islands = new Float32Array(alpha.length);
  rasterizeMesh({ points, indices, attributes: points }, TEXTURE_SIZE, TEXTURE_SIZE, (start, end) =>
    islands.fill(1, start, end),
  );
  const [weights, sums] = [islands, islands.map((weight, index) => weight * alpha[index])].map(
    (field) => blurField(field, SEAM_PADDING),
  );
  islands.forEach((isInside, index) => {
    if (!isInside) alpha[index] = weights[index] > 0.001 ? sums[index] / weights[index] : 0;
  });
}

/** Returns the image at `sourcePath` without its colour, enlarged and with finer strands. */
export async function createGreyTexture(
  sourcePath: string,
  mesh: TriangleMesh,
  strands: StrandOptions,
): Promise<GreyTexture> {
  const size = TEXTURE_SIZE;
  const pixels = await sharp(sourcePath).ensureAlpha().resize(size).raw().toBuffer();
  const alpha = Float32Array.from({ length: size ** 2 }, (_, index) => pixels[4 * index + 3] / 255);
  // The colour of nearly transparent texels is arbitrary.
  const [logLuma] = inpaintFields(
    [
      alpha.map((_, index) =>
        Math.log(6 + computeLuma(pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2])),
      ),
    ],
    alpha.map((value) => smoothstep(0.3, 0.8, value)),
  );
  const broadLuma = blurField(logLuma, size / 64, 3);
  const detail = standardizeField(
    logLuma.map((value, index) => value - FLATTENING * broadLuma[index]),
    alpha,
  );
  padSeams(alpha, mesh);
  addStrands(detail, alpha, strands);
  const grey = detail.map(
    (score) =>
      HAIR_TEXTURE_MEAN ** (1 / 2.2) * Math.exp(LOG_CONTRAST * 2.5 * Math.tanh(score / 2.5)),
  );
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
    bytes[2 * index] =
      255 *
      (opacity < 1
        ? 0.92 * meanGrey
        : minGrey + greyStep * Math.max(0, Math.round((value - minGrey) / greyStep)));
    bytes[2 * index + 1] = 255 * opacity;
  });
  return sharp(bytes, { raw: { width: size, height: size, channels: 2 } })
    .toColourspace('b-w')
    .png({ compressionLevel: 9 })
    .toBuffer();
}
