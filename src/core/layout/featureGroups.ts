import { GROUP_ROTATION_RANGE, GROUP_SCALE_RANGE } from '../../constants/limits';
import { TEMPLATE_LAYOUT } from '../../data/templateLayout';
import {
  FEATURE_GROUP_IDS,
  type FeatureGroup,
  type FeatureGroupId,
  type FeatureLayout,
  type Point,
} from '../../types/layout';
import { clamp } from '../math';
import { applySimilarity, fitSimilarity } from './geometry';

type GroupPlacement = Pick<FeatureGroup, 'centerX' | 'centerY' | 'scale' | 'rotation'>;

export function getFeatureGroup(layout: FeatureLayout, groupId: FeatureGroupId): FeatureGroup {
  'worklet';
  return layout[FEATURE_GROUP_IDS.indexOf(groupId)];
}

/** Returns `layout` with `group` in the position of its `groupId`. */
export function replaceFeatureGroup(layout: FeatureLayout, group: FeatureGroup): FeatureLayout {
  'worklet';
  return layout.map((current) => (current.groupId === group.groupId ? group : current));
}

export function getGroupCenter(group: GroupPlacement): Point {
  'worklet';
  return { x: group.centerX, y: group.centerY };
}

/** Returns `group` with `changes` applied to its placement and to its points. */
function updatePlacement(group: FeatureGroup, changes: Partial<GroupPlacement>): FeatureGroup {
  'worklet';
  const updated = { ...group, ...changes };
  const transform = {
    sourceCenter: getGroupCenter(group),
    targetCenter: getGroupCenter(updated),
    scale: updated.scale / group.scale,
    rotation: updated.rotation - group.rotation,
  };
  const isIdentity =
    transform.scale === 1 &&
    transform.rotation === 0 &&
    updated.centerX === group.centerX &&
    updated.centerY === group.centerY;
  if (isIdentity) return group;
  return { ...updated, points: group.points.map((point) => applySimilarity(transform, point)) };
}

/** Returns `group` translated by the deltas, with its centre clamped to the image. */
export function translateFeatureGroup(
  group: FeatureGroup,
  deltaX: number,
  deltaY: number,
): FeatureGroup {
  'worklet';
  return updatePlacement(group, {
    centerX: clamp(group.centerX + deltaX, 0, 1),
    centerY: clamp(group.centerY + deltaY, 0, 1),
  });
}

/** Returns `group` scaled by `factor` about its centre, within `GROUP_SCALE_RANGE`. */
export function scaleFeatureGroup(group: FeatureGroup, factor: number): FeatureGroup {
  'worklet';
  const { min, max } = GROUP_SCALE_RANGE;
  return updatePlacement(group, { scale: clamp(group.scale * factor, min, max) });
}

/** Returns `group` rotated clockwise by `degrees` about its centre, within `GROUP_ROTATION_RANGE`. */
export function rotateFeatureGroup(group: FeatureGroup, degrees: number): FeatureGroup {
  'worklet';
  const { min, max } = GROUP_ROTATION_RANGE;
  return updatePlacement(group, { rotation: clamp(group.rotation + degrees, min, max) });
}

/**
 * Returns a group with exactly `points`. Its `scale` and `rotation` are fitted against the template
 * and clamped to their ranges.
 */
export function createFeatureGroup(groupId: FeatureGroupId, points: Point[]): FeatureGroup {
  'worklet';
  const templatePoints = getFeatureGroup(TEMPLATE_LAYOUT, groupId).points;
  if (points.length !== templatePoints.length) {
    throw new RangeError(
      `groupId=${groupId} requires ${templatePoints.length} points, received ${points.length}`,
    );
  }
  const { targetCenter, scale, rotation } = fitSimilarity(templatePoints, points);
  return {
    groupId,
    centerX: targetCenter.x,
    centerY: targetCenter.y,
    scale: clamp(scale, GROUP_SCALE_RANGE.min, GROUP_SCALE_RANGE.max),
    rotation: clamp(rotation, GROUP_ROTATION_RANGE.min, GROUP_ROTATION_RANGE.max),
    points,
  };
}
