import type { OutputFormat } from '../../../types/clip';
import {
  BT709_COLOR_SPACE,
  getVideoBitrate,
  KEY_FRAME_INTERVAL,
  type H264Encoder,
  type H264Stream,
} from './h264Encoder';

/** Constrained Baseline, level 3.1, whose limit is 720×1280 at 30 frames per second. */
const CODEC = 'avc1.42e01f';
const MAX_QUEUE_SIZE = 4;
const STALL_TIMEOUT_MS = 10_000;

/** WebCodecs is missing, cannot encode H.264, failed, stalled or dropped a frame. */
export class WebCodecsError extends Error {
  override name = 'WebCodecsError';
}

/** Runs `operation`, and converts its failure or its timeout to `WebCodecsError`. */
async function runEncoderOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      timer = setTimeout(reject, STALL_TIMEOUT_MS, `no result in timeoutMs=${STALL_TIMEOUT_MS}`);
      operation().then(resolve, reject);
    });
  } catch (error) {
    throw new WebCodecsError(`VideoEncoder failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

export async function createWebCodecsEncoder(format: OutputFormat): Promise<H264Encoder> {
  const { width, height, frameRate } = format;
  const frameDurationUs = 1e6 / frameRate;
  const config: VideoEncoderConfig = {
    codec: CODEC,
    width,
    height,
    framerate: frameRate,
    bitrate: getVideoBitrate(format),
    avc: { format: 'avc' },
  };
  const packets: H264Stream['packets'] = [];
  let decoderConfig: VideoDecoderConfig | undefined;
  let submittedCount = 0;
  let notifyQueueChange: (() => void) | undefined;

  const encoder = await runEncoderOperation(async () => {
    // WebKitGTK crashes in the probe below unless this call has initialised its media back end.
    document.createElement('video').canPlayType('video/mp4');
    const { supported } = await VideoEncoder.isConfigSupported(config);
    if (!supported) throw new Error(`codec=${CODEC} is not supported`);
    const videoEncoder = new VideoEncoder({
      output: (chunk, metadata): void => {
        const data = new Uint8Array(chunk.byteLength);
        chunk.copyTo(data);
        packets.push({ data, type: chunk.type });
        decoderConfig ??= metadata?.decoderConfig;
        notifyQueueChange?.();
      },
      // An error empties the queue and closes the encoder, so its next call throws.
      error: (): void => notifyQueueChange?.(),
    });
    videoEncoder.ondequeue = (): void => notifyQueueChange?.();
    videoEncoder.configure(config);
    return videoEncoder;
  });

  function submitFrame(i420: Uint8Array, keyFrame: boolean): void {
    const frame = new VideoFrame(i420, {
      format: 'I420',
      codedWidth: width,
      codedHeight: height,
      colorSpace: BT709_COLOR_SPACE,
      timestamp: Math.round(submittedCount++ * frameDurationUs),
      duration: Math.round(frameDurationUs),
    });
    try {
      encoder.encode(frame, { keyFrame });
    } finally {
      frame.close();
    }
  }

  async function addFrame(i420: Uint8Array): Promise<void> {
    // Rate control starts with a coarse quantiser, and galleries show the first frame as the
    // thumbnail. That frame is therefore encoded twice, and its first packet is discarded.
    if (submittedCount === 0) submitFrame(i420, true);
    submitFrame(i420, submittedCount % KEY_FRAME_INTERVAL === 1);
    while (encoder.encodeQueueSize > MAX_QUEUE_SIZE) {
      await new Promise<void>((resolve) => (notifyQueueChange = resolve));
    }
  }

  async function finishStream(): Promise<H264Stream> {
    await encoder.flush();
    if (packets.length !== submittedCount) {
      throw new Error(
        `packetCount=${packets.length} differs from submittedCount=${submittedCount}`,
      );
    }
    if (!decoderConfig?.description) throw new Error('decoderConfig.description is missing');
    if (packets[1].type !== 'key') throw new Error('keyFrame=true was ignored');
    return { packets: packets.slice(1), decoderConfig };
  }

  return {
    addFrame: (i420) => runEncoderOperation(() => addFrame(i420)),
    finishStream: () => runEncoderOperation(finishStream),
    close: () => {
      if (encoder.state !== 'closed') encoder.close();
    },
  };
}
