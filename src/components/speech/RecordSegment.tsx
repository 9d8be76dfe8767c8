import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import type { SpeechLibrary } from '../../hooks/speech/useSpeechLibrary';
import { useSpeechRecorder } from '../../hooks/speech/useSpeechRecorder';
import { AlertText } from '../common/AlertText';
import { PillButton } from '../common/PillButton';
import { LevelMeter } from './LevelMeter';
import { SavedClipList } from './SavedClipList';
import { SegmentHint } from './SegmentHint';

const DENIED_MESSAGE = 'To record your voice, allow Facelet to use the microphone in Settings.';

interface RecordSegmentProps {
  library: SpeechLibrary;
  isActive: boolean;
}

export function RecordSegment({ library, isActive }: RecordSegmentProps): ReactElement {
  const { openSettings } = useServices();
  const { progress, isBusy, isDenied, errorMessage, startRecording, stopRecording } =
    useSpeechRecorder(library, isActive);
  const selectedClip = library
    .listClips('recorded')
    .find(({ id }) => id === library.selectedClipId);
  const message = isDenied ? DENIED_MESSAGE : errorMessage;

  return (
    <>
      {message ? (
        <AlertText color={isDenied ? 'text' : 'errorText'} message={message} />
      ) : (
        <LevelMeter progress={progress} />
      )}
      <View style={styles.actions}>
        {isDenied && (
          <PillButton
            label="Open Settings"
            variant="secondary"
            isCompact
            onPress={openSettings}
            style={styles.action}
          />
        )}
        {selectedClip && (
          <PillButton
            label="Retake"
            icon="refresh"
            variant="secondary"
            isCompact
            onPress={() => startRecording(selectedClip)}
            style={styles.action}
          />
        )}
        <PillButton
          label={progress ? 'Stop' : 'Record'}
          icon={isDenied ? undefined : progress ? 'stop' : 'microphone'}
          variant={progress ? 'destructive' : 'primary'}
          isCompact
          isBusy={isBusy && !progress}
          onPress={progress ? stopRecording : () => startRecording()}
          style={styles.action}
        />
      </View>
      {isBusy ? (
        <SegmentHint message={progress ? 'Speak now, in any language.' : 'This takes a moment.'} />
      ) : (
        <SavedClipList
          library={library}
          source="recorded"
          emptyMessage="Your recordings stay on this phone."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1 },
});
