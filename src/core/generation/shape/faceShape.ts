import type { FaceFit, Point } from '../../../types/layout';
import { clamp, lerp, RADIANS_PER_DEGREE, smoothstep } from '../../math';
import { INNER_LIP_PAIRS, MIRROR_CONTROL_INDICES, type Point3 } from './controls';
import { fitCamera } from '../camera/fitCamera';
import { closeMouth, MAX_MOUTH_GAP } from '../features/closeMouth';
import { mapPhotoToView, type PhotoCamera } from '../camera/photoCamera';

/** Yaw in degrees up to which asymmetry counts as the person's own, and from which none does. */
const SYMMETRY_YAW_RANGE = { min: 5, max: 9 };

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

/** Removes the camera and the mouth opening from `fit`.  */
export function estimateFaceShape(controls: Point3[], fit: FaceFit): FaceShape {
  const photoPoints = fit.featureGroups.flatMap((group) => group.points);
  if (!fit.hasOpenMouth) mergeInnerLips(photoPoints);
  const camera = fitCamera(controls, photoPoints);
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
