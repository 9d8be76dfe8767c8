import type { LiveTrack } from '../../types/animation';
import { FRAME_CHANNELS, type PoseFrame } from '../../types/poseFrame';
import { clamp, lerp } from '../math';
import { findNextIndex } from './keyframes';
import type { TrackPose } from './pose';

const VALUE_SCALE = 100;
/** The range of the time in which a live track reaches its newest frame. */
const LIVE_TRANSITION_MS = [16, 120] as const;

const [, ...ANGLE_CHANNELS] = FRAME_CHANNELS;

/** `morphWeights` is indexed like `MORPH_TARGET_NAMES`. */
export function createPoseFrame(
  tMs: number,
  channels: Record<(typeof FRAME_CHANNELS)[number], number>,
  morphWeights: Iterable<number>,
): PoseFrame {
  const values = [...FRAME_CHANNELS.map((name) => channels[name]), ...morphWeights];
  return { tMs, values: values.map((value) => Math.round(VALUE_SCALE * value)) };
}

/** Interpolates the non-empty `frames` linearly, and holds the first and the last one. */
function sampleFrames(frames: readonly PoseFrame[], timeMs: number): number[] {
  const nextIndex = findNextIndex(frames, timeMs);
  const [previous, next] = [frames[nextIndex - 1], frames[nextIndex]];
  if (!previous || !next) return (previous ?? next).values;
  const ratio = (timeMs - previous.tMs) / (next.tMs - previous.tMs);
  return previous.values.map((value, index) => lerp(value, next.values[index], ratio));
}

/** Adds the pose of `frames` at `timeMs`, scaled by `weight`. Returns the face's presence. */
export function addFramePose(
  pose: TrackPose,
  frames: readonly PoseFrame[],
  timeMs: number,
  weight = 1,
): number {
  const values = sampleFrames(frames, timeMs);
  const presence = values[0] / VALUE_SCALE;
  const factor = (weight * presence) / VALUE_SCALE;
  pose.trackedWeight += weight * presence;
  ANGLE_CHANNELS.forEach((name, index) => (pose[name] += factor * values[index + 1]));
  for (let index = 0; index < pose.morphWeights.length; index++) {
    pose.morphWeights[index] += factor * values[FRAME_CHANNELS.length + index];
  }
  return presence;
}

/**
 * Returns the track that moves from the pose of `track` at `elapsedMs` to `frame`, over the interval
 * between their captures. So it arrives when the next frame is due, whatever the tracker's rate.
 */
export function retargetLiveTrack(
  track: LiveTrack,
  frame: PoseFrame,
  elapsedMs: number,
): LiveTrack {
  const transitionMs = clamp(frame.tMs - track.captureMs, ...LIVE_TRANSITION_MS);
  return {
    kind: 'live',
    captureMs: frame.tMs,
    frames: [
      { tMs: elapsedMs, values: sampleFrames(track.frames, elapsedMs) },
      { tMs: elapsedMs + transitionMs, values: frame.values },
    ],
  };
}
