import type { FaceFit, Point } from '../../../types/layout';
import { clamp, lerp, RADIANS_PER_DEGREE, smoothstep } from '../../math';
import { getGroupControls, INNER_LIP_PAIRS, MIRROR_CONTROL_INDICES, type Point3 } from './controls';
import { fitPhotoCamera, mapPhotoToView, type PhotoCamera } from '../camera/photoCamera';

/** Yaw in degrees up to which asymmetry counts as the person's own, and from which none does. */
const SYMMETRY_YAW_RANGE = { min: 5, max: 9 };

/** Largest gap between the lips that closing the mouth accounts for, in head space units. */
const MAX_MOUTH_GAP = 0.3;

/**
 * Fractions of the gap between the lips by which each feature moves when the mouth closes, measured
 * between smiling and neutral portraits of the same people. The corners move only part of the way,
 * since the cheeks keep the smile.
 */
const CLOSING_RATIOS = {
  upperLip: 0.4,
  upperLipGrowth: 0.14,
  lowerLipGrowth: 0.18,
  cornerInward: 0.35,
  cornerDownward: 0.1,
  ala: 0.16,
  chin: 0.3,
};

export interface FaceShape {
  camera: PhotoCamera;
  /** The layout's points in view space. */
  viewPoints: Point[];
  /** The control positions of the frontal head with closed lips, in head space. */
  targets: Point[];
  /** Distance between the photographed lips in head space units; 0 for a closed mouth. */
  mouthGap: number;
  /** 0 keeps the photographed asymmetry and 1 averages the two sides. */
  symmetry: number;
}

function mergeInnerLips(points: Point[]): void {
  for (const { upper, lower } of INNER_LIP_PAIRS) {
    const x = (points[upper].x + points[lower].x) / 2;
    const y = (points[upper].y + points[lower].y) / 2;
    points[upper] = { x, y };
    points[lower] = { x, y };
  }
}

/** Moves the lips of `points` together and raises the jaw with them. */
function closeMouth(points: Point[], mouthGap: number): void {
  const mouth = getGroupControls(points, 'mouth');
  const [leftGap, , rightGap] = INNER_LIP_PAIRS.map(({ upper, lower }) =>
    clamp(points[upper].y - points[lower].y, 0, MAX_MOUTH_GAP),
  );
  const columns = [
    { gap: leftGap, upperIndices: [1, 10], lowerIndices: [9, 13] },
    { gap: mouthGap, upperIndices: [2, 3, 4, 11], lowerIndices: [8, 14] },
    { gap: rightGap, upperIndices: [5, 12], lowerIndices: [7, 15] },
  ];
  for (const { gap, upperIndices, lowerIndices } of columns) {
    for (const index of upperIndices) mouth[index].y -= gap * CLOSING_RATIOS.upperLip;
    for (const index of lowerIndices) mouth[index].y += gap * (1 - CLOSING_RATIOS.upperLip);
  }
  // A smile stretches the lips thin, and lifts and widens the mouth's corners and the alae.
  for (const point of mouth.slice(1, 6)) point.y += mouthGap * CLOSING_RATIOS.upperLipGrowth;
  for (const point of mouth.slice(7, 10)) point.y -= mouthGap * CLOSING_RATIOS.lowerLipGrowth;
  const nose = getGroupControls(points, 'nose');
  for (const index of [1, 2, 4, 5]) {
    nose[index].x += Math.sign(index - 3) * mouthGap * CLOSING_RATIOS.ala;
    nose[index].y -= mouthGap * CLOSING_RATIOS.ala;
  }
  const centerX = (mouth[0].x + mouth[6].x) / 2;
  const halfWidth = Math.max(mouth[6].x - centerX, mouthGap);
  for (const point of mouth) {
    const ratio = clamp((point.x - centerX) / halfWidth, -1, 1);
    point.x -= ratio * mouthGap * CLOSING_RATIOS.cornerInward;
    point.y -= ratio ** 2 * mouthGap * CLOSING_RATIOS.cornerDownward;
  }
  for (const corner of [mouth[0], mouth[6]]) {
    corner.y -= clamp((corner.y - mouth[11].y) / 2, 0, mouthGap * CLOSING_RATIOS.upperLip);
  }
  getGroupControls(points, 'contour').forEach((point, index) => {
    point.y += mouthGap * CLOSING_RATIOS.chin * smoothstep(5, 1, Math.abs(index - 9));
  });
}

/** Removes the camera and the mouth opening from `fit`.  */
export function estimateFaceShape(controls: Point3[], fit: FaceFit): FaceShape {
  const photoPoints = fit.featureGroups.flatMap((group) => group.points);
  if (!fit.hasOpenMouth) mergeInnerLips(photoPoints);
  const camera = fitPhotoCamera(controls, photoPoints);
  const viewPoints = photoPoints.map((point) => mapPhotoToView(camera, point));
  const frontalPoints = viewPoints.map(({ x, y }, index) => ({
    x: (x - controls[index].z * Math.sin(camera.yaw)) / Math.cos(camera.yaw),
    y,
  }));
  const { upper, lower } = INNER_LIP_PAIRS[1];
  const mouthGap = clamp(viewPoints[upper].y - viewPoints[lower].y, 0, MAX_MOUTH_GAP);
  if (mouthGap > 0) closeMouth(frontalPoints, mouthGap);
  mergeInnerLips(frontalPoints);

  const yawDegrees = Math.abs(camera.yaw) / RADIANS_PER_DEGREE;
  const symmetry = smoothstep(SYMMETRY_YAW_RANGE.min, SYMMETRY_YAW_RANGE.max, yawDegrees);
  const targets = frontalPoints.map(({ x, y }, index) => {
    const mirror = frontalPoints[MIRROR_CONTROL_INDICES[index]];
    return { x: lerp(x, -mirror.x, symmetry / 2), y: lerp(y, mirror.y, symmetry / 2) };
  });
  for (const pair of INNER_LIP_PAIRS) {
    targets[pair.lower].x += controls[pair.lower].x - controls[pair.upper].x;
    targets[pair.lower].y += controls[pair.lower].y - controls[pair.upper].y;
  }
  return { camera, viewPoints, targets, mouthGap, symmetry };
}
