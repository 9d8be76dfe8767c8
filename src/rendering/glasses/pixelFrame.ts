import { Vector3 } from 'three';
import { addMirrorImages, createPrism, type Finish, type Surface } from '../solids/surface';
import type { GlassesFit } from './glassesFit';
import { createTemplePath } from './rimmedFrame';

/** The front as seen in the front view. Each character is a key of `FINISHES`, or a gap. */
const BITMAP = [
  '##########################',
  '##o#o#########o#o#########',
  ' ##o#o######  #o#o####### ',
  '  ##o#o#####  ##o#o#####  ',
  '   ########    ########   ',
  '    ######      ######    ',
];
const FINISHES: Record<string, Finish> = {
  '#': { color: 0x060608, metalness: 0.85, roughness: 0.5 },
  o: { color: 0xffffff, metalness: 0, roughness: 0.5 },
};
/** Half the width of the front, in units of `GlassesFit.halfWidth`. */
const HALF_WIDTH = 1.1;
/** The number of rows above the line through both eyes. */
const UPPER_ROW_COUNT = 2.9;
const THICKNESS = 0.035;

/** Returns a flat front of square cells, with both temples. */
export function createPixelFrame(fit: GlassesFit): Surface[] {
  const halfWidth = HALF_WIDTH * fit.halfWidth;
  const cellSize = (2 * halfWidth) / BITMAP[0].length;
  const backZ = fit.frontZ - THICKNESS / 2;
  const createRectangle = (left: number, top: number, z: number, width: number): Vector3[] => [
    new Vector3(left, top, z),
    new Vector3(left + width, top, z),
    new Vector3(left + width, top - cellSize, z),
    new Vector3(left, top - cellSize, z),
  ];

  // Cells are not merged, so that they stay joined when a funny face bends them.
  const front = BITMAP.flatMap((line, row) =>
    [...line.matchAll(/\S/g)].map(({ 0: cell, index }) => {
      const top = (UPPER_ROW_COUNT - row) * cellSize;
      return createPrism(
        createRectangle(index * cellSize - halfWidth, top, backZ, cellSize),
        new Vector3(0, 0, THICKNESS),
        FINISHES[cell],
      );
    }),
  );
  const hinge = new Vector3(halfWidth - THICKNESS / 2, (UPPER_ROW_COUNT - 1) * cellSize, backZ);
  const templeRows = [hinge, ...createTemplePath(fit, hinge)].map(({ x, y, z }) =>
    createRectangle(x - THICKNESS / 2, y + cellSize / 2, z, THICKNESS),
  );
  return [
    ...front,
    ...addMirrorImages([{ rows: templeRows, finish: FINISHES['#'], isFaceted: true }]),
  ];
}
