import type { EncodedImage } from '../../types/binary';
import type { ArtworkRequest } from '../../types/exportJobs';
import type { Services } from '../../types/services';
import type { ClipArtwork } from '../../types/sprite';
import { logRejection } from '../common/logger';
import { retryAfterRestart } from '../mediaWorker/jobFailures';
import { createLocalFilePath } from '../projects/projectPaths';

/**
 * Has the worker draw a clip's artwork and returns the URIs of its images, since expo-gl loads textures
 * only from files. No record refers to the files, so the next start-up removes any that are left.
 */
export async function writeArtworkFiles(
  { storage, mediaWorker }: Pick<Services, 'storage' | 'mediaWorker'>,
  projectId: string,
  request: ArtworkRequest,
  signal: AbortSignal,
): Promise<ClipArtwork<string> & { removeFiles(): Promise<unknown> }> {
  const artwork = await retryAfterRestart(() => mediaWorker.drawClipArtwork(request, { signal }));
  const paths: string[] = [];

  async function writeImage({ data }: EncodedImage, fileName: string): Promise<string> {
    const path = createLocalFilePath(projectId, fileName);
    paths.push(path);
    await storage.writeFile(path, data);
    return storage.getFileUri(path);
  }

  const [atlas, backdrop] = await Promise.all([
    writeImage(artwork.atlas, 'sprites.png'),
    artwork.backdrop && writeImage(artwork.backdrop, 'backdrop.jpg'),
  ]);
  const removeFiles = (): Promise<unknown> =>
    logRejection('removeArtworkFiles', Promise.all(paths.map((path) => storage.removePath(path))));
  return { layout: artwork.layout, atlas, backdrop, removeFiles };
}
