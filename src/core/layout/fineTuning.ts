import type { FaceFit, FeatureGroup, Point } from '../../types/layout';
import { clamp } from '../math';
import { createFeatureGroup, getFeatureGroup, replaceFeatureGroup } from './featureGroups';
import { computeCentroid } from './geometry';

const UPPER_LIP_TOP_INDEX = 3;
const LOWER_LIP_BOTTOM_INDEX = 8;
const UPPER_INNER_LIP_INDEX = 10;
const LOWER_INNER_LIP_INDEX = 13;

/** The initial gap at each pair of inner lip points, as a fraction of the mouth's height. */
const OPEN_MOUTH_GAPS = [0.3, 0.34, 0.3];

/** Returns the points that the user can drag. A closed mouth has one per pair of inner lip points. */
export function getHandlePoints(group: FeatureGroup, hasOpenMouth: boolean): Point[] {
  'worklet';
  const isClosedMouth = group.groupId === 'mouth' && !hasOpenMouth;
  return isClosedMouth ? group.points.slice(0, LOWER_INNER_LIP_INDEX) : group.points;
}

/** Returns `group` with the handle at `handleIndex` translated by the deltas, within the image. */
export function translateHandle(
  group: FeatureGroup,
  hasOpenMouth: boolean,
  handleIndex: number,
  deltaX: number,
  deltaY: number,
): FeatureGroup {
  'worklet';
  const isLipLine =
    group.groupId === 'mouth' && !hasOpenMouth && handleIndex >= UPPER_INNER_LIP_INDEX;
  const pairedIndex = isLipLine ? handleIndex + LOWER_INNER_LIP_INDEX - UPPER_INNER_LIP_INDEX : -1;
  const points = group.points.map((point, index) =>
    index === handleIndex || index === pairedIndex
      ? { x: clamp(point.x + deltaX, 0, 1), y: clamp(point.y + deltaY, 0, 1) }
      : point,
  );
  return createFeatureGroup(group.groupId, points);
}

/** Returns `fit` with `hasOpenMouth` inverted and the inner lip edges separated or merged to match. */
export function toggleOpenMouth(fit: FaceFit): FaceFit {
  const hasOpenMouth = !fit.hasOpenMouth;
  const points = [...getFeatureGroup(fit.featureGroups, 'mouth').points];
  const axisX = points[LOWER_LIP_BOTTOM_INDEX].x - points[UPPER_LIP_TOP_INDEX].x;
  const axisY = points[LOWER_LIP_BOTTOM_INDEX].y - points[UPPER_LIP_TOP_INDEX].y;
  OPEN_MOUTH_GAPS.forEach((gap, pairIndex) => {
    const upperIndex = UPPER_INNER_LIP_INDEX + pairIndex;
    const lowerIndex = LOWER_INNER_LIP_INDEX + pairIndex;
    const { x, y } = computeCentroid([points[upperIndex], points[lowerIndex]]);
    const halfGap = hasOpenMouth ? gap / 2 : 0;
    points[upperIndex] = { x: x - axisX * halfGap, y: y - axisY * halfGap };
    points[lowerIndex] = { x: x + axisX * halfGap, y: y + axisY * halfGap };
  });
  const mouth = createFeatureGroup('mouth', points);
  return { hasOpenMouth, featureGroups: replaceFeatureGroup(fit.featureGroups, mouth) };
}
