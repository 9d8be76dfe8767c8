import { decodePixels, getChangedPixelRatio } from './support/pixels';
import { expect, test } from './support/fixtures';
import { getButton, tapButton, tapOption } from './support/flows';
import { captureHead, freezeSceneClock, openDefaultFaceScene, waitForHead } from './support/scene';
import { listStoredFiles, readStoredRecords } from './support/storedState';
import { doubleTapPoint, dragTouch, getPagePoint, pinchTouches } from './support/touch';

const IMAGE_LEFT = { region: { left: 0, top: 0, right: 0.48, bottom: 1 } };
const IMAGE_RIGHT = { region: { left: 0.52, top: 0, right: 1, bottom: 1 } };

/** Returns the fraction of pixels that have the hue of skin, which no interface colour has. */
async function getSkinRatio(image: Buffer) {
  const { data, width, height } = await decodePixels(image);
  let skinCount = 0;
  for (let offset = 0; offset < data.length; offset += 3) {
    if (data[offset] > data[offset + 2] + 15) skinCount += 1;
  }
  return skinCount / (width * height);
}

test.beforeEach(({ page }) => openDefaultFaceScene(page));

test('Acceptance check 6: Next shows the textured head and stores the model', async ({ page }) => {
  const frontImage = await captureHead(page);
  const frontSkinRatio = await getSkinRatio(frontImage);
  expect(frontSkinRatio).toBeGreaterThan(0.15);

  const [{ project, faceModel }] = await readStoredRecords(page);
  expect(project.status).toBe('model');
  expect(await listStoredFiles(page)).toEqual(
    expect.arrayContaining([faceModel.meshPath, faceModel.texturePath]),
  );

  const center = await getPagePoint(page.getByTestId('scene-head'));
  const dragRight = () =>
    dragTouch(page, { x: 20, y: center.y }, { x: 370, y: center.y }, { stepCount: 5 });

  await test.step('a pinch zooms out to 0.6×', async () => {
    await pinchTouches(page, center, { radius: 150, scale: 0.15, stepCount: 6 });
    const areaRatio = (await getSkinRatio(await captureHead(page))) / frontSkinRatio;
    expect(Math.sqrt(areaRatio)).toBeCloseTo(0.6, 1);
  });

  await test.step('a drag orbits up to a limit', async () => {
    const zoomedImage = await captureHead(page);
    await dragRight();
    const profileImage = await captureHead(page);
    expect(await getChangedPixelRatio(zoomedImage, profileImage)).toBeGreaterThan(0.02);
    await dragRight();
    expect(await getChangedPixelRatio(profileImage, await captureHead(page))).toBe(0);
  });

  await test.step('a double tap resets the view', async () => {
    await doubleTapPoint(page, center);
    await expect
      .poll(async () => getChangedPixelRatio(frontImage, await captureHead(page)))
      .toBe(0);
  });

  await test.step('buttons orbit and reset the view', async () => {
    await tapButton(page, 'View');
    await tapButton(page, 'Reset view');
    const initialImage = await captureHead(page);
    await tapButton(page, 'Left');
    expect(await getChangedPixelRatio(initialImage, await captureHead(page))).toBeGreaterThan(0.02);
    await tapButton(page, 'Reset view');
    expect(await getChangedPixelRatio(initialImage, await captureHead(page))).toBe(0);
  });
});

test('Acceptance check 7: the sunglasses survive closing the app at once', async ({ page }) => {
  const bareImage = await captureHead(page);
  await tapButton(page, 'Glasses');
  await page.reload();

  await tapButton(page, 'Face 1');
  await waitForHead(page);
  expect((await readStoredRecords(page))[0].project.glassesOn).toBe(true);
  await expect(getButton(page, 'Glasses')).toHaveAttribute('aria-pressed', 'true');
  expect(await getChangedPixelRatio(bareImage, await captureHead(page))).toBeGreaterThan(0.02);

  await tapButton(page, 'Glasses');
  await expect.poll(async () => getChangedPixelRatio(bareImage, await captureHead(page))).toBe(0);
  expect((await readStoredRecords(page))[0].project.glassesOn).toBe(false);
});

test('Acceptance check 8: Surprise blends in, holds and returns to neutral', async ({ page }) => {
  await tapButton(page, 'Animation');
  await getButton(page, 'Surprise').tap({ trial: true });
  const neutralImage = await captureHead(page);
  const advanceClock = await freezeSceneClock(page);
  const measureChangeAfter = async (durationMs: number) => {
    await advanceClock(durationMs);
    return getChangedPixelRatio(neutralImage, await captureHead(page));
  };

  await tapButton(page, 'Surprise');
  const blendChange = await measureChangeAfter(200);
  const holdChange = await measureChangeAfter(201);
  expect(blendChange).toBeGreaterThan(0.005);
  expect(holdChange).toBeGreaterThan(1.2 * blendChange);
  expect(await measureChangeAfter(1498)).toBe(holdChange);
  expect(await measureChangeAfter(201)).toBeCloseTo(blendChange, 3);
  expect(await measureChangeAfter(201)).toBe(0);

  await test.step('Loop repeats it until Stop', async () => {
    await tapOption(page, 'Loop', 'switch');
    await tapButton(page, 'Surprise');
    expect(await measureChangeAfter(3 * 2300 + 1000)).toBe(holdChange);
    await tapButton(page, 'Stop');
    expect(await measureChangeAfter(2300)).toBe(0);
  });
});

test('a reaction plays to its end, and the head turns to a held finger', async ({ page }) => {
  await tapButton(page, 'Animation');
  await tapOption(page, 'Reactions');
  await getButton(page, 'Tongue out').tap({ trial: true });
  const neutralImage = await captureHead(page);
  const advanceClock = await freezeSceneClock(page);
  const measureChangeAfter = async (durationMs: number) => {
    await advanceClock(durationMs);
    return getChangedPixelRatio(neutralImage, await captureHead(page));
  };

  await tapButton(page, 'Tongue out');
  expect(await measureChangeAfter(750)).toBeGreaterThan(0.01);
  expect(await measureChangeAfter(3000)).toBe(0);

  const corner = await getPagePoint(page.getByTestId('scene-head'), { x: 0.08, y: 0.2 });
  await dragTouch(page, corner, corner, {
    stepCount: 1,
    beforeRelease: () => expect.poll(() => measureChangeAfter(700)).toBeGreaterThan(0.01),
  });
  await expect.poll(() => measureChangeAfter(700)).toBe(0);
});

test('Eyes winks each eye, and a second tap stops Switch', async ({ page }) => {
  const neutralImage = await captureHead(page);
  const advanceClock = await freezeSceneClock(page);
  const listChangedSidesAfter = async (durationMs: number) => {
    await advanceClock(durationMs);
    const image = await captureHead(page);
    return {
      imageLeft: (await getChangedPixelRatio(neutralImage, image, IMAGE_LEFT)) > 0.001,
      imageRight: (await getChangedPixelRatio(neutralImage, image, IMAGE_RIGHT)) > 0.001,
    };
  };

  await tapButton(page, 'Eyes');
  expect(await listChangedSidesAfter(150)).toEqual({ imageLeft: false, imageRight: true });

  await advanceClock(1000);
  const eyesPoint = await getPagePoint(getButton(page, 'Eyes'));
  // A page timer that starts later and is longer fires after the long-press timer under any load.
  const beforeRelease = () =>
    page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 900)));
  await dragTouch(page, eyesPoint, eyesPoint, { stepCount: 1, beforeRelease });
  expect(await listChangedSidesAfter(150)).toEqual({ imageLeft: true, imageRight: false });

  await advanceClock(1000);
  await tapButton(page, 'Wink right eye');
  expect(await listChangedSidesAfter(150)).toEqual({ imageLeft: true, imageRight: false });

  await tapButton(page, 'Switch');
  expect(await listChangedSidesAfter(250)).toEqual({ imageLeft: true, imageRight: true });
  await tapButton(page, 'Switch');
  expect(await listChangedSidesAfter(251)).toEqual({ imageLeft: false, imageRight: false });
});
