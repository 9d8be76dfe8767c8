import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 400;
const STAGGER_MS = 100;
const RISE_DISTANCE = 20;

interface EntranceProps {
  /** Position in the screen's staggered sequence. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children in and raises them on mount. */
export function Entrance({ index = 0, style, children }: EntranceProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => {
    const animation = withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(index * STAGGER_MS, animation));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
