import { readFileSync } from 'node:fs';
import AxeBuilder from '@axe-core/playwright';
import { pickPhoto } from './support/editor';
import { expect, test } from './support/fixtures';
import { getButton, tapButton, tapOption } from './support/flows';
import { RENDERED_HAIR_SELECTOR } from './support/hair';
import { waitForHead } from './support/scene';

test.use({ viewport: { width: 320, height: 568 } });

/** Returns the visible controls and texts that are too small, truncated or outside the window. */
function listLayoutFaults(elements: HTMLElement[]) {
  const scrollsHorizontally = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      element.ariaLabel === 'Hairstyle' ||
      scrollsHorizontally(element.parentElement));

  return elements
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .flatMap((element) => {
      const { left, right } = element.getBoundingClientRect();
      const isText = element.matches('[dir]:not(input, textarea)');
      const faults = {
        'under 44 pt': !isText && Math.min(element.offsetWidth, element.offsetHeight) < 44,
        truncated: isText && element.scrollWidth > element.clientWidth + 1,
        'outside the window': (left < 0 || right > innerWidth) && !scrollsHorizontally(element),
      };
      return Object.entries(faults)
        .filter(([, isFaulty]) => isFaulty)
        .map(([fault]) => `${fault}: ${element.ariaLabel ?? element.textContent}`);
    });
}

/** Fails on a serious axe violation or a layout fault. */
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
  const layoutFaults = await page
    .locator('[role=button], [role=radio], [role=checkbox], [role=switch], [dir]')
    .evaluateAll(listLayoutFaults);
  expect.soft([...findings, ...layoutFaults], stateName).toEqual([]);
}

/** Taps each control in turn and audits the state that it leads to. */
async function auditSteps(page, names, role = 'button') {
  for (const name of names) {
    await tapOption(page, name, role);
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
  await pickPhoto(page, readFileSync('assets/default_face/default_face.bin'));
  await page.getByText('Face found').waitFor();
  await auditScreen(page, 'Crop');
  await auditSteps(page, ['Fine-tune']);
  await tapButton(page, 'Use photo');
  await auditSteps(page, ['Mouth'], 'radio');
  await auditSteps(page, ['Fine-tune']);
  await tapButton(page, 'Next');
  await waitForHead(page);
  await auditSteps(page, ['View', 'Animation', 'Speech', 'Mood None']);
  await auditSteps(page, ['Type', 'Record'], 'radio');
  await tapButton(page, 'Hair');
  await page.locator(RENDERED_HAIR_SELECTOR).waitFor();
  await auditScreen(page, 'Hair');
  await auditSteps(page, ['Back', 'Video', 'Change phrase']);
  await tapButton(page, 'Close');
  await auditSteps(page, ['Picture'], 'radio');
  await tapButton(page, 'Render');
  await getButton(page, 'Share').waitFor();
  await auditScreen(page, 'Export result');
  await auditSteps(page, ['Back', 'Back', 'More for Face 1']);
  for (const dialogName of ['Rename', 'Delete']) {
    await tapButton(page, dialogName);
    await getButton(page, 'Cancel').tap({ trial: true });
    await auditScreen(page, dialogName);
    for (const name of ['Cancel', 'More for Face 1']) await tapButton(page, name);
  }
});
