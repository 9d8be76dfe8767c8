import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../constants/theme';

/** Lays chips out in full rows of up to three. */
export function ChipGroup({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <View {...viewProps} style={styles.group}>
      {Children.map(children, (chip) => (
        <View style={styles.cell}>{chip}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '30%' },
});
