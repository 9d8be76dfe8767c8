import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { isFineTuning } from '../../core/layout/selection';
import type { EditorSelection } from '../../types/editor';
import { Chip } from '../common/Chip';
import { PhotoAction } from '../photo/PhotoAction';

interface CanvasControlsProps {
  /** Side length in points. */
  photoSize: number;
  selection: EditorSelection;
  hasOpenMouth: boolean;
  onSelect: (selection: EditorSelection) => void;
  onToggleOpenMouth: () => void;
}

/** The selected group's options, over the bottom edge of the photo. */
export function CanvasControls({
  photoSize,
  selection,
  hasOpenMouth,
  onSelect,
  onToggleOpenMouth,
}: CanvasControlsProps): ReactElement {
  const isZoomed = isFineTuning(selection);
  return (
    <View style={styles.row}>
      {selection.groupId === 'mouth' && (
        <Chip
          role="checkbox"
          aria-checked={hasOpenMouth}
          icon={hasOpenMouth ? 'check-circle' : 'circle-outline'}
          label="Open mouth"
          onPress={onToggleOpenMouth}
          style={styles.openMouth}
        />
      )}
      <PhotoAction
        photoSize={photoSize}
        icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={isZoomed ? 'Zoom out' : 'Fine-tune'}
        onPress={() => onSelect({ ...selection, handleIndex: isZoomed ? null : 0 })}
        style={styles.fineTune}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.xs,
    flexDirection: 'row',
    gap: 2,
    pointerEvents: 'box-none',
  },
  openMouth: { flexShrink: 1 },
  fineTune: { marginLeft: 'auto' },
});
