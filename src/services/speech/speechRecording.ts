import { MAX_SPEECH_DURATION_MS } from '../../constants/speech';
import type { Base64 } from '../../types/binary';
import type { RecordingProgress, SpeechServices } from '../../types/speech';

const POLL_INTERVAL_MS = 100;

interface RecordingOptions {
  shouldStop(): boolean;
  onProgress(progress: RecordingProgress): void;
}

/** Records until `shouldStop`, a system interruption or `MAX_SPEECH_DURATION_MS`. */
export async function recordSpeech(
  { startRecording }: Pick<SpeechServices, 'startRecording'>,
  { shouldStop, onProgress }: RecordingOptions,
): Promise<Base64> {
  const recording = await startRecording();
  let levelsDb: number[] = [];
  let status = recording.getStatus();
  // Android reports the app as active again only shortly after its permission prompt, so the
  // first call of `shouldStop` follows one interval.
  do {
    levelsDb = [...levelsDb, status.levelDb];
    onProgress({ durationMs: status.durationMs, levelsDb });
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    status = recording.getStatus();
  } while (status.isRecording && status.durationMs < MAX_SPEECH_DURATION_MS && !shouldStop());
  return recording.stop();
}
