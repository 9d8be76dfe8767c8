import { expect, type Page } from '@playwright/test';
import { getFeatureGroup } from '../../../src/core/layout/featureGroups';
import type { FeatureGroupId } from '../../../src/types/layout';
import { tapButton } from './flows';
import { readStoredRecords } from './storedState';
import { getPagePoint } from './touch';

/** Matches the crop frame once the face search has ended. */
export const SEARCHED_CROP_SELECTOR = '[aria-label="Photo to crop"][aria-busy="false"]';

export const getEditorPhoto = (page: Page) =>
  page.getByRole('img', { name: 'Photo with feature outlines' });

export const getOutline = (page: Page, groupId: FeatureGroupId) =>
  page.getByTestId(`outline-${groupId}`);

export const getOutlineCenter = (page: Page, groupId: FeatureGroupId) =>
  getPagePoint(getOutline(page, groupId));

export async function tapOutline(page: Page, groupId: FeatureGroupId) {
  const { x, y } = await getOutlineCenter(page, groupId);
  await page.touchscreen.tap(x, y);
  await expect(page.getByRole('radio', { checked: true })).toBeVisible();
}

export async function readStoredGroup(page: Page, groupId: FeatureGroupId) {
  const [record] = await readStoredRecords(page);
  return getFeatureGroup(record.featureGroups, groupId);
}

/** Chooses a JPEG through a button of Photo Source. */
export async function pickPhoto(page: Page, buffer: Buffer, buttonName = 'Photo Library') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
