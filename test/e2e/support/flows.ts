import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string) {
  return getButton(page, name).tap();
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
