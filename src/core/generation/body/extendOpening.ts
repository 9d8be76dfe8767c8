import type { Rgb } from '../../../types/model';
import { applyRamp, clamp, lerp, smoothstep } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, sampleField } from '../../raster/field';
import { computeLuma, computeTrimmedMean } from '../../raster/image';
import { sampleProfile, smoothProfile } from '../../raster/profile';
import { measureMapArea, readMapColor, type BodyMap } from './bodyMap';
import { getMapColumn, getMapX, getMapY } from './mapCoordinates';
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

/** Returns the colour of the shirt `garment`, and the colour and column of a tie, from just above `cut`. */
function measureWedge(
  { colors, cloth }: BodyMap,
  garment: Float32Array,
  cut: Cut,
): { shirtColor: Rgb; tieColor: Rgb; tieColumn: number } {
  const { tieHalfWidth, sampleHeight, innerWidthRatio } = OPENING.wedge;
  const listCells = (region: Float32Array, center: number, halfWidth: number): number[] => {
    const cells: number[] = [];
    const startRow = Math.max(0, Math.ceil(cut.getRow(cut.center) - sampleHeight));
    for (let cell = startRow * size; cell < region.length; cell++) {
      if (region[cell] > 0.5 && Math.abs((cell % size) - center) < halfWidth) cells.push(cell);
    }
    return cells;
  };
  const measureColor = (cells: number[], minQuantile: number, maxQuantile: number): Rgb =>
    computeTrimmedMean(
      cells.map((cell) => readMapColor(colors, cell)),
      minQuantile,
      maxQuantile,
    );
  const innerHalfWidth = innerWidthRatio * cut.halfWidth;
  const innerCells = listCells(garment, cut.center, innerHalfWidth);
  const shirtCells =
    innerCells.length > 0 ? innerCells : listCells(garment, cut.center, cut.halfWidth);
  const shirtColor = measureColor(shirtCells, 0.4, 0.9);
  let [moment, totalWeight] = [cut.center, 1];
  for (const cell of listCells(cloth, cut.center, Math.min(innerHalfWidth, 2 * tieHalfWidth))) {
    const weight = (computeLuma(...readMapColor(colors, cell)) - computeLuma(...shirtColor)) ** 2;
    moment += weight * (cell % size);
    totalWeight += weight;
  }
  const tieColumn = moment / totalWeight;
  const tieCells = listCells(cloth, tieColumn, tieHalfWidth);
  return {
    shirtColor,
    tieColor: tieCells.length > 0 ? measureColor(tieCells, 0.1, 0.5) : shirtColor,
    tieColumn,
  };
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
  const { shirtColor, tieColor, tieColumn } = measureWedge(map, garment, cut);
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
        clamp(
          tieHalfWidth + 0.5 - Math.abs(column - lerp(getMapColumn(0), tieColumn, scale)),
          0,
          1,
        ),
      );
      channel[cell] = lerp(value * shade, channel[cell], skinWeight);
    });
  });
}

/** Returns the row of the photo that a position shows. Below `lastRows`, that is their stretched reflection. */
function createRowMapping(lastRows: Int32Array): Opening['getPhotoRow'] {
  const { stretch, smoothingRadius } = CLOTHES.runOut;
  const edgeRows = smoothProfile([...lastRows], smoothingRadius).map((row, column) =>
    // Smoothing must not move the edge above known cells, which would be stretched.
    Math.max(row, Math.max(...lastRows.subarray(Math.max(0, column - 1), column + 2)) - 1),
  );
  return (column, row) => {
    const edgeRow = sampleProfile(edgeRows, column);
    return row > edgeRow ? edgeRow - (row - edgeRow) / stretch : row;
  };
}

/** Returns the photo's opacity. It fades out before the picture's edge, or after it near the neckline. */
function fadePhoto(
  { known, cloth }: BodyMap,
  lastRows: Int32Array,
  opening: Float32Array,
  skin: Float32Array,
  getPhotoRow: Opening['getPhotoRow'],
): Float32Array {
  const { radius, shareRamp, sideRamp, heightRamp } = CLOTHES.edgeFade;
  const shares = blurField(
    createField(size, (_, column, row) => Number(row <= lastRows[column])),
    radius,
    2,
  );
  const { lengthRange, heightRamp: clothHeightRamp } = CLOTHES.runOut;
  const heights = new Float32Array(size);
  cloth.forEach((value, cell) => (heights[cell % size] += value));
  const lengths = heights.map((height) => lerp(...lengthRange, applyRamp(clothHeightRamp, height)));
  return createField(size, (cell, column, row) => {
    const photoRow = getPhotoRow(column, row);
    const opacity =
      photoRow === row
        ? known[cell]
        : Math.max(
            Math.min(known[cell], sampleField(known, size, column, photoRow)),
            sampleField(cloth, size, column, photoRow) *
              smoothstep(lengths[column], 0, row - photoRow) *
              (1 - skin[cell]),
          );
    if (opacity === 0) return 0;
    const strength = Math.max(
      applyRamp(sideRamp, Math.abs(getMapX(column))),
      applyRamp(heightRamp, getMapY(photoRow)),
    );
    return opacity * lerp(1, applyRamp(shareRamp, shares[cell]), strength * (1 - opening[cell]));
  });
}

export interface Opening {
  /** Above one half inside the opening. */
  opening: Float32Array;
  openingColors: Float32Array[];
  /** The photo's opacity over the continued body. */
  photoWeights: Float32Array;
  getPhotoRow(column: number, row: number): number;
}

/** Continues the opening beyond the known cells. `inner` is the cloth that is not the main fabric. */
export function extendOpening(
  map: BodyMap,
  inner: Float32Array,
  skinColors: Float32Array[],
): Opening {
  const lastRows = findLastRows(map.known);
  const neckline = extendNeckline(map, lastRows);
  const sharpOpening = neckline.slice();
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
  const getPhotoRow = createRowMapping(lastRows);
  const photoWeights = fadePhoto(map, lastRows, opening, neckline, getPhotoRow);
  return { opening, openingColors, photoWeights, getPhotoRow };
}
