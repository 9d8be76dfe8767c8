import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { CHARACTER_LABEL } from '../../data/cropText';
import type { CropActions, ReadyCropSession } from '../../stores/cropState';
import { CropCanvas } from './CropCanvas';
import { CropControls } from './CropControls';
import { CropFooter, isCharacterLikely } from './CropFooter';
import { PhotoAction } from './PhotoAction';
import { SquareArea } from './SquareArea';

interface CropFormProps {
  session: ReadyCropSession;
  actions: CropActions;
  onConfirm: () => Promise<void>;
}

/** The content of Crop once its picture is decoded. */
export function CropForm({ session, actions, onConfirm }: CropFormProps): ReactElement {
  const isCharacter = session.faces[0]?.isCharacter;
  const [isFineTuning, setIsFineTuning] = useState(false);

  return (
    <View style={styles.form}>
      <View style={[styles.editor, session.isSaving && styles.locked]}>
        <SquareArea>
          {(size) => (
            <View>
              <CropCanvas
                session={session}
                actions={actions}
                size={size}
                isFineTuning={isFineTuning}
              />
              {!session.tapping && !isCharacterLikely(session) && (
                <PhotoAction
                  photoSize={size}
                  icon="paw"
                  label={isCharacter ? 'Mark again' : CHARACTER_LABEL}
                  onPress={actions.startTapping}
                  style={styles.character}
                />
              )}
              {!session.tapping && isCharacter && (
                <PhotoAction
                  photoSize={size}
                  icon="face-recognition"
                  label="Find a person"
                  onPress={actions.retrySearch}
                  style={styles.person}
                />
              )}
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
      <CropFooter
        session={session}
        actions={actions}
        isFineTuning={isFineTuning}
        onConfirm={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, marginHorizontal: spacing.sm - spacing.gutter },
  editor: { flex: 1 },
  fineTune: { position: 'absolute', right: spacing.sm, bottom: spacing.xs },
  character: { position: 'absolute', left: spacing.sm, bottom: spacing.xs },
  person: { position: 'absolute', right: spacing.sm, top: spacing.xs },
  locked: { pointerEvents: 'none' },
});
