import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { AnimationStore } from '../../stores/animationStore';
import type { Point } from '../../types/layout';

const HOLD_DURATION_MS = 250;
const MAX_TAP_DISTANCE = 12;

/** The head's outline about the eyes, in head space units. */
const HEAD_ELLIPSE = { radiusX: 0.95, radiusY: 1.25 };

/** Converts a point of the view to its offset from the eyes in head space units, with Y up. */
export type FaceLocator = (point: Point) => Point;

/** Returns the gestures by which the eyes follow a held finger and a tapped head flinches. */
export function createTouchGestures(
  animationStore: AnimationStore,
  mapToFace?: FaceLocator,
): ComposedGesture {
  const { followTouch, playFlinch } = animationStore.getState();
  const handleHold = (point: Point): void => followTouch(mapToFace?.(point) ?? null);
  const hold = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(handleHold)
    .onUpdate(handleHold)
    .onEnd(() => followTouch(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => {
      const offset = mapToFace?.(point);
      if (
        offset &&
        Math.hypot(offset.x / HEAD_ELLIPSE.radiusX, offset.y / HEAD_ELLIPSE.radiusY) < 1
      )
        playFlinch();
    });
  return Gesture.Simultaneous(hold, tap);
}
