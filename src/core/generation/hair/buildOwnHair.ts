import type { Rgb } from '../../../types/model';
import { NO_OWN_HAIR, type OwnHairMesh } from '../../mesh/ownHairMesh';
import { createSolidImage, type RgbaImage } from '../../raster/image';
import type { FittedPortrait } from '../fittedPortrait';
import { measureBodySurface } from './bodySurface';
import { findCoverRegions } from './coverRegions';
import { findCoveredEars, measureEarBounds } from './ears';
import { buildHairChart } from './hairChart';
import { packHairGeometry } from './packHairGeometry';
import { HAIR } from './hairParameters';
import { buildHairSurface } from './hairSurface';
import { paintHairTexture } from './hairTexture';
import { createHairVolume } from './hairVolume';
import { fitHeadwear } from './headwearShape';
import { buildOutlineCard } from './outlineCard';
import { choosePoleTilt, layOutQuilt } from './quiltLayout';
import { measureScalpCover } from './shadeScalp';
import { measureSideOpacity } from './sideOpacity';
import { measureRoughness } from './clumps';
import { measureMirrorWeight } from './mirrorLayer';
import { findTiedHair } from './tiedHair';
import { findCoverBounds } from './coverBounds';
import { CELLS_PER_UNIT } from './viewGrid';
import { createGridCamera } from './gridCamera';
import { computeOutlineDepths } from './frontDepths';

export interface OwnHair {
  mesh: OwnHairMesh;
  texture: RgbaImage;
  /** Null if the photo shows no hair. */
  hairColor: Rgb | null;
  /** Over the head chart, 1 where opaque hair covers the skin. */
  scalpCover: Float32Array;
}

/** Builds the person's hair and headwear as one mesh around the bare head. */
export function buildOwnHair(portrait: FittedPortrait): OwnHair {
  const { camera, parsed } = portrait;
  const gridCamera = createGridCamera(camera, portrait.head.body.camera);
  const body = measureBodySurface(portrait, gridCamera.project);
  const regions = findCoverRegions(portrait, gridCamera, body);
  if (!regions) {
    return {
      mesh: NO_OWN_HAIR,
      texture: createSolidImage([0, 0, 0]),
      hairColor: null,
      scalpCover: new Float32Array(),
    };
  }
  const surfaces = { ...gridCamera, camera, body, regions, earBounds: measureEarBounds(portrait) };
  const measurements = { ...surfaces, mirrorWeight: measureMirrorWeight(surfaces) };
  const coveredEars = findCoveredEars(measurements, portrait);
  const context = {
    ...measurements,
    ...findTiedHair(measurements, coveredEars),
    coveredEars,
    roughness: regions.hasHeadwear ? 0 : measureRoughness(regions),
    sideOpacity: measureSideOpacity(measurements, portrait),
  };
  const bounds = findCoverBounds(context);
  const headwear = fitHeadwear(context, parsed);
  const chart = buildHairChart(context, headwear);
  const outlineDepths = computeOutlineDepths(context);
  const volume = createHairVolume(context, chart, headwear, outlineDepths);
  const card = buildOutlineCard(context, bounds, outlineDepths);

  const { minCellSize, cellsPerSide, maxTriangleCount } = HAIR.surface;
  let cellSize = Math.max(minCellSize, bounds.size / CELLS_PER_UNIT / cellsPerSide);
  const shape = { volume, chart, headwear };
  const maxIndexCount = 3 * maxTriangleCount - card.indices.length;
  let surface = buildHairSurface(context, shape, bounds, cellSize);
  while (surface.indices.length > maxIndexCount) {
    cellSize *= 1.02 * Math.sqrt(surface.indices.length / maxIndexCount);
    surface = buildHairSurface(context, shape, bounds, cellSize);
  }
  const layout = layOutQuilt(surface, choosePoleTilt(context));
  return {
    mesh: {
      ...packHairGeometry(card, surface, context, bounds, layout),
      hasHeadwear: regions.hasHeadwear,
      coveredEars,
    },
    scalpCover: measureScalpCover(surface),
    ...paintHairTexture(context, {
      ...shape,
      bounds,
      parsed,
      browColor: portrait.colors.brow,
      layout,
    }),
  };
}
