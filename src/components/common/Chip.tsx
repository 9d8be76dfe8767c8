import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface ChipProps extends SpringPressableProps {
  label: string;
  icon?: IconName;
  role?: 'button' | 'checkbox' | 'radio' | 'switch';
  isSelected?: boolean;
  hasError?: boolean;
}

/** A 36 pt pill inside a 44 pt touch target. */
export function Chip({
  label,
  icon,
  role = 'radio',
  isSelected = false,
  hasError = false,
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const color = hasError ? 'errorText' : isSelected ? 'lightAccent' : 'text';
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      haptic="selection"
      {...pressableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, isSelected && styles.selected, hasError && styles.error]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="strongSmall" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 12,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.raisedCard,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selectedChip },
  error: { borderColor: colors.error },
  label: { flexShrink: 1 },
});
