import { File, Paths } from 'expo-file-system';
import { deviceAssets } from '../../src/services/device/deviceAssets';

const mockDownloadAsync = jest.fn();

// Without expo-updates, `fromModule` returns a new `Asset` that shares no download with another.
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsync }) },
}));

const cachedFile = new File(Paths.cache, 'ExponentAsset.bin');

beforeEach(() => {
  mockDownloadAsync.mockReset().mockImplementation(async () => {
    cachedFile.write('asset');
    return { localUri: cachedFile.uri };
  });
});

test('concurrent and later reads of an asset share one download', async () => {
  await Promise.all(
    [0, 1, 2].map((offset) => deviceAssets.readAssetRange('onnx_runtime', offset, 1)),
  );

  expect(await deviceAssets.getAssetByteCount('onnx_runtime')).toBe(5);
  expect(mockDownloadAsync).toHaveBeenCalledTimes(1);
});

test('an asset is downloaded again after the cache directory is purged', async () => {
  await deviceAssets.readAsset('head_mesh');
  cachedFile.delete();

  expect(await deviceAssets.readAsset('head_mesh')).toBe(btoa('asset'));
});

test('a failed download is not cached', async () => {
  mockDownloadAsync.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(deviceAssets.readAsset('default_face')).rejects.toThrow('ENOSPC');
  expect(await deviceAssets.readAsset('default_face')).toBe(btoa('asset'));
});
