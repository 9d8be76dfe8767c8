import type { Point } from '../../../types/layout';
import type { Point3 } from '../shape/controls';

/**
 * The camera that took the photo.
 *
 * - Camera space is head space turned by `yaw` about +Y and then by `pitch` about +X. Its +Z axis
 *   points at the camera.
 * - View space is camera space after the perspective division of X and Y. It is upright, and has
 *   the scale of head space at Z = 0, where the head's silhouette lies.
 * - Photo coordinates are those of the layout: the crop spans [0, 1], with Y down. `origin` and
 *   `axisX` map view space to them, and so hold the position, the scale and the roll.
 */
export interface PhotoCamera {
  /** Radians; positive if the face is turned to the image's right. */
  yaw: number;
  /** Radians; positive if the face is turned up. */
  pitch: number;
  /** Reciprocal of the distance from the head's origin to the camera; 0 is orthographic. */
  perspective: number;
  /** Photo position of the head's origin. */
  origin: Point;
  /** Photo offset of one unit along the X axis of view space. */
  axisX: Point;
}

export type CameraPose = Pick<PhotoCamera, 'yaw' | 'pitch' | 'perspective'>;

/** Returns the row-major 3×3 rotation from head space to camera space. */
export function computeCameraRotation({ yaw, pitch }: CameraPose): number[] {
  const [sinYaw, cosYaw] = [Math.sin(yaw), Math.cos(yaw)];
  const [sinPitch, cosPitch] = [Math.sin(pitch), Math.cos(pitch)];
  // prettier-ignore
  return [
    cosYaw, 0, sinYaw,
    -sinPitch * sinYaw, cosPitch, sinPitch * cosYaw,
    -cosPitch * sinYaw, -sinPitch, cosPitch * cosYaw,
  ];
}

/** Returns the view space position of a head space point. A greater `z` is nearer to the camera. */
export function projectToView(pose: CameraPose, { x, y, z }: Point3): Point3 {
  const rotation = computeCameraRotation(pose);
  const depth = rotation[6] * x + rotation[7] * y + rotation[8] * z;
  const scale = 1 / (1 - pose.perspective * depth);
  return {
    x: (rotation[0] * x + rotation[2] * z) * scale,
    y: (rotation[3] * x + rotation[4] * y + rotation[5] * z) * scale,
    z: depth,
  };
}

/** Inverts `projectToView`. */
export function unprojectFromView(pose: CameraPose, view: Point3): Point3 {
  const rotation = computeCameraRotation(pose);
  const scale = 1 - pose.perspective * view.z;
  const [x, y, z] = [0, 1, 2].map(
    (axis) =>
      (rotation[axis] * view.x + rotation[3 + axis] * view.y) * scale + rotation[6 + axis] * view.z,
  );
  return { x, y, z };
}

/** Returns the point of the head space plane Z = `z` that projects to `view`. */
export function unprojectToPlane(pose: CameraPose, view: Point, z: number): Point3 {
  const [far, near] = [0, 1].map((depth) => unprojectFromView(pose, { ...view, z: depth }));
  const ratio = (z - far.z) / (near.z - far.z);
  return { x: far.x + (near.x - far.x) * ratio, y: far.y + (near.y - far.y) * ratio, z };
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

/** Returns the photo coordinates of a head space point, with the `z` of view space. */
export function projectToPhoto(camera: PhotoCamera, point: Point3): Point3 {
  const view = projectToView(camera, point);
  return { ...mapViewToPhoto(camera, view), z: view.z };
}
