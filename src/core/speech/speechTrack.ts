import type { SpeechTrack } from '../../types/animation';
import type { Speech } from '../../types/speech';

export function createSpeechTrack({
  visemes,
  durationMs,
  mood,
  poseFrames,
}: Omit<Speech, 'audio' | 'words'>): SpeechTrack {
  return { kind: 'speech', visemes, durationMs, mood, poseFrames };
}
