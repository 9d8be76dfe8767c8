import { EXPRESSIONS } from '../../data/expressions';
import { createWeightArray } from '../../data/morphTargets';
import type { ExpressionId, ExpressionTrack } from '../../types/animation';
import { sampleEnvelope } from './curves';
import { addTrackPose, listTargetIndices, type TrackPose } from './pose';
import { EXPRESSION_BLEND_MS, getExpressionCycleDuration } from './timing';

function createExpressionPose(
  expressionId: ExpressionId,
  rotation: Pick<TrackPose, 'yaw' | 'pitch' | 'roll'>,
): TrackPose {
  const morphWeights = createWeightArray(EXPRESSIONS[expressionId].morphWeights);
  return { morphWeights, genericWeight: 0, expressionWeight: 1, ...rotation };
}

/** Each expression with the head posture that accompanies it. Positive pitch lowers the chin. */
const EXPRESSION_POSES: Record<ExpressionId, TrackPose> = {
  happiness: createExpressionPose('happiness', { yaw: 0, pitch: -1.5, roll: 3.5 }),
  anger: createExpressionPose('anger', { yaw: 0, pitch: 2, roll: 0 }),
  surprise: createExpressionPose('surprise', { yaw: 0, pitch: -3.5, roll: 0 }),
  // A lowered chin would curve the lips upwards in the picture and hide the frown.
  sadness: createExpressionPose('sadness', { yaw: -2, pitch: 1, roll: -4 }),
  fear: createExpressionPose('fear', { yaw: -5, pitch: -1.5, roll: 1 }),
  disgust: createExpressionPose('disgust', { yaw: 6, pitch: -2.5, roll: -2 }),
};

const MOOD_TARGET_INDICES = listTargetIndices('upperFace', 'leftEyelid', 'rightEyelid');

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

/** Adds the upper-face targets and the head posture of `mood`, scaled by `weight`. */
export function addMoodPose(pose: TrackPose, mood: ExpressionId, weight: number): void {
  const { morphWeights, yaw, pitch, roll } = EXPRESSION_POSES[mood];
  for (const index of MOOD_TARGET_INDICES) pose.morphWeights[index] += morphWeights[index] * weight;
  pose.yaw += yaw * weight;
  pose.pitch += pitch * weight;
  pose.roll += roll * weight;
}
