import { useEffect } from 'react';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { lerp } from '../../core/math';
import type { Crop } from '../../types/photo';
import { useSharedTransition } from '../common/useSharedTransition';

const TRANSITION_DURATION_MS = 320;

export interface AnimatedCrop {
  displayedCrop: DerivedValue<Crop>;
  /** The end of the current transition; gestures write to it. */
  targetCrop: SharedValue<Crop>;
  /** While it is positive, a change of `crop` does not overwrite `targetCrop`. */
  activeGestureCount: SharedValue<number>;
}

function interpolateCrop(start: Crop, end: Crop, ratio: number): Crop {
  'worklet';
  const turnCount = Math.round((end.rotation - start.rotation) / 360);
  return {
    centerX: lerp(start.centerX, end.centerX, ratio),
    centerY: lerp(start.centerY, end.centerY, ratio),
    size: lerp(start.size, end.size, ratio),
    rotation: lerp(start.rotation + 360 * turnCount, end.rotation, ratio),
    isMirrored: end.isMirrored,
  };
}

/** Mirrors `crop` on the UI thread and animates its changes. */
export function useAnimatedCrop(crop: Crop): AnimatedCrop {
  const { displayed, target, startTransition } = useSharedTransition(crop, interpolateCrop);
  const activeGestureCount = useSharedValue(0);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (activeGestureCount.get() === 0) startTransition(crop, TRANSITION_DURATION_MS);
    });
  }, [activeGestureCount, crop, startTransition]);

  return { displayedCrop: displayed, targetCrop: target, activeGestureCount };
}
