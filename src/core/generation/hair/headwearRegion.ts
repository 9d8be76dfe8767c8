import { applyRamp, RADIANS_PER_DEGREE } from '../../math';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import type { BodySurface } from './bodySurface';
import { HAIR } from './hairParameters';
import { selectAnchoredParts } from './selectAnchoredParts';
import { getCellAt, getCellX, getCellY, GRID_SIZE, measureArea } from './viewGrid';

const { regions: REGIONS, drape: DRAPE } = HAIR;

/** The masks of `ParsedPhoto` over the view grid. */
export type GridMasks = Record<'hair' | 'clothes' | 'accessory' | 'person' | 'valid', Float32Array>;

export interface HeadwearRegion {
  headwear: Float32Array;
  /** True for a hood or a headscarf that reaches the shoulders. */
  isDraped: boolean;
}

/** Returns the share of the rays from the face, between two angles from the crown, that end in cloth. */
function measureClothBorder(masks: GridMasks, [start, end]: readonly number[]): number {
  let [rayCount, clothCount] = [0, 0];
  for (let degrees = start; degrees <= end; degrees += DRAPE.rayStepDegrees) {
    const angle = degrees * RADIANS_PER_DEGREE;
    let [hasCloth, isCropped] = [false, false];
    for (
      let radius = DRAPE.rayRadii[0];
      radius < DRAPE.rayRadii[1] && !isCropped;
      radius += HAIR.outline.rayStep
    ) {
      const cell = getCellAt(radius * Math.sin(angle), radius * Math.cos(angle));
      isCropped = masks.valid[cell] < 0.9;
      if (masks.person[cell] < 0.5) break;
      const cloth = masks.clothes[cell] + masks.accessory[cell];
      // Loose hair can lie over the cloth.
      if (masks.hair[cell] < 0.3) hasCloth = cloth > masks.person[cell] / 2;
    }
    if (hasCloth || !isCropped) rayCount++;
    if (hasCloth) clothCount++;
  }
  return rayCount === 0 ? 1 : clothCount / rayCount;
}

/** Returns the hood or the headscarf, if cloth borders the head from one jaw to the other. */
function findDrape(masks: GridMasks, { lowerFace }: BodySurface): Float32Array | null {
  const { clothes, accessory } = masks;
  if (DRAPE.sectors.some((sector) => measureClothBorder(masks, sector) < DRAPE.minBorderRatio))
    return null;
  const measureCloth = ({
    xRange,
    yRange,
  }: Record<'xRange' | 'yRange', readonly number[]>): number[] =>
    [clothes, accessory].map((mask) => measureArea(mask, xRange, yRange));
  const [clothesArea, accessoryArea] = measureCloth(DRAPE.upperHead);
  const isAccessory = accessoryArea > clothesArea;
  // A brim or headphones can border the head too, but they leave the throat free.
  const [throatClothes, throatAccessory] = measureCloth(DRAPE.throat);
  if (isAccessory && throatClothes + throatAccessory < DRAPE.minThroatArea) return null;
  return createField(GRID_SIZE, (cell) => {
    if (clothes[cell] + accessory[cell] < 0.01) return 0;
    const distance = Math.abs(getCellX(cell));
    // Spectacles and a mask belong to the face.
    const faceWeight = lowerFace[cell] * Number(!isAccessory || distance < DRAPE.faceHalfWidth);
    const hemY = getCellY(cell) - DRAPE.hemCurvature * distance ** 2;
    return (clothes[cell] + accessory[cell] * (1 - faceWeight)) * applyRamp(DRAPE.hemYRamp, hemY);
  });
}

/** Returns the cloth that lies on the crown. Spectacles and headphones are too low or too thin. */
export function findHeadwearRegion(masks: GridMasks, body: BodySurface): HeadwearRegion {
  const { xRange, yRange } = DRAPE.upperHead;
  const clothArea =
    measureArea(masks.clothes, xRange, yRange) + measureArea(masks.accessory, xRange, yRange);
  if (clothArea < REGIONS.minCrownClothArea) {
    return { headwear: new Float32Array(GRID_SIZE ** 2), isDraped: false };
  }
  const drape = findDrape(masks, body);
  if (drape) return { headwear: drape, isDraped: true };
  const cloth = createField(GRID_SIZE, (cell) => {
    const y = getCellY(cell);
    return (
      masks.clothes[cell] * Number(y > REGIONS.hatClothesMinY) +
      masks.accessory[cell] * Number(y > REGIONS.hatMinY) * (1 - body.lowerFace[cell])
    );
  });
  const headwear = selectAnchoredParts(cloth, {
    cores: blurField(cloth, REGIONS.clothErosionRadius),
    threshold: REGIONS.clothThreshold,
    minAnchorArea: REGIONS.minCrownClothArea,
    isAnchor: (cell) =>
      Math.abs(getCellX(cell)) < REGIONS.crown.halfWidth && getCellY(cell) > REGIONS.crown.minY,
  });
  return { headwear, isDraped: false };
}
