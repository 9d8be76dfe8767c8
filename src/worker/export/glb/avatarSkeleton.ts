import { Bone, BufferAttribute, Skeleton, type BufferGeometry } from 'three';
import { EYE_SIDES, measureEyeball } from '../../../core/mesh/eyeballs';
import { JOINT_PIVOTS } from '../../../core/mesh/skinning';
import type { HeadRig } from '../../../rendering/features/headRig';
import { FEATURE_IDS } from '../../../rendering/headGeometry';

/** Returns XYZ `positions` of head space in the coordinates of the file. */
export type PositionMap = (positions: Float32Array) => Float32Array;

/** The index of each joint. The names are Mixamo's, which most avatar tools recognise. */
const JOINTS = { Spine: 0, Neck: 1, Head: 2, LeftEye: 3, RightEye: 4 } as const;

const EYE_JOINTS: Partial<Record<number, number>> = {
  [FEATURE_IDS.leftEye]: JOINTS.LeftEye,
  [FEATURE_IDS.rightEye]: JOINTS.RightEye,
};

/** Returns the joints, with the axes of head space. The first one is the root. */
export function createAvatarSkeleton(
  { asset, positions }: HeadRig,
  mapToFile: PositionMap,
): Skeleton {
  const eyeCenters = EYE_SIDES.map((side) => measureEyeball(asset, positions, side)).flatMap(
    ({ x, y, z }) => [x, y, z],
  );
  const pivots = mapToFile(
    Float32Array.of(
      ...JOINT_PIVOTS.torso,
      ...JOINT_PIVOTS.neck,
      ...JOINT_PIVOTS.head,
      ...eyeCenters,
    ),
  );
  const bones = Object.keys(JOINTS).map((name) => Object.assign(new Bone(), { name }));
  bones.forEach((bone, index) => {
    bone.position.fromArray(pivots, 3 * index);
    if (index > 0) bones[Math.min(index - 1, JOINTS.Head)].attach(bone);
  });
  bones[0].updateMatrixWorld(true);
  return new Skeleton(bones);
}

/** Converts the `torsoWeight` and `feature` attributes of `geometry`, if it has them, to joint weights. */
export function addSkinAttributes(geometry: BufferGeometry): void {
  const { position, torsoWeight, feature } = geometry.attributes;
  const joints = new Uint8Array(4 * position.count);
  const weights = new Float32Array(4 * position.count);
  for (let vertex = 0; vertex < position.count; vertex++) {
    // The neck's joint has the whole weight halfway between the head and the torso.
    const bend = 2 * (torsoWeight?.getX(vertex) ?? 0) - 1;
    const endJoint = EYE_JOINTS[feature?.getW(vertex)] ?? (bend > 0 ? JOINTS.Spine : JOINTS.Head);
    const neckWeight = 1 - Math.abs(bend);
    joints.set([endJoint, neckWeight > 0 ? JOINTS.Neck : 0], 4 * vertex);
    weights.set([1 - neckWeight, neckWeight], 4 * vertex);
  }
  geometry.setAttribute('skinIndex', new BufferAttribute(joints, 4));
  geometry.setAttribute('skinWeight', new BufferAttribute(weights, 4));
}
