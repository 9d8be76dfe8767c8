import type { FeatureGroup, FeatureGroupId, FeatureLayout, Point } from '../../types/layout';
import { getGroupCenter } from './featureGroups';
import { computeBounds, measureDistance } from './geometry';

/** Tests the group's bounding box, grown to at least `minBoxSize` on each axis. */
function isPointInGroupBox(group: FeatureGroup, point: Point, minBoxSize: number): boolean {
  'worklet';
  const { minX, minY, maxX, maxY } = computeBounds(group.points);
  return (
    Math.abs(2 * point.x - minX - maxX) <= Math.max(maxX - minX, minBoxSize) &&
    Math.abs(2 * point.y - minY - maxY) <= Math.max(maxY - minY, minBoxSize)
  );
}

/** Among the boxes that contain `point`, the nearest centre wins and the contour comes last. */
export function findGroupAtPoint(
  layout: FeatureLayout,
  point: Point,
  minBoxSize: number,
): FeatureGroupId | null {
  'worklet';
  let nearestGroupId: FeatureGroupId | null = null;
  let nearestDistance = Infinity;
  for (const group of layout) {
    if (!isPointInGroupBox(group, point, minBoxSize)) continue;
    const distance =
      group.groupId === 'contour'
        ? Number.MAX_VALUE
        : measureDistance(getGroupCenter(group), point);
    if (distance < nearestDistance) {
      nearestGroupId = group.groupId;
      nearestDistance = distance;
    }
  }
  return nearestGroupId;
}

/** Returns the index of the nearest of `points` within `maxDistance` of `target`, or null. */
export function findNearestPointIndex(
  points: readonly Point[],
  target: Point,
  maxDistance: number,
): number | null {
  'worklet';
  let nearestIndex: number | null = null;
  let nearestDistance = maxDistance;
  for (let index = 0; index < points.length; index++) {
    const distance = measureDistance(points[index], target);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}
