import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { tapButton, tapControl, tapOption } from './support/flows';
import { RENDERED_HAIR_SELECTOR } from './support/hair';
import { decodePixels, getChangedPixelRatio } from './support/pixels';
import {
  captureHead,
  openDefaultFaceScene,
  waitForAnimationFrames,
  waitForHead,
  waitForThumbnails,
} from './support/scene';
import { readStoredFile, readStoredRecords } from './support/storedState';
import { dragTouch, getPagePoint, pinchTouches } from './support/touch';

function getCanvas(page: Page) {
  return page.locator(RENDERED_HAIR_SELECTOR);
}

function getSelectedStyle(page: Page) {
  return page.getByRole('radiogroup', { name: 'Hairstyle' }).getByRole('radio', { checked: true });
}

async function openHairView(page: Page) {
  await waitForHead(page);
  await tapButton(page, 'Hair');
  await getCanvas(page).waitFor();
}

async function readProject(page: Page) {
  return (await readStoredRecords(page))[0].project;
}

async function getBluePixelRatio(image: Buffer) {
  const { data, width, height } = await decodePixels(image);
  return (
    data.filter((blue, index) => index % 3 === 2 && blue > data[index - 2] + 50).length /
    (width * height)
  );
}

test.beforeEach(async ({ page }) => {
  await openDefaultFaceScene(page);
  await openHairView(page);
});

test('Acceptance check 10: a dragged hairstyle is stored and reopens in the same placement', async ({
  page,
}) => {
  const canvas = getCanvas(page);
  await expect(getSelectedStyle(page)).toHaveText('None');
  await tapControl(page.getByText('Crop'));
  await tapOption(page, 'Blue');
  await expect.poll(async () => getBluePixelRatio(await canvas.screenshot())).toBeGreaterThan(0.02);
  const initialImage = await canvas.screenshot();

  const start = await getPagePoint(canvas);
  await dragTouch(page, start, { x: start.x + 30, y: start.y - 30 });
  await pinchTouches(page, start, { radius: 60, scale: 1.5 });
  // Three heads and one overlay: the overlay that the last render replaced is gone.
  await expect(canvas.locator('img')).toHaveCount(4);
  const adjustedImage = await canvas.screenshot();
  expect(await getChangedPixelRatio(initialImage, adjustedImage)).toBeGreaterThan(0.02);

  await tapButton(page, 'Save');
  await waitForHead(page);
  expect(await getBluePixelRatio(await captureHead(page))).toBeGreaterThan(0.02);
  await waitForThumbnails(page);
  const project = await readProject(page);
  expect(project).toMatchObject({ hairStyleId: 'crop', hairColorId: 'blue' });
  expect(project.hairOffsetX).toBeGreaterThan(40);
  expect(project.hairOffsetY).toBeLessThan(-40);
  expect(project.hairScale).toBeGreaterThan(1.05);
  expect(await getBluePixelRatio(await readStoredFile(page, project.thumbPath))).toBeGreaterThan(
    0.02,
  );

  await openHairView(page);
  await expect(getSelectedStyle(page)).toHaveText('Crop');
  await expect
    .poll(async () => getChangedPixelRatio(adjustedImage, await canvas.screenshot()))
    .toBeLessThan(0.001);
});

test('buttons replace every gesture, Back discards changes and None restores own hair', async ({
  page,
}) => {
  for (const label of [
    'Next style',
    'Next style',
    'Fine-tune',
    'Move right',
    'Reset position and size',
    'Move up',
    'Move up',
    'Larger',
    'Save',
  ]) {
    await tapButton(page, label);
  }
  await openHairView(page);
  const expected = { hairStyleId: 'buzz', hairOffsetX: 0, hairOffsetY: -12, hairScale: 1.1 };
  expect(await readProject(page)).toMatchObject(expected);

  const start = await getPagePoint(page.getByText('Crop'));
  // A touch that rests before its release starts no fling, during which Chromium ignores a tap.
  await dragTouch(
    page,
    start,
    { x: start.x - 200, y: start.y },
    { beforeRelease: () => waitForAnimationFrames(page, 12) },
  );
  await expect(getSelectedStyle(page)).toHaveText(/^(?!Buzz|None)/);
  await tapButton(page, 'Back');
  await openHairView(page);
  expect(await readProject(page)).toMatchObject(expected);
  await expect(getSelectedStyle(page)).toHaveText('Buzz');

  await tapButton(page, 'Previous style');
  await tapButton(page, 'Previous style');
  await tapButton(page, 'Save');
  await expect
    .poll(() => readProject(page))
    .toMatchObject({ hairStyleId: null, hairOffsetY: 0, hairScale: 1 });
});

test('own hair is dyed, holding shows the original, and Before and after shares both', async ({
  page,
}) => {
  const canvas = getCanvas(page);
  const measureBlue = async () => getBluePixelRatio(await canvas.screenshot());
  const originalRatio = await measureBlue();
  await tapOption(page, 'Blue');
  await expect.poll(measureBlue).toBeGreaterThan(originalRatio + 0.01);

  const center = await getPagePoint(canvas);
  await dragTouch(page, center, center, {
    beforeRelease: () => expect.poll(measureBlue).toBeCloseTo(originalRatio, 2),
  });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Before and after'),
  ]);
  const picture = sharp(await download.path());
  const { width, height } = await picture.metadata();
  const [before, after] = await Promise.all(
    [0, width / 2].map(async (left) =>
      getBluePixelRatio(
        await picture
          .clone()
          .extract({ left, top: 0, width: width / 2, height })
          .toBuffer(),
      ),
    ),
  );
  expect(after).toBeGreaterThan(before + 0.01);

  await tapButton(page, 'Save');
  await expect
    .poll(() => readProject(page))
    .toMatchObject({ hairStyleId: null, hairDyeId: 'blue' });
});
