import { Directory, Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import type { PickedPhoto } from '../../types/photo';
import type { PickerServices } from '../../types/picker';
import { systemPhotoPicker } from '../photo/systemPhotoPicker';
import { showErrorToast } from '../common/toast';

/** Removes every file that expo-image-picker has cached, except the one at `keptUri`. */
async function removePickerFiles(keptUri: string | undefined): Promise<void> {
  const directory = new Directory(Paths.cache, 'ImagePicker');
  if (!directory.exists) return;
  for (const entry of directory.list()) if (entry.uri !== keptUri) entry.delete();
}

/**
 * The picker's files carry EXIF and GPS data. One remains if the process ended during an import,
 * and on Android the camera's output remains after the pending result has been copied from it.
 */
async function takePendingPhoto(): Promise<PickedPhoto | null> {
  const photo = await systemPhotoPicker.takePendingPhoto();
  await removePickerFiles(photo?.uri).catch(() => undefined);
  return photo;
}

export function createDevicePickerServices(): PickerServices {
  return {
    photoPicker: { ...systemPhotoPicker, takePendingPhoto },
    openSettings: () =>
      Linking.openSettings().catch(() =>
        showErrorToast('Could not open Settings. Open it from your home screen.'),
      ),
  };
}
