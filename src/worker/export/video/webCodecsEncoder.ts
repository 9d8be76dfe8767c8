import { VIDEO_FORMAT } from '../../../constants/export';
import {
  BT709_COLOR_SPACE,
  KEY_FRAME_INTERVAL,
  VIDEO_BITRATE,
  type H264Encoder,
  type H264Stream,
} from './h264Encoder';

const { size, frameRate } = VIDEO_FORMAT;
const FRAME_DURATION_US = 1e6 / frameRate;
const MAX_QUEUE_SIZE = 4;
const STALL_TIMEOUT_MS = 10_000;

const ENCODER_CONFIG: VideoEncoderConfig = {
  // Constrained Baseline, level 3.1.
  codec: 'avc1.42e01f',
  width: size,
  height: size,
  framerate: frameRate,
  bitrate: VIDEO_BITRATE,
  avc: { format: 'avc' },
};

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

export async function createWebCodecsEncoder(): Promise<H264Encoder> {
  const packets: H264Stream['packets'] = [];
  let decoderConfig: VideoDecoderConfig | undefined;
  let frameCount = 0;
  let notifyQueueChange: (() => void) | undefined;

  const encoder = await runEncoderOperation(async () => {
    // WebKitGTK crashes in the probe below unless this call has initialised its media back end.
    document.createElement('video').canPlayType('video/mp4');
    const { supported } = await VideoEncoder.isConfigSupported(ENCODER_CONFIG);
    if (!supported) throw new Error(`codec=${ENCODER_CONFIG.codec} is not supported`);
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
    videoEncoder.configure(ENCODER_CONFIG);
    return videoEncoder;
  });

  async function addFrame(i420: Uint8Array): Promise<void> {
    const frame = new VideoFrame(i420, {
      format: 'I420',
      codedWidth: size,
      codedHeight: size,
      colorSpace: BT709_COLOR_SPACE,
      timestamp: Math.round(frameCount * FRAME_DURATION_US),
      duration: Math.round(FRAME_DURATION_US),
    });
    try {
      encoder.encode(frame, { keyFrame: frameCount++ % KEY_FRAME_INTERVAL === 0 });
    } finally {
      frame.close();
    }
    while (encoder.encodeQueueSize > MAX_QUEUE_SIZE) {
      await new Promise<void>((resolve) => (notifyQueueChange = resolve));
    }
  }

  async function finishStream(): Promise<H264Stream> {
    await encoder.flush();
    if (packets.length !== frameCount) {
      throw new Error(`packetCount=${packets.length} differs from frameCount=${frameCount}`);
    }
    if (!decoderConfig?.description) throw new Error('decoderConfig.description is missing');
    return { packets, decoderConfig };
  }

  return {
    addFrame: (i420) => runEncoderOperation(() => addFrame(i420)),
    finishStream: () => runEncoderOperation(finishStream),
    close: () => {
      if (encoder.state !== 'closed') encoder.close();
    },
  };
}
