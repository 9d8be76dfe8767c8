import { exportFixedVideo } from '../../dev/services/fixedVideoEncoder';
import { nodeAssets } from '../../scripts/support/nodeAssets';
import type { MediaWorker, WorkerServices } from '../../src/types/mediaWorker';
import { fakeDetectionJobs } from './detectionJobs';
import { drawFakeArtwork } from './exportServices';

/** Reads the real assets from disk. `mediaWorker` is a plain object, so a test can spy on a job. */
export function createFakeWorkerServices(jobs: Partial<MediaWorker> = {}): WorkerServices {
  return {
    assetReader: nodeAssets,
    mediaWorker: {
      ...fakeDetectionJobs,
      clearPersonalData: async () => {},
      getUserAgent: async () => 'Jest',
      drawClipArtwork: drawFakeArtwork,
      exportMedia: exportFixedVideo,
      ...jobs,
    } as MediaWorker,
    captureWorker: jobs as MediaWorker,
    setSelfViewBounds: () => {},
    MediaWorkerHost: () => null,
  };
}
