import { ATLAS_SIZE } from '../../../constants/headSpace';
import { sampleFrame } from '../parsing/viewFrame';
import { smoothstep } from '../../math';
import type { PhotoCamera } from '../camera/photoCamera';
import type { RgbaImage } from '../../raster/image';
import {
  blendPixels,
  packPixel,
  samplePixels,
  scalePixel,
  viewPackedPixels,
} from '../../raster/packedPixels';
import type { SpanShader } from '../../raster/rasterize';
import type { Atlas } from './atlas';
import { TILE_MASK, TILE_SIZE } from './detailTiles';

/** Offsets within the attributes of one vertex. Colours take three values. */
export const ATTRIBUTE = {
  viewX: 0,
  viewY: 1,
  photoWeight: 2,
  gain: 3,
  skinColor: 4,
  skinContrast: 7,
  hairColor: 8,
  hairCoverage: 11,
  strandColumn: 12,
  strandRow: 13,
} as const;

export const ATTRIBUTE_COUNT = 14;

/** Added to the hair colour before the strands modulate it, so that black hair shows them too. */
const STRAND_SHEEN = 14;

/** Up to this `hairCoverage` the hair only casts a shadow on the skin; above it, strands cover it. */
export const SHADOW_COVERAGE = 0.3;
const SHADOW_OPACITY = 0.45;
const SHADOW_PIXEL = packPixel(22, 8, 4);

/** Texels between samples of a photo mask: about one cell of the frame on the face. */
const MASK_STRIDE = 6;

/** Paints both atlases with the interpolated skin colour, modulated by `tile`. */
export function createSkinLayer({ pixels }: Atlas, tile: Float32Array): SpanShader {
  return (start, end, values, steps) => {
    const { skinColor, skinContrast } = ATTRIBUTE;
    const rowStart = ((start / ATLAS_SIZE) & TILE_MASK) * TILE_SIZE;
    for (let texel = start, step = 0; texel < end; texel++, step++) {
      const factor = 1 + values[skinContrast] * tile[rowStart + (texel & TILE_MASK)];
      pixels[texel] = packPixel(
        (values[skinColor] + steps[skinColor] * step) * factor,
        (values[skinColor + 1] + steps[skinColor + 1] * step) * factor,
        (values[skinColor + 2] + steps[skinColor + 2] * step) * factor,
      );
    }
  };
}

/** Paints the own-hair atlas with the strands of `tile`. The darkest ones cross the hairline. */
export function createStrandLayer(
  { pixels: ownHair }: Atlas,
  tile: Float32Array,
  contrast: number,
): SpanShader {
  return (start, end, values, steps) => {
    const { hairColor, hairCoverage, strandColumn, strandRow } = ATTRIBUTE;
    if (values[hairCoverage] === 0 && steps[hairCoverage] === 0) return;
    for (let texel = start, step = 0; texel < end; texel++, step++) {
      const column = values[strandColumn] + steps[strandColumn] * step;
      const rowStart = ((values[strandRow] + steps[strandRow] * step) & TILE_MASK) * TILE_SIZE;
      const left = tile[rowStart + (column & TILE_MASK)];
      const right = tile[rowStart + ((column + 1) & TILE_MASK)];
      const strand = left + (right - left) * (column - (column | 0));
      const factor = 1 + strand * contrast;
      const sheen = STRAND_SHEEN * strand * contrast;
      const pixel = packPixel(
        (values[hairColor] + steps[hairColor] * step) * factor + sheen,
        (values[hairColor + 1] + steps[hairColor + 1] * step) * factor + sheen,
        (values[hairColor + 2] + steps[hairColor + 2] * step) * factor + sheen,
      );
      const coverage = values[hairCoverage] + steps[hairCoverage] * step;
      if (coverage > 0.99) {
        ownHair[texel] = pixel;
        continue;
      }
      const hairline = Math.max(0, coverage - SHADOW_COVERAGE) / (1 - SHADOW_COVERAGE);
      const weight = smoothstep(0.05, 0.95, hairline - 0.8 * strand * hairline * (1 - hairline));
      const shadow = Math.min(1, coverage / SHADOW_COVERAGE) * SHADOW_OPACITY;
      const shaded = blendPixels(ownHair[texel], SHADOW_PIXEL, (shadow * 256) | 0);
      ownHair[texel] = blendPixels(shaded, pixel, (weight * 256) | 0);
    }
  };
}

/** Returns the photo's weight, from 0 to 256, at texel `step` of a span. */
function computeBlendWeight(
  mask: Float32Array,
  values: Float64Array,
  steps: Float64Array,
  step: number,
): number {
  const { viewX, viewY, photoWeight } = ATTRIBUTE;
  const maskValue = sampleFrame(
    mask,
    values[viewX] + steps[viewX] * step,
    values[viewY] + steps[viewY] * step,
  );
  return 256 * (values[photoWeight] + steps[photoWeight] * step) * maskValue;
}

/** Blends the photo over the pixels of each of `targets`, weighted by its mask in the frame. */
export function createPhotoLayers(
  photo: RgbaImage,
  { origin, axisX }: PhotoCamera,
  targets: { pixels: Int32Array; mask: Float32Array }[],
): SpanShader[] {
  const source = viewPackedPixels(photo.data);
  const size = photo.width;
  const spanPixels = new Int32Array(ATLAS_SIZE);
  const sampleSpan: SpanShader = (start, end, values, steps) => {
    const { viewX, viewY, photoWeight } = ATTRIBUTE;
    if (values[photoWeight] === 0 && steps[photoWeight] === 0) return;
    // Fixed point, in 1/256 of a pixel.
    const x = (origin.x + axisX.x * values[viewX] + axisX.y * values[viewY]) * size * 256 - 128;
    const y = (origin.y + axisX.y * values[viewX] - axisX.x * values[viewY]) * size * 256 - 128;
    const stepX = (axisX.x * steps[viewX] + axisX.y * steps[viewY]) * size * 256;
    const stepY = (axisX.y * steps[viewX] - axisX.x * steps[viewY]) * size * 256;
    for (let step = 0; step < end - start; step++) {
      spanPixels[step] = samplePixels(source, size, (x + stepX * step) | 0, (y + stepY * step) | 0);
    }
  };
  const correctSpan: SpanShader = (start, end, values, steps) => {
    const { photoWeight, gain } = ATTRIBUTE;
    if (values[photoWeight] === 0 && steps[photoWeight] === 0) return;
    if (Math.abs(values[gain] - 1) + Math.abs(steps[gain]) * (end - start) < 1 / 256) return;
    for (let step = 0; step < end - start; step++) {
      spanPixels[step] = scalePixel(spanPixels[step], values[gain] + steps[gain] * step);
    }
  };
  const blendShaders = targets.map(
    ({ pixels, mask }): SpanShader =>
      (start, end, values, steps) => {
        const { photoWeight } = ATTRIBUTE;
        if (values[photoWeight] === 0 && steps[photoWeight] === 0) return;
        let weight = computeBlendWeight(mask, values, steps, 0);
        for (let step = 0; step < end - start;) {
          const endStep = Math.min(end - start, step + MASK_STRIDE);
          const weightStep =
            (computeBlendWeight(mask, values, steps, endStep) - weight) / (endStep - step);
          for (; step < endStep; step++, weight += weightStep) {
            if (weight >= 255) pixels[start + step] = spanPixels[step];
            else if (weight >= 1)
              pixels[start + step] = blendPixels(
                pixels[start + step],
                spanPixels[step],
                weight | 0,
              );
          }
        }
      },
  );
  return [sampleSpan, correctSpan, ...blendShaders];
}
