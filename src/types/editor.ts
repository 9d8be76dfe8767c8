import type { FeatureGroupId } from './layout';

export interface EditorSelection {
  groupId: FeatureGroupId;
  /** The selected handle while fine-tuning; otherwise null. */
  handleIndex: number | null;
}

/** What the current gesture edits. */
export interface DragTarget {
  groupId: FeatureGroupId;
  /** The dragged handle; null if the gesture moves the whole group. */
  handleIndex: number | null;
  /** The point that the magnifier follows; null for the group's centre. */
  focusIndex: number | null;
}

export interface LayoutViolation {
  rule: 'insideImage' | 'eyeOrder' | 'eyeDistance' | 'noseHeight' | 'mouthInsideContour';
  groupIds: FeatureGroupId[];
}
