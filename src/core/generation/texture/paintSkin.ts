import { ATLAS_HEIGHT, ATLAS_SIZE } from '../../../constants/headSpace';
import type { Steps } from '../../../types/steps';
import { HEAD_PART } from '../../mesh/headAsset';
import { removeFeatures } from '../features/removeFeatures';
import type { FittedPortrait } from '../fittedPortrait';
import { paintLayers, selectPartIndices, viewAtlasImage, type Atlas } from './atlas';
import { createDetailTiles } from './detailTiles';
import { shadeEars } from './earShades';
import { computeSkinShades, measureEdgeLight } from './edgeLight';
import { paintHiddenBrows } from './paintBrows';
import { computePhotoWeights } from './photoWeights';
import { computeSkinFill } from './skinFill';
import { sampleSkin } from './skinSamples';
import { computeShade, createSkinGrid } from './skinGrid';
import { composeSkin, createProjectionLayer, SKIN_ATTRIBUTE } from './skinLayers';
import { SKIN } from './skinParameters';

function createAttributes(portrait: FittedPortrait): Float32Array {
  const { asset, head } = portrait;
  const { columnsPerRadian, rowsPerTexel } = SKIN.detail;
  const attributes = new Float32Array(asset.parts.length * SKIN_ATTRIBUTE.count);
  for (
    let vertex = 0, start = 0;
    start < attributes.length;
    vertex++, start += SKIN_ATTRIBUTE.count
  ) {
    if (asset.parts[vertex] !== HEAD_PART.skin) continue;
    const isBehind =
      head.facings[vertex] < 0 &&
      head.positions[vertex * 3 + 2] < 0 &&
      asset.earWeights[vertex] === 0;
    const azimuth = Math.atan2(
      Math.abs(head.positions[vertex * 3]),
      head.positions[vertex * 3 + 2],
    );
    attributes[start + SKIN_ATTRIBUTE.photoX] = head.photoPoints[vertex * 2];
    attributes[start + SKIN_ATTRIBUTE.exposure] = isBehind
      ? 0
      : 1 - asset.eyelidWeights[vertex] / 255;
    attributes[start + SKIN_ATTRIBUTE.photoY] = head.photoPoints[vertex * 2 + 1];
    attributes[start + SKIN_ATTRIBUTE.shade] = computeShade(portrait, vertex);
    attributes[start + SKIN_ATTRIBUTE.tileColumn] =
      (Math.PI + Math.sign(asset.uvs[vertex * 2] - 0.5) * azimuth) * columnsPerRadian;
    attributes[start + SKIN_ATTRIBUTE.tileRow] =
      asset.uvs[vertex * 2 + 1] * ATLAS_HEIGHT * rowsPerTexel;
  }
  return attributes;
}

/** Paints the skin of the bare head, and returns the `skinShades` of `FaceMesh`. */
export function* paintSkin(atlas: Atlas, portrait: FittedPortrait): Steps<Uint8Array> {
  const { asset, photo, shape } = portrait;
  const indices = selectPartIndices(asset, HEAD_PART.skin);
  const grid = createSkinGrid(portrait, indices);
  const samples = sampleSkin(portrait, grid);
  const weights = computePhotoWeights(grid, samples);
  const tiles = createDetailTiles(photo, grid, samples);
  yield;
  const fill = computeSkinFill(portrait, grid, samples);
  const edgeLight = measureEdgeLight(grid, samples, fill);
  yield;
  const texels = {
    photoPixels: new Int32Array(ATLAS_SIZE ** 2),
    shades: new Uint8Array(ATLAS_SIZE ** 2),
    tileCells: new Uint16Array(ATLAS_SIZE ** 2),
  };
  const mesh = { uvs: asset.uvs, indices, attributes: createAttributes(portrait) };
  paintLayers(atlas, mesh, [createProjectionLayer(removeFeatures(photo, shape), texels)]);
  composeSkin(atlas.pixels, texels, { weights, fill, edgeLight }, tiles);
  paintHiddenBrows(atlas.pixels, portrait, weights);
  const shades = computeSkinShades(portrait, grid, samples, fill);
  shadeEars(shades, viewAtlasImage(atlas.pixels), portrait);
  return shades;
}
