import type { FaceFit } from '../../types/layout';
import type { Steps } from '../../types/steps';
import type { Landmarks } from '../detection/landmarks';
import type { FaceMesh } from '../mesh/faceMesh';
import type { HeadAsset } from '../mesh/headAsset';
import type { RgbaImage } from '../raster/image';
import { fitCamera } from './camera/fitCamera';
import { liftSpectacles } from './eyewear/liftSpectacles';
import { pinFrame } from './eyewear/pinFrame';
import { paintFeatures, rigHead } from './features/rigHead';
import { buildOwnHair } from './hair/buildOwnHair';
import { shadeScalp } from './hair/shadeScalp';
import { correctLight } from './light/correctLight';
import { measureFaceColors } from './light/faceColors';
import type { ParsedPhoto } from './parsing/parsedPhoto';
import { estimateFaceShape } from './shape/faceShape';
import { fitShape } from './shape/fitShape';
import { invalidateStages, selectCamera, type StageCache } from './stageCache';
import { viewAtlasImage } from './texture/atlas';
import { bakeAtlas, bakeTorso } from './texture/bakeAtlas';

export interface GenericHead {
  asset: HeadAsset;
  genericAtlas: RgbaImage;
}

export interface HeadSource {
  parsed: ParsedPhoto;
  fit: FaceFit;
  /** In photo coordinates; null if the landmark model finds no face in the outlines. */
  landmarks: Landmarks | null;
}

export interface GeneratedHead {
  mesh: FaceMesh;
  atlas: RgbaImage;
  hairTexture: RgbaImage;
}

/** Builds one person's head. `cache` belongs to `source.parsed`, and is the only argument that is modified. */
export function* generateHeadInSteps(
  { asset, genericAtlas }: GenericHead,
  source: HeadSource,
  cache: StageCache = {},
): Steps<GeneratedHead> {
  const { fit, landmarks } = source;
  const camera = selectCamera(cache, fitCamera(asset, fit, landmarks, source.parsed.masks));
  const shape = estimateFaceShape(asset, fit, camera);
  const head = fitShape(asset, shape, source.parsed);
  yield;
  const corrected = correctLight(asset, source.parsed, shape, head);
  const { spectacles, parsed } = liftSpectacles(asset, corrected, shape, head.positions);
  const colors = measureFaceColors(parsed, shape);
  const portrait = { asset, photo: parsed.photo, parsed, colors, landmarks, camera, shape, head };
  yield;
  const features = rigHead(portrait);
  if (!spectacles) pinFrame(portrait);
  invalidateStages(cache, portrait);
  const hair = (cache.hair ??= buildOwnHair(portrait));
  const torso = (cache.torso ??= bakeTorso(genericAtlas, portrait));
  yield;
  const { atlas, skinShades } = yield* bakeAtlas(torso, portrait);
  paintFeatures(atlas, portrait, features);
  if (hair.hairColor) shadeScalp(skinShades, portrait, hair.scalpCover, hair.hairColor);

  return {
    mesh: {
      positions: head.positions,
      normals: head.normals,
      skinShades,
      morphDeltas: head.morphDeltas,
      ...features.shading,
      ...hair.mesh,
      hairColor: hair.hairColor ?? colors.brow,
      skinColor: colors.skin,
      spectacles,
    },
    atlas: viewAtlasImage(atlas.pixels),
    hairTexture: hair.texture,
  };
}
