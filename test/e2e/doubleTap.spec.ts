import { DOUBLE_TAP } from '../../src/constants/limits';
import { expect, test } from './support/fixtures';
import { getButton, tapButton } from './support/flows';
import { waitForHead } from './support/scene';
import { readStoredRecords } from './support/storedState';
import { doubleTapPoint, getPagePoint } from './support/touch';

/** Double taps `name` so that the second tap arrives once `nextName` is shown, which must stay. */
async function expectSingleAction(page, name, nextName) {
  await getButton(page, name).tap({ trial: true });
  await page.waitForTimeout(2 * DOUBLE_TAP.maxIntervalMs);
  await doubleTapPoint(page, await getPagePoint(getButton(page, name)), () =>
    getButton(page, nextName).hover({ trial: true }),
  );
  await page.waitForTimeout(2 * DOUBLE_TAP.maxIntervalMs);
  expect(await getButton(page, nextName).isVisible(), `after ${name}`).toBe(true);
}

test('the second tap of a double tap does not act on the next screen', async ({ page }) => {
  await page.goto('/');
  await expectSingleAction(page, 'New face', 'Camera');
  expect(await readStoredRecords(page)).toEqual([]);

  for (const name of ['Use Default Face', 'Next']) await tapButton(page, name);
  for (const name of ['Save', 'Back']) {
    await waitForHead(page);
    await tapButton(page, 'Hair');
    await getButton(page, 'Save').waitFor();
    await expectSingleAction(page, name, 'Edit Points');
    await expect(page.getByRole('button', { expanded: true })).toHaveCount(0);
  }

  for (const name of ['Back', 'More for Face 1']) await tapButton(page, name);
  await expectSingleAction(page, 'Delete', 'Cancel');
  expect(await readStoredRecords(page)).toHaveLength(1);
});
