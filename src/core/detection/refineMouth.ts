import type { Point } from '../../types/layout';
import { computeCentroid } from '../layout/geometry';
import { fitCurveToEdge, type EdgeModel } from './curveSearch';
import type { FacePatch } from './facePatch';

const LIP_LINE: EdgeModel = {
  maxOffset: 0.06,
  span: 0.015,
  offsetCost: 0.08,
  bendingCost: 0.25,
  darkLine: 1,
  brightnessRise: 0.1,
};
const UPPER_INNER_EDGE: EdgeModel = {
  maxOffset: 0.036,
  span: 0.015,
  offsetCost: 0.5,
  bendingCost: 0.5,
  contrast: 0.5,
  rednessRise: -0.5,
};
const LOWER_INNER_EDGE: EdgeModel = {
  maxOffset: 0.048,
  span: 0.016,
  offsetCost: 0.15,
  bendingCost: 0.2,
  contrast: 0.25,
  rednessRise: 1,
};
const UPPER_OUTER_EDGE: EdgeModel = {
  maxOffset: 0.06,
  span: 0.015,
  offsetCost: 0.45,
  bendingCost: 1.6,
  brightnessRise: -0.5,
  rednessRise: 0.3,
  darkLine: -0.7,
};
const LOWER_OUTER_EDGE: EdgeModel = {
  maxOffset: 0.06,
  span: 0.03,
  offsetCost: 0.15,
  bendingCost: 1.6,
  rednessRise: -1,
};

/** The following lengths are in pupil distances. */
const CORNER_CORRECTION_X = 0.015;
/** Moves the inner edges from the middle of the transition onto the lips, off the teeth. */
const OPENING_MARGIN = 0.008;
const MIN_LIP_THICKNESS = 0.03;

/** For each point of an outer edge, the index of the nearest point of the inner edge. */
const UPPER_INNER_INDICES = [1, 1, 2, 3, 3];

/** Both edges run from the left corner to the right corner. */
type InnerEdges = [upper: Point[], lower: Point[]];

function fitLipLine(patch: FacePatch, [upper, lower]: InnerEdges): InnerEdges {
  const knots = upper.map((point, index) => computeCentroid([point, lower[index]]));
  const line = fitCurveToEdge(patch, knots, LIP_LINE);
  return [line, line];
}

function fitOpening(patch: FacePatch, edges: InnerEdges): InnerEdges {
  const upper = fitCurveToEdge(patch, edges[0], UPPER_INNER_EDGE);
  const lower = fitCurveToEdge(patch, edges[1], LOWER_INNER_EDGE);
  return [
    upper.map(({ x, y }) => ({ x, y: y - OPENING_MARGIN })),
    lower.map(({ x, y }, index) => ({ x, y: Math.max(y, upper[index].y) + OPENING_MARGIN })),
  ];
}

/** Fits `mouth`, in the eye frame, to `patch`. The inner edges of a closed mouth coincide. */
export function refineMouth(patch: FacePatch, mouth: Point[], hasOpenMouth: boolean): Point[] {
  const [upperInner, lowerInner] = (hasOpenMouth ? fitOpening : fitLipLine)(patch, [
    [mouth[0], ...mouth.slice(10, 13), mouth[6]],
    [mouth[0], ...mouth.slice(13, 16), mouth[6]],
  ]);
  const leftCorner = computeCentroid([upperInner[0], lowerInner[0]]);
  const rightCorner = computeCentroid([upperInner[4], lowerInner[4]]);
  const fitOuterEdge = (knots: Point[], model: EdgeModel): Point[] =>
    fitCurveToEdge(patch, [leftCorner, ...knots, rightCorner], model).slice(1, -1);
  const upperOuter = fitOuterEdge(mouth.slice(1, 6), UPPER_OUTER_EDGE).map(({ x, y }, index) => ({
    x,
    y: Math.min(y, upperInner[UPPER_INNER_INDICES[index]].y - MIN_LIP_THICKNESS),
  }));
  const lowerOuter = fitOuterEdge([mouth[9], mouth[8], mouth[7]], LOWER_OUTER_EDGE).map(
    ({ x, y }, index) => ({ x, y: Math.max(y, lowerInner[index + 1].y + MIN_LIP_THICKNESS) }),
  );
  return [
    { x: leftCorner.x - CORNER_CORRECTION_X, y: leftCorner.y },
    ...upperOuter,
    { x: rightCorner.x + CORNER_CORRECTION_X, y: rightCorner.y },
    ...lowerOuter.reverse(),
    ...upperInner.slice(1, 4),
    ...lowerInner.slice(1, 4),
  ];
}
