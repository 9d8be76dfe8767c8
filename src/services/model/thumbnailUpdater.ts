import { THUMBNAIL_SIZE } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { getThumbnailName, PHOTO_THUMBNAIL_NAME } from '../../core/projects/thumbnailName';
import { createTaskQueue } from '../../core/taskQueue';
import type { EncodedImage } from '../../types/binary';
import type { ProjectRecord } from '../../types/project';
import type { ProjectStore } from '../../types/projectStore';
import type { Services } from '../../types/services';
import { createProjectFilePath } from '../projects/projectPaths';
import { readProjectPhoto } from '../projects/projectPhoto';
import { readHeadDescription } from './headDescription';

type ThumbnailServices = Pick<
  Services,
  'storage' | 'assetReader' | 'mediaWorker' | 'imageManipulator'
>;

export interface ThumbnailUpdater {
  /** Replaces a thumbnail that is missing or shows another model or appearance. Never rejects. */
  repairThumbnail(projectId: string): Promise<void>;
}

/** A slight turn makes the thumbnail read as 3D. */
const THUMBNAIL_VIEW = { yaw: 14, pitch: 0, zoom: 1 };

export function createThumbnailUpdater(
  services: ThumbnailServices,
  store: ProjectStore,
): ThumbnailUpdater {
  const { storage, mediaWorker, imageManipulator } = services;
  const enqueueTask = createTaskQueue();

  async function renderHead(record: ProjectRecord): Promise<EncodedImage> {
    const [image] = await mediaWorker.renderImages(
      {
        head: await readHeadDescription(storage, record),
        size: THUMBNAIL_SIZE,
        background: colors.sceneBackground,
        mimeType: 'image/png',
        shots: [{ view: THUMBNAIL_VIEW }],
      },
      { signal: store.getState().getDeletionSignal(record.project.id) },
    );
    return image;
  }

  async function saveThumbnail(
    projectId: string,
    name: string,
    image: EncodedImage,
  ): Promise<void> {
    const { data } = await imageManipulator.createSquareJpeg(image, THUMBNAIL_SIZE);
    const thumbPath = createProjectFilePath(projectId, name);
    await store
      .getState()
      .commitRecord(
        projectId,
        (record) => ({ ...record, project: { ...record.project, thumbPath } }),
        { files: [{ path: thumbPath, data }], preservesUpdatedAt: true },
      );
  }

  async function updateThumbnail(projectId: string): Promise<void> {
    const record = store.getState().records[projectId];
    if (!record) return;
    const { project, faceModel } = record;
    const name = getThumbnailName(record);
    const hasThumbnail = await storage.hasFile(project.thumbPath);
    if (hasThumbnail && (!faceModel || project.thumbPath.endsWith(name))) return;

    const headImage = faceModel && (await renderHead(record).catch(() => null));
    if (headImage) {
      await saveThumbnail(projectId, name, headImage);
    } else if (!hasThumbnail) {
      const photo = await readProjectPhoto(services, project);
      await saveThumbnail(projectId, PHOTO_THUMBNAIL_NAME, photo);
    }
  }

  return {
    // After a failure the record is unchanged, so the next call tries again.
    repairThumbnail: (projectId) =>
      enqueueTask(() => updateThumbnail(projectId)).catch(() => undefined),
  };
}
