/** A worker page that passes synthetic frames to the shipped `encode`. */
import { VIDEO_FORMAT } from '../../../src/constants/export';
import { sendBytes } from '../../../src/worker/export/sendBytes';
import { encode } from '../../../src/worker/export/video/encode';
import { createSoundtrack } from '../../../src/worker/export/video/soundtrack';
import { createWasmEncoder } from '../../../src/worker/export/video/wasmEncoder';
import { createWebCodecsEncoder } from '../../../src/worker/export/video/webCodecsEncoder';
import { serveJobs } from '../../../src/worker/support/hostChannel';
import { QUADRANT_COLORS, type SyntheticClipJobs } from './syntheticClip';

const { size, frameRate } = VIDEO_FORMAT;

function createFrame(markerLevel: number): Uint8Array {
  const colors = [...QUADRANT_COLORS, [markerLevel, markerLevel, markerLevel]];
  const frame = new Uint8Array(4 * size * size).fill(255);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const quadrantIndex = 2 * Number(y >= size / 2) + Number(x >= size / 2);
      frame.set(colors[quadrantIndex], 4 * ((size - 1 - y) * size + x));
    }
  }
  return frame;
}

async function* generateFrames(durationS: number, markerMs: number): AsyncGenerator<Uint8Array> {
  const [darkFrame, brightFrame] = [createFrame(0), createFrame(255)];
  for (let index = 0; index < durationS * frameRate; index++) {
    yield (1000 * index) / frameRate < markerMs ? darkFrame : brightFrame;
  }
}

serveJobs<SyntheticClipJobs>({
  encodeSyntheticClip: async ({ encoderName, durationS, speech }, context) =>
    encode(generateFrames(durationS, speech.startMs), {
      soundtrack: await createSoundtrack(speech, durationS),
      createEncoder: encoderName === 'WebCodecs' ? createWebCodecsEncoder : createWasmEncoder,
      writeBytes: (bytes) => sendBytes(bytes, context),
    }),
});
