import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useStore } from 'zustand';
import { colors, spacing } from '../../constants/theme';
import type { ExportStore } from '../../stores/export/exportStore';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface ExportProgressProps {
  store: ExportStore;
}

/** Keeps the screen awake while it is mounted. */
export function ExportProgress({ store }: ExportProgressProps): ReactElement {
  const percent = useStore(store, ({ phase }) =>
    phase.status === 'rendering' ? phase.progressPercent : 100,
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Card style={styles.progress}>
      <View
        accessible
        role="progressbar"
        aria-label="Rendering"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.labels}>
          <AppText variant="subheading">Rendering</AppText>
          <AppText variant="subheading" color="lightAccent" style={styles.percent}>
            {`${percent}%`}
          </AppText>
        </View>
        <Bar
          progress={percent / 100}
          animated={false}
          width={null}
          height={8}
          borderWidth={0}
          color={colors.accent}
          unfilledColor={colors.strongBorder}
        />
      </View>
      <AppText variant="small" color="secondaryText">
        Keep Facelet open until it finishes.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  percent: { fontVariant: ['tabular-nums'] },
});
