import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface ToolButtonProps extends SpringPressableProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
}

/** An icon above its label, for toolbars. Buttons in one row share its free width. */
export function ToolButton({
  icon,
  label,
  isActive = false,
  style,
  ...pressableProps
}: ToolButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      haptic="selection"
      {...pressableProps}
      style={[styles.button, isActive && styles.active, style]}
    >
      <Icon name={icon} color={isActive ? 'lightAccent' : 'text'} />
      <AppText variant="caption" color={isActive ? 'lightAccent' : 'secondaryText'} align="center">
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  active: { backgroundColor: colors.accentTint },
});
