import { createCenteredCrop, isCropUpscaled } from '../../core/crop/cropEditing';
import { proposeCrop } from '../../core/crop/faceCrop';
import type { DecodedPhoto, PickedPhoto, SourcePicture } from '../../types/photo';
import type { ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import { logError, logRejection } from '../common/logger';
import { readProjectPhoto, readSourcePicture } from '../projects/projectPhoto';
import { hasCompleteImage } from '../projects/storedImage';
import { decodePickedPhoto, MAX_DECODED_SIDE, PhotoImportError } from './decodePickedPhoto';
import { findFaces, type FaceSearchOutcome } from './faceSearch';

/** A second decode must raise the resolution by at least this factor. */
const MIN_RESOLUTION_GAIN = 1.25;

export interface OpenedPhoto {
  /** Crops and faces are in pixels of this copy. */
  photo: DecodedPhoto;
  /** A larger copy for small crops, or null if there is no need or no gain. Never rejects. */
  highResolutionPhoto?: Promise<DecodedPhoto | null>;
}

/** A PNG of this size would be too large to pass to the worker. */
function needsHighResolution(
  picked: PickedPhoto,
  photo: DecodedPhoto,
  search: FaceSearchOutcome,
): boolean {
  const availableSide = Math.min(MAX_DECODED_SIDE, Math.max(picked.width, picked.height));
  return (
    photo.mimeType === 'image/jpeg' &&
    availableSide >= MIN_RESOLUTION_GAIN * Math.max(photo.width, photo.height) &&
    (search.status !== 'found' ||
      search.faces.some((face) => isCropUpscaled(proposeCrop(face, photo))))
  );
}

/**
 * Decodes `picked` and starts the search for its faces. Its cached copies are deleted after the
 * last decode, whatever the outcome. Rejects only with `PhotoImportError`.
 */
export async function openPhoto(
  services: Pick<Services, 'photoDecoder' | 'mediaWorker'>,
  picked: PickedPhoto,
  signal?: AbortSignal,
): Promise<OpenedPhoto & { faceSearch: Promise<FaceSearchOutcome> }> {
  const { photoDecoder } = services;
  // A failed deletion leaves a file in the cache directory, which the next start removes.
  const deleteCopies = (): Promise<void> =>
    logRejection('deleteCachedCopies', photoDecoder.deleteCachedCopies(picked.uri));

  const photo = await decodePickedPhoto(photoDecoder, picked).catch(async (error: unknown) => {
    await deleteCopies();
    throw error;
  });
  const faceSearch = findFaces(services, { photo }, signal);
  const highResolutionPhoto = faceSearch
    .then((search) =>
      !signal?.aborted && needsHighResolution(picked, photo, search)
        ? photoDecoder.decodePhoto(picked.uri, MAX_DECODED_SIDE)
        : null,
    )
    .catch((error: unknown) => {
      logError('decodePhoto', error);
      return null;
    })
    .finally(deleteCopies);
  return { photo, faceSearch, highResolutionPhoto };
}

/** Reads the source picture of `record`, or else its photo with a crop that covers it. */
export async function openStoredPhoto(
  services: Pick<Services, 'storage' | 'assetReader'>,
  record: ProjectRecord,
): Promise<SourcePicture> {
  const source = await readSourcePicture(services, record);
  if (source) return source;
  const { photoPath } = record.project;
  if (photoPath !== null && !(await hasCompleteImage(services.storage, photoPath))) {
    throw new PhotoImportError('The photo for this face is missing or damaged.');
  }
  const picture = await readProjectPhoto(services, record.project);
  return { picture, crop: createCenteredCrop(picture) };
}
