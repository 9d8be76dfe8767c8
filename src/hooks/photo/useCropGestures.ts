import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCrop, rotateCrop, zoomCrop } from '../../core/crop/cropEditing';
import { getCropToPhotoMatrix, transformPoint } from '../../core/crop/cropTransform';
import { RADIANS_PER_DEGREE } from '../../core/math';
import type { Point } from '../../types/layout';
import type { Crop, ImageSize } from '../../types/photo';
import type { AnimatedCrop } from './useAnimatedCrop';

/** Two fingers must turn this many radians before the photo follows, so a pinch keeps it level. */
const ROTATION_THRESHOLD = 10 * RADIANS_PER_DEGREE;

interface CropGestureCallbacks {
  /** Receives a position in pixels of the photo. */
  onTap: (photoPoint: Point) => void;
  /** Called once, when the last of the simultaneous gestures ends. */
  onEnd: (crop: Crop) => void;
}

/** Drag, pinch and rotate on the UI thread. */
export function useCropGestures(
  { targetCrop, activeGestureCount }: AnimatedCrop,
  { width, height }: ImageSize,
  frameSize: number,
  { onTap, onEnd }: CropGestureCallbacks,
): ComposedGesture {
  // Worklets copy what they capture, which must not include the photo's data.
  const photoSize = { width, height };
  const isRotating = useSharedValue(false);

  const startEdit = (): void => {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  };

  const endEdit = (): void => {
    'worklet';
    activeGestureCount.set(Math.max(0, activeGestureCount.get() - 1));
    if (activeGestureCount.get() > 0) return;
    isRotating.set(false);
    scheduleOnRN(onEnd, targetCrop.get());
  };

  const tap = Gesture.Tap().onEnd(({ x, y }, isSuccessful) => {
    const matrix = getCropToPhotoMatrix(targetCrop.get(), frameSize);
    if (isSuccessful) scheduleOnRN(onTap, transformPoint(matrix, { x, y }));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const delta = { x: changeX / frameSize, y: changeY / frameSize };
      targetCrop.set(panCrop(targetCrop.get(), photoSize, delta));
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = { x: focalX / frameSize, y: focalY / frameSize };
    targetCrop.set(zoomCrop(targetCrop.get(), photoSize, scaleChange, focus));
  });

  const rotationGesture = Gesture.Rotation().onChange(({ rotation, rotationChange }) => {
    if (Math.abs(rotation) > ROTATION_THRESHOLD) isRotating.set(true);
    if (isRotating.get())
      targetCrop.set(rotateCrop(targetCrop.get(), rotationChange / RADIANS_PER_DEGREE));
  });

  return Gesture.Race(
    Gesture.Simultaneous(
      pan.onStart(startEdit).onEnd(endEdit),
      pinch.onStart(startEdit).onEnd(endEdit),
      rotationGesture.onStart(startEdit).onEnd(endEdit),
    ),
    tap,
  );
}
