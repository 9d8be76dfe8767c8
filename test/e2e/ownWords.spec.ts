import type { Page } from '@playwright/test';
import { FAKE_MICROPHONE_ARGUMENTS, getLaunchOptions } from '../../scripts/support/chromium';
import { findLongestVisemeTime, measureIntervalLevel } from '../support/audioSignals';
import {
  decodeVideo,
  downloadExport,
  getFrameTimeMs,
  readExportRequest,
  renderReferenceFrames,
} from './support/export';
import { expect, test } from './support/fixtures';
import { getButton, tapButton, tapOption } from './support/flows';
import { getChangedPixelRatio } from './support/pixels';
import { openDefaultFaceScene } from './support/scene';
import { readStoredRecords } from './support/storedState';

const MOUTH_REGION = { left: 0.4, top: 0.52, right: 0.6, bottom: 0.74 };

test.use({ launchOptions: getLaunchOptions(FAKE_MICROPHONE_ARGUMENTS) });

/** Exports the only saved clip, and checks its sound, and the mouth on a vowel. */
async function expectClipInVideo(page: Page, label: string) {
  await getButton(page, label).waitFor();
  await expect.poll(async () => (await readStoredRecords(page))[0].speechClips).toHaveLength(1);
  await tapButton(page, 'Video');
  const { file } = await downloadExport(page);
  await tapButton(page, 'Make another');
  const request = await readExportRequest(page);
  const { timeline } = request.clip;
  const { startMs, visemes } = timeline.tracks.find(({ kind }) => kind === 'speech')!;

  const vowelMs = startMs + findLongestVisemeTime(visemes, 'A');
  const frameIndex = Math.round(vowelMs / getFrameTimeMs(1));
  const { frames, pcm } = await decodeVideo(page, file, [frameIndex]);
  expect(measureIntervalLevel(pcm, 0, startMs - 20)).toBeLessThan(-55);
  expect(measureIntervalLevel(pcm, vowelMs - 30, vowelMs + 30)).toBeGreaterThan(-30);

  const tracks = timeline.tracks.map((track) => ({ ...track, visemes: [] }));
  const posterMs = getFrameTimeMs(frameIndex);
  const [speaking, silent] = await renderReferenceFrames(page, request, [
    { posterMs },
    { posterMs, timeline: { ...timeline, tracks } },
  ]);
  const measureError = (reference: Buffer) =>
    getChangedPixelRatio(frames[0], reference, { region: MOUTH_REGION });
  const silentError = await measureError(silent);
  expect(silentError).toBeGreaterThan(0.015);
  // Synthesis is random, so the frame and its compression error vary between runs.
  expect(await measureError(speaking)).toBeLessThan(silentError / 3);
}

test('a typed sentence is exported with its sound and a moving mouth', async ({ page }) => {
  const text = '“Happy 30th, Zoë” 🎉';
  await openDefaultFaceScene(page);
  await tapButton(page, 'Speech');
  await tapOption(page, 'Type');
  await page.getByRole('textbox', { name: 'Words to say' }).fill(text);
  await tapButton(page, 'Effect Normal');
  await tapOption(page, 'Deep');
  await tapButton(page, 'Say it');
  await expectClipInVideo(page, text);
});

test('a recording is exported with its sound and a moving mouth', async ({ page }) => {
  await openDefaultFaceScene(page);
  await tapButton(page, 'Speech');
  await tapOption(page, 'Record');
  await tapButton(page, 'Record');
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid="level-meter"] > *')].some(
      (bar) => bar.clientHeight > 16,
    ),
  );
  await expect(page.getByRole('timer')).not.toHaveText(/^0:0[01]/);
  await tapButton(page, 'Stop');
  await expectClipInVideo(page, 'Recording 1');
});
