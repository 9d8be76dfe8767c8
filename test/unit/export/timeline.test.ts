import fc from 'fast-check';
import { EXPORT_DURATIONS } from '../../../src/constants/export';
import { computePose } from '../../../src/core/animation/computePose';
import { getTrackDuration, WINK_DURATION_MS } from '../../../src/core/animation/timing';
import { createExportTimeline, getMinimumDuration } from '../../../src/core/export/timeline';
import { MORPH_TARGET_INDICES } from '../../../src/data/morphTargets';
import { EXPRESSION_IDS } from '../../../src/types/animation';

const NO_CONTENT = { hasSwitch: false, speech: null, expressionIds: [], hasWink: false };

const createSpeech = (durationMs) => ({ durationMs, visemes: [], words: [], mood: null });

test('plays the morph, then the speech, then expressions that blend into each other', () => {
  const content = {
    hasSwitch: true,
    speech: createSpeech(3000),
    expressionIds: ['surprise', 'happiness'],
    hasWink: true,
  };

  const { tracks, winks } = createExportTimeline(content, 15_000);

  expect(tracks).toMatchObject([
    { kind: 'switch', startMs: 400 },
    { kind: 'speech', startMs: 3300 },
    { expressionId: 'surprise', startMs: 6700, holdMs: 1500 },
    { expressionId: 'happiness', startMs: 8600, holdMs: 1500 },
  ]);
  expect(winks).toEqual([{ eye: 'left', startMs: 9600 }]);
});

test('six expressions need 4.6 s, at which each hold is 0.3 s', () => {
  const content = { ...NO_CONTENT, expressionIds: EXPRESSION_IDS };

  expect(getMinimumDuration(content)).toBe(4600);
  expect(createExportTimeline(content, 4600).tracks.map(({ holdMs }) => holdMs)).toEqual(
    Array(6).fill(300),
  );
});

test('speech can fill the whole clip but is never cut', () => {
  const content = { ...NO_CONTENT, speech: createSpeech(15_000) };

  expect(createExportTimeline(content, 15_000).tracks[0].startMs).toBe(0);
  expect(() => createExportTimeline(content, 10_000)).toThrow('minimumMs=15000');
});

test('any content that fits ends inside the clip, with sorted keyframes and a yaw within ±25°', () => {
  const contentArbitrary = fc.record({
    hasSwitch: fc.boolean(),
    speech: fc.option(fc.integer({ min: 200, max: 15_000 }).map(createSpeech)),
    expressionIds: fc.shuffledSubarray([...EXPRESSION_IDS]),
    hasWink: fc.constant(true),
  });
  const property = fc.property(
    contentArbitrary,
    fc.constantFrom(...EXPORT_DURATIONS),
    (content, durationS) => {
      const durationMs = 1000 * durationS;
      fc.pre(getMinimumDuration(content) <= durationMs);
      const timeline = createExportTimeline(content, durationMs);

      timeline.tracks.forEach((track, index) => {
        const nextTrack = track.kind === 'expression' ? undefined : timeline.tracks[index + 1];
        expect(track.startMs + getTrackDuration(track)).toBeLessThanOrEqual(
          nextTrack?.startMs ?? durationMs,
        );
        expect(track.holdMs ?? 300).toBeGreaterThanOrEqual(300);
      });
      expect(timeline.winks[0].startMs + WINK_DURATION_MS).toBeLessThan(durationMs);
      for (const { keyframes } of timeline.layers) {
        expect(keyframes.every(({ tMs }, index) => tMs > (keyframes[index - 1]?.tMs ?? -1))).toBe(
          true,
        );
      }
      const yaws = Array.from({ length: 10 * durationS }, (_, index) =>
        Math.abs(computePose(timeline, 100 * index).yaw),
      );
      expect(Math.max(...yaws)).toBeGreaterThan(content.expressionIds.length > 0 ? 3 : 0);
      expect(Math.max(...yaws)).toBeLessThanOrEqual(25);
    },
  );

  fc.assert(property, { seed: 4 });
});

test('a clip ends in its first pose, so that it loops', () => {
  const timeline = createExportTimeline(
    { ...NO_CONTENT, expressionIds: EXPRESSION_IDS, hasWink: true },
    5000,
  );
  const listChannels = ({ morphWeights, ...pose }) => [...morphWeights, ...Object.values(pose)];

  expect(listChannels(computePose(timeline, 5000))).toEqual(
    listChannels(computePose(timeline, 0)).map((value) => expect.closeTo(value)),
  );
});

test('the head turns to the other side for a new sentence, and the brows rise on a question', () => {
  const words = [
    { text: 'Hello.', startMs: 0, endMs: 1000 },
    { text: 'Coffee?', startMs: 1200, endMs: 2400 },
  ];
  const timeline = createExportTimeline(
    { ...NO_CONTENT, speech: { ...createSpeech(2400), words } },
    5000,
  );
  const [statement, question] = [800, 2200].map((positionMs) =>
    computePose({ ...timeline, idleSeed: null }, timeline.tracks[0].startMs + positionMs),
  );

  expect(statement.yaw * question.yaw).toBeLessThan(0);
  expect(statement.morphWeights[MORPH_TARGET_INDICES.browOuterUpLeft]).toBe(0);
  expect(question.morphWeights[MORPH_TARGET_INDICES.browOuterUpLeft]).toBeGreaterThan(0.3);
});
