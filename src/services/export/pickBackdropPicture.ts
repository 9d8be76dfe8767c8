import type { Base64 } from '../../types/binary';
import type { Services } from '../../types/services';
import { logError, logRejection } from '../common/logger';
import { decodePickedPhoto, PhotoImportError } from '../photo/decodePickedPhoto';

type PictureOutcome =
  | { status: 'picked'; data: Base64 }
  | { status: 'cancelled' }
  | { status: 'failed'; message: string };

const FAILURE_MESSAGES = {
  denied: 'Facelet is not allowed to open your photo library. You can allow it in Settings.',
  failed: 'Could not open this picture. Try again.',
};

/** Resolves to an upright copy of a picture from the library, without metadata. Never rejects. */
export async function pickBackdropPicture({
  photoPicker,
  photoDecoder,
}: Pick<Services, 'photoPicker' | 'photoDecoder'>): Promise<PictureOutcome> {
  const result = await photoPicker.pickPhoto('library');
  if (result.status === 'cancelled') return { status: 'cancelled' };
  if (result.status !== 'picked')
    return { status: 'failed', message: FAILURE_MESSAGES[result.status] };
  try {
    return { status: 'picked', data: (await decodePickedPhoto(photoDecoder, result.photo)).data };
  } catch (error) {
    logError('pickBackdropPicture', error);
    return {
      status: 'failed',
      message: error instanceof PhotoImportError ? error.message : FAILURE_MESSAGES.failed,
    };
  } finally {
    await logRejection('deleteCachedCopies', photoDecoder.deleteCachedCopies(result.photo.uri));
  }
}
