import { useRef, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { createRecordingLabel } from '../../services/speech/speechClips';
import {
  analyzeRecording,
  recordSpeech,
  type RecordingProgress,
} from '../../services/speech/speechRecording';
import type { SpeechClip } from '../../types/speech';
import { useActiveRef } from '../common/useActiveRef';
import { useExclusiveAction } from '../common/useExclusiveAction';
import { useSpeechEngine } from './useSpeechEngine';
import type { SpeechLibrary } from './useSpeechLibrary';

/** A tap on Stop before this duration is the second half of a double tap on the same button. */
const MIN_STOP_DURATION_MS = 400;

interface SpeechRecorder {
  /** Non-null while the microphone records. */
  progress: RecordingProgress | null;
  /** True from the permission request until the clip is saved. */
  isBusy: boolean;
  isDenied: boolean;
  errorMessage: string | null;
  /** `replacedClip` is removed only when the new recording is saved. */
  startRecording(replacedClip?: SpeechClip): Promise<void>;
  stopRecording(): void;
}

/** A recording also ends, and is saved, on unmount and when `isActive` becomes false. */
export function useSpeechRecorder(library: SpeechLibrary, isActive: boolean): SpeechRecorder {
  const services = useServices();
  const saveResult = useSpeechEngine('analysis', library, isActive);
  const [progress, setProgress] = useState<RecordingProgress | null>(null);
  const [isDenied, setIsDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isActiveRef = useActiveRef(isActive);
  const isStopRequestedRef = useRef(false);

  const [startRecording, isBusy] = useExclusiveAction(async (replacedClip?: SpeechClip) => {
    library.deselectClip();
    setErrorMessage(null);
    isStopRequestedRef.current = false;
    let failureMessage = 'Could not record. Another app may be using the microphone.';
    try {
      const isGranted = await services.requestMicrophonePermission();
      setIsDenied(!isGranted);
      if (!isGranted) return;
      const audio = await recordSpeech(services, {
        shouldStop: () => isStopRequestedRef.current || !isActiveRef.current,
        onProgress: setProgress,
      }).finally(() => setProgress(null));
      failureMessage = 'Could not use this recording. Try again.';
      const result = await analyzeRecording(services.mediaWorker, audio);
      const label = replacedClip?.label ?? createRecordingLabel(library.listClips('recorded'));
      setErrorMessage(
        await saveResult(result, { source: 'recorded', label, replacedClipId: replacedClip?.id }),
      );
    } catch {
      setErrorMessage(failureMessage);
    }
  });

  const stopRecording = (): void => {
    if (progress && progress.durationMs >= MIN_STOP_DURATION_MS) isStopRequestedRef.current = true;
  };
  return { progress, isBusy, isDenied, errorMessage, startRecording, stopRecording };
}
