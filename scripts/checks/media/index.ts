// Checks exported files with ffprobe, ffmpeg and Khronos's glTF validator.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { validateBytes } from 'gltf-validator';
import { collectChunks } from '../../support/collectChunks';
import { createVideoRequest, generateDefaultHead } from '../../support/exportRequests';
import { openMediaWorker } from '../../support/mediaWorker';
import { createTone, findSoundOnsetMs, probeStreams, sampleQuadrants } from './ffmpeg';
import { QUADRANT_COLORS, type SyntheticClipJobs } from './syntheticClip';

const SYNC_TOLERANCE_MS = 20;
const COLOR_TOLERANCE = 5;
const ERROR_SEVERITY = 0;

function assertIncludes(actual: Record<string, unknown>, expected: Record<string, unknown>): void {
  assert.deepEqual(actual, { ...actual, ...expected });
}

function assertClose(actual: number, expected: number, tolerance: number): void {
  assert.ok(Math.abs(actual - expected) <= tolerance, `actual=${actual}, expected=${expected}`);
}

function assertVideoFormat(file: Buffer, durationS: number): void {
  const [video, audio] = probeStreams(file);
  assertIncludes(video, {
    codec_name: 'h264',
    profile: 'Constrained Baseline',
    width: 720,
    height: 720,
    pix_fmt: 'yuv420p',
    color_range: 'tv',
    color_space: 'bt709',
    color_primaries: 'bt709',
    avg_frame_rate: '30/1',
    nb_read_frames: String(30 * durationS),
  });
  assertIncludes(audio, { codec_name: 'aac', profile: 'LC' });
  assertClose(Number(audio.duration), durationS, 0.05);
  assert.ok(file.indexOf('moov') < file.indexOf('mdat'));
}

for (const encoderName of ['WebCodecs', 'WebAssembly'] as const) {
  test(`${encoderName} encoder`, async (context) => {
    const { mediaWorker, close } = await openMediaWorker<SyntheticClipJobs>({
      entryPoint: path.join(__dirname, 'syntheticClipPage.ts'),
    });
    context.after(close);
    const audio = {
      data: createTone().toString('base64'),
      format: 'wav',
      effect: 'normal',
    } as const;

    for (const durationS of [5, 10, 15]) {
      await context.test(`${durationS} s: format, colours and synchronisation`, async () => {
        const speech = { audio, startMs: 1000 * (durationS - 1) };
        const file = await collectChunks(mediaWorker.encodeSyntheticClip, {
          encoderName,
          durationS,
          speech,
        });
        assertVideoFormat(file, durationS);

        const frames = sampleQuadrants(file);
        QUADRANT_COLORS.flat().forEach((value, index) =>
          assertClose(frames[15][index], value, COLOR_TOLERANCE),
        );
        const markerMs = (1000 * frames.findIndex((channels) => channels[9] > 128)) / 30;
        assertClose(findSoundOnsetMs(file), markerMs, SYNC_TOLERANCE_MS);
      });
    }
  });
}

test('exports of the default head', async (context) => {
  const { mediaWorker, close } = await openMediaWorker();
  context.after(close);
  const head = await generateDefaultHead(mediaWorker);

  await context.test('the MP4 has its sound at the start of the speech track', async () => {
    const request = await createVideoRequest(head, 5);
    const file = await collectChunks(mediaWorker.exportMedia, { format: 'mp4', ...request });
    assertVideoFormat(file, 5);
    assert.ok(request.speech);
    const phraseOnsetMs = findSoundOnsetMs(Buffer.from(request.speech.audio.data, 'base64'));
    assertClose(findSoundOnsetMs(file), request.speech.startMs + phraseOnsetMs, SYNC_TOLERANCE_MS);
  });

  await context.test('the GLB is valid with own hair, and with a style and glasses', async () => {
    const styledHead = await generateDefaultHead(mediaWorker, {
      glassesOn: true,
      hairStyleId: 'bob',
      hairColorId: 'blonde',
    });
    for (const description of [head, styledHead]) {
      const file = await collectChunks(mediaWorker.exportMedia, {
        format: 'glb',
        head: description,
      });
      const { issues, info } = await validateBytes(new Uint8Array(file));
      assert.deepEqual(
        issues.messages.filter(({ severity }) => severity === ERROR_SEVERITY),
        [],
      );
      // Only a style's texture has an alpha channel to preserve.
      const hasPng = info.resources.some(({ mimeType }) => mimeType === 'image/png');
      assert.equal(hasPng, description === styledHead);
    }
  });
});
