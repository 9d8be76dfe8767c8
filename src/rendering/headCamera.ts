import { Mesh, type BufferGeometry, type Object3D, type PerspectiveCamera } from 'three';
import { FIXED_FRAME } from '../constants/headSpace';
import { lerp, RADIANS_PER_DEGREE, smoothstep } from '../core/math';
import type { OrbitView } from '../types/head';

/** The photo is projected orthographically, so a long lens preserves the face's proportions. */
const CAMERA_DISTANCE = 80;
/** A narrow depth range, because expo-gl requests only 16 depth bits on Android. */
const CLIP_RADIUS = 6;
/** Size of a fitted frame relative to the head. */
const FIT_MARGIN = 1.1;
/** Hair below this height may leave the frame, so that long hair does not shrink the face. */
const MIN_FRAME_Y = -2.2;
/** Switch shows the generic head in the same frame. */
const GENERIC_HEAD_EXTENT = { minY: -1.7, maxY: 1.21 };
/** Height of the nose, towards which zooming in moves the centre of the view. */
const FACE_CENTER_Y = -0.2;

/** The rectangle that the camera shows at zoom 1, centred on the Y axis. */
export interface CameraFrame {
  width: number;
  height: number;
  centerY: number;
}

export const FIXED_CAMERA_FRAME: CameraFrame = {
  width: FIXED_FRAME.size,
  height: FIXED_FRAME.size,
  centerY: FIXED_FRAME.centerY,
};

/** Returns the frame that contains the meshes of `object` at any yaw. */
export function fitCameraFrame(object: Object3D): CameraFrame {
  let { minY, maxY } = GENERIC_HEAD_EXTENT;
  let maxSquaredRadius = 0;
  object.traverse((child) => {
    if (!(child instanceof Mesh)) return;
    const { array } = (child.geometry as BufferGeometry).attributes.position;
    for (let offset = 0; offset < array.length; offset += 3) {
      const y = array[offset + 1];
      const squaredRadius = array[offset] ** 2 + array[offset + 2] ** 2;
      if (y < MIN_FRAME_Y) continue;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
      if (squaredRadius > maxSquaredRadius) maxSquaredRadius = squaredRadius;
    }
  });
  return {
    width: FIT_MARGIN * 2 * Math.sqrt(maxSquaredRadius),
    height: FIT_MARGIN * (maxY - minY),
    centerY: (minY + maxY) / 2,
  };
}

/** Positive `yaw` moves `camera` towards +X and positive `pitch` moves it up. */
export function placeOrbitCamera(
  camera: PerspectiveCamera,
  { yaw, pitch, zoom }: OrbitView,
  aspect: number,
  frame: CameraFrame,
): void {
  const visibleHeight = Math.max(frame.height, frame.width / aspect) / zoom;
  const centerY = lerp(frame.centerY, FACE_CENTER_Y, smoothstep(1, 2, zoom));
  camera.position.setFromSphericalCoords(
    CAMERA_DISTANCE,
    (90 - pitch) * RADIANS_PER_DEGREE,
    yaw * RADIANS_PER_DEGREE,
  );
  camera.position.y += centerY;
  camera.lookAt(0, centerY, 0);
  camera.fov = (2 * Math.atan(visibleHeight / 2 / CAMERA_DISTANCE)) / RADIANS_PER_DEGREE;
  camera.aspect = aspect;
  camera.near = CAMERA_DISTANCE - CLIP_RADIUS;
  camera.far = CAMERA_DISTANCE + CLIP_RADIUS;
  camera.updateProjectionMatrix();
}
