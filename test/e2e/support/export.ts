import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { collectChunks } from '../../../scripts/support/collectChunks';
import { openMediaWorker } from '../../../scripts/support/mediaWorker';
import { nodeAssets } from '../../../scripts/support/nodeAssets';
import { createClip } from '../../../src/core/export/createClip';
import { findSpeechClip, getOutputFormat } from '../../../src/core/export/exportOptions';
import { SPEECH_PHRASES } from '../../../src/data/speechPhrases';
import { readHeadDescription } from '../../../src/services/model/headDescription';
import { loadSpeech } from '../../../src/services/speech/loadSpeech';
import { tapButton } from './flows';
import { readStoredFile, readStoredRecords } from './storedState';

const AUDIO_SAMPLE_RATE = 8000;
const FRAME_RATE = 30;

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
      times: frameIndices.map((frameIndex) => (frameIndex + 0.5) / FRAME_RATE),
      sampleRate: AUDIO_SAMPLE_RATE,
    },
  );
  return {
    ...metadata,
    frames: frameUrls.map((url) => Buffer.from(url.split(',')[1], 'base64')),
    pcm: { samples: Float32Array.from(samples), sampleRate: AUDIO_SAMPLE_RATE },
  };
}

export const getFrameTimeMs = (frameIndex: number) => (1000 * frameIndex) / FRAME_RATE;

/** Rebuilds the request of the only finished export of the only project from its record. */
export async function readExportRequest(page: Page) {
  const [record] = await readStoredRecords(page);
  const { options } = record.exports.find(({ state }) => state === 'done')!;
  const storage = {
    readFile: async (path) => (await readStoredFile(page, path)).toString('base64'),
  };
  const speechClip = findSpeechClip(options, [...record.speechClips, ...SPEECH_PHRASES]);
  const speech = await loadSpeech({ storage, assetReader: nodeAssets }, speechClip);
  return {
    ...createClip(options, { speech, backdrop: options.backdrop, accessories: record.project }),
    output: getOutputFormat(options),
    head: await readHeadDescription(storage, record),
  };
}

/** Renders the poster of the requested clip after each of `clipChanges`, without a video encoder. */
export async function renderReferenceFrames(page: Page, request, clipChanges) {
  const { mediaWorker, close } = await openMediaWorker({ browser: page.context().browser()! });
  const renderPoster = (changes) =>
    collectChunks(mediaWorker.exportMedia, {
      ...request,
      format: 'png',
      clip: { ...request.clip, ...changes },
    });
  return Promise.all(clipChanges.map(renderPoster)).finally(close);
}
