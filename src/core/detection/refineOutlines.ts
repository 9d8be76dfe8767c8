import type { FaceOutlines } from '../../types/detection';
import type { FeatureGroupId, Point } from '../../types/layout';
import { fitCurveToEdge, type EdgeModel } from './curveSearch';
import type { FacePatch } from './facePatch';
import { createOutlines } from './outlines';
import { refineMouth } from './refineMouth';

const BROW: EdgeModel = {
  maxOffset: 0.072,
  span: 0.07,
  offsetCost: 0.3,
  bendingCost: 1,
  darkLineWeight: 1,
};
const JAW: EdgeModel = {
  maxOffset: 0.12,
  span: 0.02,
  offsetCost: 0.2,
  bendingCost: 0.7,
  contrastWeight: 1,
  darkLineWeight: 0.2,
};

/** Offsets in pupil distances, by point index. */
type PointOffsets = { x?: number[]; y?: number[] };

const EYE_CORRECTIONS = { x: [-0.016, 0, 0, 0, 0.016], y: [0.016, 0, -0.006, 0, 0.016, 0, 0.004] };
/** Offsets that remove the landmark model's mean error. */
const BIAS_CORRECTIONS: Record<FeatureGroupId, PointOffsets> = {
  eyeL: EYE_CORRECTIONS,
  eyeR: EYE_CORRECTIONS,
  browL: {},
  browR: {},
  nose: {},
  mouth: {
    x: [-0.024, 0, 0, 0, 0, 0, 0.024],
    y: [0.008, 0.008, 0, 0.006, 0, 0.008, 0.008, 0.01, 0.01, 0.01],
  },
  contour: {},
};

/** The jaw is searched horizontally above this point and radially from it below. */
const JAW_CENTER = { x: 0.5, y: 1.1 };
const JAW_START_INDEX = 3;
const JAW_END_INDEX = 16;

const CHIN_INDEX = 9;
/** The contour stays this far outside each feature point that is within `FEATURE_RANGE_Y` of it. */
const FEATURE_MARGIN_X = 0.08;
const FEATURE_RANGE_Y = 0.3;

function getJawNormal({ x, y }: Point): Point {
  const deltaX = x - JAW_CENTER.x;
  const deltaY = Math.max(0, y - JAW_CENTER.y);
  const length = Math.hypot(deltaX, deltaY) || 1;
  return { x: deltaX / length, y: deltaY / length };
}

/** The forehead's points stay, because no edge of the photo corresponds to them. */
function refineContour(patch: FacePatch, contour: Point[]): Point[] {
  return [
    ...contour.slice(0, JAW_START_INDEX),
    ...fitCurveToEdge(patch, contour.slice(JAW_START_INDEX, JAW_END_INDEX), JAW, getJawNormal),
    ...contour.slice(JAW_END_INDEX),
  ];
}

/** Keeps the contour of a turned head outside `featurePoints`, as validation requires. */
function encloseFeatures(contour: Point[], featurePoints: Point[]): Point[] {
  return contour.map(({ x, y }, index) => {
    if (index % CHIN_INDEX === 0) return { x, y };
    const direction = index < CHIN_INDEX ? 1 : -1;
    const overhangs = featurePoints.map(
      (point) =>
        direction * (point.x - x) +
        FEATURE_MARGIN_X -
        Math.max(0, Math.abs(point.y - y) - FEATURE_RANGE_Y),
    );
    return { x: x + direction * Math.max(0, ...overhangs), y };
  });
}

function correctBias(outlines: FaceOutlines): FaceOutlines {
  return createOutlines((groupId) => {
    const offsets = BIAS_CORRECTIONS[groupId];
    return outlines[groupId].map(({ x, y }, index) => ({
      x: x + (offsets.x?.[index] ?? 0),
      y: y + (offsets.y?.[index] ?? 0),
    }));
  });
}

/** Corrects the bias of `rawOutlines`, in the eye frame, and fits them to edges in `patch`. */
export function refineOutlines(patch: FacePatch, rawOutlines: FaceOutlines): FaceOutlines {
  const outlines = correctBias(rawOutlines);
  const mouth = refineMouth(patch, outlines.mouth);
  const featurePoints = [...outlines.eyeL, ...outlines.eyeR, ...mouth];
  const contour = refineContour(patch, outlines.contour);
  return {
    ...outlines,
    browL: fitCurveToEdge(patch, outlines.browL, BROW),
    browR: fitCurveToEdge(patch, outlines.browR, BROW),
    mouth,
    contour: encloseFeatures(contour, featurePoints),
  };
}
