import { createCenteredCrop, flipCrop } from '../../../src/core/crop/cropEditing';
import { proposeCrop } from '../../../src/core/crop/faceCrop';
import { validateLayout } from '../../../src/core/layout/validation';
import { DEFAULT_FACE_FIT } from '../../../src/data/defaultFace';
import { TEMPLATE_LAYOUT } from '../../../src/data/templateLayout';
import { findFaces } from '../../../src/services/photo/faceSearch';
import { PhotoImportError } from '../../../src/services/photo/decodePickedPhoto';
import { openPhoto } from '../../../src/services/photo/openPhoto';
import { prepareDefaultProject, preparePhotoProject } from '../../../src/services/photo/newProject';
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
const source = 'library';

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

test('findFaces cancels a stalled job and resolves to no faces', async () => {
  jest.useFakeTimers();
  const services = createServices({
    detectFaces: (_request, options) =>
      new Promise((_resolve, reject) => options?.signal?.addEventListener('abort', reject)),
  });
  const search = findFaces(services, photo);
  jest.runAllTimers();
  jest.useRealTimers();
  await expect(search).resolves.toEqual([]);
});

describe('preparePhotoProject', () => {
  test('fits the face in a mirrored crop without detecting again', async () => {
    const faces = [
      createDetectedFace({ centerX: 300, size: 500 }),
      { ...createDetectedFace({ centerX: 900, size: 400, rotation: 10 }), hasOpenMouth: true },
    ];
    const crop = flipCrop(proposeCrop(faces[1], photo));
    const { project, notice } = await preparePhotoProject(
      createServices({ detectFaces: rejectJob }),
      { photo, source, crop, faces },
    );
    expect(project.fit.hasOpenMouth).toBe(true);
    expect(validateLayout(project.fit.featureGroups)).toEqual([]);
    expect(notice).toBeUndefined();
  });

  test('searches the cropped photo when no known face is in it', async () => {
    const face = { ...createDetectedFace({ centerX: 512, centerY: 512, size: 1200 }), yaw: 40 };
    const services = createServices({ detectFaces: async () => [face] });
    const { project, notice } = await preparePhotoProject(services, {
      photo,
      source,
      crop: createCenteredCrop(photo),
      faces: [],
    });
    expect(project.fit.featureGroups[0].scale).toBeCloseTo(1200 / 1024);
    expect(notice).toContain('turned');
  });

  test('returns the template and a notice when the worker fails', async () => {
    const services = createServices({ detectFaces: rejectJob, compositeImage: rejectJob });
    const { project, notice } = await preparePhotoProject(services, {
      photo,
      source,
      crop: createCenteredCrop(photo),
      faces: [],
    });
    expect(project.fit.featureGroups).toBe(TEMPLATE_LAYOUT);
    expect(notice).toContain('move the outlines');
  });
});

test('prepareDefaultProject stores no photo and needs no worker', async () => {
  const services = createServices({ detectFaces: rejectJob, compositeImage: rejectJob });
  expect(await prepareDefaultProject(services)).toMatchObject({
    source: 'default',
    photo: null,
    fit: DEFAULT_FACE_FIT,
  });
});
