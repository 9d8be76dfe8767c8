import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { IMAGE_HEADER_BYTE_COUNT, selectDecodedMimeType } from '../../core/imageFormat';
import type { DecodedPhoto, PhotoServices } from '../../types/photo';
import { createImageManipulator, encodeManipulatedImage } from '../photo/imageManipulator';
import { removeEntry } from './removeEntry';

/** Ignores a `uri` outside the app's cache directory, which can be the user's original. */
function deleteCacheFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) removeEntry(new File(uri));
}

function readHeader(uri: string): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return handle.readBytes(IMAGE_HEADER_BYTE_COUNT);
  } finally {
    handle.close();
  }
}

/** expo-image downsamples while it decodes; the manipulator alone decodes at full size. */
async function decodePhoto(uri: string, maxSide: number): Promise<DecodedPhoto> {
  const mimeType = selectDecodedMimeType(readHeader(uri));
  const image = await Image.loadAsync({ uri }, { maxWidth: maxSide, maxHeight: maxSide });
  try {
    // On Android a GIF's reference is not a bitmap, and the manipulator rejects it.
    const context = image.isAnimated
      ? ImageManipulator.manipulate(uri).resize({ width: image.width })
      : ImageManipulator.manipulate(image);
    return await encodeManipulatedImage(context, mimeType, deleteCacheFile);
  } finally {
    image.release();
  }
}

async function deleteCachedCopies(uri: string): Promise<void> {
  deleteCacheFile(uri);
  await Image.clearDiskCache();
}

export function createDevicePhotoServices(): PhotoServices {
  // Copies of a photo remain in these caches only if the process ended during an import.
  removeEntry(new Directory(Paths.cache, 'ImageManipulator'));
  void Image.clearDiskCache();
  return {
    photoDecoder: { decodePhoto, deleteCachedCopies },
    // Android resizes with a 2×2 bilinear filter, which aliases beyond a ratio of 2.
    imageManipulator: createImageManipulator(
      deleteCacheFile,
      Platform.OS === 'android' ? 2 : Infinity,
    ),
  };
}
