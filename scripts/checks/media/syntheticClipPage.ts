/** A worker page that passes synthetic frames to the shipped `encode`. */
import type { OutputFormat, Soundtrack } from '../../../src/types/clip';
import { sendBytes } from '../../../src/worker/export/sendBytes';
import { encode } from '../../../src/worker/export/video/encode';
import { createSoundtrack } from '../../../src/worker/export/video/soundtrack';
import { createWasmEncoder } from '../../../src/worker/export/video/wasmEncoder';
import { createWebCodecsEncoder } from '../../../src/worker/export/video/webCodecsEncoder';
import { serveJobs } from '../../../src/worker/support/hostChannel';
import { QUADRANT_COLORS, type SyntheticClipJobs } from './syntheticClip';

function createFrame({ width, height }: OutputFormat, markerLevel: number): Uint8Array {
  const colors = [...QUADRANT_COLORS, [markerLevel, markerLevel, markerLevel]];
  const frame = new Uint8Array(4 * width * height).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const quadrantIndex = 2 * Number(y >= height / 2) + Number(x >= width / 2);
      frame.set(colors[quadrantIndex], 4 * ((height - 1 - y) * width + x));
    }
  }
  return frame;
}

async function* generateFrames(
  format: OutputFormat,
  { durationMs, speech }: Soundtrack,
): AsyncGenerator<Uint8Array> {
  const [darkFrame, brightFrame] = [createFrame(format, 0), createFrame(format, 255)];
  for (let index = 0; 1000 * index < durationMs * format.frameRate; index++) {
    yield speech && (1000 * index) / format.frameRate >= speech.startMs ? brightFrame : darkFrame;
  }
}

serveJobs<SyntheticClipJobs>({
  encodeSyntheticClip: async ({ encoderName, format, soundtrack }, context) =>
    encode(generateFrames(format, soundtrack), {
      format,
      soundtrack: await createSoundtrack(soundtrack),
      createEncoder: encoderName === 'WebCodecs' ? createWebCodecsEncoder : createWasmEncoder,
      writeBytes: (bytes) => sendBytes(bytes, context),
    }),
});
