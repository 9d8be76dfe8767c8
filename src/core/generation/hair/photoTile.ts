import { applyRamp, clamp, lerp } from '../../math';
import { HAIR_TILE_SIZE } from '../../mesh/ownHairMesh';
import { blurField } from '../../raster/blur';
import { sampleField } from '../../raster/field';
import { blendPixels, packPixel, samplePixels } from '../../raster/packedPixels';
import type { ParsedPhoto } from '../parsing/parsedPhoto';
import type { CoverBounds } from './coverBounds';
import type { HairContext } from './hairContext';
import { HAIR } from './hairParameters';
import { COLOR_GRID_SIZE, estimateLocalColors, type PixelReader } from './localColors';
import { createBlockReader } from './photoReader';
import { reflectTile } from './reflectTile';
import { getViewY, GRID_SIZE } from './viewGrid';

const { matte: MATTE } = HAIR;

/** Texels per side of a block, within which the local colours are constant. */
const BLOCK_SIZE = 4;

export interface PhotoTile {
  /** Packed pixels of the cover, extended past its outline without the background's colour. */
  colors: Int32Array;
  matte: Uint8Array;
}

/** What is known about a block near the cover's outline. */
interface EdgeEstimate {
  /** Packed pixels. */
  foreground: number;
  background: number;
  /** How far a pixel's colour is trusted over the mask, in [0, 1]. */
  trust: number;
  /** The variance of the background's colour. */
  variance: number;
  /** How fully the background's colour is removed, in [0, 1]. */
  spillWeight: number;
  /** 1 if skin lies behind the cover. The skin shows in the portrait too, so its colour need not be removed. */
  skinWeight: number;
}

/** Writes the opacity of `pixel`, which is its position between the two local colours, and its pure colour. */
function unmixPixel(
  tile: PhotoTile,
  texel: number,
  pixel: number,
  probability: number,
  estimate: EdgeEstimate,
): void {
  const { foreground, background } = estimate;
  const redContrast = (foreground & 255) - (background & 255);
  const greenContrast = ((foreground >> 8) & 255) - ((background >> 8) & 255);
  const blueContrast = ((foreground >> 16) & 255) - ((background >> 16) & 255);
  const red = (pixel & 255) - (background & 255);
  const green = ((pixel >> 8) & 255) - ((background >> 8) & 255);
  const blue = ((pixel >> 16) & 255) - ((background >> 16) & 255);
  const squaredContrast =
    1 + redContrast * redContrast + greenContrast * greenContrast + blueContrast * blueContrast;
  const ratio = (redContrast * red + greenContrast * green + blueContrast * blue) / squaredContrast;
  const residual = (red * red + green * green + blue * blue) / squaredContrast - ratio * ratio;
  const confidence =
    estimate.trust * applyRamp(MATTE.errorRamp, residual + estimate.variance / squaredContrast);
  const alpha = lerp(
    applyRamp(MATTE.maskRamp, probability),
    applyRamp(MATTE.colorRamp, ratio),
    confidence,
  );
  const spill = clamp(1 - ratio, 0, 1 + MATTE.opaqueSpill - alpha) * estimate.spillWeight;
  const color = packPixel(
    (pixel & 255) + spill * redContrast,
    ((pixel >> 8) & 255) + spill * greenContrast,
    ((pixel >> 16) & 255) + spill * blueContrast,
  );
  tile.matte[texel] = 255 * alpha;
  tile.colors[texel] = blendPixels(
    blendPixels(foreground, color, (256 * alpha * alpha) | 0),
    pixel,
    (256 * estimate.skinWeight * applyRamp(MATTE.skin.alphaRamp, alpha)) | 0,
  );
}

function computeTrust(
  { regions: { exposed }, roughness }: HairContext,
  column: number,
  row: number,
  distance: number,
): number {
  // What stands off a smooth outline is more often a dark detail of the background than a wisp.
  const wispScale = lerp(MATTE.smoothWispScale, 1, applyRamp(MATTE.roughnessRamp, roughness));
  // Brows and shadows resemble hair, so colour alone adds none over the person.
  return (
    applyRamp(MATTE.exposureRamp, sampleField(exposed, GRID_SIZE, column, row)) *
    applyRamp(MATTE.outerTrustRamp, -distance / wispScale) *
    applyRamp(MATTE.innerTrustRamp, distance)
  );
}

function computeSkinWeight({ body, regions }: HairContext, column: number, row: number): number {
  const inset = Math.min(
    sampleField(body.distances, GRID_SIZE, column, row),
    -sampleField(regions.backgroundDistances, GRID_SIZE, column, row) - MATTE.clearDistance,
  );
  return applyRamp(MATTE.skin.insetRamp, inset) * applyRamp(MATTE.skin.yRamp, getViewY(row));
}

/** Cuts the cover out of the photo, at a finer resolution than the masks have. */
export function cutOutCover(
  context: HairContext,
  parsed: ParsedPhoto,
  bounds: CoverBounds,
): PhotoTile {
  const { cover, coverDistances, pictureDistances } = context.regions;
  const readBlock = createBlockReader(context, parsed);
  const [block, singlePixel] = [new Int32Array(BLOCK_SIZE ** 2), new Int32Array(1)];
  const readPixel: PixelReader = (column, row) => {
    readBlock(singlePixel, column, row, 0);
    return singlePixel[0];
  };
  const getDistance = (column: number, row: number): number =>
    sampleField(coverDistances, GRID_SIZE, column, row);
  const isValid = (column: number, row: number): boolean =>
    sampleField(pictureDistances, GRID_SIZE, column, row) > HAIR.completion.inset / 2;
  const foregrounds = estimateLocalColors(
    readPixel,
    bounds,
    (column, row) =>
      applyRamp(MATTE.solidRamp, getDistance(column, row)) * Number(isValid(column, row)),
  );
  const backgrounds = estimateLocalColors(readPixel, bounds, (column, row) =>
    Number(getDistance(column, row) < -MATTE.clearDistance && isValid(column, row)),
  );
  const variances = blurField(backgrounds.variances, 2);

  const tile = {
    colors: new Int32Array(HAIR_TILE_SIZE ** 2),
    matte: new Uint8Array(HAIR_TILE_SIZE ** 2),
  };
  const estimate = {
    foreground: 0,
    background: 0,
    trust: 0.5,
    variance: 0.5,
    spillWeight: 0.5,
    skinWeight: 0.5,
  };
  const step = bounds.size / HAIR_TILE_SIZE;
  const getColorPosition = (index: number): number =>
    clamp((index * COLOR_GRID_SIZE) / HAIR_TILE_SIZE - 0.5, 0, COLOR_GRID_SIZE - 1.01);

  function cutOutBlock(left: number, top: number): void {
    const centerColumn = bounds.left + (left + BLOCK_SIZE / 2) * step;
    const centerRow = bounds.top + (top + BLOCK_SIZE / 2) * step;
    const distance = getDistance(centerColumn, centerRow);
    const colorX = getColorPosition(left + BLOCK_SIZE / 2);
    const colorY = getColorPosition(top + BLOCK_SIZE / 2);
    const isVisible = distance > -MATTE.wispDistance && isValid(centerColumn, centerRow);
    const isOpaque = isVisible && distance > MATTE.innerTrustRamp[0];
    const isEdge = isVisible && !isOpaque;
    estimate.foreground = samplePixels(
      foregrounds.means,
      COLOR_GRID_SIZE,
      (256 * colorX) | 0,
      (256 * colorY) | 0,
    );
    if (isEdge) {
      estimate.background = samplePixels(
        backgrounds.means,
        COLOR_GRID_SIZE,
        (256 * colorX) | 0,
        (256 * colorY) | 0,
      );
      estimate.trust = computeTrust(context, centerColumn, centerRow, distance);
      estimate.variance =
        MATTE.noiseVariance +
        MATTE.varianceGain * sampleField(variances, COLOR_GRID_SIZE, colorX, colorY);
      estimate.spillWeight = applyRamp(MATTE.innerTrustRamp, distance);
      estimate.skinWeight = computeSkinWeight(context, centerColumn, centerRow);
    }
    const firstColumn = bounds.left + (left + 0.5) * step;
    const firstRow = bounds.top + (top + 0.5) * step;
    if (isVisible) readBlock(block, firstColumn, firstRow, step);
    for (let y = 0, index = 0; y < BLOCK_SIZE; y++) {
      for (
        let x = 0, texel = (top + y) * HAIR_TILE_SIZE + left;
        x < BLOCK_SIZE;
        x++, texel++, index++
      ) {
        if (isEdge) {
          const probability = sampleField(
            cover,
            GRID_SIZE,
            firstColumn + x * step,
            firstRow + y * step,
          );
          unmixPixel(tile, texel, block[index], probability, estimate);
        } else {
          tile.colors[texel] = isOpaque ? block[index] : estimate.foreground;
          tile.matte[texel] = isOpaque ? 255 : 0;
        }
      }
    }
  }

  for (let top = 0; top < HAIR_TILE_SIZE; top += BLOCK_SIZE) {
    for (let left = 0; left < HAIR_TILE_SIZE; left += BLOCK_SIZE) cutOutBlock(left, top);
  }
  reflectTile(tile.colors, tile.matte, context.regions, bounds);
  return tile;
}
