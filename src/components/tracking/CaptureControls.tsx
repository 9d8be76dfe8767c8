import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_SPEECH_DURATION_MS } from '../../constants/speech';
import { spacing } from '../../constants/theme';
import type { TrackingStore } from '../../stores/trackingStore';
import { AppText } from '../common/AppText';
import { RecordButton } from './RecordButton';

interface CaptureControlsProps {
  store: TrackingStore;
  isSaving: boolean;
}

export function CaptureControls({ store, isSaving }: CaptureControlsProps): ReactElement {
  const recording = useStore(store, (state) => state.recording);
  const isLive = useStore(store, ({ camera }) => camera.status === 'live');
  const { startTake, finishTake } = store.getState();
  const isRecording = recording.status === 'recording';
  const isBusy = isSaving || (!isRecording && recording.status !== 'idle');
  const caption = isRecording
    ? `${Math.floor(recording.durationMs / 1000)} s of ${MAX_SPEECH_DURATION_MS / 1000} s`
    : isSaving
      ? 'Saving'
      : 'Record';
  return (
    <View style={styles.controls}>
      <RecordButton
        progress={isRecording ? recording.durationMs / MAX_SPEECH_DURATION_MS : null}
        isBusy={isBusy}
        disabled={!isLive && !isBusy}
        onPress={isRecording ? finishTake : startTake}
      />
      <AppText variant="strongSmall" color="secondaryText" style={styles.caption}>
        {isRecording && recording.isSilent ? `${caption} · No sound` : caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: spacing.xs },
  caption: { fontVariant: ['tabular-nums'] },
});
