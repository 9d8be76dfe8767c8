import { MAX_SPEECH_DURATION_MS } from '../../constants/speech';
import { describeRejection } from '../../data/speechOptions';
import { logError } from '../../services/common/logger';
import { createNumberedLabel } from '../../services/speech/speechClips';
import { recordSpeech } from '../../services/speech/speechRecording';
import { commitClips, getNextStyle, saveClip } from './librarySlice';
import type {
  RecordingSlice,
  SpeechStore,
  SpeechStoreOptions,
  UnsavedRecording,
} from './speechState';

type RecordingState = RecordingSlice['recording'];

const MESSAGES = {
  microphoneFailed: 'Could not record. Another app may be using the microphone.',
  analysisFailed: 'Could not prepare this recording. It is not saved yet.',
  writeFailed: 'Not saved yet. Free some space on your phone.',
};

export function isRecordingBusy({ status }: RecordingState): boolean {
  return status === 'starting' || status === 'recording' || status === 'saving';
}

export function createRecordingSlice(
  store: SpeechStore,
  options: SpeechStoreOptions,
): RecordingSlice {
  const { getState, setState } = store;
  const { services, showError } = options;

  function setRecording(recording: RecordingState): void {
    const { isSheetActive, segment } = getState();
    setState({ recording });
    if ('message' in recording && !(isSheetActive && segment === 'record'))
      showError(recording.message);
  }

  async function saveRecording(unsaved: UnsavedRecording): Promise<RecordingState> {
    const { audio, style, previousClip } = unsaved;
    setRecording({ status: 'saving' });
    try {
      const result = await services.mediaWorker.analyzeSpeech({
        audio,
        maxDurationMs: MAX_SPEECH_DURATION_MS,
      });
      if ('rejection' in result)
        return { status: 'failed', message: describeRejection(result.rejection) };
      const label = createNumberedLabel('Recording', getState().clips);
      const clip = await saveClip(store, options, result.speech, {
        source: 'recorded',
        label,
        voiceId: null,
        ...style,
      });
      if (!clip) return { status: 'unsaved', message: MESSAGES.writeFailed, unsaved };
      return previousClip
        ? { status: 'retaken', clipId: clip.id, previousClip }
        : { status: 'idle' };
    } catch (error) {
      logError('saveRecording', error);
      return { status: 'unsaved', message: MESSAGES.analysisFailed, unsaved };
    }
  }

  function shouldStop(): boolean {
    const { recording, isSheetActive, segment } = getState();
    return recording.status === 'saving' || !isSheetActive || segment !== 'record';
  }

  return {
    recording: { status: 'idle' },

    async startRecording(previousClip) {
      const state = getState();
      if (isRecordingBusy(state.recording) || state.recording.status === 'unsaved') return;
      state.stopPlayback();
      const style = previousClip
        ? { effect: previousClip.effect, mood: previousClip.mood }
        : getNextStyle(state);
      setRecording({ status: 'starting' });
      try {
        if (!(await services.requestMicrophonePermission()))
          return setRecording({ status: 'denied' });
        const audio = await recordSpeech(services, {
          shouldStop,
          onProgress(progress) {
            if (getState().recording.status !== 'saving')
              setRecording({ status: 'recording', progress });
          },
        });
        setRecording(await saveRecording({ audio, style, previousClip: previousClip ?? null }));
      } catch (error) {
        logError('recordSpeech', error);
        setRecording({ status: 'failed', message: MESSAGES.microphoneFailed });
      }
    },

    async finishRecording() {
      if (!isRecordingBusy(getState().recording)) return true;
      setRecording({ status: 'saving' });
      return new Promise((resolve) => {
        const unsubscribe = store.subscribe(({ recording }) => {
          if (isRecordingBusy(recording)) return;
          unsubscribe();
          resolve(!('message' in recording));
        });
      });
    },

    async retrySaving() {
      const { recording } = getState();
      if (recording.status === 'unsaved') setRecording(await saveRecording(recording.unsaved));
    },

    async acceptRetake() {
      const { recording, stopPlayback } = getState();
      if (recording.status !== 'retaken') return;
      const { clipId, previousClip } = recording;
      stopPlayback();
      const isSaved = await commitClips(options, (clips) =>
        clips
          .filter(({ id }) => id !== previousClip.id)
          .map((clip) => (clip.id === clipId ? { ...clip, label: previousClip.label } : clip)),
      );
      if (isSaved)
        setState({
          recording: { status: 'idle' },
          selection: { kind: 'clip', clipId },
          lastPlayedClipId: clipId,
        });
    },

    resetRecording: () => setRecording({ status: 'idle' }),
  };
}
