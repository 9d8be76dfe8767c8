import { computePointsHash } from '../../../src/core/mesh/pointsHash';
import {
  JobCancelledError,
  WorkerUnavailableError,
} from '../../../src/services/mediaWorker/errors';
import { InvalidLayoutError, PhotoDamagedError } from '../../../src/services/model/errors';
import { readHeadDescription } from '../../../src/services/model/headDescription';
import { selectProjectRoute } from '../../../src/services/model/modelStatus';
import { createNewProject, encodeText, openProjectStore } from '../../support/projectFixtures';
import { createModelFixture, GENERATED_MODEL } from './modelFixtures';

describe('ensureModel', () => {
  it('stores the files and the record, with status "model"', async () => {
    const { ensureModel, projectId, storage, getRecord, readText } = await createModelFixture();
    expect(selectProjectRoute(getRecord())).toBe('FeatureEditor');
    expect(await ensureModel(projectId)).toEqual({ status: 'ready' });

    const record = (await openProjectStore(storage)).getRecords()[projectId];
    const { meshPath, texturePath, hairTexturePath, pointsHash } = record.faceModel;
    expect(record.project.status).toBe('model');
    expect(pointsHash).toBe(computePointsHash(record));
    expect([meshPath, texturePath, hairTexturePath].map(readText)).toEqual([
      'mesh',
      'atlas',
      'hair texture',
    ]);
    expect(selectProjectRoute(record)).toBe('Scene');
  });

  it('generates once for a prefetch and a double tap', async () => {
    const { prefetchModel, ensureModel, projectId, mediaWorker } = await createModelFixture();
    prefetchModel(projectId);
    await Promise.all([ensureModel(projectId), ensureModel(projectId)]);
    expect(mediaWorker.generateModel).toHaveBeenCalledTimes(1);
  });

  it('stores nothing on a prefetch, and discards its model if the points change', async () => {
    const { prefetchModel, ensureModel, projectId, mediaWorker, getRecord, translateGroup } =
      await createModelFixture();
    mediaWorker.generateModel.mockResolvedValueOnce({ ...GENERATED_MODEL, vertexCount: 99 });
    prefetchModel(projectId);
    await new Promise(setImmediate);
    expect(getRecord().faceModel).toBeNull();

    await translateGroup('nose', 0.01);
    await ensureModel(projectId);
    expect(getRecord().faceModel.vertexCount).toBe(GENERATED_MODEL.vertexCount);
  });

  it.each(['an edit', 'a deletion'])('cancels a running prefetch on %s', async (change) => {
    const { prefetchModel, projectId, mediaWorker, actions, translateGroup } =
      await createModelFixture();
    mediaWorker.generateModel.mockReturnValueOnce(new Promise(() => undefined));
    prefetchModel(projectId);
    await new Promise(setImmediate);
    const [, { signal }] = mediaWorker.generateModel.mock.calls[0];
    await actions.updateProject(projectId, { name: 'Renamed' });
    expect(signal.aborted).toBe(false);

    await (change === 'an edit' ? translateGroup('nose', 0.01) : actions.deleteProject(projectId));
    expect(signal.aborted).toBe(true);
  });

  it('generates once for edited points, however often they are prefetched', async () => {
    const { prefetchModel, ensureModel, projectId, mediaWorker, translateGroup } =
      await createModelFixture();
    await translateGroup('nose', 0.01);
    prefetchModel(projectId);
    prefetchModel(projectId);
    const result = ensureModel(projectId);
    prefetchModel(projectId);
    expect(await result).toEqual({ status: 'ready' });
    await new Promise(setImmediate);
    expect(mediaWorker.generateModel).toHaveBeenCalledTimes(1);
  });

  it('repeats a generation that failed in a prefetch', async () => {
    const { prefetchModel, ensureModel, projectId, mediaWorker } = await createModelFixture();
    mediaWorker.generateModel.mockRejectedValueOnce(new Error('Out of memory'));
    prefetchModel(projectId);
    await new Promise(setImmediate);
    expect(await ensureModel(projectId)).toEqual({ status: 'ready' });
    expect(mediaWorker.generateModel).toHaveBeenCalledTimes(2);
  });

  it('uses the bundled photo for the default face', async () => {
    const fixture = await createModelFixture({ source: 'default', photo: null });
    fixture.mediaWorker.generateModel.mockResolvedValueOnce(null);
    await fixture.ensureModel(fixture.projectId);
    const [request] = fixture.mediaWorker.generateModel.mock.lastCall;
    expect(request.portrait.photo).toBe(encodeText('default_face'));
  });

  it('replaces the files after the points change, and preserves updatedAt', async () => {
    const { ensureModel, projectId, storage, getRecord, translateGroup } =
      await createModelFixture();
    await ensureModel(projectId);
    await translateGroup('nose', 0.01);
    const staleRecord = getRecord();

    await ensureModel(projectId);
    expect(getRecord().faceModel.pointsHash).not.toBe(staleRecord.faceModel.pointsHash);
    expect(getRecord().project.updatedAt).toBe(staleRecord.project.updatedAt);
    expect(await storage.hasFile(staleRecord.faceModel.meshPath)).toBe(false);
  });

  it.each(['meshPath', 'texturePath', 'hairTexturePath'])(
    'restores a missing %s',
    async (field) => {
      const { ensureModel, projectId, storage, getRecord } = await createModelFixture();
      await ensureModel(projectId);
      await storage.removePath(getRecord().faceModel[field]);
      await ensureModel(projectId);
      expect(await storage.hasFile(getRecord().faceModel[field])).toBe(true);
    },
  );

  it('leaves the model stale if the points change during generation', async () => {
    const { ensureModel, projectId, mediaWorker, getRecord, translateGroup } =
      await createModelFixture();
    mediaWorker.generateModel.mockImplementationOnce(async () => {
      await translateGroup('nose', 0.01);
      return GENERATED_MODEL;
    });
    await ensureModel(projectId);
    expect(getRecord().faceModel.pointsHash).not.toBe(computePointsHash(getRecord()));
  });

  it('keeps the old model and opens the editor when the changed points are invalid', async () => {
    const { ensureModel, projectId, getRecord, translateGroup } = await createModelFixture();
    await ensureModel(projectId);
    const { faceModel } = getRecord();
    await translateGroup('eyeL', -0.15);
    expect(await ensureModel(projectId)).toEqual({
      status: 'failed',
      cause: expect.any(InvalidLayoutError),
    });
    expect(getRecord().faceModel).toEqual(faceModel);
    expect(selectProjectRoute(getRecord())).toBe('FeatureEditor');
  });

  it('retries once after a worker restart', async () => {
    const { ensureModel, projectId, mediaWorker } = await createModelFixture();
    mediaWorker.generateModel.mockRejectedValueOnce(new WorkerUnavailableError());
    expect(await ensureModel(projectId)).toEqual({ status: 'ready' });
  });

  it('regenerates a truncated texture', async () => {
    const { ensureModel, projectId, storage, getRecord, readText } = await createModelFixture();
    await ensureModel(projectId);
    await storage.writeFile(getRecord().faceModel.texturePath, encodeText('own'));
    await ensureModel(projectId);
    expect(readText(getRecord().faceModel.texturePath)).toBe('atlas');
  });

  it('keeps the previous state and leaves no file after a failed write', async () => {
    const { ensureModel, projectId, storage, showError, getRecord } = await createModelFixture();
    const expectedPaths = [...storage.contents.files.keys()];
    storage.failWrites(['writeValue']);
    expect(await ensureModel(projectId)).toEqual({ status: 'notSaved' });
    expect(showError).toHaveBeenCalledTimes(1);
    expect(getRecord()).toMatchObject({ faceModel: null, project: { status: 'points' } });
    expect([...storage.contents.files.keys()]).toEqual(expectedPaths);
  });

  it('cancels the job when the project is deleted', async () => {
    const { ensureModel, projectId, storage, actions, mediaWorker } = await createModelFixture();
    mediaWorker.generateModel.mockImplementation(async (_request, { signal }) => {
      await actions.deleteProject(projectId);
      if (signal.aborted) throw new JobCancelledError();
      return GENERATED_MODEL;
    });
    expect(await ensureModel(projectId)).toEqual({ status: 'notSaved' });
    expect(mediaWorker.generateModel.mock.calls[0][1].signal.aborted).toBe(true);
    expect(storage.contents.files.size).toBe(0);
  });
});

describe('loadModel', () => {
  const readModel = (faceModel) => faceModel;

  it('rejects with the cause of a failed regeneration, stores nothing, and can be retried', async () => {
    const { loadModel, projectId, mediaWorker, getRecord, translateGroup } =
      await createModelFixture();
    const earlierModel = await loadModel(projectId, readModel);
    await translateGroup('nose', 0.01);
    mediaWorker.generateModel.mockRejectedValueOnce(new Error('Segmentation failed'));

    await expect(loadModel(projectId, readModel)).rejects.toThrow('Segmentation failed');
    expect(getRecord().faceModel).toBe(earlierModel);
    expect((await loadModel(projectId, readModel)).pointsHash).toBe(computePointsHash(getRecord()));
  });

  it('regenerates a model that cannot be read, once', async () => {
    const { loadModel, projectId, mediaWorker } = await createModelFixture();
    const failToParse = () => Promise.reject(new RangeError('byteLength=0'));
    await expect(loadModel(projectId, failToParse)).rejects.toThrow('byteLength=0');
    expect(mediaWorker.generateModel).toHaveBeenCalledTimes(2);
  });

  it('names a truncated photo, and uses the earlier model while it has one', async () => {
    const { loadModel, projectId, storage, mediaWorker, showError, getRecord, translateGroup } =
      await createModelFixture();
    const earlierModel = await loadModel(projectId, readModel);
    await storage.writeFile(getRecord().project.photoPath, encodeText('pho'));
    await translateGroup('nose', 0.01);
    mediaWorker.generateModel.mockResolvedValue(null);

    expect(await loadModel(projectId, readModel)).toBe(earlierModel);
    expect(showError).toHaveBeenCalledWith(expect.stringContaining('photo is damaged'));
    await expect(loadModel(projectId, () => Promise.reject(new Error()))).rejects.toThrow(
      PhotoDamagedError,
    );
  });
});

test("a deletion empties the image cache, the pending model and the worker's caches", async () => {
  const { ensureModel, renderImage, prefetchModel, modelStore, projectId, actions, mediaWorker } =
    await createModelFixture();
  const deletedId = await actions.createProject(createNewProject());
  const request = { appearance: {}, shot: {}, size: 8, background: null };
  const { signal } = new AbortController();
  await ensureModel(projectId);
  await Promise.all([0, 1].map(() => renderImage(projectId, request, signal)));
  prefetchModel(deletedId);
  await new Promise(setImmediate);
  expect(mediaWorker.renderImages).toHaveBeenCalledTimes(1);

  await actions.deleteProject(deletedId);
  await renderImage(projectId, request, signal);

  expect(mediaWorker.renderImages).toHaveBeenCalledTimes(2);
  expect(modelStore.getState().generation).toEqual({ status: 'idle' });
  expect(mediaWorker.clearPersonalData).toHaveBeenCalledTimes(1);
});

describe('readHeadDescription', () => {
  it('selects the hair texture only under a hairstyle', async () => {
    const { ensureModel, projectId, storage, getRecord } = await createModelFixture();
    await ensureModel(projectId);
    const record = getRecord();
    const styledAppearance = { ...record.project, hairStyleId: 'bob' };
    expect(await readHeadDescription(storage, record)).toMatchObject({
      mesh: GENERATED_MODEL.mesh,
      texture: GENERATED_MODEL.texture,
    });
    expect(await readHeadDescription(storage, record, styledAppearance)).toMatchObject({
      hairTexture: null,
      appearance: { hairStyleId: 'bob' },
    });
  });
});
