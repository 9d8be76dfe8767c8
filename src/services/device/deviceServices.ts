import type { Services } from '../../types/services';
import { deviceCameraPermission } from './cameraPermission';
import { deviceStorage } from './deviceStorage';
import { createDeviceExportServices } from './exportServices';
import { createDevicePhotoServices } from './photoServices';
import { createDevicePickerServices } from './pickerServices';
import { createDeviceSpeechServices } from './speechServices';
import { createDeviceWorkerServices } from './workerServices';

export function createDeviceServices(): Services {
  return {
    storage: deviceStorage,
    ...createDeviceWorkerServices(),
    ...createDevicePickerServices(),
    ...createDevicePhotoServices(),
    ...createDeviceSpeechServices(),
    ...deviceCameraPermission,
    ...createDeviceExportServices(),
  };
}
