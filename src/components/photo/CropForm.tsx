import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useCropEditor } from '../../hooks/photo/useCropEditor';
import { useExclusiveAction } from '../../hooks/common/useExclusiveAction';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { useProjectCreation } from '../../hooks/photo/useProjectCreation';
import { preparePhotoProject } from '../../services/photo/newProject';
import type { OpenedPhoto } from '../../services/photo/openPhoto';
import { PillButton } from '../common/PillButton';
import { CropCanvas } from './CropCanvas';
import { CropControls } from './CropControls';
import { PhotoAction } from './PhotoAction';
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
  const [isFineTuning, setIsFineTuning] = useState(false);
  const createProject = useProjectCreation();
  const [handleConfirm, isConfirming] = useExclusiveAction(() =>
    createProject(
      editor
        .resolveCrop()
        .then((resolved) => preparePhotoProject(services, { ...opened, ...resolved })),
    ),
  );

  return (
    <View style={styles.form}>
      <View style={[styles.editor, isConfirming && styles.locked]}>
        <SquareArea>
          {(size) => (
            <View>
              <CropCanvas photo={photo} editor={editor} size={size} />
              <PhotoAction
                photoSize={size}
                icon={isFineTuning ? 'check' : 'cursor-move'}
                label={isFineTuning ? 'Done' : 'Fine-tune'}
                onPress={() => setIsFineTuning(!isFineTuning)}
                style={styles.fineTune}
              />
            </View>
          )}
        </SquareArea>
        <CropControls photo={photo} editor={editor} isFineTuning={isFineTuning} />
      </View>
      <PillButton
        label="Use photo"
        isBusy={isConfirming}
        onPress={handleConfirm}
        style={{ marginVertical: isCompact ? spacing.sm : spacing.md }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, marginHorizontal: spacing.sm - spacing.gutter },
  editor: { flex: 1 },
  fineTune: { position: 'absolute', right: spacing.sm, bottom: spacing.xs },
  locked: { pointerEvents: 'none' },
});
