import type { DecodedPhoto, PhotoServices } from '../../src/types/photo';

export const FAKE_DECODED_PHOTO: DecodedPhoto = {
  data: btoa('decoded photo\xff\xd9'),
  mimeType: 'image/jpeg',
  width: 1200,
  height: 1600,
};

/** Both services are plain objects, so a test can spy on their methods. */
export function createFakePhotoServices(): PhotoServices {
  return {
    photoDecoder: {
      decodePhoto: async () => FAKE_DECODED_PHOTO,
      deleteCachedCopies: async () => undefined,
    },
    imageManipulator: {
      createSquareJpeg: async (_image, size) => ({
        data: btoa(`square JPEG size=${size}\xff\xd9`),
        mimeType: 'image/jpeg',
        width: size,
        height: size,
      }),
    },
  };
}
