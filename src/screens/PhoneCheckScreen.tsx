import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckCanvas } from '../components/about/CheckCanvas';
import { CheckRow } from '../components/about/CheckRow';
import { AlertText } from '../components/common/AlertText';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { PillButton } from '../components/common/PillButton';
import { Screen } from '../components/common/Screen';
import { spacing } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { usePhoneCheck } from '../hooks/about/usePhoneCheck';
import { shareCheckReport, type CheckResult } from '../services/about/checkReport';
import { logError } from '../services/common/logger';
import { showErrorToast } from '../services/common/toast';
import { describeJobFailure } from '../services/mediaWorker/jobFailures';
import type { ScreenProps } from '../types/navigation';

function summarizeResults(results: readonly CheckResult[]): string {
  const failure = results.find((result) => result.status === 'failed');
  return failure
    ? describeJobFailure(failure.cause, 'Something does not work. The report says why.')
    : 'Everything works on this phone.';
}

export function PhoneCheckScreen({ navigation }: ScreenProps<'PhoneCheck'>): ReactElement {
  const services = useServices();
  const { results, drawRequest, repeatChecks } = usePhoneCheck();
  const isFinished = results.every((result) => 'durationMs' in result);

  const handleShare = (): Promise<void> =>
    shareCheckReport(services, results).catch((error: unknown) => {
      logError('shareCheckReport', error);
      showErrorToast('Could not share the report. Your phone may be out of space.');
    });

  return (
    <Screen
      title="Check this phone"
      onBack={navigation.goBack}
      isScrollable
      contentStyle={styles.content}
      footer={
        isFinished && <PillButton icon="share-variant" label="Share report" onPress={handleShare} />
      }
    >
      <AlertText
        message={isFinished ? summarizeResults(results) : 'Trying each part of Facelet once.'}
      />
      <Card role="list" style={styles.list}>
        {results.map((result) => (
          <CheckRow key={result.label} result={result} />
        ))}
      </Card>
      {drawRequest && <CheckCanvas request={drawRequest} />}
      {isFinished && (
        <View style={styles.list}>
          <AppText variant="small" color="secondaryText">
            The report has these results and recent errors, but none of your photos, recordings or
            words. Facelet never sends it.
          </AppText>
          <PillButton label="Check again" variant="tertiary" isCompact onPress={repeatChecks} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  list: { gap: 12 },
});
