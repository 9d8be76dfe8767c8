import {
  getFeatureGroup,
  replaceFeatureGroup,
  translateFeatureGroup,
} from '../../../src/core/layout/featureGroups';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';

export const getTemplateGroup = (groupId) => getFeatureGroup(TEMPLATE_LAYOUT, groupId);

/** Returns the template with the centres of some groups at new coordinates. */
export function createLayout(centers) {
  return Object.entries(centers).reduce((layout, [groupId, center]) => {
    const group = getTemplateGroup(groupId);
    const { x = group.centerX, y = group.centerY } = center;
    return replaceFeatureGroup(
      layout,
      translateFeatureGroup(group, x - group.centerX, y - group.centerY),
    );
  }, TEMPLATE_LAYOUT);
}
