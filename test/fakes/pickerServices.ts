import type { PickerServices } from '../../src/types/picker';

/** Every pick succeeds; a test overrides a result with `jest.mocked`. */
export function createFakePickerServices(): PickerServices {
  return {
    photoPicker: {
      pickPhoto: jest.fn(async (source) => ({
        status: 'picked' as const,
        photo: {
          uri: 'file:///cache/picked.jpg',
          source,
          byteCount: 250_000,
          width: 1200,
          height: 1600,
        },
      })),
      takePendingPhoto: jest.fn(async () => null),
    },
    openSettings: jest.fn(async () => undefined),
  };
}
