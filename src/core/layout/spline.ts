import type { Point } from '../../types/layout';
import { measureDistance } from './geometry';

/** A curve through some of a group's points. */
export interface SplineDefinition {
  pointIndices: readonly number[];
  /** The entries of `pointIndices` at which the tangent is discontinuous. */
  cornerIndices: readonly number[];
  isClosed: boolean;
}

/** A cubic Bézier segment: start, two control points, end. */
type BezierSegment = readonly [Point, Point, Point, Point];

const MIN_LENGTH = 1e-9;

/**
 * Returns the control point beside `point` on the segment towards `next`. The tangent is that of
 * the chord-length parabola through the three points, so uneven spacing causes no loop.
 */
function computeControlPoint(previous: Point, point: Point, next: Point): Point {
  'worklet';
  const previousLength = Math.max(measureDistance(previous, point), MIN_LENGTH);
  const nextLength = Math.max(measureDistance(point, next), MIN_LENGTH);
  const totalLength = previousLength + nextLength;
  const previousWeight = (nextLength * nextLength) / (3 * previousLength * totalLength);
  const nextWeight = previousLength / (3 * totalLength);
  return {
    x: point.x + (point.x - previous.x) * previousWeight + (next.x - point.x) * nextWeight,
    y: point.y + (point.y - previous.y) * previousWeight + (next.y - point.y) * nextWeight,
  };
}

function computeMidpoint(first: Point, second: Point): Point {
  'worklet';
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

function createSegments(points: readonly Point[], spline: SplineDefinition): BezierSegment[] {
  'worklet';
  const { pointIndices, cornerIndices, isClosed } = spline;
  const knotCount = pointIndices.length;
  const knots = pointIndices.map((pointIndex, knotIndex) => ({
    point: points[pointIndex],
    isCorner:
      cornerIndices.includes(pointIndex) ||
      (!isClosed && (knotIndex === 0 || knotIndex === knotCount - 1)),
  }));
  const segments: BezierSegment[] = [];
  for (let index = 0; index < (isClosed ? knotCount : knotCount - 1); index++) {
    const previous = knots[(index + knotCount - 1) % knotCount].point;
    const start = knots[index];
    const end = knots[(index + 1) % knotCount];
    const next = knots[(index + 2) % knotCount].point;
    const first = start.isCorner ? null : computeControlPoint(previous, start.point, end.point);
    const second = end.isCorner ? null : computeControlPoint(next, end.point, start.point);
    // A corner has the natural end condition: zero curvature.
    segments.push([
      start.point,
      first ?? computeMidpoint(start.point, second ?? end.point),
      second ?? computeMidpoint(end.point, first ?? start.point),
      end.point,
    ]);
  }
  return segments;
}

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Returns SVG path data with two decimals, so `points` must be in pixels or points. */
export function createSplinePath(points: readonly Point[], spline: SplineDefinition): string {
  'worklet';
  const segments = createSegments(points, spline);
  let path = `M${formatPoint(segments[0][0])}`;
  for (const segment of segments) {
    path += `C${formatPoint(segment[1])} ${formatPoint(segment[2])} ${formatPoint(segment[3])}`;
  }
  return spline.isClosed ? `${path}Z` : path;
}

/** Returns the curve as a polyline in which knot `k` is at index `k * samplesPerSegment`. */
export function sampleSpline(
  points: readonly Point[],
  spline: SplineDefinition,
  samplesPerSegment: number,
): Point[] {
  'worklet';
  const segments = createSegments(points, spline);
  const samples: Point[] = [];
  for (const [start, first, second, end] of segments) {
    for (let index = 0; index < samplesPerSegment; index++) {
      const ratio = index / samplesPerSegment;
      const inverse = 1 - ratio;
      const startWeight = inverse * inverse * inverse;
      const firstWeight = 3 * inverse * inverse * ratio;
      const secondWeight = 3 * inverse * ratio * ratio;
      const endWeight = ratio * ratio * ratio;
      samples.push({
        x:
          start.x * startWeight +
          first.x * firstWeight +
          second.x * secondWeight +
          end.x * endWeight,
        y:
          start.y * startWeight +
          first.y * firstWeight +
          second.y * secondWeight +
          end.y * endWeight,
      });
    }
  }
  if (!spline.isClosed) samples.push(segments[segments.length - 1][3]);
  return samples;
}
