import type { FaceFit } from '../../types/layout';
import type { MediaWorker } from '../../types/mediaWorker';
import type { GeneratedModel } from '../../types/model';
import type { PortraitInput } from '../../types/parsing';
import type { Project, ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import { readProjectPhoto, readSourcePicture } from '../projects/projectPhoto';
import { hasCompleteImage } from '../projects/storedImage';
import { PhotoDamagedError } from './errors';

type PortraitServices = Pick<Services, 'storage' | 'assetReader' | 'mediaWorker'>;

interface PortraitRequest {
  /** Identifies the result of `readPortrait`. */
  photoKey: string;
  readPortrait(): Promise<PortraitInput>;
  fit: FaceFit;
}

/** A stored file is never overwritten, so its name identifies its content. */
function getPhotoKey({ photoPath, defaultPhotoAsset }: Project): string {
  return photoPath?.split('/').pop() ?? defaultPhotoAsset;
}

async function readPortrait(
  services: PortraitServices,
  { project, sourcePicture }: ProjectRecord,
): Promise<PortraitInput> {
  if (
    project.photoPath !== null &&
    !(await hasCompleteImage(services.storage, project.photoPath))
  ) {
    throw new PhotoDamagedError(`projectId=${project.id} has a missing or truncated photo`);
  }
  const [photo, source] = await Promise.all([
    readProjectPhoto(services, project),
    readSourcePicture(services, { sourcePicture }),
  ]);
  return { photo: photo.data, source };
}

/** Makes the worker page parse the pictures of `record` ahead of `generateProjectModel`. */
export async function parseProjectPhoto(
  services: PortraitServices,
  record: ProjectRecord,
  signal: AbortSignal,
): Promise<void> {
  const portrait = await readPortrait(services, record);
  await services.mediaWorker.parsePhoto(
    { photoKey: getPhotoKey(record.project), portrait },
    { signal },
  );
}

/** Generates a model. The pictures are read and sent only if the page has not parsed them. */
export async function generatePortraitModel(
  mediaWorker: Pick<MediaWorker, 'generateModel'>,
  { readPortrait: readPictures, ...request }: PortraitRequest,
  signal?: AbortSignal,
): Promise<GeneratedModel> {
  const model =
    (await mediaWorker.generateModel(request, { signal })) ??
    (await mediaWorker.generateModel({ ...request, portrait: await readPictures() }, { signal }));
  if (!model) throw new Error('generateModel returned null for a request with a portrait');
  return model;
}

export async function generateProjectRelief(
  services: PortraitServices,
  record: ProjectRecord,
  signal: AbortSignal,
): Promise<GeneratedModel> {
  const { project, featureGroups, hasOpenMouth, isCharacter } = record;
  const request = {
    photoKey: getPhotoKey(project),
    portrait: await readPortrait(services, record),
    fit: { featureGroups, hasOpenMouth, isCharacter },
  };
  return services.mediaWorker.generateRelief(request, { signal });
}

export function generateProjectModel(
  services: PortraitServices,
  record: ProjectRecord,
  signal: AbortSignal,
): Promise<GeneratedModel> {
  if (record.isCharacter) return generateProjectRelief(services, record, signal);
  const { project, featureGroups, hasOpenMouth } = record;
  const request = {
    photoKey: getPhotoKey(project),
    readPortrait: () => readPortrait(services, record),
    fit: { featureGroups, hasOpenMouth },
  };
  return generatePortraitModel(services.mediaWorker, request, signal);
}
