import {
  MORPH_TARGET_INDICES,
  MORPH_TARGET_NAMES,
  MORPH_TARGET_REGIONS,
  type MorphTargetName,
} from '../../data/morphTargets';
import type { ChannelGroup, Easing, Keyframe, Pose, PoseLayer } from '../../types/animation';
import { smoothstep } from '../math';
import { getKeyframesDuration, KEYFRAME_RELEASE_MS } from './timing';

/** The mask of a layer that acts during speech: everything that lip sync does not drive. */
export const NON_SPEECH_GROUPS: readonly ChannelGroup[] = [
  'leftEyelid',
  'rightEyelid',
  'gaze',
  'upperFace',
  'mouthCorners',
  'head',
  'breath',
];

const ALL_GROUPS: readonly ChannelGroup[] = [...NON_SPEECH_GROUPS, 'mouth'];

const SCALAR_CHANNELS = [
  { name: 'yaw', group: 'head' },
  { name: 'pitch', group: 'head' },
  { name: 'roll', group: 'head' },
  { name: 'gazeYaw', group: 'gaze' },
  { name: 'gazePitch', group: 'gaze' },
  { name: 'breath', group: 'breath' },
] as const;

export const EASINGS: Record<Easing, (ratio: number) => number> = {
  smooth: (ratio) => smoothstep(0, 1, ratio),
  linear: (ratio) => ratio,
  easeIn: (ratio) => ratio ** 2,
  easeOut: (ratio) => 1 - (1 - ratio) ** 2,
  // Peaks 10% above the target.
  overshoot: (ratio) => 1 + 2.7 * (ratio - 1) ** 3 + 1.7 * (ratio - 1) ** 2,
};

/** Returns the index of the first keyframe after `elapsedMs`, or the length of `keyframes`. */
export function findNextIndex(keyframes: readonly { tMs: number }[], elapsedMs: number): number {
  let low = 0;
  let high = keyframes.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keyframes[middle].tMs > elapsedMs) high = middle;
    else low = middle + 1;
  }
  return low;
}

function addKeyframe(
  pose: Pose,
  keyframe: Keyframe,
  factor: number,
  mask: readonly ChannelGroup[],
): void {
  const { weights = {} } = keyframe;
  for (const name of Object.keys(weights) as MorphTargetName[]) {
    if (!mask.includes(MORPH_TARGET_REGIONS[name])) continue;
    pose.morphWeights[MORPH_TARGET_INDICES[name]] += factor * (weights[name] ?? 0);
  }
  for (const { name, group } of SCALAR_CHANNELS) {
    if (mask.includes(group)) pose[name] += factor * (keyframe[name] ?? 0);
  }
}

/** Adds the channels in `mask` of `keyframes` at `elapsedMs` since their start. */
export function addKeyframePose(
  pose: Pose,
  keyframes: readonly Keyframe[],
  elapsedMs: number,
  mask = ALL_GROUPS,
): void {
  const nextIndex = findNextIndex(keyframes, elapsedMs);
  const previous: Keyframe = keyframes[nextIndex - 1] ?? { tMs: 0 };
  const next: Keyframe = keyframes[nextIndex] ?? { tMs: getKeyframesDuration(keyframes) };
  if (elapsedMs >= next.tMs) return;
  const ratio = EASINGS[next.easing ?? 'smooth'](
    (elapsedMs - previous.tMs) / (next.tMs - previous.tMs),
  );
  addKeyframe(pose, previous, 1 - ratio, mask);
  addKeyframe(pose, next, ratio, mask);
}

function scaleChannels(pose: Pose, factor: number, mask: readonly ChannelGroup[]): void {
  MORPH_TARGET_NAMES.forEach((name, index) => {
    if (mask.includes(MORPH_TARGET_REGIONS[name])) pose.morphWeights[index] *= factor;
  });
  for (const { name, group } of SCALAR_CHANNELS) if (mask.includes(group)) pose[name] *= factor;
}

/** Applies `layer` at `timeMs` to `pose`. A layer has no effect outside its duration. */
export function applyLayer(
  pose: Pose,
  { startMs, keyframes, mask = ALL_GROUPS, mode }: PoseLayer,
  timeMs: number,
): void {
  const elapsedMs = timeMs - startMs;
  const remainingMs = getKeyframesDuration(keyframes) - elapsedMs;
  if (keyframes.length === 0 || elapsedMs < 0 || remainingMs <= 0) return;
  if (mode === 'replace') {
    const attackMs = keyframes[0].tMs;
    const attackWeight = elapsedMs < attackMs ? smoothstep(0, attackMs, elapsedMs) : 1;
    scaleChannels(pose, 1 - attackWeight * smoothstep(0, KEYFRAME_RELEASE_MS, remainingMs), mask);
  }
  addKeyframePose(pose, keyframes, elapsedMs, mask);
}
