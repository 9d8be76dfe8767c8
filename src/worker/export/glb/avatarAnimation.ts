import {
  AnimationClip,
  Euler,
  NumberKeyframeTrack,
  Quaternion,
  QuaternionKeyframeTrack,
} from 'three';
import { computePose } from '../../../core/animation/computePose';
import { RADIANS_PER_DEGREE } from '../../../core/math';
import { EXPRESSIONS } from '../../../data/expressions';
import { createWeightArray, MORPH_TARGET_INDICES } from '../../../data/morphTargets';
import type { Pose, Timeline } from '../../../types/animation';
import { AVATAR_TARGETS } from './avatarTargets';

const FRAME_RATE = 30;
const DURATION_MS = 7000;

const TIMELINE: Timeline = {
  tracks: [
    { kind: 'expression', expressionId: 'happiness', holdMs: 1800, isLooping: false, startMs: 500 },
  ],
  winks: [],
  idleSeed: 1,
  loopDurationMs: DURATION_MS,
};

const HAPPINESS_WEIGHTS = createWeightArray(EXPRESSIONS.happiness.morphWeights);

/** Moves the smile of `morphWeights` to the target `happiness`, which alone has this head's own smile. */
function listTargetWeights({ morphWeights }: Pose): number[] {
  const happinessWeight = morphWeights[MORPH_TARGET_INDICES.mouthSmileLeft];
  return Object.keys(AVATAR_TARGETS).map((name, index) => {
    if (index >= morphWeights.length) return name === 'happiness' ? happinessWeight : 0;
    return Math.max(0, morphWeights[index] - happinessWeight * HAPPINESS_WEIGHTS[index]);
  });
}

/** Returns a loop of a smile, blinks and sway for the mesh `meshName`. The neck and the head share the rotation. */
export function createAvatarAnimation(meshName: string): AnimationClip {
  const times = Array.from(
    { length: (FRAME_RATE * DURATION_MS) / 1000 + 1 },
    (_, index) => index / FRAME_RATE,
  );
  const poses = times.map((seconds) => computePose(TIMELINE, 1000 * seconds));
  const halfRotations = poses.flatMap(({ pitch, yaw, roll }) => {
    const [x, y, z] = [pitch, yaw, roll].map((angle) => (angle * RADIANS_PER_DEGREE) / 2);
    return new Quaternion().setFromEuler(new Euler(x, y, z, 'YXZ')).toArray();
  });
  return new AnimationClip('Greeting', -1, [
    new NumberKeyframeTrack(
      `${meshName}.morphTargetInfluences`,
      times,
      poses.flatMap(listTargetWeights),
    ),
    ...['Neck', 'Head'].map(
      (joint) => new QuaternionKeyframeTrack(`${joint}.quaternion`, times, halfRotations),
    ),
  ]);
}
