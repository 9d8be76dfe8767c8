import { flipCrop, zoomCrop } from '../../../src/core/crop/cropEditing';
import { proposeCrop } from '../../../src/core/crop/faceCrop';
import { createOutlinedFace } from '../../../src/core/detection/faceFit';
import { getFeatureGroup, translateFeatureGroup } from '../../../src/core/layout/featureGroups';
import { measureDistance } from '../../../src/core/layout/geometry';
import { validateLayout } from '../../../src/core/layout/validation';
import { WorkerUnavailableError } from '../../../src/services/mediaWorker/errors';
import { parseProjectPhoto } from '../../../src/services/model/portraitJobs';
import { listReferencedPaths } from '../../../src/services/projects/projectPaths';
import { createCropStore } from '../../../src/stores/cropStore';
import { createEditorStore } from '../../../src/stores/editorStore';
import { createDetectedFace } from '../../fakes/detectionJobs';
import { createFakePhotoServices, FAKE_DECODED_PHOTO as PHOTO } from '../../fakes/photoServices';
import { createFakeWorkerServices } from '../../fakes/workerServices';
import { openProjectStore } from '../../support/projectFixtures';

const PICKED = { uri: 'file:///a.jpg', source: 'library', byteCount: 1, width: 1200, height: 1600 };
const LARGE_FACE = createDetectedFace({ centerX: 350, size: 700, rotation: 12 });
const SMALL_FACE = createDetectedFace({ centerX: 1000, size: 260 });

const zoomOut = (crop) => zoomCrop(crop, PHOTO, 1 / 1.2, { x: 0.5, y: 0.5 });

beforeEach(() => void jest.useFakeTimers());

async function createFixture(jobs = {}) {
  const { store: projectStore, storage, showError, getRecords } = await openProjectStore();
  const services = {
    storage,
    ...createFakePhotoServices(),
    ...createFakeWorkerServices({
      detectFaces: async () => [LARGE_FACE],
      parsePhoto: async () => {},
      ...jobs,
    }),
  };
  const createCrop = (input) => {
    const store = createCropStore(services, projectStore, input, showError);
    return { ...store.getState(), getSession: () => store.getState().session };
  };
  const listRecords = () => Object.values(getRecords());
  const translateNose = () => {
    const [{ project, featureGroups }] = listRecords();
    const nose = translateFeatureGroup(getFeatureGroup(featureGroups, 'nose'), 0.02, 0);
    createEditorStore(projectStore, project.id).getState().editGroup(nose);
  };
  return { ...createCrop({ photo: PICKED }), services, createCrop, listRecords, translateNose };
}

async function openFixture(jobs) {
  const fixture = await createFixture(jobs);
  await fixture.openPicture();
  return fixture;
}

const getPictureOutlines = (record, fit = record) =>
  createOutlinedFace(fit, record.sourcePicture.crop).outlines;

function expectSameOutlines(actual, expected) {
  const distances = Object.keys(expected).flatMap((groupId) =>
    expected[groupId].map((point, index) => measureDistance(point, actual[groupId][index])),
  );
  expect(Math.max(...distances)).toBeLessThan(0.05);
}

describe('the face search', () => {
  test.each([
    new WorkerUnavailableError('restart'),
    new Error('asset name=litert_wasm is unreadable'),
  ])(
    'is retried after %s, then fails with that cause until retrySearch succeeds',
    async (error) => {
      const detectFaces = jest.fn().mockResolvedValue([LARGE_FACE]).mockRejectedValueOnce(error);
      expect((await openFixture({ detectFaces })).getSession().faces).toHaveLength(1);

      detectFaces.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
      const { getSession, retrySearch } = await openFixture({ detectFaces });
      expect(getSession().search).toEqual({ status: 'failed', cause: error });
      await retrySearch();
      expect(getSession().crop).toEqual(proposeCrop(LARGE_FACE, PHOTO));
    },
  );

  test.each([
    ['no edit', () => {}, false],
    ['a flip', (fixture) => fixture.editCrop(flipCrop), true],
  ])('completes before a confirmation that follows %s', async (_, applyEdit, isMirrored) => {
    const fixture = await createFixture({
      detectFaces: () => new Promise((resolve) => setTimeout(() => resolve([LARGE_FACE]), 100)),
    });
    void fixture.openPicture();
    await jest.advanceTimersByTimeAsync(50);
    applyEdit(fixture);
    void fixture.confirmCrop();
    await jest.advanceTimersByTimeAsync(500);
    const [record] = fixture.listRecords();
    expect(record.sourcePicture.crop.isMirrored).toBe(isMirrored);
    expect(validateLayout(record.featureGroups)).toEqual([]);
    expectSameOutlines(getPictureOutlines(record), LARGE_FACE.outlines);
  });
});

test.each([
  ['that the first search found', async () => [LARGE_FACE, SMALL_FACE]],
  [
    'that only a search of the crop finds',
    async ({ region }) => [region ? SMALL_FACE : LARGE_FACE],
  ],
])('a drag to a smaller face %s selects it, with a valid fit', async (_, detectFaces) => {
  const { getSession, endGesture, confirmCrop, listRecords } = await openFixture({ detectFaces });
  endGesture({ ...getSession().crop, centerX: 1000 });
  await confirmCrop();
  const [record] = listRecords();
  expect(getSession().faceIndex).toBe(1);
  expect(validateLayout(record.featureGroups)).toEqual([]);
  expectSameOutlines(getPictureOutlines(record), SMALL_FACE.outlines);
});

test('zooming out stops before the eye distance becomes invalid', async () => {
  const { editCrop, confirmCrop, listRecords } = await openFixture();
  for (let index = 0; index < 3; index++) editCrop(zoomOut);
  await confirmCrop();
  expect(validateLayout(listRecords()[0].featureGroups)).toEqual([]);
});

test("the proposal is parsed under the project's later photoKey, and an occlusion becomes advice", async () => {
  const parsePhoto = jest.fn(async () => {});
  const fixture = await openFixture({ parsePhoto, measureOcclusion: async () => 0.9 });
  await jest.advanceTimersByTimeAsync(1);
  expect(fixture.getSession().faces[0].advice).toBe('occluded');
  expect(await fixture.confirmCrop()).toMatchObject({ notice: 'occluded' });

  await parseProjectPhoto(fixture.services, fixture.listRecords()[0]);
  expect(parsePhoto.mock.calls[1][0]).toEqual(parsePhoto.mock.calls[0][0]);
});

test('an edit cancels the parsing of the previous crop, unless that crop is saved', async () => {
  const parsePhoto = jest.fn(() => new Promise(() => {}));
  const fixture = await openFixture({ parsePhoto });
  const mirrorCrop = () => fixture.editCrop((crop) => ({ ...crop, isMirrored: !crop.isMirrored }));
  await jest.advanceTimersByTimeAsync(1);
  mirrorCrop();
  await jest.advanceTimersByTimeAsync(1000);
  await fixture.confirmCrop();
  mirrorCrop();
  expect(parsePhoto.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true, false]);
});

describe('after the project is created', () => {
  test.each(['the same store', 'a store for the project'])(
    'a new crop in %s updates it, and its outlines keep their position in the picture',
    async (storeName) => {
      const fixture = await openFixture();
      const { projectId } = await fixture.confirmCrop();
      fixture.translateNose();
      const [before] = fixture.listRecords();

      const crop = storeName === 'the same store' ? fixture : fixture.createCrop({ projectId });
      await crop.openPicture();
      crop.syncOutlines();
      crop.editCrop(zoomOut);
      crop.editCrop(flipCrop);
      await crop.confirmCrop();

      const [after, ...others] = fixture.listRecords();
      expect(others).toEqual([]);
      expect(after.sourcePicture.crop.size).toBeCloseTo(1.2 * before.sourcePicture.crop.size);
      expect(validateLayout(after.featureGroups)).toEqual([]);
      expectSameOutlines(getPictureOutlines(after), getPictureOutlines(before));
      expectSameOutlines(getPictureOutlines(after, after.initialFit), LARGE_FACE.outlines);
      expect([...fixture.services.storage.contents.files.keys()].sort()).toEqual(
        listReferencedPaths(after).sort(),
      );
    },
  );

  test('selecting another person replaces its fit', async () => {
    const fixture = await openFixture({ detectFaces: async () => [LARGE_FACE, SMALL_FACE] });
    await fixture.confirmCrop();
    fixture.selectFace(1);
    await fixture.confirmCrop();
    expect(fixture.listRecords()).toHaveLength(1);
    expectSameOutlines(getPictureOutlines(fixture.listRecords()[0]), SMALL_FACE.outlines);
  });

  test('without its source picture, its photo is cropped instead', async () => {
    const fixture = await openFixture();
    const { projectId } = await fixture.confirmCrop();
    await fixture.services.storage.removePath('local');
    const crop = fixture.createCrop({ projectId });
    await crop.openPicture();
    expect(crop.getSession()).toMatchObject({
      opened: { photo: { width: 1024 } },
      crop: { size: 1024, rotation: 0 },
    });
    await crop.cancelCrop();
    expect(fixture.listRecords()).toHaveLength(1);
  });

  test.each([
    [false, 0],
    [true, 1],
  ])('cancelCrop with isEdited=%s leaves %i projects', async (isEdited, expectedCount) => {
    const fixture = await openFixture();
    await fixture.confirmCrop();
    if (isEdited) fixture.translateNose();
    await fixture.cancelCrop();
    expect(fixture.listRecords()).toHaveLength(expectedCount);
  });
});

describe('Pet or drawing', () => {
  const TAPS = [
    { x: 680, y: 670 },
    { x: 520, y: 670 },
    { x: 600, y: 860 },
  ];

  async function markFace({ startTapping, addTap }) {
    startTapping();
    for (const tap of TAPS) await addTap(tap);
  }

  test('replaces a saved person with a character that opens in Photo view, and back', async () => {
    const fixture = await openFixture();
    const readKind = () =>
      fixture.listRecords().map(({ isCharacter, project }) => [isCharacter, project.viewMode]);
    await fixture.confirmCrop();
    await markFace(fixture);
    await fixture.confirmCrop();
    expect(readKind()).toEqual([[true, 'photo']]);
    await fixture.retrySearch();
    await fixture.confirmCrop();
    expect(readKind()).toEqual([[false, '3d']]);
  });

  test('ignores an invalid tap, and cancelling restores the crop', async () => {
    const { startTapping, addTap, cancelTapping, editCrop, getSession } = await openFixture();
    const { crop } = getSession();
    startTapping();
    editCrop(zoomOut);
    await addTap(TAPS[0]);
    await addTap(TAPS[0]);
    expect(getSession().tapping).toMatchObject({ status: 'rejected', taps: [TAPS[0]] });
    cancelTapping();
    expect(getSession().crop.size).toBeCloseTo(crop.size);
  });

  test('asks for the mouth again after fitCharacter fails', async () => {
    const fixture = await openFixture({
      fitCharacter: () => Promise.reject(new RangeError('fitCharacter failed')),
    });
    await markFace(fixture);
    expect(fixture.getSession().tapping).toMatchObject({
      status: 'waiting',
      taps: TAPS.slice(0, 2),
    });
  });
});
