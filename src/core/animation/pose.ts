import {
  MORPH_TARGET_NAMES,
  MORPH_TARGET_REGIONS,
  type MorphRegion,
} from '../../data/morphTargets';
import type { Pose } from '../../types/animation';

/** The pose of the tracks, before idle motion and winks. Its gaze is an offset from the gaze target. */
export interface TrackPose extends Pose {
  /** The total weight in [0, 1] of the expression tracks, which suppresses idle blinks. */
  expressionWeight: number;
  /** The total weight in [0, 1] of tracked poses, which replace all idle motion but breathing. */
  trackedWeight: number;
}

export function createNeutralPose(): Pose {
  return {
    morphWeights: new Float32Array(MORPH_TARGET_NAMES.length),
    switchWeight: 0,
    yaw: 0,
    pitch: 0,
    roll: 0,
    gazeYaw: 0,
    gazePitch: 0,
    breath: 0,
  };
}

/** Returns the indices in `MORPH_TARGET_NAMES` of the targets that belong to `regions`. */
export function listTargetIndices(...regions: MorphRegion[]): number[] {
  return MORPH_TARGET_NAMES.flatMap((name, index) =>
    regions.includes(MORPH_TARGET_REGIONS[name]) ? [index] : [],
  );
}

/** Adds `weights` scaled by `factor` to the morph weights of `pose`. */
export function addMorphWeights(pose: Pose, weights: Float32Array, factor: number): void {
  for (let index = 0; index < weights.length; index++) {
    pose.morphWeights[index] += weights[index] * factor;
  }
}

/** Adds every channel of `source`, scaled by `factor`, to `pose`. */
export function addTrackPose(pose: TrackPose, source: TrackPose, factor: number): void {
  addMorphWeights(pose, source.morphWeights, factor);
  pose.switchWeight += source.switchWeight * factor;
  pose.expressionWeight += source.expressionWeight * factor;
  pose.trackedWeight += source.trackedWeight * factor;
  pose.yaw += source.yaw * factor;
  pose.pitch += source.pitch * factor;
  pose.roll += source.roll * factor;
  pose.gazeYaw += source.gazeYaw * factor;
  pose.gazePitch += source.gazePitch * factor;
  pose.breath += source.breath * factor;
}
