import type { FeatureGroupId, Point } from '../../types/layout';
import { createSplinePath, sampleSpline, type SplineDefinition } from './spline';

/** A group's points in any coordinate system with equal units on both axes. */
interface OutlineSource {
  groupId: FeatureGroupId;
  points: readonly Point[];
}

function defineClosedSpline(pointCount: number, cornerIndices: number[]): SplineDefinition {
  return { pointIndices: [...Array(pointCount).keys()], cornerIndices, isClosed: true };
}

function defineOpenSpline(pointIndices: number[]): SplineDefinition {
  return { pointIndices, cornerIndices: [], isClosed: false };
}

const EYE = defineClosedSpline(8, [0, 4]);
const BROW = defineOpenSpline([0, 1, 2, 3, 4]);
const OUTER_LIPS = defineClosedSpline(10, [0, 6]);
const CONTOUR = defineClosedSpline(18, []);
const INNER_LIPS: SplineDefinition = {
  pointIndices: [0, 10, 11, 12, 6, 15, 14, 13],
  cornerIndices: [0, 6],
  isClosed: true,
};

const BOUNDARY_SPLINES: Record<FeatureGroupId, SplineDefinition> = {
  eyeL: EYE,
  eyeR: EYE,
  browL: BROW,
  browR: BROW,
  nose: defineClosedSpline(6, [0]),
  mouth: OUTER_LIPS,
  contour: CONTOUR,
};

/** The groups whose drawing differs from their boundary. */
const DRAWN_SPLINES: Partial<Record<FeatureGroupId, SplineDefinition[]>> = {
  nose: [defineOpenSpline([0, 6]), defineOpenSpline([1, 2, 3, 4, 5])],
  mouth: [OUTER_LIPS, INNER_LIPS],
};

/** Returns SVG path data for a group whose `points` are in pixels or points. */
export function createOutlinePath({ groupId, points }: OutlineSource): string {
  'worklet';
  const splines = DRAWN_SPLINES[groupId] ?? [BOUNDARY_SPLINES[groupId]];
  return splines.map((spline) => createSplinePath(points, spline)).join('');
}

/**
 * Returns the group's smooth boundary as a clockwise polygon; for a brow, its open centre line.
 * Boundary point `k` of the group is at index `k * samplesPerSegment`.
 */
export function sampleOutline(group: OutlineSource, samplesPerSegment = 6): Point[] {
  'worklet';
  return sampleSpline(group.points, BOUNDARY_SPLINES[group.groupId], samplesPerSegment);
}

/** Returns the clockwise polygon between the lips, from the left corner; a closed mouth has no area. */
export function sampleMouthOpening(mouth: OutlineSource, samplesPerSegment = 6): Point[] {
  'worklet';
  return sampleSpline(mouth.points, INNER_LIPS, samplesPerSegment);
}
