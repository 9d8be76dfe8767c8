import { PHOTO_SIZE } from '../../constants/limits';
import type { EncodedImage } from '../../types/binary';
import type { SourcePicture } from '../../types/photo';
import type { Project, ProjectRecord } from '../../types/project';
import type { Services } from '../../types/services';
import { hasCompleteImage } from './storedImage';

/** Reads the stored photo, or the bundled one if `photoPath` is null. */
export async function readProjectPhoto(
  { storage, assetReader }: Pick<Services, 'storage' | 'assetReader'>,
  { photoPath, defaultPhotoAsset }: Pick<Project, 'photoPath' | 'defaultPhotoAsset'>,
): Promise<EncodedImage> {
  const data = await (photoPath === null
    ? assetReader.readAsset(defaultPhotoAsset)
    : storage.readFile(photoPath));
  return { data, mimeType: 'image/jpeg', width: PHOTO_SIZE, height: PHOTO_SIZE };
}

/** Returns null if the project has no source picture, or its file is missing or truncated. */
export async function readSourcePicture(
  { storage }: Pick<Services, 'storage'>,
  { sourcePicture }: Pick<ProjectRecord, 'sourcePicture'>,
): Promise<SourcePicture | null> {
  if (!sourcePicture || !(await hasCompleteImage(storage, sourcePicture.path))) return null;
  const { path, width, height, crop } = sourcePicture;
  return {
    picture: { data: await storage.readFile(path), mimeType: 'image/jpeg', width, height },
    crop,
  };
}
