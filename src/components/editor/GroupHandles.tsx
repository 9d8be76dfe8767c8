import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getFeatureGroup } from '../../core/layout/featureGroups';
import { getHandlePoints } from '../../core/layout/fineTuning';
import { projectPoint, type Viewport } from '../../core/layout/viewport';
import type { FeatureGroupId, FeatureLayout, Point } from '../../types/layout';
import { OverlayPath } from './OverlayPath';

const HANDLE_DIAMETER = 9;
const SELECTED_HANDLE_DIAMETER = 17;

interface GroupHandlesProps {
  groupId: FeatureGroupId;
  handleIndex: number;
  hasOpenMouth: boolean;
  layout: DerivedValue<FeatureLayout>;
  viewport: DerivedValue<Viewport>;
}

/** Returns one very short segment per point; a round line cap draws each as a dot. */
function createDotsPath(points: readonly Point[], viewport: Viewport): string {
  'worklet';
  return points
    .map((point) => {
      const { x, y } = projectPoint(viewport, point);
      return `M${x.toFixed(2)} ${y.toFixed(2)}h0.01`;
    })
    .join('');
}

export function GroupHandles({
  groupId,
  handleIndex,
  hasOpenMouth,
  layout,
  viewport,
}: GroupHandlesProps): ReactElement {
  const handlesPath = useDerivedValue(() =>
    createDotsPath(
      getHandlePoints(getFeatureGroup(layout.get(), groupId), hasOpenMouth),
      viewport.get(),
    ),
  );
  const selectedPath = useDerivedValue(() =>
    createDotsPath([getFeatureGroup(layout.get(), groupId).points[handleIndex]], viewport.get()),
  );
  return (
    <>
      <OverlayPath
        testID="selected-handle"
        path={selectedPath}
        color="accent"
        width={SELECTED_HANDLE_DIAMETER}
      />
      <OverlayPath testID="handles" path={handlesPath} color="text" width={HANDLE_DIAMETER} />
    </>
  );
}
