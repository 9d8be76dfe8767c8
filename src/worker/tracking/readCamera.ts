import { colors } from '../../constants/theme';
import { createCenteredCrop } from '../../core/crop/cropEditing';
import { computeQuantile } from '../../core/statistics';
import { createMirrorEncoder } from '../../core/tracking/mirrorEncoder';
import type { ImageSize } from '../../types/photo';
import type { TrackingEvent } from '../../types/tracking';
import { createCropReader } from '../detection/drawCrop';
import type { StreamReader } from './captureStream';
import type { FaceTracker } from './faceTracker';

/** A frame is dark if even its highlights are, which does not depend on the skin's tone. */
const DARKNESS = { intervalMs: 1000, sampleSize: 16, quantile: 0.95, maxLevel: 40 };

const readThumbnail = createCropReader(DARKNESS.sampleSize);

function isFrameDark(video: HTMLVideoElement, size: ImageSize): boolean {
  const { data } = readThumbnail(video, createCenteredCrop(size));
  const colorLevels = data.filter((_, index) => index % 4 < 3);
  return computeQuantile(colorLevels, DARKNESS.quantile) < DARKNESS.maxLevel;
}

/** Fills the page with the mirrored `stream` under a face guide. The page's CSP allows no style sheet. */
function mountSelfView(stream: MediaStream, endSignal: AbortSignal): HTMLVideoElement {
  const video = document.createElement('video');
  const guide = document.createElement('div');
  Object.assign(video, { srcObject: stream, muted: true, playsInline: true });
  Object.assign(video.style, {
    position: 'fixed',
    inset: '0',
    width: '100%',
    height: '100%',
    objectFit: 'cover',
    transform: 'scaleX(-1)',
    // Android draws a placeholder until the first frame.
    opacity: '0.01',
  });
  Object.assign(guide.style, {
    position: 'fixed',
    inset: '14% 17%',
    border: `1.5vw dashed ${colors.text}`,
    borderRadius: '50%',
    opacity: '0.6',
  });
  video.requestVideoFrameCallback(() => (video.style.opacity = '1'));
  document.body.append(video, guide);
  endSignal.addEventListener('abort', () => {
    video.srcObject = null;
    video.remove();
    guide.remove();
  });
  return video;
}

/** Tracks the newest frame whenever the previous one is done, so a late frame is dropped. */
export function createCameraReader(
  trackFace: FaceTracker,
  sendEvent: (event: TrackingEvent) => void,
): StreamReader {
  return async (stream, endSignal) => {
    const video = mountSelfView(stream, endSignal);
    const encodePose = createMirrorEncoder();
    let light = { isDark: false, tMs: performance.now() };
    await video.play();
    while (!endSignal.aborted) {
      const tMs = await new Promise<number>((resolve) =>
        video.requestVideoFrameCallback((nowMs, { captureTime }) => resolve(captureTime ?? nowMs)),
      );
      const size = { width: video.videoWidth, height: video.videoHeight };
      if (tMs - light.tMs > DARKNESS.intervalMs) light = { isDark: isFrameDark(video, size), tMs };
      sendEvent(encodePose(await trackFace(video, size, tMs), tMs, light.isDark));
    }
  };
}
