import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';

interface CanvasProgressProps {
  label: string;
}

/** A spinner with `label`, centred over its parent. */
export function CanvasProgress({ label }: CanvasProgressProps): ReactElement {
  return (
    <View style={styles.overlay}>
      <View style={styles.progress}>
        <ActivityIndicator aria-label={label} color={colors.text} />
        <AppText variant="strongSmall" style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  progress: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 12,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.backdrop,
  },
  label: { flexShrink: 1 },
});
