import { THUMBNAIL_SIZE } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { getThumbnailName, PHOTO_THUMBNAIL_NAME } from '../../core/projects/thumbnailName';
import type { EncodedImage } from '../../types/binary';
import type { ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import type { FileWrite } from '../../types/storage';
import { logError } from '../common/logger';
import { createLocalFilePath } from '../projects/projectPaths';
import { readProjectPhoto } from '../projects/projectPhoto';
import { hasCompleteImage } from '../projects/storedImage';
import { readHeadDescription } from './headDescription';
import { hasModelFiles } from './modelFiles';
import { isModelStale } from './modelStatus';

export type ModelServices = Pick<
  Services,
  'storage' | 'assetReader' | 'mediaWorker' | 'imageManipulator'
>;

/** A slight turn shows that the head is three-dimensional. */
const THUMBNAIL_VIEW = { yaw: 14, pitch: 0, zoom: 1 };

/** Returns null if the model is stale, incomplete or fails to render. */
async function renderHead(
  { storage, mediaWorker }: ModelServices,
  record: ProjectRecord,
  signal: AbortSignal,
): Promise<EncodedImage | null> {
  const { faceModel } = record;
  if (!faceModel || isModelStale(record) || !(await hasModelFiles(storage, faceModel))) return null;
  try {
    const [image] = await mediaWorker.renderImages(
      {
        head: await readHeadDescription(storage, record),
        size: THUMBNAIL_SIZE,
        background: colors.sceneBackground,
        mimeType: 'image/png',
        shots: [record.project.viewMode === '3d' ? { view: THUMBNAIL_VIEW } : {}],
      },
      { signal },
    );
    return image;
  } catch (error) {
    logError('renderThumbnail', error);
    return null;
  }
}

/**
 * Returns the file that replaces a damaged or outdated thumbnail of `record`, or null if the stored
 * one should stay. It shows the head, or the photo if the head cannot be rendered.
 */
export async function createThumbnailFile(
  services: ModelServices,
  record: ProjectRecord,
  signal: AbortSignal,
): Promise<FileWrite | null> {
  const { project } = record;
  const headName = getThumbnailName(record);
  const isComplete = await hasCompleteImage(services.storage, project.thumbPath);
  if (isComplete && project.thumbPath.endsWith(headName)) return null;

  const headImage = await renderHead(services, record, signal);
  if (!headImage && isComplete) return null;
  const image = headImage ?? (await readProjectPhoto(services, project));
  const { data } = await services.imageManipulator.createSquareJpeg(image, THUMBNAIL_SIZE);
  return {
    path: createLocalFilePath(project.id, headImage ? headName : PHOTO_THUMBNAIL_NAME),
    data,
  };
}
