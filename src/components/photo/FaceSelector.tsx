import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { SelectableFace } from '../../types/detection';
import type { DecodedPhoto } from '../../types/photo';
import { FACE_OPTION_SIZE, FaceOption } from './FaceOption';

const MIN_CELL_WIDTH = FACE_OPTION_SIZE + spacing.xs;

interface FaceSelectorProps {
  photo: DecodedPhoto;
  faces: readonly SelectableFace[];
  selectedIndex: number;
  onSelect: (faceIndex: number) => void;
}

/** A row that overflows ends in half a cell, which shows that it scrolls. */
function computeCellWidth(rowWidth: number, cellCount: number): number {
  if (rowWidth < MIN_CELL_WIDTH || cellCount * MIN_CELL_WIDTH <= rowWidth) return MIN_CELL_WIDTH;
  return rowWidth / (Math.floor(rowWidth / MIN_CELL_WIDTH - 0.5) + 0.5);
}

/** One round preview per face. It scrolls to keep the selected one in view. */
export function FaceSelector({
  photo,
  faces,
  selectedIndex,
  onSelect,
}: FaceSelectorProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const cellWidth = computeCellWidth(rowWidth, faces.length);

  useEffect(() => {
    const firstIndex = Math.max(0, selectedIndex - Math.floor(rowWidth / cellWidth / 2));
    scrollViewRef.current?.scrollTo({ x: firstIndex * cellWidth });
  }, [cellWidth, rowWidth, selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label="Face to use"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
      style={styles.row}
      contentContainerStyle={styles.cells}
    >
      {faces.map((face, index) => (
        <View key={index} style={[styles.cell, { width: cellWidth }]}>
          <FaceOption
            photo={photo}
            face={face}
            label={`Person ${index + 1}`}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  cells: { flexGrow: 1, justifyContent: 'center' },
  cell: { alignItems: 'center' },
});
