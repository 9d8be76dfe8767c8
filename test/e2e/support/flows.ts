import type { Locator, Page } from '@playwright/test';
import { DOUBLE_TAP } from '../../../src/constants/limits';
import { getPagePoint } from './touch';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

const lastTaps = new WeakMap<Page, { x: number; y: number; timeMs: number }>();

/** Taps `control` as a separate action: late enough not to form a double tap with the last one. */
export async function tapControl(control: Locator) {
  const page = control.page();
  await control.scrollIntoViewIfNeeded();
  const { x, y } = await getPagePoint(control);
  const lastTap = lastTaps.get(page);
  if (lastTap && Math.hypot(x - lastTap.x, y - lastTap.y) < 2 * DOUBLE_TAP.maxDistance) {
    await page.waitForTimeout(Math.max(0, lastTap.timeMs + DOUBLE_TAP.maxIntervalMs - Date.now()));
  }
  await control.tap();
  lastTaps.set(page, { x, y, timeMs: Date.now() });
}

export function tapButton(page: Page, name: string) {
  return tapControl(getButton(page, name));
}

/** Taps a radio button, a checkbox or a switch. */
export function tapOption(
  page: Page,
  name: string,
  role: Parameters<Page['getByRole']>[0] = 'radio',
) {
  return tapControl(page.getByRole(role, { name, exact: true }));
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
