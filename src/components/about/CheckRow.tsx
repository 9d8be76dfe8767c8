import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import type { CheckResult } from '../../services/about/checkReport';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const ICON_SIZE = 22;
const STATUS_ICONS = {
  waiting: { name: 'circle-outline', color: 'secondaryText' },
  passed: { name: 'check-circle', color: 'success' },
  failed: { name: 'close-circle', color: 'error' },
} as const;

function describeOutcome(result: CheckResult): string {
  if (result.status !== 'passed') return result.status === 'failed' ? 'Failed' : '';
  return `${(result.durationMs / 1000).toFixed(2)} s`;
}

interface CheckRowProps {
  result: CheckResult;
}

export function CheckRow({ result }: CheckRowProps): ReactElement {
  const { label, status } = result;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${label}, ${status} ${describeOutcome(result)}`}
      style={styles.row}
    >
      {status === 'running' ? (
        <ActivityIndicator aria-hidden color={colors.lightAccent} style={styles.spinner} />
      ) : (
        <Icon {...STATUS_ICONS[status]} size={ICON_SIZE} />
      )}
      <AppText variant="strongBody" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="small" color={status === 'failed' ? 'errorText' : 'secondaryText'}>
        {describeOutcome(result)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  spinner: { width: ICON_SIZE },
  label: { flex: 1 },
});
