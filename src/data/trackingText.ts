import type { CaptureEnd, TrackingHint } from '../types/tracking';

export const COPY_ME_LABEL = 'Copy me';

export type CameraFailure = CaptureEnd | 'failed';

export const CAMERA_FAILURE_MESSAGES: Record<CameraFailure, string> = {
  denied: 'To copy your face, allow Facelet to use the camera in Settings.',
  missing: 'No camera was found, so Facelet cannot copy your face.',
  busy: 'Another app is using the camera. Close it, then try again.',
  interrupted: 'The camera has stopped. A call or another app may be using it.',
  failed: 'Could not follow your face. Your takes are safe.',
};

export const TRACKING_HINTS: Record<TrackingHint, string> = {
  noFace: 'Show your whole face to the camera.',
  dark: 'It is too dark. Face a light.',
};

export const SILENT_TAKE_MESSAGES = {
  denied: 'This take has no sound. You can allow the microphone in Settings.',
  failed: 'This take has no sound. Another app may be using the microphone.',
};

export const UNSAVED_TAKE_MESSAGE = 'This take is not saved yet. Free some space on your phone.';
