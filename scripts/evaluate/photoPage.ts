import path from 'node:path';
import type { Browser, JSHandle } from '@playwright/test';
import { build } from 'esbuild';
import type { PhotoServices, PickedPhoto } from '../../src/types/photo';
import { ROOT_DIRECTORY } from '../worker/paths';

export interface PhotoPage extends PhotoServices {
  /** Selects the file in a file input and reports it as the browser's picker does. */
  pickFile(filePath: string): Promise<PickedPhoto>;
  close(): Promise<void>;
}

/** Bundles the dev entry's photo services, resolving Expo's packages as Metro does for the web. */
async function bundlePhotoServices(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'dev/services/photoServices.ts')],
    absWorkingDir: ROOT_DIRECTORY,
    bundle: true,
    write: false,
    globalName: 'photoModule',
    resolveExtensions: ['.web.ts', '.web.tsx', '.web.js', '.ts', '.tsx', '.js'],
    alias: { 'react-native': 'react-native-web', expo: 'expo-modules-core' },
    define: { __DEV__: 'false', 'process.env.EXPO_OS': '"web"' },
  });
  return outputFiles[0].text;
}

/** Runs the browser's photo decoder and expo-image-manipulator in a new page of `browser`. */
export async function openPhotoPage(browser: Browser): Promise<PhotoPage> {
  const page = await browser.newPage();
  await page.setContent('<input type="file">');
  await page.addScriptTag({ content: await bundlePhotoServices() });
  const services: JSHandle<PhotoServices> = await page.evaluateHandle(
    'photoModule.createBrowserPhotoServices()',
  );
  const fileInput = page.locator('input');

  return {
    async pickFile(filePath) {
      await fileInput.setInputFiles(filePath);
      return fileInput.evaluate(async (input: HTMLInputElement) => {
        const [file] = input.files ?? [];
        const image = Object.assign(new Image(), { src: URL.createObjectURL(file) });
        await new Promise((resolve) => (image.onload = image.onerror = resolve));
        const { src: uri, naturalWidth: width, naturalHeight: height } = image;
        return { uri, source: 'library' as const, byteCount: file.size, width, height };
      });
    },
    photoDecoder: {
      decodePhoto: (...args) =>
        services.evaluate(({ photoDecoder }, args) => photoDecoder.decodePhoto(...args), args),
      deleteCachedCopies: (uri) =>
        services.evaluate(({ photoDecoder }, uri) => photoDecoder.deleteCachedCopies(uri), uri),
    },
    imageManipulator: {
      createSquareJpeg: (image, size, region) =>
        services.evaluate(
          ({ imageManipulator }, args) =>
            imageManipulator.createSquareJpeg(args.image, args.size, args.region),
          { image, size, region },
        ),
    },
    close: () => page.close(),
  };
}
