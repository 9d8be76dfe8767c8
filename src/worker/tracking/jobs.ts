import type { JobHandlers } from '../../types/mediaWorker';
import type { TrackingJobs } from '../../types/tracking';
import { warmUpAttentionMesh } from '../detection/attentionMesh';
import { warmUpFaceDetector } from '../detection/faceDetector';
import { decodeBitmap } from '../support/images';
import { registerPersonalCache } from '../support/pageJobs';
import { captureStream } from './captureStream';
import { createFaceTracker, type FaceTracker } from './faceTracker';
import { createCameraReader } from './readCamera';
import { createMicrophoneReader } from './readMicrophone';

/** The model reads 192 px of the face, so a larger frame would only cost time. */
const CAMERA = { facingMode: 'user', width: 640, height: 480, frameRate: 30 };
/** Any of these would put Android into call mode. */
const MICROPHONE = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

/** Outlives a job, so that the calibration survives the replay of a take. */
let cameraTracker: FaceTracker | null = null;
registerPersonalCache(() => (cameraTracker = null));

export const trackingJobs: JobHandlers<TrackingJobs> = {
  async trackFace(_request, { signal, sendEvent }) {
    await Promise.all([warmUpFaceDetector(), warmUpAttentionMesh()]);
    cameraTracker ??= createFaceTracker();
    return captureStream({ video: CAMERA }, signal, createCameraReader(cameraTracker, sendEvent));
  },

  recordVoice: (_request, { signal, sendEvent }) =>
    captureStream({ audio: MICROPHONE }, signal, createMicrophoneReader(sendEvent)),

  async measureTrackingRate({ photo, frameCount }) {
    const size = { resizeWidth: CAMERA.height, resizeHeight: CAMERA.height };
    const bitmap = await decodeBitmap(photo.data, size);
    const trackFace = createFaceTracker();
    try {
      // The first frame loads the models and runs the detector.
      await trackFace(bitmap, bitmap, 0);
      const startMs = performance.now();
      for (let index = 1; index <= frameCount; index++) {
        const pose = await trackFace(bitmap, bitmap, (1000 * index) / CAMERA.frameRate);
        if (!pose) throw new Error(`no face at frame index=${index}`);
      }
      return (1000 * frameCount) / (performance.now() - startMs);
    } finally {
      bitmap.close();
    }
  },
};
