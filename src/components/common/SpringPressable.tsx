import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { usePressGuard, type PressAction } from '../../hooks/common/usePressGuard';
import { playPressHaptic, playSelectionHaptic } from '../../services/common/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.75;
const SPRING_CONFIG = { stiffness: 520, damping: 26, mass: 1 };
/** React Native's default. react-native-web's is 50 ms. */
const PRESS_DELAY_PROPS = { delayPressIn: 0 };

export interface SpringPressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  haptic?: 'press' | 'selection';
  /** False makes a double tap on this control act once. */
  isRepeatable?: boolean;
  onPress: PressAction;
  onLongPress?: PressAction;
}

/** The base of every control. It also dims when pressed, which remains under Reduce Motion. */
export function SpringPressable({
  style,
  haptic = 'press',
  isRepeatable = true,
  onPress,
  onLongPress,
  disabled,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const isPressed = useSharedValue(false);
  const restingOpacity = disabled ? 0.4 : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isPressed.get() ? PRESSED_OPACITY : restingOpacity,
    transform: [{ scale: withSpring(isPressed.get() ? PRESSED_SCALE : 1, SPRING_CONFIG) }],
  }));

  const runGuarded = usePressGuard(pressableProps['aria-label'], isRepeatable);
  const createHandler = (action: PressAction) => (event: GestureResponderEvent) =>
    runGuarded(() => {
      (haptic === 'press' ? playPressHaptic : playSelectionHaptic)();
      return action();
    }, event);

  return (
    <AnimatedPressable
      role="button"
      {...PRESS_DELAY_PROPS}
      {...pressableProps}
      disabled={disabled}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}
      onPress={createHandler(onPress)}
      onLongPress={onLongPress && createHandler(onLongPress)}
      style={[styles.pressable, style, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressable: { userSelect: 'none' },
});
