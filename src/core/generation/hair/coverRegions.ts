import { smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { findComponents } from '../../raster/components';
import { computeSignedDistances } from '../../raster/signedDistance';
import type { FittedPortrait } from '../fittedPortrait';
import { sampleMask } from '../parsing/parsedPhoto';
import { NO_DEPTH, type BodySurface } from './bodySurface';
import { HAIR } from './hairParameters';
import {
  CELLS_PER_UNIT,
  getGridPlacement,
  getViewX,
  getViewY,
  GRID_SIZE,
  measureArea,
} from './viewGrid';

const { regions: REGIONS } = HAIR;

/** Fields over the view grid. The cover is the hair and the headwear together. */
export interface CoverRegions {
  hair: Float32Array;
  headwear: Float32Array;
  cover: Float32Array;
  /** The rest of the person, which the cover must not hide. */
  exposed: Float32Array;
  valid: Float32Array;
  /** Signed distances in head space units, positive inside. */
  coverDistances: Float32Array;
  exposedDistances: Float32Array;
  backgroundDistances: Float32Array;
  hasHair: boolean;
  hasHeadwear: boolean;
  /** True for a hood or a headscarf that reaches the shoulders. */
  isDraped: boolean;
}

const getCellX = (cell: number): number => getViewX(cell % GRID_SIZE);
const getCellY = (cell: number): number => getViewY((cell / GRID_SIZE) | 0);

function mapCells(computeValue: (cell: number) => number): Float32Array {
  const field = new Float32Array(GRID_SIZE ** 2);
  for (let cell = 0; cell < field.length; cell++) field[cell] = computeValue(cell);
  return field;
}

function resampleMask({ camera }: FittedPortrait, mask: Float32Array): Float32Array {
  const { origin, axisX } = getGridPlacement(camera);
  const field = new Float32Array(GRID_SIZE ** 2);
  for (let row = 0, cell = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++, cell++) {
      const x = origin.x + axisX.x * column - axisX.y * row;
      field[cell] = sampleMask(mask, x, origin.y + axisX.y * column + axisX.x * row);
    }
  }
  return field;
}

function measureDistances(field: Float32Array): Float32Array {
  const distances = computeSignedDistances(field);
  for (let cell = 0; cell < distances.length; cell++) distances[cell] /= CELLS_PER_UNIT;
  return distances;
}

/** Returns `field` on and near those components of `cores` that have `minArea` and an anchor. */
function selectAnchoredParts(
  field: Float32Array,
  cores: Float32Array,
  threshold: number,
  minArea: number,
  isAnchor: (cell: number) => boolean,
): Float32Array {
  const selection = new Float32Array(field.length);
  for (const { cells } of findComponents(cores, threshold)) {
    if (cells.filter(isAnchor).length < minArea * CELLS_PER_UNIT ** 2) continue;
    for (const cell of cells) selection[cell] = 1;
  }
  const proximity = blurField(selection, REGIONS.edgeRadius);
  for (let cell = 0; cell < field.length; cell++) {
    selection[cell] = field[cell] * Math.min(1, 20 * proximity[cell]);
  }
  return selection;
}

/** Returns the cloth that lies on the crown. Spectacles, masks and headphones are too thin or low. */
function findHeadwear(
  clothes: Float32Array,
  accessory: Float32Array,
  { lowerFace }: BodySurface,
): Pick<CoverRegions, 'headwear' | 'isDraped'> {
  const selectCloth = (clothesMinY: number, accessoryMinY: number, fade: number): Float32Array => {
    const cloth = mapCells((cell) => {
      if (clothes[cell] + accessory[cell] < 0.01) return 0;
      const y = getCellY(cell);
      return (
        clothes[cell] * smoothstep(clothesMinY - fade, clothesMinY + fade, y) +
        accessory[cell] *
          smoothstep(accessoryMinY - fade, accessoryMinY + fade, y) *
          (1 - lowerFace[cell])
      );
    });
    const isOnCrown = (cell: number): boolean =>
      Math.abs(getCellX(cell)) < REGIONS.crown.halfWidth && getCellY(cell) > REGIONS.crown.minY;
    const cores = blurField(cloth, REGIONS.clothErosionRadius);
    return selectAnchoredParts(cloth, cores, 0.8, REGIONS.minCrownClothArea, isOnCrown);
  };
  const drape = selectCloth(REGIONS.drapeMinY, REGIONS.drapeMinY, REGIONS.drapeFade);
  if (!drape.some((value) => value > 0.5)) return { headwear: drape, isDraped: false };
  const isDraped = [
    [-2, 0],
    [0, 2],
  ].every((xRange) =>
    REGIONS.drapeTestYs.every(
      (y) => measureArea(drape, xRange, [y - 0.25, y]) > REGIONS.minDrapeArea,
    ),
  );
  return {
    headwear: isDraped ? drape : selectCloth(REGIONS.hatClothesMinY, REGIONS.hatMinY, 0.05),
    isDraped,
  };
}

export function findCoverRegions(portrait: FittedPortrait, body: BodySurface): CoverRegions {
  const { masks } = portrait.parsed;
  const [allHair, clothes, accessory, person, valid] = (
    ['hair', 'clothes', 'accessory', 'person', 'valid'] as const
  ).map((name) => resampleMask(portrait, masks[name]));
  const { headwear, isDraped } = findHeadwear(clothes, accessory, body);
  // Hair that lies only on the lower face is a beard, and hair that is apart is someone else's.
  const hair = selectAnchoredParts(
    allHair,
    allHair,
    0.4,
    REGIONS.minHairArea,
    (cell) =>
      body.lowerFace[cell] < 0.5 &&
      Math.abs(getCellX(cell)) < REGIONS.maxHairAnchorX &&
      (body.depths[cell] === NO_DEPTH || getCellY(cell) > REGIONS.hatMinY),
  );
  const cover = mapCells((cell) => Math.min(1, hair[cell] + headwear[cell]));
  // Bands, clips and headphones in the hair are part of it.
  const surroundings = blurField(cover, REGIONS.ornamentRadius);
  for (let cell = 0; cell < cover.length; cell++) {
    if (accessory[cell] < 0.01 || body.lowerFace[cell] > 0) continue;
    const ornament = accessory[cell] * smoothstep(0.25, 0.4, surroundings[cell]);
    cover[cell] = Math.min(1, Math.max(cover[cell], hair[cell] + ornament));
  }
  const exposed = mapCells((cell) => Math.max(0, person[cell] - cover[cell]));
  const measureHeadArea = (field: Float32Array): number => measureArea(field, [-2, 2], [-2, 2.5]);
  return {
    hair,
    headwear,
    cover,
    exposed,
    valid,
    coverDistances: measureDistances(cover),
    exposedDistances: measureDistances(exposed),
    backgroundDistances: measureDistances(mapCells((cell) => valid[cell] - person[cell])),
    hasHair: measureHeadArea(hair) > REGIONS.maxBaldHairArea,
    hasHeadwear: measureHeadArea(headwear) > REGIONS.minCrownClothArea,
    isDraped,
  };
}
