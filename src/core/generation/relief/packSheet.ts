import { ASSET_TARGET_NAMES } from '../../mesh/morphEntries';
import { MORPH_FIXED_POINT, type ReliefSheet } from '../../mesh/reliefModel';
import { fitInterpolator } from './interpolator';
import type { MorphHandle } from './morphHandles';
import type { GridVertex } from './sheetGrid';

/** Lengths are in view space units. */
const MORPHS = {
  kernel: { radius: 0.9, rounding: 0.035, smoothing: 2e-4 },
  /** A shorter delta is not stored. */
  minDelta: 0.001,
};

export interface SheetVertex extends GridVertex {
  z: number;
  headWeight: number;
  /** The share of the targets that it takes; `headWeight` if omitted. */
  morphWeight?: number;
  /** The weight of the rear texture in a side view. */
  rearWeight?: number;
  isRear?: boolean;
}

/** Returns the triangles `indices` of `vertices`, with the targets of `handles` interpolated. */
export function packSheet(
  vertices: SheetVertex[],
  indices: number[],
  handles: MorphHandle[],
): ReliefSheet {
  const [addUpperDeltas, addLowerDeltas] = ['lower', 'upper'].map((otherSide) => {
    const nodes = handles.filter(({ side }) => side !== otherSide);
    return fitInterpolator(
      nodes.map(({ x, y }) => ({ x, y })),
      nodes.map(({ deltas }) => deltas),
      MORPHS.kernel,
    );
  });
  const usedIndices = [...new Set(indices)];
  const packedIndices = new Uint16Array(vertices.length);
  const positions = new Float32Array(3 * usedIndices.length);
  const vertexWeights = new Uint8Array(4 * usedIndices.length);
  const morphRanges = new Uint32Array(2 * usedIndices.length);
  const entries: number[] = [];
  const deltas = new Float64Array(2 * ASSET_TARGET_NAMES.length);
  const minLength = MORPHS.minDelta * MORPH_FIXED_POINT;

  usedIndices.forEach((source, index) => {
    const vertex = vertices[source];
    const {
      x,
      y,
      z,
      headWeight,
      lowerWeight,
      isBelowLips,
      rearWeight = 0,
      isRear = false,
    } = vertex;
    packedIndices[source] = index;
    positions.set([x, y, z], 3 * index);
    vertexWeights.set(
      [headWeight, isBelowLips, rearWeight, isRear].map((value) => Math.round(255 * Number(value))),
      4 * index,
    );
    const scale = MORPH_FIXED_POINT * (vertex.morphWeight ?? headWeight);
    addUpperDeltas({ x, y }, scale * (1 - lowerWeight), deltas.fill(0));
    addLowerDeltas({ x, y }, scale * lowerWeight, deltas);
    morphRanges[2 * index] = entries.length / 4;
    for (let target = 0; target < ASSET_TARGET_NAMES.length; target++) {
      const deltaX = deltas[2 * target];
      const deltaY = deltas[2 * target + 1];
      if (Math.abs(deltaX) + Math.abs(deltaY) < minLength) continue;
      entries.push(Math.round(deltaX), Math.round(deltaY), 0, target);
    }
    morphRanges[2 * index + 1] = entries.length / 4;
  });
  return {
    positions,
    vertexWeights,
    morphRanges,
    morphEntries: new Int16Array(entries),
    indices: new Uint16Array(indices.map((source) => packedIndices[source])),
  };
}
