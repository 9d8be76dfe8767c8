import type { LayoutViolation } from '../types/editor';
import type { FeatureGroupId } from '../types/layout';

export const FEATURE_GROUP_LABELS: Record<FeatureGroupId, string> = {
  eyeL: 'Left eye',
  eyeR: 'Right eye',
  browL: 'Left brow',
  browR: 'Right brow',
  nose: 'Nose',
  mouth: 'Mouth',
  contour: 'Face shape',
};

export const VIOLATION_MESSAGES: Record<LayoutViolation['rule'], string> = {
  insideImage: 'An outline is off the photo. Move it back inside.',
  eyeDistance: 'The eyes are too close. Move them apart.',
  eyeOrder: 'The eyes have swapped sides. Move each one back.',
  noseHeight: 'Put the nose between the eyes and the mouth.',
  mouthInsideContour: 'Fit the mouth inside the face shape.',
};

export const EDITOR_HINTS = {
  noSelection: 'If the outlines fit, tap Next.\nTap one to adjust it.',
  group: 'Drag to move it. Use two fingers to resize or turn it.',
  closedMouth: 'Put the line where the lips meet.\nIf teeth show, tap Open mouth.',
  openMouth: 'Match the inner outline to the gap between the lips.',
  fineTuning: 'Drag any dot to reshape the outline.',
  missingPhoto: 'The photo for this face is missing. Go back and make a new face.',
} as const;
