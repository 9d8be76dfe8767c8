import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface OptionRowProps extends SpringPressableProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** `checkbox` and `radio` show a round check; `button` shows `trailingIcon`. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  trailingIcon?: IconName;
  /** Uses the raised card colour, for rows inside a sheet or card. */
  isRaised?: boolean;
  isDestructive?: boolean;
}

export function OptionRow({
  label,
  description,
  icon,
  role = 'button',
  isSelected = false,
  trailingIcon,
  isRaised = false,
  isDestructive = false,
  style,
  ...pressableProps
}: OptionRowProps): ReactElement {
  const isCheckable = role !== 'button';
  const iconColor = isCheckable && !isSelected ? 'secondaryText' : 'lightAccent';
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      accessibilityHint={description}
      haptic="selection"
      {...pressableProps}
      style={[
        cardStyles.surface,
        styles.row,
        isRaised && styles.raised,
        isSelected && cardStyles.selected,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'errorText' : iconColor} />}
      <View style={styles.text}>
        <AppText variant="strongBody" color={isDestructive ? 'errorText' : 'text'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="small" color="secondaryText" numberOfLines={3}>
            {description}
          </AppText>
        )}
      </View>
      {isCheckable ? (
        <View style={[styles.check, isSelected && styles.selectedCheck]}>
          {isSelected && <Icon name="check-bold" size={14} />}
        </View>
      ) : (
        trailingIcon && <Icon name={trailingIcon} size={22} color="secondaryText" />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  raised: { backgroundColor: colors.raisedCard },
  text: { flex: 1 },
  check: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.disabledText,
  },
  selectedCheck: { backgroundColor: colors.accent, borderColor: colors.accent },
});
