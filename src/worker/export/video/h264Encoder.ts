import type { OutputFormat } from '../../../types/clip';

/** Bits per second: 3 Mbit/s at 720×720. It grows more slowly than the area, most of which is backdrop. */
export function getVideoBitrate({ width, height }: OutputFormat): number {
  return Math.round((3e6 * Math.sqrt(width * height)) / 720);
}

/** Frames from one key frame to the next. */
export const KEY_FRAME_INTERVAL = 60;

export const BT709_COLOR_SPACE: VideoColorSpaceInit = {
  primaries: 'bt709',
  transfer: 'bt709',
  matrix: 'bt709',
  fullRange: false,
};

export interface H264Stream {
  /** One per frame. Constrained Baseline does not reorder frames. */
  packets: { data: Uint8Array; type: 'key' | 'delta' }[];
  decoderConfig: VideoDecoderConfig;
}

/** Encodes frames as H.264 Constrained Baseline. */
export interface H264Encoder {
  /** Copies `i420` and resolves when the encoder can accept another frame. */
  addFrame(i420: Uint8Array): Promise<void>;
  finishStream(): Promise<H264Stream>;
  /** Releases the encoder in any state. */
  close(): void;
}

export type CreateEncoder = (format: OutputFormat) => Promise<H264Encoder>;
