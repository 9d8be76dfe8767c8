import { isFaceOccluded } from '../../core/detection/advice';
import { getFeatureGroup } from '../../core/layout/featureGroups';
import type { WorkerServices } from '../../types/mediaWorker';
import type { CroppedPhoto } from './cropPhoto';

/** Parses the photo ahead of generation. Resolves to true if its nose and mouth are covered. */
export async function parseCroppedPhoto(
  { mediaWorker }: Pick<WorkerServices, 'mediaWorker'>,
  { pictures, fit }: CroppedPhoto,
  photoKey: string,
  signal: AbortSignal,
): Promise<boolean> {
  await mediaWorker.parsePhoto(
    {
      photoKey,
      portrait: { photo: pictures.photo, source: pictures.sourcePicture },
    },
    { signal },
  );
  if (fit.isCharacter) return false;
  const points = (['nose', 'mouth'] as const).flatMap(
    (groupId) => getFeatureGroup(fit.featureGroups, groupId).points,
  );
  return isFaceOccluded(await mediaWorker.measureOcclusion({ photoKey, points }));
}
