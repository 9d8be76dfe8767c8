import {
  FEATURE_GROUP_IDS,
  POINT_COUNTS,
  type FeatureGroupId,
  type Point,
} from '../../../types/layout';
import { MIRROR_POINTS } from '../../layout/mirrorPoints';
import type { HeadAsset } from '../../mesh/headAsset';

// A control list holds one entry per layout point, in the order of `FEATURE_GROUP_IDS`.

export interface Point3 extends Point {
  z: number;
}

/** Returns the position in a control list of point `pointIndex` of the group `groupId`. */
export function getControlIndex(groupId: FeatureGroupId, pointIndex: number): number {
  return FEATURE_GROUP_IDS.slice(0, FEATURE_GROUP_IDS.indexOf(groupId)).reduce(
    (offset, id) => offset + POINT_COUNTS[id],
    pointIndex,
  );
}

export function getGroupControls<Control>(
  controls: readonly Control[],
  groupId: FeatureGroupId,
): Control[] {
  const start = getControlIndex(groupId, 0);
  return controls.slice(start, start + POINT_COUNTS[groupId]);
}

export function readControls(positions: Float32Array, controlIndices: ArrayLike<number>): Point3[] {
  return Array.from(controlIndices, (vertex) => ({
    x: positions[vertex * 3],
    y: positions[vertex * 3 + 1],
    z: positions[vertex * 3 + 2],
  }));
}

/** Returns the position of each layout point on the generic head. */
export function readAnchors({ outlineAnchors, controlIndices }: HeadAsset): Point3[] {
  return readControls(outlineAnchors, [...controlIndices.keys()]);
}

/** Control indices. L and R are the subject's own sides. */
export const CONTROL = {
  lowerEyelidL: getControlIndex('eyeL', 6),
  lowerEyelidR: getControlIndex('eyeR', 6),
  noseBridge: getControlIndex('nose', 0),
  alaL: getControlIndex('nose', 1),
  noseBase: getControlIndex('nose', 3),
  alaR: getControlIndex('nose', 5),
  noseTip: getControlIndex('nose', 6),
  upperLip: getControlIndex('mouth', 3),
  lowerLip: getControlIndex('mouth', 8),
  lipLine: getControlIndex('mouth', 11),
  templeL: getControlIndex('contour', 3),
  earRootL: getControlIndex('contour', 4),
  jawL: getControlIndex('contour', 6),
  chin: getControlIndex('contour', 9),
  jawR: getControlIndex('contour', 12),
  earRootR: getControlIndex('contour', 14),
  templeR: getControlIndex('contour', 15),
};

/** The contour's points from the left temple over the chin to the right one. */
export const JAWLINE_INDICES = Array.from({ length: 13 }, (_, offset) => 3 + offset);

/** For each control, the index of its mirror image; a control on the midline is its own. */
export const MIRROR_CONTROL_INDICES = FEATURE_GROUP_IDS.flatMap((groupId) => {
  const [mirrorGroupId, pointIndices] = MIRROR_POINTS[groupId];
  return pointIndices.map((pointIndex) => getControlIndex(mirrorGroupId, pointIndex));
});

/** Control indices of the opposing points on the inner edges of the lips. */
export const INNER_LIP_PAIRS = [0, 1, 2].map((column) => ({
  upper: getControlIndex('mouth', 10 + column),
  lower: getControlIndex('mouth', 13 + column),
}));
