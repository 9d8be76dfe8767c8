import { Mesh, type BufferGeometry, type Object3D, type PerspectiveCamera } from 'three';
import { FIXED_FRAME } from '../constants/headSpace';
import { clamp, lerp, RADIANS_PER_DEGREE } from '../core/math';
import { TORSO_MIN_FRAME_Y } from '../core/mesh/torsoSurface';
import type { OrbitView } from '../types/head';

/** The photo is projected orthographically, so a long lens preserves the face's proportions. */
const CAMERA_DISTANCE = 80;
/** A narrow depth range, because expo-gl requests only 16 depth bits on Android. */
const CLIP_RADIUS = 6;

/** The composition of a head-and-shoulders portrait, in head space units. */
const PORTRAIT = {
  /** The frame's lower edge in a square picture, on the chest. */
  bottomY: -2.3,
  /** The generic head's crown, since Switch shows it in the same frame. */
  minTopY: 1.21,
  headroom: 0.22,
  sideMargin: 0.14,
  minWidth: 3.1,
  /** Shoulders and hair below this height may leave the frame at its sides. */
  minContainedY: -0.9,
  /** The share of a tall picture's spare height that goes above the head. */
  spareHeadroomShare: 0.3,
};

/** Zooming in moves the centre of the view to the face, which therefore stays in it at any yaw. */
const FACE_CENTER = { y: -0.25, z: 0.68 };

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

/** Returns the frame that contains the head, hair and hat of `object` at any yaw, down to the chest. */
export function fitCameraFrame(object: Object3D): CameraFrame {
  // The meshes of one hairstyle share their arrays.
  const positionArrays = new Set<ArrayLike<number>>();
  object.traverse((child) => {
    if (!(child instanceof Mesh)) return;
    const { position, switchPosition = position } = (child.geometry as BufferGeometry).attributes;
    positionArrays.add(position.array).add(switchPosition.array);
  });
  let maxY = PORTRAIT.minTopY;
  let maxSquaredRadius = 0;
  for (const positions of positionArrays) {
    for (let offset = positions.length - 3; offset >= 0; offset -= 3) {
      const y = positions[offset + 1];
      if (y < PORTRAIT.minContainedY) continue;
      const x = positions[offset];
      const z = positions[offset + 2];
      const squaredRadius = x * x + z * z;
      if (y > maxY) maxY = y;
      if (squaredRadius > maxSquaredRadius) maxSquaredRadius = squaredRadius;
    }
  }
  const topY = maxY + PORTRAIT.headroom;
  return {
    width: Math.max(PORTRAIT.minWidth, 2 * (Math.sqrt(maxSquaredRadius) + PORTRAIT.sideMargin)),
    height: topY - PORTRAIT.bottomY,
    centerY: (topY + PORTRAIT.bottomY) / 2,
  };
}

/** Returns the height at which a picture `pictureHeight` tall is centred, with the torso running out of it. */
function computePictureCenterY({ height, centerY }: CameraFrame, pictureHeight: number): number {
  return Math.max(
    centerY - (pictureHeight - height) * (0.5 - PORTRAIT.spareHeadroomShare),
    TORSO_MIN_FRAME_Y + pictureHeight / 2,
  );
}

/** Positive `yaw` moves `camera` towards +X and positive `pitch` moves it up. */
export function placeOrbitCamera(
  camera: PerspectiveCamera,
  { yaw, pitch, zoom }: OrbitView,
  aspect: number,
  frame: CameraFrame,
): void {
  const pictureHeight = Math.max(frame.height, frame.width / aspect);
  const visibleHeight = pictureHeight / zoom;
  const faceWeight = clamp(2 - 2 / zoom, 0, 1);
  const centerY = lerp(computePictureCenterY(frame, pictureHeight), FACE_CENTER.y, faceWeight);
  const centerZ = FACE_CENTER.z * faceWeight;
  camera.position.setFromSphericalCoords(
    CAMERA_DISTANCE,
    (90 - pitch) * RADIANS_PER_DEGREE,
    yaw * RADIANS_PER_DEGREE,
  );
  camera.position.y += centerY;
  camera.position.z += centerZ;
  camera.lookAt(0, centerY, centerZ);
  camera.fov = (2 * Math.atan(visibleHeight / 2 / CAMERA_DISTANCE)) / RADIANS_PER_DEGREE;
  camera.aspect = aspect;
  camera.near = CAMERA_DISTANCE - CLIP_RADIUS;
  camera.far = CAMERA_DISTANCE + CLIP_RADIUS;
  camera.updateProjectionMatrix();
}
