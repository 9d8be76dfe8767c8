import { expect, test } from './support/fixtures';
import { getButton, openDefaultFaceEditor, tapButton } from './support/flows';
import {
  openDefaultFaceScene,
  waitForAnimationFrames,
  waitForHead,
  waitForThumbnails,
} from './support/scene';
import { duplicateProject, listStoredFiles, readStoredRecords } from './support/storedState';
import { dragTouch, getPagePoint } from './support/touch';

async function openRenameDialog(page) {
  await openDefaultFaceEditor(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'More for Face 1');
  await tapButton(page, 'Rename');
  return page.getByRole('textbox', { name: 'Name' });
}

test('Acceptance check 1: a fresh install shows the empty state', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No faces yet')).toBeVisible();
  await expect(getButton(page, 'New face')).toBeVisible();
});

test('the portrait of the empty state moves unless Reduce Motion is on', async ({ page }) => {
  for (const [reducedMotion, name] of [
    ['reduce', 'welcome_still'],
    ['no-preference', 'welcome_loop'],
  ] as const) {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/');
    await expect(page.locator(`img[src*="${name}"]`)).toBeVisible();
  }
});

test('Acceptance check 12: deleting a project removes its card and its files', async ({ page }) => {
  await openDefaultFaceScene(page);
  await waitForThumbnails(page);
  await tapButton(page, 'Back');
  await tapButton(page, 'Face 1');
  await waitForHead(page);
  await tapButton(page, 'Back');
  const [{ faceModel }] = await readStoredRecords(page);
  expect(await listStoredFiles(page)).toContain(faceModel.meshPath);

  const cardCenter = await getPagePoint(getButton(page, 'Face 1'));
  await dragTouch(page, cardCenter, cardCenter, {
    stepCount: 1,
    beforeRelease: () => getButton(page, 'Delete').waitFor(),
  });
  await tapButton(page, 'Delete');
  await tapButton(page, 'Cancel');
  expect(await readStoredRecords(page)).toHaveLength(1);

  await tapButton(page, 'More for Face 1');
  await tapButton(page, 'Delete');
  await page.getByText('Delete “Face 1”?').waitFor();
  await tapButton(page, 'Delete');

  await expect(page.getByText('No faces yet')).toBeVisible();
  expect(await readStoredRecords(page)).toEqual([]);
  expect(await listStoredFiles(page)).toEqual([]);
});

test('Rename accepts 1 to 40 code points and stores the trimmed text', async ({ page }) => {
  const nameField = await openRenameDialog(page);
  for (const [text, expectedMessage] of [
    ['   ', 'Enter a name.'],
    ['a'.repeat(41), 'Use 40 characters or fewer.'],
  ]) {
    await nameField.fill(text);
    await tapButton(page, 'Save');
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }

  const expectedName = `<b>Été</b>${'🙂'.repeat(30)}`;
  await nameField.fill(`  ${expectedName} `);
  await nameField.press('Enter');
  await nameField.waitFor({ state: 'hidden' });
  await page.reload();
  await tapButton(page, expectedName);

  await expect(getButton(page, 'Next')).toBeVisible();
  expect((await readStoredRecords(page))[0].project.name).toBe(expectedName);
});

test('a failed write shows a toast and keeps the stored name and the typed text', async ({
  page,
}) => {
  const nameField = await openRenameDialog(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await nameField.fill('Renamed');
  await tapButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText('Could not save');
  await expect(nameField).toHaveValue('Renamed');
  await tapButton(page, 'Cancel');
  await expect(getButton(page, 'Face 1')).toBeVisible();
});

test('deleting from a long grid keeps its scroll position', async ({ page }) => {
  await openDefaultFaceEditor(page);
  await duplicateProject(page, 30);
  await tapButton(page, 'More for Face 2');
  await tapButton(page, 'Delete');
  await getButton(page, 'Cancel').waitFor();
  await tapButton(page, 'Delete');
  await expect(getButton(page, 'Cancel')).toBeHidden();
  await waitForAnimationFrames(page, 3);
  await expect(getButton(page, 'Face 1')).toBeInViewport();
});
