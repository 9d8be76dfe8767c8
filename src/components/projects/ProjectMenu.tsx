import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { logRejection } from '../../services/common/logger';
import type { Project } from '../../types/project';
import { DialogCard } from '../common/DialogCard';
import { OptionRow } from '../common/OptionRow';
import { Overlay } from '../common/Overlay';
import { SheetPanel } from '../common/SheetPanel';
import { RenameCard } from './RenameCard';

interface ProjectMenuProps {
  project: Project;
  /** Called once the menu has closed. */
  onFinish: () => void;
}

/**
 * The Rename and Delete sheet, which opens on mount, and its two dialogs. They share one modal,
 * because iOS drops a modal that is presented while another is still being dismissed.
 */
export function ProjectMenu({ project, onFinish }: ProjectMenuProps): ReactElement {
  const deleteProject = useProjectStore((state) => state.deleteProject);
  const [page, setPage] = useState<'sheet' | 'rename' | 'delete'>('sheet');
  const [isVisible, setIsVisible] = useState(true);
  const [typedName, setTypedName] = useState(project.name);
  const title = { sheet: project.name, rename: 'Rename', delete: `Delete “${project.name}”?` }[
    page
  ];

  const handleClose = (): void => (page === 'sheet' ? setIsVisible(false) : onFinish());
  const handleDelete = async (): Promise<void> => {
    if (!(await deleteProject(project.id))) return;
    void logRejection('clearMemoryCache', Image.clearMemoryCache());
    onFinish();
  };

  return (
    <Overlay
      isVisible={isVisible}
      isModal
      label={title}
      placement={page === 'sheet' ? 'bottom' : 'center'}
      onClose={handleClose}
      onBackdropPress={typedName === project.name ? handleClose : Keyboard.dismiss}
      onHidden={onFinish}
    >
      {page === 'sheet' && (
        <SheetPanel isVisible={isVisible} title={title} onClose={handleClose}>
          <View style={styles.options}>
            <OptionRow
              isRaised
              icon="pencil-outline"
              label="Rename"
              onPress={() => setPage('rename')}
            />
            <OptionRow
              isRaised
              isDestructive
              icon="trash-can-outline"
              label="Delete"
              onPress={() => setPage('delete')}
            />
          </View>
        </SheetPanel>
      )}
      {page === 'rename' && (
        <RenameCard
          project={project}
          typedName={typedName}
          onChangeName={setTypedName}
          onFinish={onFinish}
        />
      )}
      {page === 'delete' && (
        <DialogCard
          isDestructive
          title={title}
          message="The 3D head and its recordings will be removed from this phone. Photos and videos in your photo library are kept."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onCancel={onFinish}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.md },
});
