import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextStyle } from 'react-native';
import { Bar as ProgressBar } from 'react-native-progress';
import { useStore } from 'zustand';
import { MAX_SPEECH_TEXT_LENGTH } from '../../constants/speech';
import { colors, spacing, typography } from '../../constants/theme';
import { collapseWhitespace } from '../../core/speech/whitespace';
import { useFontScale } from '../../hooks/common/useFontScale';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import type { SpeechStore } from '../../stores/speech/speechState';
import { AlertText } from '../common/AlertText';
import { PillButton } from '../common/PillButton';
import { TextField } from '../common/TextField';
import { SavedClipList } from './SavedClipList';

const PROGRESS_HEIGHT = 4;

interface TypeSegmentProps {
  store: SpeechStore;
}

/** Returns a style that shows two whole lines inside the input's padding and border. */
function createInputStyle(isCompact: boolean, fontScale: number): TextStyle {
  const { fontSize, lineHeight } = typography[isCompact ? 'small' : 'body'];
  const paddingVertical = isCompact ? 2 : 6;
  const height = 2 * (lineHeight * fontScale + paddingVertical + 1);
  return { fontSize, lineHeight, height, paddingVertical, textAlignVertical: 'top' };
}

export function TypeSegment({ store }: TypeSegmentProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const fontScale = useFontScale();
  const { text, edit, synthesis, setText, sayText, cancelSynthesis, cancelEdit } = useStore(store);

  const length = [...collapseWhitespace(text)].length;
  // `maxLength` would truncate pasted text silently, and counts UTF-16 units.
  const isTooLong = length > MAX_SPEECH_TEXT_LENGTH;
  const errorMessage = isTooLong
    ? `Use ${MAX_SPEECH_TEXT_LENGTH} characters or fewer. You have ${length}.`
    : synthesis.status === 'failed' && synthesis.message;

  const handleSubmit = (): void => {
    if (isTooLong) return;
    Keyboard.dismiss();
    void sayText();
  };

  return (
    <>
      <View style={styles.row}>
        <TextField
          label="Words to say"
          isLabelHidden
          placeholder="Words to say"
          value={text}
          multiline
          autoFocus={edit !== null}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onChangeText={setText}
          onSubmitEditing={handleSubmit}
          containerStyle={styles.field}
          style={createInputStyle(isCompact, fontScale)}
        />
        {synthesis.status === 'running' ? (
          <PillButton
            label="Cancel"
            variant="secondary"
            isCompact
            onPress={cancelSynthesis}
            style={styles.action}
          />
        ) : (
          <PillButton
            label={edit ? 'Save' : 'Say it'}
            isCompact
            disabled={isTooLong}
            onPress={handleSubmit}
            style={styles.action}
          />
        )}
      </View>
      <View style={styles.progress}>
        {synthesis.status === 'running' && (
          <View
            accessible
            role="progressbar"
            aria-label="Making the speech"
            aria-valuenow={Math.round(100 * synthesis.progress)}
          >
            {/* The first report follows the loading of the voice. */}
            <ProgressBar
              progress={synthesis.progress}
              indeterminate={synthesis.progress === 0}
              width={null}
              height={PROGRESS_HEIGHT}
              borderWidth={0}
              color={colors.lightAccent}
              unfilledColor={colors.strongBorder}
            />
          </View>
        )}
      </View>
      {errorMessage && <AlertText color="errorText" message={errorMessage} />}
      {edit ? (
        <PillButton label="Keep the old words" variant="tertiary" isCompact onPress={cancelEdit} />
      ) : (
        <SavedClipList
          store={store}
          source="typed"
          emptyMessage="Type in English. Your clips are kept here."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },
  action: { minWidth: 88 },
  progress: { height: PROGRESS_HEIGHT },
});
