import type { Clip } from '../../../types/clip';
import type { JobContext } from '../../../types/mediaWorker';
import { yieldToEventLoop } from '../../support/yieldToEventLoop';

/** Returns a clip's frame at `timeMs` as bottom-up RGBA, which the next call overwrites. */
export type RenderClipFrame = (timeMs: number) => Uint8Array;

interface RenderFramesOptions {
  renderClipFrame: RenderClipFrame;
  clip: Pick<Clip, 'durationMs' | 'posterMs'>;
  frameRate: number;
  signal: AbortSignal;
  reportProgress?: JobContext['reportProgress'];
}

/**
 * Yields each frame of the clip, of which the first is its poster. A frame is rendered only when the
 * consumer requests it, and must be used before the consumer awaits anything else.
 */
export async function* renderFrames(options: RenderFramesOptions): AsyncGenerator<Uint8Array> {
  const { renderClipFrame, clip, frameRate, signal } = options;
  const frameCount = Math.round((clip.durationMs * frameRate) / 1000);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await yieldToEventLoop();
    signal.throwIfAborted();
    yield renderClipFrame(frameIndex === 0 ? clip.posterMs : (1000 * frameIndex) / frameRate);
    options.reportProgress?.((frameIndex + 1) / frameCount);
  }
}
