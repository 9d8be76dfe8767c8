import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { tapButton, tapOption } from './support/flows';
import { getChangedPixelRatio } from './support/pixels';
import { captureHead, openDefaultFaceScene, waitForHead, waitForThumbnails } from './support/scene';
import { readStoredRecords, writeStoredRecords } from './support/storedState';
import { dragTouch } from './support/touch';

/** Drags a slider from its left end to its middle. */
async function dragSliderToMiddle(page: Page, name: string) {
  const slider = page.getByRole('slider', { name });
  await slider.tap({ trial: true });
  const { x, y, width, height } = (await slider.boundingBox())!;
  await dragTouch(page, { x: x + 10, y: y + height / 2 }, { x: x + width / 2, y: y + height / 2 });
}

test('accessories, a blend and a funny face apply without a regeneration, and survive a restart', async ({
  page,
}) => {
  await openDefaultFaceScene(page);
  await waitForThumbnails(page);
  const [friend] = await readStoredRecords(page);
  await writeStoredRecords(page, [
    { ...friend, project: { ...friend.project, hairStyleId: 'bald' } },
  ]);
  await openDefaultFaceScene(page);
  const readRecord = async () =>
    (await readStoredRecords(page)).find(({ project }) => project.name === 'Face 2');
  const { faceModel } = await readRecord();
  const plainImage = await captureHead(page);

  await tapButton(page, 'Switch');
  await tapOption(page, 'Face 1');
  await waitForHead(page);
  await dragSliderToMiddle(page, 'Blend');
  await tapButton(page, 'Close');
  await expect(page.getByRole('slider')).toBeHidden();
  expect(await getChangedPixelRatio(plainImage, await captureHead(page))).toBeGreaterThan(0.01);

  await tapButton(page, 'Funny face');
  await tapOption(page, 'Alien');
  await dragSliderToMiddle(page, 'Strength');
  await tapButton(page, 'Close');
  await tapButton(page, 'Glasses');
  await tapOption(page, 'Hearts', 'checkbox');
  await tapOption(page, 'Crown', 'checkbox');
  await expect.poll(readRecord).toMatchObject({
    faceModel,
    project: {
      glassesId: 'hearts',
      hatId: 'crown',
      funnyFaceId: 'alien',
      funnyFaceStrength: expect.closeTo(0.5, 1),
      friendId: friend.project.id,
      switchBlend: expect.closeTo(0.5, 1),
    },
  });
  const styledImage = await captureHead(page);

  await page.reload();
  await tapButton(page, 'Face 2');
  await waitForHead(page);
  expect(await getChangedPixelRatio(styledImage, await captureHead(page))).toBeLessThan(0.001);
});
