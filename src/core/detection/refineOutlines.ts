import type { FaceOutlines } from '../../types/detection';
import type { Point } from '../../types/layout';
import { fitCurveToEdge, type EdgeModel } from './curveSearch';
import type { FacePatch } from './facePatch';
import { refineMouth } from './refineMouth';

/** The lash line. */
const UPPER_LID: EdgeModel = {
  maxOffset: 0.048,
  span: 0.03,
  offsetCost: 1.2,
  bendingCost: 1.6,
  darkLine: 1,
  brightnessRise: -0.4,
  rednessRise: -0.4,
};
/** The bright, pink rim below the sclera. */
const LOWER_LID: EdgeModel = {
  maxOffset: 0.048,
  span: 0.02,
  offsetCost: 1,
  bendingCost: 1.6,
  darkLine: -0.7,
  rednessRise: 0.6,
};
const BROW: EdgeModel = {
  maxOffset: 0.072,
  span: 0.07,
  offsetCost: 0.3,
  bendingCost: 1,
  darkLine: 1,
};
const JAW: EdgeModel = {
  maxOffset: 0.12,
  span: 0.02,
  offsetCost: 0.25,
  bendingCost: 0.6,
  contrast: 1,
  darkLine: 0.5,
};

/** Mean errors of the landmark model, in pupil distances. `x` points towards the nose. */
const INNER_EYE_CORNER_CORRECTION = { x: 0.01, y: 0.015 };
const OUTER_EYE_CORNER_CORRECTION = { x: 0, y: 0.01 };
const BROW_CORRECTION_Y = 0.018;

/** The jaw is searched horizontally above this point and radially from it below. */
const JAW_CENTER = { x: 0.5, y: 1.1 };
const JAW_START_INDEX = 3;
const JAW_END_INDEX = 16;

const CHIN_INDEX = 9;
/** The contour stays this far outside each feature point that is within `FEATURE_RANGE_Y` of it. */
const FEATURE_MARGIN_X = 0.08;
const FEATURE_RANGE_Y = 0.3;

/** `noseDirection` is 1 if the nose is to the right of `eye` and -1 otherwise. */
function refineEye(patch: FacePatch, eye: Point[], noseDirection: number): Point[] {
  const upperLid = fitCurveToEdge(patch, eye.slice(0, 5), UPPER_LID);
  const lowerLid = fitCurveToEdge(patch, [eye[0], eye[7], eye[6], eye[5], eye[4]], LOWER_LID);
  const [leftCorner, rightCorner] = [0, 4].map((index) => {
    const isInner = Math.sign(index - 2) === noseDirection;
    const correction = isInner ? INNER_EYE_CORNER_CORRECTION : OUTER_EYE_CORNER_CORRECTION;
    return {
      x: eye[index].x + noseDirection * correction.x,
      y: (upperLid[index].y + lowerLid[index].y) / 2 + correction.y,
    };
  });
  return [leftCorner, ...upperLid.slice(1, 4), rightCorner, ...lowerLid.slice(1, 4).reverse()];
}

function refineBrow(patch: FacePatch, brow: Point[]): Point[] {
  const knots = brow.map(({ x, y }) => ({ x, y: y + BROW_CORRECTION_Y }));
  return fitCurveToEdge(patch, knots, BROW);
}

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

/** In a turned head, the model's contour runs behind the far cheek. This moves it to the silhouette. */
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

/** Corrects the landmark model's bias and fits `outlines`, in the eye frame, to edges in `patch`. */
export function refineOutlines(
  patch: FacePatch,
  outlines: FaceOutlines,
  hasOpenMouth: boolean,
): FaceOutlines {
  const features = {
    eyeL: refineEye(patch, outlines.eyeL, -1),
    eyeR: refineEye(patch, outlines.eyeR, 1),
    browL: refineBrow(patch, outlines.browL),
    browR: refineBrow(patch, outlines.browR),
    nose: outlines.nose,
    mouth: refineMouth(patch, outlines.mouth, hasOpenMouth),
  };
  const featurePoints = [...features.eyeL, ...features.eyeR, ...features.mouth];
  const contour = refineContour(patch, encloseFeatures(outlines.contour, featurePoints));
  return { ...features, contour: encloseFeatures(contour, featurePoints) };
}
