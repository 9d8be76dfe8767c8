import { lerp, smoothstep } from '../math';
import { sampleProfile } from '../raster/profile';
import { computeTorsoWeight } from './skinning';

// The torso is a grid. Its columns run around the body from the spine over the subject's right
// shoulder, the chest and the left shoulder to the spine. Its rows run from inside the neck over the
// collar and the shoulders to the centre of the underside. Lengths are in head space units.

export const TORSO_COLUMN_COUNT = 57;

/** Columns from the middle of the chest to the ridge of a shoulder. */
export const SHOULDER_COLUMN_OFFSET = 18;

export const TORSO_CENTER_COLUMN = (TORSO_COLUMN_COUNT - 1) / 2;

/** The underside is below this height wherever a frame around the face can show it. */
export const TORSO_MIN_FRAME_Y = -4.25;

/** The green level of the generic atlas on an unshaded part of the torso. */
export const DRAPERY_LEVEL = 170;

/** The neck is an elliptical cylinder whose axis leans forwards by `slope`. */
const NECK = { centerY: -1, centerZ: -0.1, slope: 0.16, baseDepth: 0.14, depthPerRadius: 0.74 };

/** Heights at which the torso leaves a bare neck. */
const NECK_BASE = { frontY: -1.52, sideY: -1.17, backY: -1.08 };

const BODY = {
  /** From the side of the neck to the top of the arm. */
  shoulderLength: 1.3,
  shoulderY: -2,
  /** The arms lie this far behind the middle of the chest. */
  armSetback: 0.16,
  /** Raised shoulders raise the chest by this share. */
  chestLiftShare: 0.45,
  /** Radians by which columns move towards the middle of the chest, where the texture needs them. */
  chestColumnBias: 0.14,
  /** Keeps the collar's triangles from collapsing on a bare neck. */
  minCollarHeight: 0.03,
  /** A lower collar is also thinner. */
  fullCollarHeight: 0.2,
  /** The nape flares out towards the skull, and would cut through a close collar. */
  napeClearance: 0.07,
};

const ARM_CREASE = { x: 1.68, halfWidth: 0.2, depth: 0.16, startY: -2.4, fullY: -3.6 };

/** The rows of a collar, from its lining over its edge to its foot, as shares of its measures. */
const COLLAR_ROWS = [
  { height: 0.5, thickness: 0, offset: -0.04 },
  { height: 1, thickness: 0.8, offset: -0.004 },
  { height: 0.88, thickness: 1, offset: 0.008 },
  { height: 0.45, thickness: 1.15, offset: 0.011 },
  { height: 0, thickness: 1.1, offset: 0.013 },
];

/** A cross-section: a superellipse whose height varies between its front, sides and back. */
type Ring = [
  halfWidth: number,
  sideY: number,
  frontY: number,
  backY: number,
  frontZ: number,
  backZ: number,
  exponent: number,
];

/** An average clothed adult from the base of the neck down. The last rows round off the underside. */
const BODY_RINGS: Ring[] = [
  [0.55, -1.25, -1.59, -1.16, 0.345, -0.67, 2],
  [0.62, -1.33, -1.66, -1.24, 0.36, -0.71, 2],
  [0.73, -1.4, -1.73, -1.32, 0.385, -0.76, 2],
  [0.88, -1.47, -1.8, -1.41, 0.42, -0.81, 2],
  [1.06, -1.545, -1.87, -1.5, 0.46, -0.86, 2],
  [1.26, -1.62, -1.94, -1.59, 0.5, -0.91, 2],
  [1.46, -1.69, -2.01, -1.68, 0.54, -0.95, 2.05],
  [1.65, -1.76, -2.09, -1.78, 0.58, -0.99, 2.1],
  [1.82, -1.85, -2.17, -1.89, 0.62, -1.03, 2.2],
  [1.96, -1.98, -2.27, -2.02, 0.665, -1.07, 2.3],
  [2.07, -2.15, -2.39, -2.18, 0.715, -1.11, 2.4],
  [2.16, -2.37, -2.55, -2.38, 0.775, -1.15, 2.5],
  [2.23, -2.65, -2.77, -2.65, 0.85, -1.18, 2.6],
  [2.28, -2.98, -3.07, -3, 0.94, -1.2, 2.7],
  [2.31, -3.33, -3.45, -3.4, 1.02, -1.2, 2.8],
  [2.33, -3.7, -3.87, -3.85, 1.06, -1.17, 2.8],
  [2.34, -4.05, -4.3, -4.3, 1.07, -1.13, 2.8],
  [2.33, -4.25, -4.6, -4.6, 1.06, -1.1, 2.8],
  [2.29, -4.34, -4.7, -4.7, 1.02, -1.06, 2.8],
  [2.2, -4.39, -4.74, -4.74, 0.93, -0.97, 2.8],
  [0.01, -4.74, -4.74, -4.74, 0.01, -0.01, 2.8],
];

/** The row at the foot of the collar, which lies on a bare neck. */
export const NECK_BASE_ROW = COLLAR_ROWS.length - 1;

export const TORSO_ROW_COUNT = NECK_BASE_ROW + 1 + BODY_RINGS.length;

export interface TorsoShape {
  neckRadius: number;
  /** A factor for the distance from the neck to the arms. */
  widthScale: number;
  /** Added to the height of the shoulders and of the neck's base. */
  lift: number;
  /** Added to the height of the arms alone, which squares the shoulders. */
  armLift: number;
  /** Heights above the neck's base, at equal steps from its right side over the throat to its left. */
  collarHeights: number[];
  /** Distance of a raised collar from the neck. */
  collarThickness: number;
}

export const GENERIC_TORSO_SHAPE: TorsoShape = {
  neckRadius: 0.51,
  widthScale: 1,
  lift: 0,
  armLift: 0,
  collarHeights: [0, 0],
  collarThickness: 0,
};

export function getNeckCenterZ(y: number): number {
  return NECK.centerZ + NECK.slope * (y - NECK.centerY);
}

/** Returns the neck's radius along Z on the side of `directionZ`. A thick neck grows forwards only. */
function getNeckDepth(neckRadius: number, directionZ: number): number {
  return (
    NECK.baseDepth +
    NECK.depthPerRadius * (directionZ > 0 ? neckRadius : GENERIC_TORSO_SHAPE.neckRadius)
  );
}

/** Returns the angle of `column` in radians: 0 on the chest and ±π/2 on the shoulders. */
export function getTorsoAzimuth(column: number): number {
  const offset = Math.abs(column - TORSO_CENTER_COLUMN);
  const quarterTurns =
    Math.min(1, offset / SHOULDER_COLUMN_OFFSET) +
    Math.max(0, offset - SHOULDER_COLUMN_OFFSET) / (TORSO_CENTER_COLUMN - SHOULDER_COLUMN_OFFSET);
  return (Math.sign(column - TORSO_CENTER_COLUMN) * quarterTurns * Math.PI) / 2;
}

/** Returns the parabola through `back`, `side` and `front` at `cosine` -1, 0 and 1. */
function interpolateAround(back: number, side: number, front: number, cosine: number): number {
  return side + (cosine * (front - back)) / 2 + cosine ** 2 * ((front + back) / 2 - side);
}

/** Returns how far `lift` raises the body at the `cosine` of an azimuth. */
export function computeLift(lift: number, cosine: number): number {
  return interpolateAround(lift, lift, BODY.chestLiftShare * lift, cosine);
}

/** Returns the height at which the torso leaves a bare neck, at the `cosine` of an azimuth. */
export function computeNeckBaseY(lift: number, cosine: number): number {
  const { backY, sideY, frontY } = NECK_BASE;
  return interpolateAround(backY, sideY, frontY, cosine) + computeLift(lift, cosine);
}

export function getCollarHeight({ collarHeights }: TorsoShape, azimuth: number): number {
  return sampleProfile(collarHeights, (0.5 + azimuth / Math.PI) * (collarHeights.length - 1));
}

function getCollarThickness(shape: TorsoShape, azimuth: number): number {
  return (
    (shape.collarThickness + BODY.napeClearance * Math.max(0, -Math.cos(azimuth))) *
    smoothstep(0, BODY.fullCollarHeight, getCollarHeight(shape, azimuth))
  );
}

/** Returns the point `height` above the neck's base and `distance` outside the neck. */
export function computeNeckPoint(
  { neckRadius, lift }: TorsoShape,
  azimuth: number,
  height: number,
  distance: number,
): number[] {
  const y = computeNeckBaseY(lift, Math.cos(azimuth)) + height;
  return [
    (neckRadius + distance) * Math.sin(azimuth),
    y,
    getNeckCenterZ(y) +
      (getNeckDepth(neckRadius, Math.cos(azimuth)) + distance) * Math.cos(azimuth),
  ];
}

/** Returns 1 in the crease between the generic torso's arm and chest, and 0 away from it. */
export function computeArmCreaseWeight(x: number, y: number): number {
  const offset = (Math.abs(x) - ARM_CREASE.x) / ARM_CREASE.halfWidth;
  return Math.exp(-offset * offset) * smoothstep(ARM_CREASE.startY, ARM_CREASE.fullY, y);
}

function computeBodyPoint(shape: TorsoShape, ring: Ring, azimuth: number): number[] {
  const [halfWidth, sideY, frontY, backY, frontZ, backZ, exponent] = ring;
  const neckDistance = Math.max(0, halfWidth - GENERIC_TORSO_SHAPE.neckRadius);
  const shoulderRatio = Math.min(1, neckDistance / BODY.shoulderLength);
  const angle = azimuth - BODY.chestColumnBias * shoulderRatio * Math.sin(2 * azimuth);
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  const radius = (Math.abs(sine) ** exponent + Math.abs(cosine) ** exponent) ** (-1 / exponent);
  const upperWeight = smoothstep(TORSO_MIN_FRAME_Y, BODY.shoulderY, sideY);
  const neckWeight = (1 - shoulderRatio) * upperWeight;
  const collarThickness = getCollarThickness(shape, azimuth);
  const neckGrowth =
    (shape.neckRadius - GENERIC_TORSO_SHAPE.neckRadius + collarThickness) * neckWeight;
  const width = halfWidth + neckGrowth + neckDistance * (shape.widthScale - 1);
  const depth =
    (frontZ - backZ) / 2 +
    (cosine > 0 ? neckGrowth : collarThickness * neckWeight) -
    ARM_CREASE.depth * computeArmCreaseWeight(halfWidth * radius * sine, sideY);
  const lift = computeLift(shape.lift, cosine) + shape.armLift * shoulderRatio * sine ** 2;
  return [
    width * radius * sine,
    interpolateAround(backY, sideY, frontY, cosine) + lift * upperWeight,
    (frontZ + backZ) / 2 +
      depth * radius * cosine -
      BODY.armSetback * shoulderRatio * (radius * sine) ** 2,
  ];
}

/** Returns the frontal outline of the left shoulder as XYZ points, from the neck to the upper arm. */
export function computeShoulderLine(shape: TorsoShape): number[][] {
  return BODY_RINGS.slice(1, 14).map((ring) => computeBodyPoint(shape, ring, Math.PI / 2));
}

/** Returns XYZ per grid vertex, row by row. */
export function computeTorsoPositions(shape: TorsoShape): Float32Array {
  const positions = new Float32Array(3 * TORSO_COLUMN_COUNT * TORSO_ROW_COUNT);
  for (let column = 0; column < TORSO_COLUMN_COUNT; column++) {
    const azimuth = getTorsoAzimuth(column);
    const [collarHeight, collarThickness] = [
      getCollarHeight(shape, azimuth),
      getCollarThickness(shape, azimuth),
    ];
    const points = [
      ...COLLAR_ROWS.map(({ height, thickness, offset }) =>
        computeNeckPoint(
          shape,
          azimuth,
          height * (collarHeight + BODY.minCollarHeight),
          offset + thickness * collarThickness,
        ),
      ),
      ...BODY_RINGS.map((ring) => computeBodyPoint(shape, ring, azimuth)),
    ];
    points.forEach((point, row) => positions.set(point, 3 * (row * TORSO_COLUMN_COUNT + column)));
  }
  return positions;
}

/** Returns how fully the generic head's skin at `y` and `z` takes the neck's cylindrical shape. */
export function computeNeckShapeWeight(y: number, z: number): number {
  return smoothstep(0, 0.75, computeTorsoWeight(y, z));
}

/** Moves the XYZ point at `offset` of `positions` by `weight` towards a neck of `neckRadius`. */
export function moveOntoNeck(
  positions: Float32Array | number[],
  offset: number,
  neckRadius: number,
  weight: number,
): void {
  const centerZ = getNeckCenterZ(positions[offset + 1]);
  const [x, z] = [positions[offset], positions[offset + 2] - centerZ];
  const scale = lerp(1, 1 / Math.hypot(x / neckRadius, z / getNeckDepth(neckRadius, z)), weight);
  positions[offset] = x * scale;
  positions[offset + 2] = centerZ + z * scale;
}
