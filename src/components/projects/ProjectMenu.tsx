import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import type { Project } from '../../types/project';
import { OptionRow } from '../common/OptionRow';
import { Sheet } from '../common/Sheet';
import { DeleteDialog } from './DeleteDialog';
import { RenameDialog } from './RenameDialog';

interface ProjectMenuProps {
  project: Project;
  /** Called once the sheet, and any dialog that it led to, has closed. */
  onFinish: () => void;
}

/** The Rename and Delete sheet. It opens on mount. */
export function ProjectMenu({ project, onFinish }: ProjectMenuProps): ReactElement {
  const [selection, setSelection] = useState<'rename' | 'delete' | 'cancel' | null>(null);
  const [isSheetHidden, setIsSheetHidden] = useState(false);

  // iOS presents one modal at a time, so the dialog is mounted after the sheet has closed.
  if (isSheetHidden) {
    const SelectedDialog = selection === 'rename' ? RenameDialog : DeleteDialog;
    return <SelectedDialog project={project} onFinish={onFinish} />;
  }
  return (
    <Sheet
      isVisible={selection === null}
      title={project.name}
      onClose={() => setSelection(selection ?? 'cancel')}
      onHidden={selection === 'cancel' ? onFinish : () => setIsSheetHidden(true)}
    >
      <View style={styles.options}>
        <OptionRow
          isRaised
          icon="pencil-outline"
          label="Rename"
          onPress={() => setSelection('rename')}
        />
        <OptionRow
          isRaised
          isDestructive
          icon="trash-can-outline"
          label="Delete"
          onPress={() => setSelection('delete')}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
});
