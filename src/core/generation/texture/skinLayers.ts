import { ATLAS_SIZE } from '../../../constants/headSpace';
import { clamp } from '../../math';
import { createField } from '../../raster/field';
import type { RgbaImage } from '../../raster/image';
import { packPixel, samplePixels, viewPackedPixels } from '../../raster/packedPixels';
import type { SpanShader } from '../../raster/rasterize';
import { TILE_MASK, TILE_SIZE, type DetailTiles } from './detailTiles';
import type { PhotoWeights } from './photoWeights';
import type { SkinFill } from './skinFill';
import { getMirrorCell, SKIN_GRID_SIZE, TEXELS_PER_CELL } from './skinGrid';

/** Offsets within the attributes of one vertex. `exposure` is 0 in an eyelid's fold and behind the head. */
export const SKIN_ATTRIBUTE = {
  photoX: 0,
  photoY: 1,
  tileColumn: 2,
  tileRow: 3,
  exposure: 4,
  shade: 5,
  count: 6,
};

const SHADE_SCALE = 170;

/** What each texel of the atlas's top square shows. */
export interface SkinTexels {
  /** Packed pixels of the photo, with the exposure from 1 to 255 as their alpha; 0 off the skin. */
  photoPixels: Int32Array;
  tileCells: Uint16Array;
  /** The fill's brightness, in units of 1 / `SHADE_SCALE`. */
  shades: Uint8Array;
}

/** Returns the shader that writes `texels` from the attributes of `SKIN_ATTRIBUTE`. */
export function createProjectionLayer(
  photo: RgbaImage,
  { photoPixels, tileCells, shades }: SkinTexels,
): SpanShader {
  const { photoX, photoY, tileColumn, tileRow, exposure, shade } = SKIN_ATTRIBUTE;
  const source = viewPackedPixels(photo.data);
  const size = photo.width;
  // Fixed point, in 1/256 of a pixel.
  const scale = size * 256;
  return (start, end, values, steps) => {
    const x = values[photoX] * scale - 128;
    const stepX = steps[photoX] * scale;
    const y = values[photoY] * scale - 128;
    const stepY = steps[photoY] * scale;
    const alpha = 1.5 + 254 * values[exposure];
    const alphaStep = 254 * steps[exposure];
    const isExposed = values[exposure] > 0 || alphaStep !== 0;
    for (let texel = start, step = 0; texel < end; texel++, step++) {
      const pixel = isExposed
        ? samplePixels(source, size, (x + stepX * step) | 0, (y + stepY * step) | 0)
        : 0;
      photoPixels[texel] = (pixel & 0xffffff) | ((alpha + alphaStep * step) << 24);
      shades[texel] = SHADE_SCALE * (values[shade] + steps[shade] * step);
      tileCells[texel] =
        ((values[tileRow] + steps[tileRow] * step) & TILE_MASK) * TILE_SIZE +
        ((values[tileColumn] + steps[tileColumn] * step) & TILE_MASK);
    }
  };
}

/** Fields of the skin grid. */
export interface SkinLayers {
  weights: PhotoWeights;
  fill: SkinFill;
  edgeLight: Float32Array[];
}

/** Offsets within the coefficients of one cell. Colours and gains take three values. */
const COEFFICIENT = {
  ownGain: 0,
  mirrorGain: 3,
  fill: 6,
  photoShare: 9,
  contrast: 10,
  beard: 11,
  count: 12,
};

function listCoefficients({
  weights: { own, mirror },
  fill,
  edgeLight,
}: SkinLayers): Float32Array[] {
  const photoShares = createField(SKIN_GRID_SIZE, (cell) => Math.min(1, own[cell] + mirror[cell]));
  return [
    ...edgeLight.map((light) => createField(SKIN_GRID_SIZE, (cell) => own[cell] / light[cell])),
    ...edgeLight.map((light, channel) =>
      createField(SKIN_GRID_SIZE, (cell) => {
        const mirrorCell = getMirrorCell(cell);
        const colors = fill.colors[channel];
        return (mirror[cell] * (colors[cell] + 1)) / ((colors[mirrorCell] + 1) * light[mirrorCell]);
      }),
    ),
    ...fill.colors,
    photoShares,
    // The fill's detail makes up the variance that the faded photo lacks.
    createField(
      SKIN_GRID_SIZE,
      (cell) => fill.contrasts[cell] * Math.sqrt(1 - photoShares[cell] ** 2),
    ),
    fill.beardWeights,
  ];
}

/** Writes the values of `fields` at the fractional row `gridY` to `rowValues`, interleaved. */
function interpolateRow(fields: Float32Array[], gridY: number, rowValues: Float64Array): void {
  const start = (gridY | 0) * SKIN_GRID_SIZE;
  const ratio = gridY % 1;
  for (let index = 0; index < fields.length; index++) {
    const field = fields[index];
    for (
      let cell = start, offset = index;
      offset < rowValues.length;
      cell++, offset += fields.length
    )
      rowValues[offset] = field[cell] + (field[cell + SKIN_GRID_SIZE] - field[cell]) * ratio;
  }
}

/** Writes to `pixels` the weighted sum of the photo, its mirror image and the detailed fill. */
export function composeSkin(
  pixels: Int32Array,
  { photoPixels, tileCells, shades }: SkinTexels,
  layers: SkinLayers,
  tiles: DetailTiles,
): void {
  const { ownGain, mirrorGain, fill, photoShare, contrast, beard, count } = COEFFICIENT;
  const fields = listCoefficients(layers);
  const values = new Float64Array(count);
  const steps = new Float64Array(count);
  const lastCell = SKIN_GRID_SIZE - 1;
  const rowValues = new Float64Array(count * SKIN_GRID_SIZE);
  const { skin: skinTile, beard: beardTile } = tiles;
  for (let row = 0; row < ATLAS_SIZE; row++) {
    const rowStart = row * ATLAS_SIZE;
    interpolateRow(fields, clamp((row + 0.5) / TEXELS_PER_CELL - 0.5, 0, lastCell - 1), rowValues);
    // Each run of texels lies between the centres of two cells.
    for (let column = -1; column <= lastCell; column++) {
      const start = rowStart + Math.max(0, column * TEXELS_PER_CELL + TEXELS_PER_CELL / 2);
      const end =
        rowStart + Math.min(ATLAS_SIZE, (column + 1) * TEXELS_PER_CELL + TEXELS_PER_CELL / 2);
      if (photoPixels[start] === 0 && photoPixels[end - 1] === 0) continue;
      const left = count * Math.max(0, column);
      const right = count * Math.min(lastCell, column + 1);
      for (let index = 0; index < count; index++) {
        values[index] = rowValues[left + index];
        steps[index] = rowValues[right + index] - values[index];
      }
      const hasMirror = values[mirrorGain] > 0 || steps[mirrorGain] > 0;
      const sideCount = hasMirror ? 2 : Number(values[ownGain] > 0 || steps[ownGain] > 0);
      for (let texel = start; texel < end; texel++) {
        const ownPixel = photoPixels[texel];
        if (ownPixel === 0) continue;
        const ratio = (texel - start + 0.5) / TEXELS_PER_CELL;
        const exposure = (ownPixel >>> 24) / 255;
        const skinDetail = skinTile[tileCells[texel]];
        const detail =
          skinDetail +
          (beardTile[tileCells[texel]] - skinDetail) * (values[beard] + steps[beard] * ratio);
        const fillWeight =
          (shades[texel] / SHADE_SCALE) *
          (1 -
            exposure * (values[photoShare] + steps[photoShare] * ratio) +
            detail * (values[contrast] + steps[contrast] * ratio));
        let red = fillWeight * (values[fill] + steps[fill] * ratio);
        let green = fillWeight * (values[fill + 1] + steps[fill + 1] * ratio);
        let blue = fillWeight * (values[fill + 2] + steps[fill + 2] * ratio);
        for (let side = 0; side < sideCount; side++) {
          const pixel = side === 0 ? ownPixel : photoPixels[texel ^ (ATLAS_SIZE - 1)] || ownPixel;
          const gain = side === 0 ? ownGain : mirrorGain;
          red += exposure * (pixel & 255) * (values[gain] + steps[gain] * ratio);
          green += exposure * ((pixel >> 8) & 255) * (values[gain + 1] + steps[gain + 1] * ratio);
          blue += exposure * ((pixel >> 16) & 255) * (values[gain + 2] + steps[gain + 2] * ratio);
        }
        pixels[texel] = packPixel(red, green, blue);
      }
    }
  }
}
