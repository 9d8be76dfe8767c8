import { createNeutralPose } from '../../core/animation/pose';
import type { HeadScene } from '../../rendering/headScene';
import type { EncodedImage } from '../../types/binary';
import type { RenderJobs } from '../../types/head';
import type { JobHandlers } from '../../types/mediaWorker';
import { encodePixels } from '../support/images';
import { yieldToEventLoop } from '../support/yieldToEventLoop';
import { convertFrame, renderFrame } from './frameRenderer';
import { loadWorkerHead } from './loadWorkerHead';

/** three.js deletes a program with its last material, so a head is kept until the next is drawn. */
let previousHeadScene: HeadScene | null = null;

export const renderJobs: JobHandlers<RenderJobs> = {
  async renderImages({ head, size, background, mimeType, shots }, { signal }) {
    const headScene = await loadWorkerHead(head);
    try {
      const images: EncodedImage[] = [];
      for (const { view, framing, pose = createNeutralPose(), layer = 'all' } of shots) {
        signal.throwIfAborted();
        headScene.applyPose({ ...pose, morphWeights: Float32Array.from(pose.morphWeights) });
        headScene.setLayer(layer);
        const data = convertFrame(
          renderFrame(headScene, { size, background, view, framing }),
          size,
        );
        images.push(encodePixels({ data, width: size, height: size }, mimeType));
        await yieldToEventLoop();
      }
      return images;
    } finally {
      previousHeadScene?.dispose();
      previousHeadScene = headScene;
    }
  },
};
