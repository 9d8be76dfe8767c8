import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, View } from 'react-native';
import { SpeechSheet } from '../../src/components/speech/SpeechSheet';
import { useSpeechStore } from '../../src/contexts/SpeechStoresContext';
import { createFakeSpeechJobs, createFakeSpeechServices } from '../fakes/speechServices';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { AppProviders } from '../support/AppProviders';
import { pressControl } from '../support/nativeControls';
import { createNewProject, openProjectStore } from '../support/projectFixtures';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: () => true,
}));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const enterText = (text) => fireEvent.changeText(screen.getByLabelText('Words to say'), text);

async function pressAndAdvance(name, role = 'button') {
  await pressControl(name, { role });
  await advanceTime(500);
}

async function openSheet(segment) {
  const { storage, store, actions, getRecords } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject());
  const jobs = createFakeSpeechJobs();
  const services = {
    ...createFakeWorkerServices(jobs),
    ...createFakeSpeechServices(),
    storage,
    openSettings: jest.fn(),
  };
  function SheetHost({ isVisible }) {
    return <SpeechSheet store={useSpeechStore(projectId)} isVisible={isVisible} />;
  }
  render(<SheetHost isVisible />, {
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(500);
  await pressAndAdvance(segment, 'radio');
  return {
    ...services,
    ...jobs,
    getClips: () => getRecords()[projectId].speechClips,
    async readAudioFiles() {
      const paths = (await storage.listFiles('projects')).filter((path) => path.endsWith('.m4a'));
      return Promise.all(paths.map(async (path) => atob(await storage.readFile(path))));
    },
    async setVisible(isVisible) {
      screen.rerender(<SheetHost isVisible={isVisible} />);
      await advanceTime(1000);
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an engine loads only when its segment opens', async () => {
  const { prepareSpeechEngine, requestMicrophonePermission } = await openSheet('Phrases');
  expect(prepareSpeechEngine).not.toHaveBeenCalled();
  await pressAndAdvance('Type', 'radio');
  await pressAndAdvance('Record', 'radio');
  expect(prepareSpeechEngine.mock.calls).toEqual([
    [{ engine: 'female' }],
    [{ engine: 'recognizer' }],
  ]);
  expect(requestMicrophonePermission).not.toHaveBeenCalled();
});

test('a typed clip takes an effect and a mood, is edited, and is deleted', async () => {
  const { getClips, readAudioFiles, playAudio } = await openSheet('Type');
  enterText(' Hello\nthere ');
  await pressAndAdvance('Say it');
  await pressAndAdvance('Effect Normal');
  await pressAndAdvance('Deep', 'radio');
  await pressAndAdvance('Voice, effect and mood');
  await pressAndAdvance('Mood None');
  await pressAndAdvance('Anger', 'radio');
  expect(playAudio.mock.lastCall[0].data).toBe(btoa('deep'));

  enterText('A draft');
  await pressAndAdvance('Edit Hello there');
  enterText('Hello you');
  await pressAndAdvance('Save');
  expect(getClips()).toMatchObject([{ label: 'Hello you', effect: 'deep', mood: 'anger' }]);
  expect(screen.getByLabelText('Words to say')).toHaveDisplayValue('A draft');

  await pressAndAdvance('Delete Hello you');
  await pressAndAdvance('Delete');
  expect([getClips(), await readAudioFiles()]).toEqual([[], []]);
});

test('synthesis shows its progress, and Cancel aborts it', async () => {
  const { synthesizeSpeech } = await openSheet('Type');
  synthesizeSpeech.mockImplementation((_, { onProgress }) => new Promise(() => onProgress(0.4)));
  enterText('Hello');
  await pressAndAdvance('Say it');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  await pressAndAdvance('Cancel');
  expect(synthesizeSpeech.mock.lastCall[1].signal.aborted).toBe(true);
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('rejected text gets its reason, is not saved and survives closing the sheet', async () => {
  const { synthesizeSpeech, getClips, setVisible } = await openSheet('Type');
  enterText('a'.repeat(201));
  expect(screen.getByRole('alert')).toHaveTextContent('Use 200 characters or fewer. You have 201.');
  synthesizeSpeech.mockResolvedValue({ rejection: { reason: 'unspeakable', word: 'Привет' } });
  enterText('Привет');
  await pressAndAdvance('Say it');
  expect(screen.getByRole('alert')).toHaveTextContent(/cannot say “Привет”/);
  expect(getClips()).toEqual([]);

  await setVisible(false);
  expect(screen.queryByLabelText('Words to say')).toBeNull();
  await setVisible(true);
  expect(screen.getByLabelText('Words to say')).toHaveDisplayValue('Привет');
});

test('the sheet rises by the part of the stage that the keyboard covers', async () => {
  await openSheet('Type');
  View.prototype.measure.mockImplementationOnce((callback) => callback(0, 0, 390, 700, 0, 0));
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500 } }));
  expect(screen.getByLabelText('Speech')).toHaveStyle({ marginBottom: 200 });
});

test('a denied microphone is explained, with Open Settings', async () => {
  const { requestMicrophonePermission, startRecording, openSettings } = await openSheet('Record');
  requestMicrophonePermission.mockResolvedValue(false);
  await pressAndAdvance('Record');
  await pressAndAdvance('Open Settings');
  expect(screen.getByRole('alert')).toHaveTextContent(/microphone in Settings/);
  expect(openSettings).toHaveBeenCalled();
  expect(startRecording).not.toHaveBeenCalled();
});

test('a recording stops at 15 s, and only an accepted retake replaces it', async () => {
  const { analyzeSpeech, readAudioFiles } = await openSheet('Record');
  await pressAndAdvance('Record');
  await advanceTime(20_000);
  analyzeSpeech.mockResolvedValueOnce({ rejection: { reason: 'silent' } });
  for (const name of ['Retake', 'Stop']) await pressAndAdvance(name);
  expect(screen.getByRole('alert')).toHaveTextContent(/No voice was heard/);
  expect(await readAudioFiles()).toEqual(['durationMs=15000']);

  for (const name of ['Recording 1', 'Retake', 'Stop', 'Replace']) await pressAndAdvance(name);
  expect(await readAudioFiles()).toEqual(['durationMs=600']);
});

test('closing the sheet saves a recording without playing it', async () => {
  const { getClips, playAudio, setVisible } = await openSheet('Record');
  await pressAndAdvance('Record');
  await setVisible(false);
  expect(getClips()).toMatchObject([{ source: 'recorded', label: 'Recording 1' }]);
  expect(playAudio).not.toHaveBeenCalled();
});
