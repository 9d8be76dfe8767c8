import type { Page } from '@playwright/test';
import { openDefaultFaceEditor, tapButton } from './flows';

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
  await waitForAnimationFrames(page, 3);
  const box = await page.locator(DRAWN_HEAD_SELECTOR).boundingBox();
  const [sheet] = await page.getByRole('group', { name: /^(Animation|Speech|View)$/ }).all();
  const top = box.y + 60;
  const bottom = sheet ? (await sheet.boundingBox()).y : box.y + box.height - 48;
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
