import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, glows, MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import type { PressAction } from '../../hooks/common/usePressGuard';
import { AccentGradient } from './AccentGradient';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

interface PillButtonProps {
  label: string;
  /** The button is busy until a returned promise settles. */
  onPress: PressAction;
  variant?: 'primary' | 'secondary' | 'tertiary' | 'destructive';
  icon?: IconName;
  /** 44 pt high instead of 56, for sheets, cards and rows. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function PillButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  disabled,
  style,
}: PillButtonProps): ReactElement {
  const color = variant === 'destructive' ? 'errorText' : 'text';
  const [isPending, setIsPending] = useState(false);
  const hasSpinner = isBusy || isPending;
  const handlePress = (): unknown => {
    const result = isBusy ? undefined : onPress();
    if (!(result instanceof Promise)) return result;
    setIsPending(true);
    return result.finally(() => setIsPending(false));
  };

  return (
    <SpringPressable
      aria-label={label}
      aria-busy={hasSpinner}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {variant === 'primary' && <AccentGradient style={styles.gradient} />}
      {hasSpinner ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 20 : 22} color={color} />
      )}
      <AppText
        variant={variant === 'primary' && !isCompact ? 'button' : 'strongBody'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_TARGET },
  primary: { boxShadow: glows.button },
  secondary: {
    backgroundColor: colors.raisedCard,
    borderWidth: 1,
    borderColor: colors.strongBorder,
  },
  tertiary: { borderWidth: 1.5, borderColor: colors.strongBorder },
  destructive: { backgroundColor: colors.errorTint },
  gradient: { borderRadius: radii.button },
  label: { flexShrink: 1 },
});
