import { EXPRESSIONS } from '../../data/expressions';
import { createWeightArray } from '../../data/morphTargets';
import type { ExpressionId, ExpressionTrack } from '../../types/animation';
import { sampleEnvelope } from './curves';
import { addTrackPose, createNeutralPose, listTargetIndices, type TrackPose } from './pose';
import { EXPRESSION_BLEND_MS, getExpressionCycleDuration } from './timing';

const EXPRESSION_POSES = Object.fromEntries(
  Object.values(EXPRESSIONS).map(({ id, morphWeights, rotation }) => [
    id,
    {
      ...createNeutralPose(),
      ...rotation,
      morphWeights: createWeightArray(morphWeights),
      expressionWeight: 1,
      trackedWeight: 0,
    } satisfies TrackPose,
  ]),
) as Record<ExpressionId, TrackPose>;

const MOOD_TARGET_INDICES = listTargetIndices('upperFace', 'leftEyelid', 'rightEyelid');
const MOOD_CORNER_INDICES = listTargetIndices('mouthCorners');
/** The share of a mood's smile or frown that leaves the lips free to articulate. */
const MOOD_CORNER_WEIGHT = 0.5;

/** Adds the pose of `track` at `elapsedMs` since its start. */
export function addExpressionPose(
  pose: TrackPose,
  { expressionId, holdMs, isLooping }: ExpressionTrack,
  elapsedMs: number,
): void {
  const cycleTimeMs = isLooping ? elapsedMs % getExpressionCycleDuration(holdMs) : elapsedMs;
  const weight = sampleEnvelope(cycleTimeMs, EXPRESSION_BLEND_MS, holdMs, EXPRESSION_BLEND_MS);
  addTrackPose(pose, EXPRESSION_POSES[expressionId], weight);
}

/** Adds the upper face, the mouth's corners and the head posture of `mood`, scaled by `weight`. */
export function addMoodPose(pose: TrackPose, mood: ExpressionId, weight: number): void {
  const { morphWeights, yaw, pitch, roll } = EXPRESSION_POSES[mood];
  for (const index of MOOD_TARGET_INDICES) pose.morphWeights[index] += morphWeights[index] * weight;
  for (const index of MOOD_CORNER_INDICES) {
    pose.morphWeights[index] += morphWeights[index] * weight * MOOD_CORNER_WEIGHT;
  }
  pose.yaw += yaw * weight;
  pose.pitch += pitch * weight;
  pose.roll += roll * weight;
}
