import { createCenteredCrop, flipCrop } from '../../../src/core/crop/cropEditing';
import { proposeCrop } from '../../../src/core/crop/faceCrop';
import { validateLayout } from '../../../src/core/layout/validation';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { findFaces } from '../../../src/services/photo/faceSearch';
import { PhotoImportError } from '../../../src/services/photo/decodePickedPhoto';
import { openPhoto } from '../../../src/services/photo/openPhoto';
import { cropPhoto } from '../../../src/services/photo/cropPhoto';
import type { MediaWorker } from '../../../src/types/mediaWorker';
import type { PickedPhoto } from '../../../src/types/photo';
import { createDetectedFace } from '../../fakes/detectionJobs';
import { createMemoryStorage } from '../../fakes/memoryStorage';
import { createFakePhotoServices, FAKE_DECODED_PHOTO as photo } from '../../fakes/photoServices';
import { createFakeWorkerServices } from '../../fakes/workerServices';

const PICKED: PickedPhoto = {
  uri: 'file:///cache/a.jpg',
  source: 'library',
  byteCount: 1000,
  width: 1200,
  height: 1600,
};

function createServices(jobs: Partial<MediaWorker> = {}) {
  return {
    ...createFakePhotoServices(),
    ...createFakeWorkerServices(jobs),
    storage: createMemoryStorage(),
  };
}

const rejectJob = () => Promise.reject(new Error('the worker is unavailable'));

describe('openPhoto', () => {
  test.each([
    [{ byteCount: 101 * 2 ** 20 }, '100 MB'],
    [{ width: 20_000, height: 15_000 }, '200 megapixels'],
  ])('rejects %o before decoding and deletes the copy', async (change, expectedText) => {
    const services = createServices();
    const decodePhoto = jest.spyOn(services.photoDecoder, 'decodePhoto');
    const deleteCachedCopies = jest.spyOn(services.photoDecoder, 'deleteCachedCopies');
    await expect(openPhoto(services, { ...PICKED, ...change })).rejects.toThrow(expectedText);
    expect(decodePhoto).not.toHaveBeenCalled();
    expect(deleteCachedCopies).toHaveBeenCalledWith(PICKED.uri);
  });

  test.each([
    [16_384, 12_288, 2048],
    [16_000, 2000, 4096],
    [0, 0, 2048],
  ])('decodes %i×%i with maxSide=%i', async (width, height, maxSide) => {
    const services = createServices();
    const decodePhoto = jest.spyOn(services.photoDecoder, 'decodePhoto');
    await openPhoto(services, { ...PICKED, width, height });
    expect(decodePhoto).toHaveBeenCalledWith(PICKED.uri, maxSide);
  });

  test('applies the minimum size to the decoded photo unless it was downsampled', async () => {
    const services = createServices();
    jest.spyOn(services.photoDecoder, 'decodePhoto').mockResolvedValue({ ...photo, height: 255 });
    await expect(openPhoto(services, PICKED)).rejects.toEqual(
      new PhotoImportError('Photo too small'),
    );
    await expect(
      openPhoto(services, { ...PICKED, width: 9000, height: 560 }),
    ).resolves.toMatchObject({ photo: { height: 255 } });
  });

  test.each([
    [400, [2048, 4096]],
    [900, [2048]],
  ])(
    'with a head of %i px, decodes at %j and then deletes the copy',
    async (size, expectedSides) => {
      const services = createServices({ detectFaces: async () => [createDetectedFace({ size })] });
      const calls: unknown[] = [];
      services.photoDecoder = {
        decodePhoto: async (_uri, maxSide) => {
          calls.push(maxSide);
          return photo;
        },
        deleteCachedCopies: async (uri) => void calls.push(uri),
      };
      const opened = await openPhoto(services, { ...PICKED, width: 3024, height: 4032 });
      await opened.highResolutionPhoto;
      expect(calls).toEqual([...expectedSides, PICKED.uri]);
    },
  );

  test('succeeds when the cached copy cannot be deleted', async () => {
    const services = createServices();
    jest.spyOn(services.photoDecoder, 'deleteCachedCopies').mockRejectedValue(new Error('EACCES'));
    await expect(openPhoto(services, PICKED)).resolves.toMatchObject({ photo });
  });
});

test('findFaces reports a profile apart from no face', async () => {
  const services = createServices({ detectFaces: async () => [], detectProfile: async () => true });
  expect(await findFaces(services, { photo })).toEqual({ status: 'profile' });
});

describe('cropPhoto', () => {
  test('fits a known face in a mirrored crop without detecting again', async () => {
    const face = {
      ...createDetectedFace({ size: 400, rotation: 10 }),
      hasOpenMouth: true,
      advice: null,
    };
    const crop = flipCrop(proposeCrop(face, photo));
    const { fit, notice } = await cropPhoto(
      createServices({ detectFaces: rejectJob }),
      { photo },
      crop,
      face,
    );
    expect([fit.hasOpenMouth, validateLayout(fit.featureGroups), notice]).toEqual([true, [], null]);
  });

  test.each([
    [1200, false],
    [500, true],
  ])(
    'a face of size=%i that only the cropped photo shows gets a valid fit, with isCropChanged=%s',
    async (size, isCropChanged) => {
      const face = { ...createDetectedFace({ centerX: 512, centerY: 512, size }), yaw: 40 };
      const services = createServices({ detectFaces: async () => [face] });
      const { crop, fit, notice } = await cropPhoto(services, { photo }, createCenteredCrop(photo));
      expect([validateLayout(fit.featureGroups), notice]).toEqual([[], 'turned']);
      expect(crop.size !== photo.width).toBe(isCropChanged);
    },
  );

  test.each([
    ['noFace', async () => []],
    ['searchFailed', rejectJob],
  ])('returns the template with notice=%s', async (expectedNotice, detectFaces) => {
    const services = createServices({ detectFaces, compositeImage: rejectJob });
    const { fit, notice } = await cropPhoto(services, { photo }, createCenteredCrop(photo));
    expect([fit.featureGroups, notice]).toEqual([TEMPLATE_LAYOUT, expectedNotice]);
  });
});
