import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp } from '../../math';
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
import { createBodyMap } from './bodyMap';
import { getMapX, getMapY } from './mapCoordinates';
import { CLOTHES } from './bodyParameters';
import { continueClothes } from './continueClothes';
import { createFabricTile } from './fabricTile';

const { mapColumn, mapRow, visibility, skinWeight, shade, fabricX, fabricY, collar } =
  BODY_ATTRIBUTE;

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
  const pixels = new Int32Array(red.length);
  for (let cell = 0; cell < pixels.length; cell++)
    pixels[cell] = packPixel(red[cell] * scale, green[cell] * scale, blue[cell] * scale);
  return pixels;
}

function sampleMap(pixels: Int32Array, column: number, row: number): number {
  return samplePixels(pixels, CLOTHES.map.size, (column * 256) | 0, (row * 256) | 0);
}

function sampleSpan(
  pixels: Int32Array,
  values: Float64Array,
  steps: Float64Array,
  step: number,
): number {
  return sampleMap(
    pixels,
    values[mapColumn] + step * steps[mapColumn],
    values[mapRow] + step * steps[mapRow],
  );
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

/** Paints the continued fabric. The generic atlas beneath holds the light and the folds of a plain garment. */
function createFabricShader(
  { pixels }: Atlas,
  { weights, fabric, tile }: BodyTextures,
  collarColor: Rgb | null,
): SpanShader {
  const tileSize = Math.sqrt(tile.length) | 0;
  const collarPixel = collarColor ? packPixel(...collarColor) : 0;
  const plainDetail = packPixel(128, 128, 128);
  return (start, end, values, steps) => {
    // A span is a few cells long, so the blurred colour is linear along it.
    const length = end - start;
    const collarWeight = collarColor
      ? (256 *
          applyRamp(CLOTHES.collarZone.edgeRamp, values[collar] + (length / 2) * steps[collar])) |
        0
      : 0;
    const startColor = blendPixels(sampleSpan(fabric, values, steps, 0), collarPixel, collarWeight);
    const endColor = blendPixels(
      sampleSpan(fabric, values, steps, length),
      collarPixel,
      collarWeight,
    );
    const patternWeight =
      (((sampleSpan(weights, values, steps, length / 2) >> 16) & 255) * (256 - collarWeight)) >> 8;
    const gainPerLevel = (values[shade] + (length / 2) * steps[shade]) / DRAPERY_LEVEL;
    const stepX = (steps[fabricX] * 256) | 0;
    const stepY = (steps[fabricY] * 256) | 0;
    const ratioStep = (65536 / length) | 0;
    let x = (values[fabricX] * 256) | 0;
    let y = (values[fabricY] * 256) | 0;
    for (
      let texel = start, ratio = 0;
      texel < end;
      texel++, ratio += ratioStep, x += stepX, y += stepY
    ) {
      const detail = tile[((y >> 8) & (tileSize - 1)) * tileSize + ((x >> 8) & (tileSize - 1))];
      pixels[texel] = addPixels(
        startColor === endColor ? startColor : blendPixels(startColor, endColor, ratio >> 8),
        patternWeight === 255 ? detail : blendPixels(plainDetail, detail, patternWeight),
        1,
        ((pixels[texel] >> 8) & 255) * gainPerLevel,
      );
    }
  };
}

/** Paints the opening with its hem over the fabric, and the photo over both. */
function createFrontShader(
  { pixels }: Atlas,
  { weights, opening }: BodyTextures,
  samplePhoto: Sampler,
): SpanShader {
  const { hem } = CLOTHES.shading;
  const { necklineSharpness } = CLOTHES;
  return (start, end, values, steps) => {
    let weight = sampleSpan(weights, values, steps, 0);
    const isUniform = ((weight ^ sampleSpan(weights, values, steps, end - start)) & 0xffff) === 0;
    if (isUniform && (weight & 0xffff) === 0) return;
    for (let texel = start, step = 0; texel < end; texel++, step++) {
      const column = values[mapColumn] + step * steps[mapColumn];
      const row = values[mapRow] + step * steps[mapRow];
      if (!isUniform) weight = sampleMap(weights, column, row);
      let opacity = weight & 255;
      if (weight & 0xff00) {
        const bias = values[skinWeight] + step * steps[skinWeight];
        const level = (weight >> 8) & 255;
        const coverage = Math.max(0, level / 255 + bias);
        pixels[texel] = blendPixels(
          scalePixel(pixels[texel], 1 - 2 * hem * coverage),
          sampleMap(opening, column, row),
          clamp(128 + (coverage - 0.5) * 256 * necklineSharpness, 0, 256) | 0,
        );
        // Where the model is clothed, the photo's skin does not show either.
        opacity += (bias * level) | 0;
      }
      const photoWeight = ((opacity + 1.5) * (values[visibility] + step * steps[visibility])) & ~1;
      if (photoWeight > 0)
        pixels[texel] = blendPixels(pixels[texel], samplePhoto(column, row), photoWeight);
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
      const viewWeight = values[visibility] + step * steps[visibility];
      const photoWeight =
        viewWeight > 0 ? viewWeight * sampleField(knownSkin, CLOTHES.map.size, column, row) : 0;
      // Where the chin hides the body's skin, the throat keeps its texture nearly to the seam.
      const opacity = values[skinWeight] + step * steps[skinWeight];
      const squaredOpacity = opacity * opacity;
      const weight =
        (256 * opacity * lerp(1, squaredOpacity * squaredOpacity, viewWeight - photoWeight)) | 0;
      if (weight <= 0) continue;
      const fill = scalePixel(sampleMap(skin, column, row), values[shade] + step * steps[shade]);
      const pixel =
        photoWeight > 0
          ? blendPixels(fill, samplePhoto(column, row), (256 * photoWeight) | 0)
          : fill;
      pixels[texel] = blendPixels(pixels[texel], pixel, weight);
    }
  };
}

/** Paints the torso. Returns the function that paints the base of the neck over the skin of an atlas. */
export function paintBody(
  atlas: Atlas,
  { asset, parsed, head, colors, camera }: FittedPortrait,
): (skinAtlas: Atlas) => void {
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
  // A turn hides the far side of the neckline. Lettering or a badge must not be mirrored.
  const isMirrored =
    Math.abs(camera.yaw) > CLOTHES.mirror.minYaw && clothes.printArea < CLOTHES.mirror.maxPrintArea;
  const attributes = computeBodyAttributes(
    asset,
    head,
    map.cloth,
    isMirrored ? Math.sign(camera.yaw) : 0,
  );
  const neckIndices = selectPartIndices(asset, HEAD_PART.skin).filter((_, index, indices) => {
    const start = index - (index % 3);
    const getOpacity = (corner: number): number =>
      attributes[indices[start + corner] * BODY_ATTRIBUTE_COUNT + skinWeight];
    return getOpacity(0) + getOpacity(1) + getOpacity(2) > 0;
  });
  const { uvs } = asset;
  paintLayers(atlas, { uvs, attributes, indices: selectPartIndices(asset, HEAD_PART.torso) }, [
    createFabricShader(atlas, textures, clothes.collarColor),
    createFrontShader(atlas, textures, (column, row) =>
      samplePhoto(column, clothes.getPhotoRow(column, row)),
    ),
  ]);
  return (skinAtlas) =>
    paintLayers(skinAtlas, { uvs, attributes, indices: neckIndices }, [
      createNeckShader(skinAtlas, textures, samplePhoto),
    ]);
}
