import { isCropUpscaled } from '../../core/crop/cropEditing';
import { proposeCrop } from '../../core/crop/faceCrop';
import type { DetectedFace } from '../../types/detection';
import type { DecodedPhoto, PickedPhoto } from '../../types/photo';
import type { Services } from '../../types/services';
import { decodePickedPhoto, MAX_DECODED_SIDE } from './decodePickedPhoto';
import { findFaces } from './faceSearch';

/** A second decode must raise the resolution by at least this factor. */
const MIN_RESOLUTION_GAIN = 1.25;

export interface OpenedPhoto {
  /** Crops and faces are in pixels of this copy. */
  photo: DecodedPhoto;
  source: PickedPhoto['source'];
  /** Never rejects. */
  faceSearch: Promise<DetectedFace[]>;
  /** A larger copy for small crops, or null if there is no need or no gain. Never rejects. */
  highResolutionPhoto: Promise<DecodedPhoto | null>;
}

/** A PNG of this size would be too large to pass to the worker. */
function needsHighResolution(
  picked: PickedPhoto,
  photo: DecodedPhoto,
  faces: DetectedFace[],
): boolean {
  const availableSide = Math.min(MAX_DECODED_SIDE, Math.max(picked.width, picked.height));
  return (
    photo.mimeType === 'image/jpeg' &&
    availableSide >= MIN_RESOLUTION_GAIN * Math.max(photo.width, photo.height) &&
    (faces.length === 0 || faces.some((face) => isCropUpscaled(proposeCrop(face, photo))))
  );
}

/**
 * Decodes `picked` and starts the search for its faces. Its cached copies are deleted after the
 * last decode, whatever the outcome. Rejects only with `PhotoImportError`.
 */
export async function openPhoto(
  services: Pick<Services, 'photoDecoder' | 'mediaWorker'>,
  picked: PickedPhoto,
): Promise<OpenedPhoto> {
  const { photoDecoder } = services;
  // A failed deletion leaves a file in the cache directory, which the system purges.
  const deleteCopies = (): Promise<void> =>
    photoDecoder.deleteCachedCopies(picked.uri).catch(() => undefined);

  const photo = await decodePickedPhoto(photoDecoder, picked).catch(async (error: unknown) => {
    await deleteCopies();
    throw error;
  });
  const faceSearch = findFaces(services, photo);
  const highResolutionPhoto = faceSearch
    .then((faces) =>
      needsHighResolution(picked, photo, faces)
        ? photoDecoder.decodePhoto(picked.uri, MAX_DECODED_SIDE)
        : null,
    )
    .catch(() => null)
    .finally(deleteCopies);
  return { photo, source: picked.source, faceSearch, highResolutionPhoto };
}
