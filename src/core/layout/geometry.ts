import type { Point } from '../../types/layout';
import { RADIANS_PER_DEGREE } from '../math';

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Scales and rotates about `sourceCenter`, then translates `sourceCenter` to `targetCenter`. */
export interface SimilarityTransform {
  sourceCenter: Point;
  targetCenter: Point;
  scale: number;
  /** Degrees; clockwise when the Y axis points down. */
  rotation: number;
}

export function measureDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function computeCentroid(points: readonly Point[]): Point {
  'worklet';
  let sumX = 0;
  let sumY = 0;
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
  }
  return { x: sumX / points.length, y: sumY / points.length };
}

export function computeBounds(points: readonly Point[]): Bounds {
  'worklet';
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

/** Applies the even-odd rule; the last vertex of `polygon` connects to the first. */
export function isPointInPolygon(point: Point, polygon: readonly Point[]): boolean {
  'worklet';
  let isInside = false;
  let start = polygon[polygon.length - 1];
  for (const end of polygon) {
    if (start.y > point.y !== end.y > point.y) {
      const crossingX = start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y);
      if (point.x < crossingX) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

export function applySimilarity(transform: SimilarityTransform, point: Point): Point {
  'worklet';
  const angle = transform.rotation * RADIANS_PER_DEGREE;
  const cosine = Math.cos(angle) * transform.scale;
  const sine = Math.sin(angle) * transform.scale;
  const offsetX = point.x - transform.sourceCenter.x;
  const offsetY = point.y - transform.sourceCenter.y;
  return {
    x: transform.targetCenter.x + cosine * offsetX - sine * offsetY,
    y: transform.targetCenter.y + sine * offsetX + cosine * offsetY,
  };
}

/** Returns the least-squares transform from `source` to `target`, which are paired by index. */
export function fitSimilarity(
  source: readonly Point[],
  target: readonly Point[],
): SimilarityTransform {
  'worklet';
  const sourceCenter = computeCentroid(source);
  const targetCenter = computeCentroid(target);
  let dotSum = 0;
  let crossSum = 0;
  let squaredLengthSum = 0;
  for (let index = 0; index < source.length; index++) {
    const sourceX = source[index].x - sourceCenter.x;
    const sourceY = source[index].y - sourceCenter.y;
    const targetX = target[index].x - targetCenter.x;
    const targetY = target[index].y - targetCenter.y;
    dotSum += sourceX * targetX + sourceY * targetY;
    crossSum += sourceX * targetY - sourceY * targetX;
    squaredLengthSum += sourceX * sourceX + sourceY * sourceY;
  }
  return {
    sourceCenter,
    targetCenter,
    scale: Math.hypot(dotSum, crossSum) / squaredLengthSum,
    rotation: Math.atan2(crossSum, dotSum) / RADIANS_PER_DEGREE,
  };
}
