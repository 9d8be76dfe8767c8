import { colors, MAX_FONT_SCALE } from '../../src/constants/theme';
import { FEATURE_GROUP_IDS } from '../../src/types/layout';
import {
  getEditorPhoto,
  getOutline,
  getOutlineCenter,
  readStoredGroup,
  tapOutline,
} from './support/editor';
import { expect, test } from './support/fixtures';
import { getButton, openDefaultFaceEditor, tapButton, tapOption } from './support/flows';
import { countReactCommits, installReactCommitCounter } from './support/reactCommits';
import { waitForAnimationFrames } from './support/scene';
import { readStoredRecords } from './support/storedState';
import { dragTouch, getPagePoint, pinchTouches } from './support/touch';

test.beforeEach(async ({ page }) => {
  await installReactCommitCounter(page);
  await openDefaultFaceEditor(page);
  await getOutline(page, 'mouth').waitFor();
  await waitForAnimationFrames(page, 5);
});

test('Acceptance check 4: only the tapped mouth is highlighted, and a pinch stops at scale 2', async ({
  page,
}) => {
  await tapOutline(page, 'mouth');
  await expect(getOutline(page, 'mouth')).toHaveAttribute('stroke', colors.lightAccent);
  for (const groupId of FEATURE_GROUP_IDS.filter((id) => id !== 'mouth')) {
    await expect(getOutline(page, groupId)).toHaveAttribute('stroke-opacity', '0.6');
  }
  const initialBox = await getOutline(page, 'mouth').boundingBox();
  const [initialMouth, initialNose] = [
    await readStoredGroup(page, 'mouth'),
    await readStoredGroup(page, 'nose'),
  ];

  await pinchTouches(page, await getOutlineCenter(page, 'mouth'), { scale: 5 });

  await expect.poll(() => readStoredGroup(page, 'mouth')).toMatchObject({ scale: 2 });
  const box = await getOutline(page, 'mouth').boundingBox();
  expect(box.width / initialBox.width).toBeGreaterThan(1.85 / initialMouth.scale);
  expect(await readStoredGroup(page, 'nose')).toEqual(initialNose);

  await getEditorPhoto(page).tap({ position: { x: 20, y: 20 } });
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('Acceptance check 5: eyes dragged together turn red, and no model is generated', async ({
  page,
}) => {
  await dragTouch(page, await getOutlineCenter(page, 'eyeR'), await getOutlineCenter(page, 'eyeL'));
  await tapButton(page, 'Next');

  await expect(page.getByText('The eyes are too close')).toBeVisible();
  await expect(getOutline(page, 'eyeL')).toHaveAttribute('stroke', colors.error);
  await expect(getOutline(page, 'eyeR')).toHaveAttribute('stroke', colors.error);
  await expect(getOutline(page, 'nose')).toHaveAttribute('stroke', colors.text);
  await expect.poll(async () => (await readStoredGroup(page, 'eyeR')).centerX).toBeGreaterThan(0.5);
  expect(await readStoredRecords(page)).toMatchObject([
    { faceModel: null, project: { status: 'points' } },
  ]);

  await tapButton(page, 'Reset all');
  await expect(getOutline(page, 'eyeR')).toHaveAttribute('stroke', colors.text);
});

test('a two-finger gesture anywhere rotates the selection up to 30 degrees in one undo step', async ({
  page,
}) => {
  const outline = getOutline(page, 'browL');
  const initialPath = await outline.getAttribute('d');
  await tapOutline(page, 'browL');
  await pinchTouches(page, await getOutlineCenter(page, 'mouth'), {
    radius: 40,
    scale: 2,
    rotation: 80,
  });
  await expect.poll(() => readStoredGroup(page, 'browL')).toMatchObject({ rotation: 30 });

  await tapButton(page, 'Reset group');
  await expect(outline).toHaveAttribute('d', initialPath);
  await tapButton(page, 'Undo');
  await expect(outline).not.toHaveAttribute('d', initialPath);
  await tapButton(page, 'Undo');
  await expect(outline).toHaveAttribute('d', initialPath);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a drag moves the outline and shows the magnifier without a React render', async ({
  page,
}) => {
  await tapOutline(page, 'nose');
  await waitForAnimationFrames(page, 10);
  const start = await getOutlineCenter(page, 'nose');
  const magnifier = page.getByTestId('magnifier');
  let drag;
  const commitCount = await countReactCommits(
    page,
    () =>
      new Promise((resolve, reject) => {
        drag = dragTouch(
          page,
          start,
          { x: start.x + 60, y: start.y },
          {
            stepCount: 30,
            async beforeRelease() {
              resolve();
              await expect(magnifier).toHaveCSS('opacity', '1');
              expect((await getOutlineCenter(page, 'nose')).x - start.x).toBeGreaterThan(35);
            },
          },
        );
        drag.catch(reject);
      }),
  );
  await drag;
  expect(commitCount).toBe(0);
  await expect(magnifier).toHaveCSS('opacity', '0');
});

test('fine-tuning zooms into a group and drags a single point', async ({ page }) => {
  const initialPoints = (await readStoredGroup(page, 'mouth')).points;
  await tapOutline(page, 'mouth');
  await tapButton(page, 'Fine-tune');
  await expect
    .poll(async () => (await getOutline(page, 'mouth').boundingBox()).width)
    .toBeGreaterThan(200);

  const handle = await getPagePoint(getOutline(page, 'mouth'), { x: 0.5, y: 1 });
  await dragTouch(page, handle, { x: handle.x, y: handle.y + 50 });
  await expect(page.getByText('Dot 9 of 13')).toBeVisible();
  await expect
    .poll(async () => (await readStoredGroup(page, 'mouth')).points[8].y - initialPoints[8].y)
    .toBeGreaterThan(0.01);
  expect((await readStoredGroup(page, 'mouth')).points.toSpliced(8, 1)).toEqual(
    initialPoints.toSpliced(8, 1),
  );

  await tapButton(page, 'Back');
  await expect(getButton(page, 'Face 1')).toBeVisible();
});

test('the buttons replace every gesture and correct hasOpenMouth', async ({ page }) => {
  const initial = await readStoredGroup(page, 'mouth');
  await tapOption(page, 'Mouth');
  for (const name of ['Larger', 'Rotate right', 'Move right', 'Move up'])
    await tapButton(page, name);
  await expect
    .poll(() => readStoredGroup(page, 'mouth'))
    .toMatchObject({
      scale: expect.closeTo(initial.scale * 1.04, 4),
      rotation: expect.closeTo(initial.rotation + 2, 4),
      centerX: expect.closeTo(initial.centerX + 0.005, 4),
      centerY: expect.closeTo(initial.centerY - 0.005, 4),
    });

  await tapOption(page, 'Open mouth', 'checkbox');
  await tapButton(page, 'Back');
  await expect.poll(() => readStoredRecords(page)).toMatchObject([{ hasOpenMouth: true }]);
});

test('the title is not truncated at the maximum font scale', async ({ page }) => {
  const title = page.getByRole('heading', { name: /outlines/ });
  for (const viewport of [
    { width: 360, height: 800 },
    { width: 320, height: 568 },
  ]) {
    await page.setViewportSize(viewport);
    await waitForAnimationFrames(page, 5);
    const widthRatio = await title.evaluate((element) => {
      const range = new Range();
      range.selectNodeContents(element);
      return element.clientWidth / range.getBoundingClientRect().width;
    });
    expect(widthRatio).toBeGreaterThanOrEqual(MAX_FONT_SCALE);
  }
});
