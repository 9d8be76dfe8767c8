import { PHOTO_SIZE, THUMBNAIL_SIZE } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { createCenteredCrop } from '../../core/crop/cropEditing';
import { getSquareRegion } from '../../core/crop/cropRegion';
import { getFaceAdvice } from '../../core/detection/advice';
import { createFaceFit, findFaceInCrop } from '../../core/detection/faceFit';
import { DEFAULT_FACE_FIT } from '../../data/defaultFace';
import { TEMPLATE_LAYOUT } from '../../data/templateLayout';
import type { EncodedImage } from '../../types/binary';
import type { DetectedFace } from '../../types/detection';
import type { FaceFit } from '../../types/layout';
import type { Crop, DecodedPhoto, PickedPhoto } from '../../types/photo';
import type { NewProject } from '../../types/projectStore';
import type { Services } from '../../types/services';
import { readProjectPhoto } from '../projectPhoto';
import { findUprightFaces } from './faceSearch';

const TEMPLATE_FIT: FaceFit = { featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: false };
const TEMPLATE_NOTICE = 'Facelet did not find a face, so move the outlines into place yourself.';

type ImportServices = Pick<Services, 'imageManipulator' | 'mediaWorker'>;

interface CroppedPhoto {
  photo: DecodedPhoto;
  source: PickedPhoto['source'];
  crop: Crop;
  /** The faces found in `photo` so far. */
  faces: readonly DetectedFace[];
}

interface PreparedProject {
  project: NewProject;
  /** One sentence for the user about the automatic fit. */
  notice?: string;
}

/** Returns the stored photo. The worker is needed only to fill, pad, rotate or mirror. */
async function createCroppedJpeg(
  { imageManipulator, mediaWorker }: ImportServices,
  { photo, crop }: CroppedPhoto,
): Promise<EncodedImage> {
  const region = photo.mimeType === 'image/jpeg' ? getSquareRegion(crop, photo) : null;
  if (region) return imageManipulator.createSquareJpeg(photo, PHOTO_SIZE, region);
  const request = { photo, crop, size: PHOTO_SIZE, fillColor: colors.photoFill };
  return imageManipulator.createSquareJpeg(await mediaWorker.compositeImage(request), PHOTO_SIZE);
}

/** Fits a known face if `crop` shows one; otherwise searches `croppedJpeg`, where it is larger. */
async function fitCroppedPhoto(
  services: ImportServices,
  { crop, faces }: CroppedPhoto,
  croppedJpeg: EncodedImage,
): Promise<{ fit: FaceFit; notice?: string }> {
  const knownFace = findFaceInCrop(faces, crop);
  const faceCrop = knownFace ? crop : createCenteredCrop(croppedJpeg);
  const face = knownFace ?? findFaceInCrop(await findUprightFaces(services, croppedJpeg), faceCrop);
  return face
    ? { fit: createFaceFit(face, faceCrop), notice: getFaceAdvice(face) }
    : { fit: TEMPLATE_FIT, notice: TEMPLATE_NOTICE };
}

/** Returns the stored photo, the thumbnail and the initial fit for a confirmed crop. */
export async function preparePhotoProject(
  services: ImportServices,
  croppedPhoto: CroppedPhoto,
): Promise<PreparedProject> {
  const jpeg = await createCroppedJpeg(services, croppedPhoto);
  const [thumbnail, { fit, notice }] = await Promise.all([
    services.imageManipulator.createSquareJpeg(jpeg, THUMBNAIL_SIZE),
    fitCroppedPhoto(services, croppedPhoto, jpeg),
  ]);
  const { source } = croppedPhoto;
  return { project: { source, photo: jpeg.data, thumbnail: thumbnail.data, fit }, notice };
}

export async function prepareDefaultProject(
  services: Pick<Services, 'assetReader' | 'imageManipulator' | 'storage'>,
): Promise<NewProject> {
  const photo = await readProjectPhoto(services, { photoPath: null });
  const thumbnail = await services.imageManipulator.createSquareJpeg(photo, THUMBNAIL_SIZE);
  return { source: 'default', photo: null, thumbnail: thumbnail.data, fit: DEFAULT_FACE_FIT };
}
