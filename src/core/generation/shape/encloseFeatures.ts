import type { Point } from '../../../types/layout';
import { computeCentroid } from '../../layout/geometry';
import { CONTROL, getGroupControls } from './controls';
import { SHAPE } from './shapeParameters';

/** Returns the points that must lie inside the contour. */
function listEnclosedPoints(targets: Point[]): Point[] {
  const { besideEyes, besideMouth, belowLips, belowLipLine } = SHAPE.margins;
  const eyes = [...getGroupControls(targets, 'eyeL'), ...getGroupControls(targets, 'eyeR')];
  const lipLine = targets[CONTROL.lipLine];
  return [
    { x: lipLine.x, y: lipLine.y - belowLipLine },
    ...eyes.flatMap(({ x, y }) => [
      { x: x - besideEyes, y },
      { x: x + besideEyes, y },
    ]),
    ...getGroupControls(targets, 'mouth').flatMap(({ x, y }) => [
      { x: x - besideMouth, y },
      { x: x + besideMouth, y },
      { x, y: y - belowLips },
    ]),
  ];
}

/**
 * Moves the contour of `targets` outwards wherever it leaves too little skin around the eyes or the
 * mouth, which would fold the mesh and expose the mouth's interior.
 */
export function encloseFeatures(targets: Point[]): void {
  const contour = getGroupControls(targets, 'contour');
  const center = computeCentroid(contour);
  const computeCross = (first: Point, second: Point): number =>
    (first.x - center.x) * (second.y - center.y) - (first.y - center.y) * (second.x - center.x);
  const scales = contour.map(() => 1);
  for (const point of listEnclosedPoints(targets)) {
    contour.forEach((start, index) => {
      const nextIndex = (index + 1) % contour.length;
      const area = computeCross(start, contour[nextIndex]);
      const startWeight = computeCross(point, contour[nextIndex]) / area;
      const endWeight = computeCross(start, point) / area;
      if (area === 0 || startWeight < 0 || endWeight < 0) return;
      for (const corner of [index, nextIndex]) {
        scales[corner] = Math.max(scales[corner], startWeight + endWeight);
      }
    });
  }
  contour.forEach((point, index) => {
    point.x = center.x + (point.x - center.x) * scales[index];
    point.y = center.y + (point.y - center.y) * scales[index];
  });
}
