// Replaces what Jest cannot run in the production entry: the WebView's page, image decoding, and
// the native modules for which jest-expo has no mock. Import it before the entry.

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

jest.mock('expo-gl', () => ({ GLView: 'GLView' }));

jest.mock('expo-audio', () => ({}));

jest.mock('expo-video', () => jest.requireActual('../fakes/expoVideo').fakeExpoVideo);

jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ granted: false }),
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));

jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  Asset: { create: jest.fn() },
}));

jest.mock('../../src/services/device/pickerServices', () => ({
  createDevicePickerServices:
    jest.requireActual('../fakes/pickerServices').createFakePickerServices,
}));

jest.mock('../../src/services/device/photoServices', () => ({
  createDevicePhotoServices: jest.requireActual('../fakes/photoServices').createFakePhotoServices,
}));

jest.mock('../../src/services/device/workerServices', () => ({
  createDeviceWorkerServices() {
    const { createDeviceWorkerServices } = jest.requireActual(
      '../../src/services/device/workerServices',
    );
    const { createFakeWorkerServices } = jest.requireActual('../fakes/workerServices');
    const { fakeHeadJobs } = jest.requireActual('../fakes/headJobs');
    return {
      ...createFakeWorkerServices(fakeHeadJobs),
      MediaWorkerHost: createDeviceWorkerServices().MediaWorkerHost,
    };
  },
}));

jest.mock('../../src/services/device/deviceAssets', () => {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const pageFile = new File(Paths.cache, 'page.html');
  pageFile.write('<!doctype html>');
  return { deviceAssets: { getAssetUri: async () => pageFile.uri } };
});
