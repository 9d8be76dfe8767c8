import { fromByteArray } from 'base64-js';
import { MAX_SPEECH_DURATION_MS } from '../../constants/speech';
import type { Base64 } from '../../types/binary';
import type { PoseFrame } from '../../types/poseFrame';
import type { Speech } from '../../types/speech';
import type { VoiceChunk } from '../../types/tracking';
import { getSampleCount } from '../speech/pcm';
import { createWavHeader } from '../speech/wav';

/** The delay of the mouth's filter, which a take removes. */
const FILTER_LAG_MS = 12;
const SILENT_SAMPLE_RATE = 8000;
/** Three 16-bit samples are eight base64 characters, so audio is cut and joined without decoding. */
const BLOCK = { sampleCount: 3, length: 8 };
/** Two silent samples, which complete the last block of the header. */
const HEADER_PADDING = [0, 0, 0, 0];
const ZERO_CHARACTER = 'A';

/** Returns a WAV file of the range of the page's clock from `startMs`, with silence outside `chunks`. */
function joinChunks(chunks: readonly VoiceChunk[], startMs: number, durationMs: number): Base64 {
  const sampleRate = chunks[0]?.sampleRate ?? SILENT_SAMPLE_RATE;
  const countBlocks = (intervalMs: number): number =>
    Math.round(getSampleCount(Math.max(0, intervalMs), sampleRate) / BLOCK.sampleCount);
  const delayMs = Math.min(durationMs, ...chunks.map(({ maxStartMs }) => maxStartMs - startMs));
  const blockCount = countBlocks(durationMs);
  const leadingSilence = ZERO_CHARACTER.repeat(BLOCK.length * countBlocks(delayMs));
  const samples = (leadingSilence + chunks.map(({ data }) => data).join(''))
    .slice(BLOCK.length * countBlocks(-delayMs))
    .slice(0, BLOCK.length * blockCount)
    .padEnd(BLOCK.length * blockCount, ZERO_CHARACTER);
  const sampleCount = BLOCK.sampleCount * blockCount + HEADER_PADDING.length / 2;
  const header = Uint8Array.of(...createWavHeader(sampleCount, sampleRate), ...HEADER_PADDING);
  return fromByteArray(header) + samples;
}

/** Returns the playable take that starts at the first of the non-empty `frames`. It needs no worker. */
export function assembleTake(frames: readonly PoseFrame[], chunks: readonly VoiceChunk[]): Speech {
  const startMs = frames[0].tMs;
  const poseFrames = frames.map(({ tMs, values }) => ({ tMs: Math.round(tMs - startMs), values }));
  const durationMs = Math.min(poseFrames[poseFrames.length - 1].tMs, MAX_SPEECH_DURATION_MS);
  const data = joinChunks(chunks, startMs - FILTER_LAG_MS, durationMs);
  return {
    audio: { data, format: 'wav', effect: 'normal' },
    durationMs,
    isSilent: chunks.length === 0,
    mood: null,
    poseFrames,
    visemes: [],
    words: [],
  };
}
