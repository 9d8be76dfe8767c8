// Checks exported files with ffprobe, ffmpeg and Khronos's glTF validator.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { OUTPUT_FORMATS } from '../../../src/constants/export';
import { GREETING_IDS } from '../../../src/data/export/greetings';
import type { ClipShape } from '../../../src/types/clip';
import { collectChunks } from '../../support/collectChunks';
import { createExportRequest, generateDefaultHead } from '../../support/exportRequests';
import { openMediaWorker } from '../../support/mediaWorker';
import { checkCaptions } from './captions';
import {
  createTone,
  decodeFrames,
  findSoundOnsetMs,
  measurePeak,
  probeStreams,
  probeTags,
} from './ffmpeg';
import './glb';
import { QUADRANT_COLORS, type SyntheticClipJobs } from './syntheticClip';

const SYNC_TOLERANCE_MS = 20;
const COLOR_TOLERANCE = 5;

function assertIncludes(actual: Record<string, unknown>, expected: Record<string, unknown>): void {
  assert.deepEqual(actual, { ...actual, ...expected });
}

function assertClose(actual: number, expected: number, tolerance: number): void {
  assert.ok(Math.abs(actual - expected) <= tolerance, `actual=${actual}, expected=${expected}`);
}

function assertVideoFormat(file: Buffer, durationS: number, shape: ClipShape = 'square'): void {
  const [video, audio] = probeStreams(file);
  assertIncludes(video, {
    codec_name: 'h264',
    profile: 'Constrained Baseline',
    width: 720,
    height: shape === 'story' ? 1280 : 720,
    pix_fmt: 'yuv420p',
    color_range: 'tv',
    color_space: 'bt709',
    color_primaries: 'bt709',
    avg_frame_rate: '30/1',
    nb_read_frames: String(Math.round(30 * durationS)),
  });
  assertIncludes(audio, { codec_name: 'aac', profile: 'LC' });
  assertClose(Number(audio.duration), durationS, 0.05);
  assert.ok(file.indexOf('moov') < file.indexOf('mdat'));
  assert.match(probeTags(file).comment, /^Synthetic .* Facelet$/);
}

for (const encoderName of ['WebCodecs', 'WebAssembly'] as const) {
  test(`${encoderName} encoder`, async (context) => {
    const { mediaWorker, close } = await openMediaWorker<SyntheticClipJobs>({
      entryPoint: path.join(__dirname, 'syntheticClipPage.ts'),
    });
    context.after(close);
    const audio = {
      data: createTone(500).toString('base64'),
      format: 'wav',
      effect: 'normal',
    } as const;

    for (const [durationS, shape] of [
      [5, 'square'],
      [10, 'square'],
      [15, 'square'],
      [5, 'story'],
    ] as const) {
      await context.test(
        `${durationS} s, ${shape}: format, colours and synchronisation`,
        async () => {
          const speech = { audio, startMs: 1000 * (durationS - 1) };
          const file = await collectChunks(mediaWorker.encodeSyntheticClip, {
            encoderName,
            format: OUTPUT_FORMATS.mp4[shape],
            soundtrack: { durationMs: 1000 * durationS, speech, music: null },
          });
          assertVideoFormat(file, durationS, shape);

          const frames = decodeFrames(file, 2);
          QUADRANT_COLORS.flat().forEach((value, index) =>
            assertClose(frames[15][index], value, COLOR_TOLERANCE),
          );
          const markerMs = (1000 * frames.findIndex((channels) => channels[9] > 128)) / 30;
          assertClose(findSoundOnsetMs(file), markerMs, SYNC_TOLERANCE_MS);
        },
      );
    }
  });
}

test('exports of the default head', async (context) => {
  const { mediaWorker, close } = await openMediaWorker();
  context.after(close);
  const head = await generateDefaultHead(mediaWorker);

  await context.test('the MP4 has its sound at the start of the speech track', async () => {
    const request = await createExportRequest(head);
    const file = await collectChunks(mediaWorker.exportMedia, request);
    assertVideoFormat(file, 5);
    const { speech } = request.soundtrack;
    assert.ok(speech);
    const phraseOnsetMs = findSoundOnsetMs(Buffer.from(speech.audio.data, 'base64'));
    assertClose(findSoundOnsetMs(file), speech.startMs + phraseOnsetMs, SYNC_TOLERANCE_MS);
  });
});

test('captions and greetings', async (context) => {
  const { mediaWorker, page, close } = await openMediaWorker();
  context.after(close);
  const head = await generateDefaultHead(mediaWorker);

  for (const greetingId of GREETING_IDS) {
    await context.test(
      `${greetingId}: the mix is loud, does not clip and ends with the clip`,
      async () => {
        const request = await createExportRequest(head, { greetingId });
        // Only the sound is checked, so the picture is as cheap as possible.
        const output = { width: 64, height: 64, frameRate: 5 };
        const file = await collectChunks(mediaWorker.exportMedia, { ...request, output });
        const peak = measurePeak(file);
        assert.ok(peak > 0.5 && peak < 1, `peak=${peak}`);
        assert.ok(findSoundOnsetMs(file) < 900, 'the music does not start before the line');
        const [video, audio] = probeStreams(file);
        assertClose(Number(audio.duration), Number(video.duration), 0.05);
      },
    );
  }

  for (const encoderName of ['WebCodecs', 'WebAssembly']) {
    if (encoderName === 'WebAssembly') await page.evaluate('delete window.VideoEncoder');
    for (const shape of ['square', 'story'] as const) {
      await context.test(
        `${encoderName}, ${shape}: each word is within a frame of its sound`,
        async () => assertVideoFormat(await checkCaptions(mediaWorker, head, shape), 2.2, shape),
      );
    }
  }
});
