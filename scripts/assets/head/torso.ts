import { Vector3 } from 'three';
import {
  computeTorsoPositions,
  GENERIC_TORSO_SHAPE,
  NECK_BASE_ROW,
  SHOULDER_COLUMN_OFFSET,
  TORSO_CENTER_COLUMN,
  TORSO_COLUMN_COUNT,
  TORSO_ROW_COUNT,
} from '../../../src/core/mesh/torsoSurface';
import { ATLAS_TILES, mapToAtlas } from './atlasLayout';
import { createVertex, triangulateGrid, type GridNode, type TexturedFace } from './surface';

/** The lengths for which rows get texels: a raised collar's, and at most this on the underside. */
const ROW_LENGTHS = { collar: 0.09, underside: 0.06 };
const UNDERSIDE_ROW_COUNT = 3;

export interface TorsoSurface {
  /** In the order of `computeTorsoPositions`. */
  nodes: GridNode[];
  triangles: TexturedFace[];
}

/** Returns the generic torso, whose grid is aligned with the axes of its atlas tile. */
export function createTorso(): TorsoSurface {
  const positions = computeTorsoPositions(GENERIC_TORSO_SHAPE);
  const readPosition = (column: number, row: number): Vector3 =>
    new Vector3().fromArray(positions, 3 * (row * TORSO_COLUMN_COUNT + column));
  const distances = [0];
  for (let row = 1; row < TORSO_ROW_COUNT; row++) {
    const column = TORSO_CENTER_COLUMN + SHOULDER_COLUMN_OFFSET / 2;
    let length = readPosition(column, row).distanceTo(readPosition(column, row - 1));
    if (row <= NECK_BASE_ROW) length = ROW_LENGTHS.collar;
    if (row >= TORSO_ROW_COUNT - UNDERSIDE_ROW_COUNT) length = ROW_LENGTHS.underside;
    distances.push(distances[row - 1] + length);
  }
  const rows = distances.map((distance, row) =>
    Array.from({ length: TORSO_COLUMN_COUNT }, (_, column) => ({
      vertex: createVertex(readPosition(column, row)),
      texel: mapToAtlas(
        ATLAS_TILES.torso,
        column / (TORSO_COLUMN_COUNT - 1),
        distance / distances.at(-1)!,
      ),
    })),
  );
  return { nodes: rows.flat(), triangles: triangulateGrid(rows, 'torso') };
}
