import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { playSelectionHaptic } from '../../services/common/haptics';
import type { CameraStore } from '../../stores/cameraStore';
import type { FaceLocator } from './touchGestures';
import type { FramingControls } from './usePhotoFraming';

const DEGREES_PER_POINT = 0.45;
const MAX_TAP_DISTANCE = 24;

/** Converts a drag in points to camera angles, so that the face turns with the finger. */
function convertDrag(x: number, y: number): { yaw: number; pitch: number } {
  return { yaw: -x * DEGREES_PER_POINT, pitch: y * DEGREES_PER_POINT };
}

/**
 * Returns the orbit, zoom and double-tap gestures. Their callbacks run on the JavaScript thread,
 * which is the thread that renders the scene. With `framing`, two fingers reframe the picture.
 */
export function useOrbitGestures(
  cameraStore: CameraStore,
  framing: FramingControls | null,
  mapToFace?: FaceLocator,
): ComposedGesture {
  const { moveView, flingView, resetView } = cameraStore.getState();
  const orbit = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => moveView(convertDrag(changeX, changeY)))
    .onEnd(({ velocityX, velocityY }, isCompleted) => {
      if (isCompleted) flingView(convertDrag(velocityX, velocityY));
    });
  const zoom = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => (framing?.moveFraming ?? moveView)({ zoom: scaleChange }))
    .onEnd(() => framing?.saveFraming());
  const reframe = Gesture.Pan()
    .runOnJS(true)
    .enabled(framing !== null)
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (!mapToFace) return;
      const [start, end] = [mapToFace({ x: 0, y: 0 }), mapToFace({ x: changeX, y: changeY })];
      framing?.moveFraming({ x: end.x - start.x, y: end.y - start.y });
    })
    .onEnd(() => framing?.saveFraming());
  const reset = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => {
      playSelectionHaptic();
      resetView();
      framing?.resetFraming();
    });
  return Gesture.Race(Gesture.Simultaneous(orbit, zoom, reframe), reset);
}
