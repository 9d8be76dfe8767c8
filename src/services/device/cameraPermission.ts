import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { CameraPermission } from '../../types/tracking';

async function hasCameraPermission(): Promise<boolean> {
  return (await getCameraPermissionsAsync()).granted;
}

/** The page's own request must come second, because WebKit remembers a denial until it reloads. */
export const deviceCameraPermission: CameraPermission = {
  hasCameraPermission,
  requestCameraPermission: async () =>
    (await hasCameraPermission()) || (await requestCameraPermissionsAsync()).granted,
};
