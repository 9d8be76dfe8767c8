import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import { createDevicePickerServices } from '../../src/services/device/pickerServices';
import { showErrorToast } from '../../src/services/common/toast';

jest.mock('../../src/services/common/toast');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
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

test.each([
  ['a photo', PICKER_RESULT, { ...IMAGE, source: 'camera', byteCount: 1234 }],
  ['null', null, null],
  ['an error', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Read failed' }, null],
])('takePendingPhoto handles a pending result that is %s', async (_name, result, expectedPhoto) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);
  expect(await photoPicker.takePendingPhoto()).toEqual(expectedPhoto);
});

test.each([
  ['only the pending photo', ['pending.jpg']],
  ['no file without a pending photo', []],
])("takePendingPhoto keeps %s in the picker's cache", async (_name, expectedNames) => {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  const assets = expectedNames.map((name) => ({ ...IMAGE, uri: new File(directory, name).uri }));
  for (const name of ['camera-output.jpg', 'pending.jpg'])
    new File(directory, name).create({ intermediates: true, overwrite: true });
  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets });

  await photoPicker.takePendingPhoto();

  expect(directory.list().map(({ name }) => name)).toEqual(expectedNames);
});

test('openSettings reports a failure in a toast', async () => {
  Linking.openSettings.mockResolvedValueOnce().mockRejectedValueOnce(new Error('No activity'));
  await openSettings();
  expect(showErrorToast).not.toHaveBeenCalled();
  await openSettings();
  expect(showErrorToast).toHaveBeenCalledTimes(1);
});
