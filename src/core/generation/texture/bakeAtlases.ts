import type { Steps } from '../../../types/steps';
import type { PhotoAnalysis } from '../parsing/analyzePhoto';
import { measureEye } from '../parsing/eyes';
import type { FaceMesh } from '../../mesh/faceMesh';
import type { FaceShape } from '../shape/faceShape';
import { HEAD_PART, type HeadAsset } from '../../mesh/headAsset';

import type { OwnHair } from '../hair/buildOwnHair';

import { createSolidImage, type RgbaImage } from '../../raster/image';
import type { SpanShader } from '../../raster/rasterize';
import { createAtlasPair, padIslands, type AtlasMesh, type AtlasPair } from './atlasPair';
import { computeHairFill, computeSkinFill, type PhotoSamples } from './colorFill';
import { createStrandTile, getSkinTile } from './detailTiles';
import { createEyeLayer } from './eyeLayer';
import { createPhotoLayers, createSkinLayer, createStrandLayer, paintLayers } from './layers';
import { createLightingCorrection, liftCheekShading } from './lighting';
import { mirrorHiddenSide } from './mirrorHiddenSide';

import { createPhotoMasks } from './photoMasks';
import { computeHeadPhotoWeights, computeShellPhotoWeights } from './photoWeights';
import { projectSurface, sampleAtVertex, type ProjectedSurface } from './projection';
import { computeRimShades } from './rimShades';
import {
  computeScalpCoverages,
  createAttributes,
  setSkinAttributes,
  setStrandAttributes,
} from './vertexAttributes';

export interface BakeInput {
  asset: HeadAsset;
  genericAtlas: RgbaImage;
  photo: RgbaImage;
  shape: FaceShape;
  analysis: PhotoAnalysis;
  head: ProjectedSurface;
  ownHair: OwnHair | null;
}

/** Returns `samples` with each weight multiplied by the frame's `mask`. */
function maskSamples(samples: PhotoSamples, mask: Float32Array): PhotoSamples {
  const weights = samples.weights.map(
    (weight, vertex) => weight * sampleAtVertex(mask, samples.surface, vertex),
  );
  return { ...samples, weights };
}

/** Returns the triangle indices of each `HEAD_PART`. */
function groupIndicesByPart({ indices, parts }: HeadAsset): Uint16Array[] {
  const groups = Object.values(HEAD_PART).map((): number[] => []);
  for (let index = 0; index < indices.length; index++)
    groups[parts[indices[index]]].push(indices[index]);
  return groups.map((group) => new Uint16Array(group));
}

/** Paints the own-hair and the bare atlas over the generic one, whose mouth interior they keep. */
export function* bakeAtlases(input: BakeInput): Steps<AtlasPair & Pick<FaceMesh, 'rimShades'>> {
  const { asset, genericAtlas, photo, shape, analysis, head, ownHair } = input;
  const atlases = createAtlasPair(genericAtlas);
  const masks = createPhotoMasks(analysis);
  const computeGains = createLightingCorrection(analysis, shape);
  const eyes = [measureEye(photo, shape, 'eyeL'), measureEye(photo, shape, 'eyeR')];
  const gains = computeGains(head);
  const headSamples = {
    surface: head,
    weights: computeHeadPhotoWeights(asset, head, analysis),
    gains: gains.slice(),
  };
  liftCheekShading(headSamples.gains, head, analysis);
  yield;
  const attributes = createAttributes(headSamples);
  const skinFill = computeSkinFill(asset, maskSamples(headSamples, masks.fillSource), analysis);
  setSkinAttributes(attributes, asset, skinFill, eyes);
  const skinLayer = createSkinLayer(atlases, getSkinTile());
  const strandLayers: SpanShader[] = [];
  yield;

  if (ownHair) {
    const { traits, shell } = ownHair;
    const { positions, normals, uvs, indices } = ownHair.surface;
    const surface = projectSurface(positions, normals, shape.camera.yaw);
    const weights = computeShellPhotoWeights(surface, analysis);
    const samples = { surface, weights, gains: computeGains(surface) };
    const fill = computeHairFill(maskSamples(samples, analysis.hair), analysis);
    const hair = { ...traits, fill };
    const mesh = { uvs, indices, attributes: createAttributes(samples) };
    setStrandAttributes(mesh.attributes, surface, hair, new Float32Array(weights.length).fill(1));
    const coverages = computeScalpCoverages(asset, headSamples, shell, masks.ownHair);
    setStrandAttributes(attributes, head, hair, coverages);
    strandLayers.push(createStrandLayer(atlases, createStrandTile(traits), traits.contrast));
    yield;
    paintLayers(atlases, mesh, [
      ...strandLayers,
      ...createPhotoLayers(photo, shape.camera, [{ pixels: atlases.ownHair, mask: masks.shell }]),
    ]);
  }

  const partIndices = groupIndicesByPart(asset);
  const selectPart = (part: number): AtlasMesh => ({
    uvs: asset.uvs,
    indices: partIndices[part],
    attributes,
  });
  const skin = selectPart(HEAD_PART.skin);
  const photoLayers = createPhotoLayers(photo, shape.camera, [
    { pixels: atlases.ownHair, mask: masks.ownHair },
    { pixels: atlases.bare, mask: masks.bare },
  ]);
  if (masks.hiddenBrows) {
    const target = { pixels: atlases.bare, mask: masks.hiddenBrows };
    photoLayers.push(
      ...createPhotoLayers(createSolidImage(analysis.hairColor), shape.camera, [target]),
    );
  }
  yield;
  paintLayers(atlases, skin, [skinLayer, ...strandLayers, ...photoLayers]);
  yield;
  mirrorHiddenSide(atlases, skin, head, shape);
  paintLayers(atlases, selectPart(HEAD_PART.base), [skinLayer]);
  paintLayers(atlases, selectPart(HEAD_PART.eyeball), [
    createEyeLayer(atlases, photo, shape.camera, eyes),
  ]);
  padIslands(atlases);
  const { symmetry } = shape;
  const rimShades = computeRimShades({
    asset,
    head,
    analysis,
    symmetry,
    attributes,
    photoMask: masks.ownHair,
    gains,
  });
  return { ...atlases, rimShades };
}
