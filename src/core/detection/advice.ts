import type { DetectedFace } from '../../types/detection';

const MAX_YAW_DEGREES = 20;
const MAX_PITCH_DEGREES = 25;
const MIN_HIGHLIGHT_LUMA = 0.3;

/** Returns one sentence for the user if another photo would give a better head. */
export function getFaceAdvice({ yaw, pitch, highlightLuma }: DetectedFace): string | undefined {
  if (Math.abs(yaw) > MAX_YAW_DEGREES || Math.abs(pitch) > MAX_PITCH_DEGREES) {
    return 'This head is turned. A photo that faces the camera gives a closer likeness.';
  }
  if (highlightLuma < MIN_HIGHLIGHT_LUMA) {
    return 'This photo is quite dark. A brighter one gives a closer likeness.';
  }
  return undefined;
}
