import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface SquareAreaProps {
  style?: StyleProp<ViewStyle>;
  /** Receives the side length in points. */
  children: (size: number) => ReactNode;
}

/** Takes the full width of a column, or less if the column's remaining height is smaller. */
export function SquareArea({ style, children }: SquareAreaProps): ReactElement {
  const [layout, setLayout] = useState<{ width: number; height: number } | null>(null);
  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A screen below the top of the stack can report a zero size.
    if (nativeEvent.layout.width > 0) setLayout(nativeEvent.layout);
  };

  return (
    <View onLayout={handleLayout} style={[styles.area, { maxHeight: layout?.width }, style]}>
      <View style={styles.content}>
        {layout && children(Math.floor(Math.min(layout.width, layout.height)))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The large factor gives the square its height before flexible siblings get theirs.
  area: { flex: 1000 },
  content: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
