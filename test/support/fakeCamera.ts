import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { FAKE_MICROPHONE_ARGUMENTS } from '../../scripts/support/chromium';
import { colors } from '../../src/constants/theme';
import { computePose } from '../../src/core/animation/computePose';
import type { Keyframe } from '../../src/types/animation';
import type { HeadDescription } from '../../src/types/head';
import type { MediaWorker } from '../../src/types/mediaWorker';

/** Chromium plays a Motion JPEG file at 30 frames a second. */
export const CAMERA_FRAME_MS = 1000 / 30;
const CAMERA_SIZE = 384;

/** Returns one JPEG file of `head` per entry of `poses`. */
export async function renderPoses(
  mediaWorker: MediaWorker,
  head: HeadDescription,
  poses: Omit<Keyframe, 'tMs'>[],
): Promise<Buffer[]> {
  const shots = poses.map((keyframe) => {
    const layers = [{ startMs: 0, keyframes: [{ ...keyframe, tMs: 0 }] }];
    const pose = computePose({ tracks: [], layers, winks: [], idleSeed: null }, 0);
    return { pose: { ...pose, morphWeights: [...pose.morphWeights] } };
  });
  const images = await mediaWorker.renderImages({
    head,
    shots,
    size: CAMERA_SIZE,
    background: colors.sceneBackground,
    mimeType: 'image/jpeg',
  });
  return images.map(({ data }) => Buffer.from(data, 'base64'));
}

export function addSensorNoise(frame: Buffer): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 8 } as const;
  const size = { width: CAMERA_SIZE, height: CAMERA_SIZE };
  const input = { create: { ...size, channels: 3, background: 'gray', noise } } as const;
  return sharp(frame)
    .composite([{ input, blend: 'overlay' }])
    .jpeg()
    .toBuffer();
}

/** Returns Chromium's arguments for a camera that repeats the JPEG files `frames`, and a microphone. */
export function createCameraArguments(frames: readonly Uint8Array[]): string[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'facelet-camera-'));
  process.once('exit', () => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'camera.mjpeg');
  writeFileSync(filePath, Buffer.concat(frames));
  return [...FAKE_MICROPHONE_ARGUMENTS, `--use-file-for-fake-video-capture=${filePath}`];
}

/** Runs in a page. It appends every track that the page opens to the global `openedTracks`. */
export function recordOpenedTracks(): void {
  const openedTracks: MediaStreamTrack[] = [];
  const { getUserMedia } = MediaDevices.prototype;
  Object.assign(window, { openedTracks });
  MediaDevices.prototype.getUserMedia = async function (constraints): Promise<MediaStream> {
    const stream = await getUserMedia.call(this, constraints);
    openedTracks.push(...stream.getTracks());
    return stream;
  };
}
