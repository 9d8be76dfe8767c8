import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextStyle } from 'react-native';
import { MAX_SPEECH_TEXT_LENGTH } from '../../constants/speech';
import { spacing, typography } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { collapseWhitespace } from '../../core/speech/whitespace';
import { VOICE_OPTIONS } from '../../data/speechOptions';
import { useExclusiveAction } from '../../hooks/common/useExclusiveAction';
import { useFontScale } from '../../hooks/common/useFontScale';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { useSpeechDraft } from '../../hooks/speech/useSpeechDraft';
import { useSpeechEngine } from '../../hooks/speech/useSpeechEngine';
import type { SpeechLibrary } from '../../hooks/speech/useSpeechLibrary';
import { updateSpeechDraft } from '../../stores/speechDraftStore';
import type { VoiceId } from '../../types/speech';
import { AlertText } from '../common/AlertText';
import { Chip } from '../common/Chip';
import { PillButton } from '../common/PillButton';
import { TextField } from '../common/TextField';
import { SavedClipList } from './SavedClipList';

interface TypeSegmentProps {
  library: SpeechLibrary;
  isActive: boolean;
}

/** Returns a style that shows two whole lines inside the input's padding and border. */
function createInputStyle(isCompact: boolean, fontScale: number): TextStyle {
  const { fontSize, lineHeight } = typography[isCompact ? 'small' : 'body'];
  const paddingVertical = isCompact ? 2 : 6;
  const height = 2 * (lineHeight * fontScale + paddingVertical + 1);
  return { fontSize, lineHeight, height, paddingVertical, textAlignVertical: 'top' };
}

export function TypeSegment({ library, isActive }: TypeSegmentProps): ReactElement {
  const { projectId } = library;
  const { mediaWorker } = useServices();
  const isCompact = useIsCompactHeight();
  const fontScale = useFontScale();
  const text = useSpeechDraft(projectId, 'text');
  const selectedVoiceId = useSpeechDraft(projectId, 'voiceId');
  const saveResult = useSpeechEngine('synthesis', library, isActive);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  const label = collapseWhitespace(text);
  const length = [...label].length;
  // `maxLength` would truncate pasted text silently, and counts UTF-16 units.
  const isTooLong = length > MAX_SPEECH_TEXT_LENGTH;
  const errorMessage = isTooLong
    ? `Use ${MAX_SPEECH_TEXT_LENGTH} characters or fewer. You have ${length}.`
    : failureMessage;
  const replacedClipId = library.listClips('typed').find((clip) => clip.label === label)?.id;

  const [synthesizeClip, isBusy] = useExclusiveAction(async (voiceId: VoiceId) => {
    if (isTooLong) return;
    Keyboard.dismiss();
    library.deselectClip();
    try {
      const result = await mediaWorker.synthesizeSpeech({ text, voiceId });
      setFailureMessage(await saveResult(result, { source: 'typed', label, replacedClipId }));
    } catch {
      setFailureMessage('Could not read this aloud. Try again.');
    }
  });

  const handleSubmit = (): void => void synthesizeClip(selectedVoiceId);

  const handleTextChange = (value: string): void => {
    setFailureMessage(null);
    updateSpeechDraft(projectId, { text: value, selectedClipId: null });
  };

  const handleVoiceChange = (voiceId: VoiceId): void => {
    updateSpeechDraft(projectId, { voiceId });
    if (replacedClipId === library.selectedClipId) void synthesizeClip(voiceId);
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
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onChangeText={handleTextChange}
          onSubmitEditing={handleSubmit}
          containerStyle={styles.field}
          style={createInputStyle(isCompact, fontScale)}
        />
        <PillButton
          label="Say it"
          isCompact
          isBusy={isBusy}
          disabled={isTooLong}
          onPress={handleSubmit}
        />
      </View>
      {errorMessage && <AlertText color="errorText" message={errorMessage} />}
      <View role="radiogroup" aria-label="Voice" style={styles.row}>
        {VOICE_OPTIONS.map((voice) => (
          <Chip
            key={voice.value}
            label={voice.label}
            isSelected={voice.value === selectedVoiceId}
            disabled={isBusy}
            onPress={() => handleVoiceChange(voice.value)}
            style={styles.voice}
          />
        ))}
      </View>
      <SavedClipList
        library={library}
        source="typed"
        emptyMessage="Type in English. Your clips are kept here."
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: { flex: 1 },

  voice: { flexGrow: 1, flexShrink: 1 },
});
