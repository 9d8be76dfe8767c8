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

/** Equal keys yield equal images, since each generated model has a new `meshPath`. */
export function getHeadImageKey(record: ProjectRecord, request: HeadImageRequest): string {
  const appearance = selectAppearance({ ...record.project, ...request.appearance });
  return JSON.stringify([record.faceModel?.meshPath, { ...request, appearance }]);
}

/** Renders the stored model of `record` in the media worker. */
export async function renderHeadImage(
  { storage, mediaWorker }: Pick<Services, 'storage' | 'mediaWorker'>,
  record: ProjectRecord,
  { appearance, shot, size, background }: HeadImageRequest,
  signal: AbortSignal,
): Promise<HeadImage> {
  const head = await readHeadDescription(storage, record, { ...record.project, ...appearance });
  const mimeType = background === null ? 'image/png' : 'image/jpeg';
  const [image] = await mediaWorker.renderImages(
    { head, shots: [shot], size, background, mimeType },
    { signal },
  );
  return { uri: createDataUri(image), appearance: head.appearance };
}
