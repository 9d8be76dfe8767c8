import { encodeWav } from '../../core/speech/wav';
import type { HeadScene } from '../../rendering/headScene';
import {
  PAGE_HIDDEN_ERROR_NAME,
  type ExportJobs,
  type ExportRequest,
} from '../../types/exportJobs';
import type { HeadDescription } from '../../types/head';
import type { JobContext, JobHandlers } from '../../types/mediaWorker';
import { captureFrame, convertFrame } from '../render/frameRenderer';
import { loadWorkerHead } from '../render/loadWorkerHead';
import { decodeBase64, encodeBase64 } from '../support/base64';
import { encodeCanvas, encodePixels } from '../support/images';
import { drawArtwork } from './artwork/drawArtwork';
import { exportGif } from './exportGif';
import { exportGlb } from './exportGlb';
import { exportVideo } from './exportVideo';
import { loadClipScene } from './loadClipScene';
import { addPngProvenance } from './provenance';
import { renderComparison } from './renderComparison';
import { renderStickers } from './renderStickers';
import { sendBytes } from './sendBytes';
import type { RenderClipFrame } from './video/renderFrames';
import { createSoundtrack } from './video/soundtrack';

const PREVIEW_SAMPLE_RATE = 32_000;

function exportPicture(
  renderClipFrame: RenderClipFrame,
  { clip, output }: ExportRequest,
  context: JobContext,
): Promise<void> {
  const data = convertFrame(renderClipFrame(clip.posterMs), output.width);
  const image = encodePixels({ ...output, data }, 'image/png');
  context.reportProgress(1);
  return sendBytes(addPngProvenance(decodeBase64(image.data)), context);
}

const CLIP_EXPORTERS = { mp4: exportVideo, gif: exportGif, png: exportPicture };

async function exportHead(
  head: HeadScene,
  request: ExportRequest & { format: keyof typeof CLIP_EXPORTERS },
  context: JobContext,
): Promise<void> {
  const scene = await loadClipScene(request);
  const renderClipFrame: RenderClipFrame = (timeMs) =>
    captureFrame(request.output, (renderer) => scene.drawFrame(renderer, head, timeMs));
  try {
    await CLIP_EXPORTERS[request.format](renderClipFrame, request, context);
  } finally {
    scene.dispose();
  }
}

async function runWithHead<Result>(
  description: HeadDescription,
  run: (head: HeadScene) => Promise<Result>,
): Promise<Result> {
  const head = await loadWorkerHead(description);
  return run(head).finally(() => head.dispose());
}

/** Android delivers no cancellation to a paused app's page, so the page aborts `run` when it is hidden. */
async function runWhileVisible(
  hostSignal: AbortSignal,
  run: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const abortIfHidden = (): void => {
    if (!document.hidden) return;
    const error = new Error('the export stopped at document.hidden=true');
    controller.abort(Object.assign(error, { name: PAGE_HIDDEN_ERROR_NAME }));
  };
  hostSignal.addEventListener('abort', () => controller.abort());
  document.addEventListener('visibilitychange', abortIfHidden);
  await run(controller.signal).finally(() =>
    document.removeEventListener('visibilitychange', abortIfHidden),
  );
}

export const exportJobs: JobHandlers<ExportJobs> = {
  exportMedia: ({ format, ...request }, context) =>
    runWhileVisible(context.signal, (signal) =>
      format === 'glb'
        ? exportGlb(request.head, { ...context, signal })
        : runWithHead(request.head, (head) =>
            exportHead(head, { ...request, format }, { ...context, signal }),
          ),
    ),

  async drawClipArtwork(request) {
    const { layout, atlas, backdrop } = await drawArtwork(request);
    return {
      layout,
      atlas: encodeCanvas(atlas, 'image/png'),
      backdrop: backdrop && encodeCanvas(backdrop, 'image/jpeg'),
    };
  },

  async mixClipSound(soundtrack) {
    const pcm = await createSoundtrack(soundtrack, PREVIEW_SAMPLE_RATE);
    return { data: encodeBase64(encodeWav(pcm)), format: 'wav' };
  },

  renderComparison,

  renderStickers: (description, { signal }) =>
    runWithHead(description, (head) => renderStickers(head, signal)),
};
