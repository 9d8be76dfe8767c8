import { readHeadDescription } from '../../../src/services/model/headDescription';
import { encodeFakeJpeg, encodeText } from '../../support/projectFixtures';
import { createModelFixture, GENERATED_MODEL } from '../model/modelFixtures';

const RELIEF = {
  ...GENERATED_MODEL,
  mesh: encodeText('relief'),
  texture: encodeFakeJpeg('relief atlas'),
};

async function createFixture() {
  const fixture = await createModelFixture();
  const generateRelief = jest.fn().mockResolvedValue(RELIEF);
  Object.assign(fixture.mediaWorker, { generateRelief });
  const { actions, projectId, ensureModel } = fixture;
  await ensureModel(projectId);
  const openPhotoView = async () => {
    await actions.updateProject(projectId, { viewMode: 'photo' });
    return ensureModel(projectId);
  };
  return { ...fixture, generateRelief, openPhotoView };
}

test('a relief is generated once, when Photo view first opens', async () => {
  const { generateRelief, openPhotoView, storage, getRecord } = await createFixture();
  expect(generateRelief).not.toHaveBeenCalled();
  await openPhotoView();
  await openPhotoView();
  expect(generateRelief).toHaveBeenCalledTimes(1);
  const record = getRecord();
  expect((await readHeadDescription(storage, record)).mesh).toBe(RELIEF.mesh);
  expect(
    (await readHeadDescription(storage, record, { ...record.project, viewMode: '3d' })).mesh,
  ).toBe(GENERATED_MODEL.mesh);
});

test('a prefetched relief is stored only when Photo view opens', async () => {
  const { generateRelief, openPhotoView, prefetchRelief, projectId, getRecord } =
    await createFixture();
  prefetchRelief(projectId);
  await new Promise(setImmediate);
  expect([generateRelief.mock.calls.length, getRecord().faceModel.relief]).toEqual([1, undefined]);
  expect(await openPhotoView()).toEqual({ status: 'ready' });
  expect(generateRelief).toHaveBeenCalledTimes(1);
});

test('an edit of the outlines replaces the relief and removes its files', async () => {
  const { openPhotoView, translateGroup, storage, getRecord } = await createFixture();
  await openPhotoView();
  const { meshPath } = getRecord().faceModel.relief;
  await translateGroup('nose', 0.01);
  await openPhotoView();
  expect(await storage.hasFile(meshPath)).toBe(false);
  expect(await storage.hasFile(getRecord().faceModel.relief.meshPath)).toBe(true);
});

test('a failed relief keeps the 3D model, and can be retried', async () => {
  const { generateRelief, openPhotoView, getRecord } = await createFixture();
  const { faceModel } = getRecord();
  const cause = new RangeError('generateRelief failed');
  generateRelief.mockRejectedValueOnce(cause);
  expect(await openPhotoView()).toEqual({ status: 'failed', cause });
  expect(getRecord().faceModel).toEqual(faceModel);
  expect(await openPhotoView()).toEqual({ status: 'ready' });
});
