import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { browserStorage } from './services/browserStorage';
import { createBrowserExportServices } from './services/exportServices';
import { browserCameraPermission } from './services/permissions';
import { createBrowserPhotoServices } from './services/photoServices';
import { createBrowserPickerServices } from './services/pickerServices';
import { createBrowserSpeechServices } from './services/speechServices';
import { createBrowserWorkerServices } from './services/workerServices';

registerRootComponent(
  createApp({
    storage: browserStorage,
    ...createBrowserWorkerServices(),
    ...createBrowserPickerServices(),
    ...createBrowserPhotoServices(),
    ...createBrowserSpeechServices(),
    ...browserCameraPermission,
    ...createBrowserExportServices(),
  }),
);
