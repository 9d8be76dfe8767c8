import { exportFixedVideo, FIXED_MP4 } from '../../../dev/services/fixedVideoEncoder';
import { loadStoredProjects } from '../../../src/services/projects/projectLoader';
import { WorkerUnavailableError } from '../../../src/services/mediaWorker/errors';
import { createExportStore } from '../../../src/stores/export/exportStore';
import { createFakeExportServices, suspendNextExport } from '../../fakes/exportServices';
import { createFakeWorkerServices } from '../../fakes/workerServices';
import { commitModel, createNewProject, openProjectStore } from '../../support/projectFixtures';
import { createTestDraft } from './exportFixtures';

async function openExportStore() {
  const { storage, store: projectStore, actions, getRecords } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject());
  await commitModel(actions, projectId);
  const services = {
    storage,
    ...createFakeWorkerServices({ exportMedia: jest.fn(exportFixedVideo) }),
    ...createFakeExportServices(),
  };
  const reportFailure = jest.fn();
  const store = createExportStore(services, projectStore, projectId, ({ failure }) =>
    reportFailure(failure),
  );
  return {
    ...services,
    ...store.getState(),
    store,
    actions,
    reportFailure,
    runExport: (savesToLibrary = true, changes = {}) =>
      store.getState().startExport(createTestDraft(services, changes), { savesToLibrary }),
    deleteProject: () => actions.deleteProject(projectId),
    getRecord: () => getRecords()[projectId],
    listVideoPaths: () =>
      [...storage.contents.files.keys()].filter((path) => path.endsWith('.mp4')),
  };
}

/** Returns a scenario that calls `interrupt` after part of the file has been written. */
const interruptExport = (interrupt) => async (context) => {
  const suspension = suspendNextExport(context.mediaWorker);
  const completion = context.runExport();
  await interrupt(context, await suspension);
  await completion;
};

test('saves the file, records it, and removes it when the result is discarded', async () => {
  const context = await openExportStore();
  const { updatedAt } = context.getRecord().project;

  await context.runExport();

  const [filePath] = context.listVideoPaths();
  expect(await context.storage.readFile(filePath)).toBe(FIXED_MP4);
  expect(context.photoLibrary.saveFile.mock.calls).toEqual([
    [
      {
        uri: `file:///app/${filePath}`,
        fileName: expect.stringMatching(/^Facelet-Face-1-Hello-\w{8}\.mp4$/),
        mimeType: 'video/mp4',
      },
    ],
  ]);
  expect(context.getRecord()).toMatchObject({
    project: { updatedAt },
    exports: [{ state: 'done', filePath, error: null, durationS: 5, options: { length: 5 } }],
  });

  await context.discardExport();

  expect(context.listVideoPaths()).toEqual([]);
  expect(context.getRecord().exports).toMatchObject([{ state: 'done', filePath: null }]);
  expect(context.reportFailure).not.toHaveBeenCalled();
});

test('the request holds the friend until that project is deleted', async () => {
  const { actions, mediaWorker, getRecord, runExport, discardExport } = await openExportStore();
  const friendId = await actions.createProject(createNewProject());
  await commitModel(actions, friendId);
  await actions.updateProject(friendId, { hairStyleId: 'afro' });
  await actions.updateProject(getRecord().project.id, { friendId });

  await runExport();
  await discardExport();
  await actions.deleteProject(friendId);
  await runExport();

  const friends = mediaWorker.exportMedia.mock.calls.map(([{ head }]) => head.friend);
  expect(friends).toMatchObject([{ appearance: { hairStyleId: 'afro' } }, undefined]);
});

test.each([
  ['cancelled', 'cancelled', interruptExport((context) => context.discardExport())],
  [
    'backgrounded',
    'cancelled',
    async (context) => {
      await interruptExport(() => context.setIsInBackground(true))(context);
      expect(context.reportFailure).not.toHaveBeenCalled();
      context.setIsInBackground(false);
    },
  ],
  [
    'backgrounded',
    'cancelled',
    interruptExport((_context, { failJob }) =>
      failJob(Object.assign(new Error(), { name: 'PageHiddenError' })),
    ),
  ],
  [
    'renderFailed',
    'failed',
    interruptExport((_context, { failJob }) => failJob(new WorkerUnavailableError('terminated'))),
  ],
  [
    'storageFull',
    'failed',
    async ({ storage, runExport }) => {
      storage.failWrites(['appendFile']);
      await runExport();
      storage.stopFailing();
    },
  ],
  [
    'libraryFailed',
    'failed',
    ({ photoLibrary, runExport }) => {
      photoLibrary.saveFile.mockRejectedValueOnce(new Error('ENOSPC'));
      return runExport();
    },
  ],
  [
    'permissionDenied',
    'failed',
    async ({ photoLibrary, mediaWorker, runExport }) => {
      photoLibrary.requestPermission.mockResolvedValueOnce(false);
      await runExport();
      expect(mediaWorker.exportMedia).not.toHaveBeenCalled();
    },
  ],
])(
  '%s ends in state=%s, leaves no file and lets the next export succeed',
  async (failure, state, runScenario) => {
    const context = await openExportStore();

    await runScenario(context);

    expect(context.getRecord().exports).toMatchObject([
      { state, filePath: null, error: state === 'failed' ? expect.any(String) : null },
    ]);
    expect(context.listVideoPaths()).toEqual([]);
    expect(context.store.getState().phase).toMatchObject({ status: 'failed', failure });

    await context.runExport();

    expect(context.store.getState().phase).toMatchObject({
      status: 'finished',
      result: { isInLibrary: true },
    });
    expect(context.reportFailure.mock.calls).toEqual([[failure]]);
  },
);

test('nothing is rendered if the record cannot be written', async () => {
  const context = await openExportStore();
  context.storage.failWrites();

  await context.runExport();

  expect(context.reportFailure.mock.calls).toEqual([['storageFull']]);
  expect(context.mediaWorker.exportMedia).not.toHaveBeenCalled();
});

test('an export for sharing only does not touch the photo library', async () => {
  const { runExport, photoLibrary, store } = await openExportStore();

  await runExport(false);

  expect(store.getState().phase.result.isInLibrary).toBe(false);
  expect(photoLibrary.requestPermission).not.toHaveBeenCalled();
  expect(photoLibrary.saveFile).not.toHaveBeenCalled();
});

test('the permission dialog, which Android reports as the background, does not cancel', async () => {
  const { runExport, photoLibrary, store, setIsInBackground } = await openExportStore();
  photoLibrary.requestPermission.mockImplementation(async () => {
    setIsInBackground(true);
    return true;
  });

  await runExport();

  expect(store.getState().phase.status).toBe('finished');
});

test('leaving during the save to the library still removes the temporary file', async () => {
  const context = await openExportStore();
  context.photoLibrary.saveFile.mockImplementation(context.discardExport);

  await context.runExport();

  expect(context.getRecord().exports).toMatchObject([{ state: 'done', filePath: null }]);
  expect(context.listVideoPaths()).toEqual([]);
});

test('deleting the project cancels its export and leaves no file', async () => {
  const context = await openExportStore();

  await interruptExport(context.deleteProject)(context);

  expect(context.storage.contents.files.size).toBe(0);
  expect(context.getRecord()).toBeUndefined();
});

test('a second start is ignored, file names differ, and only three records are kept', async () => {
  const context = await openExportStore();

  for (let index = 0; index < 5; index++) {
    await Promise.all([context.runExport(), context.runExport()]);
    await context.discardExport();
  }

  const fileNames = context.photoLibrary.saveFile.mock.calls.map(([{ fileName }]) => fileName);
  expect([fileNames.length, new Set(fileNames).size]).toEqual([5, 5]);
  expect(context.getRecord().exports).toHaveLength(3);
});

test('a failure keeps its cause in the phase and in the record', async () => {
  const context = await openExportStore();
  const cause = new Error('PHPhotosErrorDomain 3305');
  context.photoLibrary.saveFile.mockRejectedValueOnce(cause);

  await context.runExport();

  expect(context.store.getState().phase.cause.cause).toBe(cause);
  expect(context.getRecord().exports[0].error).toContain('PHPhotosErrorDomain 3305');
});

test('a shared file outlives its result and later exports, until the next start-up', async () => {
  const context = await openExportStore();
  await context.runExport();
  const sharedPaths = context.listVideoPaths();
  await context.shareResult();
  await context.discardExport();

  for (let index = 0; index < 4; index++) {
    await context.runExport();
    await context.discardExport();
  }
  expect(context.listVideoPaths()).toEqual(sharedPaths);

  await loadStoredProjects(context.storage, () => {});
  expect(context.listVideoPaths()).toEqual([]);
});

test('Cancel takes effect while a greeting is being synthesised', async () => {
  const context = await openExportStore();
  context.mediaWorker.synthesizeSpeech = () => new Promise(() => {});
  void context.runExport(false, { greetingId: 'birthday', name: 'Ada' });
  expect(context.store.getState().phase.status).toBe('rendering');

  await context.discardExport();

  expect(context.reportFailure.mock.calls).toEqual([['cancelled']]);
  expect(await context.runExport()).toBe(true);
});
