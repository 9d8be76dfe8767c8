import { Vector3 } from 'three';
import { RADIANS_PER_DEGREE } from '../../core/math';
import {
  createSphere,
  createTube,
  sampleCircle,
  sampleRange,
  type Finish,
  type Surface,
} from '../solids/surface';
import { getOpeningPoint, type HatDesign, type HatFit } from './hatFit';

const CLOTH: Finish = { color: 0x1a1b24, metalness: 0, roughness: 0.75 };
const BOARD_CLOTH: Finish = { ...CLOTH, color: 0x22242f };
const SILK: Finish = { color: 0xf7bd2e, metalness: 0.3, roughness: 0.5 };
const BACKWARD_TILT = 5;
const TAPER = 0.12;
/** `slope` lowers the front of the board in hat space, so that the front view shows its top. */
const BOARD = { halfDiagonal: 1.36, thickness: 0.035, slope: 0.25, clearance: 0.07 };
const BOARD_SEGMENT_COUNT = 8;
const TASSEL = { cordLength: 0.22, length: 0.46, threadCount: 18 };

/** Returns the point of the board's underside above (`x`, `z`), raised by `height`. */
function getBoardPoint({ innerHeight }: HatFit, x: number, z: number, height = 0): Vector3 {
  return new Vector3(x, innerHeight + BOARD.clearance - BOARD.slope * z + height, z);
}

/** Returns the button, the cord that runs from it over the board's edge, and the tassel. */
function createTassel(fit: HatFit): Surface[] {
  const down = new Vector3(0, -1, 0).applyAxisAngle(
    new Vector3(1, 0, 0),
    BACKWARD_TILT * RADIANS_PER_DEGREE,
  );
  const getCordPoint = (ratio: number, drop = 0): Vector3 =>
    getBoardPoint(
      fit,
      0.76 * ratio * BOARD.halfDiagonal,
      0.24 * ratio * BOARD.halfDiagonal,
      BOARD.thickness + 0.012,
    ).addScaledVector(down, drop);
  const knot = getCordPoint(1.035, TASSEL.cordLength);
  const threads = sampleCircle(TASSEL.threadCount, (angle, index) => {
    const outward = new Vector3(Math.sin(angle), 0, Math.cos(angle));
    const length = TASSEL.length * (1 - 0.025 * (index % 3));
    const path = sampleRange(3, (ratio) =>
      knot
        .clone()
        .addScaledVector(down, length * ratio)
        .addScaledVector(outward, 0.012 + 0.05 * Math.sqrt(ratio)),
    );
    return createTube(path, 0.011, SILK, 4);
  });
  const cordPath = [getCordPoint(0), getCordPoint(0.99), getCordPoint(1.03, 0.03), knot];
  return [
    createSphere(getCordPoint(0), 0.055, SILK),
    createTube(cordPath, 0.014, SILK),
    createSphere(knot, 0.046, SILK),
    ...threads,
  ];
}

/** Returns both faces and the edge as grids, which a funny face bends together with the cap. */
function createBoard(fit: HatFit): Surface[] {
  const faces = [0, BOARD.thickness].map((height) =>
    sampleRange(BOARD_SEGMENT_COUNT, (first) =>
      sampleRange(BOARD_SEGMENT_COUNT, (second) =>
        getBoardPoint(
          fit,
          BOARD.halfDiagonal * (first - second),
          BOARD.halfDiagonal * (first + second - 1),
          height,
        ),
      ),
    ),
  );
  const edges = [0, BOARD_SEGMENT_COUNT].flatMap((index) => [
    faces.map((rows) => rows[index]),
    faces.map((rows) => rows.map((row) => row[index])),
  ]);
  return [...faces, ...edges].map((rows) => ({ rows, finish: BOARD_CLOTH, isOpen: true }));
}

function createSurfaces(fit: HatFit): Surface[] {
  const capRows = sampleRange(3, (level) =>
    sampleCircle(40, (angle) => {
      const { x, z } = getOpeningPoint(fit, angle, 0, 1 - TAPER * level * level);
      const top = getBoardPoint(fit, x, z);
      return top.setY(level * top.y);
    }),
  );
  const hem = sampleRange(40, (ratio) => getOpeningPoint(fit, Math.PI * (1 + 2 * ratio), 0, 0.99));
  return [
    { rows: capRows, finish: CLOTH },
    createTube(hem, 0.022, CLOTH),
    ...createBoard(fit),
    ...createTassel(fit),
  ];
}

export const GRADUATION_CAP: HatDesign = {
  backwardTilt: BACKWARD_TILT,
  sidewaysTilt: 0,
  relativeRadius: 1.05,
  minInnerHeight: 0.42,
  taper: TAPER,
  createSurfaces,
};
