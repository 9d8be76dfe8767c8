import { FIXED_MP4 } from '../../dev/services/fixedVideoEncoder';
import { listEmitters } from '../../src/core/export/emitterSprites';
import { JobCancelledError } from '../../src/services/mediaWorker/errors';

export function createFakeExportServices() {
  return {
    photoLibrary: {
      requestPermission: jest.fn(async () => true),
      saveFile: jest.fn(async (_file) => {}),
    },
    shareFile: jest.fn(async (_file) => {}),
  };
}

/**
 * Makes the next `exportMedia` call write one chunk, report 40% and wait for a cancellation.
 * Resolves at that point, to a function that fails the job instead.
 */
export function suspendNextExport(mediaWorker) {
  return new Promise((resolve) => {
    jest.spyOn(mediaWorker, 'exportMedia').mockImplementationOnce(async (_request, options) => {
      await options.onChunk(FIXED_MP4);
      options.onProgress(0.4);
      await new Promise((_resolve, failJob) => {
        options.signal.addEventListener('abort', () => failJob(new JobCancelledError()));
        resolve({ failJob });
      });
    });
  });
}

/** Replaces the `drawClipArtwork` job. Every image of the clip has the same region. */
export async function drawFakeArtwork({ clip }) {
  const region = { left: 0, top: 0, width: 8, height: 8 };
  const line = { region, advance: 8, offsetY: 0 };
  const layout = {
    ...region,
    shapes: Object.fromEntries(listEmitters(clip).map(({ shapeId }) => [shapeId, region])),
    headlineLines: clip.headline ? [line] : [],
    captionWords: clip.captionWords.map(() => [line]),
  };
  return { layout, atlas: { data: btoa('atlas') }, backdrop: null };
}
