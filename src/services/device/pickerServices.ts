import { reloadAppAsync } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import type { PickedPhoto } from '../../types/photo';
import type { PhotoSource, PickerServices, PickResult } from '../../types/picker';
import { logError, logRejection } from '../common/logger';
import { showErrorToast } from '../common/toast';
import { pickSystemPhoto } from '../photo/systemPhotoPicker';
import { removeEntry } from './removeEntry';

/** expo-image-picker's files. They carry EXIF and GPS data, so none outlives the next start. */
const getPickerDirectory = (): Directory => new Directory(Paths.cache, 'ImagePicker');
/** Exists from the launch of the camera until its result is delivered or recovered. */
const getCameraMarker = (): File => new File(Paths.cache, 'camera-open');
const getRecoveredPhoto = (): File => new File(Paths.cache, 'recovered-photo.jpg');

async function setCameraMarker(isOpen: boolean): Promise<void> {
  if (isOpen) getCameraMarker().create({ overwrite: true });
  else removeEntry(getCameraMarker());
}

/** The camera's output is the newest of the picker's files, and is empty if no photo was taken. */
async function moveCameraOutput(): Promise<void> {
  const directory = getPickerDirectory();
  const newestFile = (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File)
    .sort((first, second) => (first.modificationTime ?? 0) - (second.modificationTime ?? 0))
    .at(-1);
  if (!newestFile || newestFile.size === 0) return;
  removeEntry(getRecoveredPhoto());
  await newestFile.move(getRecoveredPhoto());
}

export function createDevicePickerServices(): PickerServices {
  let isPickPending = false;

  async function pickPhoto(source: PhotoSource): Promise<PickResult> {
    isPickPending = true;
    await logRejection('setCameraMarker', setCameraMarker(source === 'camera'));
    const result = await pickSystemPhoto(source);
    await logRejection('setCameraMarker', setCameraMarker(false));
    isPickPending = false;
    return result;
  }

  /** `getPendingResultAsync` is of no use: a recreated activity has lost the keys of its launch. */
  async function recoverCameraPhoto(): Promise<PickedPhoto | null> {
    const wasCameraOpen = getCameraMarker().exists;
    if (wasCameraOpen) await moveCameraOutput();
    else removeEntry(getRecoveredPhoto());
    if (isPickPending) {
      // Only the activity was destroyed. The native module's `isPickerOpen` then stays true and
      // cancels every later pick, until a reload recreates the module and runs this function again.
      await reloadAppAsync('expo-image-picker lost its activity');
      return null;
    }
    await setCameraMarker(false);
    removeEntry(getPickerDirectory());
    const { exists, uri, size } = getRecoveredPhoto();
    return exists ? { uri, source: 'camera', byteCount: size, width: 0, height: 0 } : null;
  }

  return {
    photoPicker: {
      pickPhoto,
      takePendingPhoto: () =>
        recoverCameraPhoto().catch((error: unknown) => {
          logError('recoverCameraPhoto', error);
          return null;
        }),
    },
    openSettings: () =>
      Linking.openSettings().catch((error: unknown) => {
        logError('openSettings', error);
        showErrorToast('Could not open Settings. Open it from your home screen.');
      }),
  };
}
