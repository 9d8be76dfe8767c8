import { applyRamp, clamp, lerp } from '../math';
import {
  COLUMN_COUNT,
  convertFromCapsule,
  convertToCapsule,
  EQUATOR_ROW,
  filterMap,
  sampleRadius,
  wrapColumns,
  type RadiusMap,
} from '../mesh/radiusMap';

/** Lengths are in head space units. */
const MORPH = {
  /** Hair ends at this fraction of the other hair's height, and so hidden under it. */
  finalHeightRatio: 0.72,
  minHeight: 0.02,
  /** Hair retracts no further than to these rows, which lie on the crown of a bald head too. */
  crownRowCount: EQUATOR_ROW / 2 - 1,
  /** Hair before the throat sinks into the neck, since it would cross the face to retract. */
  throatRampY: [-0.6, -1.1],
  /** Over the cosine of the angle from the front. */
  throatRampCosine: [0.1, 0.6],
} as const;

const WRAPPED_COLUMNS = Array.from({ length: COLUMN_COUNT }, (_, column) => wrapColumns(column));

export interface HairExtent {
  /** The surface under the hair: the skull and the neck. */
  skullMap: RadiusMap;
  /** The outer surface of the hair alone. */
  hairMap: RadiusMap;
}

/** Returns, per node, the smoothed offsets in columns and in rows to the nearest node of `hairMap`. */
function computeRetraction(hairMap: RadiusMap): Float32Array[] {
  const isCovered = (node: number): boolean =>
    hairMap[node] > 0 || node < MORPH.crownRowCount * COLUMN_COUNT;
  const edgeNodes = [...hairMap.keys()].filter(
    (node) => isCovered(node) && ![node - 1, node + 1, node + COLUMN_COUNT].every(isCovered),
  );
  const offsets = [new Float32Array(hairMap.length), new Float32Array(hairMap.length)];
  const edgeRows = edgeNodes.map((node) => Math.floor(node / COLUMN_COUNT));
  for (let node = 0; node < hairMap.length; node++) {
    if (isCovered(node)) continue;
    const row = Math.floor(node / COLUMN_COUNT);
    const columnShift = COLUMN_COUNT - (node % COLUMN_COUNT);
    let minDistance = Infinity;
    for (let index = 0; edgeRows[index] <= row; index++) {
      const rowOffset = edgeRows[index] - row;
      const columnOffset = WRAPPED_COLUMNS[(edgeNodes[index] + columnShift) % COLUMN_COUNT];
      const distance = rowOffset * rowOffset + columnOffset * columnOffset;
      if (distance >= minDistance) continue;
      minDistance = distance;
      offsets[0][node] = columnOffset;
      offsets[1][node] = rowOffset;
    }
  }
  return offsets.map((map) => filterMap(filterMap(map)));
}

function computeHeights({ skullMap, hairMap }: HairExtent): Float32Array {
  return hairMap.map((radius, node) => Math.max(MORPH.minHeight, radius - skullMap[node]));
}

/**
 * Returns two shapes of the hair `positions` on the head of `target`. `carried` only follows that
 * head. `merged` is also retracted to the outline of its hair, and lies just under that hair.
 */
export function computeHairMorph(
  positions: Float32Array,
  source: HairExtent,
  target: HairExtent,
): Record<'carried' | 'merged', Float32Array> {
  const [columnOffsets, rowOffsets] = computeRetraction(target.hairMap);
  const sourceHeights = filterMap(filterMap(computeHeights(source), Math.max));
  const targetHeights = filterMap(computeHeights(target));
  const baseOffsets = filterMap(
    target.skullMap.map((radius, node) => radius - source.skullMap[node]),
  );
  const [carried, merged] = [positions.slice(), positions.slice()];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const y = positions[offset + 1];
    const z = positions[offset + 2];
    const { column, row, radius } = convertToCapsule(positions[offset], y, z);
    const carriedScale = 1 + sampleRadius(baseOffsets, column, row) / (radius || 1);
    carried[offset] *= carriedScale;
    if (row < EQUATOR_ROW) carried[offset + 1] *= carriedScale;
    carried[offset + 2] *= carriedScale;

    const height = radius - sampleRadius(source.skullMap, column, row);
    const level = clamp(height / sampleRadius(sourceHeights, column, row), 0, 1.2);
    const nextColumn = column + sampleRadius(columnOffsets, column, row) + COLUMN_COUNT;
    const nextRow = Math.max(0, row + sampleRadius(rowOffsets, column, row));
    const skullRadius = sampleRadius(target.skullMap, nextColumn, nextRow);
    const nextHeight =
      MORPH.finalHeightRatio * level * sampleRadius(targetHeights, nextColumn, nextRow);
    // Vertices inside the neck stay as near to its axis while they pass the jaw.
    const nextRadius =
      height < 0
        ? clamp(skullRadius + height, 0, radius)
        : skullRadius + Math.max(MORPH.minHeight, nextHeight);
    merged.set(convertFromCapsule(nextColumn, nextRow, nextRadius), offset);

    if (y > MORPH.throatRampY[0] || z <= 0) continue;
    const throatWeight =
      applyRamp(MORPH.throatRampY, y) * applyRamp(MORPH.throatRampCosine, z / radius);
    merged[offset] *= 1 - throatWeight;
    merged[offset + 1] = lerp(merged[offset + 1], y, throatWeight);
    merged[offset + 2] *= 1 - throatWeight;
  }
  return { carried, merged };
}
