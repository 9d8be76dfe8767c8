import { applyRamp, clamp, lerp } from '../../math';
import { blurField } from '../../raster/blur';
import { createField, inpaintFields, sampleField } from '../../raster/field';
import { getMapColumn, getMapX, getMapY, type BodyMap } from './bodyMap';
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

/** Returns the cut through `region` that spans the midline, or null. */
function findCut(region: Float32Array, lastRows: Int32Array): Cut | null {
  const midline = Math.round(getMapColumn(0));
  const [first, last] = [-1, 1].map((direction) => {
    let end = midline - direction;
    for (let column = midline; Math.abs(column - end) <= OPENING.maxGap; column += direction) {
      if (Math.abs(getMapX(column)) > OPENING.maxHalfWidth) break;
      if (region[lastRows[column] * size + column] > 0.5) end = column;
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
    getRow: (column) => lastRows[midline] + slope * (column - midline),
  };
}

/** Returns 1 on skin. Unknown cells follow the known ones beside them, and a crew neck elsewhere. */
function extendNeckline(
  { skin, cloth, crewNeck, hasCollar }: BodyMap,
  lastRows: Int32Array,
): Float32Array {
  const { voteRadius, crewNeckWeight, roundingRatio } = OPENING;
  const cellVotes = createField(size, (cell) => skin[cell] - cloth[cell]);
  const votes = blurField(cellVotes, voteRadius, 2);
  const nearVotes = blurField(cellVotes, 1, 2);
  const cut = findCut(skin, lastRows);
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

/** Continues a shirt and tie below `cut` as a narrowing wedge, in `opening` and `colors`. */
function drawWedge(
  map: BodyMap,
  cut: Cut,
  lastRows: Int32Array,
  opening: Float32Array,
  colors: Float32Array[],
): void {
  const { halfWidth } = cut;
  const clothColors = inpaintFields(map.colors, map.cloth);
  opening.forEach((value, cell) => {
    const [column, row] = [cell % size, Math.floor(cell / size)];
    const depth = row - cut.getRow(column);
    const scale = 1 - (Math.max(0, depth) * OPENING.lapelSlope) / halfWidth;
    const offset = column - lerp(getMapColumn(0), cut.center, scale);
    const inset = halfWidth * scale - Math.abs(offset);
    if (row < Math.min(cut.getRow(column), lastRows[column] || size) - 2 || inset < -2) return;
    opening[cell] = Math.max(value, clamp(inset, 0, 1));
    const source = cut.center + clamp(offset, 2.5 - halfWidth, halfWidth - 2.5);
    const sourceRow = Math.min(row, lastRows[Math.round(source)] - 0.5);
    colors.forEach(
      (channel, index) =>
        (channel[cell] = sampleField(clothColors[index], size, source, sourceRow)),
    );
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
  const cut = findCut(selectInnerGarment(map, inner), lastRows);
  if (
    cut &&
    getMapY(cut.getRow(cut.center)) < map.shoulderY - minDrop &&
    cut.halfWidth * cellSize > minHalfWidth
  )
    drawWedge(map, cut, lastRows, sharpOpening, openingColors);
  const opening = blurField(sharpOpening, 1, 2);
  return { opening, openingColors, photoWeights: fadePhoto(map.known, lastRows, opening) };
}
