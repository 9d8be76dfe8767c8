import { useEffect, useState, type RefObject } from 'react';
import { Keyboard, Platform, type View } from 'react-native';

/**
 * Returns the distance by which the keyboard covers the bottom edge of `viewRef`. Neither iOS nor
 * edge-to-edge Android resizes the window for the keyboard.
 */
export function useKeyboardOverlap(viewRef: RefObject<View | null>): number {
  const [overlap, setOverlap] = useState(0);

  useEffect(() => {
    // Android emits no `Will` events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, (event) => {
        viewRef.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
          Keyboard.scheduleLayoutAnimation(event);
          setOverlap(Math.max(0, pageY + height - event.endCoordinates.screenY));
        });
      }),
      Keyboard.addListener(`keyboard${phase}Hide`, (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setOverlap(0);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [viewRef]);

  return overlap;
}
