import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TOUCH_TARGET, spacing } from '../../constants/theme';
import { clamp } from '../../core/math';
import { playSelectionHaptic } from '../../services/common/haptics';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

const BUTTON_STEP = 0.1;

interface RatioSliderProps {
  /** The accessible name. */
  label: string;
  /** The captions of both ends. Each is also a button that moves the slider towards it. */
  endLabels: [start: string, end: string];
  /** In [0, 1]. */
  value: number;
  disabled?: boolean;
  /** Called throughout a drag, which renders nothing outside the library's component. */
  onPreview: (value: number) => void;
  onCommit: (value: number) => void;
}

export function RatioSlider({
  label,
  endLabels,
  value,
  disabled,
  onPreview,
  onCommit,
}: RatioSliderProps): ReactElement {
  const isDraggingRef = useRef(false);
  const commitValue = (nextValue: number): void => {
    const roundedValue = Math.round(100 * clamp(nextValue, 0, 1)) / 100;
    if (roundedValue === value) return;
    onPreview(roundedValue);
    onCommit(roundedValue);
  };

  const renderEnd = (index: number): ReactElement => (
    <SpringPressable
      aria-label={`Towards ${endLabels[index]}`}
      haptic="selection"
      disabled={disabled}
      onPress={() => commitValue(value + (index === 0 ? -BUTTON_STEP : BUTTON_STEP))}
      style={styles.end}
    >
      <AppText variant="small" color="secondaryText" numberOfLines={1}>
        {endLabels[index]}
      </AppText>
    </SpringPressable>
  );

  return (
    <View style={styles.row}>
      {renderEnd(0)}
      <Slider
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * value)}
        value={value}
        disabled={disabled}
        tapToSeek
        minimumTrackTintColor={disabled ? colors.strongBorder : colors.accent}
        maximumTrackTintColor={colors.strongBorder}
        thumbTintColor={disabled ? colors.disabledText : colors.text}
        onSlidingStart={() => (isDraggingRef.current = true)}
        // A screen reader changes the value without starting or completing a drag.
        onValueChange={(nextValue) => (isDraggingRef.current ? onPreview : commitValue)(nextValue)}
        onSlidingComplete={(nextValue) => {
          isDraggingRef.current = false;
          playSelectionHaptic();
          commitValue(nextValue);
        }}
        style={styles.slider}
      />
      {renderEnd(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xs,
  },
  end: {
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '24%',
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
});
