import type { FaceFit } from '../../types/layout';
import type { Steps } from '../../types/steps';
import { analyzePhoto } from './parsing/analyzePhoto';
import { measureSilhouette } from './parsing/silhouette';
import { readControls } from './shape/controls';
import { computeViewOffsets, deformHead } from './shape/deformHead';
import type { FaceMesh } from '../mesh/faceMesh';
import { estimateFaceShape } from './shape/faceShape';
import { fitBuild, measureEarCenter } from './shape/fitBuild';
import { fitSkull } from './shape/fitSkull';
import type { HeadAsset } from '../mesh/headAsset';
import { measureSkullRadii } from '../mesh/headChart';
import { computeVertexNormals } from '../mesh/normals';
import { buildOwnHair } from './hair/buildOwnHair';
import { packHairGeometry } from './hair/hairMesh';
import type { RgbaImage } from '../raster/image';
import { viewAtlasImage } from './texture/atlasPair';
import { bakeAtlases } from './texture/bakeAtlases';
import { preparePhoto } from './texture/preparePhoto';
import { projectSurface } from './texture/projection';

export interface GenericHead {
  asset: HeadAsset;
  genericAtlas: RgbaImage;
}

export interface HeadSource {
  /** A square photo. */
  photo: RgbaImage;
  fit: FaceFit;
  /** A square of person probabilities in [0, 255] that covers `photo`. */
  personMask: Uint8Array | null;
}

export interface GeneratedHead {
  mesh: FaceMesh;
  atlas: RgbaImage;
  bareAtlas: RgbaImage;
}

/** Builds one person's head. The result depends only on the arguments, which are not modified. */
export function* generateHeadInSteps(
  { asset, genericAtlas }: GenericHead,
  source: HeadSource,
): Steps<GeneratedHead> {
  const shape = estimateFaceShape(readControls(asset.positions, asset.controlIndices), source.fit);

  const deformed = deformHead(asset, shape);
  yield;
  const photo = preparePhoto(source.photo, shape);
  const analysis = analyzePhoto(photo, source.personMask, shape);
  yield;

  let barePositions = deformed.positions;
  let positions = barePositions;
  let ownHair = null;
  if (analysis.hasSilhouette) {
    const silhouette = measureSilhouette(analysis);
    barePositions = fitBuild(asset, deformed.positions, silhouette, shape.symmetry);
    const skull = fitSkull(asset, barePositions, silhouette, shape);
    positions = skull.positions;
    yield;
    const skullRadii = measureSkullRadii(asset, positions);
    const earY = measureEarCenter(asset, positions).y;
    ownHair = buildOwnHair({ analysis, silhouette, shape, skull, skullRadii, earY });
  }

  const normals = computeVertexNormals(positions, asset.indices, asset.weldIndices);
  const viewOffsets = computeViewOffsets(asset, shape, deformed.positions);
  const head = projectSurface(positions, normals, shape.camera.yaw, viewOffsets);
  yield;
  const atlases = yield* bakeAtlases({
    asset,
    genericAtlas,
    photo,
    shape,
    analysis,
    head,
    ownHair,
  });

  return {
    mesh: {
      positions,
      normals,
      barePositions,
      bareNormals: computeVertexNormals(barePositions, asset.indices, asset.weldIndices),
      rimShades: atlases.rimShades,
      morphDeltas: deformed.morphDeltas,
      ...deformed.grid,
      ...packHairGeometry(ownHair?.geometry ?? { positions: [], uvs: [], colors: [], indices: [] }),
      hairColor: analysis.hairColor,
      skinColor: analysis.skinColor,
    },
    atlas: viewAtlasImage(atlases.ownHair),
    bareAtlas: viewAtlasImage(atlases.bare),
  };
}
