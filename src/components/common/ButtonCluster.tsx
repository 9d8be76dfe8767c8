import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '../../constants/theme';

/** A pill of related plain icon buttons. Clusters in one row share its free width. */
export function ButtonCluster({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.cluster, style]} />;
}

const styles = StyleSheet.create({
  cluster: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    borderRadius: radii.button,
    backgroundColor: colors.raisedCard,
  },
});
