import { computePose } from '../../../src/core/animation/computePose';
import { NON_SPEECH_GROUPS } from '../../../src/core/animation/keyframes';
import { createNeutralPose } from '../../../src/core/animation/pose';
import { getTrackDuration } from '../../../src/core/animation/timing';
import { VISEME_WEIGHTS } from '../../../src/data/expressions';
import { REACTIONS } from '../../../src/data/reactions';
import { REACTION_IDS } from '../../../src/types/animation';
import {
  createExpressionTrack,
  createSpeechTrack,
  createTimeline,
  expectWeights,
  getWeight,
  listTimes,
  measurePoseDistance,
  sampleTracks,
} from './poseFixtures';

describe('keyframes', () => {
  const sampleYaw = (easing, timeMs) =>
    sampleTracks(
      [{ kind: 'keyframes', startMs: 0, keyframes: [{ tMs: 1000, yaw: 16, easing }] }],
      timeMs,
    ).yaw;

  it.each([
    ['linear', 4],
    ['easeIn', 1],
    ['easeOut', 7],
    [undefined, 2.5],
  ])('with easing=%s reach %d of 16° after a quarter of the time', (easing, expectedYaw) => {
    expect(sampleYaw(easing, 250)).toBeCloseTo(expectedYaw);
  });

  it('start from the neutral pose and return to it in 0.4 s', () => {
    expect([0, 1000, 1200, 1400, 9000].map((timeMs) => sampleYaw('smooth', timeMs))).toEqual([
      0, 16, 8, 0, 0,
    ]);
  });

  it('exceed the target on the way with easing=overshoot', () => {
    expect(sampleYaw('overshoot', 600)).toBeGreaterThan(17);
  });
});

describe('a layer', () => {
  const keyframes = [300, 900].map((tMs) => ({
    tMs,
    roll: 5,
    weights: { jawOpen: 1, browDownLeft: 0.25 },
  }));

  it('with NON_SPEECH_GROUPS leaves the mouth to lip sync', () => {
    const tracks = [createSpeechTrack([['MBP', 2000]])];
    const pose = computePose(
      createTimeline({ tracks, layers: [{ startMs: 0, keyframes, mask: NON_SPEECH_GROUPS }] }),
      600,
    );
    expectWeights(pose, VISEME_WEIGHTS.MBP, { regions: ['mouth'] });
    expect(getWeight(pose, 'browDownLeft')).toBeCloseTo(0.25);
    expect(pose.roll - sampleTracks(tracks, 600).roll).toBeCloseTo(5);
  });

  it('with mode=replace overrides its masked channels for its duration only', () => {
    const timeline = createTimeline({
      tracks: [createExpressionTrack('anger')],
      layers: [{ startMs: 500, keyframes, mask: ['upperFace'], mode: 'replace' }],
    });
    const weights = [500, 1000, 1800].map((timeMs) =>
      getWeight(computePose(timeline, timeMs), 'browDownLeft'),
    );
    expect(weights).toEqual([1, expect.closeTo(0.25), 1]);
    expect(computePose(timeline, 1000).roll).toBe(0);
  });
});

describe('reactions', () => {
  const listPoses = (reactionId) => {
    const track = { kind: 'reaction', reactionId, startMs: 0 };
    return listTimes(0, getTrackDuration(track), 10).map((timeMs) => sampleTracks([track], timeMs));
  };
  const countReversals = (values) =>
    values
      .slice(2)
      .filter(
        (value, index) => (value - values[index + 1]) * (values[index + 1] - values[index]) < 0,
      ).length;

  it.each(REACTION_IDS)(
    '%s moves continuously from neutral through its peak to neutral',
    (reactionId) => {
      const poses = listPoses(reactionId);
      const distances = poses.map((pose) => measurePoseDistance(pose, createNeutralPose()));
      expect([distances[0], distances.at(-1)]).toEqual([0, 0]);
      expect(distances[REACTIONS[reactionId].peakMs / 10]).toBeGreaterThan(0.5);
      expect(
        Math.max(...poses.slice(1).map((pose, index) => measurePoseDistance(pose, poses[index]))),
      ).toBeLessThan(0.2);
    },
  );

  it.each([
    ['nod', 'pitch', 'yaw'],
    ['shake', 'yaw', 'roll'],
  ])('%s oscillates in %s and not in %s', (reactionId, axis, otherAxis) => {
    const poses = listPoses(reactionId);
    expect(countReversals(poses.map((pose) => pose[axis]))).toBeGreaterThanOrEqual(4);
    expect(countReversals(poses.map((pose) => pose[otherAxis]))).toBe(0);
  });

  it('tongueOut extends the tongue only while the jaw is open', () => {
    const poses = listPoses('tongueOut').filter((pose) => getWeight(pose, 'tongueOut') > 0.15);
    expect(Math.min(...poses.map((pose) => getWeight(pose, 'jawOpen')))).toBeCloseTo(0.4, 1);
  });
});

describe('gaze', () => {
  const sampleGaze = (yaw, pitch) => computePose(createTimeline({ gazeTarget: { yaw, pitch } }), 0);

  it.each([
    [20, 10, 20, -10],
    [-40, -35, -30, 20],
    [80, 10, 0, 0],
  ])(
    'for a camera at yaw=%d pitch=%d is gazeYaw=%d gazePitch=%d',
    (yaw, pitch, gazeYaw, gazePitch) => {
      expect(sampleGaze(yaw, pitch)).toMatchObject({ gazeYaw, gazePitch });
    },
  );

  it('sets the eyeLook weights of both eyes', () => {
    const expectedWeights = {
      eyeLookOutLeft: 0.5,
      eyeLookInRight: 0.5,
      eyeLookDownLeft: 1,
      eyeLookDownRight: 1,
    };
    expectWeights(sampleGaze(15, -20), expectedWeights, { regions: ['gaze'] });
  });
});
