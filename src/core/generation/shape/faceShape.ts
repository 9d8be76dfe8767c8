import type { FaceFit, Point } from '../../../types/layout';
import { applyRamp, clamp, lerp, RADIANS_PER_DEGREE } from '../../math';
import type { HeadAsset } from '../../mesh/headAsset';
import { mapPhotoToView, unprojectToPlane, type PhotoCamera } from '../camera/photoCamera';
import { locateVisibleAnchors } from '../camera/visibleAnchors';
import { closeMouth, MAX_MOUTH_GAP } from '../features/closeMouth';
import {
  getControlIndex,
  getGroupControls,
  INNER_LIP_PAIRS,
  MIRROR_CONTROL_INDICES,
  readAnchors,
} from './controls';
import { encloseFeatures, limitDeformation } from './preventFolds';
import { SHAPE } from './shapeParameters';

export interface FaceShape {
  camera: PhotoCamera;
  /** The layout's points in view space. */
  viewPoints: Point[];
  /** The layout's points on the frontal head with closed lips, in head space. */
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

/** The landmark model's contour slides over the face as the head turns. Moves it back in `targets`. */
function correctTurnedContour(targets: Point[], yaw: number): void {
  const { xs, ys } = SHAPE.turnedContour;
  const weight = Math.sin(yaw) ** 2;
  getGroupControls(targets, 'contour').forEach((point, index, { length }) => {
    const leftIndex = Math.min(index, length - index);
    point.x += weight * xs[leftIndex] * (leftIndex === index ? 1 : -1);
    point.y += weight * ys[leftIndex];
  });
}

/** Removes `camera` and the mouth opening from `fit`. */
export function estimateFaceShape(asset: HeadAsset, fit: FaceFit, camera: PhotoCamera): FaceShape {
  const anchors = readAnchors(asset);
  const visibleAnchors = locateVisibleAnchors(asset, camera);
  const viewPoints = fit.featureGroups.flatMap(({ points }) =>
    points.map((point) => mapPhotoToView(camera, point)),
  );
  if (!fit.hasOpenMouth) mergeInnerLips(viewPoints);
  const frontalPoints = viewPoints.map((point, index) => {
    const visible = visibleAnchors[index];
    const { x, y } = unprojectToPlane(camera, point, visible.z);
    return { x: anchors[index].x + x - visible.x, y: anchors[index].y + y - visible.y };
  });
  const { upper, lower } = INNER_LIP_PAIRS[1];
  const mouthGap = clamp(viewPoints[upper].y - viewPoints[lower].y, 0, MAX_MOUTH_GAP);
  if (mouthGap > 0) closeMouth(frontalPoints, mouthGap);
  mergeInnerLips(frontalPoints);

  const [symmetry, contourSymmetry] = [SHAPE.symmetryRamp, SHAPE.contourSymmetryRamp].map((ramp) =>
    applyRamp(ramp, Math.abs(camera.yaw) / RADIANS_PER_DEGREE),
  );
  const targets = frontalPoints.map(({ x, y }, index) => {
    const mirror = frontalPoints[MIRROR_CONTROL_INDICES[index]];
    const ratio = (index < getControlIndex('contour', 0) ? symmetry : contourSymmetry) / 2;
    return { x: lerp(x, -mirror.x, ratio), y: lerp(y, mirror.y, ratio) };
  });
  for (const pair of INNER_LIP_PAIRS) {
    targets[pair.lower].x += anchors[pair.lower].x - anchors[pair.upper].x;
    targets[pair.lower].y += anchors[pair.lower].y - anchors[pair.upper].y;
  }
  correctTurnedContour(targets, camera.yaw);
  encloseFeatures(targets);
  return { camera, viewPoints, targets: limitDeformation(anchors, targets), mouthGap, symmetry };
}
