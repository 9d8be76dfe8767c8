import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { CAMERA_FAILURE_MESSAGES, UNSAVED_TAKE_MESSAGE } from '../../data/trackingText';
import type { SpeechStore } from '../../stores/speech/speechState';
import { getReviewedTake } from '../../stores/speech/takeSlice';
import type { TrackingStore } from '../../stores/trackingStore';
import { AlertText } from '../common/AlertText';
import { PillButton } from '../common/PillButton';
import { CaptureControls } from './CaptureControls';
import { TakeList } from './TakeList';
import { TakeReview } from './TakeReview';

/** Every state fits in this height, so that the portrait's canvas is not resized. */
const CONTROLS_HEIGHT = 112;

interface FailureActionsProps {
  message: string;
  actions: ComponentProps<typeof PillButton>[];
}

function FailureActions({ message, actions }: FailureActionsProps): ReactElement {
  return (
    <>
      <AlertText message={message} align="center" />
      <View style={styles.actions}>
        {actions.map((action) => (
          <PillButton key={action.label} {...action} isCompact style={styles.action} />
        ))}
      </View>
    </>
  );
}

interface ControlPanelProps {
  trackingStore: TrackingStore;
  speechStore: SpeechStore;
  onExport: () => void;
}

function Controls({ trackingStore, speechStore, onExport }: ControlPanelProps): ReactElement {
  const { openSettings } = useServices();
  const camera = useStore(trackingStore, (state) => state.camera);
  const take = useStore(speechStore, (state) => state.take);
  const reviewedClip = useStore(speechStore, getReviewedTake);
  const { retryCamera, saveTake } = trackingStore.getState();

  if (reviewedClip) {
    return <TakeReview store={speechStore} clip={reviewedClip} onExport={onExport} />;
  }
  if (take.status === 'unsaved') {
    return (
      <FailureActions
        message={UNSAVED_TAKE_MESSAGE}
        actions={[
          { label: 'Discard', variant: 'destructive', onPress: speechStore.getState().closeTake },
          { label: 'Try again', onPress: () => saveTake(take.speech) },
        ]}
      />
    );
  }
  if (camera.status !== 'failed') {
    return <CaptureControls store={trackingStore} isSaving={take.status === 'saving'} />;
  }
  const retryAction = { label: 'Try again', onPress: retryCamera };
  const settingsAction = { label: 'Open Settings', onPress: openSettings };
  return (
    <FailureActions
      message={CAMERA_FAILURE_MESSAGES[camera.failure]}
      actions={
        camera.failure === 'denied'
          ? [{ ...retryAction, variant: 'secondary' }, settingsAction]
          : [retryAction]
      }
    />
  );
}

/** The saved takes, above the controls of the current state. */
export function ControlPanel(props: ControlPanelProps): ReactElement {
  const { trackingStore, speechStore } = props;
  const isRecording = useStore(trackingStore, ({ recording }) => recording.status === 'recording');
  const hasUnsavedTake = useStore(
    speechStore,
    ({ take }) => take.status === 'saving' || take.status === 'unsaved',
  );
  return (
    <View style={styles.panel}>
      <TakeList store={speechStore} disabled={isRecording || hasUnsavedTake} />
      <View style={styles.controls}>
        <Controls {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.sm },
  controls: {
    minHeight: CONTROLS_HEIGHT,
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
