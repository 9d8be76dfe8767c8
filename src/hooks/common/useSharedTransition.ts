import { useCallback } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

const EASING = Easing.out(Easing.cubic);

interface SharedTransition<Value> {
  /** The value to draw. */
  displayed: DerivedValue<Value>;
  /** The end of the current transition. Gestures write to it directly. */
  target: SharedValue<Value>;
  /** A worklet that animates `displayed` to `value`; call it on the UI thread. */
  startTransition: (value: Value, durationMs: number, delayMs?: number) => void;
}

/** Animates a value that `withTiming` cannot interpolate. `interpolate` must be a stable worklet. */
export function useSharedTransition<Value>(
  initialValue: Value,
  interpolate: (start: Value, end: Value, ratio: number) => Value,
): SharedTransition<Value> {
  const start = useSharedValue(initialValue);
  const target = useSharedValue(initialValue);
  const progress = useSharedValue(1);
  const displayed = useDerivedValue(() =>
    progress.get() === 1 ? target.get() : interpolate(start.get(), target.get(), progress.get()),
  );

  const startTransition = useCallback(
    (value: Value, durationMs: number, delayMs = 0) => {
      'worklet';
      start.set(displayed.get());
      target.set(value);
      progress.set(0);
      progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs, easing: EASING })));
    },
    [displayed, progress, start, target],
  );

  return { displayed, target, startTransition };
}
