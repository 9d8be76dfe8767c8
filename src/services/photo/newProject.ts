import { PHOTO_SIZE, SOURCE_PICTURE_MAX_SIDE, THUMBNAIL_SIZE } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { createCenteredCrop, isCropUpscaled, scaleCrop } from '../../core/crop/cropEditing';
import { getSquareRegion } from '../../core/crop/cropRegion';
import { getFaceAdvice } from '../../core/detection/advice';
import { createFaceFit, findFaceInCrop } from '../../core/detection/faceFit';
import { DEFAULT_FACE_FIT } from '../../data/defaultFace';
import { TEMPLATE_LAYOUT } from '../../data/templateLayout';
import type { EncodedImage } from '../../types/binary';
import type { DetectedFace } from '../../types/detection';
import type { FaceFit } from '../../types/layout';
import type { Crop, DecodedPhoto, SourcePicture } from '../../types/photo';
import type { NewProject } from '../../types/projectStore';
import type { Services } from '../../types/services';
import { readProjectPhoto } from '../projects/projectPhoto';
import { findUprightFaces } from './faceSearch';
import type { OpenedPhoto } from './openPhoto';

interface InitialFit {
  fit: FaceFit;
  notice?: string;
}

const TEMPLATE_FIT: InitialFit = {
  fit: { featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: false },
  notice: 'Facelet did not find a face, so move the outlines into place yourself.',
};

type ImportServices = Pick<Services, 'imageManipulator' | 'mediaWorker'>;

interface CroppedPhoto extends Pick<OpenedPhoto, 'photo' | 'source'> {
  highResolutionPhoto?: OpenedPhoto['highResolutionPhoto'];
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
  photo: DecodedPhoto,
  crop: Crop,
): Promise<EncodedImage> {
  const region = photo.mimeType === 'image/jpeg' ? getSquareRegion(crop, photo) : null;
  if (region) return imageManipulator.createSquareJpeg(photo, PHOTO_SIZE, region);
  const request = { photo, crop, size: PHOTO_SIZE, fillColor: colors.photoFill };
  return imageManipulator.createSquareJpeg(await mediaWorker.compositeImage(request), PHOTO_SIZE);
}

async function createSourcePicture(
  { mediaWorker }: ImportServices,
  photo: DecodedPhoto,
  crop: Crop,
): Promise<SourcePicture> {
  const maxSide = SOURCE_PICTURE_MAX_SIDE;
  const isStorable =
    photo.mimeType === 'image/jpeg' && Math.max(photo.width, photo.height) <= maxSide;
  const picture = isStorable ? photo : await mediaWorker.flattenImage({ photo, maxSide });
  return { picture, crop: scaleCrop(crop, picture.width / photo.width) };
}

function fitFaceInCrop(faces: readonly DetectedFace[], crop: Crop): InitialFit | null {
  const face = findFaceInCrop(faces, crop);
  return face && { fit: createFaceFit(face, crop), notice: getFaceAdvice(face) };
}

/** Returns the stored photo, the thumbnail and the initial fit for a confirmed crop. */
export async function preparePhotoProject(
  services: ImportServices,
  { photo, highResolutionPhoto, source, crop, faces }: CroppedPhoto,
): Promise<PreparedProject> {
  const bestPhoto = (isCropUpscaled(crop) ? await highResolutionPhoto : null) ?? photo;
  const jpeg = await createCroppedJpeg(
    services,
    bestPhoto,
    scaleCrop(crop, bestPhoto.width / photo.width),
  );

  // The stored photo is searched if it can show a face, or detail, that the first search lacked.
  const knownFit = fitFaceInCrop(faces, crop);
  const [sourcePicture, thumbnail, croppedFaces] = await Promise.all([
    createSourcePicture(services, photo, crop),
    services.imageManipulator.createSquareJpeg(jpeg, THUMBNAIL_SIZE),
    knownFit && bestPhoto === photo ? [] : findUprightFaces(services, jpeg),
  ]);
  const { fit, notice } =
    fitFaceInCrop(croppedFaces, createCenteredCrop(jpeg)) ?? knownFit ?? TEMPLATE_FIT;
  return {
    project: { source, photo: jpeg.data, sourcePicture, thumbnail: thumbnail.data, fit },
    notice,
  };
}

export async function prepareDefaultProject(
  services: Pick<Services, 'assetReader' | 'imageManipulator' | 'storage'>,
): Promise<NewProject> {
  const photo = await readProjectPhoto(services, { photoPath: null });
  const thumbnail = await services.imageManipulator.createSquareJpeg(photo, THUMBNAIL_SIZE);
  return {
    source: 'default',
    photo: null,
    sourcePicture: null,
    thumbnail: thumbnail.data,
    fit: DEFAULT_FACE_FIT,
  };
}
