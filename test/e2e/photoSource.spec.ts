import sharp from 'sharp';
import { FACE_GUIDE } from '../../src/constants/limits';
import { validateLayout } from '../../src/core/layout/validation';
import { composePhoto, openDefaultPhoto } from '../support/photoVariants';
import {
  getEditorPhoto,
  getOutline,
  pickPhoto,
  readStoredGroup,
  SEARCHED_CROP_SELECTOR,
} from './support/editor';
import { expect, test } from './support/fixtures';
import {
  getButton,
  openDefaultFaceEditor,
  openPhotoSource,
  tapButton,
  tapOption,
} from './support/flows';
import { getChangedPixelRatio } from './support/pixels';
import { waitForAnimationFrames } from './support/scene';
import { listStoredFiles, readStoredFile, readStoredRecords } from './support/storedState';
import { dragTouch, getPagePoint, pinchTouches } from './support/touch';

test('Acceptance check 2: a denied permission offers Open Settings, and Use Default Face still works', async ({
  page,
}) => {
  await openPhotoSource(page, '/?permissions=denied');
  await tapButton(page, 'Photo Library');
  await expect(page.getByText('does not have permission to open your photos')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await tapButton(page, 'Camera');
  await expect(page.getByText('does not have permission to use the camera')).toBeVisible();

  await tapButton(page, 'Use Default Face');
  await expect(getEditorPhoto(page)).toBeVisible();
});

test('Acceptance check 3: Use Default Face opens the editor on the bundled face and stores a project', async ({
  page,
}) => {
  await openDefaultFaceEditor(page);
  const defaultPhoto = await (await openDefaultPhoto()).toBuffer();
  await expect
    .poll(async () =>
      getChangedPixelRatio(await getEditorPhoto(page).screenshot(), defaultPhoto, { size: 64 }),
    )
    .toBeLessThan(0.08);
  expect(await readStoredRecords(page)).toMatchObject([
    { project: { source: 'default', photoPath: null, status: 'points' } },
  ]);

  await tapButton(page, 'Back');
  await expect(getButton(page, 'Face 1')).toBeVisible();
});

test('the stored photo is what the frame shows after drag, pinch, Rotate and Flip', async ({
  page,
}) => {
  await openPhotoSource(page);
  await pickPhoto(
    page,
    await composePhoto(1200, 900, [{ left: 500, top: 100, size: 640 }]),
    'Camera',
  );
  const frame = page.locator(SEARCHED_CROP_SELECTOR);
  const center = await getPagePoint(frame);
  for (const name of ['Fine-tune', 'Pet or drawing']) {
    await getButton(page, name).evaluate(({ style }) => (style.visibility = 'hidden'));
  }
  const captureFrame = async () => {
    await waitForAnimationFrames(page, 5);
    return frame.screenshot();
  };
  let preview = await captureFrame();
  for (const editCrop of [
    () => pinchTouches(page, center, { radius: 60, scale: 1.8 }),
    () => dragTouch(page, center, { x: center.x + 60, y: center.y + 40 }),
    () => tapButton(page, 'Rotate'),
    () => tapButton(page, 'Flip'),
    () => tapButton(page, 'Zoom out'),
  ]) {
    await editCrop();
    const previousPreview = preview;
    preview = await captureFrame();
    expect(await getChangedPixelRatio(previousPreview, preview, { size: 64 })).toBeGreaterThan(0.1);
  }

  await tapButton(page, 'Use photo');
  await getEditorPhoto(page).waitFor();
  const [{ project }] = await readStoredRecords(page);
  const storedPhoto = await readStoredFile(page, project.photoPath);
  expect(project.source).toBe('camera');
  expect(await sharp(storedPhoto).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1024,
    height: 1024,
  });
  expect(await getChangedPixelRatio(preview, storedPhoto, { size: 64 })).toBeLessThan(0.04);
});

test('the smaller of two faces can be chosen, and a double tap on Use photo stores one valid project', async ({
  page,
}) => {
  const placements = [
    { left: 0, top: 0, size: 800 },
    { left: 820, top: 150, size: 500 },
  ];
  await openPhotoSource(page);
  await pickPhoto(page, await composePhoto(1340, 800, placements));
  await page.getByRole('radio', { name: 'Person 1', checked: true }).waitFor();
  await tapOption(page, 'Person 2');
  await expect(page.getByRole('radio', { name: 'Person 2' })).toBeChecked();
  // The centre of the second placement must be near the centre of the frame.
  const frame = page.locator(SEARCHED_CROP_SELECTOR);
  const measureOffset = async () =>
    Math.abs(
      (await getPagePoint(frame.locator('img'), { x: 1070 / 1340, y: 0.5 })).x -
        (await getPagePoint(frame)).x,
    );
  await expect.poll(measureOffset).toBeLessThan(20);

  await getButton(page, 'Use photo').dblclick();
  await getEditorPhoto(page).waitFor();
  const records = await readStoredRecords(page);
  expect(records).toHaveLength(1);
  expect(validateLayout(records[0].featureGroups)).toEqual([]);
  expect((await readStoredGroup(page, 'eyeL')).centerY).toBeCloseTo(FACE_GUIDE.eyeLineY, 2);
});

test('a 255 px photo is rejected, and a photo without a face reaches the editor', async ({
  page,
}) => {
  await openPhotoSource(page);
  await pickPhoto(page, await composePhoto(255, 400, []));
  await expect(page.getByText('Photo too small')).toBeVisible();
  expect(await listStoredFiles(page)).toEqual([]);

  await tapButton(page, 'Choose another');
  await pickPhoto(page, await composePhoto(256, 256, []));
  await tapButton(page, 'Use photo');
  await getEditorPhoto(page).waitFor();
  await expect(page.getByText('did not find a face')).toBeVisible();
});

test('a dimmed outline is visible on a white picture', async ({ page }) => {
  const create = { width: 300, height: 300, channels: 3, background: 'white' } as const;
  await openPhotoSource(page);
  await pickPhoto(page, await sharp({ create }).jpeg().toBuffer());
  await tapButton(page, 'Use photo');
  await tapOption(page, 'Mouth');
  const clip = await getOutline(page, 'browL').boundingBox();
  const { channels } = await sharp(await page.screenshot({ clip })).stats();
  expect(channels[0].min).toBeLessThan(180);
});

test('Change crop in Edit Points keeps the project and moves its outlines with the face', async ({
  page,
}) => {
  await openPhotoSource(page);
  await pickPhoto(page, await composePhoto(1200, 900, [{ left: 300, top: 100, size: 640 }]));
  await tapButton(page, 'Use photo');
  await getEditorPhoto(page).waitFor();
  const { scale } = await readStoredGroup(page, 'mouth');
  await page.reload();
  for (const name of ['Face 1', 'Change crop', 'Zoom in', 'Use photo']) await tapButton(page, name);
  await getEditorPhoto(page).waitFor();
  expect(await readStoredRecords(page)).toHaveLength(1);
  expect((await readStoredGroup(page, 'mouth')).scale).toBeCloseTo(1.2 * scale, 3);
});
