/** A worker page that passes the frames of a video file to the shipped tracker. */
import { BufferSource, CanvasSink, Input, MP4 } from 'mediabunny';
import { decodeBase64 } from '../../src/worker/support/base64';
import { serveJobs } from '../../src/worker/support/hostChannel';
import { createFaceTracker } from '../../src/worker/tracking/faceTracker';
import type { TimedPose, VideoTrackingJobs } from './trackVideo';

serveJobs<VideoTrackingJobs>({
  async trackVideo(data) {
    const input = new Input({ formats: [MP4], source: new BufferSource(decodeBase64(data)) });
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error('the file has no video track');
    const trackFace = createFaceTracker();
    const poses: TimedPose[] = [];
    for await (const { canvas, timestamp } of new CanvasSink(track, { poolSize: 1 }).canvases()) {
      const tMs = Math.round(1000 * timestamp);
      poses.push({ tMs, pose: await trackFace(canvas, canvas, tMs) });
    }
    return poses;
  },
});
