import type { Steps } from '../../../types/steps';
import { HEAD_PART } from '../../mesh/headAsset';
import { createSolidImage } from '../../raster/image';
import { measureEye } from '../features/measureEye';
import { removeTeeth } from '../features/removeTeeth';
import type { FittedPortrait } from '../fittedPortrait';
import { paintLayers, selectPartIndices, type Atlas } from './atlas';
import { computeSkinFill, maskSamples } from './colorFill';
import { getSkinTile } from './detailTiles';
import { createPhotoLayers, createSkinLayer } from './layers';
import { createLightingCorrection, liftCheekShading } from './lighting';
import { mirrorHiddenSide } from './mirrorHiddenSide';
import { createPhotoMasks } from './photoMasks';
import { computeHeadPhotoWeights } from './photoWeights';
import { computeRimShades } from './rimShades';
import { createAttributes, setSkinAttributes } from './vertexAttributes';

/** Paints the skin of the bare head, and returns the `rimShades` of `FaceMesh`. */
export function* paintSkin(atlas: Atlas, portrait: FittedPortrait): Steps<Uint8Array> {
  const { asset, shape, analysis, head } = portrait;
  const photo = removeTeeth(portrait.photo, shape);
  const masks = createPhotoMasks(analysis);
  const eyes = [measureEye(photo, shape, 'eyeL'), measureEye(photo, shape, 'eyeR')];
  const gains = createLightingCorrection(analysis, shape)(head);
  const weights = computeHeadPhotoWeights(asset, head, analysis);
  const samples = { surface: head, weights, gains: gains.slice() };
  liftCheekShading(samples.gains, head, analysis);
  yield;
  const attributes = createAttributes(samples);
  const skinFill = computeSkinFill(asset, maskSamples(samples, masks.fillSource), analysis);
  setSkinAttributes(attributes, asset, skinFill, eyes);
  const skinLayer = createSkinLayer(atlas, getSkinTile());
  const skin = { uvs: asset.uvs, indices: selectPartIndices(asset, HEAD_PART.skin), attributes };
  const { pixels } = atlas;
  const photoLayers = createPhotoLayers(photo, shape.camera, [{ pixels, mask: masks.bare }]);
  if (masks.hiddenBrows) {
    const target = { pixels, mask: masks.hiddenBrows };
    photoLayers.push(
      ...createPhotoLayers(createSolidImage(analysis.hairColor), shape.camera, [target]),
    );
  }
  yield;
  paintLayers(atlas, skin, [skinLayer, ...photoLayers]);
  mirrorHiddenSide(atlas, skin, head, shape);
  const { symmetry } = shape;
  return computeRimShades({
    asset,
    head,
    analysis,
    symmetry,
    attributes,
    photoMask: masks.ownHair,
    gains,
  });
}
