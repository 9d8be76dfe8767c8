import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { assembleTake } from '../../../src/core/tracking/assembleTake';
import type { JobEvent, MediaWorker } from '../../../src/types/mediaWorker';
import type { TrackingEvent, VoiceChunk } from '../../../src/types/tracking';
import { createEncodedImage, openDefaultPhoto } from '../../../test/support/photoVariants';
import { measurePeak } from '../media/ffmpeg';

/** Cancels a capture job after `eventCount` events, and returns them. */
async function collectEvents<Event extends JobEvent>(
  runJob: MediaWorker['trackFace'],
  eventCount: number,
): Promise<Event[]> {
  const controller = new AbortController();
  const events: Event[] = [];
  const onEvent = (event: Event): void => {
    if (events.push(event) === eventCount) controller.abort();
  };
  const job = runJob(undefined, { signal: controller.signal, onEvent });
  await assert.rejects(job, { name: 'JobCancelledError' });
  return events;
}

export const TRACKING_CHECKS = {
  async measureTrackingRate(mediaWorker: MediaWorker): Promise<void> {
    const photo = await createEncodedImage(await (await openDefaultPhoto()).toBuffer());
    const frameRate = await mediaWorker.measureTrackingRate({ photo, frameCount: 30 });
    assert.ok(Number.isFinite(frameRate), `frameRate=${frameRate}`);
    console.log(`Tracking in WebKit: frameRate=${Math.round(frameRate)}`);
  },

  /** WebKit's mock camera shows a test card. */
  async trackFace(mediaWorker: MediaWorker): Promise<void> {
    const events = await collectEvents<TrackingEvent>(mediaWorker.trackFace, 40);
    assert.deepEqual([events[0].hint, events[39].hint], [null, 'noFace']);
  },

  async recordVoice(mediaWorker: MediaWorker): Promise<void> {
    const chunks = await collectEvents<VoiceChunk>(mediaWorker.recordVoice, 40);
    const frames = [0, 2000].map((tMs) => ({ tMs: chunks[0].maxStartMs + tMs, values: [] }));
    const peak = measurePeak(Buffer.from(assembleTake(frames, chunks).audio.data, 'base64'));
    assert.ok(peak > 0.1, `peak=${peak}`);
  },

  async analyzeTake(mediaWorker: MediaWorker): Promise<void> {
    const audio = readFileSync('test/fixtures/speech/microphone.wav', 'base64');
    const { visemes } = await mediaWorker.analyzeTake({ audio });
    assert.ok(
      visemes.some(({ shape }) => shape === 'MBP'),
      JSON.stringify(visemes),
    );
  },
};
