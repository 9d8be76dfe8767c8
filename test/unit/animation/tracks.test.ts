import fc from 'fast-check';
import { computePose } from '../../../src/core/animation/computePose';
import { createNeutralPose } from '../../../src/core/animation/pose';
import { appendTrack } from '../../../src/core/animation/timeline';
import { getTrackDuration } from '../../../src/core/animation/timing';
import { EXPRESSIONS } from '../../../src/data/expressions';
import { EXPRESSION_IDS } from '../../../src/types/animation';
import { VISEME_SHAPES } from '../../../src/types/viseme';
import {
  createExpressionTrack,
  createSpeechTrack,
  createTimeline,
  expectWeights,
  getWeight,
  measurePoseDistance,
  sampleTracks,
} from './poseFixtures';

const SWITCH_TRACK = { kind: 'switch', startMs: 0 } as const;
const SURPRISE_WEIGHTS = EXPRESSIONS.surprise.morphWeights;

describe('Switch', () => {
  it.each([
    [0, 0],
    [125, 0.5],
    [250, 1],
    [750, 0.5],
    [1250, 0],
    [2250, 1],
    [2500, 0],
    [9000, 0],
  ])('has at %d ms switchWeight=%d', (timeMs, expectedWeight) => {
    expect(sampleTracks([SWITCH_TRACK], timeMs).switchWeight).toBeCloseTo(expectedWeight);
  });

  it('lasts 2 s plus two blends of 0.25 s', () => {
    expect(getTrackDuration(SWITCH_TRACK)).toBe(2500);
  });

  it("returns to the user's head in 0.25 s when stopped", () => {
    const tracks = [SWITCH_TRACK, { kind: 'rest', startMs: 750 }];
    const weights = [750, 875, 1000, 2250].map((time) => sampleTracks(tracks, time).switchWeight);
    expect(weights).toEqual([0.5, 0.25, 0, 0]);
  });
});

describe('expression', () => {
  it.each(EXPRESSION_IDS)('%s blends in 0.4 s, holds 1.5 s and returns in 0.4 s', (id) => {
    const tracks = [createExpressionTrack(id)];
    const factorsByTime = { 0: 0, 200: 0.5, 400: 1, 1900: 1, 2100: 0.5, 2300: 0, 3000: 0 };
    for (const [timeMs, factor] of Object.entries(factorsByTime)) {
      expectWeights(sampleTracks(tracks, Number(timeMs)), EXPRESSIONS[id].morphWeights, { factor });
    }
    expect(measurePoseDistance(sampleTracks(tracks, 2300), createNeutralPose())).toBe(0);
  });

  it('repeats its whole cycle in a loop', () => {
    const tracks = [createExpressionTrack('surprise', { isLooping: true })];
    expectWeights(sampleTracks(tracks, 7 * 2300), {});
    expectWeights(sampleTracks(tracks, 7 * 2300 + 400), SURPRISE_WEIGHTS);
    expect(getTrackDuration(tracks[0])).toBe(Infinity);
  });

  it('blends straight into the next expression', () => {
    const tracks = [
      createExpressionTrack('surprise', { holdMs: 300 }),
      createExpressionTrack('fear', { holdMs: 300, startMs: 700 }),
    ];
    const fearWeights = EXPRESSIONS.fear.morphWeights;
    expect(getWeight(sampleTracks(tracks, 900), 'jawOpen')).toBeCloseTo(
      (SURPRISE_WEIGHTS.jawOpen + (fearWeights.jawOpen ?? 0)) / 2,
    );
    expectWeights(sampleTracks(tracks, 1100), fearWeights);
  });
});

describe('one track at a time', () => {
  const loopTrack = createExpressionTrack('surprise', { isLooping: true });

  it('is neutral before the first track', () => {
    expect(sampleTracks([{ ...loopTrack, startMs: 500 }], 499)).toEqual(createNeutralPose());
  });

  it('does not resume a loop that speech has stopped', () => {
    const tracks = [loopTrack, createSpeechTrack([['A', 300]], { startMs: 1000 })];
    expectWeights(sampleTracks(tracks, 2300 + 1000), {});
  });

  it('replaces Switch with an expression, and an expression with Switch', () => {
    const expressionPose = sampleTracks([SWITCH_TRACK, { ...loopTrack, startMs: 1800 }], 2250);
    expect(expressionPose.switchWeight).toBe(0);
    expectWeights(expressionPose, SURPRISE_WEIGHTS);

    const switchPose = sampleTracks([loopTrack, { ...SWITCH_TRACK, startMs: 500 }], 750);
    expect(switchPose.switchWeight).toBe(1);
    expectWeights(switchPose, {});
  });
});

describe('any sequence of requests', () => {
  const expressionIds = fc.constantFrom(...EXPRESSION_IDS);
  const cues = fc.array(
    fc.tuple(fc.constantFrom(...VISEME_SHAPES), fc.integer({ min: 5, max: 300 })),
  );
  const tracks = fc.oneof(
    fc.constant({ kind: 'rest' } as const),
    fc.constant(SWITCH_TRACK),
    fc
      .tuple(expressionIds, fc.boolean())
      .map(([id, isLooping]) => createExpressionTrack(id, { isLooping })),
    fc
      .tuple(cues, fc.option(expressionIds))
      .map(([list, mood]) => createSpeechTrack(list, { mood })),
  );
  const requests = fc.array(fc.tuple(tracks, fc.nat(900)), { minLength: 1, maxLength: 12 });

  it('is continuous at each request, has weights in [0, 1] and is unaffected by pruning', () => {
    const property = fc.property(requests, (sequence) => {
      let timeline = createTimeline({ idleSeed: 3 });
      const allTracks = [];
      let timeMs = 0;
      for (const [track, intervalMs] of sequence) {
        const previousPose = computePose(timeline, timeMs);
        timeline = appendTrack(timeline, track, timeMs);
        allTracks.push({ ...track, startMs: timeMs });
        expect(measurePoseDistance(computePose(timeline, timeMs), previousPose)).toBeLessThan(1e-5);

        timeMs += intervalMs;
        const pose = computePose(timeline, timeMs);
        const weights = [...pose.morphWeights, pose.switchWeight];
        expect(weights.filter((weight) => !(weight >= 0 && weight <= 1))).toEqual([]);
        expect(pose).toEqual(computePose({ ...timeline, tracks: allTracks }, timeMs));
      }
    });
    fc.assert(property, { seed: 1, numRuns: 150 });
  });

  it('keeps two tracks when requests are further apart than a blend', () => {
    let timeline = createTimeline();
    for (let index = 0; index < 100; index++) {
      timeline = appendTrack(timeline, SWITCH_TRACK, index * 500);
    }
    expect(timeline.tracks).toHaveLength(2);
  });
});
