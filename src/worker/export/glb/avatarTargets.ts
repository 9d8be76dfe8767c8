import { Euler, Vector3 } from 'three';
import { resolveEyelids } from '../../../core/animation/eyelids';
import { RADIANS_PER_DEGREE } from '../../../core/math';
import {
  EYE_SIDES,
  getEyeballRange,
  measureEyeball,
  SIDE_SUFFIXES,
} from '../../../core/mesh/eyeballs';
import { blendTargets, resolveCorrectives } from '../../../core/mesh/morphEntries';
import {
  BLINK_WEIGHTS,
  EXPRESSIONS,
  VISEME_WEIGHTS,
  WINK_WEIGHTS,
} from '../../../data/expressions';
import {
  createWeightArray,
  MAX_GAZE,
  mirrorWeights,
  MORPH_TARGET_NAMES,
  scaleWeights,
  type MorphWeights,
} from '../../../data/morphTargets';
import type { HeadRig } from '../../../rendering/features/headRig';

const { A, E, O, U, MBP, FV, TH, DD, SS, CH } = VISEME_WEIGHTS;

const OCULUS_VISEMES: Record<string, MorphWeights> = {
  sil: {},
  PP: MBP,
  FF: FV,
  TH,
  DD,
  kk: mirrorWeights({ jawOpen: 0.28, mouthUpperUp: 0.25, mouthLowerDown: 0.25 }),
  CH,
  SS,
  nn: scaleWeights(DD, 0.8),
  RR: mirrorWeights({ jawOpen: 0.15, mouthFunnel: 0.55, mouthPucker: 0.3 }),
  aa: A,
  E,
  I: mirrorWeights({ jawOpen: 0.14, mouthStretch: 0.45, mouthUpperUp: 0.35, mouthLowerDown: 0.4 }),
  O,
  U,
};

/** The file's morph targets. ARKit's come first, in the order of `Pose.morphWeights`. */
export const AVATAR_TARGETS: Record<string, MorphWeights> = {
  ...Object.fromEntries(MORPH_TARGET_NAMES.map((name) => [name, { [name]: 1 }])),
  ...Object.fromEntries(
    Object.entries({ ...OCULUS_VISEMES, A, MBP, FV }).map(([name, weights]) => [
      `viseme_${name}`,
      weights,
    ]),
  ),
  ...Object.fromEntries(
    Object.values(EXPRESSIONS).map(({ id, morphWeights }) => [id, morphWeights]),
  ),
  wink_left: WINK_WEIGHTS.left,
  wink_right: WINK_WEIGHTS.right,
  blink: BLINK_WEIGHTS,
};

/**
 * Returns the XYZ displacement of each vertex of the asset for `weights`. It includes what the
 * scene derives on each frame: the correctives and the rotation of the eyeballs.
 */
export function bakeTarget(
  { asset, positions, morphDeltas }: HeadRig,
  weights: MorphWeights,
): Float32Array {
  const morphWeights = createWeightArray(weights);
  resolveEyelids(morphWeights);
  const offsets = blendTargets(asset, morphDeltas, resolveCorrectives(morphWeights));
  for (const side of EYE_SIDES) {
    const [outward, inward, down, up] = (['Out', 'In', 'Down', 'Up'] as const).map(
      (direction) =>
        RADIANS_PER_DEGREE * (weights[`eyeLook${direction}${SIDE_SUFFIXES[side]}`] ?? 0),
    );
    const yaw = MAX_GAZE.yaw * (side === 'left' ? outward - inward : inward - outward);
    const rotation = new Euler(MAX_GAZE.pitch * (down - up), yaw, 0, 'YXZ');
    const { radius } = measureEyeball(asset, positions, side);
    const [start, end] = getEyeballRange(asset, side);
    for (let offset = 3 * start; offset < 3 * end; offset += 3) {
      const point = new Vector3().fromArray(asset.normals, offset).multiplyScalar(radius);
      point.clone().applyEuler(rotation).sub(point).toArray(offsets, offset);
    }
  }
  return offsets;
}
