import type { Point } from '../../../types/layout';
import { applySimilarity, fitSimilarity } from '../../layout/geometry';
import { clamp, RADIANS_PER_DEGREE } from '../../math';
import { MIRROR_CONTROL_INDICES, type Point3 } from '../shape/controls';

const MAX_YAW = 25 * RADIANS_PER_DEGREE;
const ITERATION_COUNT = 4;

/** Bounds the magnification of a degenerate layout, in photo widths per head space unit. */
const MIN_SCALE = 0.05;

/**
 * The orthographic camera that took the photo. View space is head space turned by `yaw` about +Y;
 * a similarity transform maps its XY plane to normalised photo coordinates.
 */
export interface PhotoCamera {
  /** Radians; positive if the face is turned to the image's right. */
  yaw: number;
  /** Photo position of the origin. */
  origin: Point;
  /** Photo offset of one unit along the X axis of view space. */
  axisX: Point;
}

export function projectToView(yaw: number, { x, y, z }: Point3): Point {
  return { x: x * Math.cos(yaw) + z * Math.sin(yaw), y };
}

export function mapViewToPhoto({ origin, axisX }: PhotoCamera, { x, y }: Point): Point {
  return { x: origin.x + axisX.x * x + axisX.y * y, y: origin.y + axisX.y * x - axisX.x * y };
}

export function mapPhotoToView({ origin, axisX }: PhotoCamera, point: Point): Point {
  const squaredScale = axisX.x ** 2 + axisX.y ** 2;
  const x = (point.x - origin.x) / squaredScale;
  const y = (point.y - origin.y) / squaredScale;
  return { x: axisX.x * x + axisX.y * y, y: axisX.y * x - axisX.x * y };
}

function fitCameraAtYaw(controls: Point3[], photoPoints: Point[], yaw: number): PhotoCamera {
  const projected = controls.map((control) => projectToView(yaw, { ...control, y: -control.y }));
  const similarity = fitSimilarity(projected, photoPoints);
  similarity.scale = Math.max(similarity.scale, MIN_SCALE);
  const origin = applySimilarity(similarity, { x: 0, y: 0 });
  const unitPoint = applySimilarity(similarity, { x: 1, y: 0 });
  return { yaw, origin, axisX: { x: unitPoint.x - origin.x, y: unitPoint.y - origin.y } };
}

/**
 * Returns the camera that best maps the generic `controls` to `photoPoints`. The yaw is the slope
 * of the mirror pairs' midpoints against their depth, which does not depend on the face's width.
 */
export function fitPhotoCamera(controls: Point3[], photoPoints: Point[]): PhotoCamera {
  const meanDepth = controls.reduce((sum, { z }) => sum + z, 0) / controls.length;
  let camera = fitCameraAtYaw(controls, photoPoints, 0);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const residuals = photoPoints.map(
      (point, index) =>
        mapPhotoToView(camera, point).x - projectToView(camera.yaw, controls[index]).x,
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
