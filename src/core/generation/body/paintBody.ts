import { clamp } from '../../math';
import { HEAD_PART } from '../../mesh/headAsset';
import { DRAPERY_LEVEL } from '../../mesh/torsoSurface';
import { sampleField } from '../../raster/field';
import {
  blendPixels,
  packPixel,
  samplePixels,
  scalePixel,
  viewPackedPixels,
} from '../../raster/packedPixels';
import type { SpanShader } from '../../raster/rasterize';
import { mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';
import type { FittedPortrait } from '../fittedPortrait';
import { mapCropToFrame, type ParsedPhoto } from '../parsing/parsedPhoto';
import { paintLayers, selectPartIndices, type Atlas } from '../texture/atlas';
import { BODY_ATTRIBUTE, BODY_ATTRIBUTE_COUNT, computeBodyAttributes } from './bodyAttributes';
import { createBodyMap, getMapX, getMapY } from './bodyMap';
import { CLOTHES } from './bodyParameters';
import { continueClothes } from './continueClothes';
import { createFabricTile } from './fabricTile';

const { mapColumn, mapRow, visibility, skinWeight, shade, fabricX, fabricY } = BODY_ATTRIBUTE;

/** Returns the packed pixel at a position in cells of `CLOTHES.map`. */
type Sampler = (column: number, row: number) => number;

/** Maps over `CLOTHES.map`, except for `tile`. */
interface BodyTextures {
  /** Red is the photo's opacity, green is the opening and blue is the opacity of `tile`. */
  weights: Int32Array;
  fabric: Int32Array;
  opening: Int32Array;
  skin: Int32Array;
  tile: Int32Array;
  knownSkin: Float32Array;
}

function packFields([red, green, blue]: Float32Array[], scale = 1): Int32Array {
  return new Int32Array(red.length).map((_, cell) =>
    packPixel(red[cell] * scale, green[cell] * scale, blue[cell] * scale),
  );
}

function sampleMap(pixels: Int32Array, column: number, row: number): number {
  return samplePixels(pixels, CLOTHES.map.size, (column * 256) | 0, (row * 256) | 0);
}

function createPhotoSampler({ frameImage }: ParsedPhoto, camera: PhotoCamera): Sampler {
  const { data, width } = frameImage;
  const pixels = viewPackedPixels(data);
  const [[originX, originY], [nextX, nextY]] = [0, 1].map((column) => {
    const { x, y } = mapViewToPhoto(camera, { x: getMapX(column), y: getMapY(0) });
    return [x, y].map((coordinate) => (mapCropToFrame(coordinate) * width - 0.5) * 256);
  });
  const [stepX, stepY] = [nextX - originX, nextY - originY];
  return (column, row) =>
    samplePixels(
      pixels,
      width,
      (originX + column * stepX - row * stepY) | 0,
      (originY + column * stepY + row * stepX) | 0,
    );
}

/** Returns (`first` + `sign` × (`second` − 128)) × `gain` in each channel. */
function addPixels(first: number, second: number, sign: number, gain: number): number {
  return packPixel(
    ((first & 255) + sign * ((second & 255) - 128)) * gain,
    (((first >> 8) & 255) + sign * (((second >> 8) & 255) - 128)) * gain,
    (((first >> 16) & 255) + sign * (((second >> 16) & 255) - 128)) * gain,
  );
}

function createTorsoShader(
  { pixels }: Atlas,
  { weights, fabric, opening, tile }: BodyTextures,
  samplePhoto: Sampler,
): SpanShader {
  const tileSize = Math.sqrt(tile.length) | 0;
  const { hem } = CLOTHES.shading;
  const { necklineSharpness } = CLOTHES;
  const plainDetail = packPixel(128, 128, 128);
  return (start, end, values, steps) => {
    const length = end - start;
    const columnStep = steps[mapColumn];
    const rowStep = steps[mapRow];
    let column = values[mapColumn];
    let row = values[mapRow];
    const endColumn = column + length * columnStep;
    const endRow = row + length * rowStep;
    // A span is a few cells long, so the blurred fabric is linear along it and most weights are constant.
    const startColor = sampleMap(fabric, column, row);
    const endColor = sampleMap(fabric, endColumn, endRow);
    let weight = sampleMap(weights, column, row);
    const isUniform = weight === sampleMap(weights, endColumn, endRow);
    // The generic atlas holds the light and the folds of a plain garment.
    const gainPerLevel = (values[shade] + (length / 2) * steps[shade]) / DRAPERY_LEVEL;
    for (
      let texel = start, step = 0;
      texel < end;
      texel++, step++, column += columnStep, row += rowStep
    ) {
      if (!isUniform) weight = sampleMap(weights, column, row);
      const bias = values[skinWeight] + step * steps[skinWeight];
      // Where the model is clothed, the photo's skin does not show either.
      const opacity = Math.max(0, (weight & 255) + ((bias * ((weight >> 8) & 255)) | 0));
      const photoWeight =
        opacity && ((opacity + 1.5) * (values[visibility] + step * steps[visibility])) & ~1;
      let pixel = startColor;
      if (photoWeight < 256) {
        const coverage = weight & 0xff00 ? Math.max(0, ((weight >> 8) & 255) / 255 + bias) : 0;
        const tileX = (values[fabricX] + step * steps[fabricX]) & (tileSize - 1);
        const tileY = (values[fabricY] + step * steps[fabricY]) & (tileSize - 1);
        const patternWeight = (weight >> 16) & 255;
        let detail = tile[tileY * tileSize + tileX];
        if (patternWeight < 255) detail = blendPixels(plainDetail, detail, patternWeight);
        if (startColor !== endColor)
          pixel = blendPixels(startColor, endColor, ((step << 8) / length) | 0);
        pixel = addPixels(
          pixel,
          detail,
          1,
          ((pixels[texel] >> 8) & 255) * gainPerLevel * (1 - 2 * hem * coverage),
        );
        const openingWeight =
          coverage && clamp(128 + (coverage - 0.5) * 256 * necklineSharpness, 0, 256) | 0;
        if (openingWeight > 0)
          pixel = blendPixels(pixel, sampleMap(opening, column, row), openingWeight);
      }
      pixels[texel] =
        photoWeight > 0 ? blendPixels(pixel, samplePhoto(column, row), photoWeight) : pixel;
    }
  };
}

/** Blends the base of the neck into the skin of the torso, so that no seam shows between them. */
function createNeckShader(
  { pixels }: Atlas,
  { knownSkin, skin }: BodyTextures,
  samplePhoto: Sampler,
): SpanShader {
  return (start, end, values, steps) => {
    for (let texel = start, step = 0; texel < end; texel++, step++) {
      const column = values[mapColumn] + step * steps[mapColumn];
      const row = values[mapRow] + step * steps[mapRow];
      const photoWeight =
        256 *
        sampleField(knownSkin, CLOTHES.map.size, column, row) *
        (values[visibility] + step * steps[visibility]);
      const pixel = blendPixels(
        scalePixel(sampleMap(skin, column, row), values[shade] + step * steps[shade]),
        samplePhoto(column, row),
        photoWeight | 0,
      );
      pixels[texel] = blendPixels(
        pixels[texel],
        pixel,
        (256 * (values[skinWeight] + step * steps[skinWeight])) | 0,
      );
    }
  };
}

/** Paints the torso, and the base of the neck over the skin that is already in `atlas`. */
export function paintBody(atlas: Atlas, { asset, parsed, head, colors }: FittedPortrait): void {
  const map = createBodyMap(parsed, head.body);
  const clothes = continueClothes(map, colors.skin);
  const samplePhoto = createPhotoSampler(parsed, head.body.camera);
  const fabric = packFields(clothes.fabricColors);
  const textures = {
    weights: packFields([clothes.photoWeights, clothes.opening, clothes.patternWeights], 255),
    knownSkin: map.skin,
    fabric,
    opening: packFields(clothes.openingColors),
    skin: packFields(clothes.skinColors),
    tile: createFabricTile(clothes.fabric, map.cloth, (column, row) =>
      addPixels(samplePhoto(column, row), sampleMap(fabric, column, row), -1, 1),
    ),
  };
  const attributes = computeBodyAttributes(asset, head, map.cloth);
  const neckIndices = selectPartIndices(asset, HEAD_PART.skin).filter((_, index, indices) => {
    const start = index - (index % 3);
    const getOpacity = (corner: number): number =>
      attributes[indices[start + corner] * BODY_ATTRIBUTE_COUNT + skinWeight];
    return getOpacity(0) + getOpacity(1) + getOpacity(2) > 0;
  });
  const { uvs } = asset;
  paintLayers(atlas, { uvs, attributes, indices: neckIndices }, [
    createNeckShader(atlas, textures, samplePhoto),
  ]);
  paintLayers(atlas, { uvs, attributes, indices: selectPartIndices(asset, HEAD_PART.torso) }, [
    createTorsoShader(atlas, textures, samplePhoto),
  ]);
}
