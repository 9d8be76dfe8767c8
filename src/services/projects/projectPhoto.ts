import { PHOTO_SIZE } from '../../constants/limits';
import type { EncodedImage } from '../../types/binary';
import type { Project } from '../../types/project';
import type { Services } from '../../types/services';

export const DEFAULT_PHOTO_ASSET = 'default_face';

/** Reads the stored photo, or the bundled one if `photoPath` is null. */
export async function readProjectPhoto(
  { storage, assetReader }: Pick<Services, 'storage' | 'assetReader'>,
  { photoPath }: Pick<Project, 'photoPath'>,
): Promise<EncodedImage> {
  const data = await (photoPath === null
    ? assetReader.readAsset(DEFAULT_PHOTO_ASSET)
    : storage.readFile(photoPath));
  return { data, mimeType: 'image/jpeg', width: PHOTO_SIZE, height: PHOTO_SIZE };
}
