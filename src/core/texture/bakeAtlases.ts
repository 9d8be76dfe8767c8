import type { PhotoAnalysis } from '../analysis/analyzePhoto';
import { clampToLids, measureEye } from '../analysis/eyes';
import type { FaceShape } from '../mesh/faceShape';
import { HEAD_PART, type HeadAsset } from '../mesh/headAsset';
import { CHART_CELL_SIZE, sampleChart } from '../mesh/headChart';
import type { OwnHair } from '../ownHair/buildOwnHair';
import { getStrandAzimuth } from '../ownHair/hairTraits';
import type { RgbaImage } from '../raster/image';
import { computeHairFill, computeSkinFill, type PhotoSamples } from './colorFill';
import { createSkinTile, createStrandTile, STRAND_TILE_DENSITY } from './detailTiles';
import { createLightingCorrection } from './lighting';
import { mirrorHiddenSide } from './mirrorHiddenSide';
import { paintEyes } from './paintEyes';
import {
  ATTRIBUTE,
  ATTRIBUTE_COUNT,
  padIslands,
  paintSurface,
  type AtlasMesh,
  type AtlasPair,
} from './paintSurface';
import { createPhotoMasks } from './photoMasks';
import { computeHeadPhotoWeights, computeShellPhotoWeights } from './photoWeights';
import { projectSurface, sampleAtVertex, type ProjectedSurface } from './projection';

/** In texels; at most the padding of the generic atlas's tiles. */
const ISLAND_PADDING = 6;

export interface BakeInput {
  asset: HeadAsset;
  genericAtlas: RgbaImage;
  photo: RgbaImage;
  shape: FaceShape;
  analysis: PhotoAnalysis;
  head: ProjectedSurface;
  ownHair: OwnHair | null;
}

function createAttributes({ surface, weights, gains }: PhotoSamples): Float32Array {
  const attributes = new Float32Array(weights.length * ATTRIBUTE_COUNT);
  for (let vertex = 0, start = 0; vertex < weights.length; vertex++, start += ATTRIBUTE_COUNT) {
    attributes[start + ATTRIBUTE.viewX] = surface.viewPoints[vertex * 2];
    attributes[start + ATTRIBUTE.viewY] = surface.viewPoints[vertex * 2 + 1];
    attributes[start + ATTRIBUTE.photoWeight] = weights[vertex];
    attributes[start + ATTRIBUTE.gain] = gains[vertex];
  }
  return attributes;
}

/** `coverage` is a field of the head chart; null covers every vertex. */
function setHairAttributes(
  attributes: Float32Array,
  { positions, normals, chartPoints }: ProjectedSurface,
  hair: { fill: Float32Array[]; sweep: number },
  coverage: Float32Array | null,
): void {
  for (let vertex = 0, start = 0; start < attributes.length; vertex++, start += ATTRIBUTE_COUNT) {
    const [x, y, z] = [positions[vertex * 3], positions[vertex * 3 + 1], positions[vertex * 3 + 2]];
    const shade = 1 + 0.25 * normals[vertex * 3 + 1];
    for (let channel = 0; channel < 3; channel++) {
      attributes[start + ATTRIBUTE.hairColor + channel] =
        shade * sampleChart(hair.fill[channel], chartPoints, vertex);
    }
    attributes[start + ATTRIBUTE.hairCoverage] = coverage
      ? sampleChart(coverage, chartPoints, vertex)
      : 1;
    attributes[start + ATTRIBUTE.strandColumn] =
      getStrandAzimuth(x, y, z, hair.sweep) * 0.8 * STRAND_TILE_DENSITY;
    attributes[start + ATTRIBUTE.strandRow] =
      chartPoints[vertex * 2 + 1] * CHART_CELL_SIZE * STRAND_TILE_DENSITY;
  }
}

/** Returns `samples` with each weight multiplied by the frame's `mask`. */
function maskSamples(samples: PhotoSamples, mask: Float32Array): PhotoSamples {
  const weights = samples.weights.map(
    (weight, vertex) => weight * sampleAtVertex(mask, samples.surface, vertex),
  );
  return { ...samples, weights };
}

/** Paints the own-hair and the bare atlas over the generic one, whose mouth interior they keep. */
export function bakeAtlases(input: BakeInput): AtlasPair {
  const { asset, genericAtlas, photo, shape, analysis, head, ownHair } = input;
  const atlases = {
    ownHair: genericAtlas.data.slice(),
    bare: genericAtlas.data.slice(),
    isPainted: new Uint8Array(genericAtlas.width * genericAtlas.height),
  };
  const skinTile = createSkinTile();
  const sources = {
    photo,
    camera: shape.camera,
    masks: createPhotoMasks(analysis),
    skinTile,
    strandTile: ownHair ? createStrandTile(ownHair.traits) : skinTile,
    strandContrast: ownHair?.traits.contrast ?? 0,
  };
  const computeGains = createLightingCorrection(analysis, shape);
  const headSamples = {
    surface: head,
    weights: computeHeadPhotoWeights(asset, head, analysis),
    gains: computeGains(head),
  };
  const attributes = createAttributes(headSamples);
  const eyes = [measureEye(photo, shape, 'eyeL'), measureEye(photo, shape, 'eyeR')];
  asset.parts.forEach((part, vertex) => {
    if (part !== HEAD_PART.skin) return;
    const x = head.viewPoints[vertex * 2];
    const y = head.viewPoints[vertex * 2 + 1];
    attributes[vertex * ATTRIBUTE_COUNT + ATTRIBUTE.viewY] = clampToLids(
      eyes[0],
      x,
      clampToLids(eyes[1], x, y),
    );
  });
  const skinFill = computeSkinFill(
    asset,
    maskSamples(headSamples, sources.masks.fillSource),
    analysis,
  );
  skinFill.forEach((value, index) => {
    attributes[(index >> 2) * ATTRIBUTE_COUNT + ATTRIBUTE.skinColor + (index & 3)] = value;
  });

  if (ownHair) {
    const { positions, normals, uvs, indices } = ownHair.surface;
    const surface = projectSurface(positions, normals, shape.camera.yaw);
    const weights = computeShellPhotoWeights(surface, analysis);
    const samples = { surface, weights, gains: computeGains(surface) };
    const fill = computeHairFill(maskSamples(samples, analysis.hair), analysis);
    const hair = { fill, sweep: ownHair.traits.sweep };
    const shellAttributes = createAttributes(samples);
    setHairAttributes(shellAttributes, surface, hair, null);
    paintSurface(
      { ...atlases, bare: atlases.ownHair },
      { ...sources, masks: { ...sources.masks, ownHair: sources.masks.shell } },
      {
        uvs,
        indices,
        attributes: shellAttributes,
      },
    );
    setHairAttributes(attributes, head, hair, ownHair.shell.coverage);
    asset.earWeights.forEach((earWeight, vertex) => {
      const exposure = Math.max(earWeight, asset.torsoWeights[vertex]) / 255;
      attributes[vertex * ATTRIBUTE_COUNT + ATTRIBUTE.hairCoverage] *= 1 - exposure;
    });
  }

  const selectPart = (part: number): AtlasMesh => ({
    uvs: asset.uvs,
    indices: asset.indices.filter((vertex) => asset.parts[vertex] === part),
    attributes,
  });
  const skin = selectPart(HEAD_PART.skin);
  paintSurface(atlases, sources, skin);
  mirrorHiddenSide(atlases, skin, head, shape);
  paintSurface(atlases, sources, selectPart(HEAD_PART.base));

  paintEyes(atlases, sources, selectPart(HEAD_PART.eyeball), eyes);
  padIslands(atlases, ISLAND_PADDING);
  return atlases;
}
