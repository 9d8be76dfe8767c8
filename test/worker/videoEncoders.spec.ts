import { BufferSource, Input, MP4 } from 'mediabunny';
import { collectChunks } from '../../scripts/support/collectChunks';
import {
  createExportRequest,
  generateDefaultHead,
  truncateRequest,
} from '../../scripts/support/exportRequests';
import { openMediaWorker } from '../../scripts/support/mediaWorker';
import { expect, test } from './support/fixtures';

const FRAME_COUNT = 6;

/** Each script replaces `VideoEncoder` in the worker page. */
const ENCODER_FAULTS = {
  'is missing': 'undefined',
  'does not support H.264':
    'class extends NativeEncoder { static isConfigSupported = async () => ({ supported: false }) }',
  'fails after some frames':
    'class extends NativeEncoder { encode(frame) { if (frame.timestamp > 1e5) this.close(); super.encode(frame) } }',
  'drops frames':
    'class extends NativeEncoder { encode(frame) { if (frame.timestamp < 1e5) super.encode(frame) } }',
};

test.describe.configure({ mode: 'default' });

let session;
let request;

test.beforeAll(async ({ browser }) => {
  session = await openMediaWorker({ browser });
  const head = await generateDefaultHead(session.mediaWorker);
  request = truncateRequest(await createExportRequest(head), (1000 * FRAME_COUNT) / 30);
  await session.page.evaluate('void (window.NativeEncoder = VideoEncoder)');
});

test.afterEach(() => session.page.evaluate('void (window.VideoEncoder = NativeEncoder)'));
test.afterAll(() => session.close());

async function expectCompleteVideo(file) {
  const input = new Input({ source: new BufferSource(file), formats: [MP4] });
  const videoTrack = await input.getPrimaryVideoTrack();
  expect(await videoTrack.getCodecParameterString()).toMatch(/^avc1\.42[ce]01f$/);
  expect((await videoTrack.computePacketStats()).packetCount).toBe(FRAME_COUNT);
}

for (const [fault, script] of Object.entries(ENCODER_FAULTS)) {
  test(`the WebAssembly encoder completes the video when VideoEncoder ${fault}`, async () => {
    await session.page.evaluate(`void (window.VideoEncoder = ${script})`);

    await expectCompleteVideo(await collectChunks(session.mediaWorker.exportMedia, request));
  });
}

test('a failed write and a cancellation leave no AAC worker, and the next export succeeds', async () => {
  const { exportMedia } = session.mediaWorker;
  const controller = new AbortController();

  await expect(
    exportMedia(request, { onChunk: () => Promise.reject(new Error('ENOSPC')) }),
  ).rejects.toThrow('ENOSPC');
  await expect(
    exportMedia(truncateRequest(request, 5000), {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow('cancelled');

  await expect.poll(() => session.page.workers().length).toBe(0);
  await expectCompleteVideo(await collectChunks(exportMedia, request));
  expect(await session.page.pageErrors()).toEqual([]);
});

test('the page stops an export when it is hidden, without a message from the app', async () => {
  const hidePage = () =>
    session.page.evaluate(() => {
      Object.defineProperty(document, 'hidden', { value: true, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
      delete document.hidden;
    });

  await expect(
    session.mediaWorker.exportMedia(truncateRequest(request, 5000), { onProgress: hidePage }),
  ).rejects.toMatchObject({ name: 'PageHiddenError' });
});
