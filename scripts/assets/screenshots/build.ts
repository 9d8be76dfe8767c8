// Writes the README's pictures by using the app with the default face.
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { colors } from '../../../src/constants/theme';
import { tapButton, tapOption } from '../../../test/e2e/support/flows';
import { waitForHead } from '../../../test/e2e/support/scene';
import { openAppPage } from '../../benchmark/harness';
import { startAppServer } from '../../support/appServer';
import { launchChromium } from '../../support/chromium';

/** Long enough for a screen's preview to be rendered. */
const SETTLE_MS = 4000;

async function captureScreens(page: Page): Promise<Buffer[]> {
  const screenshots: Buffer[] = [];
  const captureScreen = async (): Promise<void> => {
    await page.waitForTimeout(SETTLE_MS);
    screenshots.push(await page.screenshot());
  };

  await page.goto('/');
  await tapButton(page, 'New face');
  await tapButton(page, 'Use Default Face');
  await captureScreen();
  await tapButton(page, 'Next');
  await waitForHead(page);
  await tapButton(page, 'Speech');
  await captureScreen();
  await tapButton(page, 'Close');
  await tapButton(page, 'Glasses');
  await tapOption(page, 'Crown', 'checkbox');
  await captureScreen();
  await tapOption(page, 'Crown', 'checkbox');
  await tapButton(page, 'Glasses');
  await tapButton(page, 'Video');
  await tapOption(page, 'Birthday');
  await captureScreen();
  await tapOption(page, 'Stickers');
  await page.getByText('Save all').waitFor();
  await captureScreen();
  return screenshots;
}

async function buildScreenshots(): Promise<void> {
  const [server, browser] = await Promise.all([startAppServer(), launchChromium()]);
  const page = await openAppPage(browser, { baseURL: server.url, deviceScaleFactor: 1.5 });
  const screenshots = await captureScreens(page);
  const join = { across: screenshots.length, shim: 18, background: colors.strongBorder };
  await sharp(screenshots, { join }).jpeg({ quality: 86 }).toFile('docs/images/screens.jpg');

  for (const name of ['GIF', 'Custom']) await tapOption(page, name);
  const [download] = await Promise.all([page.waitForEvent('download'), tapButton(page, 'Render')]);
  await sharp(await download.path(), { animated: true })
    .resize(240)
    .toFile('docs/images/head.gif');
  await browser.close();
  server.close();
}

void buildScreenshots();
