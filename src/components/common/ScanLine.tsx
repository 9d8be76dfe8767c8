import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../constants/theme';

const SWEEP_MS = 1100;
const GLOW_HEIGHT = 56;
const GLOW_COLORS = [colors.transparentAccent, colors.accent, colors.transparentAccent] as const;

interface ScanLineProps {
  /** Length of the sweep in points. */
  distance: number;
}

export function ScanLine({ distance }: ScanLineProps): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  useEffect(() => {
    const sweep = withTiming(1, { duration: SWEEP_MS, easing: Easing.inOut(Easing.quad) });
    progress.set(withRepeat(sweep, -1, true));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * distance - GLOW_HEIGHT / 2 }],
  }));
  if (isMotionReduced) return null;
  return (
    <Animated.View style={[styles.band, animatedStyle]}>
      <LinearGradient colors={GLOW_COLORS} style={[StyleSheet.absoluteFill, styles.glow]} />
      <View style={styles.line} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: GLOW_HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  glow: { opacity: 0.4 },
  line: { height: 2, backgroundColor: colors.lightAccent },
});
