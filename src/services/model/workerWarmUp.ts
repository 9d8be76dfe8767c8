import { DEFAULT_FACE_FIT } from '../../data/defaultFace';
import { DEFAULT_PHOTO_ASSETS } from '../../types/project';
import type { Services } from '../../types/services';

type WarmUpStep = (
  services: Pick<Services, 'assetReader' | 'mediaWorker'>,
  signal: AbortSignal,
) => Promise<unknown>;

/** The jobs that load and compile what a new face needs, in the order in which it needs them. */
export const WARM_UP_STEPS: readonly WarmUpStep[] = [
  ({ mediaWorker }, signal) => mediaWorker.warmUpDetection(undefined, { signal }),
  ({ mediaWorker }, signal) => mediaWorker.warmUpParsing(undefined, { signal }),
  async ({ assetReader, mediaWorker }, signal) => {
    const portrait = {
      photo: await assetReader.readAsset(DEFAULT_PHOTO_ASSETS.current),
      source: null,
    };
    const request = { photoKey: DEFAULT_PHOTO_ASSETS.current, portrait, fit: DEFAULT_FACE_FIT };
    return mediaWorker.generateModel(request, { signal });
  },
];
