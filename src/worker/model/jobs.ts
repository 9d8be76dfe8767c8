import {
  generateHeadInSteps,
  type GenericHead,
  type HeadSource,
} from '../../core/generation/generateHead';
import { memoizeAsync } from '../../core/memoizeAsync';
import { encodeFaceMesh } from '../../core/mesh/faceMesh';
import { GENERIC_ATLAS_NAME, HEAD_ASSET_NAME, parseHeadAsset } from '../../core/mesh/headAsset';
import type { JobHandlers } from '../../types/mediaWorker';
import type { GeneratedModel, ModelJobs } from '../../types/model';
import type { Steps } from '../../types/steps';
import { cacheParsedPhoto, getParsedPhoto } from '../parsing/parsedPhotoCache';
import { parsePortrait } from '../parsing/parsePortrait';
import { loadAsset } from '../support/assets';
import { encodeBase64 } from '../support/base64';
import { decodePixels, encodePixels } from '../support/images';
import { runSteps } from '../support/runSteps';

const loadGenericHead = memoizeAsync(async (): Promise<GenericHead> => {
  const [asset, genericAtlas] = await Promise.all([
    loadAsset(HEAD_ASSET_NAME).then(parseHeadAsset),
    loadAsset(GENERIC_ATLAS_NAME).then((bytes) => decodePixels(bytes)),
  ]);
  return { asset, genericAtlas };
});

function* generateModelFiles(genericHead: GenericHead, source: HeadSource): Steps<GeneratedModel> {
  const { mesh, atlas, hairTexture: hairPixels } = yield* generateHeadInSteps(genericHead, source);
  yield;
  const texture = encodePixels(atlas, 'image/jpeg').data;
  yield;
  const hairTexture = encodePixels(hairPixels, 'image/jpeg').data;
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
    return runSteps(generateModelFiles(genericHead, { parsed, fit }), signal);
  },
};
