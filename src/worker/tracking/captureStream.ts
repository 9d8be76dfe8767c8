import type { CaptureEnd } from '../../types/tracking';

const ENDS_BY_ERROR_NAME: Partial<Record<string, CaptureEnd>> = {
  NotAllowedError: 'denied',
  NotFoundError: 'missing',
  // WebKit's error for a device without a camera.
  OverconstrainedError: 'missing',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

/** Starts reading `stream`. It must release what it has created when `endSignal` aborts. */
export type StreamReader = (stream: MediaStream, endSignal: AbortSignal) => Promise<void>;

/**
 * Opens one device for `readStream`. The device stops on a cancellation, an error or an interruption,
 * and when the page is hidden, where no message of an Android host arrives.
 */
export async function captureStream(
  constraints: MediaStreamConstraints,
  signal: AbortSignal,
  readStream: StreamReader,
): Promise<CaptureEnd> {
  signal.throwIfAborted();
  const stream = await navigator.mediaDevices
    .getUserMedia(constraints)
    .catch((error: Error) => ENDS_BY_ERROR_NAME[error.name] ?? Promise.reject(error));
  if (typeof stream === 'string') return stream;

  const [track] = stream.getTracks();
  const controller = new AbortController();
  try {
    await new Promise((resolve, reject) => {
      if (signal.aborted || document.hidden) return resolve(null);
      const options = { signal: controller.signal };
      signal.addEventListener('abort', resolve, options);
      document.addEventListener('visibilitychange', resolve, options);
      track.addEventListener('mute', resolve, options);
      track.addEventListener('ended', resolve, options);
      readStream(stream, controller.signal).catch(reject);
    });
    return 'interrupted';
  } finally {
    track.stop();
    controller.abort();
  }
}
