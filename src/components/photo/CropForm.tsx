import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useCropEditor } from '../../hooks/useCropEditor';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { useProjectCreation } from '../../hooks/useProjectCreation';
import { preparePhotoProject } from '../../services/photoImport/newProject';
import type { OpenedPhoto } from '../../services/photoImport/openPhoto';
import { PillButton } from '../common/PillButton';
import { CropCanvas } from './CropCanvas';
import { CropControls } from './CropControls';
import { SquareArea } from './SquareArea';

interface CropFormProps {
  opened: OpenedPhoto;
}

/** Edits the crop of a decoded photo and creates the project from it. */
export function CropForm({ opened }: CropFormProps): ReactElement {
  const { photo, faceSearch } = opened;
  const services = useServices();
  const isCompact = useIsCompactHeight();
  const editor = useCropEditor(photo, faceSearch);
  const createProject = useProjectCreation();
  const [handleConfirm, isConfirming] = useExclusiveAction(() =>
    createProject(
      editor
        .resolveCrop()
        .then((resolved) => preparePhotoProject(services, { ...opened, ...resolved })),
    ),
  );

  return (
    <>
      <View style={[styles.editor, isConfirming && styles.locked]}>
        <SquareArea>
          {(size) => <CropCanvas photo={photo} editor={editor} size={size} />}
        </SquareArea>
        <CropControls photo={photo} editor={editor} />
      </View>
      <PillButton
        label="Use photo"
        isBusy={isConfirming}
        onPress={handleConfirm}
        style={{ marginVertical: isCompact ? spacing.sm : spacing.md }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, marginHorizontal: spacing.sm - spacing.gutter },
  locked: { pointerEvents: 'none' },
});
