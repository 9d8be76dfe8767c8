import sharp from 'sharp';
import { launchChromium } from '../../scripts/support/chromium';
import { collectChunks } from '../../scripts/support/collectChunks';
import { createExportRequest, generateDefaultHead } from '../../scripts/support/exportRequests';
import { openMediaWorker } from '../../scripts/support/mediaWorker';
import { assembleTake } from '../../src/core/tracking/assembleTake';
import { decodeVideo, getFrameTimeMs } from '../e2e/support/export';
import { getChangedPixelRatio } from '../e2e/support/pixels';
import {
  addSensorNoise,
  CAMERA_FRAME_MS,
  createCameraArguments,
  recordOpenedTracks,
  renderPoses,
} from '../support/fakeCamera';
import { decodeFrame } from '../support/poseFrames';
import { expect, test as workerTest } from './support/fixtures';

const test = workerTest.extend({
  head: [
    async ({ mediaWorker }, provide) => provide(await generateDefaultHead(mediaWorker)),
    { scope: 'worker' },
  ],

  /** Starts `trackFace` in a new browser whose camera repeats `frames`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async startCamera({}, provide) {
    let browser;
    const controller = new AbortController();
    await provide(async (frames) => {
      browser = await launchChromium(createCameraArguments(frames));
      const { mediaWorker, page } = await openMediaWorker({ browser });
      await page.evaluate(recordOpenedTracks);
      const startJob = (name) => {
        const events = [];
        const options = { signal: controller.signal, onEvent: (event) => events.push(event) };
        return { events, end: mediaWorker[name](undefined, options).catch((error) => error.name) };
      };
      return { ...startJob('trackFace'), page, startJob, cancelJobs: () => controller.abort() };
    });
    await browser?.close();
  },
});

const repeatFrame = (frame, frameCount) => Array(frameCount).fill(frame);
const getRange = (poses, name) =>
  Math.max(...poses.map((pose) => pose[name])) - Math.min(...poses.map((pose) => pose[name]));
const listTrackStates = (page) =>
  page.evaluate(() => openedTracks.map((track) => track.readyState));

/** Returns the centroid of the part of `values` that exceeds half of their maximum. */
function findPeakIndex(values: number[]) {
  const threshold = values.reduce((max, value) => Math.max(max, value)) / 2;
  const excesses = values.map((value) => Math.max(0, value - threshold));
  const moment = excesses.reduce((sum, excess, index) => sum + excess * index, 0);
  return moment / excesses.reduce((sum, excess) => sum + excess);
}

test('the portrait mirrors a rendered performance', async ({ mediaWorker, head, startCamera }) => {
  const [neutral, wink, blink, turn, smile] = await renderPoses(mediaWorker, head, [
    {},
    { weights: { eyeBlinkLeft: 1 } },
    { weights: { eyeBlinkLeft: 1, eyeBlinkRight: 1 } },
    { yaw: 15, roll: 10 },
    { weights: { mouthSmileLeft: 1, mouthSmileRight: 1 } },
  ]);
  const fillFrame = (level) => sharp(neutral).linear(0, level).toBuffer();
  const { events } = await startCamera([
    ...(await Promise.all(repeatFrame(neutral, 120).map(addSensorNoise))),
    ...[wink, neutral, blink, neutral, turn, neutral].flatMap((frame) => repeatFrame(frame, 15)),
    // The smile outlasts the 5.5 s that are checked, even if dropped frames delay its detection.
    ...repeatFrame(smile, 255),
    ...repeatFrame(await fillFrame(150), 45),
    ...repeatFrame(await fillFrame(10), 60),
  ]);
  const findHintIndex = (expectedHint) => events.findIndex(({ hint }) => hint === expectedHint);
  await expect.poll(() => findHintIndex('dark')).toBeGreaterThan(0);
  const poses = events.slice(0, findHintIndex('dark')).map(({ frame }) => decodeFrame(frame));
  const selectPoses = ({ tMs }, startMs, endMs) =>
    poses.filter((pose) => pose.tMs >= tMs + startMs && pose.tMs <= tMs + endMs);
  const winkPose = poses.find((pose) => Math.max(pose.eyeBlinkLeft, pose.eyeBlinkRight) > 0.9);

  await test.step('a still face stays still and neutral', () => {
    const stillPoses = selectPoses(winkPose, -1200, -200);
    expect(stillPoses.length).toBeGreaterThan(3);
    for (const name of ['yaw', 'pitch', 'roll']) expect(getRange(stillPoses, name)).toBeLessThan(1);
    for (const name of Object.keys(winkPose).filter((key) => /^(eye|brow|jaw|mouth)/.test(key))) {
      expect(Math.max(...stillPoses.map((pose) => pose[name])), name).toBeLessThan(0.12);
    }
  });
  await test.step("a left wink closes only the portrait's right eye", () => {
    expect(winkPose.eyeBlinkLeft).toBeLessThan(0.1);
  });
  await test.step('a blink does not move the head', () => {
    const blinkPose = poses.find((pose) => Math.min(pose.eyeBlinkLeft, pose.eyeBlinkRight) > 0.9);
    for (const name of ['yaw', 'pitch', 'roll']) {
      expect(getRange(selectPoses(blinkPose, -300, 300), name)).toBeLessThan(1.2);
    }
  });
  await test.step('a turn is mirrored, and the eyes stay on the camera', () => {
    const { yaw, roll, gazeYaw } = poses.reduce((min, pose) => (pose.yaw < min.yaw ? pose : min));
    expect(Math.hypot(yaw + 15, roll + 10)).toBeLessThan(3);
    expect(Math.abs(gazeYaw - 15)).toBeLessThan(6);
  });
  await test.step('a held smile stays', () => {
    const smilePose = poses.find((pose) => pose.mouthSmileLeft > 0.5);
    const weights = selectPoses(smilePose, 0, 5500).map((pose) => pose.mouthSmileLeft);
    expect(Math.min(...weights)).toBeGreaterThan(0.5);
  });
  await test.step('without a face there is a hint, and the portrait relaxes', () => {
    expect(findHintIndex('noFace')).toBeGreaterThan(poses.indexOf(winkPose));
    expect(poses.at(-1).mouthSmileLeft).toBe(0);
  });
});

test('hiding the page or cancelling stops the camera and the microphone', async ({
  mediaWorker,
  head,
  startCamera,
}) => {
  const camera = await startCamera(await renderPoses(mediaWorker, head, [{}]));
  const { page, startJob, cancelJobs } = camera;
  const waitForEvents = (jobs) =>
    expect.poll(() => jobs.every(({ events }) => events.length > 0)).toBe(true);
  const jobs = [camera, startJob('recordVoice')];
  await waitForEvents(jobs);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  expect(await Promise.all(jobs.map(({ end }) => end))).toEqual(['interrupted', 'interrupted']);

  await waitForEvents(['trackFace', 'recordVoice'].map(startJob));
  expect(await listTrackStates(page)).toEqual(['ended', 'ended', 'live', 'live']);
  cancelJobs();
  await expect.poll(() => listTrackStates(page)).toEqual(Array(4).fill('ended'));
  await expect(page.locator('video')).toHaveCount(0);
});

test('an error of getUserMedia ends the job with its cause', async ({ browser }) => {
  const { mediaWorker, page, close } = await openMediaWorker({ browser });
  const expectedEnds = {
    NotAllowedError: 'denied',
    NotFoundError: 'missing',
    OverconstrainedError: 'missing',
    NotReadableError: 'busy',
  };
  for (const [errorName, expectedEnd] of Object.entries(expectedEnds)) {
    await page.evaluate((name) => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('Injected', name));
    }, errorName);
    expect(await mediaWorker.trackFace(), errorName).toBe(expectedEnd);
  }
  await close();
});

test("the self-view and its guide keep their sizes in a phone's viewport mode", async ({
  startCamera,
}) => {
  const create = { width: 64, height: 64, channels: 3, background: 'black' } as const;
  const { page, events } = await startCamera([await sharp({ create }).jpeg().toBuffer()]);
  const devTools = await page.context().newCDPSession(page);
  const size = { width: 86, height: 115 };
  await devTools.send('Emulation.setDeviceMetricsOverride', {
    ...size,
    deviceScaleFactor: 1,
    mobile: true,
  });
  await expect.poll(() => events.at(-1)?.hint).toBe('dark');

  const drawnSize = await page.locator('video').evaluate((video) => ({
    width: video.clientWidth * visualViewport.scale,
    height: video.clientHeight * visualViewport.scale,
    guideBorderWidth: video.nextElementSibling.clientLeft * visualViewport.scale,
  }));
  expect(drawnSize).toEqual({ ...size, guideBorderWidth: 1 });
});

test("an exported take's sound is within 40 ms of its picture", async ({
  mediaWorker,
  head,
  startCamera,
  page: playerPage,
}) => {
  // The mouth opens and closes once. A white bar encodes each frame's index in its width.
  const clip = { frameCount: 60, peakIndex: 40, barStep: 4, frameMs: CAMERA_FRAME_MS };
  const openings = [1, 0.8, 0.6, 0.4, 0.2, 0].map((jawOpen) => ({ weights: { jawOpen } }));
  const renders = await renderPoses(mediaWorker, head, openings);
  const frames = Array.from({ length: clip.frameCount }, (_, index) => {
    const bar = { width: clip.barStep * (index + 1), height: 8, channels: 3, background: 'white' };
    return sharp(renders[Math.abs(index - clip.peakIndex)] ?? renders.at(-1))
      .composite([{ input: { create: bar }, left: 0, top: 0 }])
      .toBuffer();
  });
  const { page, events, startJob, cancelJobs } = await startCamera(await Promise.all(frames));
  await expect.poll(() => events.length).toBeGreaterThan(30);

  // Chromium's fake devices start independently, so a tone at the peak replaces the microphone.
  const microphone = await page.evaluateHandle(() => {
    const destination = new AudioContext().createMediaStreamDestination();
    new ConstantSourceNode(destination.context, { offset: 0 }).connect(destination);
    navigator.mediaDevices.getUserMedia = async () => destination.stream;
    return destination;
  });
  const { events: chunks } = startJob('recordVoice');
  await expect.poll(() => chunks.length).toBeGreaterThan(3);
  const peakMs = await microphone.evaluate(async (destination, clip) => {
    const video = document.querySelector('video');
    const canvas = new OffscreenCanvas(video.videoWidth, 1).getContext('2d');
    const { captureTime } = await new Promise((resolve) =>
      video.requestVideoFrameCallback((_, metadata) => resolve(metadata)),
    );
    canvas.drawImage(video, 0, 0);
    const { data } = canvas.getImageData(0, 0, video.videoWidth, 1);
    const barWidth = data.filter((level, offset) => offset % 4 === 1 && level > 180).length;
    const frameIndex = Math.round(barWidth / clip.barStep) - 1;
    const timeMs = captureTime + (clip.frameCount + clip.peakIndex - frameIndex) * clip.frameMs;
    const audioTimeS = destination.context.currentTime + (timeMs - performance.now()) / 1000;
    const tone = new OscillatorNode(destination.context);
    tone.connect(destination);
    tone.start(audioTimeS - 0.05);
    tone.stop(audioTimeS + 0.05);
    return timeMs;
  }, clip);
  await expect.poll(() => events.at(-1).frame.tMs).toBeGreaterThan(peakMs + 600);
  cancelJobs();

  const take = assembleTake(
    events.map(({ frame }) => frame).filter(({ tMs }) => Math.abs(tMs - peakMs) < 700),
    chunks,
  );
  const { audio } = await mediaWorker.analyzeTake({ audio: take.audio.data });
  const options = { expressionIds: [], hasWink: false, length: 'fit' };
  const request = await createExportRequest(head, options, { ...take, audio });
  const output = { ...request.output, width: 240, height: 240 };
  const file = await collectChunks(mediaWorker.exportMedia, { ...request, output });
  const frameIndices = Array.from({ length: 22 }, (_, index) => 21 + index);
  const video = await decodeVideo(playerPage, file, frameIndices);
  const region = { left: 0.42, top: 0.55, right: 0.58, bottom: 0.75 };
  const changes = await Promise.all(
    video.frames.map((frame) => getChangedPixelRatio(video.frames[0], frame, { region })),
  );
  const pictureMs = getFrameTimeMs(frameIndices[0] + findPeakIndex(changes));
  const { samples, sampleRate } = video.pcm;
  const soundMs = (1000 * findPeakIndex([...samples].map(Math.abs))) / sampleRate;
  expect(Math.max(...changes)).toBeGreaterThan(0.1);
  expect(Math.abs(soundMs - pictureMs)).toBeLessThan(40);
});
