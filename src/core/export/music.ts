import {
  MUSIC_METERS,
  MUSIC_SECTIONS,
  MUSIC_TAIL_MS,
  type MusicSection,
} from '../../data/export/musicMeters';
import type { GreetingId } from '../../types/clip';

export function getMusicAssetName(greetingId: GreetingId): string {
  return `music_${greetingId}`;
}

/** Returns the duration of `section` in ms, without its tail. */
export function getSectionDuration(greetingId: GreetingId, section: MusicSection): number {
  return MUSIC_METERS[greetingId][section] * MUSIC_METERS[greetingId].beatMs;
}

/** Returns the position of `section` in the music file, in ms. */
export function getSectionOffset(greetingId: GreetingId, section: MusicSection): number {
  return MUSIC_SECTIONS.slice(0, MUSIC_SECTIONS.indexOf(section)).reduce(
    (offsetMs, previous) => offsetMs + getSectionDuration(greetingId, previous) + MUSIC_TAIL_MS,
    0,
  );
}

/** Returns the first time in ms, from `earliestMs` on, at which the music can leave its loop. */
export function findOutroStart(greetingId: GreetingId, earliestMs: number): number {
  const { beatMs, exitInterval } = MUSIC_METERS[greetingId];
  const introMs = getSectionDuration(greetingId, 'intro');
  const intervalMs = beatMs * exitInterval;
  return introMs + intervalMs * Math.max(1, Math.ceil((earliestMs - introMs) / intervalMs));
}
