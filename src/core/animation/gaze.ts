import { MAX_GAZE, MORPH_TARGET_INDICES as INDICES } from '../../data/morphTargets';
import type { GazeTarget, Pose } from '../../types/animation';
import { clamp, smoothstep } from '../math';

/** Yaw of the gaze target in degrees over which the eyes release it and return to the front. */
const CONTACT_RELEASE_YAW = { start: 45, end: 65 };

/**
 * Sets the rotation of the eyeballs relative to the head, clamped to `MAX_GAZE`, and the matching
 * `eyeLook…` weights, which move the lids with it.
 */
export function setGaze(pose: Pose, gazeYaw: number, gazePitch: number): void {
  pose.gazeYaw = clamp(gazeYaw, -MAX_GAZE.yaw, MAX_GAZE.yaw);
  pose.gazePitch = clamp(gazePitch, -MAX_GAZE.pitch, MAX_GAZE.pitch);
  const leftWeight = pose.gazeYaw / MAX_GAZE.yaw;
  const downWeight = pose.gazePitch / MAX_GAZE.pitch;
  const weights = pose.morphWeights;
  weights[INDICES.eyeLookOutLeft] = weights[INDICES.eyeLookInRight] = Math.max(leftWeight, 0);
  weights[INDICES.eyeLookInLeft] = weights[INDICES.eyeLookOutRight] = Math.max(-leftWeight, 0);
  weights[INDICES.eyeLookDownLeft] = weights[INDICES.eyeLookDownRight] = Math.max(downWeight, 0);
  weights[INDICES.eyeLookUpLeft] = weights[INDICES.eyeLookUpRight] = Math.max(-downWeight, 0);
}

/** Converts the gaze of `pose` from an offset from `target` to a rotation relative to the head. */
export function directGaze(pose: Pose, target: GazeTarget = { yaw: 0, pitch: 0 }): void {
  const contactWeight = smoothstep(
    CONTACT_RELEASE_YAW.end,
    CONTACT_RELEASE_YAW.start,
    Math.abs(target.yaw),
  );
  setGaze(
    pose,
    pose.gazeYaw + contactWeight * target.yaw - pose.yaw,
    pose.gazePitch - contactWeight * target.pitch - pose.pitch,
  );
}
