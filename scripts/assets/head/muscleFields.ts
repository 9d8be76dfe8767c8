import { Vector3 } from 'three';
import { EYEBALL } from '../../../src/constants/headSpace';
import { smoothstep } from '../../../src/core/math';
import { computeFalloff } from './curves';

/** Returns the displacement of a point of the face's left half, where X is not negative. */
export type MuscleField = (position: Vector3, jawWeight: number) => Vector3;

const LIP_LINE_Y = -0.674;
const MOUTH_CORNER_X = 0.255;
/** The share of the jaw's motion that the corners of the mouth take. */
const CORNER_JAW_WEIGHT = 0.5;
const BROW_Y = 0.2;

function scaleVector(x: number, y: number, z: number, factor: number): Vector3 {
  return new Vector3(x, y, z).multiplyScalar(factor);
}

/** 0 on the eyelids, which only the eyelid targets move, and 1 beyond them. */
function computeEyelidMask({ x, y }: Vector3): number {
  return smoothstep(0.85, 1.9, Math.hypot((x - EYEBALL.centerX) / 0.15, (y - 0.005) / 0.085));
}

function computeBrowWeight(position: Vector3): number {
  const { x, y, z } = position;
  const verticalWeight = y > BROW_Y ? smoothstep(0.72, 0.24, y) : smoothstep(-0.08, 0.16, y);
  return (
    verticalWeight *
    computeEyelidMask(position) *
    smoothstep(0.72, 0.5, x) *
    smoothstep(0.4, 0.7, z)
  );
}

/** Moves the mouth corner by `offset`; the lips stretch evenly and bend as a parabola. */
function pullCorner({ x, y, z }: Vector3, offset: Vector3): Vector3 {
  const ratio = x / MOUTH_CORNER_X;
  const reach = ratio / (1 + ratio ** 8) ** (1 / 8);
  const weight =
    computeFalloff(Math.max(0, x - MOUTH_CORNER_X) / 0.22, (y - LIP_LINE_Y) / 0.22) *
    smoothstep(0.3, 0.8, z);
  return scaleVector(offset.x * reach, offset.y * reach ** 2, offset.z * reach ** 2, weight);
}

function computeLipWeight({ x, y, z }: Vector3, height: number): number {
  return (
    computeFalloff((x / 0.235) ** 1.6, (Math.abs(y - LIP_LINE_Y) / height) ** 1.3) *
    smoothstep(0.6, 0.88, z)
  );
}

/** Returns the share of a lip's motion that `position` takes: positive for the upper lip, negative for the lower. */
export function computePartingWeight({ y, z }: Vector3, jawWeight: number): number {
  const side = 1 - 2 * smoothstep(-0.1, 0.1, jawWeight - CORNER_JAW_WEIGHT);
  const reach = side > 0 ? 0.18 : 0.27;
  return (
    side * computeFalloff((Math.abs(y - LIP_LINE_Y) / reach) ** 1.5) * smoothstep(0.6, 0.86, z)
  );
}

/** 1 at the middle of the lips and 0 from the corner. A greater `exponent` gives a squarer opening. */
function computePartingProfile({ x }: Vector3, exponent: number): number {
  return Math.max(0, 1 - (x / MOUTH_CORNER_X) ** exponent);
}

export const raiseOuterBrow: MuscleField = (position) =>
  scaleVector(
    0,
    0.092 * computeFalloff((position.x - 0.42) / 0.32),
    -0.006,
    computeBrowWeight(position),
  );

export const raiseInnerBrow: MuscleField = (position) => {
  const { x } = position;
  const offsetX = -0.022 * smoothstep(0, 0.14, x) * smoothstep(0.6, 0.2, x);
  return scaleVector(
    offsetX,
    0.122 * smoothstep(0.5, 0.06, x) - 0.03,
    0,
    computeBrowWeight(position),
  );
};

export const lowerBrow: MuscleField = (position) => {
  const { x } = position;
  const innerWeight = smoothstep(0.62, 0.12, x);
  return scaleVector(
    -0.04 * smoothstep(0, 0.16, x),
    -0.08,
    0.016,
    innerWeight * computeBrowWeight(position),
  );
};

export const dipOuterBrow: MuscleField = (position) =>
  scaleVector(0, -0.036, 0.006, smoothstep(0, 0.3, position.x) * computeBrowWeight(position));

export const raiseCheek: MuscleField = (position) => {
  const { x, y, z } = position;
  const weight = computeFalloff((x - 0.4) / 0.24, (y + 0.36) / 0.24) * smoothstep(0.2, 0.7, z);
  return scaleVector(
    0.022,
    0.045,
    0.035,
    weight * computeEyelidMask(position) * smoothstep(0.08, 0.26, x),
  );
};

/** Bunches the skin under the eye towards its outer corner. */
export const tightenOrbit: MuscleField = (position) => {
  const { x, y, z } = position;
  const weight = computeFalloff((x - 0.38) / 0.2, (y + 0.14) / 0.13) * smoothstep(0.4, 0.7, z);
  return scaleVector(
    -0.004,
    0.028,
    0.012,
    weight * computeEyelidMask(position) * smoothstep(0.05, 0.2, x),
  );
};

/** Lifts the upper end of the nasolabial fold, and both lips under it. */
export const raiseNasolabialFold: MuscleField = ({ x, y, z }) =>
  scaleVector(
    0.006 * smoothstep(0, 0.15, x),
    0.024,
    0.006,
    computeFalloff((x - 0.15) / 0.16, (y + 0.5) / 0.24) * smoothstep(0.6, 0.88, z),
  );

/** Draws the wing of the nose up and out, as a smile does. */
export const flareAla: MuscleField = ({ x, y, z }) =>
  scaleVector(
    0.014,
    0.008,
    0,
    smoothstep(0, 0.16, x) *
      computeFalloff((x - 0.17) / 0.12, (y + 0.41) / 0.11) *
      smoothstep(0.7, 0.9, z),
  );

export const raiseCorner: MuscleField = (position) =>
  pullCorner(position, new Vector3(0.068, 0.088, -0.06));

export const lowerCorner: MuscleField = (position) =>
  pullCorner(position, new Vector3(0.008, -0.066, -0.005));

export const stretchCorner: MuscleField = (position) =>
  pullCorner(position, new Vector3(0.07, -0.016, -0.04));

export const raiseChin: MuscleField = ({ x, y, z }) =>
  scaleVector(
    0,
    0.016,
    0.022,
    computeFalloff(x / 0.2, (y + 0.78) / 0.2) * smoothstep(0.6, 0.88, z),
  );

export const raiseUpperLip: MuscleField = (position, jawWeight) =>
  scaleVector(
    0,
    0.06,
    0.006,
    Math.max(0, computePartingWeight(position, jawWeight)) * computePartingProfile(position, 4),
  );

export const dropLowerLip: MuscleField = (position, jawWeight) =>
  scaleVector(
    0,
    -0.09,
    0.008,
    Math.max(0, -computePartingWeight(position, jawWeight)) * computePartingProfile(position, 3.5),
  );

export const tuckLowerLip: MuscleField = (position, jawWeight) => {
  const offsetY = 0.5 * (LIP_LINE_Y - position.y) - 0.016;
  return scaleVector(0, offsetY, -0.04, jawWeight * computeLipWeight(position, 0.17));
};

export const pressLips: MuscleField = (position) =>
  scaleVector(0, 0.45 * (LIP_LINE_Y - position.y), -0.012, computeLipWeight(position, 0.17));

/** Parts the middle of the lips, so that a puckered mouth has a round opening. */
export const roundLips: MuscleField = (position, jawWeight) => {
  const weight = computePartingWeight(position, jawWeight) * computePartingProfile(position, 3);
  return new Vector3(
    0,
    weight * (weight > 0 ? 0.011 : 0.014),
    0.02 * computeLipWeight(position, 0.16),
  );
};

export const dimpleCorner: MuscleField = (position) =>
  pullCorner(position, new Vector3(0.03, 0.026, -0.045));

export const tuckUpperLip: MuscleField = (position, jawWeight) =>
  scaleVector(
    0,
    0.5 * (LIP_LINE_Y - position.y),
    -0.035,
    (1 - jawWeight) * computeLipWeight(position, 0.15),
  );

export const shrugUpperLip: MuscleField = (position, jawWeight) =>
  scaleVector(0, 0.028, 0.02, (1 - jawWeight) * computeLipWeight(position, 0.17));

export const puffCheek: MuscleField = ({ x, y, z }) =>
  scaleVector(
    0.08 * smoothstep(0, 0.45, x),
    0,
    0.06,
    computeFalloff((x - 0.42) / 0.26, (y + 0.62) / 0.22) * smoothstep(0.2, 0.6, z),
  );

/** Returns the share of a sideways shift of the lips that `position` takes. */
export function computeMouthShiftWeight({ x, y, z }: Vector3): number {
  return computeFalloff((x / 0.45) ** 2, (y - LIP_LINE_Y) / 0.24) * smoothstep(0.3, 0.8, z);
}

/** Returns the displacement that keeps the lips together when it is added to `jawOpenDelta`. */
export function sealLips({ x, y, z }: Vector3, jawOpenDelta: Vector3): Vector3 {
  const weight =
    computeFalloff((x / 0.36) ** 4, ((y - LIP_LINE_Y) / 0.2) ** 2) * smoothstep(0.5, 0.8, z);
  return new Vector3(0, -0.06, -0.02).sub(jawOpenDelta).setX(0).multiplyScalar(weight);
}
