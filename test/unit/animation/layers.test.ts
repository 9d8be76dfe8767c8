import { computePose } from '../../../src/core/animation/computePose';
import { createNeutralPose } from '../../../src/core/animation/pose';
import { EXPRESSIONS, WINK_WEIGHTS } from '../../../src/data/expressions';
import {
  createExpressionTrack,
  createTimeline,
  expectWeights,
  getWeight,
  listTimes,
  measurePoseDistance,
} from './poseFixtures';

describe('wink', () => {
  it.each(['left', 'right'] as const)('closes only the %s eye and lasts 0.3 s', (eye) => {
    const timeline = createTimeline({ winks: [{ eye, startMs: 1000 }] });
    const measureWink = (timeMs) =>
      measurePoseDistance(computePose(timeline, timeMs), createNeutralPose());
    expectWeights(computePose(timeline, 1150), WINK_WEIGHTS[eye]);
    expect([1000, 1005, 1295, 1300].map((timeMs) => measureWink(timeMs) > 0)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it("overrides its own eyelid's weights and keeps the rest of the expression", () => {
    const timeline = createTimeline({
      tracks: [createExpressionTrack('fear')],
      winks: [{ eye: 'left', startMs: 1000 }],
    });
    const fearWeights = EXPRESSIONS.fear.morphWeights;
    expect(fearWeights.eyeWideLeft).toBeGreaterThan(0);

    const pose = computePose(timeline, 1150);
    expectWeights(pose, WINK_WEIGHTS.left, { regions: ['leftEyelid'] });
    expectWeights(pose, fearWeights, { regions: ['rightEyelid', 'mouth'] });
    expectWeights(computePose(timeline, 1300), fearWeights);
  });
});

describe('idle motion', () => {
  const idleTimeline = createTimeline({ idleSeed: 7 });
  const frameTimes = listTimes(0, 60_000, 1000 / 30);
  const idlePoses = frameTimes.map((timeMs) => computePose(idleTimeline, timeMs));
  const isClosed = (pose) => getWeight(pose, 'eyeBlinkLeft') > 0.999;
  const blinkTimeMs = frameTimes[idlePoses.findIndex(isClosed)];

  it('blinks both eyes fully 12 to 20 times a minute', () => {
    const blinks = idlePoses.filter(
      (pose, index) => isClosed(pose) && !isClosed(idlePoses[index - 1]),
    );
    expect(blinks.length).toBeGreaterThanOrEqual(12);
    expect(blinks.length).toBeLessThanOrEqual(20);
    expect(blinks.filter((pose) => getWeight(pose, 'eyeBlinkRight') < 0.999)).toEqual([]);
  });

  it('sways smoothly by 1° to 3°', () => {
    const maxYaw = Math.max(...idlePoses.map(({ yaw }) => Math.abs(yaw)));
    const yawSteps = idlePoses
      .slice(1)
      .map(({ yaw }, index) => Math.abs(yaw - idlePoses[index].yaw));
    expect(maxYaw).toBeGreaterThan(1);
    expect(maxYaw).toBeLessThan(3);
    expect(Math.max(...yawSteps)).toBeLessThan(0.2);
  });

  it('depends only on the seed and the time', () => {
    const sampleSeed = (idleSeed) => computePose(createTimeline({ idleSeed }), 5000);
    expect(sampleSeed(7)).toEqual(sampleSeed(7));
    expect(sampleSeed(7)).not.toEqual(sampleSeed(8));
    expect(measurePoseDistance(sampleSeed(null), createNeutralPose())).toBe(0);
  });

  it('yields the eyelids to an expression', () => {
    const tracks = [createExpressionTrack('surprise', { startMs: blinkTimeMs - 500 })];
    const pose = computePose({ ...idleTimeline, tracks }, blinkTimeMs);
    expectWeights(pose, EXPRESSIONS.surprise.morphWeights);
  });

  it('yields both eyelids to a wink', () => {
    const winks = [{ eye: 'left' as const, startMs: blinkTimeMs - 150 }];
    expectWeights(computePose({ ...idleTimeline, winks }, blinkTimeMs), WINK_WEIGHTS.left);
  });
});

describe('head turn', () => {
  const layers = [{ startMs: 0, keyframes: [{ tMs: 1000, yaw: 20 }] }];

  it('turns the head while the eyes turn back towards the viewer', () => {
    const pose = computePose(createTimeline({ layers }), 1000);
    expect(pose.yaw).toBeCloseTo(20);
    expect(getWeight(pose, 'eyeLookOutRight')).toBeGreaterThan(0.5);
    expect(getWeight(pose, 'eyeLookOutLeft')).toBe(0);
  });

  it('ends a looping clip in its first pose', () => {
    const timeline = createTimeline({ layers, idleSeed: 7, loopDurationMs: 8000 });
    const distance = measurePoseDistance(computePose(timeline, 8000), computePose(timeline, 0));
    expect(distance).toBeLessThan(1e-6);
  });
});
