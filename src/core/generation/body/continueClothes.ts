import type { Rgb } from '../../../types/model';
import { applyRamp, lerp, smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, extendFields } from '../../raster/field';
import { computeLuma, computeTrimmedMean } from '../../raster/image';
import { measureMapArea, readMapColor, type BodyMap } from './bodyMap';
import { getMapX, getMapY } from './mapCoordinates';
import { CLOTHES } from './bodyParameters';
import { extendOpening, type Opening } from './extendOpening';

const { size, cellSize } = CLOTHES.map;

/** The body beyond what the photo shows, as fields over `CLOTHES.map`. */
export interface ContinuedClothes extends Opening {
  /** 1 where the photo shows the main fabric. */
  fabric: Float32Array;
  /** The fabric's colour without its pattern. */
  fabricColors: Float32Array[];
  /** Null unless the collar is of another fabric. */
  collarColor: Rgb | null;
  skinColors: Float32Array[];
  /** 0 where `fabricColors` continues a second fabric, which the main one's pattern does not suit. */
  patternWeights: Float32Array;
  /** The area of cloth that differs from its surroundings, such as lettering, a badge or a tie. */
  printArea: number;
}

function scaleColor([red, green, blue]: Rgb, gain: number): Rgb {
  return [red * gain, green * gain, blue * gain];
}

/** Returns a distance that grows with a difference of hue faster than with one of shading. */
function measureColorDistance(first: Rgb, second: Rgb): number {
  const { blackLevel, hueWeight } = CLOTHES.colorDistance;
  const firstSum = first[0] + first[1] + first[2] + blackLevel;
  const secondSum = second[0] + second[1] + second[2] + blackLevel;
  const redGreen = (first[0] - first[1]) / firstSum - (second[0] - second[1]) / secondSum;
  const blueGreen = (first[2] - first[1]) / firstSum - (second[2] - second[1]) / secondSum;
  return (
    Math.abs(firstSum - secondSum) / (firstSum + secondSum) +
    hueWeight * (Math.abs(redGreen) + Math.abs(blueGreen))
  );
}

/** Returns the most common colour among the non-empty `candidates`, which are cells. */
function findCommonColor(colors: Float32Array[], candidates: number[]): Rgb {
  const stride = Math.ceil(candidates.length / CLOTHES.colorSampleCount);
  const samples = candidates
    .filter((_, index) => index % stride === 0)
    .map((cell) => readMapColor(colors, cell));
  const cluster = samples
    .map((center) =>
      samples.filter((color) => measureColorDistance(center, color) < CLOTHES.fabricTolerance / 2),
    )
    .reduce((largest, members) => (members.length > largest.length ? members : largest));
  return computeTrimmedMean(cluster, 0.3, 0.9);
}

/** Returns the colour of the main fabric, preferring the shoulders to a shirt between them. */
function findMainColor(colors: Float32Array[], clothCells: number[]): Rgb {
  if (clothCells.length === 0) return CLOTHES.tShirtColor;
  const outerCells = clothCells.filter(
    (cell) => Math.abs(getMapX(cell % size)) > CLOTHES.innerHalfWidth,
  );
  return findCommonColor(
    colors,
    outerCells.length * cellSize ** 2 > CLOTHES.minClothArea ? outerCells : clothCells,
  );
}

/** Returns the cells around the neck and their colour, or null unless they are of another fabric than `mainColor`. */
function findCollar(
  { crewNeck }: BodyMap,
  colors: Float32Array[],
  clothCells: number[],
  mainColor: Rgb,
): { zone: Float32Array; color: Rgb } | null {
  const { radius, shareRamp, minArea, minShare, minDistance } = CLOTHES.collarZone;
  const zone = blurField(crewNeck, radius, 2).map((share) => applyRamp(shareRamp, share));
  const zoneCells = clothCells.filter((cell) => zone[cell] > 0.9);
  const cells = zoneCells.filter(
    (cell) => measureColorDistance(readMapColor(colors, cell), mainColor) > minDistance,
  );
  const isCollar = cells.length > Math.max(minArea / cellSize ** 2, minShare * zoneCells.length);
  return isCollar ? { zone, color: findCommonColor(colors, cells) } : null;
}

/** Returns `colors`, blurred by `radius`, where `weights` is 1, blending into `farColor` away from there. */
function extendColors(
  colors: Float32Array[],
  weights: Float32Array,
  radius: number,
  farColor: Rgb,
  reach: number = CLOTHES.colorReach,
): Float32Array[] {
  const proximities = blurField(weights, reach, 2);
  const channels = extendFields(colors, weights, radius);
  for (let cell = 0; cell < proximities.length; cell++) {
    const weight = smoothstep(0, CLOTHES.fullProximity, proximities[cell]);
    for (let index = 0; index < 3; index++)
      channels[index][cell] = lerp(farColor[index], channels[index][cell], weight);
  }
  return channels;
}

/** Continues the skin of the neck and the chest, with drawn light where the photo has none of it. */
function continueSkin({ colors, skin }: BodyMap, faceColor: Rgb): Float32Array[] {
  const { radius, shareRamp, chinShadow, yRamp, xRamp } = CLOTHES.unseenSkin;
  const knownShares = blurField(skin, radius, 2);
  const shades = createField(size, (cell, column, row) => {
    const shadow =
      chinShadow * applyRamp(yRamp, getMapY(row)) * applyRamp(xRamp, Math.abs(getMapX(column)));
    return 1 - shadow * applyRamp(shareRamp, knownShares[cell]);
  });
  return extendColors(colors, skin, 1, scaleColor(faceColor, CLOTHES.neckShade)).map((channel) =>
    createField(size, (cell) => channel[cell] * shades[cell]),
  );
}

/** Continues the clothes and the neckline of `map`. Unseen skin follows the face's `skinColor`. */
export function continueClothes(map: BodyMap, skinColor: Rgb): ContinuedClothes {
  const { colors, cloth } = map;
  const { fabricTolerance, patternRadius } = CLOTHES;
  const localColors = extendFields(colors, cloth, patternRadius / 2);
  const clothCells = [...cloth.keys()].filter((cell) => cloth[cell] > 0.5);
  const mainColor = findMainColor(localColors, clothCells);
  const matchMainColor = (source: Float32Array[], cell: number): number =>
    smoothstep(
      fabricTolerance,
      0.7 * fabricTolerance,
      measureColorDistance(mainColor, readMapColor(source, cell)),
    );
  const selectFabric = (source: Float32Array[]): Float32Array =>
    createField(size, (cell) => cloth[cell] && cloth[cell] * matchMainColor(source, cell));
  const fabric = selectFabric(localColors);
  const plainFabric = selectFabric(colors);
  const inner = createField(
    size,
    (cell) => cloth[cell] - Math.max(fabric[cell], plainFabric[cell]),
  );

  const skinColors = continueSkin(map, skinColor);
  const collar = findCollar(map, colors, clothCells, mainColor);
  // Sleeves of another colour continue in it; a shirt front and a collar do not spread.
  const colorWeights = createField(size, (cell, column, row) => {
    const isShirtFront =
      Math.abs(getMapX(column)) < CLOTHES.innerHalfWidth && getMapY(row) < map.shoulderY;
    if (collar && collar.zone[cell] > 0) return plainFabric[cell];
    return Math.max(fabric[cell], isShirtFront ? 0 : CLOTHES.secondFabricWeight * cloth[cell]);
  });
  // A garment in the colour of the skin would look like bare skin where it has no detail.
  const { shade, saturation, reach } = CLOTHES.skinLike;
  const mutedColor = mainColor.map(
    (value) => shade * lerp(computeLuma(...mainColor), value, saturation),
  ) as Rgb;
  const fabricColors =
    measureColorDistance(mainColor, skinColor) < fabricTolerance / 2
      ? extendColors(colors, colorWeights, patternRadius, mutedColor, reach)
      : extendColors(colors, colorWeights, patternRadius, mainColor);
  return {
    fabric,
    fabricColors,
    collarColor: collar?.color ?? null,
    patternWeights: createField(size, (cell) => matchMainColor(fabricColors, cell)),
    skinColors,
    printArea: measureMapArea(
      createField(size, (cell) =>
        Number(
          cloth[cell] > 0.9 &&
            measureColorDistance(readMapColor(colors, cell), readMapColor(localColors, cell)) >
              fabricTolerance,
        ),
      ),
    ),
    ...extendOpening(map, inner, skinColors),
  };
}
