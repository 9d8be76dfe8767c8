import { LANDMARK_COUNT } from '../../../src/core/detection/landmarks';
import { RIGID_POINTS } from '../../../src/core/tracking/alignHead';
import { mapMeasures, MEASURE_PRIORS } from '../../../src/core/tracking/faceMeasures';
import { createNeutralFaceEstimator } from '../../../src/core/tracking/neutralFace';
import { createPoseEstimator } from '../../../src/core/tracking/poseEstimator';
import { selectFace } from '../../../src/core/tracking/selectFace';
import { solveWeights } from '../../../src/core/tracking/solveExpression';

/** A face with narrow eyes, high brows and a wide mouth, as offsets from the mean in centimetres. */
const IDENTITY = {
  apertureLeft: -0.22,
  apertureRight: -0.22,
  innerBrow: 0.45,
  outerBrowLeft: 0.45,
  outerBrowRight: 0.45,
  mouthWidth: 0.55,
};
const SMILE = { mouthWidth: 1, cornerLift: 0.45 };

/** Holds each `[changes, durationS]` in turn, and returns the names of the final active weights. */
function listActiveTargets(steps, threshold = 0.3, estimator = createNeutralFaceEstimator()) {
  let weights;
  for (const [changes, durationS] of steps) {
    const measures = mapMeasures(
      (name) => MEASURE_PRIORS[name].mean + (IDENTITY[name] ?? 0) + (changes[name] ?? 0),
    );
    for (let index = 0; index < 15 * durationS; index++) {
      const neutral = estimator.addSample(measures, 1 / 15, 1);
      const offsets = mapMeasures((name) => measures[name] - neutral[name]);
      weights = solveWeights({ measures, neutral, offsets, yaw: 0 });
    }
  }
  return Object.keys(weights).filter((name) => weights[name] > threshold && !/Squint/.test(name));
}

describe('calibration', () => {
  test('an unusual face is neutral after 1.5 s', () => {
    expect(listActiveTargets([[{}, 1.5]], 0.05)).toEqual([]);
  });

  test('a smile stays for the length of a take', () => {
    const steps = [
      [{}, 2],
      [SMILE, 15],
    ];
    expect(listActiveTargets(steps, 0.6)).toEqual(['mouthSmileLeft', 'mouthSmileRight']);
  });

  test('a smile in the first frames does not become the neutral face', () => {
    expect(listActiveTargets([[SMILE, 3]])).toContain('mouthSmileLeft');
    expect(
      listActiveTargets(
        [
          [SMILE, 3],
          [{}, 1],
        ],
        0.05,
      ),
    ).toEqual([]);
  });

  test('after an absence, another face is neutral within 2 s', () => {
    const estimator = createNeutralFaceEstimator();
    listActiveTargets([[{}, 20]], 0, estimator);
    estimator.reduceConfidence();
    expect(listActiveTargets([[{ mouthWidth: -0.9, innerBrow: -0.5 }, 2]], 0.1, estimator)).toEqual(
      [],
    );
  });
});

test.each([
  [
    'a blink with uneven lids',
    { apertureLeft: -0.5, apertureRight: -0.4 },
    ['eyeBlinkLeft', 'eyeBlinkRight'],
  ],
  [
    'a wink with a squint of the other eye',
    { apertureLeft: -0.45, apertureRight: -0.2 },
    ['eyeBlinkLeft'],
  ],
  ['one raised brow', { outerBrowRight: 0.7 }, ['browOuterUpRight']],
  ['lowered brows', { innerBrow: -0.45 }, ['browDownLeft', 'browDownRight']],
  ['a pucker', { mouthWidth: -1.2 }, ['mouthPucker']],
  ['a frown', { cornerLift: -0.5 }, ['mouthFrownLeft', 'mouthFrownRight']],
  ['a smirk', { mouthWidth: 0.5, cornerLift: 0.2, cornerTilt: 0.45 }, ['mouthSmileLeft']],
  ['a mouth pulled aside', { mouthShift: -0.5 }, ['mouthRight']],
  ['an open mouth', { lipGap: 3 }, ['jawOpen', 'mouthLowerDownLeft', 'mouthLowerDownRight']],
])('%s drives only its targets', (_, changes, expectedNames) => {
  expect(
    listActiveTargets([
      [{}, 3],
      [changes, 1],
    ]),
  ).toEqual(expectedNames);
});

describe('selectFace', () => {
  const first = { centerX: 150, centerY: 300, size: 250 };
  const bystander = { centerX: 360, centerY: 280, size: 300 };
  const sighting = { crop: { ...first, centerX: 180 }, tMs: 0 };

  test('starts with the largest face', () => {
    expect(selectFace([first, bystander], null, 0)).toBe(bystander);
  });

  test('stays with the first person, also while that face is hidden', () => {
    expect(selectFace([bystander, first], sighting, 500)).toBe(first);
    expect(selectFace([bystander], sighting, 2000)).toBeUndefined();
  });

  test('accepts another person once the first has left', () => {
    expect(selectFace([bystander], sighting, 4000)).toBe(bystander);
  });
});

test('a frontal face has no pose while its presenceLogit is halved, as behind a hand', () => {
  const landmarks = new Float32Array(3 * LANDMARK_COUNT);
  for (const {
    index,
    position: [x, y, z],
  } of RIGID_POINTS)
    landmarks.set([x, -y, -z], 3 * index);
  const estimatePose = createPoseEstimator();
  const hasPoses = [20, 16, 10, 10, 19].map(
    (presenceLogit, index) => estimatePose({ landmarks, presenceLogit }, 33 * index) !== null,
  );
  expect(hasPoses).toEqual([true, true, false, false, true]);
});
