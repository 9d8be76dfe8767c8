import { exportFixedVideo, FIXED_MP4 } from '../../../dev/services/fixedVideoEncoder';
import { createInitialOptions, resolveSelection } from '../../../src/core/export/exportOptions';
import { SPEECH_PHRASES } from '../../../src/data/speechPhrases';
import { WorkerUnavailableError } from '../../../src/services/mediaWorker/errors';
import { createExportStore } from '../../../src/stores/exportStore';
import { createFakeExportServices, suspendNextExport } from '../../fakes/exportServices';
import { createFakeWorkerServices } from '../../fakes/workerServices';
import { commitModel, createNewProject, openProjectStore } from '../../support/projectFixtures';

const SELECTION = resolveSelection(createInitialOptions(SPEECH_PHRASES[0], false), SPEECH_PHRASES);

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
  const store = createExportStore(services, projectStore, projectId, reportFailure);
  return {
    ...services,
    ...store.getState(),
    store,
    reportFailure,
    runExport: (savesToLibrary = true) =>
      store.getState().startExport(SELECTION, { savesToLibrary }),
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
    [{ uri: `file:///app/${filePath}`, fileName: 'Facelet-Face-1.mp4', mimeType: 'video/mp4' }],
  ]);
  expect(context.getRecord()).toMatchObject({
    project: { updatedAt },
    exports: [{ state: 'done', filePath, error: null, durationS: 5, options: SELECTION.options }],
  });

  await context.discardExport();

  expect(context.listVideoPaths()).toEqual([]);
  expect(context.getRecord().exports).toMatchObject([{ state: 'done', filePath: null }]);
  expect(context.reportFailure).not.toHaveBeenCalled();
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
    expect(context.store.getState()).toMatchObject({ isRendering: false, result: null });

    await context.runExport();

    expect(context.store.getState()).toMatchObject({
      result: { isInLibrary: true },
      isPermissionDenied: false,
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

  expect(store.getState().result.isInLibrary).toBe(false);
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

  expect(store.getState().result).not.toBeNull();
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

test('a second start is ignored, and only three records are kept', async () => {
  const context = await openExportStore();

  for (let index = 0; index < 5; index++) {
    await Promise.all([context.runExport(), context.runExport()]);
    await context.discardExport();
  }

  expect(context.photoLibrary.saveFile).toHaveBeenCalledTimes(5);
  expect(context.getRecord().exports).toHaveLength(3);
});
