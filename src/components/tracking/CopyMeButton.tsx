import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, glows, spacing } from '../../constants/theme';
import { COPY_ME_LABEL } from '../../data/trackingText';
import { useFontScale } from '../../hooks/common/useFontScale';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SpringPressable } from '../common/SpringPressable';

const DIAMETER = 66;

interface CopyMeButtonProps {
  /** Distance in points from the bottom of the scene. */
  bottom: number;
  onPress: () => void;
}

export function CopyMeButton({ bottom, onPress }: CopyMeButtonProps): ReactElement {
  const size = DIAMETER * useFontScale();
  return (
    <SpringPressable
      aria-label={COPY_ME_LABEL}
      onPress={onPress}
      style={[styles.button, { bottom, width: size, height: size, borderRadius: size / 2 }]}
    >
      <Icon name="face-recognition" size={22} />
      <AppText variant="caption" numberOfLines={1}>
        {COPY_ME_LABEL}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingBottom: spacing.xs,
    backgroundColor: colors.deepAccent,
    boxShadow: glows.button,
  },
});
