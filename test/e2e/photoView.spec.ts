import sharp from 'sharp';
import { CHARACTER_PICTURE_SIZE, CHARACTER_TAPS, drawCharacter } from '../support/characterPicture';
import { pickPhoto } from './support/editor';
import { expect, test } from './support/fixtures';
import { openPhotoSource, tapButton } from './support/flows';
import { getChangedPixelRatio } from './support/pixels';
import { captureHead, DRAWN_HEAD_SELECTOR, waitForHead, waitForThumbnails } from './support/scene';
import { readStoredRecords } from './support/storedState';
import { getPagePoint, pinchTouches } from './support/touch';

test('three taps open a drawing in Photo view, whose framing is saved, and Switch returns to 3D', async ({
  page,
}) => {
  await openPhotoSource(page);
  await pickPhoto(page, await sharp(drawCharacter()).jpeg().toBuffer());
  await page.getByText(/No face was found|in profile/).waitFor();
  await tapButton(page, 'Pet or drawing');
  await page.getByText('Tap the middle of one eye.').waitFor();
  const { width, height } = CHARACTER_PICTURE_SIZE;
  for (const { x, y } of Object.values(CHARACTER_TAPS)) {
    const point = await getPagePoint(page.getByRole('img', { name: 'Photo to crop' }), {
      x: 0.5 + (x - width / 2) / height,
      y: y / height,
    });
    await page.touchscreen.tap(point.x, point.y);
  }
  await page.getByText(/Eyes and mouth marked/).waitFor();
  await tapButton(page, 'Use photo');
  await tapButton(page, 'Next');
  await waitForHead(page);
  await expect(page.getByRole('radio', { name: 'Photo' })).toBeChecked();

  const initialImage = await captureHead(page);
  await pinchTouches(page, await getPagePoint(page.locator(DRAWN_HEAD_SELECTOR)), { scale: 2.5 });
  await expect
    .poll(async () => (await readStoredRecords(page))[0].project.photoFraming.zoom)
    .toBeGreaterThan(1.1);
  expect(await getChangedPixelRatio(initialImage, await captureHead(page))).toBeGreaterThan(0.05);
  await waitForThumbnails(page);

  await tapButton(page, 'Switch');
  await expect(page.getByRole('radio', { name: '3D' })).toBeChecked();
  await waitForHead(page);
});
