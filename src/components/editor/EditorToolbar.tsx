import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { PillButton } from '../common/PillButton';
import { ToolButton } from '../common/ToolButton';

interface EditorToolbarProps {
  canUndo: boolean;
  canResetGroup: boolean;
  canResetAll: boolean;
  isGenerating: boolean;
  onUndo: () => void;
  onResetGroup: () => void;
  onResetAll: () => void;
  onNext: () => Promise<void>;
}

export function EditorToolbar({
  canUndo,
  canResetGroup,
  canResetAll,
  isGenerating,
  onUndo,
  onResetGroup,
  onResetAll,
  onNext,
}: EditorToolbarProps): ReactElement {
  return (
    <View style={styles.toolbar}>
      <ToolButton icon="undo" label="Undo" disabled={!canUndo || isGenerating} onPress={onUndo} />
      <ToolButton
        icon="backup-restore"
        label="Reset group"
        disabled={!canResetGroup || isGenerating}
        onPress={onResetGroup}
      />
      <ToolButton
        icon="autorenew"
        label="Reset all"
        disabled={!canResetAll || isGenerating}
        onPress={onResetAll}
      />
      <PillButton label="Next" onPress={onNext} style={styles.next} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.sm - spacing.gutter,
  },

  next: { width: '31%', marginLeft: spacing.xs, paddingHorizontal: 0 },
});
