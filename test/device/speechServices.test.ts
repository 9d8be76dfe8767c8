import {
  AudioModule,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { createDeviceSpeechServices } from '../../src/services/device/speechServices';

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  AudioModule: { AudioRecorder: jest.fn() },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

const START_LATENCY_MS = 130;

async function startPlayer() {
  const player = {
    currentTime: 0,
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  createAudioPlayer.mockReturnValue(player);
  const onEnd = jest.fn();
  const playback = await createDeviceSpeechServices().playAudio(
    { data: btoa('audio'), format: 'mp3' },
    onEnd,
  );
  const file = new File(createAudioPlayer.mock.lastCall[0]);
  return { player, playback, onEnd, file, emitStatus: player.addListener.mock.lastCall[1] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the position is within 45 ms of the audio, also while the events of a stalled frame arrive', async () => {
  const { player, playback, emitStatus } = await startPlayer();
  const queuedStatuses = [];
  const errorsMs = [];
  const recordError = () =>
    errorsMs.push(Math.abs(playback.getPositionMs() - player.currentTime * 1000));
  for (let timeMs = 10; timeMs <= 5000; timeMs += 10) {
    jest.advanceTimersByTime(10);
    // The audio clock runs 2% slower than the system clock.
    player.currentTime = (0.98 * Math.max(0, timeMs - START_LATENCY_MS)) / 1000;
    if (timeMs % 100 === 0) queuedStatuses.push({ playing: true, currentTime: player.currentTime });
    if (timeMs > 1000 && timeMs < 1700) continue;
    recordError();
    for (const status of queuedStatuses.splice(0)) {
      emitStatus(status);
      recordError();
    }
  }
  playback.stop();
  expect(Math.max(...errorsMs)).toBeLessThan(45);
});

test.each([
  ['the end', { didJustFinish: true }, false],
  ['an interruption', { timeControlStatus: 'paused' }, false],
  ['an error', { error: 'Source error' }, true],
])('%s releases the player and removes its file', async (_, status, hasFailed) => {
  const { player, onEnd, file, emitStatus } = await startPlayer();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
  expect([file.extension, await file.text()]).toEqual(['.mp3', 'audio']);
  emitStatus({ timeControlStatus: 'paused' });
  emitStatus({ playing: true, currentTime: 0 });
  expect(onEnd).not.toHaveBeenCalled();

  emitStatus(status);
  emitStatus(status);
  expect(onEnd.mock.calls).toEqual([[hasFailed]]);
  expect(setIsAudioActiveAsync.mock.calls.slice(-2)).toEqual([[true], [false]]);
  expect(player.release).toHaveBeenCalledTimes(1);
  expect(file.exists).toBe(false);
});

test('a player that cannot be created leaves no file and no active audio session', async () => {
  createAudioPlayer.mockImplementationOnce(() => {
    throw new Error('ERR_AUDIO_PLAYER');
  });
  const audio = { data: btoa('audio'), format: 'wav' };

  await expect(createDeviceSpeechServices().playAudio(audio, jest.fn())).rejects.toThrow();
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
  expect(new File(createAudioPlayer.mock.lastCall[0]).exists).toBe(false);
});

async function startRecorder() {
  const file = new File(Paths.cache, 'recording.m4a');
  const recorder = {
    uri: file.uri,
    prepareToRecordAsync: async () => file.create(),
    record: jest.fn(),
    stop: async () => file.write('voice'),
    release: jest.fn(),
  };
  AudioModule.AudioRecorder.mockReturnValue(recorder);
  // As in expo-audio's AudioModule.kt, `play` takes the focus and deactivation abandons it.
  const focus = { isHeld: false };
  const player = { play: () => (focus.isHeld = true), remove: jest.fn(), release: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
  setIsAudioActiveAsync.mockImplementation(async (isActive) => (focus.isHeld &&= isActive));
  const recording = await createDeviceSpeechServices().startRecording();
  return { file, recorder, recording, focus, player };
}

test('a recording is mono AAC, and its file is removed after it is read', async () => {
  const { file, recorder, recording } = await startRecorder();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: true }),
  );
  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    ...(Platform.OS === 'ios'
      ? { outputFormat: 'aac ' }
      : { outputFormat: 'mpeg4', audioEncoder: 'aac' }),
  });
  expect(await recording.stop()).toBe(btoa('voice'));
  expect(recorder.release).toHaveBeenCalledTimes(1);
  expect(file.exists).toBe(false);
});

test('the background ends a recording without a poll and keeps its audio', async () => {
  const { file, recorder, recording } = await startRecorder();

  AppState.addEventListener.mock.lastCall[1]('background');
  await jest.advanceTimersByTimeAsync(0);

  expect(file.exists).toBe(false);
  expect(recording.getStatus().isRecording).toBe(false);
  expect(await recording.stop()).toBe(btoa('voice'));
  expect(recorder.release).toHaveBeenCalledTimes(1);
});

test('a recording holds audio focus on Android until it stops', async () => {
  const { recording, focus, player } = await startRecorder();
  expect(focus.isHeld).toBe(Platform.OS === 'android');
  await recording.stop();
  expect(focus.isHeld).toBe(false);
  expect(player.release).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
