import { useEffect, useRef } from 'react';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { lerp } from '../../core/math';
import { TEMPLATE_LAYOUT } from '../../data/templateLayout';
import type { FeatureLayout } from '../../types/layout';
import { useSharedTransition } from '../common/useSharedTransition';

/** The introduction starts when the screen transition has nearly ended. */
const INTRODUCTION_DELAY_MS = 250;
const INTRODUCTION_DURATION_MS = 650;
const EDIT_DURATION_MS = 180;

export interface AnimatedLayout {
  /** The layout to draw. */
  displayedLayout: DerivedValue<FeatureLayout>;
  /** The end of the current transition; gestures write to it. */
  targetLayout: SharedValue<FeatureLayout>;
  /** While it is positive, a change of `storedLayout` does not overwrite `targetLayout`. */
  activeGestureCount: SharedValue<number>;
}

function interpolatePoints(start: FeatureLayout, end: FeatureLayout, ratio: number): FeatureLayout {
  'worklet';
  return end.map((group, groupIndex) => ({
    ...group,
    points: start[groupIndex].points.map(({ x, y }, pointIndex) => ({
      x: lerp(x, group.points[pointIndex].x, ratio),
      y: lerp(y, group.points[pointIndex].y, ratio),
    })),
  }));
}

/**
 * Mirrors `storedLayout` on the UI thread and animates its changes. With `startsAtTemplate`, the
 * outlines first move from the template to their fitted positions.
 */
export function useAnimatedLayout(
  storedLayout: FeatureLayout,
  startsAtTemplate: boolean,
): AnimatedLayout {
  const { displayed, target, startTransition } = useSharedTransition(
    startsAtTemplate ? TEMPLATE_LAYOUT : storedLayout,
    interpolatePoints,
  );
  const activeGestureCount = useSharedValue(0);
  const isIntroductionRef = useRef(startsAtTemplate);

  useEffect(() => {
    const durationMs = isIntroductionRef.current ? INTRODUCTION_DURATION_MS : EDIT_DURATION_MS;
    const delayMs = isIntroductionRef.current ? INTRODUCTION_DELAY_MS : 0;
    isIntroductionRef.current = false;
    scheduleOnUI(() => {
      'worklet';
      if (activeGestureCount.get() === 0) startTransition(storedLayout, durationMs, delayMs);
    });
  }, [activeGestureCount, startTransition, storedLayout]);

  return { displayedLayout: displayed, targetLayout: target, activeGestureCount };
}
