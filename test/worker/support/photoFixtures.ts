import { writeFileSync } from 'node:fs';
import { importFile, type ImportedFile } from '../../../scripts/evaluate/importFile';
import { openPhotoPage, type PhotoPage } from '../../../scripts/evaluate/photoPage';
import { test as baseTest } from './fixtures';

interface PhotoFixtures {
  /** Imports `file` with the browser's photo services and the real worker. */
  importPhoto(file: Buffer, fileName?: string): Promise<ImportedFile>;
}

export const test = baseTest.extend<PhotoFixtures, { photoPage: PhotoPage }>({
  photoPage: [
    async ({ browser }, provide) => {
      const photoPage = await openPhotoPage(browser);
      await provide(photoPage);
      await photoPage.close();
    },
    { scope: 'worker' },
  ],
  async importPhoto({ photoPage, mediaWorker }, provide, testInfo) {
    await provide((file, fileName = 'photo.jpg') => {
      const filePath = testInfo.outputPath(fileName);
      writeFileSync(filePath, file);
      return importFile({ ...photoPage, mediaWorker }, filePath);
    });
  },
});
