import {
  JobCancelledError,
  WorkerUnavailableError,
} from '../../../src/services/mediaWorker/errors';
import { loadSpeech } from '../../../src/services/speech/loadSpeech';
import { createAnimationStore } from '../../../src/stores/animationStore';
import { createSpeechStores } from '../../../src/stores/speech/speechStore';
import { createTrackingStore } from '../../../src/stores/trackingStore';
import { createFakeSpeechJobs, createFakeSpeechServices } from '../../fakes/speechServices';
import { createFakeWorkerServices } from '../../fakes/workerServices';
import { createTestFrame } from '../../support/poseFrames';
import { createNewProject, openProjectStore } from '../../support/projectFixtures';

const FRAME_MS = 100;
const flushTasks = () => jest.advanceTimersByTimeAsync(10);

async function openCopyMe(serviceChanges = {}) {
  const project = await openProjectStore();
  const projectId = await project.actions.createProject(createNewProject());
  const devices = {};
  const createCaptureJob =
    (name) =>
    (_request, { signal, onEvent }) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) throw new JobCancelledError();
        devices[name] = { onEvent, resolve, reject };
        signal.addEventListener('abort', () => reject(new JobCancelledError()));
      }).finally(() => delete devices[name]);
  const services = {
    ...createFakeWorkerServices({
      ...createFakeSpeechJobs(),
      trackFace: createCaptureJob('camera'),
      recordVoice: createCaptureJob('microphone'),
    }),
    ...createFakeSpeechServices(),
    requestCameraPermission: jest.fn(async () => true),
    hasCameraPermission: jest.fn(async () => false),
    storage: project.storage,
    ...serviceChanges,
  };
  const showError = jest.fn();
  const speechStore = createSpeechStores(services, project.store, showError)(projectId);
  const animationStore = createAnimationStore({ idleSeed: null, getTimeMs: Date.now });
  const { getState } = createTrackingStore({ services, speechStore, animationStore, showError });

  async function sendFrames(frameCount) {
    for (let index = 0; index < frameCount; index++) {
      await jest.advanceTimersByTimeAsync(FRAME_MS);
      devices.microphone?.onEvent({ data: 'VOICE123', sampleRate: 8000, maxStartMs: Date.now() });
      devices.camera?.onEvent({ frame: createTestFrame(Date.now()), hint: null });
    }
  }

  const leaveScreen = getState().activateScreen();
  await sendFrames(1);
  return {
    ...services,
    devices,
    getState,
    getSpeechState: speechStore.getState,
    showError,
    leaveScreen,
    sendFrames,
    async recordFor(durationMs) {
      await getState().startTake();
      await sendFrames(1 + durationMs / FRAME_MS);
    },
    async loadTakes() {
      await flushTasks();
      const { speechClips } = project.getRecords()[projectId];
      return Promise.all(
        speechClips.map(async (clip) => ({ ...clip, ...(await loadSpeech(services, clip)) })),
      );
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a take is saved and replayed with both devices off, and the next take keeps it', async () => {
  const context = await openCopyMe();
  const { devices, getState, getSpeechState, recordFor, loadTakes } = context;
  expect(context.requestMicrophonePermission).not.toHaveBeenCalled();
  await recordFor(1000);
  expect(Object.keys(devices)).toEqual(['camera', 'microphone']);
  getState().finishTake();
  const [take] = await loadTakes();
  expect(take).toMatchObject({ durationMs: 1000, isSilent: false, audio: { format: 'm4a' } });
  expect(take.audio.data).toContain('VOICE123');
  expect([devices, getSpeechState().playback.track.poseFrames.length]).toEqual([{}, 11]);

  getSpeechState().closeTake();
  await context.sendFrames(1);
  await recordFor(16_000);
  expect(await loadTakes()).toMatchObject([{ label: 'Take 2', durationMs: 15_000 }, take]);
});

test.each([
  ['leaving the screen', ({ leaveScreen }) => leaveScreen()],
  ['an interrupted camera', ({ devices }) => devices.camera.resolve('interrupted')],
  ['an interrupted microphone', ({ devices }) => devices.microphone.resolve('interrupted')],
  ['an error of the tracker', ({ devices }) => devices.camera.reject(new Error('Injected'))],
  ['a worker restart', ({ devices }) => devices.camera.reject(new WorkerUnavailableError())],
])('%s saves the take and stops both devices', async (_, interruptTake) => {
  const context = await openCopyMe();
  await context.recordFor(500);
  interruptTake(context);
  expect(await context.loadTakes()).toMatchObject([{ durationMs: 500, isSilent: false }]);
  expect(context.devices).toEqual({});
  expect(context.playAudio).toHaveBeenCalledTimes(Number(context.getState().isVisible));
});

test('a take is stored with its voice while the worker does not respond', async () => {
  const { mediaWorker, recordFor, leaveScreen, loadTakes } = await openCopyMe();
  mediaWorker.analyzeTake.mockReturnValue(new Promise(() => {}));
  await recordFor(500);
  leaveScreen();
  const audio = { format: 'wav', data: expect.stringContaining('VOICE123') };
  expect(await loadTakes()).toMatchObject([{ audio }]);
});

test('a failed write keeps the take, and no other can start, until a retry saves it', async () => {
  const { storage, getState, getSpeechState, recordFor, loadTakes } = await openCopyMe();
  await recordFor(500);
  jest.spyOn(storage, 'writeFile').mockRejectedValueOnce(new Error('Storage is full'));
  getState().finishTake();
  expect(await loadTakes()).toEqual([]);
  await recordFor(200);
  expect(getState().recording.status).toBe('idle');
  await getState().saveTake(getSpeechState().take.speech);
  expect(await loadTakes()).toMatchObject([{ label: 'Take 1', durationMs: 500 }]);
});

test.each([
  ['denied', (context) => context.requestMicrophonePermission.mockResolvedValue(false)],
  ['busy', (context) => (context.captureWorker.recordVoice = async () => 'busy')],
])('a %s microphone gives a silent take and says so', async (_, disableMicrophone) => {
  const context = await openCopyMe();
  disableMicrophone(context);
  await context.recordFor(500);
  context.getState().finishTake();
  expect(await context.loadTakes()).toMatchObject([{ durationMs: 500, isSilent: true }]);
  expect(context.showError.mock.calls).toEqual([[expect.stringContaining('no sound')]]);
});

test.each([
  [500, 'recording'],
  [60_000, 'idle'],
])(
  '%i ms in the background after the microphone prompt gives status=%s',
  async (delayMs, status) => {
    const { getState, leaveScreen, sendFrames } = await openCopyMe();
    void getState().startTake();
    leaveScreen();
    await jest.advanceTimersByTimeAsync(delayMs);
    getState().activateScreen();
    await sendFrames(1);
    expect(getState().recording.status).toBe(status);
  },
);

test('a denied camera prompts once, and starts on return from Settings', async () => {
  const requestCameraPermission = jest.fn(async () => false);
  const context = await openCopyMe({ requestCameraPermission });
  const { getState, devices } = context;
  expect([getState().camera, devices]).toEqual([{ status: 'failed', failure: 'denied' }, {}]);
  context.leaveScreen();
  context.hasCameraPermission.mockResolvedValue(true);
  getState().activateScreen();
  await context.sendFrames(1);
  expect([getState().camera.status, requestCameraPermission.mock.calls.length]).toEqual([
    'live',
    1,
  ]);
});

test('the camera resumes after a worker restart, and after a retry if it was busy', async () => {
  const { getState, devices, sendFrames } = await openCopyMe();
  devices.camera.reject(new WorkerUnavailableError());
  await flushTasks();
  devices.camera.resolve('busy');
  await flushTasks();
  expect(getState().camera).toEqual({ status: 'failed', failure: 'busy' });
  getState().retryCamera();
  await sendFrames(1);
  expect(getState().camera.status).toBe('live');
});

test('deleting the open take removes its files and restarts the camera', async () => {
  const { storage, devices, getState, getSpeechState, recordFor, loadTakes } = await openCopyMe();
  const initialPaths = [...storage.contents.files.keys()];
  await recordFor(500);
  getState().finishTake();
  await getSpeechState().deleteTake((await loadTakes())[0].id);
  expect(await loadTakes()).toEqual([]);
  expect([[...storage.contents.files.keys()], Object.keys(devices)]).toEqual([
    initialPaths,
    ['camera'],
  ]);
});
