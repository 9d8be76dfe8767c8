import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { logRejection } from '../common/logger';

let referenceCount = 0;
let deactivation = Promise.resolve();

/** Deactivates the session after its last use, which lets another app's music resume. */
export function releaseAudioSession(): void {
  referenceCount -= 1;
  if (referenceCount > 0) return;
  deactivation = logRejection('releaseAudioSession', setIsAudioActiveAsync(false));
}

/** Activates the audio session. Each successful call requires one `releaseAudioSession`. */
export async function acquireAudioSession(allowsRecording: boolean): Promise<void> {
  referenceCount += 1;
  try {
    await deactivation;
    // iOS resets an omitted `playsInSilentMode` to false. Android reports interruptions only to an
    // app that holds audio focus, which `mixWithOthers` does not request.
    await setAudioModeAsync({
      allowsRecording,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await setIsAudioActiveAsync(true);
  } catch (error) {
    releaseAudioSession();
    throw error;
  }
}
