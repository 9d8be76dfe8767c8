import { smoothstep } from '../../math';
import { HEAD_PART } from '../../mesh/headAsset';
import type { FittedPortrait } from '../fittedPortrait';
import { padIslands, paintLayers, selectPartIndices, type Atlas } from '../texture/atlas';
import { computeHairFill, maskSamples } from '../texture/colorFill';
import { createStrandTile } from '../texture/detailTiles';
import {
  ATTRIBUTE,
  ATTRIBUTE_COUNT,
  createPhotoLayers,
  createStrandLayer,
} from '../texture/layers';
import { createLightingCorrection } from '../texture/lighting';
import { createPhotoMasks } from '../texture/photoMasks';
import { computeHeadPhotoWeights, computeShellPhotoWeights } from '../texture/photoWeights';
import { projectSurface } from '../texture/projection';
import {
  computeScalpCoverages,
  createAttributes,
  setStrandAttributes,
} from '../texture/vertexAttributes';
import type { OwnHair } from './buildOwnHair';

/** Returns a copy of `bareAtlas` with the hair painted on the shell and on the scalp. */
export function paintOwnHair(bareAtlas: Atlas, portrait: FittedPortrait, ownHair: OwnHair): Atlas {
  const { asset, photo, camera, shape, analysis, head } = portrait;
  const atlas = { pixels: bareAtlas.pixels.slice(), isPainted: bareAtlas.isPainted.slice() };
  const { pixels } = atlas;
  const masks = createPhotoMasks(analysis);
  const computeGains = createLightingCorrection(analysis, shape);
  const { traits, shell } = ownHair;
  const { positions, normals, uvs, indices } = ownHair.surface;
  const surface = projectSurface(positions, normals, camera);
  const weights = computeShellPhotoWeights(surface, analysis);
  const samples = { surface, weights, gains: computeGains(surface) };
  const hair = { ...traits, fill: computeHairFill(maskSamples(samples, analysis.hair), analysis) };
  const mesh = { uvs, indices, attributes: createAttributes(samples) };
  setStrandAttributes(mesh.attributes, surface, hair, new Float32Array(weights.length).fill(1));
  const strandLayer = createStrandLayer(atlas, createStrandTile(traits), traits.contrast);
  paintLayers(atlas, mesh, [
    strandLayer,
    ...createPhotoLayers(photo, camera, [{ pixels, mask: masks.shell }]),
  ]);

  const headSamples = {
    surface: head,
    weights: computeHeadPhotoWeights(asset, head, analysis),
    gains: computeGains(head),
  };
  const attributes = createAttributes(headSamples);
  const coverages = computeScalpCoverages(asset, headSamples, shell, masks.ownHair);
  coverages.forEach((coverage, vertex) => {
    attributes[vertex * ATTRIBUTE_COUNT + ATTRIBUTE.photoWeight] *= Math.max(
      smoothstep(0, 0.1, coverage),
      smoothstep(0.08, 0.16, head.positions[vertex * 3 + 1]),
    );
  });
  setStrandAttributes(attributes, head, hair, coverages);
  const scalp = { uvs: asset.uvs, indices: selectPartIndices(asset, HEAD_PART.skin), attributes };
  paintLayers(atlas, scalp, [
    strandLayer,
    ...createPhotoLayers(photo, camera, [{ pixels, mask: masks.ownHair }]),
  ]);
  padIslands(atlas);
  return atlas;
}
