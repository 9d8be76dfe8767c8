import { systemPhotoPicker } from '../../src/services/photo/systemPhotoPicker';
import { showToast } from '../../src/services/common/toast';
import type { PickerServices } from '../../src/types/picker';
import { arePermissionsDenied } from './permissions';

export function createBrowserPickerServices(): PickerServices {
  return {
    photoPicker: {
      ...systemPhotoPicker,
      pickPhoto: async (source) =>
        arePermissionsDenied() ? { status: 'denied' } : systemPhotoPicker.pickPhoto(source),
    },
    openSettings: async () => showToast('On a phone, this opens Settings.'),
  };
}
