import { getGroupControls, readControls } from '../../../src/core/generation/shape/controls';
import { measureDistance } from '../../../src/core/layout/geometry';
import type { HeadAsset } from '../../../src/core/mesh/headAsset';
import type { Point } from '../../../src/types/layout';

/** The nose's outline runs outside the alae, whose side walls must take no texels from the cheeks. */
const NOSE_POINT_OFFSETS: Point[] = [
  { x: 0, y: 0 },
  { x: 0.024, y: 0.012 },
  { x: 0.018, y: 0.01 },
  { x: 0, y: 0.008 },
  { x: -0.018, y: 0.01 },
  { x: -0.024, y: 0.012 },
  { x: 0, y: 0 },
];

/** Z at which detection puts the contour of a turned head, from the forehead to the chin. */
const CONTOUR_DEPTHS = [0.98, 0.88, 0.63, 0.39, 0.24, 0.29, 0.46, 0.67, 0.82, 0.9];

/** The contour's points from one ear over the chin to the other. */
const JAW_POINT_RANGE = { min: 4, max: 14 };

type Geometry = Pick<HeadAsset, 'positions' | 'controlIndices' | 'neckWeights' | 'earWeights'>;

/** Returns `point` moved along the contour's normal onto the frontal silhouette of the jaw. */
function moveOntoJawline(
  { positions, neckWeights, earWeights }: Geometry,
  [previous, point, next]: Point[],
): Point {
  const length = measureDistance(previous, next);
  const [tangentX, tangentY] = [(next.x - previous.x) / length, (next.y - previous.y) / length];
  let distance = 0;
  neckWeights.forEach((neckWeight, vertex) => {
    if (positions[vertex * 3 + 2] <= 0.15 || neckWeight >= 32 || earWeights[vertex] > 0) return;
    const x = positions[vertex * 3] - point.x;
    const y = positions[vertex * 3 + 1] - point.y;
    if (Math.abs(x * tangentX + y * tangentY) < 0.05) {
      distance = Math.max(distance, y * tangentX - x * tangentY);
    }
  });
  return { x: point.x - tangentY * distance, y: point.y + tangentX * distance };
}

/** Returns the `outlineAnchors` of `HeadAsset`. */
export function locateOutlineAnchors(geometry: Geometry): Float32Array {
  const anchors = readControls(geometry.positions, geometry.controlIndices);
  getGroupControls(anchors, 'nose').forEach((anchor, index) => {
    anchor.x += NOSE_POINT_OFFSETS[index].x;
    anchor.y += NOSE_POINT_OFFSETS[index].y;
  });
  const contour = structuredClone(getGroupControls(anchors, 'contour'));
  getGroupControls(anchors, 'contour').forEach((anchor, index) => {
    anchor.z = CONTOUR_DEPTHS[Math.min(index, contour.length - index)];
    if (index < JAW_POINT_RANGE.min || index > JAW_POINT_RANGE.max) return;
    Object.assign(anchor, moveOntoJawline(geometry, contour.slice(index - 1, index + 2)));
  });
  return Float32Array.from(anchors.flatMap(({ x, y, z }) => [x, y, z]));
}
