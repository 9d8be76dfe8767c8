import { BufferAttribute, Euler, Matrix4, Vector3, type IUniform, type Object3D } from 'three';
import { RADIANS_PER_DEGREE } from '../core/math';
import { computeTorsoWeights, JOINT_PIVOTS } from '../core/mesh/skinning';
import type { Pose } from '../types/animation';
import { WARP_SHADER_CHUNK } from './funnyFace';
import type { ShadedMesh } from './shaderMaterial';

/** The share of each of the head's angles that the torso takes. */
const TORSO_FOLLOW = { yaw: 0.22, pitch: 0.06, roll: 0.1 };

/** The chest's relative growth about its pivot at full inhalation. */
const BREATH_GROWTH = new Vector3(0.004, 0.011, 0.022);

const HEAD_PIVOT = new Vector3(...JOINT_PIVOTS.head);
const NECK_PIVOT = new Vector3(...JOINT_PIVOTS.neck);
const TORSO_PIVOT = new Vector3(...JOINT_PIVOTS.torso);

/** For the vertex shader of a descendant of the head that has a `torsoWeight` attribute. */
export const SKINNING_SHADER_CHUNK = /* glsl */ `${WARP_SHADER_CHUNK}
uniform mat4 torsoMatrix;
in float torsoWeight;

vec4 applySkinning(vec3 restPosition) {
  vec4 point = vec4(applyWarpFields(restPosition), 1.0);
  return mix(point, torsoMatrix * point, torsoWeight);
}
`;

interface Skinning {
  /** Gives the uniform of `SKINNING_SHADER_CHUNK` to each material in `object`, before it is drawn. */
  bindMaterials(object: Object3D): void;
  applyPose(pose: Pose): void;
}

/** Returns the `torsoWeight` attribute for the head space `positions`. */
export function createTorsoWeightAttribute(positions: Float32Array): BufferAttribute {
  return new BufferAttribute(computeTorsoWeights(positions), 1, true);
}

/** Moves `head` rigidly. Skinned vertices follow the torso through a matrix relative to `head`. */
export function createSkinning(head: Object3D): Skinning {
  const torsoMatrix: IUniform<Matrix4> = { value: new Matrix4() };
  const [matrix, angles, vector] = [new Matrix4(), new Euler(0, 0, 0, 'YXZ'), new Vector3()];
  const setAngles = (pitch: number, yaw: number, roll: number): Euler =>
    angles.setFromVector3(vector.set(pitch, yaw, roll).multiplyScalar(RADIANS_PER_DEGREE));

  return {
    bindMaterials(object) {
      for (const { material } of object.getObjectsByProperty('isMesh', true) as ShadedMesh[])
        material.uniforms.torsoMatrix = torsoMatrix;
    },

    applyPose({ yaw, pitch, roll, breath }) {
      matrix.makeRotationFromEuler(
        setAngles(pitch * TORSO_FOLLOW.pitch, yaw * TORSO_FOLLOW.yaw, roll * TORSO_FOLLOW.roll),
      );
      matrix.scale(vector.setScalar(1).addScaledVector(BREATH_GROWTH, breath));
      matrix.setPosition(vector.copy(TORSO_PIVOT).applyMatrix4(matrix).negate().add(TORSO_PIVOT));

      head.rotation.copy(setAngles(pitch, yaw, roll));
      head.position.copy(HEAD_PIVOT).applyQuaternion(head.quaternion).negate().add(HEAD_PIVOT);
      head.position.add(vector.copy(NECK_PIVOT).applyMatrix4(matrix).sub(NECK_PIVOT));
      head.updateMatrix();
      torsoMatrix.value.copy(head.matrix).invert().multiply(matrix);
    },
  };
}
