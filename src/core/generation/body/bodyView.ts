import type { Point } from '../../../types/layout';
import { mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';
import { FRAME_SCALE, sampleMask } from '../parsing/parsedPhoto';
import { BODY_FIT } from './bodyParameters';

// Body view space is the picture, moved and rolled so that the shoulders are level and centred on
// X = 0. Its unit is that of head space. The body's camera maps it to the photo.

/** Returns the body view position of an XYZ `point`. A turn shears, since the fit holds the width. */
export function projectToBodyView({ yaw }: PhotoCamera, [x, y, z]: Iterable<number>): Point {
  return { x: x + (z - BODY_FIT.outlineZ) * Math.sin(yaw), y };
}

/** Returns the value of a portrait mask at `x` and `y` of the view space of `camera`. */
export function sampleViewMask(
  camera: PhotoCamera,
  mask: Float32Array,
  x: number,
  y: number,
): number {
  const point = mapViewToPhoto(camera, { x, y });
  const isInFrame = Math.max(Math.abs(point.x - 0.5), Math.abs(point.y - 0.5)) < FRAME_SCALE / 2;
  return isInFrame ? sampleMask(mask, point.x, point.y) : 0;
}
