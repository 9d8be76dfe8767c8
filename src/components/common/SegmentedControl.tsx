import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, MIN_TOUCH_TARGET, radii } from '../../constants/theme';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.indicator} />}
            <AppText
              variant="strongSmall"
              color={isSelected ? 'lightAccent' : 'secondaryText'}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.button, backgroundColor: colors.raisedCard },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  indicator: {
    position: 'absolute',
    inset: 3,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
});
