import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { AppText } from '../common/AppText';

interface SegmentHintProps {
  message: string;
}

/** Centres `message` in a segment's unused space, of which a short phone has none. */
export function SegmentHint({ message }: SegmentHintProps): ReactElement | null {
  if (useIsCompactHeight()) return null;
  return (
    <View style={styles.container}>
      <AppText variant="small" color="secondaryText" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
});
