import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { openMediaWorker } from '../../../scripts/support/mediaWorker';
import { VIDEO_FORMAT } from '../../../src/constants/export';
import { getClipContent, resolveSelection } from '../../../src/core/export/exportOptions';
import { createExportTimeline } from '../../../src/core/export/timeline';
import { SPEECH_PHRASES } from '../../../src/data/speechPhrases';
import { readHeadDescription } from '../../../src/services/model/headDescription';
import type { Pose } from '../../../src/types/animation';
import { tapButton } from './flows';
import { readStoredFile, readStoredRecords } from './storedState';

const AUDIO_SAMPLE_RATE = 8000;

/** Taps `buttonName` and returns the download that stands in for the library or the share sheet. */
export async function downloadExport(page: Page, buttonName = 'Render') {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 0 }),
    tapButton(page, buttonName),
  ]);
  return { fileName: download.suggestedFilename(), file: await readFile(await download.path()) };
}

/** Decodes an MP4 file with the browser's player. Returns one PNG per entry of `frameIndices`. */
export async function decodeVideo(page: Page, file: Buffer, frameIndices: number[]) {
  const { frameUrls, samples, ...metadata } = await page.evaluate(
    async ({ data, times, sampleRate }) => {
      const bytes = Uint8Array.fromBase64(data);
      const video = document.createElement('video');
      const waitForEvent = (eventName: string) =>
        new Promise((resolve, reject) => {
          video.addEventListener(eventName, resolve, { once: true });
          video.onerror = () => reject(new Error(video.error!.message));
        });
      video.src = URL.createObjectURL(new Blob([bytes], { type: 'video/mp4' }));
      await waitForEvent('loadeddata');
      const { videoWidth: width, videoHeight: height, duration: durationS } = video;
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const urls = [];
      for (const time of times) {
        video.currentTime = time;
        await waitForEvent('seeked');
        canvas.getContext('2d')!.drawImage(video, 0, 0);
        urls.push(canvas.toDataURL());
      }
      const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(bytes.buffer);
      return { width, height, durationS, frameUrls: urls, samples: [...audio.getChannelData(0)] };
    },
    {
      data: file.toString('base64'),
      times: frameIndices.map((frameIndex) => (frameIndex + 0.5) / VIDEO_FORMAT.frameRate),
      sampleRate: AUDIO_SAMPLE_RATE,
    },
  );
  return {
    ...metadata,
    frames: frameUrls.map((url) => Buffer.from(url.split(',')[1], 'base64')),
    pcm: { samples: Float32Array.from(samples), sampleRate: AUDIO_SAMPLE_RATE },
  };
}

export const getFrameTimeMs = (frameIndex: number) => (1000 * frameIndex) / VIDEO_FORMAT.frameRate;

/** Returns the timeline of the only finished export of the only project. */
export async function readExportTimeline(page: Page) {
  const [{ exports, speechClips }] = await readStoredRecords(page);
  const { options, durationS } = exports.find(({ state }) => state === 'done')!;
  const selection = resolveSelection(options, [...speechClips, ...SPEECH_PHRASES]);
  const content = getClipContent(selection);
  const clip = selection.speechClip;
  if (clip)
    content.speechTrack.visemes =
      clip.visemes ?? JSON.parse(String(await readStoredFile(page, clip.timingFile))).visemes;
  return createExportTimeline(content, 1000 * durationS);
}

/** Renders the only project's stored head in `poses`, as video frames without an encoder. */
export async function renderReferenceFrames(page: Page, poses: Pose[]) {
  const [record] = await readStoredRecords(page);
  const storage = {
    readFile: async (path) => (await readStoredFile(page, path)).toString('base64'),
  };
  const { mediaWorker, close } = await openMediaWorker({ browser: page.context().browser()! });
  try {
    const images = await mediaWorker.renderImages({
      head: await readHeadDescription(storage, record),
      size: VIDEO_FORMAT.size,
      background: record.exports[0].options.background,
      mimeType: 'image/png',
      shots: poses.map((pose) => ({ pose: { ...pose, morphWeights: [...pose.morphWeights] } })),
    });
    return images.map(({ data }) => Buffer.from(data, 'base64'));
  } finally {
    await close();
  }
}
