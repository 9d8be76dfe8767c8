import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { createDeviceExportServices } from '../../src/services/device/exportServices';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///app/Facelet.mp4', fileName: 'Facelet.mp4', mimeType: 'video/mp4' };
const { photoLibrary, shareFile } = createDeviceExportServices();

test.each([true, false])('requests add-only access and reports granted=%s', async (granted) => {
  requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await photoLibrary.requestPermission()).toBe(granted);
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
});

test('saves without an album and propagates a failure', async () => {
  Asset.create.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(photoLibrary.saveFile(FILE)).rejects.toThrow('ENOSPC');
  expect(Asset.create.mock.calls).toEqual([[FILE.uri]]);
});

test('shares the file URI with its MIME type', async () => {
  await shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'video/mp4' });
});
