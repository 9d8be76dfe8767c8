import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../constants/theme';
import { SpringPressable } from '../common/SpringPressable';

const SIZE = 80;
const RING_WIDTH = 5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - RING_WIDTH) / 2, strokeWidth: RING_WIDTH };
const RING_LENGTH = 2 * Math.PI * RING.r;

interface RecordButtonProps {
  /** The recorded fraction of the longest take; null while nothing is being recorded. */
  progress: number | null;
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function RecordButton({
  progress,
  isBusy,
  disabled,
  onPress,
}: RecordButtonProps): ReactElement {
  const isRecording = progress !== null;
  return (
    <SpringPressable
      aria-label={isRecording ? 'Stop' : 'Record'}
      aria-busy={isBusy}
      disabled={disabled}
      isRepeatable={false}
      onPress={onPress}
      style={styles.button}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} fill="none" stroke={isRecording ? colors.strongBorder : colors.text} />
          {isRecording && (
            <Circle
              {...RING}
              fill="none"
              stroke={colors.lightAccent}
              strokeLinecap="round"
              strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
            />
          )}
        </Svg>
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.text} />
      ) : (
        <View style={[styles.disc, isRecording && styles.stopSquare]} />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
  disc: { width: 62, height: 62, borderRadius: 31, backgroundColor: colors.error },
  stopSquare: { width: 30, height: 30, borderRadius: 7 },
});
