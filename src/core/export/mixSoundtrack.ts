import { MUSIC_TAIL_MS, type MusicSection } from '../../data/export/musicMeters';
import type { GreetingId } from '../../types/clip';
import { sampleEnvelope } from '../animation/curves';
import { lerp, smoothstep } from '../math';
import { limitPeaks } from '../speech/loudness';
import { getSampleCount, type Pcm } from '../speech/pcm';
import { getSectionDuration, getSectionOffset } from './music';

const MIX = {
  /** The gain of the music under speech: -12 dB. */
  duckGain: 0.25,
  duckAttackMs: 180,
  duckReleaseMs: 120,
  /** The loop fades out over this time from the start of the outro. */
  loopFadeMs: 90,
  endFadeMs: 450,
};

interface MixInput {
  durationMs: number;
  sampleRate: number;
  speech: { samples: Float32Array; startMs: number } | null;
  /** `samples` is the whole music file of `greetingId`. */
  music: { samples: Float32Array; greetingId: GreetingId; outroStartMs: number } | null;
}

/** Adds the intro, the loop until `outroStartMs`, and the outro to `mix`. */
function addMusic(mix: Pcm, music: NonNullable<MixInput['music']>): void {
  const { greetingId, outroStartMs } = music;
  const { samples, sampleRate } = mix;

  function addSection(section: MusicSection, startMs: number, stopMs = Infinity): void {
    const sourceIndex = getSampleCount(getSectionOffset(greetingId, section), sampleRate);
    const targetIndex = getSampleCount(startMs, sampleRate);
    const sampleCount = Math.min(
      getSampleCount(getSectionDuration(greetingId, section) + MUSIC_TAIL_MS, sampleRate),
      music.samples.length - sourceIndex,
      samples.length - targetIndex,
    );
    for (let index = 0; index < sampleCount; index++) {
      const overrunMs = startMs + (1000 * index) / sampleRate - stopMs;
      const gain = 1 - smoothstep(0, MIX.loopFadeMs, overrunMs);
      samples[targetIndex + index] += gain * music.samples[sourceIndex + index];
    }
  }

  addSection('intro', 0);
  const introMs = getSectionDuration(greetingId, 'intro');
  const loopMs = getSectionDuration(greetingId, 'loop');
  for (let startMs = introMs; startMs < outroStartMs; startMs += loopMs) {
    addSection('loop', startMs, outroStartMs);
  }
  addSection('outro', outroStartMs);
}

/** Returns `durationMs` of mono audio: the speech, over music that is ducked under it. */
export function mixSoundtrack({ durationMs, sampleRate, speech, music }: MixInput): Pcm {
  const samples = new Float32Array(getSampleCount(durationMs, sampleRate));
  if (music) {
    addMusic({ samples, sampleRate }, music);
    const duckStartMs = (speech?.startMs ?? Infinity) - MIX.duckAttackMs;
    const speechMs = (1000 * (speech?.samples.length ?? 0)) / sampleRate;
    for (let index = 0; index < samples.length; index++) {
      const timeMs = (1000 * index) / sampleRate;
      const duckWeight = sampleEnvelope(
        timeMs - duckStartMs,
        MIX.duckAttackMs,
        speechMs,
        MIX.duckReleaseMs,
      );
      samples[index] *=
        lerp(1, MIX.duckGain, duckWeight) * smoothstep(0, MIX.endFadeMs, durationMs - timeMs);
    }
  }
  if (speech) {
    // A decoder can append padding that extends past the end of the clip.
    const target = samples.subarray(getSampleCount(speech.startMs, sampleRate));
    speech.samples.subarray(0, target.length).forEach((sample, index) => (target[index] += sample));
  }
  return limitPeaks({ samples, sampleRate });
}
