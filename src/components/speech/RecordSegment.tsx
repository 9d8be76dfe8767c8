import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { getSelectedClip } from '../../stores/speech/librarySlice';
import { isRecordingBusy } from '../../stores/speech/recordingSlice';
import type { SpeechState, SpeechStore } from '../../stores/speech/speechState';
import { AlertText } from '../common/AlertText';
import { PillButton } from '../common/PillButton';
import { LevelMeter } from './LevelMeter';
import { SavedClipList } from './SavedClipList';
import { SegmentHint } from './SegmentHint';

const DENIED_MESSAGE = 'To record your voice, allow Facelet to use the microphone in Settings.';

interface RecordSegmentProps {
  store: SpeechStore;
}

/** Returns the buttons for the recording's state, with the main one last. */
function listActions(
  state: SpeechState,
  openSettings: () => unknown,
): ComponentProps<typeof PillButton>[] {
  const { recording, startRecording, finishRecording, retrySaving, acceptRetake, resetRecording } =
    state;
  const recordAction = { label: 'Record', onPress: () => void startRecording() };
  switch (recording.status) {
    case 'recording':
      return [{ label: 'Stop', icon: 'stop', variant: 'destructive', onPress: finishRecording }];
    case 'starting':
    case 'saving':
      return [{ ...recordAction, isBusy: true }];
    case 'denied':
      return [
        { label: 'Open Settings', variant: 'secondary', onPress: openSettings },
        recordAction,
      ];
    case 'unsaved':
      return [
        { label: 'Discard', variant: 'destructive', onPress: resetRecording },
        { label: 'Try again', onPress: retrySaving },
      ];
    case 'retaken':
      return [
        { label: 'Keep both', variant: 'secondary', onPress: resetRecording },
        { label: 'Replace', onPress: acceptRetake },
      ];
    default: {
      const clip = getSelectedClip(state);
      const mainAction = { ...recordAction, icon: 'microphone' } as const;
      if (clip?.source !== 'recorded') return [mainAction];
      return [
        {
          label: 'Retake',
          icon: 'refresh',
          variant: 'secondary',
          onPress: () => void startRecording(clip),
        },
        mainAction,
      ];
    }
  }
}

function RecordingStatus({ recording }: Pick<SpeechState, 'recording'>): ReactElement {
  if ('message' in recording) return <AlertText color="errorText" message={recording.message} />;
  if (recording.status === 'denied') return <AlertText message={DENIED_MESSAGE} />;
  if (recording.status === 'retaken') {
    return <AlertText message={`Replace ${recording.previousClip.label} with the new one?`} />;
  }
  return <LevelMeter progress={recording.status === 'recording' ? recording.progress : null} />;
}

export function RecordSegment({ store }: RecordSegmentProps): ReactElement {
  const { openSettings } = useServices();
  const state = useStore(store);
  const { recording } = state;

  return (
    <>
      <View style={styles.status}>
        <RecordingStatus recording={recording} />
      </View>
      <View style={styles.actions}>
        {listActions(state, openSettings).map((action) => (
          <PillButton key={action.label} {...action} isCompact style={styles.action} />
        ))}
      </View>
      {isRecordingBusy(recording) ? (
        <SegmentHint
          message={
            recording.status === 'recording'
              ? 'Speak or sing now, in any language.'
              : 'This takes a moment.'
          }
        />
      ) : (
        <SavedClipList
          store={store}
          source="recorded"
          emptyMessage="Facelet never uploads your recordings."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 36, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  action: { flexGrow: 1, flexShrink: 1 },
});
