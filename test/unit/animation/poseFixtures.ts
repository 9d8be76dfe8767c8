import { computePose } from '../../../src/core/animation/computePose';
import { EXPRESSION_HOLD_MS } from '../../../src/core/animation/timing';
import {
  MORPH_TARGET_NAMES,
  MORPH_TARGET_REGIONS,
  type MorphRegion,
  type MorphTargetName,
  type MorphWeights,
} from '../../../src/data/morphTargets';
import type { Pose, Timeline } from '../../../src/types/animation';

export const UPPER_FACE_REGIONS: MorphRegion[] = ['upperFace', 'leftEyelid', 'rightEyelid'];

export function createTimeline(overrides = {}): Timeline {
  return { tracks: [], winks: [], idleSeed: null, ...overrides };
}

export function createExpressionTrack(expressionId, overrides = {}) {
  return {
    kind: 'expression' as const,
    startMs: 0,
    expressionId,
    holdMs: EXPRESSION_HOLD_MS,
    isLooping: false,
    ...overrides,
  };
}

/** `cues` lists `[shape, durationMs]` pairs. */
export function createSpeechTrack(cues, overrides = {}) {
  let durationMs = 0;
  const visemes = cues.map(([shape, cueDurationMs]) => {
    durationMs += cueDurationMs;
    return { shape, tMs: durationMs - cueDurationMs };
  });
  return { kind: 'speech' as const, startMs: 0, visemes, durationMs, mood: null, ...overrides };
}

export function sampleTracks(tracks, timeMs: number) {
  return computePose(createTimeline({ tracks }), timeMs);
}

export function getWeight(pose: Pose, name: MorphTargetName) {
  return pose.morphWeights[MORPH_TARGET_NAMES.indexOf(name)];
}

/** Returns the times from `startMs` to `endMs`, inclusive. */
export function listTimes(startMs: number, endMs: number, stepMs: number) {
  const length = Math.floor((endMs - startMs) / stepMs) + 1;
  return Array.from({ length }, (_, index) => startMs + index * stepMs);
}

/** Returns the largest difference in any channel; 10° count as a weight of 1. */
export function measurePoseDistance(first: Pose, second: Pose) {
  const listChannels = ({ morphWeights, switchWeight, yaw, pitch, roll }: Pose) => [
    ...morphWeights,
    switchWeight,
    ...[yaw, pitch, roll].map((angle) => angle / 10),
  ];
  const secondChannels = listChannels(second);
  return Math.max(
    ...listChannels(first).map((value, index) => Math.abs(value - secondChannels[index])),
  );
}

/** Asserts that the targets of `regions` have `expectedWeights` scaled by `factor`. */
export function expectWeights(
  pose: Pose,
  expectedWeights: MorphWeights,
  { factor = 1, regions = [...UPPER_FACE_REGIONS, 'mouthCorners', 'mouth'] } = {},
) {
  const names = MORPH_TARGET_NAMES.filter((name) => regions.includes(MORPH_TARGET_REGIONS[name]));
  expect(Object.fromEntries(names.map((name) => [name, getWeight(pose, name)]))).toEqual(
    Object.fromEntries(
      names.map((name) => [name, expect.closeTo((expectedWeights[name] ?? 0) * factor, 4)]),
    ),
  );
}
