import { clamp, lerp, smoothstep } from '../../core/math';
import { computeRadialScale, EAR_DEPTH, HINGE_Y, type GlassesFit } from './glassesFit';

/** Distances from the centre of the frame's bars to hair under them and over them. */
const UNDER_CLEARANCE = 0.033;
const OVER_CLEARANCE = 0.08;

/** Pressed hair rises by this factor times its squared distance above or below the glasses. */
const PRESS_CURVATURE = 2.5;

/** Distance above and below the glasses over which lifted hair returns to its own shape. */
const LIFT_RANGE = 0.7;
const LIFT_NODE_COUNT = 48;

/** Hair behind this Z is not displaced. */
const MIN_Z = -0.3;

export interface HairSurface {
  positions: Float32Array;
  /** Vertices of the outer layer of hair that hangs freely, and can therefore lie over the glasses. */
  looseIndices: Uint16Array;
}

/** A vertex in the space of `GlassesFit`. */
interface HairPoint {
  x: number;
  y: number;
  z: number;
  radius: number;
  /** 0 for -X and 1 for +X. */
  side: number;
  /** 1 at the rims and 0 along a temple. */
  rimWeight: number;
  /** Distance above or below the glasses. */
  verticalGap: number;
  /** Radial distance outside the glasses; negative inside. */
  radialGap: number;
}

/** Returns the vertices that the glasses can affect, by index. */
function locateVertices(positions: Float32Array, fit: GlassesFit): Map<number, HairPoint> {
  const points = new Map<number, HairPoint>();
  const slope = Math.tan(fit.roll);
  for (let offset = 0; offset < positions.length; offset += 3) {
    const z = positions[offset + 2];
    if (z < MIN_Z || positions[offset + 1] > 0.2 + LIFT_RANGE) continue;
    const x = positions[offset] - fit.center.x;
    const y = positions[offset + 1] - fit.center.y - slope * x;
    const radius = Math.sqrt(x * x + z * z);
    if (radius < 0.4) continue;
    const templeY = lerp(fit.earTopY, HINGE_Y * fit.halfWidth, clamp(z, 0, 1));
    const rimWeight = smoothstep(0.45, 0.8, z);
    const verticalGap = Math.max(0, y - templeY - 0.05, templeY - 0.05 - 0.33 * rimWeight - y);
    const radialGap = radius * (1 - computeRadialScale(fit, x, z));
    points.set(offset / 3, {
      x,
      y,
      z,
      radius,
      side: Number(x > 0),
      rimWeight,
      verticalGap,
      radialGap,
    });
  }
  return points;
}

function getLiftNode({ x, z }: HairPoint): number {
  return LIFT_NODE_COUNT * (0.5 + Math.atan2(x, z) / (2 * Math.PI));
}

/** Returns the lift per azimuth that clears `points`. All layers share it, so they stay in order. */
function computeLifts(points: HairPoint[]): Float32Array {
  const lifts = new Float32Array(LIFT_NODE_COUNT);
  for (const point of points) {
    const lift = (OVER_CLEARANCE - point.radialGap) * smoothstep(0.25, 0.05, point.verticalGap);
    if (lift <= 0) continue;
    const center = getLiftNode(point);
    for (let node = Math.ceil(center - 4); node < center + 4; node++) {
      lifts[node] = Math.max(lifts[node], lift * smoothstep(4, 1, Math.abs(node - center)));
    }
  }
  return lifts;
}

/**
 * Returns the positions of the hair clear of the glasses. On each side, loose hair that crosses them
 * is lifted over them, a temple enters hair that covers the ear, and other hair is pressed under them.
 */
export function displaceHair(
  { positions, looseIndices }: HairSurface,
  fit: GlassesFit,
): Float32Array {
  const points = locateVertices(positions, fit);
  const loosePoints = [...new Set(looseIndices)].flatMap((vertex) => points.get(vertex) ?? []);
  const isLifted = [false, false];
  const coversEar = [false, false];
  for (const { z, side, verticalGap } of loosePoints)
    isLifted[side] ||= z > 0.4 && verticalGap === 0;
  points.forEach(({ y, z, side, radialGap }) => {
    const isAtEar = Math.abs(z - EAR_DEPTH) < 0.1 && Math.abs(y - fit.earTopY + 0.3) < 0.15;
    coversEar[side] ||= isAtEar && radialGap > 0.03;
  });
  const lifts = computeLifts(loosePoints.filter(({ side }) => isLifted[side]));

  const displaced = positions.slice();
  points.forEach((point, vertex) => {
    const { x, z, radius, side, rimWeight, verticalGap, radialGap } = point;
    const node = getLiftNode(point);
    const lift = lerp(lifts[Math.floor(node)], lifts[Math.ceil(node)], node % 1);
    let change = lift * smoothstep(LIFT_RANGE, 0, verticalGap);
    const depth = UNDER_CLEARANCE + radialGap - PRESS_CURVATURE * verticalGap ** 2;
    if (!isLifted[side] && lift === 0 && depth > 0) {
      // Pressed layers keep a part of their spacing.
      change = (-(coversEar[side] ? rimWeight : 1) * depth ** 2) / (depth + 0.008);
    }
    const ratio = (change * smoothstep(MIN_Z, EAR_DEPTH, z)) / radius;
    displaced[3 * vertex] += x * ratio;
    displaced[3 * vertex + 2] += z * ratio;
  });
  return displaced;
}
