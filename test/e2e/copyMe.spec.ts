import { readFileSync } from 'node:fs';
import { getLaunchOptions } from '../../scripts/support/chromium';
import { createCameraArguments, recordOpenedTracks } from '../support/fakeCamera';
import { decodeVideo, downloadExport } from './support/export';
import { expect, test } from './support/fixtures';
import { getButton, tapButton } from './support/flows';
import { openDefaultFaceScene, waitForHead } from './support/scene';
import { listStoredFiles, readStoredRecords } from './support/storedState';

const CAMERA_FRAME = readFileSync('assets/default_face/default_face.bin');

test.use({ launchOptions: getLaunchOptions(createCameraArguments([CAMERA_FRAME])) });

async function listLiveTrackKinds(page) {
  const listKinds = () =>
    openedTracks.filter((track) => track.readyState === 'live').map((track) => track.kind);
  return (await Promise.all(page.frames().map((frame) => frame.evaluate(listKinds)))).flat();
}

test('a take is recorded, exported, kept over a restart and deleted', async ({ page }) => {
  await page.addInitScript(recordOpenedTracks);
  await openDefaultFaceScene(page);
  await tapButton(page, 'Copy me');
  await expect(getButton(page, 'Record')).toBeEnabled();
  expect(await listLiveTrackKinds(page)).toEqual(['video']);

  await tapButton(page, 'Record');
  await expect(page.getByText(/^[2-9] s of 15 s$/)).toBeVisible();
  expect(await listLiveTrackKinds(page)).toEqual(['video', 'audio']);
  await tapButton(page, 'Stop');
  await tapButton(page, 'Export');
  expect(await listLiveTrackKinds(page)).toEqual([]);

  await expect(page.getByRole('checkbox', { name: 'Copy me take' })).toBeChecked();
  const { durationS, pcm } = await decodeVideo(page, (await downloadExport(page)).file, []);
  const [take] = (await readStoredRecords(page))[0].speechClips;
  expect(1000 * durationS).toBeGreaterThan(take.durationMs);
  expect(Math.max(...pcm.samples)).toBeGreaterThan(0.1);

  await page.reload();
  await tapButton(page, 'Face 1');
  await tapButton(page, 'Copy me');
  await tapButton(page, 'Take 1');
  await tapButton(page, 'Delete Take 1');
  await tapButton(page, 'Delete');
  await expect.poll(() => listStoredFiles(page)).not.toContain(take.timingFile);

  await expect(getButton(page, 'Record')).toBeEnabled();
  await tapButton(page, 'Back');
  await waitForHead(page);
  await expect.poll(() => listLiveTrackKinds(page)).toEqual([]);
});

test('a denied camera offers Open Settings', async ({ page }) => {
  await openDefaultFaceScene(page, '/?permissions=denied');
  await tapButton(page, 'Copy me');
  await expect(page.getByText(/allow Facelet to use the camera/)).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
