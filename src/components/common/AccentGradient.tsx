import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { primaryGradient } from '../../constants/theme';

interface AccentGradientProps {
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent with the primary gradient, left to right. */
export function AccentGradient({ style }: AccentGradientProps): ReactElement {
  return (
    <LinearGradient
      colors={primaryGradient}
      start={{ x: 0, y: 0.5 }}
      end={{ x: 1, y: 0.5 }}
      style={[StyleSheet.absoluteFill, style]}
    />
  );
}
