import { computePointsHash } from '../../../src/core/mesh/pointsHash';
import { encodeFakeJpeg, openProjectStore, SOURCE_PICTURE } from '../../support/projectFixtures';
import { createModelFixture } from '../model/modelFixtures';

async function createGeneratedProject() {
  const fixture = await createModelFixture({ sourcePicture: SOURCE_PICTURE });
  await fixture.ensureModel(fixture.projectId);
  await fixture.repairThumbnail(fixture.projectId);
  return fixture;
}

/** Returns the pictures that a worker page without a parsed photo receives. */
async function regenerateModel({ mediaWorker, ensureModel, projectId }, isForced) {
  mediaWorker.generateModel.mockResolvedValueOnce(null);
  expect(await ensureModel(projectId, { isForced })).toEqual({ status: 'ready' });
  return mediaWorker.generateModel.mock.lastCall[0].portrait;
}

test('the photo is the only file of a generated project in the backed-up directory', async () => {
  const { storage, getRecord } = await createGeneratedProject();
  expect(await storage.listFiles('projects')).toEqual([getRecord().project.photoPath]);
});

test('generation receives the stored source picture', async () => {
  expect((await regenerateModel(await createGeneratedProject(), true)).source).toEqual(
    SOURCE_PICTURE,
  );
});

test('a project restored without the local directory regenerates its model and thumbnail from its crop', async () => {
  const fixture = await createGeneratedProject();
  const { storage, projectId, getRecord } = fixture;
  await storage.removePath('local');
  expect((await openProjectStore(storage)).getRecords()[projectId]).toEqual(getRecord());

  expect(await regenerateModel(fixture, false)).toEqual({
    photo: encodeFakeJpeg('photo'),
    source: null,
  });
  await fixture.repairThumbnail(projectId);
  expect(await storage.hasFile(getRecord().project.thumbPath)).toBe(true);
});

test('pointsHash changes with the crop', async () => {
  const record = (await createGeneratedProject()).getRecord();
  const crop = { ...SOURCE_PICTURE.crop, isMirrored: true };
  expect(computePointsHash({ ...record, sourcePicture: { crop } })).not.toBe(
    computePointsHash(record),
  );
});
