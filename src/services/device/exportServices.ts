import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { ExportServices } from '../../types/export';

export function createDeviceExportServices(): ExportServices {
  return {
    photoLibrary: {
      // Write-only, and no granular permissions, which on Android grant read access.
      requestPermission: async () => (await requestPermissionsAsync(true, [])).granted,
      // Naming an album would require read access on iOS.
      saveFile: async ({ uri }) => void (await Asset.create(uri)),
    },
    shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
  };
}
