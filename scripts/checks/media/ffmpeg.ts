import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';

const SAMPLE_RATE = 48_000;
/** A sound starts at the first sample above this fraction of its peak. */
const ONSET_RATIO = 0.2;
/** The least silence between two sounds, in samples. */
const MIN_GAP_LENGTH = SAMPLE_RATE / 20;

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

export function probeTags(file: Buffer): Record<string, string> {
  return JSON.parse(
    String(runTool('ffprobe', '-count_packets -show_streams -show_format -of json -', file)),
  ).format.tags;
}

/** Returns a WAV file of a sine wave that sounds for `pulseMs` of every `intervalMs`. */
export function createTone(
  durationMs: number,
  intervalMs = durationMs,
  pulseMs = durationMs,
): Buffer {
  const expression = `0.3*sin(880*PI*t)*lt(mod(1000*t,${intervalMs}),${pulseMs})`;
  return runTool('ffmpeg', `-f lavfi -i aevalsrc='${expression}':d=${durationMs / 1000} -f wav -`);
}

/** Returns the absolute value of each sample. */
function decodeMagnitudes(file: Buffer): Float32Array {
  const bytes = runTool('ffmpeg', `-i - -ac 1 -ar ${SAMPLE_RATE} -f f32le -`, file);
  return new Float32Array(new Uint8Array(bytes).buffer).map(Math.abs);
}

export function measurePeak(file: Buffer): number {
  return decodeMagnitudes(file).reduce((max, value) => Math.max(max, value));
}

/** Returns the time in ms at which each sound starts. */
export function listSoundOnsets(file: Buffer): number[] {
  const threshold = ONSET_RATIO * measurePeak(file);
  const onsets: number[] = [];
  let lastLoudIndex = -Infinity;
  decodeMagnitudes(file).forEach((magnitude, index) => {
    if (magnitude <= threshold) return;
    if (index - lastLoudIndex > MIN_GAP_LENGTH) onsets.push((1000 * index) / SAMPLE_RATE);
    lastLoudIndex = index;
  });
  return onsets;
}

/** Returns -1 for silence. */
export function findSoundOnsetMs(file: Buffer): number {
  return listSoundOnsets(file)[0] ?? -1;
}

/** Returns each frame as RGB, sampled on a grid of `size` by `size` points in reading order. */
export function decodeFrames(file: Buffer, size: number): Buffer[] {
  const filter = `format=rgb24,scale=${size}:${size}:flags=neighbor`;
  const bytes = runTool('ffmpeg', `-i - -vf ${filter} -f rawvideo -`, file);
  const frameByteCount = 3 * size * size;
  return Array.from({ length: bytes.length / frameByteCount }, (_, index) =>
    bytes.subarray(index * frameByteCount, (index + 1) * frameByteCount),
  );
}
