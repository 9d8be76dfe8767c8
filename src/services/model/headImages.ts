import { createAsyncCache } from '../../core/asyncCache';
import { createDataUri } from '../../core/dataUri';
import { selectAppearance } from '../../core/projects/appearance';
import type { HeadAppearance } from '../../types/appearance';
import type { ImageShot } from '../../types/head';
import type { ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import { readHeadDescription } from './headDescription';

export interface HeadImageRequest {
  /** Overrides the project's stored appearance. */
  appearance: Partial<HeadAppearance>;
  shot: ImageShot;
  /** Side length in pixels. */
  size: number;
  /** CSS colour; null is transparent. */
  background: string | null;
}

export interface HeadImage {
  uri: string;
  appearance: HeadAppearance;
}

/** Holds one head's front renders, all of its hairstyles and its export preview. */
const loadCachedImage = createAsyncCache<HeadImage>(16);

/** Renders the stored model of `record` in the media worker, or returns a recent equal render. */
export function renderHeadImage(
  { storage, mediaWorker }: Pick<Services, 'storage' | 'mediaWorker'>,
  record: ProjectRecord,
  request: HeadImageRequest,
): Promise<HeadImage> {
  const { shot, size, background } = request;
  const appearance = selectAppearance({ ...record.project, ...request.appearance });
  // Each generated model has a new `meshPath`.
  const key = JSON.stringify([record.faceModel?.meshPath, appearance, shot, size, background]);
  return loadCachedImage(key, async () => {
    const [image] = await mediaWorker.renderImages({
      head: await readHeadDescription(storage, record, appearance),
      shots: [shot],
      size,
      background,
      mimeType: background === null ? 'image/png' : 'image/jpeg',
    });
    return { uri: createDataUri(image), appearance };
  });
}
