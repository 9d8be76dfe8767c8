import * as Linking from 'expo-linking';
import type { PickerServices } from '../../types/picker';
import { systemPhotoPicker } from '../systemPhotoPicker';
import { showErrorToast } from '../toast';

export function createDevicePickerServices(): PickerServices {
  return {
    photoPicker: systemPhotoPicker,
    openSettings: () =>
      Linking.openSettings().catch(() =>
        showErrorToast('Could not open Settings. Open it from your home screen.'),
      ),
  };
}
