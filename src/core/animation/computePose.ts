import { REACTIONS } from '../../data/reactions';
import type { Pose, ScheduledTrack, Timeline } from '../../types/animation';
import { clamp, lerp, smoothstep } from '../math';
import { addExpressionPose } from './expressionTrack';
import { closeEyelids, computeWinkClosure, resolveEyelids } from './eyelids';
import { directGaze } from './gaze';
import { computeIdleMotion } from './idleMotion';
import { addKeyframePose, applyLayer } from './keyframes';
import { addTrackPose, createNeutralPose, type TrackPose } from './pose';
import { addFramePose } from './poseFrames';
import { addSpeechPose } from './speechTrack';
import { addSwitchPose } from './switchTrack';
import { findTrackIndex } from './timeline';
import { getBlendDuration } from './timing';

const IDLE_FADE_MS = 600;

/**
 * Returns the pose of `tracks[trackIndex]` at `timeMs`. Every track starts from the neutral pose,
 * so adding the fading pose of its predecessor makes the change of track continuous.
 */
function computeTrackPose(
  tracks: readonly ScheduledTrack[],
  trackIndex: number,
  timeMs: number,
): TrackPose {
  const pose = { ...createNeutralPose(), expressionWeight: 0, trackedWeight: 0 };
  if (trackIndex < 0) return pose;

  const track = tracks[trackIndex];
  const elapsedMs = timeMs - track.startMs;
  if (track.kind === 'switch') addSwitchPose(pose, elapsedMs);
  if (track.kind === 'expression') addExpressionPose(pose, track, elapsedMs);
  if (track.kind === 'speech') addSpeechPose(pose, track, elapsedMs);
  if (track.kind === 'live') addFramePose(pose, track.frames, elapsedMs);
  if (track.kind === 'keyframes') addKeyframePose(pose, track.keyframes, elapsedMs);
  if (track.kind === 'reaction') {
    addKeyframePose(pose, REACTIONS[track.reactionId].keyframes, elapsedMs);
  }

  const blendMs = trackIndex > 0 ? getBlendDuration(tracks[trackIndex - 1], track) : 0;
  if (elapsedMs < blendMs) {
    const replacedPose = computeTrackPose(tracks, trackIndex - 1, track.startMs);
    addTrackPose(pose, replacedPose, 1 - smoothstep(0, blendMs, elapsedMs));
  }
  return pose;
}

function computeIdleWeight({ idleSeed, loopDurationMs }: Timeline, timeMs: number): number {
  if (idleSeed === null) return 0;
  return smoothstep(0, IDLE_FADE_MS, Math.min(timeMs, (loopDurationMs ?? Infinity) - timeMs));
}

/** Returns the pose of `timeline` at `timeMs`. The result depends on nothing else. */
export function computePose(timeline: Timeline, timeMs: number): Pose {
  const { tracks, layers = [], winks, idleSeed, gazeTarget } = timeline;
  const trackIndex = findTrackIndex(tracks, timeMs);
  const { expressionWeight, trackedWeight, ...pose } = computeTrackPose(tracks, trackIndex, timeMs);
  for (const layer of layers) applyLayer(pose, layer, timeMs);

  const breathWeight = computeIdleWeight(timeline, timeMs);
  const idleWeight = breathWeight * Math.max(0, 1 - trackedWeight);
  const idleMotion = computeIdleMotion(idleSeed ?? 0, timeMs);
  pose.yaw += idleWeight * idleMotion.yaw;
  pose.pitch += idleWeight * idleMotion.pitch;
  pose.roll += idleWeight * idleMotion.roll;
  pose.gazeYaw += idleWeight * idleMotion.gazeYaw;
  pose.gazePitch += idleWeight * idleMotion.gazePitch;
  pose.breath = clamp(lerp(pose.breath, 1, breathWeight * idleMotion.breath), 0, 1);
  directGaze(pose, gazeTarget);

  const leftClosure = computeWinkClosure(winks, 'left', timeMs);
  const rightClosure = computeWinkClosure(winks, 'right', timeMs);
  // The steep ramp avoids half-closed blinks while an expression or a wink is blending.
  const blinkWeight =
    1 - smoothstep(0, 0.2, Math.max(expressionWeight, leftClosure, rightClosure, 1 - idleWeight));
  closeEyelids(pose, 'both', blinkWeight * idleMotion.blinkClosure);
  closeEyelids(pose, 'left', leftClosure);
  closeEyelids(pose, 'right', rightClosure);

  const { morphWeights } = pose;
  for (let index = 0; index < morphWeights.length; index++) {
    morphWeights[index] = clamp(morphWeights[index], 0, 1);
  }
  resolveEyelids(morphWeights);
  pose.switchWeight = clamp(pose.switchWeight, 0, 1);
  return pose;
}
