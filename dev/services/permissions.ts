import type { CameraPermission } from '../../src/types/tracking';

/** True if the page's URL has `?permissions=denied`, which simulates a refusal of every permission. */
export function arePermissionsDenied(): boolean {
  return new URLSearchParams(window.location.search).get('permissions') === 'denied';
}

/** Shows the browser's prompt. A missing or busy device is no denial: opening it reports that. */
export async function requestMediaPermission(
  constraints: MediaStreamConstraints,
): Promise<boolean> {
  if (arePermissionsDenied()) return false;
  try {
    const stream = await navigator.mediaDevices.getUserMedia(constraints);
    stream.getTracks().forEach((track) => track.stop());
    return true;
  } catch (error) {
    return (error as Error).name !== 'NotAllowedError';
  }
}

async function hasCameraPermission(): Promise<boolean> {
  const { state } = await navigator.permissions.query({ name: 'camera' });
  return state === 'granted' && !arePermissionsDenied();
}

export const browserCameraPermission: CameraPermission = {
  hasCameraPermission,
  requestCameraPermission: async () =>
    (await hasCameraPermission()) || requestMediaPermission({ video: true }),
};
