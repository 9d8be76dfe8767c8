import type * as H264Library from 'h264-mp4-encoder';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';
import { memoizeAsync } from '../../../core/memoizeAsync';
import type { OutputFormat } from '../../../types/clip';
import { loadScriptAsset } from '../../support/assets';
import {
  getVideoBitrate,
  KEY_FRAME_INTERVAL,
  type H264Encoder,
  type H264Stream,
} from './h264Encoder';

/** Defined by the `h264_encoder` script asset. */
declare const HME: typeof H264Library;

/** The library's range is 0 (best quality) to 10 (fastest). */
const ENCODER_SPEED = 5;

/** Offsets of the constraint flags in an `avcC` record: in its header, and in its first SPS. */
const CONSTRAINT_FLAG_OFFSETS = [2, 10];
const CONSTRAINED_BASELINE_FLAGS = 0b1100_0000;

const loadLibrary = memoizeAsync(() => loadScriptAsset('h264_encoder'));

/** The library uses no tool outside Constrained Baseline, but declares plain Baseline. */
function declareConstrainedBaseline(config: VideoDecoderConfig): VideoDecoderConfig {
  const description = Uint8Array.from(config.description as Uint8Array);
  for (const offset of CONSTRAINT_FLAG_OFFSETS) description[offset] |= CONSTRAINED_BASELINE_FLAGS;
  return { ...config, description };
}

async function demuxVideo(file: Uint8Array): Promise<H264Stream> {
  const input = new Input({ source: new BufferSource(file), formats: [MP4] });
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error(`no video track in byteLength=${file.length}`);
  const packets: H264Stream['packets'] = [];
  const sink = new EncodedPacketSink(track);
  for await (const packet of sink.packets(undefined, undefined, { verifyKeyPackets: true })) {
    packets.push(packet);
  }
  return { packets, decoderConfig: declareConstrainedBaseline(decoderConfig) };
}

/** h264-mp4-encoder writes a silent MP4 with the index at the end, so its packets are remuxed. */
export async function createWasmEncoder(format: OutputFormat): Promise<H264Encoder> {
  await loadLibrary();
  const encoder = await HME.createH264MP4Encoder();
  encoder.width = format.width;
  encoder.height = format.height;
  encoder.frameRate = format.frameRate;
  encoder.kbps = getVideoBitrate(format) / 1000;
  encoder.groupOfPictures = KEY_FRAME_INTERVAL;
  encoder.speed = ENCODER_SPEED;
  encoder.initialize();
  let isFinalized = false;

  return {
    addFrame: async (i420) => encoder.addFrameYuv(i420),
    finishStream: () => {
      isFinalized = true;
      encoder.finalize();
      return demuxVideo(encoder.FS.readFile(encoder.outputFilename));
    },
    close: () => {
      if (!isFinalized) encoder.finalize();
      encoder.FS.unlink(encoder.outputFilename);
      encoder.delete();
    },
  };
}
