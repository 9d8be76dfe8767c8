import { MAX_SPEECH_DURATION_MS } from '../../constants/speech';
import type { Base64 } from '../../types/binary';
import type { MediaWorker } from '../../types/mediaWorker';
import type { SpeechResult, SpeechServices } from '../../types/speech';
import { WorkerUnavailableError } from '../mediaWorker/errors';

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

/** Retries once if the media worker died, because the caller holds the only copy of `audio`. */
export function analyzeRecording(mediaWorker: MediaWorker, audio: Base64): Promise<SpeechResult> {
  const request = { audio, maxDurationMs: MAX_SPEECH_DURATION_MS };
  return mediaWorker.analyzeSpeech(request).catch((error: unknown) => {
    if (error instanceof WorkerUnavailableError) return mediaWorker.analyzeSpeech(request);
    throw error;
  });
}
