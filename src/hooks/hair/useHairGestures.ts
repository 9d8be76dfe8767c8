import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { HAIR_RENDER_SIZE } from '../../constants/hair';
import { scalePlacement, translatePlacement } from '../../core/hair/placement';
import type { HairDraft } from './useHairDraft';

/** Distance in points at which a drag starts. The default of 10 exceeds a typical adjustment. */
const MIN_DRAG_DISTANCE = 2;

/** A touch that stays within this many points for this long is a hold. */
const HOLD = { maxDistance: 6, minDurationMs: 300 };

/** Drag, pinch and hold on the UI thread, over a front render that is `frameSize` points wide. */
export function useHairGestures(
  { isOriginal, isAdjustable, livePlacement, commitPlacement }: HairDraft,
  frameSize: number,
  onHoldChange: (isHeld: boolean) => void,
): ComposedGesture {
  const pixelsPerPoint = HAIR_RENDER_SIZE / frameSize;
  const isHeld = useSharedValue(false);

  const pan = Gesture.Pan()
    .enabled(isAdjustable)
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      if (isHeld.get()) return;
      livePlacement.set(
        translatePlacement(livePlacement.get(), changeX * pixelsPerPoint, changeY * pixelsPerPoint),
      );
    })
    .onEnd(() => scheduleOnRN(commitPlacement));

  const pinch = Gesture.Pinch()
    .enabled(isAdjustable)
    .onChange(({ scaleChange }) =>
      livePlacement.set(scalePlacement(livePlacement.get(), scaleChange)),
    )
    .onEnd(() => scheduleOnRN(commitPlacement));

  const hold = Gesture.LongPress()
    .enabled(!isOriginal)
    .minDuration(HOLD.minDurationMs)
    .maxDistance(HOLD.maxDistance)
    .onStart(() => {
      isHeld.set(true);
      scheduleOnRN(onHoldChange, true);
    })
    .onFinalize(() => {
      isHeld.set(false);
      scheduleOnRN(onHoldChange, false);
    });

  return Gesture.Simultaneous(pan, pinch, hold);
}
