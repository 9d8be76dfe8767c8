import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TOUCH_TARGET } from '../../constants/theme';
import {
  getFeatureGroup,
  replaceFeatureGroup,
  rotateFeatureGroup,
  scaleFeatureGroup,
  translateFeatureGroup,
} from '../../core/layout/featureGroups';
import { translateHandle } from '../../core/layout/fineTuning';
import { resolveDrag, resolveTap, type EditorTouch } from '../../core/layout/selection';
import { unprojectPoint, type Viewport } from '../../core/layout/viewport';
import { RADIANS_PER_DEGREE } from '../../core/math';
import type { DragTarget, EditorSelection } from '../../types/editor';
import type { FeatureGroup, FeatureGroupId, Point } from '../../types/layout';
import type { AnimatedLayout } from './useAnimatedLayout';

/** A touch that travels this many points is a drag, not a tap. */
const DRAG_THRESHOLD = 6;
/** Ignores Reduce Motion: without the fade, a tap shorter than a frame would have no feedback. */
const RELEASE_TIMING = { duration: 150, reduceMotion: ReduceMotion.Never };

interface EditorGestureOptions extends Omit<AnimatedLayout, 'displayedLayout'> {
  viewport: SharedValue<Viewport>;
  selection: EditorSelection | null;
  hasOpenMouth: boolean;
  onSelect: (selection: EditorSelection | null) => void;
  /** Called once, when the last of the simultaneous gestures ends. */
  onEditGroup: (group: FeatureGroup) => void;
}

/** The group that the latest touch would select or deselect, and the opacity of its feedback. */
export interface OutlinePress {
  pressedGroupId: SharedValue<FeatureGroupId>;
  pressOpacity: SharedValue<number>;
}

interface EditorGestures extends OutlinePress {
  gesture: ComposedGesture;
  /** Null unless a gesture is editing a group. */
  dragTarget: SharedValue<DragTarget | null>;
}

/** Tap, drag, pinch and rotate. Each frame runs on the UI thread and renders no component. */
export function useEditorGestures({
  targetLayout,
  activeGestureCount,
  viewport,
  selection,
  hasOpenMouth,
  onSelect,
  onEditGroup,
}: EditorGestureOptions): EditorGestures {
  const currentSelection = useSharedValue(selection);
  useEffect(() => currentSelection.set(selection), [currentSelection, selection]);
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });
  const dragTarget = useSharedValue<DragTarget | null>(null);
  const pressedGroupId = useSharedValue<FeatureGroupId>('contour');
  const pressOpacity = useSharedValue(0);

  const createTouch = (viewPoint: Point): EditorTouch => {
    'worklet';
    return {
      fit: { featureGroups: targetLayout.get(), hasOpenMouth },
      selection: currentSelection.get(),
      point: unprojectPoint(viewport.get(), viewPoint),
      targetSize: MIN_TOUCH_TARGET / viewport.get().scale,
    };
  };

  const updateSelection = (next: EditorSelection | null): void => {
    'worklet';
    const previous = currentSelection.get();
    const isSameGroup = next?.groupId === previous?.groupId;
    const isSameHandle = next?.handleIndex === previous?.handleIndex;
    if (isSameGroup && isSameHandle) return;
    currentSelection.set(next);
    scheduleOnRN(onSelect, next);
  };

  const startEdit = ({ numberOfPointers }: { numberOfPointers: number }): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
    if (activeGestureCount.get() > 1) return;
    const drag = resolveDrag(createTouch(touchStart.get()), numberOfPointers);
    dragTarget.set(drag.target);
    updateSelection(drag.selection);
  };

  const updateGroup = (update: (group: FeatureGroup, target: DragTarget) => FeatureGroup): void => {
    'worklet';
    const target = dragTarget.get();
    if (target === null) return;
    const layout = targetLayout.get();
    targetLayout.set(
      replaceFeatureGroup(layout, update(getFeatureGroup(layout, target.groupId), target)),
    );
  };

  const endEdit = (): void => {
    'worklet';
    activeGestureCount.set(Math.max(0, activeGestureCount.get() - 1));
    const target = dragTarget.get();
    if (activeGestureCount.get() > 0 || target === null) return;
    dragTarget.set(null);
    scheduleOnRN(onEditGroup, getFeatureGroup(targetLayout.get(), target.groupId));
  };

  const tap = Gesture.Tap()
    .onBegin(({ x, y }) => {
      const pressed = resolveTap(createTouch({ x, y })) ?? currentSelection.get();
      if (pressed === null) return;
      pressedGroupId.set(pressed.groupId);
      pressOpacity.set(1);
    })
    .onEnd(({ x, y }, isSuccessful) => {
      if (isSuccessful) updateSelection(resolveTap(createTouch({ x, y })));
    })
    .onFinalize(() => pressOpacity.set(withTiming(0, RELEASE_TIMING)));

  const pan = Gesture.Pan()
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onBegin(({ x, y }) => touchStart.set({ x, y }))
    .onStart(startEdit)
    .onChange(({ changeX, changeY }) => {
      const deltaX = changeX / viewport.get().scale;
      const deltaY = changeY / viewport.get().scale;
      updateGroup((group, { handleIndex }) =>
        handleIndex === null
          ? translateFeatureGroup(group, deltaX, deltaY)
          : translateHandle(group, hasOpenMouth, handleIndex, deltaX, deltaY),
      );
    })
    .onEnd(endEdit);

  const pinch = Gesture.Pinch()
    .onStart(startEdit)
    .onChange(({ scaleChange }) => updateGroup((group) => scaleFeatureGroup(group, scaleChange)))
    .onEnd(endEdit);

  const rotation = Gesture.Rotation()
    .onStart(startEdit)
    .onChange(({ rotationChange }) =>
      updateGroup((group) => rotateFeatureGroup(group, rotationChange / RADIANS_PER_DEGREE)),
    )
    .onEnd(endEdit);

  const gesture = Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap);
  return { gesture, dragTarget, pressedGroupId, pressOpacity };
}
