import { computeNeckShapeWeight, moveOntoNeck } from '../../../src/core/mesh/torsoSurface';
import { computeFalloff } from '../head/curves';

type Triple = [x: number, y: number, z: number];

/** A Gaussian displacement of the left half, which is mirrored. Lengths are in head space units. */
type Brush = [center: Triple, radii: Triple, offset: Triple];

// prettier-ignore
const BRUSHES: Record<string, Brush> = {
  cheek: [[0.39, -0.35, 0.85], [0.18, 0.17, 0.4], [0.012, 0.022, 0.045]],
  smileFoldRidge: [[0.31, -0.47, 0.9], [0.075, 0.1, 0.3], [0, 0.004, 0.026]],
  smileFold: [[0.345, -0.62, 0.85], [0.045, 0.09, 0.3], [0, 0, -0.012]],
  mouthCorner: [[0.28, -0.61, 0.88], [0.11, 0.1, 0.3], [0.012, 0.014, -0.016]],
  lowerLip: [[0, -0.78, 1], [0.22, 0.06, 0.3], [0, 0.008, 0]],
  ala: [[0.19, -0.37, 1], [0.09, 0.09, 0.3], [-0.008, 0.004, 0]],
  noseBridge: [[0, -0.12, 1.05], [0.07, 0.22, 0.3], [0, 0, 0.016]],
  upperLid: [[0.31, 0.055, 0.9], [0.12, 0.04, 0.3], [0, 0.004, 0.002]],
  lowerLid: [[0.32, -0.08, 0.88], [0.13, 0.03, 0.3], [0, 0.008, 0.012]],
  hollow: [[0.6, -0.58, 0.55], [0.16, 0.2, 0.35], [-0.022, 0, -0.01]],
  jaw: [[0.52, -0.82, 0.4], [0.24, 0.24, 0.45], [-0.012, 0.008, 0]],
  chin: [[0, -1.03, 0.9], [0.2, 0.16, 0.35], [0, -0.018, 0.02]],
  earlobe: [[0.78, -0.52, 0], [0.07, 0.1, 0.25], [-0.035, 0.05, 0]],
};

/** No face is symmetric, so the right half smiles a little less. */
const RIGHT_HALF_STRENGTH = 0.8;

/** Refines the XYZ `positions` of the base mesh, and fits its neck into a collar of `neckRadius`. */
export function sculptPortrait(positions: Float32Array, neckRadius: number): void {
  for (let start = 0; start < positions.length; start += 3) {
    const [x, y, z] = positions.subarray(start);
    for (const [center, radii, offset] of Object.values(BRUSHES)) {
      for (const side of [1, -1]) {
        const distances = [side * x, y, z].map(
          (value, axis) => (value - center[axis]) / radii[axis],
        );
        const weight = computeFalloff(...distances) * (side > 0 ? 1 : RIGHT_HALF_STRENGTH);
        offset.forEach(
          (value, axis) => (positions[start + axis] += weight * value * (axis === 0 ? side : 1)),
        );
      }
    }
    moveOntoNeck(positions, start, neckRadius - 0.025, computeNeckShapeWeight(y, z));
  }
}
