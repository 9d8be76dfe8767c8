import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { tapButton } from './support/flows';

test('Check this phone runs every job, names a failure and shares it with the log', async ({
  page,
}) => {
  await page.addInitScript(() => {
    if (window === window.top) localStorage.setItem('facelet/project/damaged', '{');
  });
  await page.goto('/');
  await tapButton(page, 'About');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await tapButton(page, 'Check this phone');
  await page.getByText('Something does not work').waitFor({ timeout: 120_000 });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Share report'),
  ]);

  const report = readFileSync(await download.path(), 'utf8');
  expect(report.match(/^.+: failed in .+$/gm)).toEqual([
    expect.stringMatching(/^Saving.+Storage is full/),
  ]);
  expect(report.match(/: passed in \d+ ms/g)).toHaveLength(
    (await page.getByRole('listitem').count()) - 1,
  );
  expect(report).toContain('migrateRecord SyntaxError');
});
