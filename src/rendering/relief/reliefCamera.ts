import type { Box3, PerspectiveCamera } from 'three';
import type { Bounds } from '../../core/layout/geometry';
import { RADIANS_PER_DEGREE } from '../../core/math';
import type { ReliefModel } from '../../core/mesh/reliefModel';
import {
  computePhotoWindow,
  DEFAULT_PHOTO_FRAMING,
  measureBounds,
} from '../../core/photoView/photoFraming';
import type { CameraFrame } from '../headCamera';

/** The picture has its own perspective, so the camera must add none that would show. */
const PICTURE_CAMERA = { distance: 1000, clipRadius: 4 };

/** Lengths are in view space units. */
const HEAD_FRAME = { margin: 0.25, minWidth: 2.7, bottomMargin: 0.55 };
const HAT_FRAME = { topMargin: 0.05, chinMargin: 0.3 };

/** Makes `camera` show all of `bounds` of the plane Z = 0, centred. */
export function placePictureCamera(
  camera: PerspectiveCamera,
  bounds: Bounds,
  aspect: number,
): void {
  const { distance, clipRadius } = PICTURE_CAMERA;
  const { x, y, width, height } = measureBounds(bounds);
  camera.position.set(x, y, distance);
  camera.quaternion.identity();
  camera.fov =
    (2 * Math.atan(Math.max(height, width / aspect) / 2 / distance)) / RADIANS_PER_DEGREE;
  camera.aspect = aspect;
  camera.near = distance - clipRadius;
  camera.far = distance + clipRadius;
  camera.updateProjectionMatrix();
}

/** Returns the frame of a head without its picture. */
export function frameHead({ min, max }: Box3): CameraFrame {
  const [bottomY, topY] = [min.y - HEAD_FRAME.bottomMargin, max.y + HEAD_FRAME.margin];
  return {
    width: Math.max(HEAD_FRAME.minWidth, 2 * (Math.max(-min.x, max.x) + HEAD_FRAME.margin)),
    height: topY - bottomY,
    centerY: (topY + bottomY) / 2,
  };
}

/** Returns `framed` moved up to show a hat whose top is at `hatY`, and enlarged if that would cut the chin. */
export function includeHat(model: ReliefModel, framed: Bounds, hatY: number): Bounds {
  // A user who has framed a lower part of the picture cuts the hat by as much.
  const topY = Math.max(framed.maxY, computePhotoWindow(model, DEFAULT_PHOTO_FRAMING).framed.maxY);
  const rise = Math.max(0, hatY + HAT_FRAME.topMargin - topY);
  const slack = Math.max(0, model.headBounds.minY - HAT_FRAME.chinMargin - framed.minY);
  return { ...framed, minY: framed.minY + Math.min(rise, slack), maxY: framed.maxY + rise };
}
