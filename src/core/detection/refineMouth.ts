import type { Point } from '../../types/layout';
import { computeCentroid } from '../layout/geometry';
import { fitCurveToEdge, type EdgeModel } from './curveSearch';
import type { FacePatch } from './facePatch';

const LIP_LINE: EdgeModel = {
  maxOffset: 0.036,
  span: 0.015,
  offsetCost: 0.2,
  bendingCost: 0.25,
  darkLineWeight: 1,
};
/** The vermilion border: a bright line above the darker lip. */
const UPPER_LIP_EDGE: EdgeModel = {
  maxOffset: 0.06,
  span: 0.015,
  offsetCost: 0.6,
  bendingCost: 1.6,
  riseWeight: -0.6,
  darkLineWeight: -1.1,
};

/** In pupil distances. */
const MOUTH_LENGTHS = {
  /** Attention Mesh reports closed lips under 0.025 apart. */
  minOpenGap: 0.04,
  /** Moves the inner edges from the middle of the transition onto the lips, off the teeth. */
  openingMargin: 0.008,
  minLipThickness: 0.03,
};

/** For each point of the upper lip's outer edge, the index of the nearest point of its inner edge. */
const UPPER_INNER_INDICES = [0, 0, 1, 2, 2];

/** `mouth` is in the eye frame. */
export function isMouthOpen(mouth: readonly Point[]): boolean {
  return mouth[14].y - mouth[11].y >= MOUTH_LENGTHS.minOpenGap;
}

function fitInnerEdges(
  patch: FacePatch,
  mouth: readonly Point[],
): [upper: Point[], lower: Point[]] {
  const [upper, lower] = [mouth.slice(10, 13), mouth.slice(13, 16)];
  if (isMouthOpen(mouth)) {
    return [
      upper.map(({ x, y }) => ({ x, y: y - MOUTH_LENGTHS.openingMargin })),
      lower.map(({ x, y }) => ({ x, y: y + MOUTH_LENGTHS.openingMargin })),
    ];
  }
  const knots = upper.map((point, index) => computeCentroid([point, lower[index]]));
  const lipLine = fitCurveToEdge(patch, [mouth[0], ...knots, mouth[6]], LIP_LINE).slice(1, -1);
  return [lipLine, lipLine];
}

/** Fits `mouth`, in the eye frame, to `patch`. The inner edges of a closed mouth coincide. */
export function refineMouth(patch: FacePatch, mouth: readonly Point[]): Point[] {
  const [upperInner, lowerInner] = fitInnerEdges(patch, mouth);
  const { minLipThickness } = MOUTH_LENGTHS;
  const upperOuter = fitCurveToEdge(patch, mouth.slice(0, 7), UPPER_LIP_EDGE)
    .slice(1, -1)
    .map(({ x, y }, index) => ({
      x,
      y: Math.min(y, upperInner[UPPER_INNER_INDICES[index]].y - minLipThickness),
    }));
  const lowerOuter = mouth
    .slice(7, 10)
    .map(({ x, y }, index) => ({ x, y: Math.max(y, lowerInner[2 - index].y + minLipThickness) }));
  return [mouth[0], ...upperOuter, mouth[6], ...lowerOuter, ...upperInner, ...lowerInner];
}
