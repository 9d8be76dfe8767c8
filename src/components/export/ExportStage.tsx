import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, radii } from '../../constants/theme';
import type { ImageSize } from '../../types/photo';

interface ExportStageProps {
  /** The media's size, of which only the proportions matter. */
  output: ImageSize;
  children: ReactNode;
}

/** Fills its parent, and centres `children` in the largest frame of the media's shape. */
export function ExportStage({ output, children }: ExportStageProps): ReactElement {
  const [area, setArea] = useState<ImageSize | null>(null);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A hidden view reports a zero size.
    if (nativeEvent.layout.width > 0) setArea(nativeEvent.layout);
  };
  const scale = area ? Math.min(area.width / output.width, area.height / output.height) : 0;
  const size = {
    width: Math.round(scale * output.width),
    height: Math.round(scale * output.height),
  };

  return (
    <View onLayout={handleLayout} style={styles.stage}>
      {area && <View style={[styles.frame, size]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  frame: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.card },
});
