import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { requestFeedbackFrame, runAfterFeedbackFrame } from '../../services/common/feedbackFrame';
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
  onPress: () => void;
  onLongPress?: () => void;
}

/** The base of every control. It also dims when pressed, which remains under Reduce Motion. */
export function SpringPressable({
  style,
  haptic = 'press',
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

  const withHaptic = (action: () => void) => (): void => {
    (haptic === 'press' ? playPressHaptic : playSelectionHaptic)();
    runAfterFeedbackFrame(action);
  };

  const handlePressIn = (): void => {
    requestFeedbackFrame();
    isPressed.set(true);
  };

  return (
    <AnimatedPressable
      role="button"
      {...PRESS_DELAY_PROPS}
      {...pressableProps}
      disabled={disabled}
      onPressIn={handlePressIn}
      onPressOut={() => runAfterFeedbackFrame(() => isPressed.set(false))}
      onPress={withHaptic(onPress)}
      onLongPress={onLongPress && withHaptic(onLongPress)}
      style={[styles.pressable, style, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  pressable: { userSelect: 'none' },
});
