import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../constants/theme';

/** Lays chips out in rows that wrap. */
export function ChipGroup(viewProps: ViewProps): ReactElement {
  return <View {...viewProps} style={styles.group} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
