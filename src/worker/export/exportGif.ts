import { GIFEncoder, quantize } from 'gifenc';
import { GIF_FORMAT } from '../../constants/export';
import { createPaletteMapper, type Palette } from '../../core/export/paletteMapper';
import type { HeadScene } from '../../rendering/headScene';
import type { ClipDescription } from '../../types/export';
import type { JobContext } from '../../types/mediaWorker';
import { CHUNK_BYTE_COUNT, sendBytes } from './sendBytes';
import { renderFrames } from './video/renderFrames';

const { size, frameRate } = GIF_FORMAT;
const PALETTE_FRAME_COUNT = 8;
/** Marks a pixel that equals the previous frame's. The palette uses the indices below it. */
const UNCHANGED_INDEX = 255;
/** The GIF disposal method that leaves a frame in place under the next one. */
const DISPOSAL_KEEP = 1;

/** Returns one palette for the whole clip, which avoids flicker, with the background at index 0. */
async function createPalette(
  headScene: HeadScene,
  clip: ClipDescription,
  signal: AbortSignal,
): Promise<Palette> {
  const samples = new Uint8Array(PALETTE_FRAME_COUNT * 4 * size * size);
  const sampleRate = PALETTE_FRAME_COUNT / clip.durationS;
  let byteOffset = 0;
  for await (const frame of renderFrames({
    ...clip,
    headScene,
    size,
    frameRate: sampleRate,
    signal,
  })) {
    samples.set(frame, byteOffset);
    byteOffset += frame.length;
  }
  const topRightColor = [...samples.subarray(-4, -1)];
  return [topRightColor, ...quantize(samples, UNCHANGED_INDEX - 1)];
}

/** Returns the start time in ms of a frame, rounded to the 10 ms resolution of the format. */
function getFrameTime(frameIndex: number): number {
  return 10 * Math.round((100 * frameIndex) / frameRate);
}

/** Sends the clip as a looping GIF, while it is being rendered. */
export async function exportGif(
  headScene: HeadScene,
  clip: ClipDescription,
  context: JobContext,
): Promise<void> {
  const palette = await createPalette(headScene, clip, context.signal);
  const mapToIndices = createPaletteMapper(palette, size);
  const displayedIndices = new Uint8Array(size * size).fill(UNCHANGED_INDEX);
  const encoder = GIFEncoder({ auto: false });
  encoder.writeHeader();

  let frameIndex = 0;
  for await (const frame of renderFrames({ ...clip, ...GIF_FORMAT, ...context, headScene })) {
    const indices = mapToIndices(frame);
    for (let offset = 0; offset < indices.length; offset++) {
      if (indices[offset] === displayedIndices[offset]) indices[offset] = UNCHANGED_INDEX;
      else displayedIndices[offset] = indices[offset];
    }
    const isFirst = frameIndex === 0;
    encoder.writeFrame(indices, size, size, {
      first: isFirst,
      palette: isFirst ? palette : undefined,
      delay: getFrameTime(frameIndex + 1) - getFrameTime(frameIndex),
      repeat: 0,
      transparent: !isFirst,
      transparentIndex: UNCHANGED_INDEX,
      dispose: DISPOSAL_KEEP,
    });
    frameIndex += 1;
    if (encoder.bytesView().length >= CHUNK_BYTE_COUNT) {
      await sendBytes(encoder.bytesView(), context);
      encoder.reset();
    }
  }
  encoder.finish();
  await sendBytes(encoder.bytesView(), context);
}
