import { computePose } from '../../../core/animation/computePose';
import type { HeadScene } from '../../../rendering/headScene';
import type { ClipDescription } from '../../../types/export';
import type { JobContext } from '../../../types/mediaWorker';
import { renderFrame } from '../../render/frameRenderer';
import { yieldToEventLoop } from '../../support/yieldToEventLoop';

interface RenderFramesOptions extends ClipDescription {
  headScene: HeadScene;
  /** Side length in pixels. */
  size: number;
  frameRate: number;
  signal: AbortSignal;
  reportProgress?: JobContext['reportProgress'];
}

/**
 * Yields each frame of the clip as bottom-up RGBA. A frame is rendered only when the consumer
 * requests it, and must be used before the consumer awaits anything else.
 */
export async function* renderFrames(options: RenderFramesOptions): AsyncGenerator<Uint8Array> {
  const { headScene, timeline, durationS, background, size, frameRate, signal } = options;
  const frameCount = Math.round(durationS * frameRate);
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    await yieldToEventLoop();
    signal.throwIfAborted();
    const pose = computePose(timeline, (1000 * frameIndex) / frameRate);
    headScene.applyPose(pose);
    yield renderFrame(headScene, { size, background });
    options.reportProgress?.((frameIndex + 1) / frameCount);
  }
}
