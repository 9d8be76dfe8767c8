import { DEFAULT_FACE_FIT } from '../../data/defaultFace';
import type { MediaWorker } from '../../types/mediaWorker';
import type { Services } from '../../types/services';
import { DEFAULT_PHOTO_ASSET } from '../projects/projectPhoto';

const warmWorkers = new WeakSet<MediaWorker>();

/**
 * Generates and discards the default head, once per `mediaWorker`, so that the user's own finds the
 * assets loaded and the code compiled. Never rejects.
 */
export async function warmUpGeneration(
  { assetReader, mediaWorker }: Pick<Services, 'assetReader' | 'mediaWorker'>,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted || warmWorkers.has(mediaWorker)) return;
  try {
    const photo = await assetReader.readAsset(DEFAULT_PHOTO_ASSET);
    const portrait = { photo, source: null };
    await mediaWorker.generateModel(
      { photoKey: DEFAULT_PHOTO_ASSET, portrait, fit: DEFAULT_FACE_FIT },
      { signal },
    );
    warmWorkers.add(mediaWorker);
  } catch {
    // The next real generation reports a lasting failure.
  }
}
