import { PHOTO_SIZE, SOURCE_PICTURE_MAX_SIDE, THUMBNAIL_SIZE } from '../../constants/limits';
import { colors } from '../../constants/theme';
import { createCenteredCrop, isCropUpscaled, scaleCrop } from '../../core/crop/cropEditing';
import { getSquareRegion } from '../../core/crop/cropRegion';
import { snapToNearestFace } from '../../core/crop/cropSelection';
import { getFaceCircle, isInsideAnyFace } from '../../core/crop/faceCrop';
import { createFaceFit, createOutlinedFace, isFaceValidInCrop } from '../../core/detection/faceFit';
import { TEMPLATE_LAYOUT } from '../../data/templateLayout';
import type { Base64, EncodedImage } from '../../types/binary';
import type { FitNotice, SelectableFace } from '../../types/detection';
import type { FaceFit } from '../../types/layout';
import type { Crop, DecodedPhoto, SourcePicture } from '../../types/photo';
import type { Services } from '../../types/services';
import { findFaces, type FaceSearchOutcome } from './faceSearch';
import type { OpenedPhoto } from './openPhoto';

type CropServices = Pick<Services, 'imageManipulator' | 'mediaWorker'>;

export interface CroppedPhoto {
  /** In pixels of the opened photo. It differs from the request if that cut a face found only now. */
  crop: Crop;
  pictures: { photo: Base64; sourcePicture: SourcePicture; thumbnail: Base64 };
  fit: FaceFit;
  notice: FitNotice | null;
}

/** Returns the stored photo. The worker is needed only to fill, pad, rotate or mirror. */
async function createCroppedJpeg(
  { imageManipulator, mediaWorker }: CropServices,
  photo: DecodedPhoto,
  crop: Crop,
): Promise<EncodedImage> {
  const region = photo.mimeType === 'image/jpeg' ? getSquareRegion(crop, photo) : null;
  if (region) return imageManipulator.createSquareJpeg(photo, PHOTO_SIZE, region);
  const request = { photo, crop, size: PHOTO_SIZE, fillColor: colors.photoFill };
  return imageManipulator.createSquareJpeg(await mediaWorker.compositeImage(request), PHOTO_SIZE);
}

async function createSourcePicture(
  { mediaWorker }: CropServices,
  photo: DecodedPhoto,
  crop: Crop,
): Promise<SourcePicture> {
  const maxSide = SOURCE_PICTURE_MAX_SIDE;
  const isStorable =
    photo.mimeType === 'image/jpeg' && Math.max(photo.width, photo.height) <= maxSide;
  const picture = isStorable ? photo : await mediaWorker.flattenImage({ photo, maxSide });
  return { picture, crop: scaleCrop(crop, picture.width / photo.width) };
}

/** Searches `jpeg`, which shows `crop`. The faces are in pixels of the picture. */
async function findCroppedFaces(
  services: CropServices,
  jpeg: EncodedImage,
  crop: Crop,
): Promise<FaceSearchOutcome> {
  const region = createCenteredCrop(jpeg);
  const search = await findFaces(services, { photo: jpeg, region });
  if (search.status !== 'found') return search;
  const faces = search.faces.map((face) => ({
    ...face,
    ...createOutlinedFace(createFaceFit(face, region), crop),
  }));
  return { ...search, faces };
}

/** Returns the pictures to store for `crop`, and a fit that is valid if `face` is valid in `crop`. */
export async function cropPhoto(
  services: CropServices,
  opened: OpenedPhoto,
  crop: Crop,
  face: SelectableFace | undefined,
): Promise<CroppedPhoto> {
  const { photo, highResolutionPhoto } = opened;
  const bestPhoto = (isCropUpscaled(crop) ? await highResolutionPhoto : null) ?? photo;
  const jpeg = await createCroppedJpeg(
    services,
    bestPhoto,
    scaleCrop(crop, bestPhoto.width / photo.width),
  );
  const [sourcePicture, thumbnail, search] = await Promise.all([
    createSourcePicture(services, photo, crop),
    services.imageManipulator.createSquareJpeg(jpeg, THUMBNAIL_SIZE),
    // The stored photo is searched if it can show a face, or detail, that the first search lacked.
    face && (bestPhoto === photo || face.isCharacter)
      ? null
      : findCroppedFaces(services, jpeg, crop),
  ]);
  const pictures = { photo: jpeg.data, sourcePicture, thumbnail: thumbnail.data };

  const faces = (search?.status === 'found' ? search.faces : []).filter(
    (candidate) => !face || isInsideAnyFace(getFaceCircle(candidate).center, [face]),
  );
  const snapped = snapToNearestFace({ crop, faces, faceIndex: 0 }, photo);
  const croppedFace = faces.at(snapped.faceIndex);
  const fittedFace = croppedFace && isFaceValidInCrop(croppedFace, crop) ? croppedFace : face;
  if (fittedFace)
    return { crop, pictures, fit: createFaceFit(fittedFace, crop), notice: fittedFace.advice };
  if (croppedFace && isFaceValidInCrop(croppedFace, snapped.crop)) {
    return cropPhoto(services, opened, snapped.crop, croppedFace);
  }
  const fit = { featureGroups: TEMPLATE_LAYOUT, hasOpenMouth: false };
  return { crop, pictures, fit, notice: search?.status === 'failed' ? 'searchFailed' : 'noFace' };
}
