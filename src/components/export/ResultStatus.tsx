import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { ExportResult } from '../../types/export';
import { AppText } from '../common/AppText';
import { Entrance } from '../common/Entrance';
import { Icon } from '../common/Icon';

interface ResultStatusProps {
  result: ExportResult;
}

export function ResultStatus({ result }: ResultStatusProps): ReactElement {
  return (
    <Entrance style={styles.status}>
      <View style={styles.row}>
        <Icon name="check-circle" color="success" />
        <AppText role="alert" variant="subheading" style={styles.title}>
          {result.isInLibrary ? 'Saved to your photo library' : 'Ready to share'}
        </AppText>
      </View>
      <AppText variant="small" color="secondaryText" align="center" numberOfLines={2}>
        {result.isInLibrary ? result.file.fileName : 'Share it now. It is not kept when you leave.'}
      </AppText>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
