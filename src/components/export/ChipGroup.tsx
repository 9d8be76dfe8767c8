import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFontScale } from '../../hooks/common/useFontScale';

/** Holds the longest label at the default text size. */
const MIN_CELL_WIDTH = 100;

/** Lays chips out in full rows of equal cells. */
export function ChipGroup({ children, ...viewProps }: ViewProps): ReactElement {
  const cellStyle = { flexGrow: 1, flexBasis: MIN_CELL_WIDTH * useFontScale() };
  return (
    <View {...viewProps} style={styles.group}>
      {Children.map(children, (chip) => (
        <View style={cellStyle}>{chip}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
