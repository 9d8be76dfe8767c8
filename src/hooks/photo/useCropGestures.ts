import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { panCrop, rotateCrop, zoomCrop } from '../../core/crop/cropEditing';
import { getCropToPhotoMatrix, transformPoint } from '../../core/crop/cropTransform';
import { RADIANS_PER_DEGREE } from '../../core/math';
import type { Point } from '../../types/layout';
import type { Crop, ImageSize } from '../../types/photo';
import type { CropEditor } from './useCropEditor';

/** Two fingers must turn this many radians before the photo follows, so a pinch keeps it level. */
const ROTATION_THRESHOLD = 10 * RADIANS_PER_DEGREE;

/** Drag, pinch and rotate on the UI thread. `onTap` receives a position in pixels of the photo. */
export function useCropGestures(
  { targetCrop, hasUserEdit }: CropEditor,
  { width, height }: ImageSize,
  frameSize: number,
  onTap: (photoPoint: Point) => void,
): ComposedGesture {
  // Worklets copy what they capture, which must not include the photo's data.
  const photoSize = { width, height };
  const isRotating = useSharedValue(false);

  const setCrop = (crop: Crop): void => {
    'worklet';
    hasUserEdit.set(true);
    targetCrop.set(crop);
  };

  const tap = Gesture.Tap().onEnd(({ x, y }, isSuccessful) => {
    const matrix = getCropToPhotoMatrix(targetCrop.get(), frameSize);
    if (isSuccessful) scheduleOnRN(onTap, transformPoint(matrix, { x, y }));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const delta = { x: changeX / frameSize, y: changeY / frameSize };
      setCrop(panCrop(targetCrop.get(), photoSize, delta));
    });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = { x: focalX / frameSize, y: focalY / frameSize };
    setCrop(zoomCrop(targetCrop.get(), photoSize, scaleChange, focus));
  });

  const rotationGesture = Gesture.Rotation()
    .onStart(() => isRotating.set(false))
    .onChange(({ rotation, rotationChange }) => {
      if (Math.abs(rotation) > ROTATION_THRESHOLD) isRotating.set(true);
      if (isRotating.get())
        setCrop(rotateCrop(targetCrop.get(), rotationChange / RADIANS_PER_DEGREE));
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, rotationGesture), tap);
}
