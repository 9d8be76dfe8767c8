import type { Point } from '../../../types/layout';
import { clamp, lerp } from '../../math';
import { computeMean, sampleProfile } from '../../raster/profile';
import { mapViewToPhoto, type PhotoCamera } from '../camera/photoCamera';
import { sampleMask, type PortraitMasks } from '../parsing/parsedPhoto';
import type { FaceShape } from './faceShape';
import { SHAPE } from './shapeParameters';

// A fan holds one value per ray. Its rays run from the image's left over the top (`signY` 1) or the
// bottom (`signY` -1) to its right.

const { count, earRayCount, step, maxRadius, maxGap } = SHAPE.rays;

export function listRayDirections(signY: number): Point[] {
  return Array.from({ length: count + 1 }, (_, index) => ({
    x: -Math.cos((Math.PI * index) / count),
    y: signY * Math.sin((Math.PI * index) / count),
  }));
}

function getRayPosition(x: number, y: number): number {
  return (Math.atan2(Math.abs(y), -x) / Math.PI) * count;
}

/** Returns the value of `fan` in the direction `x`, `y`. */
export function sampleFan(fan: number[], x: number, y: number): number {
  return sampleProfile(fan, getRayPosition(x, y));
}

/** Returns `fan` moved towards its mirror image; at `symmetry` 1 both sides are their mean. */
export function symmetrizeFan(fan: number[], symmetry: number): number[] {
  return fan.map((value, index) => lerp(value, fan[count - index], symmetry / 2));
}

/** Returns `fan` with the values of the rays that can meet an ear replaced by the nearest other one. */
export function excludeEarRays(fan: number[]): number[] {
  return fan.map((_, index) => fan[clamp(index, earRayCount, count - earRayCount)]);
}

/** Returns the fan of distances from `origin` to the convex hull of the XY `points` of `vertices`. */
export function measureHullRadii(
  points: Float32Array,
  vertices: number[],
  origin: Point,
  signY: number,
): number[] {
  const directions = listRayDirections(signY);
  const outermost = directions.map(() => ({ x: 0, y: 0 }));
  for (const vertex of vertices) {
    const x = points[vertex * 2] - origin.x;
    const y = points[vertex * 2 + 1] - origin.y;
    if (y * signY < -maxGap) continue;
    const point = outermost[Math.round(getRayPosition(x, y))];
    if (x * x + y * y > point.x * point.x + point.y * point.y) Object.assign(point, { x, y });
  }
  const extents = directions.map(({ x, y }) =>
    Math.max(step, ...outermost.map((point) => point.x * x + point.y * y)),
  );
  return directions.map((ray) =>
    Math.min(
      ...directions.map(({ x, y }, index) => extents[index] / Math.max(0, ray.x * x + ray.y * y)),
    ),
  );
}

export function sampleMaskInView(mask: Float32Array, camera: PhotoCamera, view: Point): number {
  const { x, y } = mapViewToPhoto(camera, view);
  return sampleMask(mask, x, y);
}

export function advanceAlongRay(origin: Point, direction: Point, distance: number): Point {
  return { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance };
}

/** Returns the distance from `origin` at which a ray that starts at `startRadius` leaves `mask`. */
export function traceMask(
  mask: Float32Array,
  camera: PhotoCamera,
  origin: Point,
  direction: Point,
  startRadius = 0,
): number {
  let exitRadius = startRadius;
  for (
    let radius = startRadius;
    radius < Math.min(maxRadius, exitRadius + maxGap);
    radius += step
  ) {
    const value = sampleMaskInView(mask, camera, advanceAlongRay(origin, direction, radius));
    if (value > 0.5) exitRadius = radius + step / 2;
  }
  return exitRadius;
}

/** Returns false if `masks` miss the outlined face, as they do for most drawings and animals. */
export function isFaceSegmented(masks: PortraitMasks, { camera, viewPoints }: FaceShape): boolean {
  const [personRatio, skinRatio] = [masks.person, masks.faceSkin].map((mask) =>
    computeMean(viewPoints.map((point) => sampleMaskInView(mask, camera, point))),
  );
  return personRatio > SHAPE.minMaskCoverage.person && skinRatio > SHAPE.minMaskCoverage.faceSkin;
}
