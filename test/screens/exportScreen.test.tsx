import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { ExportScreen } from '../../src/screens/ExportScreen';
import { showErrorToast, showToast } from '../../src/services/common/toast';
import { createFakeExportServices, suspendNextExport } from '../fakes/exportServices';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { AppProviders } from '../support/AppProviders';
import { emitLayouts } from '../support/nativeControls';
import { commitModel, createNewProject, openProjectStore } from '../support/projectFixtures';

jest.mock('expo-video', () => jest.requireActual('../fakes/expoVideo').fakeExpoVideo);
jest.mock('@react-navigation/native', () => ({ usePreventRemove() {} }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('../../src/services/common/toast');

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

async function renderExportScreen() {
  const { storage, store, actions, getRecords } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject());
  await commitModel(actions, projectId);
  const services = {
    storage,
    ...createFakeExportServices(),
    ...createFakeWorkerServices({
      renderImages: async () => [{ data: '', mimeType: 'image/png' }],
    }),
  };
  render(
    <AppProviders services={services} store={store}>
      <ExportScreen navigation={{ goBack() {} }} route={{ params: { projectId } }} />
    </AppProviders>,
  );
  await act(async () => {});
  return { ...services, listExports: () => getRecords()[projectId].exports };
}

async function pressControl(role, name, delayMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(delayMs));
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

function emitAppState(status) {
  return act(async () => AppState.addEventListener.mock.lastCall[1](status));
}

function expectOptionsWithToast(expectedMessage) {
  expect(screen.getByRole('radio', { name: '5 s' })).toBeChecked();
  expect([...showToast.mock.calls, ...showErrorToast.mock.calls]).toEqual([
    [expect.stringMatching(expectedMessage)],
  ]);
}

test('a length that cannot hold the content is disabled, with the reason', async () => {
  await renderExportScreen();
  expect(screen.getByRole('radio', { name: '5 s' })).toBeChecked();

  await pressControl('checkbox', 'Morph');

  expect(screen.getByRole('radio', { name: '5 s' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '10 s' })).toBeChecked();
  expect(screen.getByText(/needs at least \d(\.\d)? s/)).toBeOnTheScreen();
});

test('the selected options reach the worker, and leaving removes the file', async () => {
  const { mediaWorker, storage, listExports } = await renderExportScreen();
  const exportMedia = jest.spyOn(mediaWorker, 'exportMedia');
  for (const name of ['Morph', 'Glasses', 'Wink', 'Expression sequence'])
    await pressControl('checkbox', name);

  await pressControl('button', 'Render');

  const [{ head, timeline, speech, durationS }] = exportMedia.mock.lastCall;
  expect([durationS, head.appearance.glassesOn]).toEqual([10, true]);
  expect(timeline).toMatchObject({
    tracks: [{ kind: 'switch' }, { kind: 'speech', startMs: speech.startMs }],
    winks: [],
  });
  expect(screen.getByText('Saved to your photo library')).toBeOnTheScreen();

  const [{ filePath }] = listExports();
  screen.unmount();
  await act(async () => {});
  expect(await storage.hasFile(filePath)).toBe(false);
});

test('the result plays when the video is ready, and not again after a seek', async () => {
  await renderExportScreen();
  await pressControl('button', 'Render');
  emitLayouts();
  const { player } = screen.getByLabelText('Your video').props;
  expect(player.play).not.toHaveBeenCalled();

  ['readyToPlay', 'loading', 'readyToPlay'].forEach(player.emitStatus);

  expect(player.play).toHaveBeenCalledTimes(1);
});

test('the background cancels; inactivity and the second tap of a double tap do not', async () => {
  const { mediaWorker, listExports } = await renderExportScreen();
  void suspendNextExport(mediaWorker);
  await pressControl('button', 'Render');
  await pressControl('button', 'Cancel', 100);
  await emitAppState('inactive');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  expect(useKeepAwake).toHaveBeenCalled();

  await emitAppState('background');
  await emitAppState('active');

  expect(listExports()).toMatchObject([{ state: 'cancelled' }]);
  expect(showErrorToast.mock.calls).toEqual([[expect.stringContaining('you left Facelet')]]);
});

test.each([
  ['Cancel', /cancelled/, () => pressControl('button', 'Cancel')],
  ['the worker dying', /stopped/, (failJob) => act(async () => failJob(new Error('terminated')))],
])('%s returns to the options with one toast', async (_name, expectedMessage, interrupt) => {
  const suspension = suspendNextExport((await renderExportScreen()).mediaWorker);
  await pressControl('button', 'Render');

  await interrupt((await suspension).failJob);

  expectOptionsWithToast(expectedMessage);
});

test.each([
  ['full storage', /out of space/, ({ storage }) => storage.failWrites(['appendFile'])],
  [
    'a denied permission',
    /not allowed/,
    ({ photoLibrary }) => photoLibrary.requestPermission.mockResolvedValue(false),
  ],
])('%s returns to the options with one toast', async (_name, expectedMessage, injectFault) => {
  injectFault(await renderExportScreen());

  await pressControl('button', 'Render');

  expectOptionsWithToast(expectedMessage);
});

test('a 3D file goes to the share sheet, whose failure keeps the result', async () => {
  const { photoLibrary, shareFile } = await renderExportScreen();
  shareFile.mockRejectedValueOnce(new Error('no view controller'));

  await pressControl('radio', '3D file');
  await pressControl('button', 'Render');

  expect(photoLibrary.requestPermission).not.toHaveBeenCalled();
  expect(shareFile.mock.calls).toMatchObject([[{ fileName: 'Facelet-Face-1.glb' }]]);
  expect(showErrorToast).toHaveBeenCalledWith('Could not share this file. Try again.');
  expect(screen.getByText('Ready to share')).toBeOnTheScreen();
});
