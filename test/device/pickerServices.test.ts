import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { createDevicePickerServices } from '../../src/services/device/pickerServices';
import { showErrorToast } from '../../src/services/common/toast';

jest.mock('../../src/services/common/toast');
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const IMAGE = { uri: 'file:///cache/photo.heic', width: 3024, height: 4032 };
const PICKER_RESULT = { canceled: false, assets: [{ ...IMAGE, fileSize: 1234 }] };
const { photoPicker, openSettings } = createDevicePickerServices();

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({
    status: 'undetermined',
    granted: false,
  });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

test('the library opens without a permission prompt and without re-encoding', async () => {
  expect(await photoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    photo: { ...IMAGE, source: 'library', byteCount: 1234 },
  });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    preferredAssetRepresentationMode: 'current',
  });
});

test('add-only access, which denies read access, still opens the library', async () => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockImplementation(async (isWriteOnly) => ({
    status: isWriteOnly ? 'granted' : 'denied',
    granted: isWriteOnly,
  }));
  expect(await photoPicker.pickPhoto('library')).toMatchObject({ status: 'picked' });
});

test('the camera faces the user', async () => {
  expect(await photoPicker.pickPhoto('camera')).toMatchObject({ photo: { source: 'camera' } });
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith(
    expect.objectContaining({ cameraType: 'front' }),
  );
});

test.each([
  ['camera', 'requestCameraPermissionsAsync', 'launchCameraAsync'],
  ['library', 'getMediaLibraryPermissionsAsync', 'launchImageLibraryAsync'],
])('a denied %s permission launches nothing', async (source, permissionMethod, launchMethod) => {
  ImagePicker[permissionMethod].mockResolvedValue({ status: 'denied', granted: false });
  expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'denied' });
  expect(ImagePicker[launchMethod]).not.toHaveBeenCalled();
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['ERR_MISSING_CAMERA_PERMISSION', 'denied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'failed'],
])('the native error %s gives status=%s', async (code, status) => {
  ImagePicker.launchCameraAsync.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

test('a dismissed picker gives status=cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

describe('when Android evicts the app behind the camera', () => {
  const directory = new Directory(Paths.cache, 'ImagePicker');

  /** As ImagePickerModule.kt does, this creates the output file first, and its promise never settles. */
  async function launchCamera(contents) {
    const picker = createDevicePickerServices().photoPicker;
    await new Promise((resolveLaunch) => {
      ImagePicker.launchCameraAsync.mockImplementation(() => {
        directory.create({ idempotent: true });
        new File(directory, 'output.jpg').write(contents);
        resolveLaunch();
        return new Promise(() => {});
      });
      void picker.pickPhoto('camera');
    });
    return picker;
  }
  const restartApp = () => createDevicePickerServices().photoPicker.takePendingPhoto();

  test('the next start recovers the photo, and the one after it deletes the file', async () => {
    await launchCamera('selfie');
    const { uri, source } = await restartApp();
    expect([await new File(uri).text(), source]).toEqual(['selfie', 'camera']);
    expect(await restartApp()).toBeNull();
    expect(new File(uri).exists).toBe(false);
  });

  test('the loss of only the activity reloads the app, which then recovers the photo', async () => {
    const picker = await launchCamera('selfie');
    // The reload cancels the launch's coroutine, which deletes its output file.
    reloadAppAsync.mockImplementationOnce(async () => directory.delete());
    expect(await picker.takePendingPhoto()).toBeNull();
    expect(await new File((await restartApp()).uri).text()).toBe('selfie');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('the empty output of a cancelled camera is deleted', async () => {
    await restartApp();
    await launchCamera('');
    expect(await restartApp()).toBeNull();
    expect(directory.exists).toBe(false);
  });
});

test('openSettings reports a failure in a toast', async () => {
  Linking.openSettings.mockResolvedValueOnce().mockRejectedValueOnce(new Error('No activity'));
  await openSettings();
  expect(showErrorToast).not.toHaveBeenCalled();
  await openSettings();
  expect(showErrorToast).toHaveBeenCalledTimes(1);
});
