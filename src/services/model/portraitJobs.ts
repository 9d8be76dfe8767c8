import type { FaceFit } from '../../types/layout';
import type { JobOptions, MediaWorker } from '../../types/mediaWorker';
import type { GeneratedModel } from '../../types/model';
import type { PortraitInput } from '../../types/parsing';
import type { Project } from '../../types/project';
import { DEFAULT_PHOTO_ASSET } from '../projects/projectPhoto';

interface PortraitRequest {
  /** Identifies the result of `readPortrait`. */
  photoKey: string;
  readPortrait(): Promise<PortraitInput>;
  fit: FaceFit;
}

/** A stored file is never overwritten, so its path identifies its content. */
export function getPhotoKey({ photoPath }: Pick<Project, 'photoPath'>): string {
  return photoPath ?? DEFAULT_PHOTO_ASSET;
}

/** Generates a model. The pictures are read and sent only if the page has not parsed them. */
export async function generatePortraitModel(
  mediaWorker: Pick<MediaWorker, 'generateModel'>,
  { photoKey, readPortrait, fit }: PortraitRequest,
  options?: JobOptions,
): Promise<GeneratedModel> {
  const model =
    (await mediaWorker.generateModel({ photoKey, fit }, options)) ??
    (await mediaWorker.generateModel({ photoKey, fit, portrait: await readPortrait() }, options));
  if (!model) throw new Error(`generateModel returned null for photoKey=${photoKey}`);
  return model;
}
