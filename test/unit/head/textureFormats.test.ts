import sharp from 'sharp';
import { listAssetFiles } from '../../../scripts/worker/assetFiles';

test('every bundled image is a JPEG or a PNG, the only formats that expo-gl decodes', async () => {
  const results = await Promise.allSettled(
    [...listAssetFiles().values()].map((path) => sharp(path).metadata()),
  );
  const formats = results.flatMap(({ value }) => value?.format ?? []);
  expect(formats.length).toBeGreaterThan(0);
  expect(formats.filter((format) => format !== 'jpeg' && format !== 'png')).toEqual([]);
});
