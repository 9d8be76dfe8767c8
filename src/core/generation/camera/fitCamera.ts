import type { Point } from '../../../types/layout';
import { applySimilarity, fitSimilarity } from '../../layout/geometry';
import { clamp, RADIANS_PER_DEGREE } from '../../math';
import { MIRROR_CONTROL_INDICES, type Point3 } from '../shape/controls';
import { mapPhotoToView, projectToView, type PhotoCamera } from './photoCamera';

const MAX_YAW = 25 * RADIANS_PER_DEGREE;
const ITERATION_COUNT = 4;

/** Bounds the magnification of a degenerate layout, in photo widths per head space unit. */
const MIN_SCALE = 0.05;

function fitCameraAtYaw(controls: Point3[], photoPoints: Point[], yaw: number): PhotoCamera {
  const pose = { yaw, pitch: 0, perspective: 0 };
  const projected = controls.map((control) => projectToView(pose, { ...control, y: -control.y }));
  const similarity = fitSimilarity(projected, photoPoints);
  similarity.scale = Math.max(similarity.scale, MIN_SCALE);
  const origin = applySimilarity(similarity, { x: 0, y: 0 });
  const unitPoint = applySimilarity(similarity, { x: 1, y: 0 });
  return { ...pose, origin, axisX: { x: unitPoint.x - origin.x, y: unitPoint.y - origin.y } };
}

/**
 * Returns the camera that best maps the generic `controls` to `photoPoints`. The yaw is the slope
 * of the mirror pairs' midpoints against their depth, which does not depend on the face's width.
 */
export function fitCamera(controls: Point3[], photoPoints: Point[]): PhotoCamera {
  const meanDepth = controls.reduce((sum, { z }) => sum + z, 0) / controls.length;
  let camera = fitCameraAtYaw(controls, photoPoints, 0);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const residuals = photoPoints.map(
      (point, index) => mapPhotoToView(camera, point).x - projectToView(camera, controls[index]).x,
    );
    let covariance = 0;
    let variance = 0;
    controls.forEach(({ z }, index) => {
      const midpoint = (residuals[index] + residuals[MIRROR_CONTROL_INDICES[index]]) / 2;
      covariance += midpoint * (z - meanDepth);
      variance += (z - meanDepth) ** 2;
    });
    const yaw = clamp(camera.yaw + covariance / variance, -MAX_YAW, MAX_YAW);
    camera = fitCameraAtYaw(controls, photoPoints, yaw);
  }
  return camera;
}
