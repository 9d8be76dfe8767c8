import { clamp, lerp, smoothstep } from '../../math';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { inpaintFields, sampleField } from '../../raster/field';
import { packPixel, samplePixels, viewPackedPixels } from '../../raster/packedPixels';
import { mapCropToFrame, type ParsedPhoto } from '../parsing/parsedPhoto';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { CELLS_PER_UNIT, GRID_SIZE } from './viewGrid';

const { matte: MATTE } = HAIR;
const COLOR_GRID_SIZE = 64;

/** A rectangle of the view grid, in cells. The photo tile shows the square of `size` at its corner. */
export interface CoverBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
  size: number;
}

export interface PhotoTile {
  /** Packed pixels of the cover, extended past its outline without the background's colour. */
  colors: Int32Array;
  matte: Uint8Array;
}

/** Returns the packed pixel of the photo at a position in the view grid. */
type PixelReader = (column: number, row: number) => number;

export function findCoverBounds({ regions: { cover } }: HairContext): CoverBounds {
  let [left, top, right, bottom] = [GRID_SIZE, GRID_SIZE, 0, 0];
  const margin = MATTE.wispDistance * CELLS_PER_UNIT;
  for (let cell = 0; cell < cover.length; cell++) {
    if (cover[cell] < 0.3) continue;
    const [column, row] = [cell % GRID_SIZE, Math.floor(cell / GRID_SIZE)];
    left = Math.min(left, column - margin);
    top = Math.min(top, row - margin);
    right = Math.max(right, column + margin);
    bottom = Math.max(bottom, row + margin);
  }
  return { left, top, right, bottom, size: Math.max(right - left, bottom - top) };
}

/** Reads the crop where it has pixels, since it is sharper than the frame. */
function createPixelReader(
  { locateInPhoto }: HairContext,
  { photo, frameImage }: ParsedPhoto,
): PixelReader {
  const [cropPixels, framePixels] = [photo, frameImage].map(({ data }) => viewPackedPixels(data));
  const [cropSize, frameSize] = [photo.width, frameImage.width];
  return (column, row) => {
    const { x, y } = locateInPhoto(column, row);
    const isInCrop = x > 0.002 && x < 0.998 && y > 0.002 && y < 0.998;
    const size = isInCrop ? cropSize : frameSize;
    return samplePixels(
      isInCrop ? cropPixels : framePixels,
      size,
      ((isInCrop ? x : mapCropToFrame(x)) * size * 256 - 128) | 0,
      ((isInCrop ? y : mapCropToFrame(y)) * size * 256 - 128) | 0,
    );
  };
}

/** Returns a coarse image of the colours that `getWeight` selects, interpolated between them. */
function estimateColors(
  readPixel: PixelReader,
  { left, top, size }: CoverBounds,
  getWeight: (column: number, row: number) => number,
): Int32Array {
  const [red, green, blue, weights] = [0, 1, 2, 3].map(
    () => new Float32Array(COLOR_GRID_SIZE ** 2),
  );
  const tapCount = 3 * COLOR_GRID_SIZE;
  for (let tapY = 0; tapY < tapCount; tapY++) {
    for (let tapX = 0; tapX < tapCount; tapX++) {
      const column = left + ((tapX + 0.5) * size) / tapCount;
      const row = top + ((tapY + 0.5) * size) / tapCount;
      const weight = getWeight(column, row);
      if (weight <= 0) continue;
      const pixel = readPixel(column, row);
      const cell = ((tapY / 3) | 0) * COLOR_GRID_SIZE + ((tapX / 3) | 0);
      const ratio = weight / (weights[cell] += weight);
      red[cell] += ((pixel & 255) - red[cell]) * ratio;
      green[cell] += (((pixel >> 8) & 255) - green[cell]) * ratio;
      blue[cell] += (((pixel >> 16) & 255) - blue[cell]) * ratio;
    }
  }
  const filled = inpaintFields(
    [red, green, blue],
    weights.map((sum) => Math.min(1, sum / 5)),
  );
  return new Int32Array(weights.length).map((_, cell) =>
    packPixel(filled[0][cell], filled[1][cell], filled[2][cell]),
  );
}

/**
 * Cuts the cover out of the photo. Near its outline, a pixel's opacity is its position between the
 * local colours of the cover and of its surroundings, whose share is then removed from it.
 */
export function cutOutCover(
  context: HairContext,
  parsed: ParsedPhoto,
  bounds: CoverBounds,
): PhotoTile {
  const { cover, coverDistances, exposed, valid } = context.regions;
  const readPixel = createPixelReader(context, parsed);
  const foregrounds = estimateColors(readPixel, bounds, (column, row) =>
    smoothstep(0, MATTE.solidDistance, sampleField(coverDistances, GRID_SIZE, column, row)),
  );
  const backgrounds = estimateColors(readPixel, bounds, (column, row) =>
    sampleField(coverDistances, GRID_SIZE, column, row) < -MATTE.clearDistance
      ? Math.floor(sampleField(valid, GRID_SIZE, column, row) + 0.01)
      : 0,
  );

  const colors = new Int32Array(HAIR_TILE_SIZE ** 2);
  const matte = new Uint8Array(colors.length);
  const step = bounds.size / HAIR_TILE_SIZE;
  const getColorPosition = (index: number): number =>
    clamp(
      ((index + 0.5) * COLOR_GRID_SIZE * 256) / HAIR_TILE_SIZE - 128,
      0,
      (COLOR_GRID_SIZE - 1) * 256 - 1,
    ) | 0;
  for (let texelY = 0, texel = 0; texelY < HAIR_TILE_SIZE; texelY++) {
    const row = bounds.top + (texelY + 0.5) * step;
    const colorY = getColorPosition(texelY);
    for (let texelX = 0; texelX < HAIR_TILE_SIZE; texelX++, texel++) {
      const column = bounds.left + (texelX + 0.5) * step;
      const distance = sampleField(coverDistances, GRID_SIZE, column, row);
      if (distance > MATTE.opaqueDistance) {
        colors[texel] = readPixel(column, row);
        matte[texel] = 255;
        continue;
      }
      const colorX = getColorPosition(texelX);
      const foreground = (colors[texel] = samplePixels(
        foregrounds,
        COLOR_GRID_SIZE,
        colorX,
        colorY,
      ));
      if (distance < -MATTE.wispDistance) continue;
      const probability = sampleField(cover, GRID_SIZE, column, row);
      const coarseAlpha = smoothstep(0.2, 0.8, probability);
      if (sampleField(valid, GRID_SIZE, column, row) < 0.99) {
        matte[texel] = 255 * coarseAlpha;
        continue;
      }

      const pixel = readPixel(column, row);
      const background = samplePixels(backgrounds, COLOR_GRID_SIZE, colorX, colorY);
      let [squaredContrast, projection, squaredOffset] = [1, 0, 0];
      for (let shift = 0; shift < 24; shift += 8) {
        const base = (background >> shift) & 255;
        const contrast = ((foreground >> shift) & 255) - base;
        const offset = ((pixel >> shift) & 255) - base;
        squaredContrast += contrast * contrast;
        projection += contrast * offset;
        squaredOffset += offset * offset;
      }
      const ratio = projection / squaredContrast;
      const residual = (squaredOffset - ratio * projection) / squaredContrast;
      // Brows and shadows resemble hair, so colour alone adds none over the person.
      const exposure = sampleField(exposed, GRID_SIZE, column, row);
      const confidence =
        smoothstep(MATTE.minContrast ** 2, MATTE.fullContrast ** 2, squaredContrast) *
        smoothstep(MATTE.maxResidual, 0, residual) *
        smoothstep(1, 0.8, exposure) *
        smoothstep(-MATTE.wispDistance, -MATTE.wispDistance / 3, distance) *
        smoothstep(MATTE.opaqueDistance, MATTE.opaqueDistance / 3, distance);
      const alpha = lerp(coarseAlpha, smoothstep(0.1, 0.9, ratio), confidence);
      matte[texel] = 255 * alpha;

      const spill =
        clamp(1 - ratio, 0, 1) *
        smoothstep(MATTE.opaqueDistance, MATTE.solidDistance / 2, distance);
      const detailWeight = smoothstep(0.2, 0.9, alpha);
      let color = 0xff << 24;
      for (let shift = 0; shift < 24; shift += 8) {
        const mean = (foreground >> shift) & 255;
        const unmixed =
          ((pixel >> shift) & 255) +
          Math.min(spill, 1.15 - alpha) * (mean - ((background >> shift) & 255));
        color |= clamp(lerp(mean, unmixed, detailWeight), 0, 255) << shift;
      }
      colors[texel] = color;
    }
  }
  return { colors, matte };
}
