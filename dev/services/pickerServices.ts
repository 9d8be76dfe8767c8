import { pickSystemPhoto } from '../../src/services/photo/systemPhotoPicker';
import { showToast } from '../../src/services/common/toast';
import type { PickerServices } from '../../src/types/picker';
import { arePermissionsDenied } from './permissions';

export function createBrowserPickerServices(): PickerServices {
  return {
    photoPicker: {
      takePendingPhoto: async () => null,
      pickPhoto: async (source) =>
        arePermissionsDenied() ? { status: 'denied' } : pickSystemPhoto(source),
    },
    openSettings: async () => showToast('On a phone, this opens Settings.'),
  };
}
