import type { Rgb } from '../../../types/model';
import { clamp, lerp, smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, inpaintFields, sampleField } from '../../raster/field';
import { computeTrimmedMean } from '../../raster/image';
import { getMapColumn, getMapRow, getMapX, readMapColor, type BodyMap } from './bodyMap';
import { CLOTHES } from './bodyParameters';

const { size, cellSize } = CLOTHES.map;

/** The body beyond what the photo shows, as fields over `CLOTHES.map`. */
export interface ContinuedClothes {
  /** 1 where the photo shows the main fabric. */
  fabric: Float32Array;
  /** The fabric's colour without its pattern. */
  fabricColors: Float32Array[];
  /** Above one half where skin or an inner garment shows instead of the fabric. */
  opening: Float32Array;
  openingColors: Float32Array[];
  skinColors: Float32Array[];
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

/** Returns the means of `colors` within `radius` cells, weighted by `weights`. */
function blurColors(colors: Float32Array[], weights: Float32Array, radius: number): Float32Array[] {
  const totals = blurField(weights, radius, 2);
  return colors.map((channel) =>
    blurField(
      channel.map((value, cell) => value * weights[cell]),
      radius,
      2,
    ).map((sum, cell) => sum / Math.max(totals[cell], 1e-4)),
  );
}

/** Returns the most common colour of the cloth, preferring the shoulders to a shirt between them. */
function findMainColor(colors: Float32Array[], cloth: Float32Array): Rgb {
  const cells = [...cloth.keys()].filter((cell) => cloth[cell] > 0.5);
  if (cells.length === 0) return CLOTHES.tShirtColor;
  const outerCells = cells.filter(
    (cell) => Math.abs(getMapX(cell % size)) > CLOTHES.innerHalfWidth,
  );
  const candidates = outerCells.length * cellSize ** 2 > CLOTHES.minClothArea ? outerCells : cells;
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

/** Returns `colors` where `weights` is 1, blending into `farColor` away from there. */
function extendColors(
  colors: Float32Array[],
  weights: Float32Array,
  farColor: Rgb,
): Float32Array[] {
  const proximities = blurField(weights, CLOTHES.colorReach, 2);
  return inpaintFields(colors, weights).map((channel, index) =>
    channel.map((value, cell) =>
      lerp(farColor[index], value, smoothstep(0, CLOTHES.fullProximity, proximities[cell])),
    ),
  );
}

/** Returns 1 on skin. Unknown cells follow the known ones near them, and a crew neck elsewhere. */
function extendNeckline({ skin, cloth, crewNeck }: BodyMap): Float32Array {
  const votes = skin.map((value, cell) => value - cloth[cell]);
  const [near, far] = CLOTHES.necklineVote.radii.map((radius) => blurField(votes, radius, 2));
  const { crewNeckWeight } = CLOTHES.necklineVote;
  return crewNeck.map((value, cell) =>
    clamp(value + (4 * near[cell] + far[cell]) / crewNeckWeight, 0, 1),
  );
}

/**
 * Continues a shirt and tie below the picture's edge as a narrowing wedge. It writes the wedge to
 * `opening` and `colors`, and `inner` is the known cloth that is not the main fabric.
 */
function extendInnerGarment(
  map: BodyMap,
  inner: Float32Array,
  opening: Float32Array,
  colors: Float32Array[],
): void {
  const [minColumn, maxColumn] = [-1, 1].map((side) =>
    Math.round(getMapColumn(side * CLOTHES.innerHalfWidth)),
  );
  const ends: { column: number; row: number }[] = [];
  const lastRows = new Int32Array(size);
  for (let column = minColumn; column <= maxColumn; column++) {
    let row = size - 1;
    while (row > 0 && map.known[row * size + column] < 0.9) row--;
    lastRows[column] = row;
    const cell = row * size + column;
    // Lettering is also unlike the fabric, but it does not reach up to the neck.
    let fabricHeight = 0;
    for (let above = cell; above >= 0; above -= size)
      fabricHeight += (map.cloth[above] - inner[above]) * cellSize;
    if (
      row > getMapRow(CLOTHES.maxAccessoryY) &&
      inner[cell] > 0.5 &&
      fabricHeight < CLOTHES.minInnerWidth
    )
      ends.push({ column, row });
  }
  if (ends.length * cellSize < CLOTHES.minInnerWidth) return;
  const [first, last] = [ends[0], ends.at(-1)!];
  const halfWidth = (last.column - first.column) / 2;
  const startCenter = first.column + halfWidth;
  const startRow = Math.min(first.row, last.row) - 2;
  for (let row = startRow; row < size; row++) {
    const scale = 1 - (Math.max(0, row - startRow - 2) * CLOTHES.lapelSlope) / halfWidth;
    if (scale <= 0) return;
    const center = lerp(getMapColumn(0), startCenter, scale);
    for (let column = minColumn - 3; column <= maxColumn + 3; column++) {
      const cell = row * size + column;
      const source = clamp(startCenter + column - center, first.column + 1, last.column - 1);
      const sourceRow = lastRows[Math.round(source)];
      opening[cell] = Math.max(
        opening[cell],
        clamp(halfWidth * scale + 1 - Math.abs(column - center), 0, 1),
      );
      colors.forEach((channel, index) => {
        channel[cell] = sampleField(
          map.colors[index],
          size,
          source,
          Math.min(row, sourceRow - 0.5),
        );
      });
    }
  }
}

/** Continues the clothes and the neckline of `map`. Unseen skin takes `neckColor`. */
export function continueClothes(map: BodyMap, neckColor: Rgb): ContinuedClothes {
  const { colors, cloth, skin } = map;
  const { fabricTolerance, patternRadius } = CLOTHES;
  const localColors = blurColors(colors, cloth, patternRadius / 2);
  const mainColor = findMainColor(localColors, cloth);
  const selectFabric = (source: Float32Array[]): Float32Array =>
    cloth.map(
      (weight, cell) =>
        weight &&
        weight *
          smoothstep(
            fabricTolerance,
            0.7 * fabricTolerance,
            measureColorDistance(mainColor, readMapColor(source, cell)),
          ),
    );
  const fabric = selectFabric(localColors);
  const plainFabric = selectFabric(colors);
  const inner = createField(
    size,
    (cell) => cloth[cell] - Math.max(fabric[cell], plainFabric[cell]),
  );

  const skinColors = extendColors(blurColors(colors, skin, 1), skin, neckColor);
  const opening = extendNeckline(map);
  const openingColors = skinColors.map((channel) => channel.slice());
  extendInnerGarment(map, inner, opening, openingColors);
  return {
    fabric,
    fabricColors: extendColors(blurColors(colors, fabric, patternRadius), fabric, mainColor),
    opening: blurField(opening, 1),
    openingColors,
    skinColors,
  };
}
