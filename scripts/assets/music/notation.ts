import { Midi } from '@tonejs/midi';
import type { MusicSection } from '../../../src/data/export/musicMeters';

/** General MIDI program numbers, from 0. */
const PROGRAMS = {
  piano: 0,
  electricPiano: 4,
  celesta: 8,
  glockenspiel: 9,
  vibraphone: 11,
  marimba: 12,
  guitar: 24,
  bass: 32,
  synthBass: 38,
  contrabass: 43,
  tremoloStrings: 44,
  pizzicato: 45,
  harp: 46,
  timpani: 47,
  strings: 48,
  choir: 52,
  orchestraHit: 55,
  trumpet: 56,
  trombone: 57,
  tuba: 58,
  mutedTrumpet: 59,
  horn: 60,
  brass: 61,
  saxophone: 65,
  flute: 73,
  synthLead: 81,
  birds: 123,
  applause: 126,
  drums: 0,
};
const DRUM_CHANNEL = 9;
/** The pitches of General MIDI's percussion. */
const DRUM_PITCHES: Record<string, string> = {
  kick: 'C2',
  snare: 'D2',
  clap: 'D#2',
  hat: 'F#2',
  crash: 'C#3',
  tambourine: 'F#3',
  shaker: 'A#4',
};
/** The fraction of its length for which a note is held. */
const GATE_RATIO = 0.94;

/**
 * One instrument's notes in each section, separated by spaces. `C4+E4:2` is a chord of two beats and
 * `-` is a rest. An omitted length is the previous one, at first one beat.
 */
export interface Part extends Partial<Record<MusicSection, string>> {
  instrument: keyof typeof PROGRAMS;
  /** In (0, 1]. */
  velocity: number;
}

/** Returns a MIDI file of `section`, whose parts must not exceed `beatCount`. */
export function createMidiFile(
  parts: readonly Part[],
  section: MusicSection,
  { beatMs, beatCount }: { beatMs: number; beatCount: number },
): Uint8Array {
  const midi = new Midi();
  parts.forEach(({ instrument, velocity, [section]: notes }, partIndex) => {
    const track = midi.addTrack();
    track.channel = instrument === 'drums' ? DRUM_CHANNEL : partIndex;
    track.instrument.number = PROGRAMS[instrument];
    let beat = 0;
    let length = 1;
    for (const token of notes?.split(' ') ?? []) {
      const [chord, lengthText] = token.split(':');
      length = Number(lengthText ?? length);
      for (const name of chord === '-' ? [] : chord.split('+')) {
        track.addNote({
          name: DRUM_PITCHES[name] ?? name,
          time: (beat * beatMs) / 1000,
          duration: (GATE_RATIO * length * beatMs) / 1000,
          velocity,
        });
      }
      beat += length;
    }
    if (beat > beatCount + 0.02) {
      throw new RangeError(
        `instrument=${instrument} has ${beat} beats in section=${section}, beatCount=${beatCount}`,
      );
    }
  });
  return midi.toArray();
}
