import { Vector3 } from 'three';
import { createRandom } from '../../core/random';
import {
  createSphere,
  createTube,
  GOLD,
  sampleCircle,
  sampleRange,
  type Finish,
  type Surface,
} from '../solids/surface';
import { getOpeningPoint, type HatDesign, type HatFit } from './hatFit';

const HEIGHT = 1.05;
const PAPER = { metalness: 0, roughness: 0.6 };
const STRIPES: Finish[] = [
  { ...PAPER, color: 0xff3d8b },
  { ...PAPER, color: 0xfff4e0 },
  { ...PAPER, color: 0x18bfd6 },
  { color: 0xffcf40, metalness: 0.55, roughness: 0.35 },
];
const STRIPE_COUNT = 2 * STRIPES.length;
/** Radians that a stripe turns between the opening and the tip. */
const STRIPE_TWIST = 4.2;
const TINSEL: Finish = { ...GOLD, color: 0xffd866, metalness: 0.45 };

/** Returns `count` narrow strips of foil that leave `center` in random directions. */
function createTinsel(
  center: Vector3,
  length: number,
  count: number,
  getRandom: () => number,
): Surface[] {
  const createOffset = (radius: number): Vector3 =>
    new Vector3().setFromSphericalCoords(
      radius,
      Math.acos(2 * getRandom() - 1),
      2 * Math.PI * getRandom(),
    );
  return Array.from({ length: count }, () => {
    const direction = createOffset(length * (0.75 + 0.25 * getRandom()));
    const side = createOffset(1).cross(direction).setLength(0.009);
    const rows = [center, center.clone().add(direction)].map((point) => [
      point.clone().sub(side),
      point.clone().add(side),
    ]);
    return { rows, finish: TINSEL, isOpen: true };
  });
}

function createSurfaces(fit: HatFit): Surface[] {
  const getRandom = createRandom(1);
  const stripes = sampleCircle(STRIPE_COUNT, (startAngle, index) => ({
    rows: sampleRange(20, (level) =>
      sampleRange(3, (ratio) => {
        const angle = startAngle + (2 * Math.PI * ratio) / STRIPE_COUNT + STRIPE_TWIST * level;
        return getOpeningPoint(fit, angle, HEIGHT * level, 1 - 0.98 * level);
      }),
    ),
    finish: STRIPES[index % STRIPES.length],
    isOpen: true,
  }));
  const tip = new Vector3(0, HEIGHT, 0);
  const createTrimPath = (segmentCount: number): Vector3[] =>
    sampleRange(segmentCount, (ratio) => getOpeningPoint(fit, 2 * Math.PI * ratio, 0.005));
  return [
    ...stripes,
    createSphere(tip, 0.07, TINSEL),
    ...createTinsel(tip, 0.16, 190, getRandom),
    createTube(createTrimPath(24), 0.036, TINSEL, 5),
    ...createTrimPath(110).flatMap((point) => createTinsel(point, 0.09, 5, getRandom)),
  ];
}

export const PARTY_HAT: HatDesign = {
  backwardTilt: -4,
  sidewaysTilt: 15,
  relativeRadius: 0.54,
  minInnerHeight: 0,
  taper: null,
  createSurfaces,
};
