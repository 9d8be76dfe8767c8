import type { ProjectRecord } from '../../types/project';
import { getAppearanceKey } from './appearance';

export const PHOTO_THUMBNAIL_NAME = 'thumbnail.jpg';

/**
 * Returns the file name of an up-to-date thumbnail of `record`. The name encodes what the image
 * shows, so a refresh that the app's termination interrupted is detected at the next start.
 */
export function getThumbnailName({ project, faceModel }: ProjectRecord): string {
  if (!faceModel) return PHOTO_THUMBNAIL_NAME;
  return `head_${faceModel.pointsHash}_${getAppearanceKey(project)}.jpg`;
}
