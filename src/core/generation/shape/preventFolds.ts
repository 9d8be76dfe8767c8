import type { Point } from '../../../types/layout';
import { computeBounds, computeCentroid } from '../../layout/geometry';
import { lerp } from '../../math';
import { CONTROL, getGroupControls } from './controls';
import { SHAPE } from './shapeParameters';
import { fitThinPlateSpline } from './thinPlateSpline';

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

/** Returns the least factor by which the warp from `anchors` to `targets` scales an area. */
function measureMinAreaScale(anchors: Point[], targets: Point[]): number {
  const { gridSize: size, maxY } = SHAPE.folds;
  const { minX, minY, maxX } = computeBounds(anchors);
  const nodes = new Float32Array(3 * size * size);
  for (let node = 0; node < size * size; node++) {
    nodes[3 * node] = lerp(minX, maxX, (node % size) / (size - 1));
    nodes[3 * node + 1] = lerp(minY, maxY, Math.floor(node / size) / (size - 1));
  }
  // The lips are skipped, since the area of thin ones is near 0.
  const lipBounds = computeBounds(getGroupControls(anchors, 'mouth'));
  const isAtLips = Array.from(
    { length: size * size },
    (_, node) =>
      Math.abs(nodes[3 * node]) < lipBounds.maxX &&
      nodes[3 * node + 1] > lipBounds.minY &&
      nodes[3 * (node + size) + 1] < lipBounds.maxY,
  );
  const offsets = targets.map(({ x, y }, index) => ({
    x: x - anchors[index].x,
    y: y - anchors[index].y,
  }));
  fitThinPlateSpline(anchors, offsets)(nodes, nodes);
  let minArea = Infinity;
  for (let node = 0; node < size * (size - 1); node++) {
    if (node % size === size - 1 || isAtLips[node]) continue;
    const [rightX, rightY, upX, upY] = [3, 4, 3 * size, 3 * size + 1].map(
      (offset) => nodes[3 * node + offset] - nodes[3 * node + (offset % 3)],
    );
    minArea = Math.min(minArea, rightX * upY - rightY * upX);
  }
  return (minArea * (size - 1) ** 2) / ((maxX - minX) * (maxY - minY));
}

/** Returns `targets`, or, if features overlap, the point on the way to `anchors` where they no longer do. */
export function limitDeformation(anchors: Point[], targets: Point[]): Point[] {
  for (const ratio of SHAPE.folds.ratios) {
    const limited = targets.map(({ x, y }, index) => ({
      x: lerp(anchors[index].x, x, ratio),
      y: lerp(anchors[index].y, y, ratio),
    }));
    if (measureMinAreaScale(anchors, limited) > SHAPE.folds.minAreaScale) return limited;
  }
  return anchors;
}
