import { createAsyncCache } from '../../core/asyncCache';
import type { Landmarks } from '../../core/detection/landmarks';
import {
  generateHeadInSteps,
  type GenericHead,
  type HeadSource,
} from '../../core/generation/generateHead';
import type { ParsedPhoto } from '../../core/generation/parsing/parsedPhoto';
import type { StageCache } from '../../core/generation/stageCache';
import { getFeatureGroup } from '../../core/layout/featureGroups';
import { memoizeAsync } from '../../core/memoizeAsync';
import { encodeFaceMesh } from '../../core/mesh/faceMesh';
import { GENERIC_ATLAS_NAME, HEAD_ASSET_NAME, parseHeadAsset } from '../../core/mesh/headAsset';
import type { RgbaImage } from '../../core/raster/image';
import type { Base64 } from '../../types/binary';
import type { FaceFit } from '../../types/layout';
import type { JobHandlers } from '../../types/mediaWorker';
import type { GeneratedModel, ModelJobs } from '../../types/model';
import type { Steps } from '../../types/steps';
import { findLayoutLandmarks } from '../detection/convergeLandmarks';
import { cacheParsedPhoto, getParsedPhoto } from '../parsing/parsedPhotoCache';
import { parsePortrait } from '../parsing/parsePortrait';
import { loadAsset } from '../support/assets';
import { encodeBase64 } from '../support/base64';
import { decodePixels, encodePixels } from '../support/images';
import { runSteps } from '../support/runSteps';
import { generateReliefFiles } from './reliefFiles';

const loadGenericHead = memoizeAsync(async (): Promise<GenericHead> => {
  const [asset, genericAtlas] = await Promise.all([
    loadAsset(HEAD_ASSET_NAME).then(parseHeadAsset),
    loadAsset(GENERIC_ATLAS_NAME).then((bytes) => decodePixels(bytes)),
  ]);
  return { asset, genericAtlas };
});

/** Of the outlines, only the contour decides where the landmark model looks. */
const loadLandmarks = createAsyncCache<Landmarks | null>(1);

/** Their entries are released with the parsed photo. */
const stageCaches = new WeakMap<ParsedPhoto, StageCache>();
const hairFiles = new WeakMap<RgbaImage, Base64>();

async function findLandmarks({ data, width }: RgbaImage, fit: FaceFit): Promise<Landmarks | null> {
  const bitmap = await createImageBitmap(new ImageData(data as ImageDataArray, width));
  return findLayoutLandmarks(bitmap, fit.featureGroups).finally(() => bitmap.close());
}

function* generateModelFiles(genericHead: GenericHead, source: HeadSource): Steps<GeneratedModel> {
  const cache = stageCaches.get(source.parsed) ?? {};
  stageCaches.set(source.parsed, cache);
  const {
    mesh,
    atlas,
    hairTexture: hairPixels,
  } = yield* generateHeadInSteps(genericHead, source, cache);
  yield;
  const texture = encodePixels(atlas, 'image/jpeg').data;
  yield;
  const hairTexture = hairFiles.get(hairPixels) ?? encodePixels(hairPixels, 'image/jpeg').data;
  hairFiles.set(hairPixels, hairTexture);
  yield;
  return {
    mesh: encodeBase64(encodeFaceMesh(mesh)),
    texture,
    hairTexture,
    vertexCount: mesh.positions.length / 3,
  };
}

export const modelJobs: JobHandlers<ModelJobs> = {
  async generateModel({ photoKey, portrait, fit }, { signal }) {
    const parsing =
      getParsedPhoto(photoKey) ?? (portrait && cacheParsedPhoto(photoKey, parsePortrait(portrait)));
    if (!parsing) return null;
    const [genericHead, parsed] = await Promise.all([loadGenericHead(), parsing]);
    const landmarks = await loadLandmarks(
      `${photoKey} ${JSON.stringify(getFeatureGroup(fit.featureGroups, 'contour'))}`,
      () => findLandmarks(parsed.photo, fit),
    );
    return runSteps(generateModelFiles(genericHead, { parsed, fit, landmarks }), signal);
  },

  async generateRelief({ photoKey, portrait, fit }, { signal }) {
    const [{ asset }, parsed] = await Promise.all([
      loadGenericHead(),
      getParsedPhoto(photoKey) ?? cacheParsedPhoto(photoKey, parsePortrait(portrait)),
    ]);
    const landmarks = fit.isCharacter ? null : await findLandmarks(parsed.photo, fit);
    return generateReliefFiles(asset, { parsed, fit, landmarks }, portrait, signal);
  },
};
