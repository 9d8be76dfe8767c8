import { MAX_SPEECH_DURATION_MS } from '../constants/speech';
import type { Base64 } from '../types/binary';
import type { SpeechServices } from '../types/speech';

const POLL_INTERVAL_MS = 100;

export interface RecordingProgress {
  durationMs: number;
  /** The input level in dBFS at each poll, oldest first. */
  levelsDb: readonly number[];
}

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
  while (status.isRecording && status.durationMs < MAX_SPEECH_DURATION_MS && !shouldStop()) {
    levelsDb = [...levelsDb, status.levelDb];
    onProgress({ durationMs: status.durationMs, levelsDb });
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    status = recording.getStatus();
  }
  return recording.stop();
}
