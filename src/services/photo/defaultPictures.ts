import { THUMBNAIL_SIZE } from '../../constants/limits';
import type { ProjectPictures } from '../../types/photo';
import { DEFAULT_PHOTO_ASSETS } from '../../types/project';
import type { Services } from '../../types/services';
import { readProjectPhoto } from '../projects/projectPhoto';

/** The default face stores only a thumbnail, because its photo is bundled. */
export async function createDefaultPictures(
  services: Pick<Services, 'assetReader' | 'imageManipulator' | 'storage'>,
): Promise<ProjectPictures> {
  const photo = await readProjectPhoto(services, {
    photoPath: null,
    defaultPhotoAsset: DEFAULT_PHOTO_ASSETS.current,
  });
  const thumbnail = await services.imageManipulator.createSquareJpeg(photo, THUMBNAIL_SIZE);
  return { photo: null, sourcePicture: null, thumbnail: thumbnail.data };
}
