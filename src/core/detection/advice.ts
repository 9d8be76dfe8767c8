import type { DetectedFace, FaceAdvice } from '../../types/detection';
import type { Point } from '../../types/layout';
import { measureDistance } from '../layout/geometry';

const ADVICE_LIMITS = {
  /** The estimate is low: a turn of 45° measures 31° to 43°. */
  maxYawDegrees: 31,
  maxPitchDegrees: 25,
  minHighlightLuma: 0.3,
  /** Height over width of an eye's outline. A shut eye measures about 0.07 and a squint over 0.17. */
  minEyeAspectRatio: 0.135,
  /** Fraction of the nose and the mouth that is not face skin or hair. */
  maxOcclusionRatio: 0.5,
};

function isEyeShut(eye: readonly Point[]): boolean {
  return (
    measureDistance(eye[2], eye[6]) <
    ADVICE_LIMITS.minEyeAspectRatio * measureDistance(eye[0], eye[4])
  );
}

export function isFaceOccluded(occlusionRatio: number): boolean {
  return occlusionRatio > ADVICE_LIMITS.maxOcclusionRatio;
}

/** Returns the main reason why another photo would give a better head, or null. */
export function getFaceAdvice({
  outlines,
  yaw,
  pitch,
  highlightLuma,
}: DetectedFace): FaceAdvice | null {
  if (isEyeShut(outlines.eyeL) && isEyeShut(outlines.eyeR)) return 'eyesShut';
  if (
    Math.abs(yaw) > ADVICE_LIMITS.maxYawDegrees ||
    Math.abs(pitch) > ADVICE_LIMITS.maxPitchDegrees
  )
    return 'turned';
  return highlightLuma < ADVICE_LIMITS.minHighlightLuma ? 'underexposed' : null;
}
