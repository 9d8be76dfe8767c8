import {
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';
import { PROVENANCE } from '../../../constants/export';
import { convertToI420, getI420ByteCount } from '../../../core/export/convertToI420';
import type { Pcm } from '../../../core/speech/pcm';
import type { OutputFormat } from '../../../types/clip';
import { addAacSamples, createAacSource } from '../../support/aacEncoder';
import { CHUNK_BYTE_COUNT } from '../sendBytes';
import {
  BT709_COLOR_SPACE,
  type CreateEncoder,
  type H264Encoder,
  type H264Stream,
} from './h264Encoder';

/** Bits per second. */
const AUDIO_BITRATE = 96_000;

interface EncodeOptions {
  format: OutputFormat;
  /** The result of `createSoundtrack` for the duration of the frames. */
  soundtrack: Pcm;
  createEncoder: CreateEncoder;
  /** Receives consecutive parts of the file. */
  writeBytes(bytes: Uint8Array): Promise<void>;
}

async function encodeFrames(
  frames: AsyncIterable<Uint8Array>,
  encoder: H264Encoder,
  format: OutputFormat,
): Promise<H264Stream> {
  const i420 = new Uint8Array(getI420ByteCount(format));
  for await (const frame of frames) {
    convertToI420(frame, format, i420);
    await encoder.addFrame(i420);
  }
  return encoder.finishStream();
}

async function addVideoStream(
  source: EncodedVideoPacketSource,
  stream: H264Stream,
  frameRate: number,
): Promise<void> {
  const decoderConfig = { ...stream.decoderConfig, colorSpace: BT709_COLOR_SPACE };
  for (const [index, { data, type }] of stream.packets.entries()) {
    const packet = new EncodedPacket(data, type, index / frameRate, 1 / frameRate);
    await source.add(packet, index === 0 ? { decoderConfig } : undefined);
  }
}

/**
 * Encodes bottom-up RGBA `frames` as an MP4 file with its index at the front. It
 * requests a frame only when the encoder has capacity, and retains only compressed data.
 */
export async function encode(
  frames: AsyncIterable<Uint8Array>,
  { format, soundtrack, createEncoder, writeBytes }: EncodeOptions,
): Promise<void> {
  const { frameRate } = format;
  const stream = new WritableStream<StreamTargetChunk>({ write: ({ data }) => writeBytes(data) });
  const output = new Output({
    // This mode writes sequentially, so chunk positions can be ignored.
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: CHUNK_BYTE_COUNT }),
  });
  const videoSource = new EncodedVideoPacketSource('avc');
  const audioSource = await createAacSource(AUDIO_BITRATE);
  output.addVideoTrack(videoSource, { frameRate });
  output.addAudioTrack(audioSource);
  output.setMetadataTags({ comment: PROVENANCE.description });

  const encoder = await createEncoder(format);
  try {
    await output.start();
    // Audio is encoded concurrently. Both tasks must settle before their resources are released.
    const tasks = [
      encodeFrames(frames, encoder, format),
      addAacSamples(audioSource, soundtrack),
    ] as const;
    await Promise.allSettled(tasks);
    const [videoStream] = await Promise.all(tasks);
    await addVideoStream(videoSource, videoStream, frameRate);
    await output.finalize();
  } finally {
    encoder.close();
    if (output.state === 'started') await output.cancel();
  }
}
