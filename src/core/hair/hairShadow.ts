import { applyRamp } from '../math';
import {
  COLUMN_COUNT,
  convertToCapsule,
  filterMap,
  ROW_COUNT,
  sampleRadius,
  type RadiusMap,
} from '../mesh/radiusMap';

const SHADOW = {
  /** The fraction of the sRGB value that skin loses under hair. */
  maxDarkness: 0.42,
  /** The light is above the head, so a shadow lies this many rows below its hair. */
  rowOffset: 0.5,
  /** Heights above the skin, in head space units, between which hair begins to cast a shadow. */
  heightRamp: [0.025, 0.11] as const,
  /** The number of strand vertices that cover one node wholly. */
  opaqueVertexCount: 3,
};

/** Returns the darkness, with 255 for 1, that the XYZ `strandPositions` cast on each vertex of the head. */
export function computeHairShadows(
  headPositions: Float32Array,
  strandPositions: Float32Array,
  skullMap: RadiusMap,
): Uint8Array {
  const counts = new Float32Array(ROW_COUNT * COLUMN_COUNT);
  for (let offset = 0; offset < strandPositions.length; offset += 3) {
    const { column, row, radius } = convertToCapsule(
      strandPositions[offset],
      strandPositions[offset + 1],
      strandPositions[offset + 2],
    );
    counts[
      Math.min(ROW_COUNT - 1, Math.round(row)) * COLUMN_COUNT + (Math.round(column) % COLUMN_COUNT)
    ] += applyRamp(SHADOW.heightRamp, radius - sampleRadius(skullMap, column, row));
  }
  const coverage = filterMap(
    filterMap(counts.map((count) => Math.min(1, count / SHADOW.opaqueVertexCount))),
  );
  const shadows = new Uint8Array(headPositions.length / 3);
  for (let vertex = 0; vertex < shadows.length; vertex++) {
    const { column, row } = convertToCapsule(
      headPositions[3 * vertex],
      headPositions[3 * vertex + 1],
      headPositions[3 * vertex + 2],
    );
    if (row < ROW_COUNT)
      shadows[vertex] =
        255 * SHADOW.maxDarkness * sampleRadius(coverage, column, row - SHADOW.rowOffset);
  }
  return shadows;
}
