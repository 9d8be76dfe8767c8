import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { CropActions, ReadyCropSession } from '../../stores/cropState';
import { PillButton } from '../common/PillButton';
import { CropCanvas } from './CropCanvas';
import { CropControls } from './CropControls';
import { PhotoAction } from './PhotoAction';
import { SquareArea } from './SquareArea';

interface CropFormProps {
  session: ReadyCropSession;
  actions: CropActions;
  onConfirm: () => Promise<void>;
}

/** The content of Crop once its picture is decoded. */
export function CropForm({ session, actions, onConfirm }: CropFormProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const [isFineTuning, setIsFineTuning] = useState(false);

  return (
    <View style={styles.form}>
      <View style={[styles.editor, session.isSaving && styles.locked]}>
        <SquareArea>
          {(size) => (
            <View>
              <CropCanvas session={session} actions={actions} size={size} />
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
        <CropControls session={session} actions={actions} isFineTuning={isFineTuning} />
      </View>
      <PillButton
        label="Use photo"
        onPress={onConfirm}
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
