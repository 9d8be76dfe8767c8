import { blurField } from '../../raster/blur';
import { findComponents, propagateLabels, type Component } from '../../raster/components';
import { createField } from '../../raster/field';
import { MASK_SIZE, type PortraitMasks } from './parsedPhoto';
import { PARSING } from './parsingParameters';

const SUBJECT_LABEL = 1;
const BYSTANDER_LABEL = 2;

function scoreSubject({ cells, column, row }: Component): number {
  const distance = Math.hypot(column - MASK_SIZE / 2, row - MASK_SIZE / 2);
  return cells.length * Math.exp(-0.5 * (distance / PARSING.subjectDeviation) ** 2);
}

/** Returns the subject's share of the labelled faces that border on `cells`. */
function measureSubjectContact(cells: Int32Array, labels: Uint8Array): number {
  const counts = [0, 0, 0];
  const offsets = [-2, 2, -2 * MASK_SIZE, 2 * MASK_SIZE];
  for (const cell of cells) for (const offset of offsets) counts[labels[cell + offset] ?? 0]++;
  return counts[SUBJECT_LABEL] / (counts[SUBJECT_LABEL] + counts[BYSTANDER_LABEL] + 1);
}

/**
 * Returns a field that is 1 on the person whose face is at the centre of the frame. Where people
 * touch, a cell belongs to the face with the shortest path to it through `person`.
 */
export function selectSubject({ faceSkin, hair, person }: PortraitMasks): Float32Array {
  const faces = findComponents(blurField(faceSkin, PARSING.faceErosionRadius), 0.85);
  if (faces.length === 0) return new Float32Array(person.length).fill(1);
  const subject = faces.reduce((best, face) =>
    scoreSubject(face) > scoreSubject(best) ? face : best,
  );

  const labels = new Uint8Array(person.length);
  const queue = new Int32Array(person.length);
  let seedCount = 0;
  for (const { cells, column, row } of faces) {
    const isSubject =
      Math.abs(column - subject.column) < PARSING.maxFacePartOffset.column &&
      Math.abs(row - subject.row) < PARSING.maxFacePartOffset.row;
    if (!isSubject && cells.length < PARSING.minBystanderAreaRatio * subject.cells.length) continue;
    for (const cell of cells) labels[cell] = isSubject ? SUBJECT_LABEL : BYSTANDER_LABEL;
    queue.set(cells, seedCount);
    seedCount += cells.length;
  }
  seedCount = propagateLabels(faceSkin, 0.3, labels, queue, [0, seedCount]);
  for (const { cells } of findComponents(hair, 0.5)) {
    if (measureSubjectContact(cells, labels) < PARSING.minHairContactRatio) continue;
    for (const cell of cells) {
      if (labels[cell] === 0) queue[seedCount++] = cell;
      labels[cell] = SUBJECT_LABEL;
    }
  }
  propagateLabels(person, 0.5, labels, queue, [0, seedCount]);

  const isSubject = createField(MASK_SIZE, (cell) => Number(labels[cell] === SUBJECT_LABEL));
  const proximity = blurField(isSubject, PARSING.wispRadius);
  return createField(MASK_SIZE, (cell) =>
    labels[cell] === BYSTANDER_LABEL ? 0 : Math.min(1, 8 * proximity[cell]),
  );
}
