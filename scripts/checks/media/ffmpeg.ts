import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';

const SAMPLE_RATE = 48_000;
/** A sound starts at the first sample above this fraction of its peak. */
const ONSET_RATIO = 0.2;

type StreamInfo = Record<string, string | number>;

/** Returns the tool's standard output for `input`, and fails if it reports any error. */
function runTool(tool: 'ffmpeg' | 'ffprobe', options: string, input?: Buffer): Buffer {
  const { stdout, stderr, status } = spawnSync(tool, `-v error ${options}`.split(' '), {
    input,
    maxBuffer: 2 ** 28,
  });
  assert.equal(status, 0, `${tool} is not installed or failed: ${stderr}`);
  assert.equal(String(stderr), '');
  return stdout;
}

/** Decodes `file` from a pipe, which requires an MP4's index to be at the front. */
export function probeStreams(file: Buffer): StreamInfo[] {
  return JSON.parse(String(runTool('ffprobe', '-count_frames -show_streams -of json -', file)))
    .streams;
}

/** Returns a WAV file with half a second of a sine wave. */
export function createTone(): Buffer {
  return runTool('ffmpeg', '-f lavfi -i sine=440:duration=0.5 -f wav -');
}

export function findSoundOnsetMs(file: Buffer): number {
  const bytes = runTool('ffmpeg', `-i - -ac 1 -ar ${SAMPLE_RATE} -f f32le -`, file);
  const magnitudes = new Float32Array(new Uint8Array(bytes).buffer).map(Math.abs);
  const peak = magnitudes.reduce((max, value) => Math.max(max, value));
  return (1000 * magnitudes.findIndex((value) => value > ONSET_RATIO * peak)) / SAMPLE_RATE;
}

/** Returns, for each frame, the RGB at the centres of its four quadrants in reading order. */
export function sampleQuadrants(file: Buffer): number[][] {
  const bytes = runTool(
    'ffmpeg',
    '-i - -vf format=rgb24,scale=2:2:flags=neighbor -f rawvideo -',
    file,
  );
  return Array.from({ length: bytes.length / 12 }, (_, index) => [
    ...bytes.subarray(index * 12, index * 12 + 12),
  ]);
}
