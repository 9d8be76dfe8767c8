import { createStore, type StoreApi } from 'zustand';
import { MAX_SPEECH_DURATION_MS } from '../constants/speech';
import { assembleTake } from '../core/tracking/assembleTake';
import { SILENT_TAKE_MESSAGES, type CameraFailure } from '../data/trackingText';
import { logError } from '../services/common/logger';
import { retryAfterRestart } from '../services/mediaWorker/jobFailures';
import type { PoseFrame } from '../types/poseFrame';
import type { Services } from '../types/services';
import type { Speech } from '../types/speech';
import type { TrackingEvent, TrackingHint, VoiceChunk } from '../types/tracking';
import type { AnimationStore } from './animationStore';
import type { SpeechStore } from './speech/speechState';

const RECORDING = {
  /** Android's permission prompt restarts the camera. A take that cannot start by then never does. */
  startTimeoutMs: 4000,
  progressStepMs: 100,
};

type CameraState =
  | { status: 'off' }
  | { status: 'starting'; controller: AbortController }
  | { status: 'live'; controller: AbortController; hint: TrackingHint | null }
  | { status: 'failed'; failure: CameraFailure };

/** Its arrays grow in place. */
interface TakeBuffer {
  frames: PoseFrame[];
  chunks: VoiceChunk[];
  microphoneController: AbortController;
}

type RecordingState =
  | { status: 'idle' | 'prompting' }
  /** The take starts with the next frame. */
  | { status: 'pending'; isSilent: boolean; deadlineMs: number }
  | { status: 'recording'; isSilent: boolean; durationMs: number; buffer: TakeBuffer };

/** No action rejects. */
interface TrackingState {
  isVisible: boolean;
  /** False until the visit's first request for the camera permission has an answer. */
  isPermissionSettled: boolean;
  camera: CameraState;
  recording: RecordingState;
  /** Runs the camera, except while a take is open, until the returned function is called. */
  activateScreen(): () => void;
  /** Starts the camera if it should run and does not, as after a failure. */
  updateCamera(): void;
  /** Like `updateCamera`, and it may prompt for the permission again. */
  retryCamera(): void;
  startTake(): Promise<void>;
  finishTake(): void;
  /** Saves a take, and replays it if the screen is still visible. */
  saveTake(speech: Speech): Promise<void>;
}

export type TrackingStore = StoreApi<TrackingState>;

interface TrackingStoreOptions {
  services: Pick<
    Services,
    | 'captureWorker'
    | 'requestCameraPermission'
    | 'hasCameraPermission'
    | 'requestMicrophonePermission'
  >;
  speechStore: SpeechStore;
  animationStore: AnimationStore;
  showError(message: string): void;
}

function createErrorHandler<Result>(operation: string, result: Result): (error: unknown) => Result {
  return (error) => {
    logError(operation, error);
    return result;
  };
}

/** Owns the camera, and the take that is being recorded, for one visit to Copy me. */
export function createTrackingStore({
  services,
  speechStore,
  animationStore,
  showError,
}: TrackingStoreOptions): TrackingStore {
  /** Each request pauses an Android activity, so one on every return would never end. */
  let cameraPrompt: Promise<boolean> | null = null;

  return createStore<TrackingState>()((set, get) => {
    async function recordVoice({ chunks, microphoneController }: TakeBuffer): Promise<void> {
      const { signal } = microphoneController;
      await services.captureWorker
        .recordVoice(undefined, { signal, onEvent: (chunk: VoiceChunk) => chunks.push(chunk) })
        .catch(createErrorHandler('recordVoice', null));
      const { recording, finishTake } = get();
      if (signal.aborted || recording.status !== 'recording') return;
      if (chunks.length > 0) return finishTake();
      set({ recording: { ...recording, isSilent: true } });
      showError(SILENT_TAKE_MESSAGES.failed);
    }

    function beginRecording(frame: PoseFrame, isSilent: boolean): void {
      const buffer = { frames: [frame], chunks: [], microphoneController: new AbortController() };
      set({ recording: { status: 'recording', isSilent, durationMs: 0, buffer } });
      if (isSilent) showError(SILENT_TAKE_MESSAGES.denied);
      else void recordVoice(buffer);
    }

    function recordFrame(frame: PoseFrame): void {
      const { recording, finishTake } = get();
      if (recording.status === 'pending') {
        if (Date.now() < recording.deadlineMs) beginRecording(frame, recording.isSilent);
        else set({ recording: { status: 'idle' } });
      }
      if (recording.status !== 'recording') return;
      const { frames } = recording.buffer;
      frames.push(frame);
      const durationMs = frame.tMs - frames[0].tMs;
      if (durationMs >= MAX_SPEECH_DURATION_MS) return finishTake();
      if (durationMs - recording.durationMs >= RECORDING.progressStepMs) {
        set({ recording: { ...recording, durationMs } });
      }
    }

    function promptForCamera(): Promise<boolean> {
      return (cameraPrompt ??= services
        .requestCameraPermission()
        .catch(createErrorHandler('requestCameraPermission', false))
        .finally(() => set({ isPermissionSettled: true })));
    }

    async function trackFace(controller: AbortController): Promise<CameraFailure> {
      if (!(await promptForCamera()) && !(await services.hasCameraPermission())) return 'denied';
      const onEvent = ({ frame, hint }: TrackingEvent): void => {
        const { camera } = get();
        if (camera.status !== 'live' || camera.hint !== hint) {
          set({ camera: { status: 'live', controller, hint } });
        }
        animationStore.getState().followFrame(frame);
        recordFrame(frame);
      };
      return retryAfterRestart(() => {
        // A restarted page has another clock, so a take cannot continue on it.
        get().finishTake();
        return services.captureWorker.trackFace(undefined, { signal: controller.signal, onEvent });
      });
    }

    function stopCamera(nextCamera: CameraState): void {
      const { camera, finishTake } = get();
      if ('controller' in camera) camera.controller.abort();
      set({ camera: nextCamera });
      animationStore.getState().stopTrack('live');
      finishTake();
    }

    async function runCamera(): Promise<void> {
      const controller = new AbortController();
      set({ camera: { status: 'starting', controller } });
      const handleError = createErrorHandler('trackFace', 'failed' as const);
      const failure = await trackFace(controller).catch(handleError);
      if (!controller.signal.aborted) stopCamera({ status: 'failed', failure });
    }

    return {
      isVisible: false,
      isPermissionSettled: false,
      camera: { status: 'off' },
      recording: { status: 'idle' },

      activateScreen() {
        const { updateCamera } = get();
        const unsubscribe = speechStore.subscribe(({ take }, previous) => {
          if (take !== previous.take) updateCamera();
        });
        set({ isVisible: true });
        void promptForCamera();
        updateCamera();
        return () => {
          unsubscribe();
          set({ isVisible: false });
          updateCamera();
        };
      },

      updateCamera() {
        const { isVisible, camera } = get();
        const shouldRun = isVisible && speechStore.getState().take.status === 'idle';
        if (!shouldRun) stopCamera({ status: 'off' });
        else if (!('controller' in camera)) void runCamera();
      },

      retryCamera() {
        cameraPrompt = null;
        get().updateCamera();
      },

      async startTake() {
        const { camera, recording } = get();
        if (camera.status !== 'live' || recording.status !== 'idle') return;
        set({ recording: { status: 'prompting' } });
        const isGranted = await services
          .requestMicrophonePermission()
          .catch(createErrorHandler('requestMicrophonePermission', false));
        const deadlineMs = Date.now() + RECORDING.startTimeoutMs;
        set({ recording: { status: 'pending', isSilent: !isGranted, deadlineMs } });
      },

      finishTake() {
        const { recording, saveTake } = get();
        if (recording.status !== 'recording') return;
        const { frames, chunks, microphoneController } = recording.buffer;
        microphoneController.abort();
        set({ recording: { status: 'idle' } });
        if (frames.length > 1) void saveTake(assembleTake(frames, chunks));
      },

      async saveTake(speech) {
        const clip = await speechStore.getState().saveTake(speech);
        if (clip && get().isVisible) speechStore.getState().toggleTake(clip);
      },
    };
  });
}
