import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/theme';
import { SquareArea } from '../photo/SquareArea';

interface ExportStageProps {
  renderMedia: (squareStyle: ViewStyle) => ReactNode;
  /** Drawn below the media. */
  children: ReactNode;
}

/** The layout of the progress and result states: square media above a status. */
export function ExportStage({ renderMedia, children }: ExportStageProps): ReactElement {
  return (
    <>
      <SquareArea>{(size) => renderMedia({ width: size, height: size })}</SquareArea>
      <View style={styles.status}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, paddingTop: spacing.md },
});
