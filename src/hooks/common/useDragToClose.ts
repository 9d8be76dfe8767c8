import { useEffect, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

/** A drag of at least this many points closes the sheet. */
const CLOSE_DISTANCE = 48;

interface DragToClose {
  translateY: Animated.Value;
  responderProps: GestureResponderHandlers;
}

/**
 * Lets a sheet follow a downward drag. It uses the responder system, because a native modal on
 * Android is outside the root view of react-native-gesture-handler.
 */
export function useDragToClose(isVisible: boolean, onClose: () => void): DragToClose {
  const [translateY] = useState(() => new Animated.Value(0));
  const startYRef = useRef(0);

  useEffect(() => {
    if (isVisible) translateY.setValue(0);
  }, [isVisible, translateY]);

  const getDistance = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(0, nativeEvent.pageY - startYRef.current);
  const restorePosition = (): void =>
    Animated.timing(translateY, { toValue: 0, duration: 120, useNativeDriver: false }).start();

  return {
    translateY,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => void (startYRef.current = nativeEvent.pageY),
      onResponderMove: (event) => translateY.setValue(getDistance(event)),
      onResponderRelease: (event) =>
        getDistance(event) >= CLOSE_DISTANCE ? onClose() : restorePosition(),
      onResponderTerminate: restorePosition,
    },
  };
}
