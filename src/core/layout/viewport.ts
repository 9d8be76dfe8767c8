import type { FeatureGroup, Point } from '../../types/layout';
import { clamp } from '../math';
import { computeBounds } from './geometry';

/** Maps normalised image coordinates to view points: `point * scale + offset`. */
export type Viewport = Record<'scale' | 'offsetX' | 'offsetY', number>;

const MAX_ZOOM = 6;

/** The fraction of the frame that a zoomed group spans. */
const GROUP_COVERAGE = 0.68;

export function projectPoint({ scale, offsetX, offsetY }: Viewport, point: Point): Point {
  'worklet';
  return { x: point.x * scale + offsetX, y: point.y * scale + offsetY };
}

export function unprojectPoint({ scale, offsetX, offsetY }: Viewport, point: Point): Point {
  'worklet';
  return { x: (point.x - offsetX) / scale, y: (point.y - offsetY) / scale };
}

/**
 * Returns the viewport of a square frame of `frameSize` points, zoomed into `group`, or showing the
 * whole image if `group` is null. The image always covers the frame.
 */
export function createViewport(frameSize: number, group: FeatureGroup | null): Viewport {
  if (group === null) return { scale: frameSize, offsetX: 0, offsetY: 0 };
  const { minX, minY, maxX, maxY } = computeBounds(group.points);
  const scale = frameSize * clamp(GROUP_COVERAGE / Math.max(maxX - minX, maxY - minY), 1, MAX_ZOOM);
  const computeOffset = (center: number): number =>
    clamp(frameSize / 2 - center * scale, frameSize - scale, 0);
  return {
    scale,
    offsetX: computeOffset((minX + maxX) / 2),
    offsetY: computeOffset((minY + maxY) / 2),
  };
}

/** Returns true if a frame zoomed into `framedGroup` shows every point of `group`. */
export function isGroupInFrame(group: FeatureGroup, framedGroup: FeatureGroup): boolean {
  const viewport = createViewport(1, framedGroup);
  return group.points.every((point) => {
    const { x, y } = projectPoint(viewport, point);
    return Math.min(x, y) >= 0 && Math.max(x, y) <= 1;
  });
}
