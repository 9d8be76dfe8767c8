import { computePose } from '../../src/core/animation/computePose';
import { createPoseFrame } from '../../src/core/animation/poseFrames';
import { createWeightArray, MORPH_TARGET_NAMES } from '../../src/data/morphTargets';

export function createTestFrame(tMs: number, channels = {}, weights = {}) {
  const defaults = { presence: 1, yaw: 0, pitch: 0, roll: 0, gazeYaw: 0, gazePitch: 0 };
  return createPoseFrame(tMs, { ...defaults, ...channels }, createWeightArray(weights));
}

/** Returns the angles and the morph weights of `pose` by name. */
export function flattenPose({ morphWeights, ...angles }) {
  const weights = MORPH_TARGET_NAMES.map((name, index) => [name, morphWeights[index]]);
  return { ...angles, ...Object.fromEntries(weights) };
}

/** Returns what the portrait shows for a tracked frame. */
export function decodeFrame(frame) {
  const tracks = [{ kind: 'live', frames: [frame], startMs: 0 }];
  return { tMs: frame.tMs, ...flattenPose(computePose({ tracks, winks: [], idleSeed: null }, 0)) };
}
