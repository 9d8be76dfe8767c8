import type { SpeechTrack } from '../../types/animation';
import type { VisemeShape } from '../../types/viseme';

export interface VisemeCue {
  shape: VisemeShape;
  startMs: number;
  endMs: number;
}

/** Returns the cues of `track` that overlap the audio range `positionMs` ± `radiusMs`. */
export function listNearbyCues(
  { visemes, durationMs }: SpeechTrack,
  positionMs: number,
  radiusMs: number,
): VisemeCue[] {
  const cues: VisemeCue[] = [];
  for (let index = 0; index < visemes.length; index++) {
    const { shape, tMs: startMs } = visemes[index];
    if (startMs > positionMs + radiusMs) break;
    const endMs = index + 1 < visemes.length ? visemes[index + 1].tMs : durationMs;
    if (endMs >= positionMs - radiusMs) cues.push({ shape, startMs, endMs });
  }
  return cues;
}
