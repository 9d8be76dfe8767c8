import { Vector3 } from 'three';
import { lerp } from '../../core/math';
import {
  createRing,
  createSphere,
  createTube,
  GOLD,
  sampleCircle,
  sampleRange,
  type Finish,
  type Surface,
} from '../solids/surface';
import { getOpeningPoint, type HatDesign, type HatFit } from './hatFit';

const POINT_COUNT = 8;
const SEGMENTS_PER_POINT = 8;
/** Heights above the opening. */
const HEIGHTS = { band: 0.2, notch: 0.28, point: 0.62 };
const PEARL: Finish = { color: 0xfff6ea, metalness: 0.15, roughness: 0.25 };
const GEMS: Finish[] = [0xe0103a, 0x1858e8, 0x0ca860, 0x1858e8].map((color) => ({
  color,
  metalness: 0.65,
  roughness: 0.1,
}));

/** Returns the point of the wall at height `y`. The wall flares towards its points. */
function getWallPoint(fit: HatFit, angle: number, y: number): Vector3 {
  return getOpeningPoint(fit, angle, y, 1 + 0.04 * y + 0.42 * y * y);
}

/** Returns a faceted stone in a gold setting. */
function createGem(fit: HatFit, angle: number, finish: Finish): Surface[] {
  const center = getWallPoint(fit, angle, HEIGHTS.band / 2);
  const tangent = getWallPoint(fit, angle + 0.01, center.y)
    .sub(center)
    .normalize();
  const outward = new Vector3(-tangent.z, 0, tangent.x);
  const createRow = (radius: number, height: number): Vector3[] =>
    createRing(
      center.clone().addScaledVector(outward, height),
      tangent.clone().multiplyScalar(1.2 * radius),
      new Vector3(0, radius, 0),
      8,
    );
  return [
    { rows: [createRow(0.078, -0.005), createRow(0.06, 0.02)], finish: GOLD },
    {
      rows: [createRow(0.06, 0.02), createRow(0.034, 0.045), createRow(0, 0.05)],
      finish,
      isFaceted: true,
    },
  ];
}

function createSurfaces(fit: HatFit): Surface[] {
  const createWallRow = (level: number): Vector3[] =>
    sampleCircle(POINT_COUNT * SEGMENTS_PER_POINT, (angle) => {
      const notchWeight = Math.abs(Math.sin((POINT_COUNT * angle) / 2));
      return getWallPoint(fit, angle, level * lerp(HEIGHTS.point, HEIGHTS.notch, notchWeight));
    });
  const createMoulding = (y: number, radius: number): Surface =>
    createTube(
      sampleRange(32, (ratio) => getWallPoint(fit, Math.PI * (1 + 2 * ratio), y)),
      radius,
      GOLD,
      5,
    );
  const upperEdge = createWallRow(1);
  return [
    { rows: sampleRange(4, createWallRow), finish: GOLD },
    createTube([...upperEdge, upperEdge[0]], 0.016, GOLD, 4),
    createMoulding(0, 0.034),
    createMoulding(HEIGHTS.band, 0.02),
    ...sampleCircle(POINT_COUNT, (angle, index) => [
      createSphere(getWallPoint(fit, angle, HEIGHTS.point + 0.025), 0.05, PEARL),
      ...createGem(fit, angle, GEMS[index % GEMS.length]),
    ]).flat(),
  ];
}

export const CROWN: HatDesign = {
  backwardTilt: 5,
  sidewaysTilt: -3,
  relativeRadius: 0.9,
  minInnerHeight: 0.5,
  taper: 0,
  createSurfaces,
};
