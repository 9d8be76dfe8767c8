import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Resolves once the button's action has run, which follows the frame with its pressed state. */
export async function tapButton(page: Page, name: string) {
  await getButton(page, name).tap();
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0))),
  );
}

export async function openPhotoSource(page: Page, url = '/') {
  await page.goto(url);
  await tapButton(page, 'New face');
}

/** Starts the app and opens the Feature Editor on a new project with the default face. */
export async function openDefaultFaceEditor(page: Page, url = '/') {
  await openPhotoSource(page, url);
  await tapButton(page, 'Use Default Face');
  await getButton(page, 'Next').waitFor();
}
