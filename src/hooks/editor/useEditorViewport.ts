import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { createViewport, isGroupInFrame, type Viewport } from '../../core/layout/viewport';
import type { FeatureGroup } from '../../types/layout';

const ZOOM_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };

/**
 * Returns a viewport that animates into `zoomedGroup`, or out to the whole photo if it is null. An
 * edit moves the viewport only if a point leaves the frame.
 */
export function useEditorViewport(
  frameSize: number,
  zoomedGroup: FeatureGroup | null,
): SharedValue<Viewport> {
  const [framedGroup, setFramedGroup] = useState(zoomedGroup);
  const isFramed =
    zoomedGroup === framedGroup ||
    (zoomedGroup !== null &&
      zoomedGroup.groupId === framedGroup?.groupId &&
      isGroupInFrame(zoomedGroup, framedGroup));
  if (!isFramed) setFramedGroup(zoomedGroup);

  const viewport = useSharedValue(createViewport(frameSize, framedGroup));
  useEffect(() => {
    viewport.set(withTiming(createViewport(frameSize, framedGroup), ZOOM_TIMING));
  }, [frameSize, framedGroup, viewport]);
  return viewport;
}
