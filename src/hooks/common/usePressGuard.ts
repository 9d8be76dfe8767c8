import { NavigationContext } from '@react-navigation/native';
import { use, useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '../../constants/limits';

/** A promise keeps the control from acting again until it settles. */
export type PressAction = () => unknown;

/** The last tap that acted, on any control of any screen or dialog. */
let lastTap: { controlKey: string; x: number; y: number; timeMs: number } | null = null;

/** Records the tap and returns true, unless it is the second half of a double tap. */
function acceptTap(
  event: GestureResponderEvent,
  controlKey: string,
  isRepeatable: boolean,
): boolean {
  // The event's own time is used because the first tap's work delays the second tap's handler.
  // react-native-web has only `timeStamp`.
  const { pageX: x, pageY: y, timestamp: timeMs = event.timeStamp } = event.nativeEvent;
  const isSecondTap =
    lastTap !== null &&
    !(isRepeatable && lastTap.controlKey === controlKey) &&
    timeMs - lastTap.timeMs < DOUBLE_TAP.maxIntervalMs &&
    Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.maxDistance;
  if (!isSecondTap) lastTap = { controlKey, x, y, timeMs };
  return !isSecondTap;
}

/**
 * The one defence against double taps. Returns a function that runs `action` for a press, unless
 * - the control's screen is being left,
 * - the control's previous action is pending, or
 * - the previous tap was at the same position a moment ago, and was on another control, on this one
 *   under another `label`, or `isRepeatable` is false.
 */
export function usePressGuard(
  label: string | undefined,
  isRepeatable: boolean,
): (action: PressAction, event?: GestureResponderEvent) => void {
  const navigation = use(NavigationContext);
  const controlKey = `${useId()}${label}`;
  const isPendingRef = useRef(false);

  return (action, event) => {
    if (isPendingRef.current || navigation?.isFocused() === false) return;
    // A keyboard or a screen reader activates a control without a position.
    if (event?.nativeEvent.pageX && !acceptTap(event, controlKey, isRepeatable)) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => (isPendingRef.current = false));
  };
}
