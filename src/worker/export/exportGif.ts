import { GIFEncoder, quantize } from 'gifenc';
import { createPaletteMapper, type Palette } from '../../core/export/paletteMapper';
import type { ArtworkRequest } from '../../types/exportJobs';
import type { JobContext } from '../../types/mediaWorker';
import { createGifProvenance } from './provenance';
import { CHUNK_BYTE_COUNT, sendBytes } from './sendBytes';
import { renderFrames, type RenderClipFrame } from './video/renderFrames';

const PALETTE_FRAME_COUNT = 8;
/** Marks a pixel that equals the previous frame's. The palette uses the indices below it. */
const UNCHANGED_INDEX = 255;
/** The GIF disposal method that leaves a frame in place under the next one. */
const DISPOSAL_KEEP = 1;

/** Returns one palette for the whole clip, which avoids flicker, with the background at index 0. */
async function createPalette(
  renderClipFrame: RenderClipFrame,
  { clip, output }: ArtworkRequest,
  signal: AbortSignal,
): Promise<Palette> {
  const samples = new Uint8Array(PALETTE_FRAME_COUNT * 4 * output.width * output.height);
  const frameRate = (1000 * PALETTE_FRAME_COUNT) / clip.durationMs;
  let byteOffset = 0;
  for await (const frame of renderFrames({ renderClipFrame, clip, frameRate, signal })) {
    samples.set(frame, byteOffset);
    byteOffset += frame.length;
  }
  const topRightColor = [...samples.subarray(-4, -1)];
  return [topRightColor, ...quantize(samples, UNCHANGED_INDEX - 1)];
}

/** Returns the start time in ms of a frame, rounded to the 10 ms resolution of the format. */
function getFrameTime(frameIndex: number, frameRate: number): number {
  return 10 * Math.round((100 * frameIndex) / frameRate);
}

/** Sends the clip as a looping GIF, while it is being rendered. */
export async function exportGif(
  renderClipFrame: RenderClipFrame,
  { clip, output }: ArtworkRequest,
  context: JobContext,
): Promise<void> {
  const { width, height, frameRate } = output;
  const palette = await createPalette(renderClipFrame, { clip, output }, context.signal);
  const mapToIndices = createPaletteMapper(palette, output);
  const displayedIndices = new Uint8Array(width * height).fill(UNCHANGED_INDEX);
  const encoder = GIFEncoder({ auto: false });
  encoder.writeHeader();

  let frameIndex = 0;
  for await (const frame of renderFrames({ ...context, renderClipFrame, clip, frameRate })) {
    const indices = mapToIndices(frame);
    for (let offset = 0; offset < indices.length; offset++) {
      if (indices[offset] === displayedIndices[offset]) indices[offset] = UNCHANGED_INDEX;
      else displayedIndices[offset] = indices[offset];
    }
    const isFirst = frameIndex === 0;
    encoder.writeFrame(indices, width, height, {
      first: isFirst,
      palette: isFirst ? palette : undefined,
      delay: getFrameTime(frameIndex + 1, frameRate) - getFrameTime(frameIndex, frameRate),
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
  encoder.stream.writeBytes(createGifProvenance());
  encoder.finish();
  await sendBytes(encoder.bytesView(), context);
}
