import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SPEECH_DURATION_MS } from '../../constants/speech';
import { colors, spacing } from '../../constants/theme';
import { lerp, smoothstep } from '../../core/math';
import type { RecordingProgress } from '../../types/speech';
import { AppText } from '../common/AppText';

const BAR_COUNT = 28;
const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 36;
const LEVEL_RANGE_DB = { min: -60, max: -5 };

interface LevelMeterProps {
  /** Null while the microphone is off. */
  progress: RecordingProgress | null;
}

function formatSeconds(durationMs: number): string {
  return `0:${String(Math.floor(durationMs / 1000)).padStart(2, '0')}`;
}

/** The latest input levels, newest on the right, and the recording's timer. */
export function LevelMeter({ progress }: LevelMeterProps): ReactElement {
  return (
    <View style={styles.row}>
      <View aria-hidden testID="level-meter" style={styles.bars}>
        {Array.from({ length: BAR_COUNT }, (_, index) => {
          const levelDb = progress?.levelsDb.at(index - BAR_COUNT);
          const ratio = smoothstep(LEVEL_RANGE_DB.min, LEVEL_RANGE_DB.max, levelDb ?? -Infinity);
          const height = lerp(BAR_WIDTH, MAX_BAR_HEIGHT, ratio);
          return (
            <View
              key={index}
              style={[styles.bar, levelDb !== undefined && styles.activeBar, { height }]}
            />
          );
        })}
      </View>
      <AppText
        role="timer"
        variant="strongSmall"
        color={progress ? 'text' : 'secondaryText'}
        style={styles.timer}
      >
        {formatSeconds(progress?.durationMs ?? 0)} / {formatSeconds(MAX_SPEECH_DURATION_MS)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  bars: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2, backgroundColor: colors.strongBorder },
  activeBar: { backgroundColor: colors.lightAccent },
  timer: { fontVariant: ['tabular-nums'] },
});
