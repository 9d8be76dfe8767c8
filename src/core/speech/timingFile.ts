import { fromByteArray, toByteArray } from 'base64-js';
import type { Base64 } from '../../types/binary';
import { speechTimingSchema, type SpeechTiming } from '../../types/speech';

export function encodeTimingFile({
  visemes,
  words,
  poseFrames,
}: { [Key in keyof SpeechTiming]: unknown }): Base64 {
  return fromByteArray(new TextEncoder().encode(JSON.stringify({ visemes, words, poseFrames })));
}

/** Throws if `data` is not a valid timing file. */
export function decodeTimingFile(data: Base64): SpeechTiming {
  return speechTimingSchema.parse(JSON.parse(new TextDecoder().decode(toByteArray(data))));
}
