import type { ProjectRecord } from '../../types/project';

export const PHOTO_THUMBNAIL_NAME = 'thumbnail.jpg';

/**
 * Returns the file name of an up-to-date thumbnail of `record`. The name encodes what the image
 * shows, so a refresh that the app's termination interrupted is detected at the next start.
 */
export function getThumbnailName({ project, faceModel }: ProjectRecord): string {
  if (!faceModel) return PHOTO_THUMBNAIL_NAME;
  const { glassesOn, hairStyleId, hairColorId, hairOffsetX, hairOffsetY, hairScale } = project;
  const hairPlacement = [hairOffsetX, hairOffsetY, hairScale * 100].map(Math.round);
  const hairFields = hairStyleId === null ? [] : [hairStyleId, hairColorId, ...hairPlacement];
  return `${['head', faceModel.pointsHash, Number(glassesOn), ...hairFields].join('_')}.jpg`;
}
