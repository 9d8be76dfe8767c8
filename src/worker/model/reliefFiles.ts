import { createCenteredCrop } from '../../core/crop/cropEditing';
import type { HeadSource } from '../../core/generation/generateHead';
import { MASK_SIZE } from '../../core/generation/parsing/parsedPhoto';
import {
  generateReliefInSteps,
  type GeneratedRelief,
} from '../../core/generation/relief/generateRelief';
import type { HeadAsset } from '../../core/mesh/headAsset';
import { encodeReliefModel, RELIEF_ATLAS_SIZE, RELIEF_TILES } from '../../core/mesh/reliefModel';
import type { RgbaImage } from '../../core/raster/image';
import type { Base64 } from '../../types/binary';
import type { GeneratedModel } from '../../types/model';
import type { PortraitInput } from '../../types/parsing';
import { encodeBase64 } from '../support/base64';
import { createCanvasContext, decodeBitmap, encodeCanvas } from '../support/images';
import { runSteps } from '../support/runSteps';

function putImage(
  context: CanvasRenderingContext2D,
  { data, width }: RgbaImage,
  left: number,
  top: number,
): void {
  context.putImageData(new ImageData(data as ImageDataArray, width), left, top);
}

function encodeAtlas(picture: ImageBitmap, { tiles, tileMatrix }: GeneratedRelief): Base64 {
  const context = createCanvasContext(RELIEF_ATLAS_SIZE.width, RELIEF_ATLAS_SIZE.height);
  context.scale(RELIEF_TILES.picture.width, RELIEF_TILES.picture.height);
  context.rect(0, 0, 1, 1);
  context.clip();
  context.transform(...tileMatrix);
  context.imageSmoothingQuality = 'medium';
  context.drawImage(picture, 0, 0);
  for (const [name, image] of Object.entries(tiles)) {
    const { left, top } = RELIEF_TILES[name as keyof typeof tiles];
    putImage(context, image, left, top);
  }
  return encodeCanvas(context.canvas, 'image/jpeg').data;
}

function encodeRearTexture(tiles: RgbaImage[]): Base64 {
  if (tiles.length === 0) return '';
  const context = createCanvasContext(tiles.length * MASK_SIZE, MASK_SIZE);
  tiles.forEach((image, index) => putImage(context, image, index * MASK_SIZE, 0));
  return encodeCanvas(context.canvas, 'image/jpeg').data;
}

export async function generateReliefFiles(
  asset: HeadAsset,
  source: HeadSource,
  portrait: PortraitInput,
  signal: AbortSignal,
): Promise<GeneratedModel> {
  const picture = await decodeBitmap(portrait.source?.picture.data ?? portrait.photo);
  try {
    const { width, height } = picture;
    const crop = portrait.source?.crop ?? createCenteredCrop(picture);
    const geometry = { width, height, crop, isCrop: portrait.source === null };
    const relief = await runSteps(generateReliefInSteps(asset, source, geometry), signal);
    const { model } = relief;
    return {
      mesh: encodeBase64(encodeReliefModel(model)),
      texture: encodeAtlas(picture, relief),
      hairTexture: encodeRearTexture(relief.rearTiles),
      vertexCount: (model.headSheet ?? model.sheet).positions.length / 3,
    };
  } finally {
    picture.close();
  }
}
