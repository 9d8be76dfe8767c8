import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { getButton, tapButton, tapOption } from './support/flows';
import { getChangedPixelRatio } from './support/pixels';
import {
  captureHead,
  openDefaultFaceScene,
  reopenWithHairAndGlasses,
  waitForAnimationFrames,
  waitForHead,
  waitForThumbnails,
} from './support/scene';
import { readStoredRecords, writeStoredFiles } from './support/storedState';
import { installWebGlMonitor, readWebGlReport } from './support/webGlMonitor';

/** Returns the number of frames that the scene draws during ten animation frames. */
async function countDrawnFrames(page: Page) {
  await waitForAnimationFrames(page, 4);
  const { frameCount } = await readWebGlReport(page);
  await waitForAnimationFrames(page, 10);
  return (await readWebGlReport(page)).frameCount - frameCount;
}

function setVisibilityState(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function readStoredRecord(page: Page) {
  return (await readStoredRecords(page))[0];
}

test.beforeEach(async ({ page }) => {
  await installWebGlMonitor(page);
  await openDefaultFaceScene(page);
});

test('the scene uses only WebGL features that expo-gl implements', async ({ page }) => {
  await captureHead(page);
  expect((await readWebGlReport(page)).unsupportedCalls).toEqual([]);

  await reopenWithHairAndGlasses(page);
  await tapButton(page, 'Switch');
  await tapButton(page, 'Eyes');
  await expect(getButton(page, 'Switch')).toHaveAttribute('aria-pressed', 'false');
  const { unsupportedCalls, lastFrame } = await readWebGlReport(page);
  expect(unsupportedCalls).toEqual([]);
  // On expo-gl each query blocks the JavaScript thread until the GL thread replies.
  expect(lastFrame.queryCount).toBe(0);
  expect(lastFrame.drawCallCount).toBeGreaterThanOrEqual(3);
  expect(lastFrame.drawCallCount).toBeLessThanOrEqual(12);
  expect(lastFrame.triangleCount).toBeLessThanOrEqual(40_000);

  await test.step('the monitor detects unsupported calls', async () => {
    await page.evaluate(() => {
      const gl = document.createElement('canvas').getContext('webgl2');
      gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
      gl.pixelStorei(gl.UNPACK_PREMULTIPLY_ALPHA_WEBGL, true);
      gl.getParameter(gl.VERTEX_ARRAY_BINDING);
    });
    const expectedCalls = ['fenceSync', 'pixelStorei', 'getParameter'];
    expect((await readWebGlReport(page)).unsupportedCalls).toEqual(expectedCalls);
  });
});

test('the scene recovers from a lost context and from damaged files', async ({ page }) => {
  const expectedImage = await captureHead(page);
  const measureChange = async () => getChangedPixelRatio(expectedImage, await captureHead(page));
  expect(await countDrawnFrames(page), 'frames at rest under Reduce Motion').toBe(0);

  await page
    .locator('[data-testid="scene-head"] canvas')
    .evaluate((canvas: HTMLCanvasElement) =>
      canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
    );
  await expect.poll(measureChange).toBe(0);
  expect((await readWebGlReport(page)).liveContextCount).toBe(1);

  await waitForThumbnails(page);
  const { project, faceModel } = await readStoredRecord(page);
  await writeStoredFiles(page, {
    [faceModel.meshPath]: btoa('corrupt'),
    [project.thumbPath]: null,
  });
  await page.reload();
  await tapButton(page, 'Face 1');
  await waitForHead(page);
  expect(await measureChange()).toBe(0);
  await waitForThumbnails(page);
  expect((await readStoredRecord(page)).project.updatedAt).toBe(project.updatedAt);
});

test.describe('with idle motion', () => {
  test.use({ reducedMotion: 'no-preference', contextOptions: { reducedMotion: 'no-preference' } });

  test('the scene draws only while visible, and regenerates after an edit', async ({ page }) => {
    expect(await countDrawnFrames(page)).toBeGreaterThan(1);

    await setVisibilityState(page, 'hidden');
    await expect.poll(() => countDrawnFrames(page)).toBe(0);
    await setVisibilityState(page, 'visible');
    await expect.poll(() => countDrawnFrames(page)).toBeGreaterThan(1);

    const { pointsHash } = (await readStoredRecord(page)).faceModel;
    await tapButton(page, 'Edit Points');
    await tapOption(page, 'Nose');
    expect(await countDrawnFrames(page)).toBe(0);

    await tapButton(page, 'Larger');
    await tapButton(page, 'Back');
    await waitForHead(page);
    expect((await readStoredRecord(page)).faceModel.pointsHash).not.toBe(pointsHash);
    await expect.poll(async () => (await readWebGlReport(page)).liveContextCount).toBe(1);

    await tapButton(page, 'Back');
    await expect.poll(async () => (await readWebGlReport(page)).liveContextCount).toBe(0);
  });
});
