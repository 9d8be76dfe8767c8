import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { createDevicePhotoServices } from '../../src/services/device/photoServices';

const PICKED_URI = 'file:///cache/ImagePicker/photo.jpg';
const RESULT_URI = 'file:///cache/ImageManipulator/result';

const mockFiles = new Map<string, Uint8Array>();

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: jest.fn(({ uri }, name) => ({
    exists: true,
    delete: () =>
      mockFiles.forEach((_, key) => key.startsWith(uri + name) && mockFiles.delete(key)),
  })),
  File: jest.fn((uri: string) => ({
    exists: mockFiles.has(uri),
    delete: () => mockFiles.delete(uri),
    open: () => ({ readBytes: () => mockFiles.get(uri), close: jest.fn() }),
  })),
}));

function setUpModules(header: string, isAnimated = false) {
  jest.clearAllMocks();
  mockFiles.clear();
  mockFiles.set(PICKED_URI, Buffer.from(header, 'latin1'));
  const decodedImage = { width: 800, isAnimated, release: jest.fn() };
  const renderedImage = {
    saveAsync: jest.fn(async () => {
      mockFiles.set(RESULT_URI, new Uint8Array());
      return { uri: RESULT_URI, base64: 'AAAA', width: 800, height: 600 };
    }),
    release: jest.fn(),
  };
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => renderedImage,
    release: jest.fn(),
  };
  (Image.loadAsync as jest.Mock).mockResolvedValue(decodedImage);
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { decodedImage, renderedImage, context, ...createDevicePhotoServices() };
}

test.each([
  ['JPEG', 'jpeg', '\xff\xd8\xff\xe1'],
  ['HEIC', 'jpeg', '\0\0\0\x18ftypheic'],
  ['PNG', 'png', '\x89PNG\r\n\x1a\n'],
  ['WebP', 'png', 'RIFF\0\0\0\0WEBP'],
])(
  'decodePhoto downsamples a %s to format=%s and leaves no file or bitmap',
  async (_name, format, header) => {
    const { photoDecoder, decodedImage, renderedImage, context } = setUpModules(header);
    expect(await photoDecoder.decodePhoto(PICKED_URI, 2048)).toEqual({
      data: 'AAAA',
      mimeType: `image/${format}`,
      width: 800,
      height: 600,
    });
    expect(Image.loadAsync).toHaveBeenCalledWith(
      { uri: PICKED_URI },
      { maxWidth: 2048, maxHeight: 2048 },
    );
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(decodedImage);
    expect(renderedImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format }));
    expect(mockFiles.has(RESULT_URI)).toBe(false);
    for (const { release } of [decodedImage, renderedImage, context])
      expect(release).toHaveBeenCalledTimes(1);
  },
);

test('decodePhoto passes an animated image by URI', async () => {
  await setUpModules('GIF89a', true).photoDecoder.decodePhoto(PICKED_URI, 2048);
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_URI);
});

test('deleteCachedCopies deletes only inside the cache directory', async () => {
  const { photoDecoder } = setUpModules('');
  const originalUri = 'file:///DCIM/photo.jpg';
  mockFiles.set(originalUri, new Uint8Array());
  await photoDecoder.deleteCachedCopies(PICKED_URI);
  await photoDecoder.deleteCachedCopies(originalUri);
  expect([...mockFiles.keys()]).toEqual([originalUri]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

test('start-up removes the copies of an interrupted import, except a pending photo', () => {
  setUpModules('');
  jest.clearAllMocks();
  mockFiles.set(RESULT_URI, new Uint8Array());
  createDevicePhotoServices();
  expect([...mockFiles.keys()]).toEqual([PICKED_URI]);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('createSquareJpeg crops to the region and resizes', async () => {
  const { imageManipulator, context } = setUpModules('');
  const image = { data: 'BBBB', mimeType: 'image/jpeg', width: 1024, height: 1024 } as const;
  await imageManipulator.createSquareJpeg(image, 1024, { left: 10, top: 20, size: 500 });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('data:image/jpeg;base64,BBBB');
  expect(context.crop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 500, height: 500 });
  expect(context.resize).toHaveBeenCalledWith({ width: 1024, height: 1024 });
});

test('createSquareJpeg reduces by at most half per step on Android, and in one step on iOS', async () => {
  const { imageManipulator, context } = setUpModules('');
  await imageManipulator.createSquareJpeg(
    { data: 'BBBB', mimeType: 'image/jpeg', width: 2048, height: 2048 },
    384,
  );
  expect(context.resize.mock.calls.map(([{ width }]) => width)).toEqual(
    Platform.OS === 'android' ? [1024, 512, 384] : [384],
  );
});
