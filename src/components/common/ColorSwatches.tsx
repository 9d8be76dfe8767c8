import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_TARGET } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

export interface Swatch<Value> {
  value: Value;
  label: string;
  /** A colour, or a vertical gradient. */
  color: string | readonly [string, string, ...string[]];
  icon?: IconName;
}

interface ColorSwatchesProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Swatch<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  disabled?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A row of round swatches that scrolls when it overflows. */
export function ColorSwatches<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  contentStyle,
}: ColorSwatchesProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[styles.row, contentStyle]}
    >
      {options.map((option) => (
        <SpringPressable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          disabled={disabled}
          haptic="selection"
          onPress={() => onChange(option.value)}
          style={[styles.ring, option.value === value && styles.selectedRing]}
        >
          <LinearGradient
            colors={typeof option.color === 'string' ? [option.color, option.color] : option.color}
            style={styles.swatch}
          >
            {option.icon && <Icon name={option.icon} size={18} />}
          </LinearGradient>
        </SpringPressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { flexGrow: 1, justifyContent: 'space-between' },
  ring: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 3,
    borderRadius: MIN_TOUCH_TARGET / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.lightAccent },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MIN_TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.disabledText,
  },
});
