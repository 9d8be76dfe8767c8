import type { GreetingId } from '../../types/clip';

export const MUSIC_SECTIONS = ['intro', 'loop', 'outro'] as const;

export type MusicSection = (typeof MUSIC_SECTIONS)[number];

/** Each section's length in beats. */
interface MusicMeter extends Record<MusicSection, number> {
  beatMs: number;
  /** The outro can start after any multiple of this many beats of the loop. */
  exitInterval: number;
}

/** In a music file, each section is followed by this much of its own reverberation. */
export const MUSIC_TAIL_MS = 1000;

export const MUSIC_METERS: Record<GreetingId, MusicMeter> = {
  birthday: { beatMs: 350, intro: 6, loop: 12, outro: 8, exitInterval: 3 },
  congratulations: { beatMs: 400, intro: 4, loop: 8, outro: 6, exitInterval: 2 },
  love: { beatMs: 600, intro: 3, loop: 8, outro: 5, exitInterval: 1 },
  thanks: { beatMs: 450, intro: 3, loop: 8, outro: 6, exitInterval: 2 },
  sorry: { beatMs: 600, intro: 3, loop: 8, outro: 5, exitInterval: 1 },
  morning: { beatMs: 200, intro: 12, loop: 24, outro: 12, exitInterval: 3 },
  dramatic: { beatMs: 200, intro: 7, loop: 16, outro: 14, exitInterval: 1 },
  deal: { beatMs: 300, intro: 4, loop: 16, outro: 12, exitInterval: 2 },
};
