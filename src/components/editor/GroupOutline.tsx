import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getFeatureGroup } from '../../core/layout/featureGroups';
import { createOutlinePath } from '../../core/layout/outline';
import { projectPoint, type Viewport } from '../../core/layout/viewport';
import type { FeatureGroupId, FeatureLayout } from '../../types/layout';
import { OverlayPath } from './OverlayPath';

const STROKES = {
  normal: { color: 'text', width: 1.25, opacity: 0.9 },
  dimmed: { color: 'text', width: 1, opacity: 0.6 },
  selected: { color: 'lightAccent', width: 1.75, opacity: 1 },
  invalid: { color: 'error', width: 2, opacity: 1 },
} as const;

export type OutlineVariant = keyof typeof STROKES;

interface GroupOutlineProps {
  groupId: FeatureGroupId;
  variant: OutlineVariant;
  layout: DerivedValue<FeatureLayout>;
  viewport: DerivedValue<Viewport>;
  testID?: string;
}

/** Returns the SVG path of a group in view coordinates. */
export function createGroupPath(
  layout: FeatureLayout,
  groupId: FeatureGroupId,
  viewport: Viewport,
): string {
  'worklet';
  const { points } = getFeatureGroup(layout, groupId);
  return createOutlinePath({
    groupId,
    points: points.map((point) => projectPoint(viewport, point)),
  });
}

export function GroupOutline({
  groupId,
  variant,
  layout,
  viewport,
  testID,
}: GroupOutlineProps): ReactElement {
  const path = useDerivedValue(() => createGroupPath(layout.get(), groupId, viewport.get()));
  return <OverlayPath testID={testID} path={path} {...STROKES[variant]} />;
}
