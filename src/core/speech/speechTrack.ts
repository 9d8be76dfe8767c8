import type { SpeechTrack } from '../../types/animation';
import type { SpeechClip } from '../../types/speech';

export function createSpeechTrack({ visemes, durationMs, mood }: SpeechClip): SpeechTrack {
  return { kind: 'speech', visemes, durationMs, mood };
}
