import assert from 'node:assert/strict';
import type { ClipShape } from '../../../src/types/clip';
import type { HeadDescription } from '../../../src/types/head';
import type { MediaWorker } from '../../../src/types/mediaWorker';
import type { Speech } from '../../../src/types/speech';
import { collectChunks } from '../../support/collectChunks';
import { createExportRequest } from '../../support/exportRequests';
import { createTone, decodeFrames, listSoundOnsets } from './ffmpeg';

/** The word starts are not multiples of a frame's duration. */
const WORD_INTERVAL_MS = 310;
const WORD_DURATION_MS = 200;
const WORDS = ['One', 'two', 'three', 'four'];
const FRAME_MS = 1000 / 30;
const SAMPLE_SIZE = 180;

/** Returns the centre of the highlighted word in fractions of the frame, or null if there is none. */
function locateHighlight(frame: Buffer): { x: number; y: number } | null {
  let [sumX, sumY, count] = [0, 0, 0];
  for (let index = 0; index < SAMPLE_SIZE ** 2; index++) {
    const [red, green, blue] = frame.subarray(3 * index, 3 * index + 3);
    if (red < 200 || green < 170 || blue > 90) continue;
    sumX += index % SAMPLE_SIZE;
    sumY += Math.floor(index / SAMPLE_SIZE);
    count++;
  }
  return count < 5 ? null : { x: sumX / count / SAMPLE_SIZE, y: sumY / count / SAMPLE_SIZE };
}

/** Exports one tone per word, and asserts that each highlight starts within a frame of its tone. */
export async function checkCaptions(
  mediaWorker: MediaWorker,
  head: HeadDescription,
  shape: ClipShape,
): Promise<Buffer> {
  const durationMs = WORDS.length * WORD_INTERVAL_MS;
  const data = createTone(durationMs, WORD_INTERVAL_MS, WORD_DURATION_MS).toString('base64');
  const speech: Speech = {
    audio: { data, format: 'wav', effect: 'normal' },
    durationMs,
    mood: null,
    visemes: [],
    words: WORDS.map((text, index) => {
      const startMs = index * WORD_INTERVAL_MS;
      return { text, startMs, endMs: startMs + WORD_DURATION_MS };
    }),
  };
  const request = await createExportRequest(
    head,
    { shape, length: 'fit', expressionIds: [], hasWink: false },
    speech,
  );
  const file = await collectChunks(mediaWorker.exportMedia, request);

  const centers = decodeFrames(file, SAMPLE_SIZE).map(locateHighlight);
  const highlightOnsets = centers.flatMap((center, index) =>
    center && center.x - (centers[index - 1]?.x ?? 0) > 0.05 ? [index * FRAME_MS] : [],
  );
  const soundOnsets = listSoundOnsets(file);
  const message = `highlightOnsets=${highlightOnsets} soundOnsets=${soundOnsets}`;
  assert.deepEqual(
    [highlightOnsets.length, soundOnsets.length],
    [WORDS.length, WORDS.length],
    message,
  );
  assert.ok(
    soundOnsets.every((onsetMs, index) => Math.abs(onsetMs - highlightOnsets[index]) <= FRAME_MS),
    message,
  );
  if (shape === 'story') assert.ok(centers.every((center) => (center?.y ?? 0) < 0.78));
  return file;
}
