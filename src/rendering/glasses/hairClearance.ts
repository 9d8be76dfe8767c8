import { clamp, lerp, smoothstep } from '../../core/math';
import { computeRadialScale, EAR_DEPTH, HINGE_Y, type GlassesFit } from './glassesFit';

/** Distance from the centre of the frame's bars to hair under them. */
const CLEARANCE = 0.033;

/** Pressed hair rises by this factor times its squared distance above or below the glasses. */
const PRESS_CURVATURE = 2.5;

/** Hair behind this Z, or further from eye level than this, is not displaced. */
const MIN_Z = -0.3;
const MAX_Y_DISTANCE = 0.9;

/** A vertex in the space of `GlassesFit`. */
interface HairPoint {
  /** The offset of its X in the positions. */
  offset: number;
  x: number;
  y: number;
  z: number;
  radius: number;
  /** Radial distance outside the glasses; negative inside. */
  radialGap: number;
}

/** Returns the vertices that the glasses can affect. */
function locateVertices(positions: Float32Array, fit: GlassesFit): HairPoint[] {
  const points: HairPoint[] = [];
  const slope = Math.tan(fit.roll);
  for (let offset = 0; offset < positions.length; offset += 3) {
    const z = positions[offset + 2];
    if (z < MIN_Z || Math.abs(positions[offset + 1]) > MAX_Y_DISTANCE) continue;
    const x = positions[offset] - fit.center.x;
    const y = positions[offset + 1] - fit.center.y - slope * x;
    const radius = Math.sqrt(x * x + z * z);
    if (radius < 0.4) continue;
    points.push({
      offset,
      x,
      y,
      z,
      radius,
      radialGap: radius * (1 - computeRadialScale(fit, x, z)),
    });
  }
  return points;
}

function isOverEar({ y, z, radialGap }: HairPoint, { earTopY }: GlassesFit): boolean {
  return Math.abs(z - EAR_DEPTH) < 0.1 && Math.abs(y - earTopY + 0.3) < 0.15 && radialGap > 0.03;
}

/**
 * Returns the XYZ `positions` of hair pressed under the glasses. On a side where it covers the ear,
 * it is pressed only under the rim, and the temple enters it.
 */
export function pressHairUnderGlasses(positions: Float32Array, fit: GlassesFit): Float32Array {
  const points = locateVertices(positions, fit);
  const coversEar = [-1, 1].map((sign) =>
    points.some((point) => sign * point.x > 0 && isOverEar(point, fit)),
  );
  const pressed = positions.slice();
  for (const { offset, x, y, z, radius, radialGap } of points) {
    const templeY = lerp(fit.earTopY, HINGE_Y * fit.halfWidth, clamp(z, 0, 1));
    const rimWeight = smoothstep(0.55, 0.85, z);
    const verticalGap = Math.max(0, y - templeY - 0.05, templeY - 0.05 - 0.33 * rimWeight - y);
    const depth = CLEARANCE + radialGap - PRESS_CURVATURE * verticalGap ** 2;
    if (depth <= 0) continue;
    // Pressed layers keep a part of their spacing.
    const distance = ((coversEar[Number(x > 0)] ? rimWeight : 1) * depth ** 2) / (depth + 0.008);
    const ratio = (distance * smoothstep(MIN_Z, EAR_DEPTH, z)) / radius;
    pressed[offset] -= x * ratio;
    pressed[offset + 2] -= z * ratio;
  }
  return pressed;
}
