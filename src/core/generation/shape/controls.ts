import {
  FEATURE_GROUP_IDS,
  POINT_COUNTS,
  type FeatureGroupId,
  type Point,
} from '../../../types/layout';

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

export function readControls(positions: Float32Array, controlIndices: Uint16Array): Point3[] {
  return Array.from(controlIndices, (vertex) => ({
    x: positions[vertex * 3],
    y: positions[vertex * 3 + 1],
    z: positions[vertex * 3 + 2],
  }));
}

const EYE_MIRROR = [4, 3, 2, 1, 0, 7, 6, 5];
const BROW_MIRROR = [4, 3, 2, 1, 0];

const MIRROR_POINTS: Record<FeatureGroupId, [FeatureGroupId, number[]]> = {
  eyeL: ['eyeR', EYE_MIRROR],
  eyeR: ['eyeL', EYE_MIRROR],
  browL: ['browR', BROW_MIRROR],
  browR: ['browL', BROW_MIRROR],
  nose: ['nose', [0, 5, 4, 3, 2, 1, 6]],
  mouth: ['mouth', [6, 5, 4, 3, 2, 1, 0, 9, 8, 7, 12, 11, 10, 15, 14, 13]],
  contour: ['contour', [0, 17, 16, 15, 14, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]],
};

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
