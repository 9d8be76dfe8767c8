import { retryAfterRestart } from '../services/mediaWorker/jobFailures';
import { cropPhoto, type CroppedPhoto } from '../services/photo/cropPhoto';
import { createPhotoFileName } from '../services/projects/photoFiles';
import type { FaceOutlines } from '../types/detection';
import type { Crop } from '../types/photo';
import type { Services } from '../types/services';
import type { ReadyCropSession } from './cropState';

interface CropPreparation {
  crop: Crop;
  outlines: FaceOutlines | undefined;
  /** Also the key under which the worker caches the parsed photo. */
  photoFileName: string;
  cropped: Promise<CroppedPhoto>;
}

interface PreparationCache {
  /** Crops the picture, unless the last call had the same crop and face and has not failed. */
  prepareCrop(session: ReadyCropSession): CropPreparation;
  clearPreparation(): void;
}

/** Lets "Use photo" store the photo that was cropped and parsed while Crop was idle. */
export function createPreparationCache(services: Services): PreparationCache {
  let preparation: CropPreparation | null = null;

  function clearPreparation(): void {
    preparation = null;
  }

  function prepareCrop({ opened, crop, faces, faceIndex }: ReadyCropSession): CropPreparation {
    const face = faces.at(faceIndex);
    if (preparation?.crop === crop && preparation.outlines === face?.outlines) return preparation;
    const cropped = retryAfterRestart(() => cropPhoto(services, opened, crop, face)).catch(
      (error: unknown) => {
        clearPreparation();
        throw error;
      },
    );
    preparation = { crop, outlines: face?.outlines, photoFileName: createPhotoFileName(), cropped };
    return preparation;
  }

  return { prepareCrop, clearPreparation };
}
