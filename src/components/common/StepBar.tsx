import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { AccentGradient } from './AccentGradient';

export const STEP_COUNT = 3;

interface StepBarProps {
  /** One-based. */
  step: number;
}

export function StepBar({ step }: StepBarProps): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.track, { width: `${(100 * step) / STEP_COUNT}%` }]}>
        <AccentGradient />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 3, backgroundColor: colors.border },
});
