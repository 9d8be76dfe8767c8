import type { GreetingId } from '../../../src/types/clip';
import type { Part } from './notation';

const BIRTHDAY_INTRO = 'G4:.67 G4:.33 A4:1 G4 C5 B4:1.4';
const BIRTHDAY_OUTRO = 'F5:.67 F5:.33 E5:1 C5 D5 C5:3';

/**
 * Birthday arranges "Happy Birthday to You" (Mildred and Patty Hill, 1893) and Good morning quotes
 * Grieg's "Morning Mood" (1875); both are in the public domain. The accents fall on the times of the
 * choreography in src/data/export/greetings/.
 */
export const SCORES: Record<GreetingId, Part[]> = {
  birthday: [
    { instrument: 'trumpet', velocity: 0.85, intro: BIRTHDAY_INTRO, outro: BIRTHDAY_OUTRO },
    {
      instrument: 'glockenspiel',
      velocity: 0.75,
      intro: 'G5:.67 G5:.33 A5:1 G5 C6 B5:2',
      loop: 'G5:.67 G5:.33 A5:1 G5 D6 C6:2 G5:.67 G5:.33 G6:1 E6 C6 B5 A5',
      outro: 'F6:.67 F6:.33 E6:1 C6 D6 C6:.33 E6 G6 C7:2',
    },
    {
      instrument: 'piano',
      velocity: 0.65,
      intro: '-:2 G3+C4+E4:1 G3+C4+E4 G3+B3+F4 G3+B3+F4',
      loop: 'G3+B3+F4 - G3+B3+F4 G3+B3+F4 - G3+C4+E4 G3+C4+E4 - G3+Bb3+E4 G3+Bb3+E4 - A3+C4+F4',
      outro: 'A3+C4+F4 G3+C4+E4 G3+C4+E4 G3+B3+F4 C3+G3+C4+E4:3',
    },
    {
      instrument: 'tuba',
      velocity: 0.75,
      intro: '- C2 -:2 G1:1',
      loop: '- G1 - - C2 - - C2 - - F1',
      outro: '- G1 - G1 C2:2',
    },
    {
      instrument: 'drums',
      velocity: 0.75,
      intro: '- kick tambourine snare:.25 snare snare snare kick+crash+clap:1',
      loop: 'tambourine kick hat tambourine kick hat tambourine kick hat tambourine kick hat',
      outro: 'snare:.67 snare:.33 kick:1 tambourine snare:.25 snare snare snare kick+crash+clap:1',
    },
    { instrument: 'applause', velocity: 0.6, outro: '-:3.5 C4:4' },
  ],
  congratulations: [
    {
      instrument: 'trumpet',
      velocity: 1,
      intro: 'F4:.33 F4 F4:.34 Bb4:.5 D5 F5:1.6',
      outro: 'Gb4:.33 Bb4 Db5:.34 Ab4:.33 C5 Eb5:.34 F5+Bb5:3',
    },
    {
      instrument: 'brass',
      velocity: 0.75,
      intro: '-:2 Bb3+D4+F4+Bb4:1.6',
      outro: 'Gb3+Bb3+Db4 Ab3+C4+Eb4 Bb3+D4+F4+Bb4:3',
    },
    {
      instrument: 'horn',
      velocity: 0.65,
      loop: 'Bb3+D4+F4:1.5 Bb3+D4+F4:.5 Bb3+Eb4+G4:2 Bb3+D4+F4:1.5 Bb3+D4+F4:.5 A3+C4+F4:2',
    },
    {
      instrument: 'tuba',
      velocity: 0.75,
      intro: '-:2 Bb1:1.5',
      loop: 'Bb1 F1 Eb2 Bb1 Bb1 D2 F2 F1',
      outro: 'Gb1 Ab1 Bb1:3',
    },
    { instrument: 'timpani', velocity: 0.85, intro: 'F2 F2:.5 F2 Bb2:2', outro: 'Gb2 Ab2 Bb2:2' },
    {
      instrument: 'drums',
      velocity: 0.65,
      intro: 'snare:.25 snare snare snare snare snare snare snare kick+crash:2',
      loop: 'kick snare:.5 snare kick:1 snare kick snare:.5 snare kick:1 snare',
      outro: 'snare:.33 snare snare:.34 snare:.33 snare snare:.34 kick+crash:1 kick+clap kick+clap',
    },
    { instrument: 'applause', velocity: 0.65, outro: '-:1.5 C4:4' },
  ],
  love: [
    {
      instrument: 'saxophone',
      velocity: 0.85,
      intro: 'A4:.33 C5 E5:.34 G5:.75 F5:.25 E5:.8',
      outro: '-:2 G4:.25 A4 C5 E5 F5:1.5',
    },
    {
      instrument: 'electricPiano',
      velocity: 0.5,
      intro: '- F3+A3+C4+E4:2',
      loop: 'F3+A3+C4+D4:2 F3+Bb3+D4+A4 E3+Bb3+D4+G4 F3+A3+C4+E4',
      outro: 'E3+Bb3+Db4+G4:1.5 F3+A3+C4+E4+G4:3',
    },
    {
      instrument: 'strings',
      velocity: 0.5,
      intro: '- A4+C5:2',
      loop: 'A4+D5:2 Bb4+D5 G4+E5 A4+C5',
      outro: '-:1.5 F4+A4+C5+F5:3',
    },
    {
      instrument: 'bass',
      velocity: 0.7,
      intro: '- F2:1.5 E2:.5',
      loop: 'D2:1.5 A1:.5 G1:1.5 D2:.5 C2:1.5 G1:.5 F1:2',
      outro: 'C2:1.5 F1:3',
    },
    { instrument: 'harp', velocity: 0.9, outro: '-:.5 C4:.125 E4 G4 Bb4 C5 E5 G5 Bb5 C6+F6:2' },
    { instrument: 'celesta', velocity: 0.7, outro: '-:1.5 F6:.17 A6 C7:1' },
  ],
  thanks: [
    {
      instrument: 'marimba',
      velocity: 1,
      intro: 'D5:.5 E5 G5 A5 B5:1',
      loop: '-:3 D5:.5 E5 -:3 A4:.5 B4',
      outro: 'E5:.5 D5 C5 A4 F#4 A4 G4+G5:2',
    },
    {
      instrument: 'guitar',
      velocity: 0.6,
      intro: 'G3+B3+D4 A3+D4+F#4 G3+B3+D4+G4',
      loop: 'G3+B3+D4 G3+B3+G4:.5 G3+B3+G4 G3+B3+E4:1 G3+B3+G4:.5 G3+B3+G4 G3+C4+E4:1 G3+C4+G4:.5 G3+C4+G4 A3+D4+F#4:1 A3+D4+F#4:.5 A3+D4+F#4',
      outro: 'G3+C4+E4:1.5 A3+D4+F#4 G2+D3+G3+B3+D4+G4:3',
    },
    {
      instrument: 'bass',
      velocity: 0.7,
      intro: 'G2 D2 G1',
      loop: 'G1:2 E2 C2 D2',
      outro: 'C2:1.5 D2 G1:2',
    },
    {
      instrument: 'glockenspiel',
      velocity: 0.55,
      intro: '-:2 B6:1',
      outro: '-:3 G5:.25 B5 D6 G6:2',
    },
    {
      instrument: 'drums',
      velocity: 0.5,
      intro: 'shaker:.5 shaker shaker shaker tambourine',
      loop: 'kick clap kick clap kick clap kick clap',
      outro: 'kick:1.5 kick kick+tambourine',
    },
  ],
  sorry: [
    {
      instrument: 'piano',
      velocity: 0.6,
      intro: 'A2+E5:.5 E3+D5 A3+C5 C4+B4 E4+A4:1',
      loop: 'F2:.5 C3 F3 A3 D2 A2 D3 F3 E2 B2 E3 G#3 A2 E3 A3 C4',
    },
    {
      instrument: 'strings',
      velocity: 0.5,
      intro: 'A3+C4+E4:3',
      loop: 'A3+C4+F4:2 A3+D4+F4 G#3+B3+E4 A3+C4+E4',
    },
    {
      instrument: 'trombone',
      velocity: 0.7,
      outro: 'C4:.55 -:.12 B3:.55 -:.12 Bb3:.55 -:.11 A3:1.2',
    },
    {
      instrument: 'mutedTrumpet',
      velocity: 0.55,
      outro: 'C4:.55 -:.12 B3:.55 -:.12 Bb3:.55 -:.11 A3:1.2',
    },
    { instrument: 'celesta', velocity: 0.65, outro: '-:3.4 A5:.17 C#6 E6 A6:1' },
  ],
  morning: [
    {
      instrument: 'flute',
      velocity: 0.85,
      intro: 'B5 G#5 F#5 E5 F#5 G#5 B5 G#5 F#5 E5:2',
      loop: '-:12 B5:1 G#5 B5 C#6 G#5 C#6 B5 G#5 F#5 E5:3',
      outro: 'B5 G#5 B5 C#6 B5 D#6 E6:4',
    },
    {
      instrument: 'strings',
      velocity: 0.5,
      intro: 'E3+B3+G#4:12',
      loop: 'E3+B3+G#4:6 A2+C#4+E4 E3+B3+G#4:3 C#3+C#4+G#4 B2+B3+F#4 E3+B3+G#4',
      outro: 'E3+B3+G#4:3 B2+A3+F#4 E2+E3+B3+G#4:5',
    },
    {
      instrument: 'pizzicato',
      velocity: 0.7,
      intro: '-:9 E3+E4:3',
      loop: 'E3:3 B3 A2 E3 E3 C#3 B2 E3',
      outro: 'E3:3 B2 E2+E3',
    },
    {
      instrument: 'glockenspiel',
      velocity: 0.7,
      intro: '-:9 E6+B6:3',
      outro: '-:6 E6:.5 G#6 B6:3',
    },
    { instrument: 'birds', velocity: 0.5, intro: 'C4:9', outro: '-:5 E4:6' },
  ],
  dramatic: [
    {
      instrument: 'tremoloStrings',
      velocity: 0.8,
      intro: 'C3+G3:4 C3+G3+Db5:3',
      loop: 'C3+G3+C5:8 C3+Ab3+Db5',
      outro: '-:4.5 F#3+C4+Eb4+A4+F#5:8',
    },
    {
      instrument: 'contrabass',
      velocity: 0.7,
      intro: 'C2:7',
      loop: 'C2:16',
      outro: 'Eb2:1.5 -:.5 C2:1.5 -:1 F#1:8',
    },
    {
      instrument: 'timpani',
      velocity: 0.85,
      intro: '-:4 C2:3',
      loop: 'C2 C2:3 C2:1 C2:3 C2:1 C2:3 C2:1 C2:3',
      outro: 'Eb2:2 C2:2.5 F#2:.5 F#2 F#2 F#2 F#2 F#2 F#2 F#2:3',
    },
    { instrument: 'brass', velocity: 1, outro: 'Eb3+Eb4:1.5 -:.5 C3+C4:1.5 -:1 F#3+C4+F#4:7' },
    { instrument: 'orchestraHit', velocity: 1, intro: '-:4 C4:2', outro: 'Eb4:2 C4:2.5 F#4:3' },
    { instrument: 'choir', velocity: 0.8, outro: '-:4.5 F#4+A4+C5:8' },
    { instrument: 'drums', velocity: 0.9, outro: 'kick:2 kick:2.5 kick+crash:4' },
  ],
  deal: [
    {
      instrument: 'drums',
      velocity: 0.9,
      intro: 'kick+hat hat clap+hat hat',
      loop: 'kick+hat hat clap+hat hat hat kick+hat clap+hat hat kick+hat hat clap+hat kick+hat hat kick+hat clap+hat hat',
      outro:
        '-:2 snare:.5 snare snare:.25 snare snare snare kick+crash:1 hat clap+snare kick+hat hat kick+hat clap+snare+crash',
    },
    {
      instrument: 'synthBass',
      velocity: 0.75,
      intro: 'G1:2.5 F1:1.5',
      loop: 'G1:3 -:2 G1:1 Bb1 C2 Eb2:3 -:2 D2:1 C2 F1',
      outro: '-:4 G1:2.5 -:.5 Bb1:1 C2 D2 G1:1.5',
    },
    {
      instrument: 'electricPiano',
      velocity: 0.55,
      intro: 'Bb3+D4+F4+A4:3',
      loop: 'Bb3+D4+F4+A4:3 Bb3+D4+F4:5 Bb3+D4+Eb4+G4:3 A3+C4+F4:5',
      outro: '-:4 Bb3+D4+F4+A4:3 Bb3+Eb4+G4 Bb3+D4+G4:2',
    },
    {
      instrument: 'synthLead',
      velocity: 0.8,
      outro: 'G6:.5 F6 D6 C6 Bb5 G5 F5 D5 G5:1.5 D6:.5 F6:1 D6 C6:.5 Bb5 C6:1 G5:1.5',
    },
    { instrument: 'orchestraHit', velocity: 0.9, outro: '-:4 G4:2 -:4 G4:2' },
    { instrument: 'vibraphone', velocity: 0.7, outro: '-:5.5 G6:2' },
  ],
};
