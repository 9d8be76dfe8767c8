import type { AudioSampleSource } from 'mediabunny';
import type { ScheduledSpeech } from '../../../types/export';
import { decodeSpeechAudio } from '../../speech/decodeAudio';
import { addAacSamples } from '../../support/aacEncoder';

const SAMPLE_RATE = 48_000;
/** Bits per second. */
export const AUDIO_BITRATE = 96_000;

/** Returns `durationS` of mono samples: `speech` at its start time, and silence elsewhere. */
export async function createSoundtrack(
  speech: ScheduledSpeech | null,
  durationS: number,
): Promise<Float32Array> {
  const soundtrack = new Float32Array(Math.round(durationS * SAMPLE_RATE));
  if (speech) {
    const { samples } = await decodeSpeechAudio(speech.audio, SAMPLE_RATE);
    const startIndex = Math.round((speech.startMs * SAMPLE_RATE) / 1000);
    // A decoder can append padding that extends past the end of the clip.
    soundtrack.set(samples.subarray(0, soundtrack.length - startIndex), startIndex);
  }
  return soundtrack;
}

/** Encodes the result of `createSoundtrack`. The output of `source` must have started. */
export async function addSoundtrack(
  source: AudioSampleSource,
  soundtrack: Float32Array,
): Promise<void> {
  await addAacSamples(source, { samples: soundtrack, sampleRate: SAMPLE_RATE });
}
