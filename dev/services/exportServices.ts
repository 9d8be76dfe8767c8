import type { ExportedFile, ExportServices } from '../../src/types/export';
import { arePermissionsDenied } from './permissions';

async function downloadFile({ uri, fileName }: ExportedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

/** A download stands in for both the photo library and the share sheet. */
export function createBrowserExportServices(): ExportServices {
  return {
    photoLibrary: {
      requestPermission: async () => !arePermissionsDenied(),
      saveFile: downloadFile,
    },
    shareFile: downloadFile,
  };
}
