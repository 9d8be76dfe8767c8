import { expect, type Page } from '@playwright/test';
import { getThumbnailName } from '../../../src/core/projects/thumbnailName';
import { openDefaultFaceEditor, tapButton } from './flows';
import { listStoredFiles, readStoredRecords, writeStoredRecords } from './storedState';

/** Matches the 3D Scene's view once the current head has been drawn. */
export const DRAWN_HEAD_SELECTOR = '[data-testid="scene-head"]:not([aria-busy="true"])';

export function waitForHead(page: Page) {
  return page.locator(DRAWN_HEAD_SELECTOR).waitFor();
}

/** Starts the app and opens the 3D Scene on a new project with the default face. */
export async function openDefaultFaceScene(page: Page, url = '/') {
  await openDefaultFaceEditor(page, url);
  await tapButton(page, 'Next');
  await waitForHead(page);
}

export function waitForAnimationFrames(page: Page, frameCount: number) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Returns a PNG of the scene between the header and the open sheet or the row of shortcuts. */
export async function captureHead(page: Page) {
  await waitForAnimationFrames(page, 4);
  const box = (await page.locator(DRAWN_HEAD_SELECTOR).boundingBox())!;
  const [sheet] = await page.getByRole('group', { name: /^(Animation|Speech|View)$/ }).all();
  const top = box.y + 104;
  const bottom = (sheet ? (await sheet.boundingBox())!.y : box.y + box.height) - 48;
  return page.screenshot({ clip: { ...box, y: top, height: bottom - top } });
}

/** Stops `performance.now`, the scene's clock. Returns a function that advances it in ms. */
export async function freezeSceneClock(page: Page) {
  const clock = await page.evaluateHandle(() => {
    const state = { timeMs: performance.now() };
    performance.now = () => state.timeMs;
    return state;
  });
  return (durationMs: number) =>
    clock.evaluate((state, duration) => void (state.timeMs += duration), durationMs);
}

/** Waits until every stored thumbnail shows its project's current head. */
export async function waitForThumbnails(page: Page) {
  await expect(async () => {
    for (const record of await readStoredRecords(page)) {
      expect(record.project.thumbPath).toContain(getThumbnailName(record));
      expect(await listStoredFiles(page)).toContain(record.project.thumbPath);
    }
  }).toPass({ intervals: [200] });
}

/** Restarts the app and opens its only project with a bundled hairstyle and the sunglasses. */
export async function reopenWithHairAndGlasses(page: Page) {
  await waitForThumbnails(page);
  const [record] = await readStoredRecords(page);
  const project = { ...record.project, glassesOn: true, hairStyleId: 'long' };
  await writeStoredRecords(page, [{ ...record, project }]);
  await page.reload();
  await tapButton(page, project.name);
  await waitForHead(page);
}
