import { applyRamp, clamp, lerp } from '../../math';
import { sampleProfile } from '../../raster/profile';
import type { Point3 } from '../shape/controls';
import { HAIR } from './hairParameters';
import type { Bun, Ponytail } from './hairContext';

const { ponytail: PONYTAIL } = HAIR;

export function measureBunDistance(
  { center, radius }: Bun,
  x: number,
  y: number,
  z: number,
): number {
  return Math.sqrt((x - center.x) ** 2 + (y - center.y) ** 2 + (z - center.z) ** 2) - radius;
}

/** Returns the centre and the radius of the cross-section nearest to the height `y`. */
function getSection({ root, end }: Ponytail, y: number): Point3 & { radius: number } {
  const ratio = clamp((root.y - y) / (root.y - end.y), 0, 1);
  const position = ratio * (PONYTAIL.radii.length - 1);
  return {
    x: lerp(root.x, end.x, ratio * (2 - ratio)),
    y: lerp(root.y, end.y, ratio),
    z: lerp(root.z, end.z, ratio) - sampleProfile(PONYTAIL.setbacks, position),
    radius: sampleProfile(PONYTAIL.radii, position),
  };
}

export function measurePonytailDistance(
  ponytail: Ponytail,
  x: number,
  y: number,
  z: number,
): number {
  const section = getSection(ponytail, y);
  return (
    Math.sqrt((x - section.x) ** 2 + (y - section.y) ** 2 + (z - section.z) ** 2) - section.radius
  );
}

/**
 * Returns the point whose quilt `position` shows, if it is `height` above the skin. The quilt's rays
 * graze the sides of a ponytail, so each side is unrolled onto the back of the head.
 */
export function unrollPonytail(ponytail: Ponytail, position: Point3, height: number): Point3 {
  const { x, y, z } = position;
  const { radius, drop, zRamp, heightRamp } = PONYTAIL.unrolling;
  const section = getSection(ponytail, y);
  const angle = Math.atan2(Math.abs(x - section.x), section.z - z);
  const weight =
    applyRamp(heightRamp, height) *
    applyRamp(zRamp, z) *
    applyRamp(PONYTAIL.unrolling.yRamp, y - ponytail.root.y);
  return {
    x: lerp(x, radius * (angle - Math.PI / 2), weight),
    y: y - weight * drop,
    z: lerp(z, ponytail.root.z, weight),
  };
}
