import { applyRamp } from '../../math';
import { blurField } from '../../raster/blur';
import { findComponents } from '../../raster/components';

import { sampleMask, type PortraitMasks } from '../parsing/parsedPhoto';
import type { BodySurface } from './bodySurface';
import { centerParting } from './centerParting';
import { completeCover } from './completeCover';
import type { GridCamera } from './gridCamera';
import { HAIR } from './hairParameters';
import { findHeadwearRegion, type GridMasks, type HeadwearRegion } from './headwearRegion';
import { selectAnchoredParts } from './selectAnchoredParts';
import {
  CELLS_PER_UNIT,
  getCellX,
  getCellY,
  getViewX,
  GRID_SIZE,
  measureArea,
  measureDistances,
} from './viewGrid';
import type { FittedPortrait } from '../fittedPortrait';
import { trimFarSide } from './trimFarSide';
import { trimOutline } from './trimOutline';
import { reclassifyDrape } from './reclassifyDrape';

const { regions: REGIONS } = HAIR;

/** Fields over the view grid. The cover is the hair and the headwear, continued past the picture. */
export interface CoverRegions extends HeadwearRegion {
  hair: Float32Array;
  cover: Float32Array;
  /** The rest of the person, which the cover must not hide. */
  exposed: Float32Array;

  /** Signed distances in head space units, positive inside. */
  coverDistances: Float32Array;
  pictureDistances: Float32Array;
  exposedDistances: Float32Array;
  backgroundDistances: Float32Array;
  hasHair: boolean;
  hasHeadwear: boolean;
}

const createGridField = (): Float32Array => new Float32Array(GRID_SIZE ** 2);

function resampleMasks(masks: PortraitMasks, { locateInPhoto }: GridCamera): GridMasks {
  const [hair, clothes, accessory, person, valid] = Array.from({ length: 5 }, createGridField);
  for (let row = 0, cell = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++, cell++) {
      const { x, y } = locateInPhoto(column, row);
      valid[cell] = sampleMask(masks.valid, x, y);
      person[cell] = sampleMask(masks.person, x, y);
      if (person[cell] < 0.01) continue;
      hair[cell] = sampleMask(masks.hair, x, y);
      clothes[cell] = sampleMask(masks.clothes, x, y);
      accessory[cell] = sampleMask(masks.accessory, x, y);
    }
  }
  return { hair, clothes, accessory, person, valid };
}

/** Hair that lies only on the lower face is a beard, and hair that is apart is someone else's. */
function selectOwnHair(
  { hair }: GridMasks,
  { lowerFace, distances }: BodySurface,
  beardWeight: number,
): Float32Array {
  const { maxDistance, headHalfWidth, neckHalfWidth, neckY } = REGIONS.hairAnchor;
  return selectAnchoredParts(hair, {
    cores: hair,
    threshold: REGIONS.hairThreshold,
    minAnchorArea: REGIONS.minHairAnchorArea,
    isAnchor: (cell) =>
      lowerFace[cell] < 0.5 &&
      distances[cell] > -maxDistance &&
      Math.abs(getCellX(cell)) <
        (getCellY(cell) > neckY ? headHalfWidth : neckHalfWidth * (1 - beardWeight)),
  });
}

/** Clears the small parts of `cover` that would float beside the rest. */
function removeFragments(cover: Float32Array, background: Float32Array): void {
  const { threshold, maxArea, minDistance } = REGIONS.fragment;
  for (const { cells, column } of findComponents(cover, threshold)) {
    if (cells.length > maxArea * CELLS_PER_UNIT ** 2 || Math.abs(getViewX(column)) < minDistance)
      continue;
    for (const cell of cells) [cover[cell], background[cell]] = [0, background[cell] + cover[cell]];
  }
}

/** Returns null for a bare head. */
export function findCoverRegions(
  portrait: FittedPortrait,
  camera: GridCamera,
  body: BodySurface,
): CoverRegions | null {
  const masks = resampleMasks(portrait.parsed.masks, camera);
  trimFarSide(masks, body, portrait.camera.yaw);
  const { clothes, accessory, person, valid } = masks;
  const { headwear, isDraped } = reclassifyDrape(
    findHeadwearRegion(masks, body),
    masks,
    portrait.parsed,
    camera,
  );
  const hair = selectOwnHair(masks, body, portrait.head.beardWeight);
  centerParting(hair, camera, body, portrait.camera.yaw);
  const hasHeadwear = headwear.some((value) => value > 0.5);
  // The dark outline of a bald crown is often misclassified as a thin strip of hair.
  const hairTests = hasHeadwear ? REGIONS.coveredHairTests : REGIONS.hairTests;
  const hasHair =
    hair.some((value) => value > 0.5) &&
    hairTests.some(({ yRange, minArea }) => measureArea(hair, [-2, 2], yRange) > minArea);
  if (!hasHair && !hasHeadwear) return null;

  const surroundings = blurField(hair, REGIONS.ornamentRadius);
  const [cover, exposed, background] = Array.from({ length: 3 }, createGridField);
  for (let cell = 0; cell < cover.length; cell++) {
    let value = hair[cell] + headwear[cell];
    if (surroundings[cell] > 0.001 && body.lowerFace[cell] === 0) {
      // Bands and clips belong to the hair, as does hair that is misclassified as cloth.
      const ornament =
        getCellY(cell) > HAIR.browY
          ? (accessory[cell] + clothes[cell]) *
            applyRamp(REGIONS.upperOrnamentRamp, surroundings[cell])
          : accessory[cell] * applyRamp(REGIONS.lowerOrnamentRamp, surroundings[cell]);
      value = Math.max(value, hair[cell] + ornament);
    }

    cover[cell] = Math.min(1, value);
    exposed[cell] = Math.max(0, person[cell] - value);
    background[cell] = valid[cell] - person[cell];
  }
  if (!hasHeadwear) trimOutline({ cover, hair, background });
  removeFragments(cover, background);
  const pictureDistances = measureDistances(valid);
  completeCover({ cover, headwear, exposed, background, pictureDistances }, body);
  return {
    hair,
    headwear,
    cover,
    exposed,
    coverDistances: measureDistances(cover),
    pictureDistances,
    exposedDistances: measureDistances(exposed),
    backgroundDistances: measureDistances(background),
    hasHair,
    hasHeadwear,
    isDraped,
  };
}
