import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { getButton, tapButton } from './support/flows';
import { waitForHead } from './support/scene';

test.use({ viewport: { width: 320, height: 568 } });

/** Fails on a serious axe violation, or a control that is less than 44 pt high. */
async function auditScreen(page, stateName) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  const smallControls = await page
    .locator('[role=button], [role=radio], [role=checkbox], [role=switch]')
    .evaluateAll((controls) =>
      controls
        .filter((control) => control.checkVisibility() && control.offsetHeight < 44)
        .map((control) => `small target: ${control.ariaLabel}`),
    );
  expect.soft([...findings, ...smallControls], stateName).toEqual([]);
}

/** Taps each control in turn and audits the state that it leads to. */
async function auditSteps(page, names, role = 'button') {
  for (const name of names) {
    await page.getByRole(role, { name, exact: true }).tap();
    await auditScreen(page, `after ${name}`);
  }
}

test('the empty state and the About pages pass the accessibility audit', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'New face').waitFor();
  await auditScreen(page, 'Projects');
  await auditSteps(page, ['About', 'Help', 'Back', 'Privacy', 'Back', 'Licences']);
});

test('every screen from photo to export passes the accessibility audit', async ({ page }) => {
  await page.goto('/');
  await auditSteps(page, ['New face']);
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Photo Library'),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: readFileSync('assets/default_face/default_face.bin'),
  });
  await page.getByText('Face found').waitFor();
  await auditScreen(page, 'Crop');
  await tapButton(page, 'Use photo');
  await auditSteps(page, ['Mouth'], 'radio');
  await tapButton(page, 'Next');
  await waitForHead(page);
  await auditSteps(page, ['Animation', 'Speech']);
  await auditSteps(page, ['Type', 'Record'], 'radio');
  await auditSteps(page, ['Hair', 'Back', 'Video']);
  await auditSteps(page, ['Picture'], 'radio');
  await tapButton(page, 'Render');
  await getButton(page, 'Share').waitFor();
  await auditScreen(page, 'Export result');
  await auditSteps(page, ['Back', 'Back', 'More for Face 1']);
  await tapButton(page, 'Rename');
  await getButton(page, 'Save').tap({ trial: true });
  await auditScreen(page, 'Rename');
});
