import { clamp, smoothstep } from '../math';

/** Centres of rotation in head space: the top of the spine, the base of the neck and the chest. */
export const JOINT_PIVOTS = {
  head: [0, -0.55, -0.15],
  neck: [0, -1.4, -0.25],
  torso: [0, -3.6, -0.3],
} as const;

/** The neck bends between two planes, each given by its height at Z = 0 and its slope along Z. */
const BEND = { headY: -0.62, headSlope: -0.75, torsoY: -1.32, torsoSlope: -0.45, maxZ: 0.95 };

/** Returns the share of a head space point that follows the torso. The rest follows the head. */
export function computeTorsoWeight(y: number, z: number): number {
  return smoothstep(
    BEND.headY + BEND.headSlope * clamp(z, 0, BEND.maxZ),
    BEND.torsoY + BEND.torsoSlope * clamp(z, -0.3, BEND.maxZ),
    y,
  );
}

/** Returns `computeTorsoWeight` for each XYZ vertex of `positions`; 255 stands for 1. */
export function computeTorsoWeights(positions: Float32Array): Uint8Array {
  const weights = new Uint8Array(positions.length / 3);
  for (let vertex = 0; vertex < weights.length; vertex++) {
    const weight = computeTorsoWeight(positions[3 * vertex + 1], positions[3 * vertex + 2]);
    weights[vertex] = Math.round(255 * weight);
  }
  return weights;
}
