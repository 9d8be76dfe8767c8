import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeFile } from '../../data/export/exportText';
import type { ExportResult } from '../../types/export';
import { AlertText } from '../common/AlertText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Entrance } from '../common/Entrance';
import { Icon } from '../common/Icon';

interface ResultStatusProps {
  result: ExportResult;
}

export function ResultStatus({ result }: ResultStatusProps): ReactElement {
  return (
    <Entrance>
      <Card style={styles.card}>
        <Icon name="check-circle" size={28} color="success" />
        <View style={styles.text}>
          <AlertText
            variant="strongBody"
            message={result.isInLibrary ? 'Saved to your photo library' : 'Ready to share'}
          />
          <AppText variant="small" color="secondaryText">
            {result.isInLibrary
              ? describeFile(result.format, result.output, result.hasSound)
              : 'It is not kept when you leave.'}
          </AppText>
        </View>
      </Card>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
});
