import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, Image } from 'react-native';
import { encodeTimingFile } from '../../src/core/speech/timingFile';
import { ExportScreen } from '../../src/screens/ExportScreen';
import { SceneScreen } from '../../src/screens/SceneScreen';
import { showErrorToast, showToast } from '../../src/services/common/toast';
import { createFakeExpoGlContext } from '../fakes/expoGlContext';
import { createFakeExportServices, suspendNextExport } from '../fakes/exportServices';
import { fakeHeadJobs } from '../fakes/headJobs';
import { createFakePhotoServices, FAKE_DECODED_PHOTO } from '../fakes/photoServices';
import { createFakePickerServices } from '../fakes/pickerServices';
import { createFakeSpeechJobs, createFakeSpeechServices } from '../fakes/speechServices';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { AppProviders } from '../support/AppProviders';
import { emitLayouts, pressControl } from '../support/nativeControls';
import { createNewProject, openProjectStore } from '../support/projectFixtures';

jest.mock('expo-gl', () => ({ GLView: 'GLView' }));
jest.mock('expo-video', () => jest.requireActual('../fakes/expoVideo').fakeExpoVideo);
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('../../src/services/common/toast');

const Stack = createNativeStackNavigator();

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSize) => onSize(1024, 1024));
});

const selectRadio = (name) => pressControl(name, { role: 'radio' });
const toggleCheckbox = (name) => pressControl(name, { role: 'checkbox' });

async function renderScene() {
  const { storage, store, actions, getRecords } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject());
  const services = {
    storage,
    ...createFakeExportServices(),
    ...createFakePhotoServices(),
    ...createFakePickerServices(),
    ...createFakeSpeechServices(),
    ...createFakeWorkerServices({
      ...fakeHeadJobs,
      ...createFakeSpeechJobs(),
      mixClipSound: async () => ({ data: 'mix', format: 'wav' }),
      renderStickers: async () =>
        ['Hi', 'Laugh', 'Cry'].map((label) => ({ label, data: btoa(label) })),
    }),
  };
  const exportMedia = jest.spyOn(services.mediaWorker, 'exportMedia');
  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Scene" component={SceneScreen} initialParams={{ projectId }} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return {
    ...services,
    services,
    commitRecord: (update, files) => act(() => actions.commitRecord(projectId, update, { files })),
    getRequest: () => exportMedia.mock.lastCall[0],
    listExports: () => getRecords()[projectId].exports,
    listTemporaryFiles: () =>
      [...storage.contents.files.keys()].filter((path) => /Facelet-|sprites|backdrop/.test(path)),
  };
}

async function renderExportScreen() {
  const context = await renderScene();
  await pressControl('Video');
  return context;
}

function emitAppState(status) {
  return act(async () => {
    AppState.currentState = status;
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(status);
  });
}

function expectOptionsWithToast(expectedMessage) {
  expect(screen.getByRole('radio', { name: '5 s' })).toBeChecked();
  expect([...showToast.mock.calls, ...showErrorToast.mock.calls]).toEqual([
    [expect.stringMatching(expectedMessage)],
  ]);
}

test('the selected options reach the worker, and leaving removes every temporary file', async () => {
  const { getRequest, listTemporaryFiles } = await renderExportScreen();
  for (const name of ['Custom', '5 s']) expect(screen.getByRole('radio', { name })).toBeChecked();
  for (const name of ['Switch', 'Glasses', 'Wink', 'Expression sequence', 'Captions'])
    await toggleCheckbox(name);
  expect(screen.getByRole('radio', { name: '5 s' })).toBeDisabled();
  expect(screen.getByText(/needs at least \d(\.\d)? s/)).toBeOnTheScreen();
  for (const name of ['Story', 'Your picture']) await selectRadio(name);
  fireEvent.changeText(screen.getByLabelText('Headline'), '<b>"Hi"</b> 🎉');

  await pressControl('Render');

  expect(getRequest()).toMatchObject({
    head: { appearance: { glassesOn: true } },
    output: { width: 720, height: 1280 },
    clip: {
      durationMs: 10_000,
      timeline: {
        tracks: [
          { kind: 'switch' },
          { kind: 'speech', startMs: getRequest().soundtrack.speech.startMs },
        ],
        winks: [],
      },
      backdrop: { kind: 'picture', data: FAKE_DECODED_PHOTO.data },
      headline: { title: '<b>"Hi"</b> 🎉' },
      captionWords: [],
    },
  });
  expect(screen.getByText('Saved to your photo library')).toBeOnTheScreen();
  screen.unmount();
  await waitFor(() => expect(listTemporaryFiles()).toEqual([]));
});

test('the preview draws the artwork of the exported clip on expo-gl, and plays its sound on a tap', async () => {
  const { services, mediaWorker, getRequest } = await renderScene();
  const playback = { getPositionMs: () => 0, stop: jest.fn() };
  services.playAudio = jest.fn(async () => playback);
  const [drawClipArtwork, mixClipSound] = ['drawClipArtwork', 'mixClipSound'].map((name) =>
    jest.spyOn(mediaWorker, name),
  );
  await pressControl('Video');
  await selectRadio('Birthday');
  await pressControl('Play with sound');
  const gl = createFakeExpoGlContext();
  await act(async () => screen.UNSAFE_getAllByType('GLView').at(-1).props.onContextCreate(gl));
  await waitFor(() => expect(screen.getByTestId('export-preview')).not.toBeBusy());

  await pressControl('Render');

  const uploadedUris = gl.texSubImage2D.mock.calls.map((call) => call.at(-1)?.localUri);
  // `local/` is outside the device backup.
  expect(uploadedUris).toContainEqual(expect.stringMatching(/^file:.*\/local\/.*sprites\.png$/));
  expect(getRequest()).toMatchObject({
    ...drawClipArtwork.mock.lastCall[0],
    soundtrack: mixClipSound.mock.lastCall[0],
  });
  expect(getRequest().head.appearance.hatId).toBe('partyHat');
  expect(playback.stop).toHaveBeenCalled();
});

test('the effect and mood of a recording are shown, and do not pass to a phrase', async () => {
  const { commitRecord, getRequest } = await renderScene();
  const clip = {
    id: 'own',
    source: 'recorded',
    label: 'Recording 1',
    voiceId: null,
    audioFile: 'a.wav',
    timingFile: 'a.json',
    durationMs: 1000,
    effect: 'high',
    mood: 'anger',
  };
  await commitRecord(
    (record) => ({ ...record, speechClips: [clip] }),
    [
      { path: clip.audioFile, data: 'AAAA' },
      { path: clip.timingFile, data: encodeTimingFile({ visemes: [], words: [] }) },
    ],
  );
  await pressControl('Speech');
  await selectRadio('Record');
  for (const name of ['Recording 1', 'Video']) await pressControl(name);
  expect(screen.getByRole('checkbox', { name: 'Speech phrase' })).toHaveTextContent(/High · Anger/);

  await pressControl('Change phrase');
  await selectRadio('Happy birthday');
  await pressControl('Render');

  expect(getRequest().soundtrack.speech.audio.effect).toBe('normal');
  expect(getRequest().clip.timeline.tracks[0].mood).toBe('happiness');
});

test('Video during a recording selects that recording', async () => {
  const { getRequest } = await renderScene();
  await pressControl('Speech');
  await selectRadio('Record');
  await pressControl('Record');

  for (const name of ['Video', 'Render']) await pressControl(name);

  expect(atob(getRequest().soundtrack.speech.audio.data)).toMatch(/^durationMs=/);
});

test('a silent video says so, plays once ready, and mixes with the audio of other apps', async () => {
  await renderExportScreen();
  expect(screen.getByText('720×720 video with sound')).toBeOnTheScreen();
  await toggleCheckbox('Speech phrase');
  expect(screen.getByText('720×720 video without sound')).toBeOnTheScreen();
  await pressControl('Render');
  emitLayouts();
  const { player } = screen.getByLabelText('Your video').props;
  expect(player.play).not.toHaveBeenCalled();

  ['readyToPlay', 'loading', 'readyToPlay'].forEach(player.emitStatus);

  expect(screen.getByText('720×720 video without sound')).toBeOnTheScreen();
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.audioMixingMode).toBe('mixWithOthers');
});

test('the background cancels, and inactivity does not', async () => {
  const { mediaWorker, listExports } = await renderExportScreen();
  void suspendNextExport(mediaWorker);
  await pressControl('Render');
  await emitAppState('inactive');
  expect(screen.getByRole('progressbar', { name: 'Rendering' })).toHaveAccessibilityValue({
    now: 40,
  });
  expect(useKeepAwake).toHaveBeenCalled();

  await emitAppState('background');
  await emitAppState('active');

  expect(listExports()).toMatchObject([{ state: 'cancelled' }]);
  expectOptionsWithToast(/you left Facelet/);
});

test.each([
  ['Cancel', /cancelled/, () => pressControl('Cancel')],
  [
    'a terminated worker',
    /stopped/,
    (failJob) => act(async () => failJob(new Error('terminated'))),
  ],
])('%s returns to the options with one toast', async (_name, expectedMessage, interrupt) => {
  const suspension = suspendNextExport((await renderExportScreen()).mediaWorker);
  await pressControl('Render');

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

  await pressControl('Render');

  expectOptionsWithToast(expectedMessage);
});

test('a 3D file goes to the share sheet, whose failure keeps the result', async () => {
  const { photoLibrary, shareFile } = await renderExportScreen();
  shareFile.mockRejectedValueOnce(new Error('no view controller'));

  await selectRadio('3D file');
  await pressControl('Render');

  expect(photoLibrary.requestPermission).not.toHaveBeenCalled();
  expect(shareFile.mock.lastCall[0].fileName).toMatch(/^Facelet-Face-1-3D-\w{8}\.glb$/);
  expect(showErrorToast).toHaveBeenCalledWith('Could not share this file. Try again.');
  expect(screen.getByText('Ready to share')).toBeOnTheScreen();
});

test('a sticker is shared on a tap, and Save all resumes after a failure without duplicates', async () => {
  const { photoLibrary, shareFile, listTemporaryFiles } = await renderExportScreen();
  const listLabels = (mock) =>
    mock.mock.calls.map(([{ fileName }]) => /Sticker-(\w+)-/.exec(fileName)[1]);
  photoLibrary.saveFile.mockResolvedValueOnce().mockRejectedValueOnce(new Error('ENOSPC'));
  await selectRadio('Stickers');

  for (const name of ['Cry sticker', 'Save all', 'Save all']) await pressControl(name);

  expect(listLabels(shareFile)).toEqual(['Cry']);
  expect(listLabels(photoLibrary.saveFile)).toEqual(['Hi', 'Laugh', 'Laugh', 'Cry']);
  expect(showErrorToast).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Saved to your photo library')).toBeOnTheScreen();
  expect(listTemporaryFiles().filter((path) => path.includes('Sticker'))).toEqual([
    expect.stringContaining('Cry'),
  ]);
});
