import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { HAIR_RENDER_SIZE } from '../../constants/hair';
import { scalePlacement, translatePlacement } from '../../core/hair/placement';
import type { HairDraft } from './useHairDraft';

/** Distance in points at which a drag starts. The default of 10 exceeds a typical adjustment. */
const MIN_DRAG_DISTANCE = 2;

/** Drag and pinch on the UI thread, over a front render that is `frameSize` points wide. */
export function useHairGestures(
  { style, livePlacement, commitPlacement }: HairDraft,
  frameSize: number,
): ComposedGesture {
  const pixelsPerPoint = HAIR_RENDER_SIZE / frameSize;

  const pan = Gesture.Pan()
    .enabled(style !== null)
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      livePlacement.set(
        translatePlacement(livePlacement.get(), changeX * pixelsPerPoint, changeY * pixelsPerPoint),
      );
    })
    .onEnd(() => scheduleOnRN(commitPlacement));

  const pinch = Gesture.Pinch()
    .enabled(style !== null)
    .onChange(({ scaleChange }) =>
      livePlacement.set(scalePlacement(livePlacement.get(), scaleChange)),
    )
    .onEnd(() => scheduleOnRN(commitPlacement));

  return Gesture.Simultaneous(pan, pinch);
}
