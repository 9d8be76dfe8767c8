import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { EXPORT_FAILURE_MESSAGES } from '../../src/data/export/exportText';
import {
  decodeVideo,
  downloadExport,
  getFrameTimeMs,
  readExportRequest,
  renderReferenceFrames,
} from './support/export';
import { expect, test } from './support/fixtures';
import { getButton, tapButton, tapOption } from './support/flows';
import { getChangedPixelRatio } from './support/pixels';
import { openDefaultFaceScene, waitForAnimationFrames } from './support/scene';
import { listStoredFiles, readStoredRecords } from './support/storedState';
import { installWebGlMonitor, readWebGlReport } from './support/webGlMonitor';

async function expectExportsRemoved(page: Page, expectedStates: string[]) {
  await expect(async () => {
    const [{ exports }] = await readStoredRecords(page);
    expect(exports.map(({ state }) => state).sort()).toEqual(expectedStates);
    expect((await listStoredFiles(page)).filter((path) => path.includes('/exports/'))).toEqual([]);
  }).toPass();
}

test('Acceptance check 11: after a cancelled export, a 5 s video of 720×720 reaches the library', async ({
  page,
}) => {
  await openDefaultFaceScene(page);
  for (const name of ['Video', 'Render', 'Cancel']) await tapButton(page, name);
  await expectExportsRemoved(page, ['cancelled']);

  const { fileName, file } = await downloadExport(page);
  await expect(page.getByText('Saved to your photo library')).toBeVisible();
  const frameIndices = [37, 112];
  const { frames, width, height, durationS } = await decodeVideo(page, file, frameIndices);
  expect([fileName, width, height]).toEqual([expect.stringMatching(/\.mp4$/), 720, 720]);
  expect(Math.abs(durationS - 5)).toBeLessThan(0.1);

  const request = await readExportRequest(page);
  await tapButton(page, 'Make another');
  const references = await renderReferenceFrames(
    page,
    request,
    frameIndices.map((index) => ({ posterMs: getFrameTimeMs(index) })),
  );
  expect(await getChangedPixelRatio(frames[0], frames[1])).toBeGreaterThan(0.03);
  for (const [index, frame] of frames.entries()) {
    expect(await getChangedPixelRatio(frame, references[index])).toBeLessThan(0.005);
  }
  // The frame is upright if the plain backdrop is at its top and the torso at its bottom.
  const levels = await sharp(frames[0]).greyscale().raw().toBuffer();
  expect(Math.abs(levels[360] - levels[0])).toBeLessThan(4);
  expect(Math.abs(levels[715 * 720 + 360] - levels[0])).toBeGreaterThan(4);
  await expectExportsRemoved(page, ['cancelled', 'done']);
});

test('without the library permission, a picture, a GIF and a 3D file can be shared', async ({
  page,
}) => {
  const renderAndShare = async (buttonName: string) => {
    await tapButton(page, buttonName);
    await getButton(page, 'Share').waitFor({ timeout: 0 });
    const { file } = await downloadExport(page, 'Share');
    await tapButton(page, 'Make another');
    return file;
  };
  await openDefaultFaceScene(page, '/?permissions=denied');
  await tapButton(page, 'Video');
  await tapOption(page, 'Picture');
  await tapOption(page, 'Transparent');
  await tapButton(page, 'Render');
  await expect(page.getByText(EXPORT_FAILURE_MESSAGES.permissionDenied)).toBeVisible();
  await expectExportsRemoved(page, ['failed']);

  const picture = sharp(await renderAndShare('Render to share only'));
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1024, height: 1024 });
  expect(String((await picture.metadata()).xmp)).toMatch(/Facelet.*compositeSynthetic/);
  const alpha = await picture.extractChannel('alpha').raw().toBuffer();
  expect([alpha[0], alpha[512 * 1024 + 512]]).toEqual([0, 255]);

  await tapOption(page, 'GIF');
  await tapButton(page, 'Render');
  const gif = await renderAndShare('Render to share only');
  const { delay, ...metadata } = await sharp(gif).metadata();
  expect(metadata).toMatchObject({ format: 'gif', width: 480, height: 480, pages: 75, loop: 0 });
  expect(delay!.reduce((sum, delayMs) => sum + delayMs)).toBe(5000);
  expect(gif.includes('Synthetic media made with Facelet')).toBe(true);
  const laterFrame = await sharp(gif, { page: 19 }).png().toBuffer();
  expect(await getChangedPixelRatio(gif, laterFrame)).toBeGreaterThan(0.02);

  await tapOption(page, '3D file');
  const glb = await renderAndShare('Render');
  expect([glb.toString('ascii', 0, 4), glb.readUInt32LE(8)]).toEqual(['glTF', glb.length]);
});

test('the preview of a greeting equals its file and suits expo-gl, and stickers have an outline', async ({
  page,
}) => {
  await installWebGlMonitor(page);
  await openDefaultFaceScene(page);
  await tapButton(page, 'Video');
  await page.locator('[data-testid="export-preview"]:not([aria-busy="true"])').waitFor();
  for (const name of ['Birthday', 'Male voice', 'Picture', 'Story']) await tapOption(page, name);
  await page.getByLabel('Their name').fill('Zoë 🎂');
  await expect(page.getByLabel('Updating the preview')).toBeHidden();
  await waitForAnimationFrames(page, 10);
  const preview = await page.getByTestId('export-preview').screenshot();

  const { fileName, file } = await downloadExport(page);

  expect(fileName).toMatch(/^Facelet-Face-1-Birthday-\w{8}\.png$/);
  expect(await sharp(file).metadata()).toMatchObject({ width: 720, height: 1280 });
  // The region excludes the preview's rounded corners.
  const region = { left: 0.03, top: 0.06, right: 0.97, bottom: 0.94 };
  expect(await getChangedPixelRatio(preview, file, { size: 48, region })).toBeLessThan(0.03);
  expect((await readWebGlReport(page)).unsupportedCalls).toEqual([]);

  await tapButton(page, 'Make another');
  await tapOption(page, 'Stickers');
  await getButton(page, 'Save all').waitFor({ timeout: 0 });
  await expect(page.getByRole('button', { name: / sticker$/ })).toHaveCount(15);
  const sticker = await sharp((await downloadExport(page, 'Eye roll sticker')).file)
    .raw()
    .toBuffer();
  expect([sticker.length, sticker[3]]).toEqual([4 * 512 * 512, 0]);
  const row = sticker.subarray(4 * 512 * 200);
  const edgeOffset = row.findIndex((value, index) => index % 4 === 3 && value === 255) - 3;
  expect([...row.subarray(edgeOffset, edgeOffset + 16)]).toEqual(Array(16).fill(255));
});
