import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, MIN_TOUCH_TARGET, type ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { SpringPressable, type SpringPressableProps } from './SpringPressable';

interface IconButtonProps extends SpringPressableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `overlay` is for use over a photo or the 3D scene. */
  variant?: 'card' | 'plain' | 'overlay';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'card',
  color,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={label}
      {...pressableProps}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={22} color={color} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_TARGET / 2,
  },
  card: { backgroundColor: colors.raisedCard, borderWidth: 1, borderColor: colors.border },
  overlay: { backgroundColor: colors.overlayShadow },
  plain: {},
});
