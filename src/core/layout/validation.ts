import type { LayoutViolation } from '../../types/editor';
import type { FeatureLayout } from '../../types/layout';
import { getFeatureGroup, getGroupCenter } from './featureGroups';
import { isPointInPolygon, measureDistance } from './geometry';
import { sampleOutline } from './outline';

/** Minimum distance between the eye centres, as a fraction of the image width. */
export const MIN_EYE_DISTANCE = 0.15;
/** A pet or a drawing can have any proportions. */
export const MIN_CHARACTER_EYE_DISTANCE = 0.02;

/** Returns every violated rule with its offending groups; empty if `layout` is valid. */
export function validateLayout(layout: FeatureLayout, isCharacter = false): LayoutViolation[] {
  const violations: LayoutViolation[] = [];

  const outsideGroupIds = layout
    .filter(({ points }) => !points.every(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1))
    .map(({ groupId }) => groupId);
  if (outsideGroupIds.length > 0) {
    violations.push({ rule: 'insideImage', groupIds: outsideGroupIds });
  }

  const leftEye = getGroupCenter(getFeatureGroup(layout, 'eyeL'));
  const rightEye = getGroupCenter(getFeatureGroup(layout, 'eyeR'));
  if (
    measureDistance(leftEye, rightEye) <
    (isCharacter ? MIN_CHARACTER_EYE_DISTANCE : MIN_EYE_DISTANCE)
  ) {
    violations.push({ rule: 'eyeDistance', groupIds: ['eyeL', 'eyeR'] });
  } else if (leftEye.x <= rightEye.x) {
    violations.push({ rule: 'eyeOrder', groupIds: ['eyeL', 'eyeR'] });
  }

  const noseY = getFeatureGroup(layout, 'nose').centerY;
  const mouth = getFeatureGroup(layout, 'mouth');
  if (noseY <= (leftEye.y + rightEye.y) / 2 || noseY >= mouth.centerY) {
    violations.push({ rule: 'noseHeight', groupIds: ['nose'] });
  }

  const contour = sampleOutline(getFeatureGroup(layout, 'contour'));
  if (!mouth.points.every((point) => isPointInPolygon(point, contour))) {
    violations.push({ rule: 'mouthInsideContour', groupIds: ['mouth'] });
  }

  return violations;
}
