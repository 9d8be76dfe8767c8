import type { FaceFit } from '../../types/layout';
import type { Steps } from '../../types/steps';
import type { FaceMesh } from '../mesh/faceMesh';
import type { HeadAsset } from '../mesh/headAsset';
import type { RgbaImage } from '../raster/image';
import { buildOwnHair } from './hair/buildOwnHair';
import { analyzePhoto } from './parsing/analyzePhoto';
import { measureSilhouette } from './parsing/silhouette';
import { readControls } from './shape/controls';
import { estimateFaceShape } from './shape/faceShape';
import { fitShape } from './shape/fitShape';
import { viewAtlasImage } from './texture/atlas';
import { bakeAtlas } from './texture/bakeAtlas';
import { correctLight } from './texture/lighting';
import type { ParsedPhoto } from './parsing/parsedPhoto';

export interface GenericHead {
  asset: HeadAsset;
  genericAtlas: RgbaImage;
}

export interface HeadSource {
  parsed: ParsedPhoto;
  fit: FaceFit;
}

export interface GeneratedHead {
  mesh: FaceMesh;
  atlas: RgbaImage;
  hairTexture: RgbaImage;
}

/** Builds one person's head. The result depends only on the arguments, which are not modified. */
export function* generateHeadInSteps(
  { asset, genericAtlas }: GenericHead,
  source: HeadSource,
): Steps<GeneratedHead> {
  const shape = estimateFaceShape(readControls(asset.positions, asset.controlIndices), source.fit);
  const photo = correctLight(source.parsed.photo, shape);
  const analysis = analyzePhoto(photo, source.parsed.masks.person, shape);
  const silhouette = analysis.hasSilhouette ? measureSilhouette(analysis) : null;
  yield;
  const head = fitShape(asset, shape, silhouette);
  const portrait = {
    asset,
    photo,
    parsed: { ...source.parsed, photo },
    analysis,
    camera: shape.camera,
    shape,
    head,
  };
  yield;
  const hair = buildOwnHair(portrait);
  yield;
  const { atlas, rimShades } = yield* bakeAtlas(genericAtlas, portrait);

  return {
    mesh: {
      positions: head.positions,
      normals: head.normals,
      rimShades,
      morphDeltas: head.morphDeltas,
      ...head.grid,
      ...hair.mesh,
      hairColor: hair.hairColor ?? analysis.hairColor,
      skinColor: analysis.skinColor,
    },
    atlas: viewAtlasImage(atlas.pixels),
    hairTexture: hair.texture,
  };
}
