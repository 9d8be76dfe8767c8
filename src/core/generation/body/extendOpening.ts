import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp, smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { createField } from '../../raster/field';
import { computeTrimmedMean } from '../../raster/image';
import {
  getMapColumn,
  getMapX,
  getMapY,
  measureMapArea,
  readMapColor,
  type BodyMap,
} from './bodyMap';
import { CLOTHES, OPENING } from './bodyParameters';

// The opening is where skin or an inner garment shows instead of the main fabric.

const { size, cellSize } = CLOTHES.map;

/** The columns over which the known area ends inside the opening. */
interface Cut {
  center: number;
  halfWidth: number;
  /** Returns the last known row at a fractional column, on the line between the cut's ends. */
  getRow(column: number): number;
}

/** Returns the last known row of each column; 0 if it has none. */
function findLastRows(known: Float32Array): Int32Array {
  const lastRows = new Int32Array(size);
  known.forEach((value, cell) => {
    if (value > 0.9) lastRows[cell % size] = Math.floor(cell / size);
  });
  return lastRows;
}

/** Returns the cut through `region` around the midline, or null. It ends where other cloth begins. */
function findCut(region: Float32Array, cloth: Float32Array, lastRows: Int32Array): Cut | null {
  const midline = Math.round(getMapColumn(0));
  const [first, last] = [-1, 1].map((direction) => {
    let end = midline - direction;
    for (let column = midline, gap = 0; gap <= OPENING.maxGap; column += direction) {
      if (Math.abs(getMapX(column)) > OPENING.maxHalfWidth) break;
      const cell = lastRows[column] * size + column;
      if (region[cell] > 0.5) [end, gap] = [column, 0];
      else gap += cloth[cell];
    }
    return end;
  });
  if ((last - first) * cellSize < OPENING.minWidth) return null;
  const slope = clamp(
    (lastRows[last] - lastRows[first]) / (last - first),
    -OPENING.maxSlope,
    OPENING.maxSlope,
  );
  return {
    center: (first + last) / 2,
    halfWidth: (last - first) / 2 + 1.5,
    getRow: (column) =>
      (lastRows[first] + lastRows[last]) / 2 + slope * (column - (first + last) / 2),
  };
}

/** Returns 1 on skin. Unknown cells follow the known ones beside them, and a crew neck elsewhere. */
function extendNeckline(
  { skin, cloth, crewNeck, hasCollar }: BodyMap,
  lastRows: Int32Array,
): Float32Array {
  if (!hasCollar && measureMapArea(skin) === 0) return crewNeck.slice();
  const { voteRadius, crewNeckWeight, roundingRatio } = OPENING;
  const cellVotes = createField(size, (cell) => skin[cell] - cloth[cell]);
  const votes = blurField(cellVotes, voteRadius, 2);
  const nearVotes = blurField(cellVotes, 1, 2);
  const cut = findCut(skin, cloth, lastRows);
  const clothAbove = new Float32Array(size).fill(Number(hasCollar));
  return createField(size, (cell, column, row) => {
    clothAbove[column] = Math.max(clothAbove[column], cloth[cell]);
    const farVote = row > lastRows[column] ? Math.min(0, votes[cell]) : votes[cell];
    const vote = clamp(
      crewNeck[cell] * (1 - clothAbove[column]) +
        (farVote + OPENING.nearVoteWeight * nearVotes[cell]) / crewNeckWeight,
      0,
      1,
    );
    if (!cut || row <= cut.getRow(column)) return vote;
    // A neckline that the picture cuts off closes in a shallow curve.
    const distance = Math.hypot(column - cut.center, (row - cut.getRow(column)) / roundingRatio);
    return Math.max(
      row <= lastRows[column] ? vote : 0,
      clamp(0.5 + (cut.halfWidth - distance) * roundingRatio, 0, 1),
    );
  });
}

/** Returns `inner` where it reaches up to the neck, which lettering and badges do not. */
function selectInnerGarment({ cloth }: BodyMap, inner: Float32Array): Float32Array {
  const fabricHeights = new Float32Array(size);
  return createField(size, (cell, column) => {
    fabricHeights[column] += (cloth[cell] - inner[cell]) * cellSize;
    return fabricHeights[column] < OPENING.maxFabricHeight ? inner[cell] : 0;
  });
}

/** Returns the colours of the shirt `garment` and of a tie in its middle, from just above `cut`. */
function measureWedgeColors({ colors, cloth }: BodyMap, garment: Float32Array, cut: Cut): Rgb[] {
  const { tieHalfWidth, sampleHeight } = OPENING.wedge;
  const listColors = (region: Float32Array, halfWidth: number): Rgb[] =>
    [...region.keys()]
      .filter(
        (cell) =>
          region[cell] > 0.5 &&
          Math.abs((cell % size) - cut.center) < halfWidth &&
          cell / size > cut.getRow(cut.center) - sampleHeight,
      )
      .map((cell) => readMapColor(colors, cell));
  const shirtColor = computeTrimmedMean(listColors(garment, cut.halfWidth), 0.4, 0.9);
  const tieColors = listColors(cloth, tieHalfWidth);
  return [shirtColor, tieColors.length > 0 ? computeTrimmedMean(tieColors, 0.1, 0.7) : shirtColor];
}

/** Continues a shirt and tie below `cut` as a narrowing wedge, in `opening` and `colors`. */
function drawWedge(
  map: BodyMap,
  garment: Float32Array,
  cut: Cut,
  opening: Float32Array,
  colors: Float32Array[],
): void {
  const { tieHalfWidth, blendHeight, lapelShadow } = OPENING.wedge;
  const [shirtColor, tieColor] = measureWedgeColors(map, garment, cut);
  opening.forEach((skinWeight, cell) => {
    const column = cell % size;
    const depth = Math.floor(cell / size) - cut.getRow(column);
    const scale = 1 - (Math.max(0, depth) * OPENING.lapelSlope) / cut.halfWidth;
    const offset = Math.abs(column - lerp(getMapColumn(0), cut.center, scale));
    const inset = cut.halfWidth * scale - offset;
    if (depth < -blendHeight || inset < -2) return;
    opening[cell] = Math.max(skinWeight, clamp(inset, 0, 1));
    const shade = 1 - lapelShadow.strength * smoothstep(lapelShadow.width, 0, inset);
    colors.forEach((channel, index) => {
      const value = lerp(
        shirtColor[index],
        tieColor[index],
        clamp(tieHalfWidth + 0.5 - offset, 0, 1),
      );
      channel[cell] = lerp(value * shade, channel[cell], skinWeight);
    });
  });
}

/** Returns `known`, faded out towards the picture's edge wherever that is far from the neckline. */
function fadePhoto(known: Float32Array, lastRows: Int32Array, opening: Float32Array): Float32Array {
  const { radius, shareRamp, sideRamp, heightRamp } = CLOTHES.edgeFade;
  const shares = blurField(
    createField(size, (_, column, row) => Number(row <= lastRows[column])),
    radius,
    2,
  );
  return createField(size, (cell, column, row) => {
    if (known[cell] === 0) return 0;
    const strength = Math.max(
      applyRamp(sideRamp, Math.abs(getMapX(column))),
      applyRamp(heightRamp, getMapY(row)),
    );
    return (
      known[cell] * lerp(1, applyRamp(shareRamp, shares[cell]), strength * (1 - opening[cell]))
    );
  });
}

export interface Opening {
  /** Above one half inside the opening. */
  opening: Float32Array;
  openingColors: Float32Array[];
  /** The photo's opacity over the continued body. */
  photoWeights: Float32Array;
}

/** Continues the opening beyond the known cells. `inner` is the cloth that is not the main fabric. */
export function extendOpening(
  map: BodyMap,
  inner: Float32Array,
  skinColors: Float32Array[],
): Opening {
  const lastRows = findLastRows(map.known);
  const sharpOpening = extendNeckline(map, lastRows);
  const openingColors = skinColors.map((channel) => channel.slice());
  const { minDrop, minHalfWidth } = OPENING.wedge;
  const garment = selectInnerGarment(map, inner);
  const cut = findCut(garment, map.cloth, lastRows);
  if (
    cut &&
    getMapY(cut.getRow(cut.center)) < map.shoulderY - minDrop &&
    cut.halfWidth * cellSize > minHalfWidth
  )
    drawWedge(map, garment, cut, sharpOpening, openingColors);
  const opening = blurField(sharpOpening, 1, 2);
  return { opening, openingColors, photoWeights: fadePhoto(map.known, lastRows, opening) };
}
