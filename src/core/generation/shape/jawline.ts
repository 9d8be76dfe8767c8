import { SHAPE } from './shapeParameters';

const { angleY, angleZ, baseNormal, ramusNormal, rounding } = SHAPE.jawline;

/** Returns the signed distance of a point of the generic head below and behind the mandible's edge. */
export function measureJawDistance(y: number, z: number): number {
  const belowBase = (y - angleY) * baseNormal.y + (z - angleZ) * baseNormal.z;
  const behindRamus = (y - angleY) * ramusNormal.y + (z - angleZ) * ramusNormal.z;
  return (belowBase + behindRamus + Math.sqrt((belowBase - behindRamus) ** 2 + rounding ** 2)) / 2;
}
