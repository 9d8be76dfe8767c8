import type { DragTarget, EditorSelection } from '../../types/editor';
import type { FaceFit, FeatureGroupId, Point } from '../../types/layout';
import { getFeatureGroup } from './featureGroups';
import { getHandlePoints } from './fineTuning';
import { findGroupAtPoint, findNearestPointIndex } from './hitTest';

/** The distance within which a touch selects a handle, as a fraction of `targetSize`. */
const HANDLE_RADIUS = 0.75;

/** A touch on the photo. `point` and `targetSize` are in normalised image coordinates. */
export interface EditorTouch {
  fit: FaceFit;
  selection: EditorSelection | null;
  point: Point;
  /** The side length of the smallest touch target. */
  targetSize: number;
}

export function isFineTuning(selection: EditorSelection | null): boolean {
  'worklet';
  return selection !== null && selection.handleIndex !== null;
}

/** Returns the selection of `groupId`, in which fine-tuning stays on if it is on in `selection`. */
export function changeSelectedGroup(
  selection: EditorSelection | null,
  groupId: FeatureGroupId | null,
): EditorSelection | null {
  'worklet';
  if (groupId === null) return null;
  if (groupId === selection?.groupId) return selection;
  return { groupId, handleIndex: isFineTuning(selection) ? 0 : null };
}

function findTouchedHandle({
  fit,
  selection,
  point,
  targetSize,
}: EditorTouch): EditorSelection | null {
  'worklet';
  if (selection === null || !isFineTuning(selection)) return null;
  const { groupId } = selection;
  const handles = getHandlePoints(getFeatureGroup(fit.featureGroups, groupId), fit.hasOpenMouth);
  const handleIndex = findNearestPointIndex(handles, point, targetSize * HANDLE_RADIUS);
  return handleIndex === null ? null : { groupId, handleIndex };
}

/** Returns the selection after a tap. */
export function resolveTap(touch: EditorTouch): EditorSelection | null {
  'worklet';
  const { fit, selection, point, targetSize } = touch;
  const handle = findTouchedHandle(touch);
  if (handle) return handle;
  const groupId = findGroupAtPoint(fit.featureGroups, point, targetSize);
  // The contour's box fills a zoomed frame, where a tap on it is a missed handle.
  if (groupId === 'contour' && isFineTuning(selection)) return selection;
  return changeSelectedGroup(selection, groupId);
}

/**
 * Returns what a gesture edits and selects: the group that a tap would select. Outside every group,
 * or with several pointers, it is the selected group.
 */
export function resolveDrag(
  touch: EditorTouch,
  pointerCount: number,
): { target: DragTarget | null; selection: EditorSelection | null } {
  'worklet';
  const handle = pointerCount === 1 ? findTouchedHandle(touch) : null;
  if (handle) return { target: { ...handle, focusIndex: handle.handleIndex }, selection: handle };

  const selection = (pointerCount === 1 ? resolveTap(touch) : null) ?? touch.selection;
  if (selection === null) return { target: null, selection };
  const { groupId, points } = getFeatureGroup(touch.fit.featureGroups, selection.groupId);
  const focusIndex =
    groupId === 'contour' ? findNearestPointIndex(points, touch.point, Infinity) : null;
  return { target: { groupId, handleIndex: null, focusIndex }, selection };
}
