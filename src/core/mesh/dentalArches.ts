import { getSection, type HeadAsset } from './headAsset';

/**
 * The `teeth` section holds the upper arch, the lower arch and the tongue. An arch is stored column
 * by column from the subject's right, each from the front gum over the biting edge to the back gum.
 */
export const ARCH_GRID = { columnCount: 85, rowCount: 5, edgeRow: 2 } as const;

/** The distance from a column's biting edge that an arch's tile covers, from V = 0 to V = 1. */
export const ARCH_HEIGHT = 0.16;

export type ArchName = 'upper' | 'lower';

/** The direction along Y from each arch's biting edge to its gum. */
export const ROOT_DIRECTIONS = { upper: 1, lower: -1 } as const;

/** Returns the vertex on the biting edge of each column of `arch`. */
export function listEdgeVertices(asset: HeadAsset, arch: ArchName): number[] {
  const { columnCount, rowCount, edgeRow } = ARCH_GRID;
  const start =
    getSection(asset, 'teeth').vertexStart + (arch === 'lower' ? columnCount * rowCount : 0);
  return Array.from({ length: columnCount }, (_, column) => start + column * rowCount + edgeRow);
}
