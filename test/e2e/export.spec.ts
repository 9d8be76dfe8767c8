import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { computePose } from '../../src/core/animation/computePose';
import { EXPORT_FAILURE_MESSAGES } from '../../src/data/exportText';
import {
  decodeVideo,
  downloadExport,
  getFrameTimeMs,
  readExportTimeline,
  renderReferenceFrames,
} from './support/export';
import { expect, test } from './support/fixtures';
import { getButton, tapButton } from './support/flows';
import { getChangedPixelRatio } from './support/pixels';
import { openDefaultFaceScene } from './support/scene';
import { listStoredFiles, readStoredRecords } from './support/storedState';

const selectFormat = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).tap();

async function expectExportsRemoved(page: Page, expectedStates: string[]) {
  await expect(async () => {
    const [{ exports }] = await readStoredRecords(page);
    expect(exports.map(({ state }) => state).sort()).toEqual(expectedStates);
    expect(
      (await listStoredFiles(page)).filter((path) => /\.(mp4|gif|png|glb)$/.test(path)),
    ).toEqual([]);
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

  const timeline = await readExportTimeline(page);
  await tapButton(page, 'Make another');
  const poses = frameIndices.map((index) => computePose(timeline, getFrameTimeMs(index)));
  const references = await renderReferenceFrames(page, poses);
  expect(await getChangedPixelRatio(frames[0], frames[1])).toBeGreaterThan(0.03);
  for (const [index, frame] of frames.entries()) {
    expect(await getChangedPixelRatio(frame, references[index])).toBeLessThan(0.005);
  }
  // The default face is upright if its dark hair is at the top and its light neck at the bottom.
  const centerColumn = await sharp(frames[0])
    .extract({ left: 360, top: 0, width: 1, height })
    .greyscale()
    .raw()
    .toBuffer();
  expect(centerColumn[110] + 40).toBeLessThan(centerColumn[610]);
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
  await selectFormat(page, 'Picture');
  await page.getByRole('checkbox', { name: 'Transparent background' }).tap();
  await tapButton(page, 'Render');
  await expect(page.getByText(EXPORT_FAILURE_MESSAGES.permissionDenied)).toBeVisible();
  await expectExportsRemoved(page, ['failed']);

  const picture = sharp(await renderAndShare('Render to share only'));
  expect(await picture.metadata()).toMatchObject({ format: 'png', width: 1024, height: 1024 });
  const alpha = await picture.extractChannel('alpha').raw().toBuffer();
  expect([alpha[0], alpha[512 * 1024 + 512]]).toEqual([0, 255]);

  await selectFormat(page, 'GIF');
  await tapButton(page, 'Render');
  const gif = await renderAndShare('Render to share only');
  const { delay, ...metadata } = await sharp(gif).metadata();
  expect(metadata).toMatchObject({ format: 'gif', width: 480, height: 480, pages: 75, loop: 0 });
  expect(delay!.reduce((sum, delayMs) => sum + delayMs)).toBe(5000);
  const laterFrame = await sharp(gif, { page: 19 }).png().toBuffer();
  expect(await getChangedPixelRatio(gif, laterFrame)).toBeGreaterThan(0.02);

  await selectFormat(page, '3D file');
  const glb = await renderAndShare('Render');
  expect([glb.toString('ascii', 0, 4), glb.readUInt32LE(8)]).toEqual(['glTF', glb.length]);
});
