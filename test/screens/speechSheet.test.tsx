import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, View } from 'react-native';
import { SpeechSheet } from '../../src/components/speech/SpeechSheet';
import { ProjectStoreContext } from '../../src/contexts/ProjectStoreContext';
import { ServicesContext } from '../../src/contexts/ServicesContext';
import { useSpeechPlayback } from '../../src/hooks/speech/useSpeechPlayback';
import { WorkerUnavailableError } from '../../src/services/mediaWorker/errors';
import { createFakeSpeechServices } from '../fakes/speechServices';
import { createFakeWorkerServices } from '../fakes/workerServices';
import { createNewProject, openProjectStore } from '../support/projectFixtures';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const createResult = (audio) => ({
  speech: { audio, durationMs: 900, visemes: [], trimStartMs: 0 },
});
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const enterText = (text) => fireEvent.changeText(screen.getByLabelText('Words to say'), text);

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(500);
}

async function openSheet(segment) {
  const { storage, store, actions, getRecords } = await openProjectStore();
  const projectId = await actions.createProject(createNewProject());
  const jobs = {
    prepareSpeechEngine: jest.fn(async () => {}),
    synthesizeSpeech: jest.fn(async ({ voiceId }) => createResult(btoa(voiceId))),
    analyzeSpeech: jest.fn(async ({ audio }) => createResult(audio)),
    applyVoiceEffect: jest.fn(async ({ effect }) => ({ data: btoa(effect), format: 'wav' })),
  };
  const services = {
    ...createFakeWorkerServices(jobs),
    ...createFakeSpeechServices(),
    storage,
    openSettings: jest.fn(),
  };
  const onStart = jest.fn();
  function SheetHost({ isVisible }) {
    const playback = useSpeechPlayback({ onStart, onEnd: jest.fn() });
    return <SpeechSheet projectId={projectId} playback={playback} isVisible={isVisible} />;
  }
  render(<SheetHost isVisible />, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <ProjectStoreContext value={store}>{children}</ProjectStoreContext>
      </ServicesContext>
    ),
  });
  await advanceTime(500);
  await pressControl(segment, 'radio');
  return {
    ...services,
    ...jobs,
    onStart,
    getClips: () => getRecords()[projectId].speechClips,
    async readAudioFiles() {
      const paths = (await storage.listFiles('projects')).filter((path) => path.endsWith('.wav'));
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
  await pressControl('Type', 'radio');
  await pressControl('Record', 'radio');
  expect(prepareSpeechEngine.mock.calls).toEqual([
    [{ engine: 'synthesis' }],
    [{ engine: 'analysis' }],
  ]);
  expect(requestMicrophonePermission).not.toHaveBeenCalled();
});

test('a typed clip is saved once, takes a voice, an effect and a mood, and is deleted', async () => {
  const { getClips, readAudioFiles, playAudio, onStart } = await openSheet('Type');
  enterText(' Hello\nthere ');
  fireEvent.press(screen.getByRole('button', { name: 'Say it' }));
  await pressControl('Say it');
  expect(await readAudioFiles()).toEqual(['slt']);

  await pressControl('Scottish', 'radio');
  await pressControl('Effect Normal');
  await pressControl('Deep', 'radio');
  await pressControl('Effect and mood');
  await pressControl('Mood None');
  await pressControl('Anger', 'radio');
  expect(await readAudioFiles()).toEqual(['awb']);
  expect(getClips()).toMatchObject([{ label: 'Hello there', effect: 'deep', mood: 'anger' }]);
  expect(playAudio.mock.lastCall[0].data).toBe(btoa('deep'));
  expect(onStart.mock.lastCall[0].mood).toBe('anger');

  await pressControl('Delete Hello there');
  await pressControl('Delete');
  expect([getClips(), await readAudioFiles()]).toEqual([[], []]);
});

test('rejected text gets its reason, is not saved and survives closing the sheet', async () => {
  const { synthesizeSpeech, getClips, setVisible } = await openSheet('Type');
  enterText('a'.repeat(201));
  expect(screen.getByRole('alert')).toHaveTextContent('Use 200 characters or fewer. You have 201.');
  synthesizeSpeech.mockResolvedValue({ rejection: 'notEnglish' });
  enterText('Привет');
  await pressControl('Say it');
  expect(screen.getByRole('alert')).toHaveTextContent(/Use Record/);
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
  await pressControl('Record');
  await pressControl('Open Settings');
  expect(screen.getByRole('alert')).toHaveTextContent(/microphone in Settings/);
  expect(openSettings).toHaveBeenCalled();
  expect(startRecording).not.toHaveBeenCalled();
});

test('a recording stops at 15 s, and only a successful retake replaces it', async () => {
  const { analyzeSpeech, readAudioFiles } = await openSheet('Record');
  await pressControl('Record');
  await advanceTime(20_000);
  analyzeSpeech.mockResolvedValueOnce({ rejection: 'silent' });
  for (const name of ['Retake', 'Stop']) await pressControl(name);
  expect(screen.getByRole('alert')).toHaveTextContent(/No voice was heard/);
  expect(await readAudioFiles()).toEqual(['durationMs=15000']);

  for (const name of ['Recording 1', 'Retake', 'Stop']) await pressControl(name);
  expect(await readAudioFiles()).toEqual(['durationMs=600']);
});

test('closing the sheet saves a recording without playing it, even if the worker died', async () => {
  const { analyzeSpeech, getClips, playAudio, setVisible } = await openSheet('Record');
  analyzeSpeech.mockRejectedValueOnce(new WorkerUnavailableError('terminated'));
  await pressControl('Record');
  await setVisible(false);
  expect(getClips()).toMatchObject([{ source: 'recorded', label: 'Recording 1' }]);
  expect(playAudio).not.toHaveBeenCalled();
});
