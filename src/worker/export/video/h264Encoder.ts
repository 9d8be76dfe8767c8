import { VIDEO_FORMAT } from '../../../constants/export';

/** Bits per second. */
export const VIDEO_BITRATE = 3_000_000;
/** Frames from one key frame to the next. */
export const KEY_FRAME_INTERVAL = 2 * VIDEO_FORMAT.frameRate;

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

/** Encodes frames of `VIDEO_FORMAT` as H.264 Constrained Baseline. */
export interface H264Encoder {
  /** Copies `i420` and resolves when the encoder can accept another frame. */
  addFrame(i420: Uint8Array): Promise<void>;
  finishStream(): Promise<H264Stream>;
  /** Releases the encoder in any state. */
  close(): void;
}
